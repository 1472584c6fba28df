/** Applied in order. In a key, "C" stands for the sounds of "ch" and "sh", and "T" for "th". */
const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  // Silent first letters: know, write, whole, psalm.
  [/^[kg](?=n)|^w(?=r|ho)|^p(?=s)/, ''],
  // Silent inner letters: light, when, walk, would, two.
  [/(?<=.)gh|(?<=w)h|(?<=a)l(?=[kmf])|(?<=ou)l(?=d)|(?<=^t)w(?=o)/g, ''],
  // Silent last letters: lamb, hymn, oh, loving.
  [/(?<=m)[bn]$|(?<=[aeiou])h$|(?<=n)g(?=s?$)/, ''],
  [/ph/g, 'f'],
  [/t?ch(?!r)|sh|[ts]i(?=on)/g, 'C'],
  [/th/g, 'T'],
  [/c(?=[eiy])|z/g, 's'],
  [/d?g(?=e$)/g, 'j'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  // The silent "e" of love, loves and loved.
  [/(?<=[aeiouy][^aeiou]{1,3})e(?=[sd]?$)/g, ''],
  [/(?<=.)y/g, 'i'],
  [/(?<=[aeo])w(?![aeiou])/g, 'u'],
  [/ee|ea|ie/g, 'i'],
  [/ai|(?<=.)ei/g, 'a'],
  [/oa/g, 'o'],
  [/oo/g, 'u'],
  [/(.)\1/g, '$1'],
];

const SOUND_CLASSES = ['aeiou', 'pbfv', 'tdT', 'kg', 'mn', 'sCj', 'lr'];
const CLASS_BY_SOUND: Readonly<Record<string, string>> = Object.fromEntries(
  SOUND_CLASSES.flatMap((soundClass) => [...soundClass].map((sound) => [sound, soundClass])),
);
/** The sounds that accents and fast speech add or drop. */
const WEAK_SOUNDS = 'aeiouhwyrd';
const MINOR_EDIT_COST = 0.5;

/**
 * Spells an English token roughly as it sounds: "knight" and "nite" are both "nit". The key keeps
 * vowels and voicing, which Double Metaphone discards and which separate "God" from "cat".
 */
export function getPhoneticKey(token: string): string {
  return SPELLING_RULES.reduce((key, [pattern, sound]) => key.replace(pattern, sound), token);
}

/**
 * Returns the Levenshtein distance between two phonetic keys, in which a substitution within a
 * sound class, and the insertion or deletion of a weak sound, cost `MINOR_EDIT_COST` instead of 1.
 */
export function getPhoneticDistance(leftKey: string, rightKey: string): number {
  // One row of the distance matrix, updated in place. `firstDistance` is its column 0.
  let firstDistance = 0;
  let distance = 0;
  const row = [...rightKey].map((sound) => {
    const insertionCost = getInsertionCost(sound);
    distance += insertionCost;
    return { sound, soundClass: getSoundClass(sound), insertionCost, distance };
  });
  for (const sound of leftKey) {
    const soundClass = getSoundClass(sound);
    const deletionCost = getInsertionCost(sound);
    let diagonalDistance = firstDistance;
    firstDistance += deletionCost;
    distance = firstDistance;
    for (const cell of row) {
      const mismatchCost = soundClass === cell.soundClass ? MINOR_EDIT_COST : 1;
      distance = Math.min(
        distance + cell.insertionCost,
        cell.distance + deletionCost,
        diagonalDistance + (sound === cell.sound ? 0 : mismatchCost),
      );
      diagonalDistance = cell.distance;
      cell.distance = distance;
    }
  }
  return distance;
}

function getSoundClass(sound: string): string {
  return CLASS_BY_SOUND[sound] ?? sound;
}

function getInsertionCost(sound: string): number {
  return WEAK_SOUNDS.includes(sound) ? MINOR_EDIT_COST : 1;
}

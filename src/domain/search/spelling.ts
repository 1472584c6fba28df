import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';

/** A word tolerates one edit for each this many letters. */
const LETTERS_PER_EDIT = 3;
const MAX_EDIT_COST = 2.5;
const HOMOPHONE_DISCOUNT = 0.75;
const ANAGRAM_DISCOUNT = 1.25;
/** Candidates within this cost of the best one are as plausible, so the context decides. */
const COST_TOLERANCE = 0.75;
const MIN_COMPOUND_PART_LENGTH = 2;

/** Returns the `candidates` of which `word` is a plausible misspelling, closest first. */
export function findSpellingCorrections(
  word: string,
  candidates: readonly string[],
  maxCost = Math.min(word.length / LETTERS_PER_EDIT, MAX_EDIT_COST),
): string[] {
  const [phoneticKey] = doubleMetaphone(word);
  const sortedLetters = sortLetters(word);

  function getEditCost(candidate: string): number {
    const editCount = distance(word, candidate);
    // Levenshtein distance counts two swapped letters as two edits.
    if (sortLetters(candidate) === sortedLetters) return editCount - ANAGRAM_DISCOUNT;
    if (doubleMetaphone(candidate).includes(phoneticKey)) return editCount - HOMOPHONE_DISCOUNT;
    return editCount;
  }

  const corrections = candidates
    .filter((candidate) => distance(word, candidate) <= maxCost + ANAGRAM_DISCOUNT)
    .map((candidate) => ({ candidate, cost: getEditCost(candidate) }))
    .filter(({ cost }) => cost <= maxCost)
    .sort((first, second) => first.cost - second.cost);
  const lowestCost = corrections[0]?.cost ?? 0;

  return corrections
    .filter(({ cost }) => cost <= lowestCost + COST_TOLERANCE)
    .map(({ candidate }) => candidate);
}

/** Returns each split of `word` into two parts, as for "selfcontrol". */
export function listSplits(word: string): string[][] {
  return Array.from(word, (_, index) => [word.slice(0, index), word.slice(index)]).filter((parts) =>
    parts.every((part) => part.length >= MIN_COMPOUND_PART_LENGTH),
  );
}

function sortLetters(word: string): string {
  return word.split('').sort().join('');
}

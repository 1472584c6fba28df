import { findNumberWord } from './numerals';

/** Archaic words and contractions that no suffix rule covers. */
const MODERN_WORDS = new Map(
  Object.entries({
    thee: 'you',
    thou: 'you',
    ye: 'you',
    thy: 'your',
    thine: 'your',
    thyself: 'yourself',
    art: 'are',
    wast: 'were',
    wert: 'were',
    hast: 'have',
    hath: 'has',
    hadst: 'had',
    dost: 'do',
    doth: 'does',
    didst: 'did',
    shalt: 'shall',
    wilt: 'will',
    canst: 'can',
    saith: 'says',
    spake: 'spoke',
    shew: 'show',
    shewed: 'showed',
    sheweth: 'shows',
    unto: 'to',
    whosoever: 'whoever',
    whoso: 'whoever',
    whatsoever: 'whatever',
    whithersoever: 'wherever',
    whither: 'where',
    whence: 'where',
    wherefore: 'therefore',
    thereof: 'its',
    yea: 'even',
    nay: 'no',
    verily: 'truly',
    brethren: 'brothers',
    nigh: 'near',
    alway: 'always',
    amongst: 'among',
    whilst: 'while',
    ghost: 'spirit',
    jehovah: 'lord',
    yahweh: 'lord',
    dont: 'not',
    doesnt: 'not',
    didnt: 'not',
    wont: 'not',
    isnt: 'not',
    cant: 'cannot',
    im: 'am',
    ive: 'have',
    youre: 'are',
    youll: 'will',
  }),
);

const SUFFIX_RULES: readonly [RegExp, string][] = [
  [/(..)(?:eth|est)$/, '$1es'],
  // The stemmer undoubles a consonant only before -ing and -ed: runneth, running, run.
  [/(..)(?:eth|est)$/, '$1ing'],
  [/(...)our(s|ed|ing|able)?$/, '$1or$2'],
  [/(...)is(e|es|ed|ing)$/, '$1iz$2'],
];

/** Returns the word that the library writes instead of `word`. */
export function findModernWord(word: string): string | undefined {
  return MODERN_WORDS.get(word) ?? findNumberWord(word);
}

/** Returns the spellings that `word` would have if its suffix is archaic or British. */
export function listModernSpellings(word: string): string[] {
  return SUFFIX_RULES.filter(([pattern]) => pattern.test(word)).map(([pattern, replacement]) =>
    word.replace(pattern, replacement),
  );
}

const UNIT_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const VALUES_BY_WORD = new Map([
  ...UNIT_WORDS.map((word, index) => [word, index] as const),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10] as const),
]);

const WORDS_BY_DIGITS = new Map(Array.from(VALUES_BY_WORD, ([word, value]) => [`${value}`, word]));

const DIGIT_WORD = `(?:${UNIT_WORDS.slice(1, 10).join('|')})`;
const BELOW_HUNDRED = `(?:(?:${TENS_WORDS.join('|')})(?:[ -]${DIGIT_WORD})?|${UNIT_WORDS.join('|')})`;
const NUMBER_WORDS_PATTERN = new RegExp(
  `\\b(?:one hundred(?: (?:and )?${BELOW_HUNDRED})?|${BELOW_HUNDRED})\\b`,
  'g',
);

/** 1 to 199, except c, v and lv, which abbreviate "chapter", "verse" and "Leviticus". */
const ROMAN_NUMERAL_PATTERN =
  /\b(?!(?:c|v|^lv)\b)(?=[clxvi])c?(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})\b/g;
const ROMAN_DIGIT_VALUES: Readonly<Record<string, number>> = { i: 1, v: 5, x: 10, l: 50, c: 100 };

/** Rewrites the number words and Roman numerals of the lowercase `text` as digits. */
export function convertNumeralsToDigits(text: string): string {
  return text
    .replace(NUMBER_WORDS_PATTERN, (words) => `${parseNumberWords(words)}`)
    .replace(ROMAN_NUMERAL_PATTERN, (numeral) => numeral && `${parseRomanNumeral(numeral)}`);
}

/** Returns "forty" for "40", and undefined for a number that is not one word. */
export function findNumberWord(digits: string): string | undefined {
  return WORDS_BY_DIGITS.get(digits);
}

function parseNumberWords(words: string): number {
  return words
    .split(/[ -]/)
    .reduce((sum, word) => (word === 'hundred' ? 100 : sum + (VALUES_BY_WORD.get(word) ?? 0)), 0);
}

function parseRomanNumeral(numeral: string): number {
  const values = Array.from(numeral, (digit) => ROMAN_DIGIT_VALUES[digit] ?? 0);
  return values.reduce(
    (sum, value, index) => (value < (values[index + 1] ?? 0) ? sum - value : sum + value),
    0,
  );
}

import type { TextRange } from './search-results';

/** Thai, Lao, Myanmar, Khmer, kana and Han have no word spaces, so each character is one word. */
export const UNSPACED_CHARACTERS =
  '\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u30FF\u3400-\u9FFF\u{20000}-\u{323AF}';

const APOSTROPHES = "'’‘ʼ";
const WORD_CHARACTER = '[\\p{L}\\p{N}\\p{Mn}\\p{Mc}]';
const SPACED = `(?![${UNSPACED_CHARACTERS}])`;
const UNICODE_WORD_PATTERN = new RegExp(
  `(?![${APOSTROPHES}])${SPACED}[\\p{L}\\p{N}](?:['’‘]*${SPACED}${WORD_CHARACTER})*` +
    `|(?=${WORD_CHARACTER})[${UNSPACED_CHARACTERS}]`,
  'gu',
);

/** Finds the same words in English text, several times faster without a JIT. */
const ASCII_WORD_PATTERN = /[A-Za-z0-9]+(?:['’‘]+[A-Za-z0-9]+)*/g;
const NON_ENGLISH_CHARACTER_PATTERN = /[^\n -~\u2010-\u2027]/;

const APOSTROPHE_PATTERN = new RegExp(`[${APOSTROPHES}]`, 'g');
const ACCENTED_LETTER_PATTERN = /[\u00C0-\u024F\u1E00-\u1EFFЁё]/g;

/** Returns the words of `text` in lowercase, without apostrophes and Latin accents. */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(selectWordPattern(text)) ?? [];
}

/** Returns the range in `text` of each word of `splitWords`, at the same index. */
export function locateWords(text: string): TextRange[] {
  let end = 0;
  return (text.match(selectWordPattern(text)) ?? []).map((word) => {
    const start = text.indexOf(word, end);
    end = start + word.length;
    return { start, end };
  });
}

function selectWordPattern(text: string): RegExp {
  return NON_ENGLISH_CHARACTER_PATTERN.test(text) ? UNICODE_WORD_PATTERN : ASCII_WORD_PATTERN;
}

function normalizeText(text: string): string {
  return text
    .replace(APOSTROPHE_PATTERN, '')
    .replace(ACCENTED_LETTER_PATTERN, (letter) => letter.normalize('NFD').charAt(0))
    .toLowerCase();
}

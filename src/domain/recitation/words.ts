/** `start` is inclusive and `end` is exclusive. */
export interface IndexRange {
  start: number;
  end: number;
}

const UNSPACED_SCRIPT =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const OPENING_PUNCTUATION = /[\p{Ps}\p{Pi}]/u;
const TEXT_BETWEEN_SEPARATORS = /[^\s\p{Pd}]+\p{Pd}*/gu;

/**
 * Returns the UTF-16 offsets of each displayed word, with its attached punctuation. Whitespace and
 * dashes separate words. In a script without spaces, each character is a word.
 */
export function splitWords(text: string): IndexRange[] {
  return [...text.matchAll(TEXT_BETWEEN_SEPARATORS)].flatMap(({ 0: chunk, index }) =>
    UNSPACED_SCRIPT.test(chunk)
      ? splitUnspacedChunk(chunk, index)
      : { start: index, end: index + chunk.length },
  );
}

/** Splits around each unspaced letter. Digits and letters of other scripts stay together. */
function splitUnspacedChunk(chunk: string, chunkOffset: number): IndexRange[] {
  const words: IndexRange[] = [];
  let start = chunkOffset;
  let end = chunkOffset;
  let previousLetter: string | null = null;
  for (const character of chunk) {
    if (previousLetter !== null && isWordBoundary(previousLetter, character)) {
      words.push({ start, end });
      start = end;
      previousLetter = null;
    }
    if (LETTER_OR_DIGIT.test(character)) previousLetter = character;
    end += character.length;
  }
  return [...words, { start, end }];
}

function isWordBoundary(previousLetter: string, character: string): boolean {
  if (OPENING_PUNCTUATION.test(character)) return true;
  return LETTER_OR_DIGIT.test(character) && UNSPACED_SCRIPT.test(previousLetter + character);
}

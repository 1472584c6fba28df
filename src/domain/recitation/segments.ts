import type { IndexRange } from './words';

const MAX_SEGMENT_WORD_COUNT = 60;
/** A segment of a few words ("Amen.") would fail on a single recognition error. */
const MIN_SEGMENT_WORD_COUNT = 8;

const SENTENCE_END = /[.!?…。！？।॥؟]/;
const LINE_END = /\n/;
const CLAUSE_END = /[,;:–—，、；：،؛]/;
const BOUNDARIES_BY_PRIORITY = [SENTENCE_END, LINE_END, CLAUSE_END];

/** Divides `words` into segments of similar length, and returns their ranges of word indexes. */
export function splitSegments(text: string, words: readonly IndexRange[]): IndexRange[] {
  const wordsWithSeparators = words.map((word, index) =>
    // The punctuation inside "144,000" or "3:16" is not a boundary.
    text.slice(word.start, words[index + 1]?.start).replace(/[.,:]\d/g, ''),
  );
  const segments: IndexRange[] = [];
  let start = 0;
  while (words.length - start > MAX_SEGMENT_WORD_COUNT) {
    const end = start + getFirstSegmentLength(wordsWithSeparators.slice(start));
    segments.push({ start, end });
    start = end;
  }
  return [...segments, { start, end: words.length }];
}

function getFirstSegmentLength(words: readonly string[]): number {
  const evenLength = Math.round(words.length / Math.ceil(words.length / MAX_SEGMENT_WORD_COUNT));
  const maxLength = Math.min(MAX_SEGMENT_WORD_COUNT, words.length - MIN_SEGMENT_WORD_COUNT);
  for (const boundary of BOUNDARIES_BY_PRIORITY) {
    const [nearestLength] = words
      .slice(0, maxLength)
      .flatMap((word, index) => (boundary.test(word) ? index + 1 : []))
      .filter((length) => length >= MIN_SEGMENT_WORD_COUNT)
      .sort((left, right) => Math.abs(left - evenLength) - Math.abs(right - evenLength));
    if (nearestLength !== undefined) return nearestLength;
  }
  return evenLength;
}

import type { IndexRange } from '../recitation/words';

/** Far below Android's limit of 4,000 characters, and short enough to highlight as a whole. */
const MAX_SENTENCE_LENGTH = 300;

/** Punctuation before whitespace, ideographic punctuation, or a blank line. */
const SENTENCE_END_PATTERN = /[.!?…।॥؟۔]+["'”’»)\]]*\s|[。！？]+[”’」』）]*|\n\s*\n/u;

/** Where a sentence over the limit is divided, in order of preference. */
const FALLBACK_BOUNDARY_PATTERNS = [
  /\n/gu,
  /[,;:،؛]\s|[，、；：—]/gu,
  /\s/gu,
  // Before any character but a combining mark or half of a surrogate pair.
  /.(?=[^\p{M}\uD800-\uDBFF])/gu,
];

const SPEAKABLE_PATTERN = /[\p{L}\p{N}]/u;

function findSentenceEnd(text: string, start: number): number {
  const candidate = text.slice(start, start + MAX_SENTENCE_LENGTH);

  const sentenceEnd = SENTENCE_END_PATTERN.exec(candidate);
  if (sentenceEnd) return start + sentenceEnd.index + sentenceEnd[0].length;
  if (start + candidate.length === text.length) return text.length;

  for (const pattern of FALLBACK_BOUNDARY_PATTERNS) {
    const lastBoundary = [...candidate.matchAll(pattern)].pop();
    if (lastBoundary) return start + lastBoundary.index + lastBoundary[0].length;
  }
  return start + candidate.length;
}

/** Returns the range of each sentence that has a word, without its surrounding whitespace. */
export function splitSentences(text: string): IndexRange[] {
  const ranges: IndexRange[] = [];

  let start = 0;
  while (start < text.length) {
    const end = findSentenceEnd(text, start);
    const sentence = text.slice(start, end);
    if (SPEAKABLE_PATTERN.test(sentence)) {
      ranges.push({
        start: end - sentence.trimStart().length,
        end: start + sentence.trimEnd().length,
      });
    }
    start = end;
  }
  return ranges;
}

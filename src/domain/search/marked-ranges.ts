import type { TextRange } from './search-results';
import { isStopWord } from './stop-words';
import type { TermMatcher } from './terms';
import { locateWords, splitWords } from './words';

export interface MarkedWord extends TextRange {
  termIndex: number;
  wordIndex: number;
}

/**
 * Returns the words of `text` to mark, in order. A stop word is marked only beside its neighbour
 * in the query, unless nothing else matches.
 */
export function findMarkedWords(text: string, matchTerms: TermMatcher): MarkedWord[] {
  const words = splitWords(text);
  const ranges = locateWords(text);

  const termIndexesByWord: number[][] = [];
  const matchedWords: MarkedWord[] = [];
  for (const { termIndex, wordIndex } of matchTerms(words)) {
    const { start, end } = ranges[wordIndex] ?? { start: 0, end: 0 };
    matchedWords.push({ termIndex, wordIndex, start, end });
    (termIndexesByWord[wordIndex] ??= []).push(termIndex);
  }

  const significantWords = matchedWords.filter(
    ({ termIndex, wordIndex }) =>
      !isStopWord(words[wordIndex] ?? '') ||
      termIndexesByWord[wordIndex - 1]?.includes(termIndex - 1) ||
      termIndexesByWord[wordIndex + 1]?.includes(termIndex + 1),
  );
  return significantWords.length > 0 ? significantWords : matchedWords;
}

/** Returns one range for each run of consecutive words. */
export function mergeMarkedWords(markedWords: readonly MarkedWord[]): TextRange[] {
  const ranges: TextRange[] = [];
  let previousWordIndex = 0;
  for (const { start, end, wordIndex } of markedWords) {
    const previousRange = ranges.at(-1);
    if (previousRange && wordIndex <= previousWordIndex + 1) previousRange.end = end;
    else ranges.push({ start, end });
    previousWordIndex = wordIndex;
  }
  return ranges;
}

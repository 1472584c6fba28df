import type { TextRange } from './search-results';
import { isStopWord } from './stop-words';
import type { TermMatcher } from './terms';
import { locateWords, type LocatedWord } from './words';

export interface MarkedWord extends LocatedWord {
  termIndex: number;
  wordIndex: number;
}

/**
 * Returns the words of `text` to mark, in order. A stop word is marked only beside its neighbour
 * in the query, unless nothing else matches.
 */
export function findMarkedWords(text: string, matchTerms: TermMatcher): MarkedWord[] {
  const words = locateWords(text);
  const matches = matchTerms(words.map(({ word }) => word));
  const matchKeys = new Set(matches.map(({ termIndex, wordIndex }) => `${termIndex}:${wordIndex}`));

  const matchedWords = matches.flatMap(({ termIndex, wordIndex }) => {
    const word = words[wordIndex];
    return word ? [{ termIndex, wordIndex, ...word }] : [];
  });
  const significantWords = matchedWords.filter(
    ({ word, termIndex, wordIndex }) =>
      !isStopWord(word) ||
      matchKeys.has(`${termIndex - 1}:${wordIndex - 1}`) ||
      matchKeys.has(`${termIndex + 1}:${wordIndex + 1}`),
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

import { type Alignment, listPrefixes } from './alignment';
import type { Target } from './target';

/**
 * Returns the indexes of the words that `next` matches, given those of `previous`. Only the matches
 * after their common prefix are visited, so the cost does not grow with the text.
 */
export function updateMatchedWordIndexes(
  target: Target,
  wordIndexes: readonly number[],
  previous: Alignment,
  next: Alignment,
): readonly number[] {
  if (next === previous) return wordIndexes;
  const commonEnd = findCommonPrefix(previous, next).match.tokenRange.end;
  const lastCommonWordIndex = target.tokens[commonEnd - 1]?.wordIndex ?? -1;
  const addedWordIndexes = listPrefixes(next, commonEnd)
    .reverse()
    .flatMap(({ match }) => target.tokens.slice(match.tokenRange.start, match.tokenRange.end))
    .map((token) => token.wordIndex)
    .filter((wordIndex) => wordIndex > lastCommonWordIndex);
  const commonCount = wordIndexes.findLastIndex((index) => index <= lastCommonWordIndex) + 1;
  return wordIndexes.slice(0, commonCount).concat([...new Set(addedWordIndexes)]);
}

function findCommonPrefix(first: Alignment, second: Alignment): Alignment {
  let [left, right] = [first, second];
  while (left !== right) {
    if (left.match.tokenRange.end > right.match.tokenRange.end) left = left.previous ?? right;
    else right = right.previous ?? left;
  }
  return left;
}

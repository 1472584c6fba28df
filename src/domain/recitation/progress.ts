import {
  type Alignment,
  type AlignmentState,
  hasReachedThreshold,
  listPrefixes,
} from './alignment';
import type { Target } from './target';

export type RecitationStatus = 'inProgress' | 'thresholdReached' | 'complete';

/** A recognizer drops up to this many consecutive words of a faithful reading. */
const MAX_DROPPED_TOKEN_COUNT = 2;

export function getStatus(target: Target, best: Alignment, isFinal: boolean): RecitationStatus {
  const { segment, positionRange } = best.match;
  if (segment !== target.segments.at(-1) || !hasReachedThreshold(best)) return 'inProgress';
  const isLastWordMatched = positionRange.end === segment.endPosition;
  return isLastWordMatched && !isEndingAmbiguous(target, best, isFinal)
    ? 'complete'
    : 'thresholdReached';
}

/**
 * An alignment can skip to the end while the reader is still before it: the reader repeated a
 * refrain, or a partial result holds half a word ("me" of "mercy").
 */
function isEndingAmbiguous(target: Target, best: Alignment, isFinal: boolean): boolean {
  const segmentStart = best.match.segment.tokenRange.start;
  const lastSkip = listPrefixes(best, segmentStart).find(endsWithSkip);
  if (lastSkip === undefined) return false;
  if (lastSkip === best && !isFinal) return true;
  const endingStart = lastSkip.match.tokenRange.start;
  const ending = joinTokens(target, endingStart, best.match.tokenRange.end);
  return joinTokens(target, segmentStart, endingStart).includes(ending);
}

function endsWithSkip({ match, previous }: Alignment): boolean {
  if (previous === null) return false;
  const skippedCount = match.positionRange.start - previous.match.positionRange.end;
  const extraCount = match.spokenRange.start - previous.match.spokenRange.end;
  return skippedCount - extraCount > MAX_DROPPED_TOKEN_COUNT;
}

function joinTokens({ tokens }: Target, start: number, end: number): string {
  const tokenTexts = tokens.slice(start, end).map((token) => token.text);
  return ` ${tokenTexts.join(' ')} `;
}

/** Each token spoken since the last match is taken as a misrecognized token of the text. */
export function hasEndedBelowThreshold({ current, best, spokenCount }: AlignmentState): boolean {
  if (hasReachedThreshold(best)) return false;
  const { segment, positionRange, spokenRange } = current.match;
  const readerPosition = positionRange.end + spokenCount - spokenRange.end;
  const remainingCount = Math.max(0, segment.endPosition - readerPosition);
  return (
    remainingCount <= MAX_DROPPED_TOKEN_COUNT &&
    current.segmentMatchCount + remainingCount < segment.minMatchCount
  );
}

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

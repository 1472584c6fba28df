import { type Alignment, hasReachedThreshold, listPrefixes } from './alignment';
import type { AlignmentState } from './alignment-state';
import type { Segment, Target } from './target';

export type RecitationStatus = 'inProgress' | 'thresholdReached' | 'complete';

interface SegmentProgress {
  segment: Segment;
  matchCount: number;
  /** The estimated number of required tokens between the reader and the end of `segment`. */
  remainingCount: number;
}

/** A recognizer drops up to this many consecutive words of a faithful reading. */
const MAX_DROPPED_TOKEN_COUNT = 2;
/** More consecutive unmatched tokens than this are speech other than the segment. */
const MAX_MISRECOGNIZED_TOKEN_COUNT = 4;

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

/** Unmatched tokens were misrecognized, not skipped, when about as many tokens were spoken. */
function endsWithSkip({ match, previous }: Alignment): boolean {
  if (previous === null) return false;
  const skippedCount = match.positionRange.start - previous.match.positionRange.end;
  const extraCount = match.spokenRange.start - previous.match.spokenRange.end;
  const toleratedCount = match.similarity === 1 ? MAX_DROPPED_TOKEN_COUNT : 0;
  return skippedCount > 0 && Math.abs(skippedCount - extraCount) > toleratedCount;
}

function joinTokens({ tokens }: Target, start: number, end: number): string {
  const tokenTexts = tokens.slice(start, end).map((token) => token.text);
  return ` ${tokenTexts.join(' ')} `;
}

/** Counts each token spoken since the last match as a misrecognized token of the text. */
export function getSegmentProgress(
  target: Target,
  alignment: Alignment,
  spokenCount: number,
): SegmentProgress {
  const { match, segmentMatchCount } = alignment;
  const readerPosition = match.positionRange.end + spokenCount - match.spokenRange.end;
  const isFinished = hasReachedThreshold(alignment) && readerPosition >= match.segment.endPosition;
  const segment = (isFinished ? target.segments[match.segment.index + 1] : null) ?? match.segment;
  return {
    segment,
    matchCount: segment === match.segment ? segmentMatchCount : 0,
    remainingCount: Math.max(0, segment.endPosition - readerPosition),
  };
}

export function isRepeatNeeded(target: Target, state: AlignmentState): boolean {
  const { best, current, spokenCount } = state;
  const isReadingAgain =
    spokenCount - current.match.spokenRange.end <= MAX_MISRECOGNIZED_TOKEN_COUNT &&
    canReachThreshold(getSegmentProgress(target, current, spokenCount));
  return hasEndedBelowThreshold(getSegmentProgress(target, best, spokenCount)) && !isReadingAgain;
}

function hasEndedBelowThreshold(progress: SegmentProgress): boolean {
  // Without a match, a filler word before a text of three words would count as a reading.
  const toleratedCount = progress.matchCount > 0 ? MAX_DROPPED_TOKEN_COUNT : 0;
  return progress.remainingCount <= toleratedCount && !canReachThreshold(progress);
}

function canReachThreshold({ segment, matchCount, remainingCount }: SegmentProgress): boolean {
  return matchCount + remainingCount >= segment.minMatchCount;
}

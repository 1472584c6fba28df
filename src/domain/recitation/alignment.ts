import type { Match } from './matches';
import type { Segment } from './target';

/** A sequence of matches, in order in both the text and the speech, linked from its last match. */
export interface Alignment {
  match: Match;
  /** Null only in the empty alignment, which every other one extends. */
  previous: Alignment | null;
  /** Ranks alignments. The threshold applies to `segmentMatchCount`, which has no penalties. */
  weight: number;
  /** The weight of the trailing matches that have no extra or skipped token between them. */
  runWeight: number;
  /** The number of matched required tokens in the whole text. */
  matchCount: number;
  /** The same within `match.segment`. */
  segmentMatchCount: number;
}

/** An alignment that a new match may extend. */
export interface Prefix {
  alignment: Alignment;
  /** The number of tokens spoken since the end of `alignment` that are not penalized as extra. */
  exemptCount: number;
}

export const EXACT_TOKEN_WEIGHT = 100;
/** Lowers the weight of an approximate match, so that it rarely exceeds the penalty of a gap. */
const SIMILARITY_EXPONENT = 4;
const EXTRA_TOKEN_PENALTY = 22;
const SKIPPED_TOKEN_PENALTY = 8;
/** A longer interruption costs no more, so that the reader can resume after it. */
export const MAX_PENALIZED_EXTRA_COUNT = 12;

export function createEmptyAlignment(segment: Segment): Alignment {
  const range = { start: 0, end: 0 };
  return {
    match: { segment, tokenRange: range, positionRange: range, spokenRange: range, similarity: 0 },
    previous: null,
    weight: 0,
    runWeight: 0,
    matchCount: 0,
    segmentMatchCount: 0,
  };
}

/** Returns the heaviest alignment that adds `match` to one of `prefixes`, if any can precede it. */
export function extendHeaviestPrefix(prefixes: readonly Prefix[], match: Match): Alignment | null {
  let previous: Alignment | null = null;
  let previousWeight = -Infinity;
  for (const { alignment, exemptCount } of prefixes) {
    if (alignment.weight <= previousWeight || !canPrecede(alignment, match)) continue;
    const skippedCount = match.positionRange.start - alignment.match.positionRange.end;
    const weight =
      getWeightAt(alignment, match.spokenRange.start - exemptCount) -
      skippedCount * SKIPPED_TOKEN_PENALTY;
    if (weight > previousWeight) {
      previous = alignment;
      previousWeight = weight;
    }
  }
  return previous && appendMatch(previous, match, previousWeight);
}

function appendMatch(previous: Alignment, match: Match, previousWeight: number): Alignment {
  const requiredCount = match.positionRange.end - match.positionRange.start;
  const isSameSegment = previous.match.segment === match.segment;
  const isAdjacent =
    previous.match.positionRange.end === match.positionRange.start &&
    previous.match.spokenRange.end === match.spokenRange.start;
  const matchWeight = getMatchWeight(match);
  return {
    match,
    previous,
    weight: previousWeight + matchWeight,
    runWeight: (isAdjacent ? previous.runWeight : 0) + matchWeight,
    matchCount: previous.matchCount + requiredCount,
    segmentMatchCount: (isSameSegment ? previous.segmentMatchCount : 0) + requiredCount,
  };
}

function getMatchWeight({ tokenRange, spokenRange, similarity }: Match): number {
  const meanTokenCount =
    (tokenRange.end - tokenRange.start + spokenRange.end - spokenRange.start) / 2;
  return Math.round(EXACT_TOKEN_WEIGHT * meanTokenCount * similarity ** SIMILARITY_EXPONENT);
}

/** Matches are in order, and a segment opens only when the one before it reaches the threshold. */
function canPrecede(prefix: Alignment, match: Match): boolean {
  const { tokenRange, spokenRange, segment } = prefix.match;
  if (tokenRange.end > match.tokenRange.start) return false;
  if (spokenRange.end > match.spokenRange.start) return false;
  if (segment === match.segment) return true;
  return segment.index + 1 === match.segment.index && hasReachedThreshold(prefix);
}

/** Returns the weight of `alignment`, less the penalty for the extra tokens up to `spokenIndex`. */
export function getWeightAt(alignment: Alignment, spokenIndex: number): number {
  const extraCount = spokenIndex - alignment.match.spokenRange.end;
  // Speech before the first match is free.
  if (alignment.previous === null || extraCount <= 0) return alignment.weight;
  return alignment.weight - Math.min(extraCount, MAX_PENALIZED_EXTRA_COUNT) * EXTRA_TOKEN_PENALTY;
}

export function hasReachedThreshold(alignment: Alignment): boolean {
  return alignment.segmentMatchCount >= alignment.match.segment.minMatchCount;
}

/** Lists `alignment` and its prefixes, longest first, down to one that ends by `tokenIndex`. */
export function listPrefixes(alignment: Alignment, tokenIndex: number): Alignment[] {
  const prefixes = [alignment];
  let prefix = alignment;
  while (prefix.previous && prefix.match.tokenRange.end > tokenIndex) {
    prefix = prefix.previous;
    prefixes.push(prefix);
  }
  return prefixes;
}

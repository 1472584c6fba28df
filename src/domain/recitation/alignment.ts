import { getSimilarity, listTrailingPhrases, MAX_PHRASE_LENGTH, type Phrase } from './phrases';
import type { Segment, Target } from './target';
import type { IndexRange } from './words';

/** A target phrase and a spoken phrase that sound alike. */
interface Match {
  segment: Segment;
  tokenRange: IndexRange;
  /** `tokenRange`, counted in required tokens only. */
  positionRange: IndexRange;
  spokenRange: IndexRange;
  similarity: number;
}

/** A sequence of matches, in order in both the text and the speech, linked from its last match. */
export interface Alignment {
  match: Match;
  previous: Alignment | null;
  /** Ranks alignments. The threshold applies to `segmentMatchCount`, which has no penalties. */
  weight: number;
  matchCount: number;
  segmentMatchCount: number;
  /** The number of trailing matches with no extra or skipped token between them. */
  runLength: number;
}

/** The state of the search after `spokenCount` tokens. It is immutable, so a revision can rewind. */
export interface AlignmentState {
  spokenCount: number;
  recentTokens: readonly string[];
  /** The alignments that ended recently, at most one for each target token. */
  recentAlignments: readonly Alignment[];
  /** Follows the reader, also backwards. */
  current: Alignment;
  /** The value of `current` that has matched the most tokens. */
  best: Alignment;
}

const MATCH_WEIGHT = 100;
const EXTRA_TOKEN_PENALTY = 20;
const SKIPPED_TOKEN_PENALTY = 8;
/** A longer interruption costs no more, so that the reader can resume after it. */
const MAX_PENALIZED_EXTRA_COUNT = 12;
/** This many consecutive matches locate the reader, whatever preceded them. */
const MIN_RELOCATION_RUN_LENGTH = 3;
/** The search extends this many tokens from the reader into the adjacent segments. */
const SEARCH_MARGIN = 15;

export function createAlignmentState(firstSegment: Segment): AlignmentState {
  const emptyRange = { start: 0, end: 0 };
  const empty: Alignment = {
    match: {
      segment: firstSegment,
      tokenRange: emptyRange,
      positionRange: emptyRange,
      spokenRange: emptyRange,
      similarity: 0,
    },
    previous: null,
    weight: 0,
    matchCount: 0,
    segmentMatchCount: 0,
    runLength: 0,
  };
  return { spokenCount: 0, recentTokens: [], recentAlignments: [], current: empty, best: empty };
}

/** Advances the search by one spoken token, at a cost that depends only on the segment's length. */
export function alignToken(target: Target, state: AlignmentState, token: string): AlignmentState {
  const spokenCount = state.spokenCount + 1;
  const recentTokens = [...state.recentTokens, token].slice(-MAX_PHRASE_LENGTH);
  const spokenPhrases = listTrailingPhrases(recentTokens, target.isEnglish);
  const searchRange = getSearchRange(state.best);
  const prefixes = [
    ...new Set([...state.recentAlignments, ...listPrefixes(state.best, searchRange.start)]),
  ];
  const candidates = findMatches(target, searchRange, spokenPhrases, spokenCount).flatMap(
    (match) => extendBestPrefix(prefixes, match) ?? [],
  );
  const current = selectCurrentAlignment(state, candidates);
  return {
    spokenCount,
    recentTokens,
    recentAlignments: pruneAlignments([...candidates, ...state.recentAlignments], spokenCount),
    current,
    best: current.matchCount >= state.best.matchCount ? current : state.best,
  };
}

export function hasReachedThreshold(alignment: Alignment): boolean {
  return alignment.segmentMatchCount >= alignment.match.segment.minMatchCount;
}

/** Lists `alignment` and its prefixes, back to the first one that ends by `tokenIndex`. */
export function listPrefixes(alignment: Alignment, tokenIndex: number): Alignment[] {
  const prefixes = [alignment];
  let prefix = alignment;
  while (prefix.previous && prefix.match.tokenRange.end > tokenIndex) {
    prefix = prefix.previous;
    prefixes.push(prefix);
  }
  return prefixes;
}

function getSearchRange({ match: { segment, tokenRange } }: Alignment): IndexRange {
  return {
    start: Math.max(0, Math.min(segment.tokenRange.start, tokenRange.end - SEARCH_MARGIN)),
    end: Math.max(segment.tokenRange.end, tokenRange.end + SEARCH_MARGIN),
  };
}

function findMatches(
  { tokens }: Target,
  searchRange: IndexRange,
  spokenPhrases: readonly Phrase[],
  spokenCount: number,
): Match[] {
  const matches: Match[] = [];
  for (const token of tokens.slice(searchRange.start, searchRange.end)) {
    for (const targetPhrase of token.phrases) {
      for (const spokenPhrase of spokenPhrases) {
        const similarity = getSimilarity(targetPhrase, spokenPhrase);
        if (similarity === 0) continue;
        const start = token.index + 1 - targetPhrase.tokens.length;
        matches.push({
          segment: token.segment,
          tokenRange: { start, end: token.index + 1 },
          positionRange: { start: tokens[start - 1]?.position ?? 0, end: token.position },
          spokenRange: { start: spokenCount - spokenPhrase.tokens.length, end: spokenCount },
          similarity,
        });
      }
    }
  }
  return matches;
}

function extendBestPrefix(prefixes: readonly Alignment[], match: Match): Alignment | null {
  let previous: Alignment | null = null;
  let previousWeight = -Infinity;
  for (const prefix of prefixes) {
    if (prefix.weight <= previousWeight || !canPrecede(prefix, match)) continue;
    const weight = prefix.weight - getGapPenalty(prefix, match);
    if (weight > previousWeight) {
      previous = prefix;
      previousWeight = weight;
    }
  }
  if (previous === null) return null;

  const tokenCount = match.tokenRange.end - match.tokenRange.start;
  const requiredCount = match.positionRange.end - match.positionRange.start;
  const isSameSegment = previous.match.segment === match.segment;
  return {
    match,
    previous,
    weight: previousWeight + Math.round(MATCH_WEIGHT * match.similarity * tokenCount),
    matchCount: previous.matchCount + requiredCount,
    segmentMatchCount: (isSameSegment ? previous.segmentMatchCount : 0) + requiredCount,
    runLength: (getGapPenalty(previous, match) === 0 ? previous.runLength : 0) + 1,
  };
}

/** Matches are in order, and a segment opens only when the one before it has reached the threshold. */
function canPrecede(prefix: Alignment, match: Match): boolean {
  const { tokenRange, spokenRange, segment } = prefix.match;
  if (tokenRange.end > match.tokenRange.start) return false;
  if (spokenRange.end > match.spokenRange.start) return false;
  if (segment === match.segment) return true;
  return segment.index + 1 === match.segment.index && hasReachedThreshold(prefix);
}

function getGapPenalty(prefix: Alignment, match: Match): number {
  const skippedCount = match.positionRange.start - prefix.match.positionRange.end;
  return skippedCount * SKIPPED_TOKEN_PENALTY + getExtraPenalty(prefix, match.spokenRange.start);
}

/** Returns the penalty for the tokens spoken between the end of `alignment` and `spokenIndex`. */
function getExtraPenalty(alignment: Alignment, spokenIndex: number): number {
  // Speech before the first match is free.
  if (alignment.previous === null) return 0;
  const extraCount = spokenIndex - alignment.match.spokenRange.end;
  return Math.min(extraCount, MAX_PENALIZED_EXTRA_COUNT) * EXTRA_TOKEN_PENALTY;
}

/** An isolated match after unrelated speech meets none of the conditions, so it never adds up. */
function selectCurrentAlignment(
  { current, best }: AlignmentState,
  candidates: readonly Alignment[],
): Alignment {
  const ranked = [...candidates].sort((left, right) => right.weight - left.weight);
  return (
    ranked.find(({ weight }) => weight > Math.max(current.weight, best.weight)) ??
    ranked.find(({ weight, previous }) => previous === current && weight > current.weight) ??
    ranked.find(({ runLength }) => runLength >= MIN_RELOCATION_RUN_LENGTH) ??
    current
  );
}

/** Keeps, for each target token, the recent alignment that a later match would extend. */
function pruneAlignments(alignments: readonly Alignment[], spokenCount: number): Alignment[] {
  const getWeight = (alignment: Alignment): number =>
    alignment.weight - getExtraPenalty(alignment, spokenCount);
  const alignmentsByEnd = new Map<number, Alignment>();
  for (const alignment of alignments) {
    const { tokenRange, spokenRange } = alignment.match;
    if (spokenCount - spokenRange.end > MAX_PENALIZED_EXTRA_COUNT) continue;
    const other = alignmentsByEnd.get(tokenRange.end);
    if (!other || getWeight(alignment) > getWeight(other)) {
      alignmentsByEnd.set(tokenRange.end, alignment);
    }
  }
  return [...alignmentsByEnd.values()];
}

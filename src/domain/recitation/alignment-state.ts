import {
  type Alignment,
  createEmptyAlignment,
  EXACT_TOKEN_WEIGHT,
  extendHeaviestPrefix,
  getWeightAt,
  hasReachedThreshold,
  listPrefixes,
  MAX_PENALIZED_EXTRA_COUNT,
  type Prefix,
} from './alignment';
import { findMatches } from './matches';
import { extendPhrases, type Phrase } from './phrases';
import type { Segment, Target } from './target';
import type { IndexRange } from './words';

/** The search after `spokenCount` tokens. It is immutable, so that a revision can rewind to it. */
export interface AlignmentState {
  spokenCount: number;
  /** The phrases that end with the last spoken token. */
  spokenPhrases: readonly Phrase[];
  /** The alignments that ended recently, at most one for each target token. */
  recentAlignments: readonly Alignment[];
  /** Follows the reader, also backwards. */
  current: Alignment;
  /** The value of `current` that has matched the most tokens. It gives the score. */
  best: Alignment;
}

/** Three consecutive, nearly exact matches locate the reader, whatever preceded them. */
const MIN_RELOCATION_RUN_WEIGHT = 2.75 * EXACT_TOKEN_WEIGHT;
const NOISE_WEIGHT_PER_UNMATCHED_TOKEN = 0.2 * EXACT_TOKEN_WEIGHT;
const MAX_NOISE_WEIGHT = 4 * EXACT_TOKEN_WEIGHT;
/** Keeps the noise weight below the weight of a clear reading, for a text of a few words. */
const MAX_NOISE_WEIGHT_PER_REQUIRED_MATCH = 0.8 * EXACT_TOKEN_WEIGHT;
/** Near the boundary of a segment, the search covers this many tokens of the adjacent one. */
const SEARCH_MARGIN = 25;

export function createAlignmentState(firstSegment: Segment): AlignmentState {
  const empty = createEmptyAlignment(firstSegment);
  return { spokenCount: 0, spokenPhrases: [], recentAlignments: [], current: empty, best: empty };
}

/** Advances the search by one spoken token, at a cost that depends only on the segment's length. */
export function alignToken(target: Target, state: AlignmentState, token: string): AlignmentState {
  const spokenCount = state.spokenCount + 1;
  const spokenPhrases = extendPhrases(state.spokenPhrases, token, target.language);
  const searchRange = getSearchRange(state.best);
  const matches = findMatches(target, searchRange, spokenPhrases, spokenCount);
  const prefixes = listExtendablePrefixes(state, searchRange.start);
  const candidates = matches.flatMap((match) => extendHeaviestPrefix(prefixes, match) ?? []);
  const significantCandidates = candidates.filter((candidate) =>
    exceedsNoise(candidate, spokenCount),
  );
  const current = selectCurrentAlignment(state, significantCandidates);
  return {
    spokenCount,
    spokenPhrases,
    recentAlignments: pruneAlignments([...candidates, ...state.recentAlignments], spokenCount),
    current,
    best: current.matchCount >= state.best.matchCount ? current : state.best,
  };
}

function getSearchRange(best: Alignment): IndexRange {
  const { segment, tokenRange } = best.match;
  return {
    start: Math.max(0, Math.min(segment.tokenRange.start, tokenRange.end - SEARCH_MARGIN)),
    end: segment.tokenRange.end + (hasReachedThreshold(best) ? SEARCH_MARGIN : 0),
  };
}

function listExtendablePrefixes(
  { recentAlignments, current, best }: AlignmentState,
  searchStart: number,
): Prefix[] {
  return [
    ...[...recentAlignments, current].map((alignment) => ({ alignment, exemptCount: 0 })),
    // When the reader goes back, the first reading of the repeated words is not extra speech.
    ...listPrefixes(best, searchStart).map((alignment) => ({
      alignment,
      exemptCount: best.matchCount - alignment.matchCount,
    })),
  ];
}

/** The more unrelated speech there is, the heavier an alignment that it produces by chance. */
function exceedsNoise({ weight, matchCount, match }: Alignment, spokenCount: number): boolean {
  const noiseWeight = Math.min(
    (spokenCount - matchCount) * NOISE_WEIGHT_PER_UNMATCHED_TOKEN,
    match.segment.minMatchCount * MAX_NOISE_WEIGHT_PER_REQUIRED_MATCH,
    MAX_NOISE_WEIGHT,
  );
  return weight > noiseWeight;
}

/** An isolated match in unrelated speech meets none of these conditions, so it never adds up. */
function selectCurrentAlignment(
  { current, best }: AlignmentState,
  candidates: readonly Alignment[],
): Alignment {
  const ranked = [...candidates].sort((left, right) => right.weight - left.weight);
  const improvement = ranked.find(({ weight }) => weight > Math.max(current.weight, best.weight));
  const continuation = ranked.find(
    ({ previous, weight }) => previous === current && weight > current.weight,
  );
  const relocations = ranked.filter(({ runWeight }) => runWeight >= MIN_RELOCATION_RUN_WEIGHT);
  const next = improvement ?? continuation ?? relocations[0] ?? current;
  // A repeated line also matches scattered words of the lines after it, but in shorter runs.
  const repetition = relocations.find(
    ({ match, runWeight }) =>
      match.tokenRange.end <= next.match.tokenRange.start && runWeight > next.runWeight,
  );
  return repetition ?? next;
}

/** Keeps, for each target token, the recent alignment that a later match would extend. */
function pruneAlignments(alignments: readonly Alignment[], spokenCount: number): Alignment[] {
  const alignmentsByEnd = new Map<number, Alignment>();
  for (const alignment of alignments) {
    const { tokenRange, spokenRange } = alignment.match;
    if (spokenCount - spokenRange.end > MAX_PENALIZED_EXTRA_COUNT) continue;
    const other = alignmentsByEnd.get(tokenRange.end);
    if (!other || getWeightAt(alignment, spokenCount) > getWeightAt(other, spokenCount)) {
      alignmentsByEnd.set(tokenRange.end, alignment);
    }
  }
  return [...alignmentsByEnd.values()];
}

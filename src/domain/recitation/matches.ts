import { getSimilarity, type Phrase } from './phrases';
import type { Segment, Target } from './target';
import type { IndexRange } from './words';

/** A target phrase and a spoken phrase that sound alike. */
export interface Match {
  segment: Segment;
  /** Indexes into `Target.tokens`. */
  tokenRange: IndexRange;
  /** `tokenRange`, counted in required tokens only. */
  positionRange: IndexRange;
  /** Indexes into the sequence of all spoken tokens. */
  spokenRange: IndexRange;
  similarity: number;
}

/** `spokenPhrases` end with the last of the `spokenCount` tokens that have been spoken. */
export function findMatches(
  { tokens, language }: Target,
  searchRange: IndexRange,
  spokenPhrases: readonly Phrase[],
  spokenCount: number,
): Match[] {
  const matches: Match[] = [];
  for (const token of tokens.slice(searchRange.start, searchRange.end)) {
    for (const targetPhrase of token.phrases) {
      for (const spokenPhrase of spokenPhrases) {
        const similarity = getSimilarity(targetPhrase, spokenPhrase, language);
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

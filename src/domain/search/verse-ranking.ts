import { createTermMatcher, type Term, type TermMatch } from './terms';
import { splitWords } from './words';

export const R = { order: 0.5, prior: 0.2, length: 0.002, cutoff: 0.55, flat: 0, gap: 1 };

export interface IndexedVerse {
  verseKey: number;
  text: string;
  /** From 0 for an obscure verse to 1 for the best-known curated verse. */
  prominence: number;
}

export function rankVerses(
  verses: readonly IndexedVerse[],
  terms: readonly Term[],
): IndexedVerse[] {
  const matchTerms = createTermMatcher(terms);
  const totalWeight = terms.reduce(
    (sum, term) => sum + Math.max(0, ...term.weightsByForm.values()) + R.flat,
    0,
  );

  const scoredVerses = verses
    .map((verse) => {
      const words = splitWords(verse.text);
      const matches = matchTerms(words);
      const coverage = sumBestWeights(matches) / totalWeight;
      const wordOrder = scoreWordOrder(matches) / Math.max(terms.length - 1, 1);
      return {
        verse,
        score:
          coverage + R.order * wordOrder + R.prior * verse.prominence - R.length * words.length,
      };
    })
    .sort((first, second) => second.score - first.score);
  const minScore = (scoredVerses[0]?.score ?? 0) * R.cutoff;
  return scoredVerses.filter(({ score }) => score >= minScore).map(({ verse }) => verse);
}

function sumBestWeights(matches: readonly TermMatch[]): number {
  const weights: number[] = [];
  for (const { termIndex, weight } of matches)
    weights[termIndex] = Math.max(weights[termIndex] ?? 0, weight + R.flat);
  return weights.reduce((sum, weight) => sum + weight, 0);
}

function scoreWordOrder(matches: readonly TermMatch[]): number {
  const chains: { lastMatch: TermMatch; score: number }[] = [];
  for (const match of matches) {
    let score = 0;
    for (const chain of chains) {
      const termDistance = match.termIndex - chain.lastMatch.termIndex;
      const wordDistance = match.wordIndex - chain.lastMatch.wordIndex;
      if (termDistance > 0 && wordDistance > 0) {
        score = Math.max(score, chain.score + 1 / Math.max(termDistance, wordDistance) ** R.gap);
      }
    }
    chains.push({ lastMatch: match, score });
  }
  return Math.max(0, ...chains.map((chain) => chain.score));
}

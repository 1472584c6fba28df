import { createTermMatcher, type Term, type TermMatch } from './terms';
import { splitWords } from './words';

// Relative to a score of 1 for containing every term.
const WORD_ORDER_WEIGHT = 0.7;
const PROMINENCE_WEIGHT = 0.38;
const PENALTY_PER_WORD = 0.003;

/** A verse below this fraction of the best score is unrelated to the query. */
const MIN_RELATIVE_SCORE = 0.5;

export interface IndexedVerse {
  verseKey: number;
  text: string;
  /** From 0 for an obscure verse to 1 for the best-known verse. */
  prominence: number;
}

export interface ScoredVerse {
  verse: IndexedVerse;
  /** About 1.6 for an obscure verse with the exact phrase, and 2 for a well-known one. */
  score: number;
}

/** Scores the similarity of each of `verses` to `terms`. */
export function scoreVerses(
  verses: readonly IndexedVerse[],
  terms: readonly Term[],
): ScoredVerse[] {
  const matchTerms = createTermMatcher(terms);
  const totalWeight = sumValues(terms.map((term) => Math.max(0, ...term.weightsByForm.values())));

  function scoreVerse({ text, prominence }: IndexedVerse): number {
    const words = splitWords(text);
    const matches = matchTerms(words);
    const wordOrder = terms.length > 1 ? scoreWordOrder(matches) / (terms.length - 1) : 1;
    return (
      sumTermWeights(matches) / totalWeight +
      WORD_ORDER_WEIGHT * wordOrder +
      PROMINENCE_WEIGHT * prominence -
      PENALTY_PER_WORD * words.length
    );
  }

  return verses.map((verse) => ({ verse, score: scoreVerse(verse) }));
}

/** Returns the verses best first, without the unrelated ones. */
export function rankVerses(scoredVerses: readonly ScoredVerse[]): IndexedVerse[] {
  const minScore = MIN_RELATIVE_SCORE * Math.max(...scoredVerses.map(({ score }) => score));
  return scoredVerses
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score)
    .map(({ verse }) => verse);
}

/** Counts each term once, at the weight of its best match. */
function sumTermWeights(matches: readonly TermMatch[]): number {
  const weightsByTerm = new Map<number, number>();
  for (const { termIndex, weight } of matches) {
    weightsByTerm.set(termIndex, Math.max(weightsByTerm.get(termIndex) ?? 0, weight));
  }
  return sumValues([...weightsByTerm.values()]);
}

/**
 * Scores the best sequence of matches that has the query's order. Two consecutive matches score 1
 * when they are adjacent in both the query and the verse, 1/2 with one word between, and so on.
 */
function scoreWordOrder(matches: readonly TermMatch[]): number {
  const sequences: { lastMatch: TermMatch; score: number }[] = [];
  for (const match of matches) {
    let score = 0;
    for (const sequence of sequences) {
      const termDistance = match.termIndex - sequence.lastMatch.termIndex;
      const wordDistance = match.wordIndex - sequence.lastMatch.wordIndex;
      if (termDistance > 0 && wordDistance > 0) {
        score = Math.max(score, sequence.score + 1 / Math.max(termDistance, wordDistance));
      }
    }
    sequences.push({ lastMatch: match, score });
  }
  return Math.max(0, ...sequences.map((sequence) => sequence.score));
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

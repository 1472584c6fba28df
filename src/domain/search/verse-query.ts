import { formatAnyWord, formatConjunction, formatPhrase } from './fts-expression';
import { isStopWord } from './stop-words';
import type { VerseTerm } from './verse-terms';

/** Covers the curated and the well-known verses. */
const PROMINENT_VERSE_COUNT = 1500;
/** A word in a larger fraction of the verses, such as "the", is slow to count and uninformative. */
const MAX_COUNTED_FREQUENCY = 0.25;
/** A word in more verses than this is counted in only about this many, the most prominent. */
const MAX_MATCHES_PER_WORD = 2000;
/** Fewer significant terms do not identify a verse, so pairs of adjacent words count too. */
const MIN_SIGNIFICANT_TERM_COUNT = 3;
const MAX_SIGNIFICANT_TERM_COUNT = 6;
const MAX_WORD_PAIR_COUNT = 7;
const WORD_PAIR_WEIGHT = 2;
/** FTS5 merges the matches of every word with a prefix, which is slow for a shorter one. */
const MIN_PREFIX_LENGTH = 3;

interface WeightedExpression {
  expression: string;
  weight: number;
  /** Only the verses up to this rank of prominence are searched. */
  maxRank: number;
}

/** FTS5 expressions that select the verses worth scoring. */
export type VerseQuery =
  /** Selects the most prominent matches of each expression. */
  | { kind: 'strict'; expressions: string[] }
  /** Selects the verses whose matching expressions have the highest total weight. */
  | { kind: 'weighted'; expressions: WeightedExpression[] };

export function compilePhraseQuery(words: readonly string[]): VerseQuery {
  return createStrictQuery([formatPhrase(words)]);
}

/** Selects the verses that contain `requiredPhrases`, including those that have all of `terms`. */
export function compileQuotedQuery(
  terms: readonly VerseTerm[],
  requiredPhrases: readonly string[][],
): VerseQuery {
  const phrases = requiredPhrases.map((words) => formatPhrase(words));
  const significantTerms = terms.filter(isSignificant).map(formatAnyForm);
  return createStrictQuery([
    formatConjunction([...phrases, ...significantTerms]),
    formatConjunction(phrases),
  ]);
}

/** Selects the verses that contain the corrected phrase or every significant term. */
export function compileAllTermsQuery(terms: readonly VerseTerm[]): VerseQuery {
  const significantTerms = terms.filter(isSignificant);
  return createStrictQuery([
    formatLikeliestPhrase(terms),
    formatConjunction(significantTerms.map(formatAnyOwnForm)),
    formatConjunction(significantTerms.map(formatAnyForm)),
  ]);
}

/** Selects the prominent verses that have the most terms, including the rarer stop words. */
export function compileProminentVersesQuery(terms: readonly VerseTerm[]): VerseQuery {
  const rarerTerms = terms.filter((term) => getOwnFrequency(term) <= MAX_COUNTED_FREQUENCY);
  const countedTerms = rarerTerms.length > 0 ? rarerTerms : terms;
  return createWeightedQuery(weighTerms(countedTerms, () => PROMINENT_VERSE_COUNT));
}

/** Selects the verses that have the most terms, except stop words, which match too many to count. */
export function compileWholeLibraryQuery(terms: readonly VerseTerm[]): VerseQuery {
  const rarestTerms = terms
    .filter(isSignificant)
    .sort((first, second) => getOwnFrequency(first) - getOwnFrequency(second))
    .slice(0, MAX_SIGNIFICANT_TERM_COUNT);
  return createWeightedQuery([
    ...weighTerms(rarestTerms, (frequency) => Math.ceil(MAX_MATCHES_PER_WORD / frequency)),
    ...(rarestTerms.length < MIN_SIGNIFICANT_TERM_COUNT ? weighWordPairs(terms) : []),
  ]);
}

function createStrictQuery(expressions: readonly string[]): VerseQuery {
  return { kind: 'strict', expressions: [...new Set(expressions)].filter((text) => text !== '') };
}

function createWeightedQuery(expressions: readonly WeightedExpression[]): VerseQuery {
  const entriesByExpression = new Map(expressions.map((entry) => [entry.expression, entry]));
  return { kind: 'weighted', expressions: [...entriesByExpression.values()] };
}

function isSignificant(term: VerseTerm): boolean {
  return term.formGroups.length > 0 && !isStopWord(term.likeliestForm);
}

function isIncomplete(term: VerseTerm): boolean {
  return term.prefixWeight > 0 && !term.weightsByForm.has(term.word);
}

function getOwnFrequency(term: VerseTerm): number {
  return term.formGroups[0]?.frequency ?? 0;
}

function formatAnyOwnForm(term: VerseTerm): string {
  return formatAnyWord(term.formGroups[0]?.forms ?? []);
}

function formatAnyForm(term: VerseTerm): string {
  return formatAnyWord(term.weightsByForm.keys());
}

/** Returns an empty string when the phrase is the typed one, which `compilePhraseQuery` covers. */
function formatLikeliestPhrase(terms: readonly VerseTerm[]): string {
  const words = terms.map((term) => term.likeliestForm);
  const lastTerm = terms.at(-1);
  if (!lastTerm || !isIncomplete(lastTerm)) {
    return terms.every((term) => term.likeliestForm === term.word) ? '' : formatPhrase(words);
  }

  const leadingWords = words.slice(0, -1);
  return lastTerm.word.length >= MIN_PREFIX_LENGTH
    ? formatPhrase([...leadingWords, lastTerm.word], true)
    : formatPhrase(leadingWords);
}

function weighTerms(
  terms: readonly VerseTerm[],
  getMaxRank: (frequency: number) => number,
): WeightedExpression[] {
  return terms.flatMap((term) =>
    term.formGroups.map(({ forms, frequency, weight }, groupIndex) => {
      const anyForm = formatAnyWord(forms);
      // A verse with both a word and its synonym is counted once.
      const expression =
        groupIndex === 0 ? anyForm : `(${anyForm}) NOT (${formatAnyOwnForm(term)})`;
      return { expression, weight, maxRank: getMaxRank(frequency) };
    }),
  );
}

function weighWordPairs(terms: readonly VerseTerm[]): WeightedExpression[] {
  const words = terms.slice(0, MAX_WORD_PAIR_COUNT + 1).map((term) => term.likeliestForm);
  return words.slice(1).map((_, index) => ({
    expression: formatPhrase(words.slice(index, index + 2)),
    weight: WORD_PAIR_WEIGHT,
    maxRank: Number.MAX_SAFE_INTEGER,
  }));
}

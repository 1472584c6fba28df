import { formatAnyWord, formatConjunction, formatPhrase } from './fts-expression';
import { isStopWord } from './stop-words';
import type { VerseTerm } from './verse-terms';

/** Covers the curated verses and their best-known chapters. */
const PROMINENT_VERSE_COUNT = 1500;
/** A word in more verses than this is counted in only about this many, the most prominent. */
const MAX_MATCHES_PER_WORD = 2000;
/** Fewer significant terms do not identify a verse, so pairs of adjacent words count too. */
const MIN_SIGNIFICANT_TERM_COUNT = 3;
const MAX_SIGNIFICANT_TERM_COUNT = 6;
const MAX_WORD_PAIR_COUNT = 7;
const WORD_PAIR_WEIGHT = 2;
/** FTS5 merges the matches of every word with a prefix, which is slow for a shorter one. */
const MIN_PREFIX_LENGTH = 3;

export interface WeightedExpression {
  expression: string;
  weight: number;
  /** Only the verses up to this rank of prominence are searched. */
  maxRank: number;
}

/** FTS5 expressions that select the verses worth scoring. */
export interface CandidateQuery {
  /** Each selects its most prominent matches. */
  strictExpressions: string[];
  /** Each list selects the verses whose matching expressions have the highest total weight. */
  weightedExpressionLists: WeightedExpression[][];
}

export function compilePhraseQuery(words: readonly string[]): CandidateQuery {
  return { strictExpressions: [formatPhrase(words)], weightedExpressionLists: [] };
}

/** Selects the verses that contain `requiredPhrases`, including those that have all of `terms`. */
export function compileQuotedQuery(
  terms: readonly VerseTerm[],
  requiredPhrases: readonly string[][],
): CandidateQuery {
  const phrases = requiredPhrases.map((words) => formatPhrase(words));
  const significantTerms = terms.filter(isSignificant).map(formatAnyForm);
  return {
    strictExpressions: [
      formatConjunction([...phrases, ...significantTerms]),
      formatConjunction(phrases),
    ],
    weightedExpressionLists: [],
  };
}

/** Selects the verses that contain the corrected phrase or every significant term. */
export function compileAllTermsQuery(terms: readonly VerseTerm[]): CandidateQuery {
  const significantTerms = terms.filter(isSignificant);
  const expressions = new Set([
    formatLikeliestPhrase(terms),
    formatConjunction(
      significantTerms.map((term) => formatAnyWord(term.formGroups[0]?.forms ?? [])),
    ),
    formatConjunction(significantTerms.map(formatAnyForm)),
  ]);
  expressions.delete('');
  return { strictExpressions: [...expressions], weightedExpressionLists: [] };
}

/**
 * Also selects the verses with the most terms: of the prominent verses, counting every term, and
 * of the whole library, where stop words have too many matches to count.
 */
export function compileMostTermsQuery(terms: readonly VerseTerm[]): CandidateQuery {
  const significantTerms = terms.filter(isSignificant);
  const rarestTerms = [...significantTerms]
    .sort((first, second) => getOwnFrequency(first) - getOwnFrequency(second))
    .slice(0, MAX_SIGNIFICANT_TERM_COUNT);
  const prominentExpressions = weighTerms(terms, () => PROMINENT_VERSE_COUNT);
  const libraryExpressions = [
    ...weighTerms(rarestTerms, (frequency) => Math.ceil(MAX_MATCHES_PER_WORD / frequency)),
    ...(significantTerms.length < MIN_SIGNIFICANT_TERM_COUNT ? weighWordPairs(terms) : []),
  ];
  return {
    strictExpressions: compileAllTermsQuery(terms).strictExpressions,
    weightedExpressionLists: [prominentExpressions, libraryExpressions].map(removeDuplicates),
  };
}

function isSignificant(term: VerseTerm): boolean {
  return term.formGroups.length > 0 && !isStopWord(term.likeliestForm);
}

function getOwnFrequency(term: VerseTerm): number {
  return term.formGroups[0]?.frequency ?? 0;
}

function formatAnyForm(term: VerseTerm): string {
  return formatAnyWord(term.weightsByForm.keys());
}

/** Returns an empty string when the phrase is the typed one, which `compilePhraseQuery` covers. */
function formatLikeliestPhrase(terms: readonly VerseTerm[]): string {
  const words = terms.map((term) => term.likeliestForm);
  const lastTerm = terms.at(-1);
  if (!lastTerm?.prefixWeight) {
    return terms.every((term) => term.likeliestForm === term.word) ? '' : formatPhrase(words);
  }

  const leadingWords = words.slice(0, -1);
  return lastTerm.word.length >= MIN_PREFIX_LENGTH && !isStopWord(lastTerm.word)
    ? formatPhrase([...leadingWords, lastTerm.word], true)
    : formatPhrase(leadingWords);
}

function weighTerms(
  terms: readonly VerseTerm[],
  getMaxRank: (frequency: number) => number,
): WeightedExpression[] {
  return terms.flatMap(({ formGroups }) =>
    formGroups.map(({ forms, frequency, weight }, groupIndex) => {
      const anyForm = formatAnyWord(forms);
      // A verse with both a word and its synonym earns one weight.
      const anyOwnForm = formatAnyWord(formGroups[0]?.forms ?? []);
      const expression = groupIndex === 0 ? anyForm : `(${anyForm}) NOT (${anyOwnForm})`;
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

function removeDuplicates(expressions: readonly WeightedExpression[]): WeightedExpression[] {
  return [...new Map(expressions.map((entry) => [entry.expression, entry])).values()];
}

import { formatAnyWord, formatConjunction, formatPhrase } from './fts-expression';
import { isStopWord } from './stop-words';
import type { VerseTerm } from './verse-terms';

export const Q = { postings: 400, cand: 30, expr: 10, prior: 3 };
const MIN_PREFIX_LENGTH = 3;

export interface WeightedExpression {
  expression: string;
  weight: number;
  maxRank: number;
}

export function compileWeightedExpressions(terms: readonly VerseTerm[]): WeightedExpression[] {
  const groups = terms.flatMap((term) => term.formGroups);
  const groupsByExpression = new Map(groups.map((group) => [formatAnyWord(group.forms), group]));
  return Array.from(groupsByExpression, ([expression, { weight, frequency }]) => ({
    expression,
    weight,
    maxRank: Math.ceil(Q.postings / frequency),
  }));
}

export function compileStrictExpressions(terms: readonly VerseTerm[]): string[] {
  const significantTerms = terms.filter(
    (term) => term.weightsByForm.size > 0 && !isStopWord(term.likeliestForm ?? term.word),
  );
  const allTerms = formatConjunction(
    significantTerms.map((term) => formatAnyWord(term.weightsByForm.keys())),
  );
  return [compileLikeliestPhrase(terms), allTerms].filter((expression) => expression !== '');
}

function compileLikeliestPhrase(terms: readonly VerseTerm[]): string {
  const words = terms.map((term) => term.likeliestForm ?? term.word);
  const lastTerm = terms.at(-1);
  if (!lastTerm?.prefixWeight) return formatPhrase(words);

  const leadingWords = words.slice(0, -1);
  const isSelective = lastTerm.word.length >= MIN_PREFIX_LENGTH && !isStopWord(lastTerm.word);
  return isSelective
    ? formatPhrase([...leadingWords, lastTerm.word], true)
    : formatPhrase(leadingWords);
}

import { formatAnyWord, formatConjunction, formatPhrase } from './fts-expression';
import type { Term } from './terms';
import type { WordQuery } from './word-query';

/** From this length, a word that starts with the query word is usually an inflection of it. */
const MIN_STEM_LENGTH = 4;

const NUMBER_INFLECTIONS: readonly [RegExp, string][] = [
  [/(...)s$/, '$1'],
  [/(...)es$/, '$1'],
  [/(..)ies$/, '$1y'],
  [/(..)y$/, '$1ies'],
  [/^([a-z]{3})$/, '$1s'],
];

interface PrayerQuery {
  terms: Term[];
  /** FTS5 expressions, best first: the phrase in a title, the phrase anywhere, then all words. */
  expressions: string[];
}

export function compilePrayerQuery(query: WordQuery): PrayerQuery {
  const { words, requiredPhrases, endsWithPrefix } = query;
  const terms = words.map((word, index) =>
    createTerm(word, endsWithPrefix && index === words.length - 1),
  );
  const phrase = formatPhrase(words, endsWithPrefix);
  const allWords = formatConjunction([
    ...terms.map(formatTerm),
    ...requiredPhrases.map((phraseWords) => formatPhrase(phraseWords)),
  ]);
  return { terms, expressions: [`title : ${phrase}`, phrase, allWords] };
}

function createTerm(word: string, isIncomplete: boolean): Term {
  const inflections = NUMBER_INFLECTIONS.map(([pattern, ending]) => word.replace(pattern, ending));
  return {
    word,
    weightsByForm: new Map([word, ...inflections].map((form) => [form, 1])),
    prefixWeight: isIncomplete || word.length >= MIN_STEM_LENGTH ? 1 : 0,
  };
}

function formatTerm({ word, weightsByForm, prefixWeight }: Term): string {
  const anyForm = formatAnyWord(weightsByForm.keys());
  return prefixWeight > 0 ? `${anyForm} OR ${formatPhrase([word], true)}` : anyForm;
}

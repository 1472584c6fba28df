import type { SqlExecutor } from '../../adapters/sql-database';
import {
  findRelatedWords,
  listSpellingCandidates,
} from '../../database/library/search-vocabulary-repository';
import {
  listCandidateVerses,
  listMatchingVerses,
} from '../../database/library/verse-search-repository';
import { formatConjunction, formatPhrase } from '../../domain/search/fts-expression';
import { createVerseHit } from '../../domain/search/search-hits';
import type { HitPage } from '../../domain/search/search-results';
import { findSpellingCorrections } from '../../domain/search/spelling';
import { createTermMatcher } from '../../domain/search/terms';
import { isStopWord } from '../../domain/search/stop-words';
import {
  compileStrictExpressions,
  compileWeightedExpressions,
} from '../../domain/search/verse-query';
import { rankVerses } from '../../domain/search/verse-ranking';
import {
  createVerseTerms,
  isRecognizedWord,
  listLookupWords,
  type Vocabulary,
} from '../../domain/search/verse-terms';
import type { WordQuery } from '../../domain/search/word-query';

export async function searchScripture(
  executor: SqlExecutor,
  query: WordQuery,
  limit: number,
): Promise<HitPage> {
  if (query.words.length === 0) return { hits: [], hasMore: false };

  const terms = createVerseTerms(
    query.words,
    query.endsWithPrefix,
    await loadVocabulary(executor, query.words),
  );
  const verses = await listMatchingVerses(executor, formatPhrase(query.words), limit + 1);
  if (verses.length <= limit) {
    const candidates =
      query.requiredPhrases.length > 0
        ? await listMatchingVerses(
            executor,
            formatConjunction(query.requiredPhrases.map((words) => formatPhrase(words))),
            limit + 1,
          )
        : await listCandidateVerses(
            executor,
            compileStrictExpressions(terms),
            compileWeightedExpressions(terms),
            limit + 1,
          );
    const exactKeys = new Set(verses.map((verse) => verse.verseKey));
    verses.push(...rankVerses(candidates, terms).filter((verse) => !exactKeys.has(verse.verseKey)));
  }
  const matchTerms = createTermMatcher(terms);
  return {
    hits: verses.slice(0, limit).map((verse) => createVerseHit(verse, matchTerms)),
    hasMore: verses.length > limit,
  };
}

async function loadVocabulary(
  executor: SqlExecutor,
  words: readonly string[],
): Promise<Vocabulary> {
  const related = await findRelatedWords(
    executor,
    listLookupWords(words),
    [...new Set(words)].filter((word) => !isStopWord(word)),
  );
  const unknownWords = words.filter(
    (word) =>
      !isRecognizedWord(word, related.inflections) &&
      !(word === words.at(-1) && related.completions.has(word)),
  );
  if (unknownWords.length === 0) return { ...related, corrections: new Map() };

  const candidates = await listSpellingCandidates(executor, unknownWords);
  const corrections = unknownWords.map((word, index) =>
    findSpellingCorrections(word, candidates[index] ?? []).slice(0, 4),
  );
  const { inflections } = await findRelatedWords(executor, [...new Set(corrections.flat())], []);
  return {
    ...related,
    corrections: new Map(
      unknownWords.map((word, index) => [
        word,
        (corrections[index] ?? []).flatMap((form) => inflections.get(form) ?? []),
      ]),
    ),
  };
}

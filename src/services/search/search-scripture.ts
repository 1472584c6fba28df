import type { SqlExecutor } from '../../adapters/sql-database';
import { listCandidateVerses } from '../../database/library/verse-search-repository';
import { createVerseHit } from '../../domain/search/search-hits';
import type { SearchHit } from '../../domain/search/search-results';
import { createLiteralTerm, createTermMatcher, type Term } from '../../domain/search/terms';
import {
  compileAllTermsQuery,
  compileMostTermsQuery,
  compilePhraseQuery,
  compileQuotedQuery,
} from '../../domain/search/verse-query';
import { rankVerses, type IndexedVerse } from '../../domain/search/verse-ranking';
import type { WordQuery } from '../../domain/search/word-query';
import { loadVerseTerms } from './load-verse-terms';

/** Returns the verses with the exact phrase, most prominent first, and then the most similar ones. */
export async function searchScripture(
  libraryDatabase: SqlExecutor,
  query: WordQuery,
  limit: number,
): Promise<SearchHit[]> {
  const exactVerses = await listCandidateVerses(
    libraryDatabase,
    compilePhraseQuery(query.words),
    limit,
  );
  const exactHits = createHits(exactVerses, query.words.map(createLiteralTerm));
  if (exactHits.length === limit) return exactHits;

  const terms = await loadVerseTerms(libraryDatabase, query);
  let candidates: IndexedVerse[] = [];
  if (query.requiredPhrases.length > 0) {
    const quotedQuery = compileQuotedQuery(terms, query.requiredPhrases);
    candidates = await listCandidateVerses(libraryDatabase, quotedQuery, limit);
  }
  // A quotation that no verse contains is searched as remembered wording.
  if (candidates.length === 0) {
    // An exact match shows that the wording is this translation's, so no word needs to be dropped.
    const compileQuery = exactHits.length > 0 ? compileAllTermsQuery : compileMostTermsQuery;
    candidates = await listCandidateVerses(libraryDatabase, compileQuery(terms), limit);
  }

  const exactKeys = new Set(exactVerses.map((verse) => verse.verseKey));
  const similarVerses = rankVerses(candidates, terms)
    .filter((verse) => !exactKeys.has(verse.verseKey))
    .slice(0, limit - exactHits.length);
  return [...exactHits, ...createHits(similarVerses, terms)];
}

function createHits(verses: readonly IndexedVerse[], terms: readonly Term[]): SearchHit[] {
  const matchTerms = createTermMatcher(terms);
  return verses.map((verse) => createVerseHit(verse, matchTerms));
}

import type { SqlExecutor } from '../../adapters/sql-database';
import { listMatchingVerses } from '../../database/library/verse-search-repository';
import { createVerseHit } from '../../domain/search/search-hits';
import type { SearchHit } from '../../domain/search/search-results';
import { createLiteralTerm, createTermMatcher, type Term } from '../../domain/search/terms';
import {
  compileAllTermsQuery,
  compileProminentVersesQuery,
  compilePhraseQuery,
  compileQuotedQuery,
  compileWholeLibraryQuery,
} from '../../domain/search/verse-query';
import {
  rankVerses,
  scoreVerses,
  type IndexedVerse,
  type ScoredVerse,
} from '../../domain/search/verse-ranking';
import type { VerseTerm } from '../../domain/search/verse-terms';
import type { WordQuery } from '../../domain/search/word-query';
import { loadVerseTerms } from './load-verse-terms';

/**
 * Each stage is wider and slower than the last. It is skipped once a verse has `sufficientScore`,
 * which a verse that only this stage can find is unlikely to exceed.
 */
const SEARCH_STAGES = [
  { compileQuery: compileAllTermsQuery, sufficientScore: Infinity },
  { compileQuery: compileProminentVersesQuery, sufficientScore: 1.55 },
  { compileQuery: compileWholeLibraryQuery, sufficientScore: 1.3 },
];

/** Returns the verses with the exact phrase, most prominent first, then the most similar ones. */
export async function searchScripture(
  libraryDatabase: SqlExecutor,
  query: WordQuery,
  limit: number,
): Promise<SearchHit[]> {
  const exactVerses = await listMatchingVerses(
    libraryDatabase,
    compilePhraseQuery(query.words),
    limit,
  );
  const exactHits = createHits(exactVerses, query.words.map(createLiteralTerm));
  if (exactHits.length === limit) return exactHits;

  const terms = await loadVerseTerms(libraryDatabase, query);
  const candidates = await findCandidates(libraryDatabase, query, terms, limit);
  const exactKeys = new Set(exactVerses.map((verse) => verse.verseKey));
  const similarVerses = rankVerses(candidates)
    .filter((verse) => !exactKeys.has(verse.verseKey))
    .slice(0, limit - exactHits.length);
  return [...exactHits, ...createHits(similarVerses, terms)];
}

async function findCandidates(
  libraryDatabase: SqlExecutor,
  { requiredPhrases }: WordQuery,
  terms: readonly VerseTerm[],
  limit: number,
): Promise<ScoredVerse[]> {
  if (requiredPhrases.length > 0) {
    const quotedQuery = compileQuotedQuery(terms, requiredPhrases);
    const quotedVerses = await listMatchingVerses(libraryDatabase, quotedQuery, limit);
    // A quotation that no verse contains is searched as remembered wording instead.
    if (quotedVerses.length > 0) return scoreVerses(quotedVerses, terms);
  }

  const candidates: ScoredVerse[] = [];
  for (const { compileQuery, sufficientScore } of SEARCH_STAGES) {
    if (candidates.some(({ score }) => score >= sufficientScore)) break;

    const scoredKeys = new Set(candidates.map(({ verse }) => verse.verseKey));
    const verses = await listMatchingVerses(libraryDatabase, compileQuery(terms), limit);
    const newVerses = verses.filter((verse) => !scoredKeys.has(verse.verseKey));
    candidates.push(...scoreVerses(newVerses, terms));
  }
  return candidates;
}

function createHits(verses: readonly IndexedVerse[], terms: readonly Term[]): SearchHit[] {
  const matchTerms = createTermMatcher(terms);
  return verses.map((verse) => createVerseHit(verse, matchTerms));
}

import { listTags } from '../../database/library/curation-repository';
import { listMatchingPrayers } from '../../database/prayer-search-repository';
import type { SqlExecutor } from '../../adapters/sql-database';
import type { Collection } from '../../domain/scripture/collections';
import { matchCollections } from '../../domain/search/collection-matching';
import { compilePrayerQuery } from '../../domain/search/prayer-query';
import { createPrayerHit } from '../../domain/search/search-hits';
import type { HitPage, SearchHit, SearchResults } from '../../domain/search/search-results';
import { createTermMatcher } from '../../domain/search/terms';
import { parseWordQuery, type WordQuery } from '../../domain/search/word-query';
import type { Dependencies } from '../dependencies';
import { searchReferences } from './search-references';
import { searchScripture } from './search-scripture';

/** The rest of a longer query is ignored. */
const MAX_QUERY_LENGTH = 200;

export interface SearchLimits {
  prayerLimit: number;
  scriptureLimit: number;
}

export const DEFAULT_SEARCH_LIMITS: SearchLimits = { prayerLimit: 5, scriptureLimit: 20 };

/** Accepts any text. Pass `query` untrimmed: a trailing space marks its last word as complete. */
export async function searchLibrary(
  { libraryDatabase, userDatabase }: Pick<Dependencies, 'libraryDatabase' | 'userDatabase'>,
  query: string,
  { prayerLimit, scriptureLimit }: SearchLimits = DEFAULT_SEARCH_LIMITS,
): Promise<SearchResults> {
  const queryText = query.trimStart().slice(0, MAX_QUERY_LENGTH).normalize('NFC');
  const wordQuery = parseWordQuery(queryText);

  const references = await searchReferences(libraryDatabase, queryText);
  // "Mark 4" is only a reference, whereas "mark" and "Jude" are also words.
  const isOnlyReference =
    /\p{Nd}/u.test(queryText) &&
    (references.passages.length + references.bookCodes.length > 0 || references.problem !== null);
  const hasWords = wordQuery.words.length > 0;

  // One hit beyond each limit shows whether there are more.
  const [collections, prayerHits, scriptureHits] = await Promise.all([
    searchCollections(libraryDatabase, wordQuery),
    hasWords ? searchPrayers(userDatabase, wordQuery, prayerLimit + 1) : [],
    hasWords && !isOnlyReference
      ? searchScripture(libraryDatabase, wordQuery, scriptureLimit + 1)
      : [],
  ]);
  return {
    references,
    collections,
    prayers: createHitPage(prayerHits, prayerLimit),
    scripture: createHitPage(scriptureHits, scriptureLimit),
  };
}

async function searchCollections(
  libraryDatabase: SqlExecutor,
  query: WordQuery,
): Promise<Collection[]> {
  const collections = matchCollections(query);
  if (collections.length === 0) return [];

  const populatedTags = await listTags(libraryDatabase);
  return collections.filter(({ tag }) => populatedTags.includes(tag));
}

async function searchPrayers(
  userDatabase: SqlExecutor,
  query: WordQuery,
  limit: number,
): Promise<SearchHit[]> {
  const { terms, expressions } = compilePrayerQuery(query);
  const prayers = await listMatchingPrayers(userDatabase, expressions, limit);
  const matchTerms = createTermMatcher(terms);
  return prayers.map((prayer) => createPrayerHit(prayer, matchTerms));
}

function createHitPage(hits: readonly SearchHit[], limit: number): HitPage {
  return { hits: hits.slice(0, limit), hasMore: hits.length > limit };
}

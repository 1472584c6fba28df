import type { SqlExecutor } from '../../adapters/sql-database';
import {
  listMatchingSections,
  listMatchingVerses,
} from '../../database/library/verse-search-repository';
import { formatVerseId } from '../../domain/scripture/passage-id';
import { parseVerseKey } from '../../domain/scripture/verse';
import { formatPhrase } from '../../domain/search/fts-expression';
import { createSectionHit, createVerseHit } from '../../domain/search/search-hits';
import type { SearchHit } from '../../domain/search/search-results';
import { createLiteralTerm, createTermMatcher } from '../../domain/search/terms';
import {
  compileAllTermsQuery,
  compileProminentVersesQuery,
  compilePhraseQuery,
  compileQuotedQuery,
  compileWholeLibraryQuery,
} from '../../domain/search/verse-query';
import { rankVerses, scoreVerses, type ScoredVerse } from '../../domain/search/verse-ranking';
import type { VerseTerm } from '../../domain/search/verse-terms';
import type { WordQuery } from '../../domain/search/word-query';
import { loadVerseTerms } from './load-verse-terms';

/**
 * Each stage is wider and slower than the last. It is skipped once a verse has `sufficientScore`,
 * which a verse that only this stage can find is unlikely to exceed.
 */
const SEARCH_STAGES = [
  { compileQuery: compileAllTermsQuery, sufficientScore: Infinity },
  { compileQuery: compileProminentVersesQuery, sufficientScore: 1.7 },
  { compileQuery: compileWholeLibraryQuery, sufficientScore: 1.3 },
];

/** Three Gospels can share a heading. */
const MAX_SECTION_COUNT = 3;

/** Returns the verses and the headings that contain the exact phrase, then the similar verses. */
export async function searchScripture(
  libraryDatabase: SqlExecutor,
  query: WordQuery,
  limit: number,
): Promise<SearchHit[]> {
  const exactHits = await findExactHits(libraryDatabase, query.words, limit);
  if (exactHits.length === limit) return exactHits;

  const terms = await loadVerseTerms(libraryDatabase, query);
  const candidates = await findCandidates(libraryDatabase, query, terms, limit);
  const matchTerms = createTermMatcher(terms);
  const exactIds = new Set(exactHits.map((hit) => hit.textRef.id));
  const similarHits = rankVerses(candidates)
    .filter(({ verseKey }) => !exactIds.has(formatVerseId(parseVerseKey(verseKey))))
    .slice(0, limit - exactHits.length)
    .map((verse) => createVerseHit(verse, matchTerms));
  return [...exactHits, ...similarHits];
}

async function findExactHits(
  libraryDatabase: SqlExecutor,
  words: readonly string[],
  limit: number,
): Promise<SearchHit[]> {
  const [verses, sections] = await Promise.all([
    listMatchingVerses(libraryDatabase, compilePhraseQuery(words), limit),
    listMatchingSections(libraryDatabase, formatPhrase(words), MAX_SECTION_COUNT),
  ]);
  const matchTerms = createTermMatcher(words.map(createLiteralTerm));
  const verseHits = verses.map((verse) => createVerseHit(verse, matchTerms));
  // A section of one verse has that verse's id.
  const sectionHits = sections
    .filter(({ passageId }) => verseHits.every((hit) => hit.textRef.id !== passageId))
    .map((section) => createSectionHit(section, matchTerms));
  return [...verseHits, ...sectionHits].slice(0, limit);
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

import type { SqlExecutor } from '../../adapters/sql-database';
import {
  listSpellingCandidates,
  loadVocabulary,
} from '../../database/library/search-vocabulary-repository';
import { findSpellingCorrections, listSplits } from '../../domain/search/spelling';
import { createVerseTerms, type VerseTerm } from '../../domain/search/verse-terms';
import { isMisspelled, listLookupWords } from '../../domain/search/vocabulary';
import type { WordQuery } from '../../domain/search/word-query';

/** Bounds the work for a query in another language. */
const MAX_MISSPELLED_WORD_COUNT = 5;
const MAX_CORRECTIONS_PER_WORD = 4;

/** Finds the library words that match `query`, in one statement or, to correct it, three. */
export async function loadVerseTerms(
  libraryDatabase: SqlExecutor,
  query: WordQuery,
): Promise<VerseTerm[]> {
  const { words, endsWithPrefix } = query;
  const incompleteWord = endsWithPrefix ? (words.at(-1) ?? null) : null;
  const typedWords = { words, incompleteWord };
  const vocabulary = await loadVocabulary(libraryDatabase, listLookupWords(words), typedWords);

  const misspelledWords = [...new Set(words)]
    .filter((word) => isMisspelled(vocabulary, word))
    .filter((word) => word !== incompleteWord || !vocabulary.completions.has(word))
    .slice(0, MAX_MISSPELLED_WORD_COUNT);
  if (misspelledWords.length === 0) return createVerseTerms(words, vocabulary, new Map());

  const { corrections, splits } = await correctSpellings(libraryDatabase, misspelledWords);
  const separatedWords = words.flatMap((word) => splits.get(word) ?? word);
  const lookupWords = [...listLookupWords(separatedWords), ...[...corrections.values()].flat()];
  const correctedVocabulary = await loadVocabulary(libraryDatabase, lookupWords, typedWords);
  return createVerseTerms(separatedWords, correctedVocabulary, corrections);
}

/** Finds the likeliest spellings of each word or, if it has none, the two words that it joins. */
async function correctSpellings(
  libraryDatabase: SqlExecutor,
  misspelledWords: readonly string[],
): Promise<Record<'corrections' | 'splits', Map<string, string[]>>> {
  const requests = misspelledWords.map((word) => ({ word, parts: listSplits(word).flat() }));
  const corrections = new Map<string, string[]>();
  const splits = new Map<string, string[]>();

  for (const { word, candidates } of await listSpellingCandidates(libraryDatabase, requests)) {
    const spellings = findSpellingCorrections(word, candidates);
    const split = listSplits(word).find((parts) =>
      parts.every((part) => candidates.includes(part)),
    );
    if (spellings.length > 0) corrections.set(word, spellings.slice(0, MAX_CORRECTIONS_PER_WORD));
    else if (split) splits.set(word, split);
  }
  return { corrections, splits };
}

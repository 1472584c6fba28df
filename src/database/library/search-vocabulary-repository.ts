import type { SqlExecutor } from '../../adapters/sql-database';
import type { Vocabulary, VocabularyWord } from '../../domain/search/verse-terms';

const MAX_COMPLETION_COUNT = 8;
const MAX_LENGTH_DIFFERENCE = 2;

interface RelatedWordRow extends VocabularyWord {
  relation: 'inflections' | 'completions';
  lookupWord: string;
}

/** Finds the inflections of `lookupWords` and the completions of `prefixes`, commonest first. */
export async function findRelatedWords(
  executor: SqlExecutor,
  lookupWords: readonly string[],
  prefixes: readonly string[],
): Promise<Omit<Vocabulary, 'corrections'>> {
  const rows = await executor.execute<RelatedWordRow>(
    `SELECT 'inflections' AS relation, value AS lookupWord, search_words.word, frequency
     FROM json_each(?)
     CROSS JOIN search_word_stems ON search_word_stems MATCH '"' || value || '"'
     CROSS JOIN search_words ON word_rank = search_word_stems.rowid
     UNION ALL
     SELECT 'completions', value, word, frequency
     FROM json_each(?)
     CROSS JOIN search_words ON word_rank IN (
       SELECT word_rank FROM search_words WHERE word > value AND word < value || '~'
       ORDER BY +word_rank LIMIT ${MAX_COMPLETION_COUNT}
     )
     ORDER BY frequency DESC`,
    [JSON.stringify(lookupWords), JSON.stringify(prefixes)],
  );

  const relatedWords = {
    inflections: new Map<string, VocabularyWord[]>(),
    completions: new Map<string, VocabularyWord[]>(),
  };
  for (const { relation, lookupWord, word, frequency } of rows) {
    const entries = relatedWords[relation].get(lookupWord) ?? [];
    relatedWords[relation].set(lookupWord, [...entries, { word, frequency }]);
  }
  return relatedWords;
}

/**
 * Returns, at the index of each of `words`, the library words of similar length that begin or end
 * as it does, commonest first.
 */
export async function listSpellingCandidates(
  executor: SqlExecutor,
  words: readonly string[],
): Promise<string[][]> {
  // One string per word crosses the native boundary much faster than hundreds of rows.
  const rows = await executor.execute<{ candidates: string | null }>(
    `SELECT (
       SELECT group_concat(word, ' ' ORDER BY word_rank) FROM search_words
       WHERE (substr(word, 1, 1) = substr(value, 1, 1) OR substr(word, -2) = substr(value, -2))
         AND length(word) BETWEEN length(value) - ${MAX_LENGTH_DIFFERENCE} AND length(value) + ${MAX_LENGTH_DIFFERENCE}
         AND length(trim(word, value)) <= 4
     ) AS candidates
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(words)],
  );
  return rows.map(({ candidates }) => candidates?.split(' ') ?? []);
}

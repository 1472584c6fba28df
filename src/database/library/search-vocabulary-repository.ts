import type { SqlExecutor } from '../../adapters/sql-database';
import type { Vocabulary, VocabularyWord } from '../../domain/search/vocabulary';

const MAX_COMPLETION_COUNT = 8;
const MAX_LENGTH_DIFFERENCE = 2;

interface RelatedWordRow extends VocabularyWord {
  relation: keyof Vocabulary;
  lookupWord: string;
}

/**
 * Loads the inflections of `lookupWords`. Loads the completions of `incompleteWord`, and of those
 * `words` that the library does not contain.
 */
export async function loadVocabulary(
  executor: SqlExecutor,
  lookupWords: readonly string[],
  { words, incompleteWord }: { words: readonly string[]; incompleteWord: string | null },
): Promise<Vocabulary> {
  // The unary plus makes SQLite use the index on word instead of scanning in word_rank order.
  const rows = await executor.execute<RelatedWordRow>(
    `SELECT 'inflections' AS relation, value AS lookupWord, search_words.word, frequency
     FROM json_each(?)
     CROSS JOIN search_word_stems('"' || value || '"')
     CROSS JOIN search_words ON word_rank = search_word_stems.rowid
     UNION ALL
     SELECT 'completions', value, word, frequency
     FROM json_each(?)
     CROSS JOIN search_words ON word_rank IN (
       SELECT word_rank FROM search_words WHERE word > value AND word < value || '~'
       ORDER BY +word_rank LIMIT ${MAX_COMPLETION_COUNT}
     )
     WHERE value = ? OR value NOT IN (SELECT word FROM search_words)
     ORDER BY frequency DESC`,
    [
      JSON.stringify([...new Set(lookupWords)]),
      JSON.stringify([...new Set(words)]),
      incompleteWord,
    ],
  );

  const vocabulary = {
    inflections: new Map<string, VocabularyWord[]>(),
    completions: new Map<string, VocabularyWord[]>(),
  };
  for (const { relation, lookupWord, word, frequency } of rows) {
    const entries = vocabulary[relation].get(lookupWord) ?? [];
    vocabulary[relation].set(lookupWord, [...entries, { word, frequency }]);
  }
  return vocabulary;
}

/**
 * Returns for each request, commonest first, the library words that are among its `parts` or that
 * resemble its `word`: a similar length, the same first letter or last two, and at most two
 * letters that `word` lacks.
 */
export async function listSpellingCandidates(
  executor: SqlExecutor,
  requests: readonly { word: string; parts: readonly string[] }[],
): Promise<{ word: string; candidates: string[] }[]> {
  // For "stil", exclusion_pattern is *[^stil]*[^stil]*[^stil]*: three letters that it lacks.
  // One string crosses the native boundary much faster than a row per candidate.
  const rows = await executor.execute<{ word: string; candidates: string | null }>(
    `WITH requests AS MATERIALIZED (
       SELECT value ->> 'word' AS typed_word, value -> 'parts' AS parts,
         replace('*[^_]*[^_]*[^_]*', '_', value ->> 'word') AS exclusion_pattern
       FROM json_each(?)
     )
     SELECT typed_word AS word, (
       SELECT group_concat(word, ' ' ORDER BY word_rank) FROM (
         SELECT word, word_rank FROM search_words
         WHERE (substr(word, 1, 1) = substr(typed_word, 1, 1)
             OR substr(word, -2) = substr(typed_word, -2))
           AND length(word) >= length(typed_word) - ${MAX_LENGTH_DIFFERENCE}
           AND length(word) <= length(typed_word) + ${MAX_LENGTH_DIFFERENCE}
           AND word NOT GLOB exclusion_pattern
         UNION
         SELECT word, word_rank FROM json_each(parts) CROSS JOIN search_words ON word = value
       )
     ) AS candidates
     FROM requests`,
    [JSON.stringify(requests)],
  );
  return rows.map((row) => ({ word: row.word, candidates: row.candidates?.split(' ') ?? [] }));
}

import type { SqlExecutor } from '../../adapters/sql-database';
import type { Section } from '../../domain/search/sections';
import type { VocabularyWord } from '../../domain/search/vocabulary';
import { splitWords } from '../../domain/search/words';
import { insertRows } from '../insert-rows';

const SCHEMA_STATEMENTS = [
  // verse_rank is the rowid of search_index. FTS5 returns matches in rowid order, so a LIMIT gives
  // the most prominent matches without reading the others.
  `CREATE TABLE search_verses (
    verse_rank INTEGER PRIMARY KEY,
    verse_key INTEGER NOT NULL,
    prominence REAL NOT NULL
  )`,
  `CREATE VIRTUAL TABLE search_index USING fts5 (
    words, content = '', columnsize = 0, tokenize = 'ascii'
  )`,

  `CREATE VIRTUAL TABLE search_sections USING fts5 (
    words, passage_id UNINDEXED, reference UNINDEXED, heading UNINDEXED,
    columnsize = 0, tokenize = 'ascii'
  )`,

  `CREATE TABLE search_words (
    word_rank INTEGER PRIMARY KEY,
    word TEXT NOT NULL UNIQUE,
    frequency REAL NOT NULL
  )`,
  'CREATE INDEX search_words_by_start ON search_words (substr(word, 1, 1), length(word))',
  'CREATE INDEX search_words_by_end ON search_words (substr(word, -2), length(word))',
  // Each row is one word, so a match on "loved" returns the rows of "love", "loves" and "loving".
  `CREATE VIRTUAL TABLE search_word_stems USING fts5 (
    word, content = 'search_words', content_rowid = 'word_rank',
    columnsize = 0, detail = none, tokenize = 'porter ascii'
  )`,
];

interface TokenizedVerse {
  verseKey: number;
  prominence: number;
  words: readonly string[];
}

/** Creates and fills the search tables. The order of each list gives its ranks. */
export async function writeSearchIndex(
  executor: SqlExecutor,
  verses: readonly TokenizedVerse[],
  sections: readonly Section[],
  vocabulary: readonly VocabularyWord[],
): Promise<void> {
  for (const statement of SCHEMA_STATEMENTS) await executor.execute(statement);

  const verseRows = verses.map(({ verseKey, prominence }, index) => ({
    verse_rank: index + 1,
    verse_key: verseKey,
    prominence,
  }));
  const indexRows = verses.map(({ words }, index) => ({
    rowid: index + 1,
    words: words.join(' '),
  }));
  const sectionRows = sections.map(({ passageId, reference, heading }) => ({
    words: splitWords(heading).join(' '),
    passage_id: passageId,
    reference,
    heading,
  }));
  const wordRows = vocabulary.map((entry, index) => ({ word_rank: index + 1, ...entry }));
  await insertRows(executor, 'search_verses', verseRows);
  await insertRows(executor, 'search_index', indexRows);
  await insertRows(executor, 'search_sections', sectionRows);
  await insertRows(executor, 'search_words', wordRows);

  await executor.execute(`INSERT INTO search_index (search_index) VALUES ('optimize')`);
  await executor.execute(`INSERT INTO search_sections (search_sections) VALUES ('optimize')`);
  await executor.execute(`INSERT INTO search_word_stems (search_word_stems) VALUES ('rebuild')`);
  await executor.execute(`INSERT INTO search_word_stems (search_word_stems) VALUES ('optimize')`);
}

import type { SqlExecutor } from '../../adapters/sql-database';

const SCHEMA_STATEMENTS = [
  // `text` has one line per line of poetry or paragraph; `line_styles` has the style of each.
  `CREATE TABLE verses (
    verse_key INTEGER PRIMARY KEY,
    text TEXT NOT NULL,
    line_styles TEXT NOT NULL,
    starts_block INTEGER NOT NULL,
    starts_stanza INTEGER NOT NULL,
    ends_chapter INTEGER NOT NULL,
    heading TEXT,
    superscription TEXT
  )`,
  // `reference` and `preview` are derived from `verses`, so that a list needs no text processing.
  `CREATE TABLE curated_passages (
    id TEXT PRIMARY KEY,
    start_key INTEGER NOT NULL,
    end_key INTEGER NOT NULL,
    book_code TEXT NOT NULL,
    reference TEXT NOT NULL,
    preview TEXT NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE passage_tags (
    tag TEXT NOT NULL,
    passage_id TEXT NOT NULL,
    PRIMARY KEY (tag, passage_id)
  ) WITHOUT ROWID`,
  'CREATE TABLE library_metadata (includes_whole_bible INTEGER NOT NULL)',
];

export async function createLibrarySchema(executor: SqlExecutor): Promise<void> {
  for (const statement of SCHEMA_STATEMENTS) await executor.execute(statement);
}

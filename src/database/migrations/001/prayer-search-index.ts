/**
 * The `UNSPACED_CHARACTERS` of the query tokenizer, and emoji: unicode61 would join a variation
 * selector, or an emoji newer than Unicode 6.1, to the adjacent word.
 */
const UNSPACED_CHARACTER_GLOB =
  '[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u30FF\u3400-\u9FFF\u{20000}-\u{323AF}\uFE0F\u{1F300}-\u{1FAFF}]';

/**
 * Returns an SQL expression that prepares `columnName` for the unicode61 tokenizer: it removes
 * apostrophes, folds ё, and makes a token of each character of a script that has no word spaces.
 */
function createIndexedTextExpression(columnName: string): string {
  const spacedText = `CASE WHEN ${columnName} GLOB '*${UNSPACED_CHARACTER_GLOB}*' THEN (
      WITH RECURSIVE characters (position, value) AS (
        SELECT 1, substr(${columnName}, 1, 1)
        UNION ALL
        SELECT position + 1, substr(${columnName}, position + 1, 1) FROM characters WHERE value <> ''
      )
      SELECT group_concat(
        iif(value GLOB '${UNSPACED_CHARACTER_GLOB}', ' ' || value || ' ', value), '' ORDER BY position
      ) FROM characters
    ) ELSE ${columnName} END`;

  return Object.entries({ "''": '', '’': '', '‘': '', ʼ: '', ё: 'е', Ё: 'Е' }).reduce(
    (expression, [search, replacement]) => `replace(${expression}, '${search}', '${replacement}')`,
    spacedText,
  );
}

const INSERT_NEW_ROW = `INSERT INTO prayer_search (rowid, title, body)
  SELECT row_id, title, body FROM prayer_search_content WHERE row_id = new.row_id`;

const DELETE_OLD_ROW = `INSERT INTO prayer_search (prayer_search, rowid, title, body)
  SELECT 'delete', row_id, title, body FROM prayer_search_content WHERE row_id = old.row_id`;

// secure-delete erases a word from the index pages, but not from the page keys in
// prayer_search_idx. A key is one marker byte and a prefix of the page's first word, up to the
// whole word. In the rare case that no indexed word has that prefix any more, a rebuild erases it.
// Keys of up to three characters are the majority and reveal little, so they are not checked.
const ERASE_STALE_PAGE_KEYS = `INSERT INTO prayer_search (prayer_search)
  SELECT 'rebuild' WHERE EXISTS (
    SELECT 1 FROM (SELECT CAST(substr(term, 2) AS TEXT) AS prefix FROM prayer_search_idx)
    WHERE length(prefix) > 3 AND NOT EXISTS (
      SELECT 1 FROM prayer_search_words WHERE term >= prefix AND term <= prefix || x'FF'
    )
  )`;

// False after clearPrayerSearchIndex, when deleting a row's words would corrupt the empty index.
const HAS_INDEXED_WORDS = 'EXISTS (SELECT 1 FROM prayer_search_words)';

export const PRAYER_SEARCH_INDEX: readonly string[] = [
  `CREATE VIEW prayer_search_content AS SELECT
    row_id,
    ${createIndexedTextExpression('title')} AS title,
    ${createIndexedTextExpression('body')} AS body
  FROM custom_prayers`,

  // Categories Mn and Mc keep the vowel signs of Indic scripts inside their word.
  `CREATE VIRTUAL TABLE prayer_search USING fts5 (
    title, body,
    content = 'prayer_search_content', content_rowid = 'row_id', columnsize = 0, prefix = '1 2 3',
    tokenize = "unicode61 remove_diacritics 2 categories 'L* N* Mn Mc'"
  )`,
  `INSERT INTO prayer_search (prayer_search, rank) VALUES ('secure-delete', 1)`,
  `CREATE VIRTUAL TABLE prayer_search_words USING fts5vocab (prayer_search, instance)`,

  `CREATE TRIGGER prayer_search_after_insert AFTER INSERT ON custom_prayers
  BEGIN ${INSERT_NEW_ROW}; END`,

  `CREATE TRIGGER prayer_search_before_update BEFORE UPDATE OF title, body ON custom_prayers
  BEGIN ${DELETE_OLD_ROW}; END`,
  `CREATE TRIGGER prayer_search_after_update AFTER UPDATE OF title, body ON custom_prayers
  BEGIN ${INSERT_NEW_ROW}; ${ERASE_STALE_PAGE_KEYS}; END`,

  `CREATE TRIGGER prayer_search_before_delete BEFORE DELETE ON custom_prayers
  WHEN ${HAS_INDEXED_WORDS} BEGIN ${DELETE_OLD_ROW}; END`,
  `CREATE TRIGGER prayer_search_after_delete AFTER DELETE ON custom_prayers
  BEGIN ${ERASE_STALE_PAGE_KEYS}; END`,
];

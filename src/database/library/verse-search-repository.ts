import type { SqlExecutor } from '../../adapters/sql-database';
import type { Section } from '../../domain/search/sections';
import type { VerseQuery } from '../../domain/search/verse-query';
import type { IndexedVerse } from '../../domain/search/verse-ranking';

/** The weight of a moderately rare word at rank 1, and half of that at rank 1,000. */
const PROMINENCE_BONUS = '4000.0 / (1000 + match_rank)';

/** The parameters are the JSON array of expressions and the limit. */
const SELECT_RANKS: Record<VerseQuery['kind'], string> = {
  strict: `SELECT verse_rank FROM json_each(?) CROSS JOIN search_verses
    ON verse_rank IN (SELECT rowid FROM search_index(value) ORDER BY rowid LIMIT ?)`,

  // MATERIALIZED parses the JSON once per expression instead of once per match.
  weighted: `WITH expressions AS MATERIALIZED (
      SELECT value ->> 'expression' AS expression, value ->> 'weight' AS weight,
        value ->> 'maxRank' AS max_rank
      FROM json_each(?)
    )
    SELECT search_index.rowid AS match_rank FROM expressions CROSS JOIN search_index(expression)
    WHERE match_rank <= max_rank
    GROUP BY match_rank ORDER BY sum(weight) + ${PROMINENCE_BONUS} DESC LIMIT ?`,
};

/** Returns the verses most prominent first. In a strict query, `limit` applies to each expression. */
export function listMatchingVerses(
  executor: SqlExecutor,
  { kind, expressions }: VerseQuery,
  limit: number,
): Promise<IndexedVerse[]> {
  return executor.execute<IndexedVerse>(
    `SELECT verse_key AS verseKey, text, prominence
     FROM search_verses CROSS JOIN verses USING (verse_key)
     WHERE verse_rank IN (${SELECT_RANKS[kind]})
     ORDER BY verse_rank`,
    [JSON.stringify(expressions), limit],
  );
}

/** Returns the sections whose heading matches the FTS5 `expression`, most prominent first. */
export function listMatchingSections(
  executor: SqlExecutor,
  expression: string,
  limit: number,
): Promise<Section[]> {
  return executor.execute<Section>(
    `SELECT passage_id AS passageId, reference, heading
     FROM search_sections(?) ORDER BY rowid LIMIT ?`,
    [expression, limit],
  );
}

import type { SqlExecutor } from '../../adapters/sql-database';
import { Q, type WeightedExpression } from '../../domain/search/verse-query';
import type { IndexedVerse } from '../../domain/search/verse-ranking';

const SELECT_VERSES = `SELECT verse_key AS verseKey, text, prominence
  FROM search_verses CROSS JOIN verses USING (verse_key)`;

/** Returns the most prominent verses that match the FTS5 `expression`, in that order. */
export function listMatchingVerses(
  executor: SqlExecutor,
  expression: string,
  limit: number,
): Promise<IndexedVerse[]> {
  return executor.execute<IndexedVerse>(
    `${SELECT_VERSES}
     WHERE verse_rank IN (SELECT rowid FROM search_index(?) ORDER BY rowid LIMIT ?)
     ORDER BY verse_rank`,
    [expression, limit],
  );
}

export function listCandidateVerses(
  executor: SqlExecutor,
  strictExpressions: readonly string[],
  weightedExpressions: readonly WeightedExpression[],
  limit: number,
): Promise<IndexedVerse[]> {
  return executor.execute<IndexedVerse>(
    `${SELECT_VERSES}
     WHERE verse_rank IN (
       SELECT verse_rank FROM json_each(?) CROSS JOIN search_verses
         ON verse_rank IN (SELECT rowid FROM search_index(value) ORDER BY rowid LIMIT ${Q.expr})
       UNION ALL
       SELECT * FROM (
         WITH expressions AS MATERIALIZED (
           SELECT value ->> 'expression' AS expression, value ->> 'weight' AS weight, value ->> 'maxRank' AS max_rank FROM json_each(?)
         )
         SELECT search_index.rowid FROM expressions CROSS JOIN search_index(expression)
         WHERE search_index.rowid <= max_rank
         GROUP BY search_index.rowid
         ORDER BY sum(weight) + ${Q.prior} * 1000.0 / (1000 + search_index.rowid) DESC LIMIT ?
       )
     )
     ORDER BY verse_rank`,
    [JSON.stringify(strictExpressions), JSON.stringify(weightedExpressions), limit - 21 + Q.cand],
  );
}

import type { SqlExecutor } from '../../adapters/sql-database';
import type { CandidateQuery } from '../../domain/search/verse-query';
import type { IndexedVerse } from '../../domain/search/verse-ranking';

const SELECT_FIRST_MATCHES = 'SELECT rowid FROM search_index(?) ORDER BY rowid LIMIT ?';

/** Worth about one moderately rare word at the first rank, and half of that at rank 1,000. */
const PROMINENCE_BONUS = '4000.0 / (1000 + match_rank)';

// MATERIALIZED parses the JSON once per expression instead of once per match.
const SELECT_HEAVIEST_MATCHES = `
  WITH expressions AS MATERIALIZED (
    SELECT value ->> 'expression' AS expression, value ->> 'weight' AS weight,
      value ->> 'maxRank' AS max_rank
    FROM json_each(?)
  )
  SELECT search_index.rowid AS match_rank FROM expressions CROSS JOIN search_index(expression)
  WHERE match_rank <= max_rank
  GROUP BY match_rank ORDER BY sum(weight) + ${PROMINENCE_BONUS} DESC, match_rank LIMIT ?`;

/** Returns up to `limit` verses for each part of `query`, most prominent first, from one statement. */
export function listCandidateVerses(
  executor: SqlExecutor,
  { strictExpressions, weightedExpressionLists }: CandidateQuery,
  limit: number,
): Promise<IndexedVerse[]> {
  const subqueries = [
    ...strictExpressions.map((expression) => ({ sql: SELECT_FIRST_MATCHES, input: expression })),
    ...weightedExpressionLists.map((expressions) => ({
      sql: SELECT_HEAVIEST_MATCHES,
      input: JSON.stringify(expressions),
    })),
  ];
  return executor.execute<IndexedVerse>(
    `SELECT verse_key AS verseKey, text, prominence
     FROM search_verses CROSS JOIN verses USING (verse_key)
     WHERE verse_rank IN (${subqueries.map(({ sql }) => `SELECT * FROM (${sql})`).join(' UNION ALL ')})
     ORDER BY verse_rank`,
    subqueries.flatMap(({ input }) => [input, limit]),
  );
}

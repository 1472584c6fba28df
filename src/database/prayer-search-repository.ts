import type { SqlExecutor } from '../adapters/sql-database';
import type { CustomPrayer } from '../domain/prayers/custom-prayer';

type MatchingPrayer = Pick<CustomPrayer, 'id' | 'title' | 'body'>;

/**
 * Returns the prayers that match the first of the FTS5 `expressions`, then those of the next, each
 * newest first. The index is read in that order, so the work ends at `limit` matches.
 */
export function listMatchingPrayers(
  executor: SqlExecutor,
  expressions: readonly string[],
  limit: number,
): Promise<MatchingPrayer[]> {
  return executor.execute<MatchingPrayer>(
    `SELECT custom_prayers.id, title, body
     FROM json_each(?) AS expression
     CROSS JOIN custom_prayers ON row_id IN (
       SELECT rowid FROM prayer_search(expression.value) ORDER BY rowid DESC LIMIT ?
     )
     GROUP BY row_id ORDER BY min(expression.key), row_id DESC LIMIT ?`,
    [JSON.stringify(expressions), limit, limit],
  );
}

/**
 * Empties the index in one step. Call it in the transaction that then deletes every prayer, whose
 * trigger would otherwise erase the prayers from the index one by one.
 */
export async function clearPrayerSearchIndex(transaction: SqlExecutor): Promise<void> {
  await transaction.execute(`INSERT INTO prayer_search (prayer_search) VALUES ('delete-all')`);
}

import type { SqlExecutor, SqlValue } from '../adapters/sql-database';

/** Keeps the widest table far below SQLite's limit of 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 200;

/** Inserts `rows`, whose keys are the column names of `tableName`. */
export async function insertRows(
  executor: SqlExecutor,
  tableName: string,
  rows: readonly Record<string, SqlValue>[],
): Promise<void> {
  const columnNames = Object.keys(rows[0] ?? {});
  const rowPlaceholder = `(${columnNames.map(() => '?').join(', ')})`;

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    await executor.execute(
      `INSERT INTO ${tableName} (${columnNames.join(', ')})
       VALUES ${batch.map(() => rowPlaceholder).join(', ')}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}

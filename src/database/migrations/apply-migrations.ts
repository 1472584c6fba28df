import type { SqlExecutor } from '../../adapters/sql-database';
import { runTransaction } from '../connection';
import { BACKUP_TABLES } from './001/backup-tables';
import { USER_TABLES } from './001/user-tables';
import { PRAYER_SEARCH_INDEX } from './001/prayer-search-index';

/** The statements at index N upgrade schema version N to N + 1. A released entry never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [...USER_TABLES, ...PRAYER_SEARCH_INDEX, ...BACKUP_TABLES],
];

/** Applies each pending migration in its own transaction, together with its version number. */
export async function applyMigrations(
  database: SqlExecutor,
  migrations: readonly (readonly string[])[] = MIGRATIONS,
): Promise<void> {
  const [row] = await database.execute<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new RangeError(
      `user_version must be at most ${migrations.length}, received ${schemaVersion}`,
    );
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await runTransaction(database, async (transaction) => {
      for (const statement of statements) await transaction.execute(statement);
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

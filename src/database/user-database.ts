import type { DatabaseStorage } from '../adapters/database-storage';
import type { SqlDatabase } from '../adapters/sql-database';
import { applyMigrations } from './migrations/apply-migrations';

/** Opens and migrates the user's database. A failure closes the file and leaves it in place. */
export async function openUserDatabase(databaseStorage: DatabaseStorage): Promise<SqlDatabase> {
  const database = await databaseStorage.openUserDatabase();
  try {
    // Overwrites deleted rows, so that a deleted prayer does not remain in a free page.
    await database.execute('PRAGMA secure_delete = ON');
    await applyMigrations(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

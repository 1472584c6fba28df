import type { DatabaseStorage } from '../adapters/database-storage';
import type { SqlDatabase } from '../adapters/sql-database';
import { applyMigrations } from './migrations/apply-migrations';

/** Migrates an open database. A failure closes it and leaves its file unchanged. */
async function prepareDatabase(database: SqlDatabase): Promise<SqlDatabase> {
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

export async function openUserDatabase(storage: DatabaseStorage): Promise<SqlDatabase> {
  return prepareDatabase(await storage.openUserDatabase());
}

export async function openReplacementDatabase(storage: DatabaseStorage): Promise<SqlDatabase> {
  return prepareDatabase(await storage.openReplacementDatabase());
}

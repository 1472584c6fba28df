import type { SqlExecutor } from '../adapters/sql-database';
import type { UserData } from '../domain/backup/user-data';
import { insertCustomPrayers, listCustomPrayers } from './custom-prayer-repository';
import { insertFavourites, listFavourites } from './favourite-repository';
import { clearPrayerSearchIndex } from './prayer-search-repository';
import { insertSchedules, listSchedules } from './schedule-repository';
import { insertSessions, listSessions } from './session-repository';
import { readSettings, writeSettings } from './settings-repository';

/** Returns a number that increases with every change to the user's data. */
export async function readDataRevision(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.execute<{ revision: number }>('SELECT revision FROM data_revision');
  if (row === undefined) throw new Error('data_revision must have 1 row, found 0');
  return row.revision;
}

export async function hasCustomPrayer(executor: SqlExecutor): Promise<boolean> {
  const rows = await executor.execute('SELECT 1 FROM custom_prayers LIMIT 1');
  return rows.length > 0;
}

export async function readUserData(transaction: SqlExecutor): Promise<UserData> {
  return {
    customPrayers: await listCustomPrayers(transaction),
    favourites: await listFavourites(transaction),
    schedules: await listSchedules(transaction),
    sessions: await listSessions(transaction),
    settings: await readSettings(transaction),
  };
}

export async function replaceUserData(transaction: SqlExecutor, userData: UserData): Promise<void> {
  await clearPrayerSearchIndex(transaction);
  for (const tableName of ['custom_prayers', 'favourites', 'schedules', 'sessions']) {
    await transaction.execute(`DELETE FROM ${tableName}`);
  }
  await insertCustomPrayers(transaction, userData.customPrayers);
  await insertFavourites(transaction, userData.favourites);
  await insertSchedules(transaction, userData.schedules);
  await insertSessions(transaction, userData.sessions);
  await writeSettings(transaction, userData.settings);
}

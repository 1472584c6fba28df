import type { SqlExecutor } from '../adapters/sql-database';
import type { UserData } from '../domain/backup/user-data';
import type { Session } from '../domain/scheduling/session';
import { insertCustomPrayers, listCustomPrayers } from './custom-prayer-repository';
import { insertFavourites, listFavourites } from './favourite-repository';
import { clearPrayerSearchIndex } from './prayer-search-repository';
import { insertSchedules, listSchedules } from './schedule-repository';
import { insertSessions } from './session-repository';
import { decodeSession, type SessionRow } from './session-row';
import { readSettings, writeSettings } from './settings-repository';

const SESSION_PAGE_SIZE = 500;

/** Returns a number that increases with every change that needs a backup. */
export async function readDataRevision(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.execute<{ revision: number }>('SELECT revision FROM data_revision');
  if (row === undefined) throw new Error('data_revision must have 1 row, found 0');
  return row.revision;
}

export async function hasCustomPrayer(executor: SqlExecutor): Promise<boolean> {
  const rows = await executor.execute('SELECT 1 FROM custom_prayers LIMIT 1');
  return rows.length > 0;
}

export async function readUserDataWithoutSessions(
  transaction: SqlExecutor,
): Promise<Omit<UserData, 'sessions'>> {
  return {
    customPrayers: await listCustomPrayers(transaction),
    favourites: await listFavourites(transaction),
    schedules: await listSchedules(transaction),
    settings: await readSettings(transaction),
  };
}

/** Applies `mapPage` to each non-empty page of sessions, in insertion order. */
export async function mapSessionPages<Result>(
  transaction: SqlExecutor,
  mapPage: (sessions: Session[]) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let lastRowId = 0;

  while (true) {
    const rows = await transaction.execute<SessionRow & { row_id: number }>(
      'SELECT rowid AS row_id, * FROM sessions WHERE rowid > ? ORDER BY rowid LIMIT ?',
      [lastRowId, SESSION_PAGE_SIZE],
    );
    const lastRow = rows.at(-1);
    if (lastRow === undefined) return results;
    results.push(mapPage(rows.map(decodeSession)));
    lastRowId = lastRow.row_id;
  }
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

import type { SqlExecutor } from '../adapters/sql-database';
import type { Session } from '../domain/scheduling/session';
import { insertRows } from './insert-rows';
import { decodeSession, encodeSession, type SessionRow } from './session-row';

export async function findSession(executor: SqlExecutor, id: string): Promise<Session | null> {
  const [row] = await executor.execute<SessionRow>('SELECT * FROM sessions WHERE id = ?', [id]);
  return row ? decodeSession(row) : null;
}

export async function listSessions(executor: SqlExecutor): Promise<Session[]> {
  const rows = await executor.execute<SessionRow>('SELECT * FROM sessions ORDER BY rowid');
  return rows.map(decodeSession);
}

/** Returns the dates from `firstDate` to `lastDate`, inclusive, that have a completed session. */
export async function listCompletedDates(
  executor: SqlExecutor,
  firstDate: string,
  lastDate: string,
): Promise<string[]> {
  const rows = await executor.execute<Pick<SessionRow, 'local_date'>>(
    `SELECT DISTINCT local_date FROM sessions
     WHERE state = 'completed' AND local_date BETWEEN ? AND ? ORDER BY local_date`,
    [firstDate, lastDate],
  );
  return rows.map((row) => row.local_date);
}

/** Returns the first and last dates that have a completed session, or null when none has. */
export async function findCompletedDateRange(
  executor: SqlExecutor,
): Promise<{ firstDate: string; lastDate: string } | null> {
  // SQLite reads min and max from the index only when each has its own subquery.
  const [range] = await executor.execute<{ firstDate: string; lastDate: string }>(
    `SELECT (SELECT min(local_date) FROM sessions WHERE state = 'completed') AS firstDate,
            (SELECT max(local_date) FROM sessions WHERE state = 'completed') AS lastDate
     WHERE firstDate IS NOT NULL`,
  );
  return range ?? null;
}

export async function listCompletedSessions(
  executor: SqlExecutor,
  localDate: string,
): Promise<Session[]> {
  const rows = await executor.execute<SessionRow>(
    `SELECT * FROM sessions WHERE state = 'completed' AND local_date = ?
     ORDER BY julianday(completed_at), rowid`,
    [localDate],
  );
  return rows.map(decodeSession);
}

export function insertSessions(executor: SqlExecutor, sessions: readonly Session[]): Promise<void> {
  return insertRows(executor, 'sessions', sessions.map(encodeSession));
}

import type { SqlExecutor } from '../adapters/sql-database';
import type { SessionSummary } from '../domain/scheduling/scheduling-state';
import type { Session, SessionOutcome } from '../domain/scheduling/session';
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

/** Returns the open sessions, newest first. */
export async function listOpenSessions(executor: SqlExecutor): Promise<Session[]> {
  const rows = await executor.execute<SessionRow>(
    "SELECT * FROM sessions WHERE state = 'open' ORDER BY rowid DESC",
  );
  return rows.map(decodeSession);
}

/** Returns the sessions of the occurrences on or after `firstDate`, by occurrence key. */
export async function readSessionSummaries(
  executor: SqlExecutor,
  firstDate: string,
): Promise<Map<string, SessionSummary>> {
  // Listing every state lets SQLite seek local_date in sessions_by_state instead of scanning.
  const rows = await executor.execute<SessionSummary & { key: string }>(
    `SELECT occurrence_key AS key, state, opened_at AS openedAt FROM sessions
     WHERE state IN ('open', 'completed', 'skipped', 'missed') AND local_date >= ?
       AND occurrence_key IS NOT NULL`,
    [firstDate],
  );
  return new Map(rows.map((row) => [row.key, row]));
}

/** Returns the ended session, or null when no session with that id is open. */
export async function endOpenSession(
  executor: SqlExecutor,
  id: string,
  { state, method, completedAt }: SessionOutcome,
): Promise<Session | null> {
  const [row] = await executor.execute<SessionRow>(
    `UPDATE sessions SET state = ?, method = ?, completed_at = ?
     WHERE id = ? AND state = 'open' RETURNING *`,
    [state, method, completedAt, id],
  );
  return row ? decodeSession(row) : null;
}

export async function markSessionMissed(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute(
    `UPDATE sessions
     SET state = 'missed', title_snapshot = '', text_snapshot = '', locale_snapshot = NULL
     WHERE id = ?`,
    [id],
  );
}

/** Deletes the occurrence's session if it is open or missed. */
export async function deleteUnansweredSession(
  executor: SqlExecutor,
  occurrenceKey: string,
): Promise<void> {
  await executor.execute(
    "DELETE FROM sessions WHERE occurrence_key = ? AND state IN ('open', 'missed')",
    [occurrenceKey],
  );
}

/**
 * Inserts the sessions whose occurrence has no stored session, and returns them. A restored session
 * can escape `readSessionSummaries`, because its `localDate` need not be the date in its key.
 */
export async function insertOccurrenceSessions(
  executor: SqlExecutor,
  sessions: readonly Session[],
): Promise<Session[]> {
  const rows = await executor.execute<Pick<SessionRow, 'occurrence_key'>>(
    'SELECT occurrence_key FROM sessions WHERE occurrence_key IN (SELECT value FROM json_each(?))',
    [JSON.stringify(sessions.map((session) => session.occurrenceKey))],
  );
  const storedKeys = new Set(rows.map((row) => row.occurrence_key));
  const newSessions = sessions.filter((session) => !storedKeys.has(session.occurrenceKey));
  await insertSessions(executor, newSessions);
  return newSessions;
}

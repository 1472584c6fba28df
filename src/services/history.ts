import {
  findCompletedDateRange,
  findSession,
  listCompletedDates,
  listCompletedSessions,
} from '../database/session-repository';
import type { Session } from '../domain/scheduling/session';
import { formatLocalDate } from '../domain/timestamps';
import type { Dependencies } from './dependencies';

/** Each month is `YYYY-MM`. */
interface HistoryRange {
  firstMonth: string;
  currentMonth: string;
  lastMonth: string;
}

function getMonth(localDate: string): string {
  return localDate.slice(0, 'YYYY-MM'.length);
}

/**
 * Returns the months that History can show, or null when no session is completed. The range always
 * contains the current month; after travel or a clock change it can end in a later one.
 */
export async function findHistoryRange({
  clock,
  userDatabase,
}: Pick<Dependencies, 'clock' | 'userDatabase'>): Promise<HistoryRange | null> {
  const range = await findCompletedDateRange(userDatabase);
  if (range === null) return null;

  const currentDate = formatLocalDate(clock.getCurrentTime());
  return {
    firstMonth: getMonth(range.firstDate < currentDate ? range.firstDate : currentDate),
    currentMonth: getMonth(currentDate),
    lastMonth: getMonth(range.lastDate > currentDate ? range.lastDate : currentDate),
  };
}

/** Returns the `YYYY-MM-DD` dates of `month` (`YYYY-MM`) that have a completed session. */
export function listHistoryDates(
  { userDatabase }: Pick<Dependencies, 'userDatabase'>,
  month: string,
): Promise<string[]> {
  // Dates compare as text, so day 31 is an upper bound in every month.
  return listCompletedDates(userDatabase, `${month}-01`, `${month}-31`);
}

/** Returns the completed sessions of `localDate`, in order of completion. */
export function listHistorySessions(
  { userDatabase }: Pick<Dependencies, 'userDatabase'>,
  localDate: string,
): Promise<Session[]> {
  return listCompletedSessions(userDatabase, localDate);
}

/** Returns null when the session is absent or not completed. */
export async function findHistorySession(
  { userDatabase }: Pick<Dependencies, 'userDatabase'>,
  sessionId: string,
): Promise<Session | null> {
  const session = await findSession(userDatabase, sessionId);
  return session?.state === 'completed' ? session : null;
}

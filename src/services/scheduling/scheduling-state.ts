import type { DateTime } from 'luxon';

import type { SqlExecutor } from '../../adapters/sql-database';
import {
  advanceActiveSince,
  clampActiveSince,
  listSchedules,
} from '../../database/schedule-repository';
import {
  listOpenSessions,
  markSessionMissed,
  readSessionSummaries,
} from '../../database/session-repository';
import { readDeviceSettings, writeDeviceSettings } from '../../database/settings-repository';
import { isPausedAt, type NotificationState } from '../../domain/scheduling/notification-state';
import type { SchedulingState } from '../../domain/scheduling/scheduling-state';
import { isSessionExpired } from '../../domain/scheduling/session';
import { formatLocalDate, formatUtcTimestamp } from '../../domain/timestamps';
import type { SchedulingDependencies } from './scheduling-dependencies';

/** Removes the pause. No occurrence before `utcTimestamp` becomes due or missed. */
export async function endPause(transaction: SqlExecutor, utcTimestamp: string): Promise<void> {
  await advanceActiveSince(transaction, utcTimestamp);
  await writeDeviceSettings(transaction, { pause: null });
}

async function refreshNotificationState(
  transaction: SqlExecutor,
  currentTime: DateTime,
): Promise<NotificationState> {
  const { pause, snooze } = await readDeviceSettings(transaction);
  if (!pause?.pausedUntil || isPausedAt(pause, currentTime)) return { pause, snooze };

  await endPause(transaction, pause.pausedUntil);
  return { pause: null, snooze };
}

export async function expireOpenSessions(
  transaction: SqlExecutor,
  currentTime: DateTime,
): Promise<void> {
  for (const session of await listOpenSessions(transaction)) {
    if (isSessionExpired(session, currentTime)) await markSessionMissed(transaction, session.id);
  }
}

/**
 * Stores the effects of the clock (an elapsed pause, an expired session, an `activeSince` in the
 * future), then returns the state, with the sessions of the last `lookbackDays`.
 */
export async function refreshSchedulingState(
  transaction: SqlExecutor,
  currentTime: DateTime,
  lookbackDays = 1,
): Promise<SchedulingState> {
  const notificationState = await refreshNotificationState(transaction, currentTime);
  await expireOpenSessions(transaction, currentTime);
  await clampActiveSince(transaction, formatUtcTimestamp(currentTime));

  const schedules = await listSchedules(transaction);
  // One more day, because an occurrence in a gap at midnight keeps the previous day's date.
  const firstDate = formatLocalDate(currentTime.minus({ days: lookbackDays + 1 }));
  return {
    ...notificationState,
    currentTime,
    enabledSchedules: schedules.filter((schedule) => schedule.enabled),
    sessionsByOccurrenceKey: await readSessionSummaries(transaction, firstDate),
  };
}

export function getSchedulingState({
  userDatabase,
  clock,
}: SchedulingDependencies): Promise<SchedulingState> {
  return userDatabase.runTransaction((transaction) =>
    refreshSchedulingState(transaction, clock.getCurrentTime()),
  );
}

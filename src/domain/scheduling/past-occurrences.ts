import { DateTime } from 'luxon';

import { isPausedAt } from './notification-state';
import { listMergedOccurrences, type Occurrence } from './occurrences';
import type { SchedulingState } from './scheduling-state';
import { MISSED_THRESHOLD_HOURS } from './session';

export const MISSED_LOOKBACK_DAYS = 30;

/** Returns the occurrences after `earliestTime`, up to and including now, that were active. */
function listActiveOccurrences(
  { enabledSchedules, pause, currentTime }: SchedulingState,
  earliestTime: DateTime,
  includesKey?: (occurrenceKey: string) => boolean,
): Occurrence[] {
  if (enabledSchedules.length === 0) return [];

  const firstActivation = Math.min(
    ...enabledSchedules.map(({ activeSince }) => Date.parse(activeSince)),
  );
  const startMillis = Math.max(earliestTime.toMillis() + 1, firstActivation);
  const range = {
    start: DateTime.fromMillis(startMillis, { zone: currentTime.zone }),
    end: currentTime.plus({ milliseconds: 1 }),
  };
  return listMergedOccurrences(enabledSchedules, range, includesKey).filter(
    ({ schedule, scheduledFor }) =>
      scheduledFor.toMillis() >= Date.parse(schedule.activeSince) &&
      !isPausedAt(pause, scheduledFor),
  );
}

function hasEndedSession(state: SchedulingState, occurrence: Occurrence): boolean {
  const session = state.sessionsByOccurrenceKey.get(occurrence.key);
  if (session === undefined || session.state === 'open') return false;
  if (session.state !== 'missed') return true;

  // A miss that was recorded before the occurrence, or in the future, comes from a clock or a zone
  // that was ahead. It must not silence the real prompt.
  const recordedAt = Date.parse(session.openedAt);
  return (
    recordedAt >= occurrence.scheduledFor.toMillis() && recordedAt <= state.currentTime.toMillis()
  );
}

/** Returns the occurrence that is due, or that would be due without its snooze. */
function findCurrentOccurrence(state: SchedulingState): Occurrence | null {
  const earliestTime = state.currentTime.minus({ hours: MISSED_THRESHOLD_HOURS });
  const latestOccurrence = listActiveOccurrences(state, earliestTime).at(-1);
  return latestOccurrence && !hasEndedSession(state, latestOccurrence) ? latestOccurrence : null;
}

export function isOccurrenceSnoozed(
  { snooze, currentTime }: SchedulingState,
  occurrenceKey: string,
): boolean {
  if (snooze === null || snooze.occurrenceKey !== occurrenceKey) return false;
  return currentTime.toMillis() < Date.parse(snooze.snoozedUntil);
}

export function findDueOccurrence(state: SchedulingState): Occurrence | null {
  const occurrence = findCurrentOccurrence(state);
  return occurrence && !isOccurrenceSnoozed(state, occurrence.key) ? occurrence : null;
}

/**
 * Returns the occurrences that have no session and can no longer be due, because they are 12 hours
 * old or a later one has begun. `state` must hold the sessions of `MISSED_LOOKBACK_DAYS`.
 */
export function listMissedOccurrences(state: SchedulingState): Occurrence[] {
  const currentKey = findCurrentOccurrence(state)?.key;
  return listActiveOccurrences(
    state,
    state.currentTime.minus({ days: MISSED_LOOKBACK_DAYS }),
    (key) => key !== currentKey && !state.sessionsByOccurrenceKey.has(key),
  );
}

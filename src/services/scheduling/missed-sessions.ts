import { insertSessions, listStoredOccurrenceKeys } from '../../database/session-repository';
import {
  listMissedOccurrences,
  MISSED_LOOKBACK_DAYS,
} from '../../domain/scheduling/past-occurrences';
import { createMissedSession } from '../../domain/scheduling/session';
import type { SchedulingDependencies } from './scheduling-dependencies';
import { refreshSchedulingState } from './scheduling-state';

/** Stores a missed session for each recent occurrence that has none and can no longer be due. */
export function recordMissedSessions({
  userDatabase,
  clock,
  createId,
}: SchedulingDependencies): Promise<void> {
  return userDatabase.runTransaction(async (transaction) => {
    const currentTime = clock.getCurrentTime();
    const state = await refreshSchedulingState(transaction, currentTime, MISSED_LOOKBACK_DAYS);
    const occurrences = listMissedOccurrences(state);

    // A restored session can hold one of these keys under a localDate outside the lookback.
    const storedKeys = await listStoredOccurrenceKeys(
      transaction,
      occurrences.map(({ key }) => key),
    );
    const sessions = occurrences
      .filter(({ key }) => !storedKeys.includes(key))
      .map((occurrence) => createMissedSession(createId(), occurrence, currentTime));
    await insertSessions(transaction, sessions);
  });
}

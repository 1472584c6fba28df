import { insertOccurrenceSessions } from '../../database/session-repository';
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
    const sessions = listMissedOccurrences(state).map((occurrence) =>
      createMissedSession(createId(), occurrence, currentTime),
    );
    await insertOccurrenceSessions(transaction, sessions);
  });
}

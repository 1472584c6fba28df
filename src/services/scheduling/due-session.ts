import {
  deleteUnansweredSession,
  insertOccurrenceSessions,
  listOpenSessions,
} from '../../database/session-repository';
import { findDueOccurrence } from '../../domain/scheduling/past-occurrences';
import {
  assignOccurrence,
  createSessionText,
  createUnscheduledSession,
  type Session,
} from '../../domain/scheduling/session';
import { selectScheduleText } from './rotation';
import type { SchedulingDependencies } from './scheduling-dependencies';
import { refreshSchedulingState } from './scheduling-state';

/**
 * Returns the session that the Prompt must show: the newest open one, else a new one for the due
 * occurrence, else null.
 */
export function openDueSession({
  userDatabase,
  libraryDatabase,
  clock,
  createId,
}: SchedulingDependencies): Promise<Session | null> {
  return userDatabase.runTransaction(async (transaction) => {
    const currentTime = clock.getCurrentTime();
    const state = await refreshSchedulingState(transaction, currentTime);

    const [openSession] = await listOpenSessions(transaction);
    if (openSession) return openSession;

    const occurrence = findDueOccurrence(state);
    if (occurrence === null) return null;

    const databases = { userDatabase: transaction, libraryDatabase };
    const { text, rotation } = await selectScheduleText(databases, occurrence.schedule);
    const baseSession = createUnscheduledSession(createId(), createSessionText(text), currentTime);
    const session = {
      ...assignOccurrence(baseSession, occurrence),
      rotationKind: rotation?.kind ?? null,
    };

    // A clock that was ahead may have recorded this occurrence as missed.
    await deleteUnansweredSession(transaction, occurrence.key);
    const [insertedSession] = await insertOccurrenceSessions(transaction, [session]);
    return insertedSession ?? null;
  });
}

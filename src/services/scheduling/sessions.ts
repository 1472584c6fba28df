import { endOpenSession, findSession } from '../../database/session-repository';
import {
  SKIPPED_OUTCOME,
  type CompletionMethod,
  type Session,
  type SessionOutcome,
} from '../../domain/scheduling/session';
import { formatLocalTimestamp } from '../../domain/timestamps';
import { reconcileNotifications } from './reconcile-notifications';
import { advanceRotation } from './rotation';
import type { SchedulingDependencies } from './scheduling-dependencies';

export function getSession(
  { userDatabase }: SchedulingDependencies,
  id: string,
): Promise<Session | null> {
  return findSession(userDatabase, id);
}

async function endSession(
  dependencies: SchedulingDependencies,
  id: string,
  outcome: SessionOutcome,
): Promise<boolean> {
  const { userDatabase, libraryDatabase } = dependencies;

  const endedSession = await userDatabase.runTransaction(async (transaction) => {
    const session = await endOpenSession(transaction, id, outcome);
    if (session?.state === 'completed') {
      await advanceRotation({ userDatabase: transaction, libraryDatabase }, session);
    }
    return session;
  });
  if (endedSession === null) return false;

  // Removes the session's notification. An unscheduled session has none.
  if (endedSession.occurrenceKey !== null) await reconcileNotifications(dependencies);
  return true;
}

/** Returns false, and changes nothing, when the session is not open. */
export function completeSession(
  dependencies: SchedulingDependencies,
  id: string,
  method: CompletionMethod,
): Promise<boolean> {
  const completedAt = formatLocalTimestamp(dependencies.clock.getCurrentTime());
  return endSession(dependencies, id, { state: 'completed', method, completedAt });
}

/** Returns false, and changes nothing, when the session is not open. */
export function skipSession(dependencies: SchedulingDependencies, id: string): Promise<boolean> {
  return endSession(dependencies, id, SKIPPED_OUTCOME);
}

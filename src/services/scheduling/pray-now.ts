import {
  endOpenSession,
  insertSessions,
  listOpenSessions,
} from '../../database/session-repository';
import {
  createSessionText,
  createUnscheduledSession,
  SKIPPED_OUTCOME,
  type Session,
  type SessionText,
} from '../../domain/scheduling/session';
import type { TextRef } from '../../domain/text/text-ref';
import { findPrayerText } from '../texts';
import { getPromptOverview } from './next-prompt';
import type { SchedulingDependencies } from './scheduling-dependencies';
import { expireOpenSessions } from './scheduling-state';

type SessionRotation = Pick<Session, 'rotationKind' | 'scheduleId'>;

function isSameRequest(first: Session, second: Session): boolean {
  return (
    first.localDate === second.localDate &&
    first.textRef.id === second.textRef.id &&
    first.textSnapshot === second.textSnapshot &&
    first.rotationKind === second.rotationKind
  );
}

/** Keeps at most one unscheduled session open, so that a double tap does not prompt twice. */
function openUnscheduledSession(
  { userDatabase, clock, createId }: SchedulingDependencies,
  text: SessionText,
  rotation?: SessionRotation,
): Promise<Session> {
  const currentTime = clock.getCurrentTime();
  const session = { ...createUnscheduledSession(createId(), text, currentTime), ...rotation };

  return userDatabase.runTransaction(async (transaction) => {
    await expireOpenSessions(transaction, currentTime);
    const openSessions = await listOpenSessions(transaction);
    const previousSession = openSessions.find(({ occurrenceKey }) => occurrenceKey === null);
    if (previousSession && isSameRequest(previousSession, session)) return previousSession;

    if (previousSession) await endOpenSession(transaction, previousSession.id, SKIPPED_OUTCOME);
    await insertSessions(transaction, [session]);
    return session;
  });
}

/** Opens the text of Home's header. Completing it advances the rotation that selected the text. */
export async function openPrayNowSession(dependencies: SchedulingDependencies): Promise<Session> {
  const { text, rotation, nextPrompt } = await getPromptOverview(dependencies);
  const advancesCollection = nextPrompt !== null && rotation?.kind === 'collection';

  return openUnscheduledSession(dependencies, createSessionText(text), {
    rotationKind: rotation?.kind ?? null,
    scheduleId: advancesCollection ? nextPrompt.occurrence.schedule.id : null,
  });
}

/** Opens a passage or a custom prayer. Rejects when the text is unavailable. */
export async function openTextSession(
  dependencies: SchedulingDependencies,
  textRef: TextRef,
): Promise<Session> {
  const text = await findPrayerText(dependencies, textRef);
  if (text === null) throw new Error(`no ${textRef.kind} text has the id ${textRef.id}`);
  return openUnscheduledSession(dependencies, createSessionText(text));
}

/** Opens the words of `pastSession` as they were prayed, even if the text has changed since. */
export function openSnapshotSession(
  dependencies: SchedulingDependencies,
  pastSession: Session,
): Promise<Session> {
  return openUnscheduledSession(dependencies, pastSession);
}

import type { DatabaseConnection } from '../database/connection';
import type { CompletionMethod, Session } from '../domain/scheduling/session';
import type { PrayerText } from '../domain/text/prayer-text';
import type { Dependencies } from './dependencies';
import { openDueSession } from './scheduling/due-session';
import { getSchedulingState } from './scheduling/scheduling-state';
import { completeSession, getSession, skipSession } from './scheduling/sessions';
import { listSessionLines } from './session-lines';
import { getSettings } from './settings';

export interface PromptText extends Omit<PrayerText, 'textRef'> {
  /** True for a custom prayer, which must not appear above the lock screen. */
  isPrivate: boolean;
}

export type PromptEnding = CompletionMethod | 'skip';

interface UnsavedEnding {
  sessionId: string;
  ending: PromptEnding;
}

const unsavedEndings = new WeakMap<DatabaseConnection, UnsavedEnding>();

/** Returns the snapshot of an open session, or null. */
export async function findPromptText(
  dependencies: Dependencies,
  sessionId: string,
): Promise<PromptText | null> {
  const session = await getSession(dependencies, sessionId);
  if (session?.state !== 'open') return null;

  const { textRef, titleSnapshot, localeSnapshot } = session;
  const isScripture = textRef.kind === 'library';
  return {
    title: titleSnapshot,
    lines: await listSessionLines(dependencies, session),
    // An imported session can lack its locale, and a null locale would mark it as Scripture.
    locale: isScripture ? null : (localeSnapshot ?? (await getSettings(dependencies)).locale),
    isPrivate: !isScripture,
  };
}

/** Returns false when the session is absent, has ended or has expired. */
export async function isPromptActive(
  dependencies: Dependencies,
  sessionId: string,
): Promise<boolean> {
  // Marks an expired session as missed.
  await getSchedulingState(dependencies);
  const session = await getSession(dependencies, sessionId);
  return session?.state === 'open';
}

/**
 * Ends the session, unless an earlier call has. Resolves to whether it is completed.
 * `openNextPrompt` repeats a call that fails.
 */
export async function endPrompt(
  dependencies: Dependencies,
  sessionId: string,
  ending: PromptEnding,
): Promise<boolean> {
  try {
    if (ending === 'skip') await skipSession(dependencies, sessionId);
    else await completeSession(dependencies, sessionId, ending);
  } catch (error) {
    unsavedEndings.set(dependencies.userDatabase, { sessionId, ending });
    throw error;
  }
  unsavedEndings.delete(dependencies.userDatabase);

  const session = await getSession(dependencies, sessionId);
  return session?.state === 'completed';
}

/**
 * Returns the session that the Prompt must show, or null. It first saves an ending whose write
 * failed, and rejects while it cannot, so a Prompt that the user has left never reopens by itself.
 */
export async function openNextPrompt(dependencies: Dependencies): Promise<Session | null> {
  const unsavedEnding = unsavedEndings.get(dependencies.userDatabase);
  if (unsavedEnding) await endPrompt(dependencies, unsavedEnding.sessionId, unsavedEnding.ending);
  return openDueSession(dependencies);
}

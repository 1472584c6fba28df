import { useCallback, useEffect, type ReactElement } from 'react';

import { openDueSession } from '../../services/scheduling/due-session';
import { PromptScreen } from '../prompt/prompt-screen';
import { useDependencies } from '../shared/app-dependencies';
import { PromptBlocker } from '../shared/prompt-blockers';
import { useServiceMutation } from '../shared/queries';
import { useSettingsQuery } from '../shared/use-settings';

/**
 * Shows each due prompt in turn, then finishes the activity. After a database error it finishes
 * too: the notification remains, and opens the app, which offers recovery once unlocked.
 */
export function LockScreenPrompt(): ReactElement {
  const { keyguard } = useDependencies();
  const hasSettings = useSettingsQuery().data !== undefined;
  const { mutate, data: session, isError } = useServiceMutation(openDueSession);
  const openNextSession = useCallback(() => mutate(), [mutate]);
  const shouldFinish = session === null || isError || !hasSettings;

  useEffect(openNextSession, [openNextSession]);

  useEffect(() => {
    if (shouldFinish) keyguard.finishPromptActivity();
  }, [keyguard, shouldFinish]);

  return (
    <>
      <PromptBlocker kind="promptRoot" />
      {session && hasSettings && (
        <PromptScreen key={session.id} sessionId={session.id} onClose={openNextSession} />
      )}
    </>
  );
}

import { useCallback, useEffect, type ReactElement } from 'react';

import { openNextPrompt } from '../../services/prompt';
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
  const { mutate, data: session, isError } = useServiceMutation(openNextPrompt);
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

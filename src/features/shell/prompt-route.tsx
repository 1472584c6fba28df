import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { PromptScreen } from '../prompt/prompt-screen';
import { closeScreen } from '../shared/navigation';
import { PromptBlocker, usePromptBlockerCounts } from '../shared/prompt-blockers';

/** Hosts the Prompt in the router. It closes when `PromptRoot` takes over the open session. */
export function PromptRoute(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const isPromptRootMounted = usePromptBlockerCounts().promptRoot > 0;

  useEffect(() => {
    if (isPromptRootMounted) closeScreen();
  }, [isPromptRootMounted]);

  return (
    <>
      <PromptBlocker kind="promptRoute" />
      <PromptScreen key={sessionId} sessionId={sessionId} onClose={closeScreen} />
    </>
  );
}

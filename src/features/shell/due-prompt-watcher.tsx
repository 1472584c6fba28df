import { useEffect, useId, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { openNextPrompt } from '../../services/prompt';
import { openPrompt } from '../shared/navigation';
import { usePromptBlockerCounts } from '../shared/prompt-blockers';
import { useClockQuery } from '../shared/queries';
import { useIsForeground } from '../shared/use-is-foreground';

/** Opens the Prompt when one is due, unless another Prompt or an unsaved editor is on screen. */
export function DuePromptWatcher(): ReactElement | null {
  const isForeground = useIsForeground();
  const isBlocked = Object.values(usePromptBlockerCounts()).some((count) => count > 0);

  return isForeground && !isBlocked ? <DuePromptOpener /> : null;
}

function DuePromptOpener(): null {
  // The key is unique to this mount, so a session that has just ended is never read from the cache.
  const sessionId = useClockQuery(['dueSession', useId()], openNextPrompt).data?.id;

  useEffect(() => {
    if (sessionId === undefined) return;
    Keyboard.dismiss();
    openPrompt(sessionId);
  }, [sessionId]);

  return null;
}

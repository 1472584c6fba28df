import { useEffect, useEffectEvent, useState } from 'react';

import { endPrompt, isPromptActive, type PromptEnding } from '../../services/prompt';
import { useClockQuery, useServiceMutation } from '../shared/queries';

interface PromptSession {
  isCompleted: boolean;
  /** The ending whose write failed, or null. */
  unsavedEnding: PromptEnding | null;
  endSession: (ending: PromptEnding) => void;
  closePrompt: () => void;
}

/** Calls `onClose` once: on request, or when the session ends other than by completion here. */
export function usePromptSession(sessionId: string, onClose: () => void): PromptSession {
  const [isClosed, setIsClosed] = useState(false);
  const { data: isActive } = useClockQuery(['isPromptActive', sessionId], (dependencies) =>
    isPromptActive(dependencies, sessionId),
  );
  const endMutation = useServiceMutation((dependencies, ending: PromptEnding) =>
    endPrompt(dependencies, sessionId, ending),
  );

  const isCompleted = endMutation.data === true;
  const hasEnded = endMutation.isSuccess || (isActive === false && !endMutation.isPending);
  if (hasEnded && !isCompleted && !isClosed) setIsClosed(true);

  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    if (isClosed) handleClose();
  }, [isClosed]);

  return {
    isCompleted,
    unsavedEnding: endMutation.isError ? endMutation.variables : null,
    endSession(ending) {
      if (!endMutation.isSuccess) endMutation.mutate(ending);
    },
    closePrompt: () => setIsClosed(true),
  };
}

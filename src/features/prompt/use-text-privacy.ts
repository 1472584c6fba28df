import { useSyncExternalStore } from 'react';

import { useDependencies } from '../shared/app-dependencies';
import { useServiceMutation } from '../shared/queries';
import { useIsForeground } from '../shared/use-is-foreground';

/** The keyguard has no change event, and a fingerprint can unlock it at any time. */
const KEYGUARD_POLL_INTERVAL_MS = 500;

export interface TextPrivacy {
  isLocked: boolean;
  /**
   * True while locked, and in the background too: the phone can lock there, and then display the
   * app's last frame above the lock screen.
   */
  isHidden: boolean;
  requestUnlock: () => void;
}

function subscribeToPolling(listener: () => void): () => void {
  const intervalId = setInterval(listener, KEYGUARD_POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Keeps a private text off the lock screen. Any other text is never locked or hidden. */
export function useTextPrivacy(isPrivate: boolean): TextPrivacy {
  const { keyguard } = useDependencies();
  const isForeground = useIsForeground();
  // The render that follows this mutation reads the keyguard again.
  const unlockMutation = useServiceMutation(() => keyguard.requestDismissKeyguard());
  const isLocked = useSyncExternalStore(
    subscribeToPolling,
    () => isPrivate && keyguard.isKeyguardLocked(),
  );

  return {
    isLocked,
    isHidden: isLocked || (isPrivate && !isForeground),
    requestUnlock: () => unlockMutation.mutate(),
  };
}

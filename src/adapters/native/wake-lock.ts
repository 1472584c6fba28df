import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../wake-lock';

/** Constant, because Android retains the tag of a failed release and then ignores every other. */
const LOCK_TAG = 'audio';

/** Android rejects both calls when the activity is gone, and the lock has then ended with it. */
function ignoreMissingActivity(): void {}

export const wakeLock: WakeLock = {
  acquireLock() {
    activateKeepAwakeAsync(LOCK_TAG).catch(ignoreMissingActivity);
    return () => void deactivateKeepAwake(LOCK_TAG).catch(ignoreMissingActivity);
  },
};

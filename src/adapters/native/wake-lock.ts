import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../wake-lock';

/** Android rejects both calls when the activity is gone, and the lock has then ended with it. */
function ignoreMissingActivity(): void {}

export const wakeLock: WakeLock = {
  acquireLock() {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => void deactivateKeepAwake(tag).catch(ignoreMissingActivity);
  },
};

import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { Keyguard } from '../keyguard';

/** iOS shows the app only after unlocking, and has no `PromptActivity`. */
const IOS_KEYGUARD: Keyguard = {
  isKeyguardLocked: () => false,
  requestDismissKeyguard: async () => true,
  finishPromptActivity: () => undefined,
};

export const keyguard: Keyguard =
  Platform.OS === 'android' ? requireNativeModule<Keyguard>('Keyguard') : IOS_KEYGUARD;

import { BackHandler } from 'react-native';

import type { BackButton } from '../back-button';

export const backButton: BackButton = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },
};

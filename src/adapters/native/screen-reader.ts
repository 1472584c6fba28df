import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../screen-reader';

export const screenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  announceMessage: (message) => AccessibilityInfo.announceForAccessibility(message),
};

import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../haptics';

export const haptics: Haptics = {
  playSoftImpact: () => void impactAsync(ImpactFeedbackStyle.Soft),
  playSelection: () => void selectionAsync(),
};

import { Share } from 'react-native';

import type { TextSharing } from '../text-sharing';

export const textSharing: TextSharing = {
  async shareText(message) {
    await Share.share({ message });
  },
};

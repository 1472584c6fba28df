import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '../system-settings';

const ANDROID_VOICE_SETTINGS_ACTION = 'com.android.settings.TTS_SETTINGS';

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),

  openVoiceSettings() {
    if (Platform.OS !== 'android') return Linking.openSettings();
    // The action is not part of the public API, and some manufacturers omit it.
    return Linking.sendIntent(ANDROID_VOICE_SETTINGS_ACTION).catch(() =>
      Linking.sendIntent('android.settings.SETTINGS'),
    );
  },
};

import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { getLanguageName } from '../../domain/speech/languages';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { useSpeechLocale } from './use-speech-locale';
import { useUnlockedMutation } from './use-unlocked-mutation';

/** iOS lets an app open only its own page of Settings, so the message gives the way from there. */
const VOICE_SETTINGS_LOCATION = Platform.select({
  ios: 'Settings, by searching for “Voices”',
  default: 'your phone’s text-to-speech settings',
});

interface MissingVoiceSheetProps {
  /** The language of a custom prayer; null for Scripture. */
  textLocale: string | null;
  onClose: () => void;
}

export function MissingVoiceSheet({ textLocale, onClose }: MissingVoiceSheetProps): ReactElement {
  const languageName = getLanguageName(useSpeechLocale(textLocale));
  const { mutate: openVoiceSettings } = useUnlockedMutation(async ({ systemSettings }) => {
    await systemSettings.openVoiceSettings();
    onClose();
  });

  return (
    <Sheet
      title="Your phone needs a voice"
      message={`To hear this read aloud, download a voice for ${languageName}. You can find one in ${VOICE_SETTINGS_LOCATION}.`}
      onClose={onClose}
    >
      <Button label="Open voice settings" onPress={openVoiceSettings} />
      <Button label="Close" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

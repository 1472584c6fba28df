import type { ReactElement } from 'react';

import { getLanguageName } from '../../domain/speech/languages';
import { updateDeviceSettings } from '../../services/settings';
import { downloadOfflineModel } from '../../services/speech/recognition-setup';
import { Button } from '../../ui/button';
import { ErrorMessage } from '../../ui/error-message';
import { Sheet } from '../../ui/sheet';
import type { Listening } from './use-listening';
import { useSpeechLocale } from './use-speech-locale';
import { useUnlockedMutation } from './use-unlocked-mutation';

/** The button that goes on without the microphone. */
interface Alternative {
  label: string;
  /** Without it, the button only closes the sheet. */
  onPress?: () => void;
}

/**
 * Returns the `Sheet` that asks for consent to the system's speech service or offers the offline
 * model, or null. It is an element, so that a caller can replace it without a second native modal.
 */
export function useSpeechSetupSheet(
  listening: Listening,
  textLocale: string | null,
  alternative: Alternative,
): ReactElement | null {
  const languageName = getLanguageName(useSpeechLocale(textLocale));
  const consentMutation = useUnlockedMutation(async (dependencies) => {
    await updateDeviceSettings(dependencies, { hasSystemSpeechConsent: true });
    listening.start();
  });
  const downloadMutation = useUnlockedMutation((dependencies) =>
    downloadOfflineModel(dependencies, textLocale),
  );

  const { state } = listening;
  if (state.status !== 'consentRequired' && state.status !== 'modelRequired') return null;
  const needsConsent = state.status === 'consentRequired';

  function closeSheet(nextAction?: () => void): void {
    consentMutation.reset();
    downloadMutation.reset();
    listening.cancel();
    nextAction?.();
  }

  function renderSheet(title: string, message: string, buttons?: ReactElement): ReactElement {
    return (
      <Sheet title={title} message={message} onClose={() => closeSheet()}>
        {consentMutation.isError && <ErrorMessage message="That could not be saved. Try again." />}
        {buttons}
        <Button
          label={alternative.label}
          variant="secondary"
          onPress={() => closeSheet(alternative.onPress)}
        />
        {alternative.onPress && <Button label="Close" variant="mutedLink" onPress={closeSheet} />}
      </Sheet>
    );
  }

  if (downloadMutation.isPending || downloadMutation.data === 'pending') {
    return renderSheet(
      `Downloading ${languageName}`,
      'This can take a few minutes. Your phone carries on by itself, so there is no need to wait.',
    );
  }

  if (downloadMutation.data === 'installed') {
    return renderSheet(
      `${languageName} is ready`,
      'Your phone can now follow your voice by itself.',
      <Button label="Speak it aloud" onPress={() => closeSheet(listening.start)} />,
    );
  }

  if (downloadMutation.isError || downloadMutation.data === 'failed') {
    return renderSheet(
      'The download stopped',
      'Check your connection and try again.',
      <Button label="Try again" onPress={downloadMutation.mutate} />,
    );
  }

  const downloadButton = (
    <Button
      label="Download for offline use"
      variant={needsConsent ? 'secondary' : 'primary'}
      onPress={downloadMutation.mutate}
    />
  );

  if (!needsConsent) {
    return renderSheet(
      `Download ${languageName}?`,
      'Your phone needs this language to follow your voice. Your voice then stays on the phone.',
      downloadButton,
    );
  }

  return renderSheet(
    'Before you speak',
    `Your phone’s speech service may send your voice to Apple or Google. Verse Prayer never records it. You can change your mind in Settings.`,
    <>
      <Button label="Use the speech service" onPress={consentMutation.mutate} />
      {state.canDownloadModel && downloadButton}
    </>,
  );
}

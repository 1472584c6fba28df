import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import { useMemo, useState, type ReactElement } from 'react';

import { joinLines } from '../../domain/text/prayer-text';
import type { PromptEnding, PromptText } from '../../services/prompt';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { ListenButton } from './listen-button';
import { LockedView } from './locked-view';
import { MicrophoneControl } from './microphone-control';
import { MissingVoiceSheet } from './missing-voice-sheet';
import { RecitationNote } from './recitation-note';
import { RoundControl, RoundControlRow } from './round-control';
import { SkipButton } from './skip-button';
import { SkyHeader } from './sky-header';
import { SkyLayout } from './sky-layout';
import { SkyText } from './sky-text';
import { usePlayback } from './use-playback';
import { useRecitation } from './use-recitation';
import { useSpeechSetupSheet } from './use-speech-setup-sheet';
import type { TextPrivacy } from './use-text-privacy';

interface PrayerViewProps {
  title: string;
  text: PromptText;
  privacy: TextPrivacy;
  /** Replaces the controls. */
  saveFailure: ReactElement | null;
  onEnd: (ending: PromptEnding) => void;
}

/** The text, with the controls to speak it, hear it, affirm it or leave it. */
export function PrayerView({
  title,
  text: { lines, locale },
  privacy,
  saveFailure,
  onEnd,
}: PrayerViewProps): ReactElement {
  const speechText = useMemo(() => ({ text: joinLines(lines), locale }), [lines, locale]);
  const [isAffirming, setIsAffirming] = useState(false);
  const playback = usePlayback(speechText);
  const recitation = useRecitation(speechText, () => onEnd('voice'));
  const { listening } = recitation;
  const speechSetupSheet = useSpeechSetupSheet(listening, locale, {
    label: 'Read and affirm instead',
    onPress: () => setIsAffirming(true),
  });

  function stopAudio(): void {
    listening.cancel();
    playback.stop();
  }

  function startPlayback(): void {
    listening.cancel();
    playback.start();
  }

  function openAffirmSheet(): void {
    stopAudio();
    setIsAffirming(true);
  }

  function endSession(ending: PromptEnding): void {
    stopAudio();
    setIsAffirming(false);
    onEnd(ending);
  }

  const isPlaying = playback.status === 'playing';
  if (privacy.isLocked && (isPlaying || listening.isActive)) stopAudio();
  if (saveFailure && listening.isActive) listening.cancel();

  if (privacy.isLocked) {
    return (
      <LockedView
        title={title}
        saveFailure={saveFailure}
        onUnlock={privacy.requestUnlock}
        onSkip={() => endSession('skip')}
      />
    );
  }

  const header = (
    <SkyHeader title={title}>
      {recitation.availability !== 'noWords' && (
        <ListenButton isPlaying={isPlaying} onStart={startPlayback} onStop={playback.stop} />
      )}
    </SkyHeader>
  );
  const controls = (
    <>
      <RoundControlRow>
        <MicrophoneControl recitation={recitation} />
        <RoundControl icon={BookOpenCheck} label="Read and affirm" onPress={openAffirmSheet} />
      </RoundControlRow>
      <RecitationNote recitation={recitation} alternative="You can still read and affirm." />
      <SkipButton onPress={() => endSession('skip')} />
    </>
  );
  const affirmSheet = (
    <Sheet
      title="Make these words your prayer?"
      message="Take as long as you like."
      onClose={() => setIsAffirming(false)}
    >
      <Button label="Amen" onPress={() => endSession('affirm')} />
      <Button label="Keep reading" variant="secondary" onPress={() => setIsAffirming(false)} />
    </Sheet>
  );
  const highlight = isPlaying ? playback.highlight : recitation.highlight;

  return (
    <SkyLayout header={header} footer={saveFailure ?? controls}>
      {!privacy.isHidden && <SkyText lines={lines} highlight={highlight} />}
      {isAffirming ? affirmSheet : speechSetupSheet}
      {playback.status === 'failed' && (
        <MissingVoiceSheet textLocale={locale} onClose={playback.stop} />
      )}
    </SkyLayout>
  );
}

import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HintLevel } from '../../domain/memorization/hidden-ranges';
import type { PrayerText } from '../../domain/text/prayer-text';
import { SegmentedControl } from '../../ui/segmented-control';
import { SPACING } from '../../ui/tokens';
import { ListenButton } from '../prompt/listen-button';
import { MicrophoneControl } from '../prompt/microphone-control';
import { MissingVoiceSheet } from '../prompt/missing-voice-sheet';
import { RecitationNote } from '../prompt/recitation-note';
import { RoundControl, RoundControlRow } from '../prompt/round-control';
import { SkyHeader } from '../prompt/sky-header';
import { SkyLayout } from '../prompt/sky-layout';
import { useSpeechSetupSheet } from '../prompt/use-speech-setup-sheet';
import { closeScreen } from '../shared/navigation';
import { PracticeLine } from './practice-line';
import { PracticePosition } from './practice-position';
import { useLinePractice } from './use-line-practice';

const HINT_OPTIONS: readonly { value: HintLevel; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'someWords', label: 'Some words' },
  { value: 'firstLetters', label: 'First letters' },
  { value: 'none', label: 'None' },
];

function getInstruction(hintLevel: HintLevel): string {
  return hintLevel === 'all' ? 'Hear a line, then say it back.' : 'Tap a hidden word to see it.';
}

interface PracticeViewProps {
  text: PrayerText;
  practiceLines: readonly string[];
  hintLevel: HintLevel;
  onHintLevelChange: (hintLevel: HintLevel) => void;
  onFinish: () => void;
}

/** One line at a time: the app says it, and the user says it back or taps to go on. */
export function PracticeView({
  text: { title, locale },
  practiceLines,
  hintLevel,
  onHintLevelChange,
  onFinish,
}: PracticeViewProps): ReactElement {
  const practice = useLinePractice(practiceLines, locale, onFinish);
  const { lineIndex, playback, recitation, selectLine } = practice;
  const speechSetupSheet = useSpeechSetupSheet(recitation.listening, locale, {
    label: 'Go on without the microphone',
  });
  const isPlaying = playback.status === 'playing';

  const header = (
    <>
      <SkyHeader title={title} onBack={closeScreen}>
        <ListenButton isPlaying={isPlaying} onStart={practice.replayLine} onStop={playback.stop} />
      </SkyHeader>
      <PracticePosition
        fraction={lineIndex / practiceLines.length}
        caption={practiceLines[lineIndex - 1] ?? getInstruction(hintLevel)}
        onPrevious={lineIndex > 0 ? () => selectLine(lineIndex - 1) : undefined}
      />
    </>
  );
  const footer = (
    <>
      <RoundControlRow>
        {practice.hasBegun ? (
          <MicrophoneControl recitation={recitation} />
        ) : (
          <RoundControl
            icon={Play}
            label={lineIndex === 0 ? 'Begin' : 'Begin here'}
            onPress={practice.beginPractice}
          />
        )}
        <RoundControl
          icon={ArrowRight}
          label={lineIndex < practiceLines.length - 1 ? 'Next line' : 'Finish'}
          onPress={() => selectLine(lineIndex + 1)}
        />
      </RoundControlRow>
      <RecitationNote recitation={recitation} alternative="You can tap to go on." />
      <View style={styles.hintControl}>
        <SegmentedControl
          label="How much text shows"
          options={HINT_OPTIONS}
          value={hintLevel}
          onChange={onHintLevelChange}
        />
      </View>
    </>
  );

  return (
    <SkyLayout header={header} footer={footer}>
      <PracticeLine
        // Another line or level hides the tapped words again.
        key={`${lineIndex} ${hintLevel}`}
        text={practiceLines[lineIndex] ?? ''}
        hintLevel={practice.isLineComplete ? 'all' : hintLevel}
        highlight={isPlaying ? playback.highlight : recitation.highlight}
      />
      {speechSetupSheet}
      {practice.hasNewVoiceFailure && (
        <MissingVoiceSheet textLocale={locale} onClose={practice.dismissVoiceFailure} />
      )}
    </SkyLayout>
  );
}

const styles = StyleSheet.create({
  hintControl: { marginTop: SPACING.md, marginBottom: SPACING.sm },
});

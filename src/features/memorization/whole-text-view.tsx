import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PrayerText } from '../../domain/text/prayer-text';
import { SPACING } from '../../ui/tokens';
import { NO_HIGHLIGHT } from '../prompt/highlighted-text';
import { RoundControl, RoundControlRow } from '../prompt/round-control';
import { SkyHeader } from '../prompt/sky-header';
import { SkyLayout } from '../prompt/sky-layout';
import { SkyText } from '../prompt/sky-text';
import { closeScreen } from '../shared/navigation';
import { PracticePosition } from './practice-position';

interface WholeTextViewProps {
  text: PrayerText;
  onRestart: () => void;
}

/** Follows the last line. */
export function WholeTextView({ text, onRestart }: WholeTextViewProps): ReactElement {
  const header = (
    <>
      <SkyHeader title={text.title} onBack={closeScreen} />
      <PracticePosition fraction={1} caption="Carry these words with you." />
    </>
  );
  const footer = (
    <View style={styles.footer}>
      <RoundControlRow>
        <RoundControl icon={RotateCcw} label="Once more" onPress={onRestart} />
        <RoundControl icon={Check} label="Done" onPress={closeScreen} />
      </RoundControlRow>
    </View>
  );

  return (
    <SkyLayout header={header} footer={footer}>
      <SkyText lines={text.lines} highlight={NO_HIGHLIGHT} />
    </SkyLayout>
  );
}

const styles = StyleSheet.create({ footer: { paddingBottom: SPACING.lg } });

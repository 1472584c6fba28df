import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '../../ui/text';
import { COLUMN_STYLE, SPACING } from '../../ui/tokens';
import { RoundControl, RoundControlRow } from './round-control';
import { SkipButton } from './skip-button';
import { SkyHeader } from './sky-header';
import { SkyLayout } from './sky-layout';

interface LockedViewProps {
  title: string;
  /** Replaces the controls. */
  saveFailure: ReactElement | null;
  onUnlock: () => void;
  onSkip: () => void;
}

/** Replaces a custom prayer while the phone is locked. */
export function LockedView({
  title,
  saveFailure,
  onUnlock,
  onSkip,
}: LockedViewProps): ReactElement {
  const controls = (
    <>
      <RoundControlRow>
        <RoundControl icon={LockKeyhole} label="Unlock to pray" onPress={onUnlock} />
      </RoundControlRow>
      <SkipButton onPress={onSkip} />
    </>
  );

  return (
    <SkyLayout header={<SkyHeader title={title} />} footer={saveFailure ?? controls}>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text variant="display">Your prayer is waiting.</Text>
        <Text variant="readingItalic">It stays private until you unlock your phone.</Text>
      </ScrollView>
    </SkyLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    ...COLUMN_STYLE,
    gap: SPACING.md,
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.md,
  },
});

import type { LucideIcon } from 'lucide-react-native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Clock from 'lucide-react-native/icons/clock';
import Sprout from 'lucide-react-native/icons/sprout';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { hasRecitableWords } from '../../../domain/recitation/recitation';
import type { PrayerText } from '../../../domain/text/prayer-text';
import { openTextSession } from '../../../services/scheduling/pray-now';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { COLUMN_STYLE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { CELL_MAX_FONT_SCALE } from '../../../ui/typography';
import type { Playback } from '../../prompt/use-playback';
import { openNewSchedule } from '../../shared/navigation';
import { PrayButton } from '../../shared/pray-button';
import { openMemorization } from '../library-navigation';

interface TextDetailActionsProps {
  text: PrayerText;
  playback: Playback;
}

/** The actions stay below the text, so that a long passage never scrolls them out of reach. */
export function TextDetailActions({ text, playback }: TextDetailActionsProps): ReactElement {
  const { textRef, lines } = text;
  const hasWords = useMemo(() => lines.some((line) => hasRecitableWords(line.text)), [lines]);
  const listenAction =
    playback.status === 'playing'
      ? { icon: CircleStop, label: 'Stop', onPress: playback.stop }
      : { icon: Volume2, label: 'Listen', onPress: playback.start };

  return (
    <View style={styles.container}>
      {hasWords && (
        <View style={styles.row}>
          <ActionButton {...listenAction} style={styles.listenButton} />
          <ActionButton
            icon={Sprout}
            label="Learn by heart"
            onPress={() => openMemorization(textRef)}
            style={styles.learnButton}
          />
        </View>
      )}
      <ActionButton
        icon={Clock}
        label="Use for a schedule"
        onPress={() => openNewSchedule(textRef)}
      />
      <PrayButton
        label="Pray now"
        openSession={(dependencies) => openTextSession(dependencies, textRef)}
      />
    </View>
  );
}

interface ActionButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  style?: ViewStyle;
}

/** Unlike `Button`, it limits its font scale, so that large labels leave room for the text. */
function ActionButton({ icon, label, onPress, style }: ActionButtonProps): ReactElement {
  const colors = useColors();

  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.surfaceMuted }, style]}
    >
      <Icon icon={icon} />
      <Text variant="bodyStrong" maxFontSizeMultiplier={CELL_MAX_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    ...COLUMN_STYLE,
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  // Its width does not depend on its label, so nothing moves when "Listen" becomes "Stop".
  listenButton: { flex: 1 },
  learnButton: { minWidth: '49%', maxWidth: '60%', paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1, fontSize: 15, lineHeight: 20 },
});

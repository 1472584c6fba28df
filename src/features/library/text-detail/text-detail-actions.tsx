import type { LucideIcon } from 'lucide-react-native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Clock from 'lucide-react-native/icons/clock';
import Sprout from 'lucide-react-native/icons/sprout';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasRecitableWords } from '../../../domain/recitation/recitation';
import type { PrayerText } from '../../../domain/text/prayer-text';
import { openTextSession } from '../../../services/scheduling/pray-now';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { COLUMN_STYLE, RADIUS, SPACING } from '../../../ui/tokens';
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

/** Two rows that stay below the text, so that a long passage never scrolls them out of reach. */
export function TextDetailActions({ text, playback }: TextDetailActionsProps): ReactElement {
  const { textRef, lines } = text;
  const hasWords = useMemo(() => lines.some((line) => hasRecitableWords(line.text)), [lines]);
  const listenAction =
    playback.status === 'playing'
      ? { icon: CircleStop, label: 'Stop', onPress: playback.stop }
      : { icon: Volume2, label: 'Listen', onPress: playback.start };

  return (
    <View style={styles.container}>
      <View style={styles.tiles}>
        {hasWords && (
          <>
            <ActionTile {...listenAction} />
            <ActionTile
              icon={Sprout}
              label="Learn by heart"
              onPress={() => openMemorization(textRef)}
            />
          </>
        )}
        <ActionTile
          icon={Clock}
          label="Use for a schedule"
          onPress={() => openNewSchedule(textRef)}
        />
      </View>
      <PrayButton
        label="Pray now"
        openSession={(dependencies) => openTextSession(dependencies, textRef)}
      />
    </View>
  );
}

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  const colors = useColors();

  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon icon={icon} />
      <Text
        variant="captionStrong"
        isCentered
        maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
        style={styles.tileLabel}
      >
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
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    minWidth: 76,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  // The minimum width keeps the tiles still when "Listen" becomes "Stop".
  tileLabel: { minWidth: 56, fontSize: 13, lineHeight: 17 },
});

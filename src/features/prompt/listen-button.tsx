import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, RADIUS, SKY_COLORS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';

interface ListenButtonProps {
  isPlaying: boolean;
  onStart: () => void;
  onStop: () => void;
}

export function ListenButton({ isPlaying, onStart, onStop }: ListenButtonProps): ReactElement {
  const label = isPlaying ? 'Stop' : 'Listen';

  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={isPlaying ? onStop : onStart}
      style={styles.button}
    >
      {isPlaying ? <Icon icon={Square} size={14} isFilled /> : <Icon icon={Volume2} size={18} />}
      <Text variant="captionStrong" maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 2 * MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: SKY_COLORS.surfaceMuted,
  },
});

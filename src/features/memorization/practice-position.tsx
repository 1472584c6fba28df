import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { COLUMN_STYLE, MIN_TOUCH_SIZE, RADIUS, SKY_COLORS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';

interface PracticePositionProps {
  /** The part of the text that precedes the current line, between 0 and 1. */
  fraction: number;
  /** The previous line when `onPrevious` is set; otherwise a short instruction. */
  caption: string;
  onPrevious?: () => void;
}

/** Shows where the current line is in the text, and what leads into it. */
export function PracticePosition({
  fraction,
  caption,
  onPrevious,
}: PracticePositionProps): ReactElement {
  const percentage = Math.round(fraction * 100);
  const captionText = (
    <Text
      variant="readingItalic"
      color="textMuted"
      numberOfLines={onPrevious ? 1 : undefined}
      ellipsizeMode="head"
      maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
      style={styles.caption}
    >
      {caption}
    </Text>
  );

  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label="Your place in the text"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
      {onPrevious ? (
        <Touchable
          role="button"
          aria-label={`Previous line: ${caption}`}
          onPress={onPrevious}
          style={styles.row}
        >
          {captionText}
          <Icon icon={ChevronUp} color="textMuted" />
        </Touchable>
      ) : (
        <View style={styles.row}>{captionText}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...COLUMN_STYLE,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.sm,
  },
  track: { height: 3, borderRadius: RADIUS.pill, backgroundColor: SKY_COLORS.border },
  bar: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: SKY_COLORS.accent },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  caption: { flex: 1 },
});

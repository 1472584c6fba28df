import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';

const MAX_CIRCLE_SIZE = 46;
const DOT_SIZE = 6;

interface CalendarDayProps {
  date: string;
  /** The names are passed in, because Luxon is too slow to format each cell's date. */
  weekdayName: string;
  monthName: string;
  hasCompletedSession: boolean;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: string) => void;
}

export const CalendarDay = memo(function CalendarDay({
  date,
  weekdayName,
  monthName,
  hasCompletedSession,
  isSelected,
  isToday,
  onSelect,
}: CalendarDayProps): ReactElement {
  const colors = useColors();
  const day = Number(date.slice('YYYY-MM-'.length));
  const dateLabel = `${weekdayName} ${day} ${monthName}`;
  const dotColor = isSelected ? colors.onPrimary : colors.accent;

  return (
    <Touchable
      role="button"
      aria-label={hasCompletedSession ? `${dateLabel}, prayed` : dateLabel}
      // ARIA has no selected state for a button; VoiceOver and TalkBack do.
      accessibilityState={{ selected: isSelected }}
      accessibilityHint={isToday ? 'Today' : undefined}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          {
            backgroundColor: isSelected ? colors.primary : colors.surface,
            borderColor: isToday || isSelected ? colors.primary : colors.surface,
          },
        ]}
      >
        <Text
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
          style={styles.number}
        >
          {day}
        </Text>
        <View
          style={[
            styles.dot,
            { backgroundColor: dotColor, opacity: hasCompletedSession ? 0.8 : 0 },
          ]}
        />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: '96%',
    maxWidth: MAX_CIRCLE_SIZE,
    maxHeight: MAX_CIRCLE_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  // The margin balances the dot, which keeps the number centred.
  number: { marginTop: DOT_SIZE - 2, lineHeight: 20 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
});

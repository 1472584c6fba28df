import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';

/** Just under a seventh, so that rounding cannot wrap the last day of a week. */
export const CELL_WIDTH_PERCENT = 14.28;

const MAX_CIRCLE_SIZE = 44;
const DOT_SIZE = 6;

interface DayCircleProps {
  day: number;
  hasCompletedSession: boolean;
  isSelected: boolean;
  isToday: boolean;
}

interface CalendarDayProps extends DayCircleProps {
  date: string;
  dateLabel: string;
  onSelect: (date: string) => void;
}

export const CalendarDay = memo(function CalendarDay({
  date,
  dateLabel,
  onSelect,
  ...circleProps
}: CalendarDayProps): ReactElement {
  const { hasCompletedSession, isSelected, isToday } = circleProps;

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
      <DayCircle {...circleProps} />
    </Touchable>
  );
});

const DayCircle = memo(function DayCircle({
  day,
  hasCompletedSession,
  isSelected,
  isToday,
}: DayCircleProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.primary : colors.surface;
  const borderColor = isToday ? colors.primary : backgroundColor;
  const dotColor = isSelected ? colors.onPrimary : colors.accent;

  return (
    <View style={[styles.circle, { backgroundColor, borderColor }]}>
      <Text
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
        style={styles.number}
      >
        {day}
      </Text>
      <View
        style={[styles.dot, { backgroundColor: dotColor, opacity: hasCompletedSession ? 0.8 : 0 }]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {
    width: `${CELL_WIDTH_PERCENT}%`,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: '92%',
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

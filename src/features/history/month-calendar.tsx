import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';
import { formatCalendarDate } from '../shared/date-format';
import { getWeekdayName, listWeekdays } from '../shared/time-format';
import { useRegionalPreferences } from '../shared/use-regional-preferences';
import { CalendarDay, CELL_WIDTH_PERCENT } from './calendar-day';
import {
  addMonths,
  DAYS_PER_WEEK,
  getFirstColumnIndex,
  listDates,
  type MonthRange,
} from './calendar-months';
import { MonthSheet } from './month-sheet';

/** On a narrower screen, "September 2027" would wrap beside the two buttons. */
const MIN_WIDTH_FOR_FULL_MONTH_NAME = 360;

interface MonthHeaderProps {
  month: string;
  range: MonthRange;
  onSelectMonth: (month: string) => void;
}

interface MonthCalendarProps extends MonthHeaderProps {
  completedDates: readonly string[];
  selectedDate: string | undefined;
  currentDate: string;
  onSelectDate: (date: string) => void;
}

export const MonthCalendar = memo(function MonthCalendar({
  completedDates,
  selectedDate,
  currentDate,
  onSelectDate,
  ...headerProps
}: MonthCalendarProps): ReactElement {
  const { firstWeekday } = useRegionalPreferences();
  const weekdayNames = listWeekdays(firstWeekday).map(getWeekdayName);
  const monthName = formatCalendarDate(headerProps.month, 'month');
  const firstColumnIndex = getFirstColumnIndex(headerProps.month, firstWeekday);

  return (
    <Card>
      <View style={styles.calendar}>
        <MonthHeader {...headerProps} />
        {/* Each day's label names its weekday. */}
        <View aria-hidden style={styles.row}>
          {weekdayNames.map((weekdayName) => (
            <Text
              key={weekdayName}
              variant="label"
              color="textMuted"
              isCentered
              maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
              style={styles.weekday}
            >
              {weekdayName.charAt(0)}
            </Text>
          ))}
        </View>
        <View style={styles.grid}>
          <View style={{ width: `${firstColumnIndex * CELL_WIDTH_PERCENT}%` }} />
          {listDates(headerProps.month).map((date, index) => (
            // Keying by index reuses the view of each day number in the next month.
            <CalendarDay
              key={index}
              date={date}
              day={index + 1}
              dateLabel={`${weekdayNames[(firstColumnIndex + index) % DAYS_PER_WEEK]} ${index + 1} ${monthName}`}
              hasCompletedSession={completedDates.includes(date)}
              isSelected={date === selectedDate}
              isToday={date === currentDate}
              onSelect={onSelectDate}
            />
          ))}
        </View>
      </View>
    </Card>
  );
});

function MonthHeader({ month, range, onSelectMonth }: MonthHeaderProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNarrow = useSafeAreaFrame().width < MIN_WIDTH_FOR_FULL_MONTH_NAME;
  const title = formatCalendarDate(month, 'monthAndYear');

  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        aria-label={`${title}, choose a month`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.titleButton}
      >
        <Text variant="section" maxFontSizeMultiplier={CELL_MAX_FONT_SCALE} style={styles.title}>
          {isNarrow ? formatCalendarDate(month, 'shortMonthAndYear') : title}
        </Text>
        <Icon icon={ChevronDown} color="accent" size={18} />
      </Touchable>
      <IconButton
        icon={ChevronLeft}
        label="Previous month"
        isDisabled={month === range.firstMonth}
        onPress={() => onSelectMonth(addMonths(month, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label="Next month"
        isDisabled={month === range.lastMonth}
        onPress={() => onSelectMonth(addMonths(month, 1))}
      />
      {isSheetOpen && (
        <MonthSheet
          selectedMonth={month}
          range={range}
          onSelect={onSelectMonth}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { padding: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  titleButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
  },
  title: { flexShrink: 1, paddingTop: SPACING.xs },
  weekday: { flex: 1, letterSpacing: 0, paddingVertical: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';
import { useDependencies } from '../shared/app-dependencies';
import { formatCalendarDate } from '../shared/date-format';
import { getYear, isMonthInRange, listMonths, type MonthRange } from './calendar-months';

interface MonthSheetProps {
  selectedMonth: string;
  range: MonthRange;
  /** `onClose` follows it. */
  onSelect: (month: string) => void;
  onClose: () => void;
}

export function MonthSheet({
  selectedMonth,
  range,
  onSelect,
  onClose,
}: MonthSheetProps): ReactElement {
  const colors = useColors();
  const { screenReader } = useDependencies();
  const [year, setYear] = useState(getYear(selectedMonth));

  function showYear(nextYear: number): void {
    setYear(nextYear);
    screenReader.announceMessage(String(nextYear));
  }

  function selectMonth(month: string): void {
    onSelect(month);
    onClose();
  }

  return (
    <Sheet title="Go to a month" onClose={onClose}>
      <View style={styles.yearRow}>
        <IconButton
          icon={ChevronLeft}
          label="Previous year"
          isDisabled={year <= getYear(range.firstMonth)}
          onPress={() => showYear(year - 1)}
        />
        <Text variant="heading" style={styles.year}>
          {year}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next year"
          isDisabled={year >= getYear(range.lastMonth)}
          onPress={() => showYear(year + 1)}
        />
      </View>
      <View style={styles.grid}>
        {listMonths(year).map((month) => {
          const isSelected = month === selectedMonth;
          return (
            <Touchable
              key={month}
              role="radio"
              aria-label={formatCalendarDate(month, 'monthAndYear')}
              aria-checked={isSelected}
              disabled={!isMonthInRange(month, range)}
              onPress={() => selectMonth(month)}
              style={[
                styles.cell,
                { backgroundColor: isSelected ? colors.primary : colors.surfaceMuted },
              ]}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
              >
                {formatCalendarDate(month, 'shortMonth')}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.actions}>
        <Button label="Cancel" variant="neutralLink" onPress={onClose} />
        {selectedMonth !== range.currentMonth && (
          <Button
            label="This month"
            variant="link"
            onPress={() => selectMonth(range.currentMonth)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  yearRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
  },
  year: { paddingTop: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: {
    // Three cells and their gaps fill a row.
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.lg,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALL_WEEKDAYS } from '../../domain/scheduling/schedule';
import { ErrorMessage } from '../../ui/error-message';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';
import { useDependencies } from '../shared/app-dependencies';
import { getWeekdayName, listWeekdays } from '../shared/time-format';
import { useRegionalPreferences } from '../shared/use-regional-preferences';

interface WeekdayFieldProps {
  weekdays: readonly number[];
  errorMessage: string | undefined;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayField({
  weekdays,
  errorMessage,
  onChange,
}: WeekdayFieldProps): ReactElement {
  const colors = useColors();
  const { haptics } = useDependencies();
  const { firstWeekday } = useRegionalPreferences();

  function setWeekdaySelected(changedWeekday: number, isSelected: boolean): void {
    haptics.playSelection();
    onChange(
      ALL_WEEKDAYS.filter((weekday) =>
        weekday === changedWeekday ? isSelected : weekdays.includes(weekday),
      ),
    );
  }

  return (
    <Section label="Days">
      <View style={styles.row}>
        {listWeekdays(firstWeekday).map((weekday) => {
          const name = getWeekdayName(weekday);
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => setWeekdaySelected(weekday, !isSelected)}
              style={styles.cell}
            >
              <View
                style={[
                  styles.circle,
                  { backgroundColor: isSelected ? colors.primary : colors.surfaceMuted },
                ]}
              >
                <Text
                  variant="bodyStrong"
                  color={isSelected ? 'onPrimary' : 'textMuted'}
                  maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
                >
                  {name.charAt(0)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      {errorMessage !== undefined && <ErrorMessage message={errorMessage} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: '90%',
    maxWidth: MIN_TOUCH_SIZE,
    maxHeight: MIN_TOUCH_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

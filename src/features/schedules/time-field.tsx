import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimeOfDay } from '../../adapters/time-picker';
import { ErrorMessage } from '../../ui/error-message';
import { Sky } from '../../ui/sky/sky';
import { getSkyPhase } from '../../ui/sky/sky-palettes';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useDependencies } from '../shared/app-dependencies';
import { formatTime } from '../shared/time-format';
import { useRegionalPreferences } from '../shared/use-regional-preferences';
import { TimeText } from './time-text';

interface TimeFieldProps {
  time: TimeOfDay;
  errorMessage: string | undefined;
  onChange: (time: TimeOfDay) => void;
}

/** The time on the sky of its hour. A tap opens the system's picker. */
export function TimeField({ time, errorMessage, onChange }: TimeFieldProps): ReactElement {
  const { TimePicker } = useDependencies();
  const preferences = useRegionalPreferences();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={styles.field}>
      <Touchable
        role="button"
        aria-label={`Time, ${formatTime(time, preferences)}`}
        aria-expanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      >
        <Sky
          phase={getSkyPhase(time.hour)}
          minLandscapeHeight={68}
          sunRadius={17}
          sunX="80%"
          footer={<View style={styles.ground} />}
          style={styles.sky}
        >
          <TimeText time={time} maxFontScale={1.3} style={styles.time} />
          <Text variant="caption" color="textMuted" isCentered style={styles.hint}>
            {isPickerOpen ? 'Tap when done' : 'Tap to change'}
          </Text>
        </Sky>
      </Touchable>
      {isPickerOpen && (
        <TimePicker
          time={time}
          uses24HourClock={preferences.uses24HourClock}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {errorMessage !== undefined && <ErrorMessage message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  sky: { borderRadius: RADIUS.sheet },
  ground: { height: SPACING.sm },
  time: { marginTop: SPACING.xl, fontSize: 64, lineHeight: 70, textAlign: 'center' },
  hint: { marginTop: -SPACING.sm },
});

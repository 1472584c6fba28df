import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { setScheduleEnabled, type TitledSchedule } from '../../services/scheduling/schedules';
import { getSkyPhase } from '../../ui/sky/sky-palettes';
import { SkyWindow } from '../../ui/sky/sky-window';
import { SwitchTrack } from '../../ui/switch';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { describeScheduleText, describeWeekdays } from '../schedules/schedule-descriptions';
import { TimeText } from '../schedules/time-text';
import { useServiceMutation } from '../shared/queries';
import { SaveFailureSheet } from '../shared/save-failure-sheet';
import { formatTime } from '../shared/time-format';
import { useRegionalPreferences } from '../shared/use-regional-preferences';

interface ScheduleRowProps {
  schedule: TitledSchedule;
  isPaused: boolean;
}

export const ScheduleRow = memo(function ScheduleRow({
  schedule,
  isPaused,
}: ScheduleRowProps): ReactElement {
  const preferences = useRegionalPreferences();
  const toggleMutation = useServiceMutation((dependencies, enabled: boolean) =>
    setScheduleEnabled(dependencies, schedule.id, enabled),
  );
  const isEnabled = toggleMutation.isPending ? toggleMutation.variables : schedule.enabled;
  const isActive = isEnabled && !isPaused;
  const timeLabel = formatTime(schedule, preferences);
  const inactiveLabel = isEnabled ? 'Paused' : 'Off';
  const details = [
    isActive ? describeWeekdays(schedule.weekdays, preferences.firstWeekday) : inactiveLabel,
    describeScheduleText(schedule.textRef, schedule.textTitle),
  ];

  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        aria-label={[schedule.name, timeLabel, ...details].filter(Boolean).join(', ')}
        onPress={() => router.navigate({ pathname: '/schedule/[id]', params: { id: schedule.id } })}
        style={styles.editButton}
      >
        <View style={!isActive && styles.inactiveWindow}>
          <SkyWindow phase={getSkyPhase(schedule.hour)} width={42} />
        </View>
        <View style={styles.text}>
          {schedule.name !== '' && (
            <Text variant="captionStrong" color={isActive ? 'accent' : 'textMuted'}>
              {schedule.name}
            </Text>
          )}
          <TimeText
            time={schedule}
            color={isActive ? 'text' : 'textMuted'}
            maxFontScale={1.6}
            style={styles.time}
          />
          <Text variant="caption" color="textMuted">
            {details.join(' · ')}
          </Text>
        </View>
      </Touchable>
      <Touchable
        role="switch"
        aria-label={`Remind me at ${timeLabel}`}
        aria-checked={isEnabled}
        onPress={() => toggleMutation.mutate(!isEnabled)}
        style={styles.toggle}
      >
        <SwitchTrack isOn={isEnabled} />
      </Touchable>
      <SaveFailureSheet mutation={toggleMutation} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  inactiveWindow: { opacity: 0.4 },
  text: { flex: 1 },
  time: { fontSize: 26, lineHeight: 30, marginTop: 2 },
  toggle: { justifyContent: 'center', paddingLeft: SPACING.md, paddingRight: SPACING.lg },
});

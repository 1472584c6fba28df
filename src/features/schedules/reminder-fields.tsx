import Bell from 'lucide-react-native/icons/bell';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';

import { isPausedAt } from '../../domain/scheduling/notification-state';
import { listOccurrences } from '../../domain/scheduling/occurrences';
import type { ScheduleInput } from '../../domain/scheduling/schedule';
import { Card } from '../../ui/card';
import { SwitchRow } from '../../ui/row';
import { formatUpcomingTime } from '../shared/time-format';
import { useCurrentTime } from '../shared/use-current-time';
import { useRegionalPreferences } from '../shared/use-regional-preferences';
import { useSettings } from '../shared/use-settings';

/** Includes today's weekday again, for a time that has already passed today. */
const SEARCH_DAY_COUNT = 8;

function useNextReminderDescription(values: ScheduleInput): string {
  const currentTime = useCurrentTime();
  const preferences = useRegionalPreferences();
  const { pause } = useSettings();
  if (!values.enabled) return 'Off for now';

  const [occurrence] = listOccurrences(
    { ...values, id: 'unsaved' },
    { start: currentTime, end: currentTime.plus({ days: SEARCH_DAY_COUNT }) },
  );
  if (occurrence === undefined) return 'No day is chosen';
  if (isPausedAt(pause, occurrence.scheduledFor)) return 'Once reminders resume';
  return `Next: ${formatUpcomingTime(occurrence.scheduledFor, currentTime, preferences)}`;
}

interface ReminderFieldsProps {
  values: ScheduleInput;
  onChange: (changes: Partial<ScheduleInput>) => void;
}

export function ReminderFields({ values, onChange }: ReminderFieldsProps): ReactElement {
  const nextReminderDescription = useNextReminderDescription(values);
  const hasBell = values.sound === 'bell';

  return (
    <Card>
      <SwitchRow
        icon={Bell}
        title="Remind me"
        subtitle={nextReminderDescription}
        isOn={values.enabled}
        onChange={(enabled) => onChange({ enabled })}
      />
      <SwitchRow
        icon={hasBell ? Volume2 : VolumeX}
        title="Soft bell"
        subtitle={hasBell ? undefined : 'Arrives in silence'}
        isOn={hasBell}
        onChange={(isOn) => onChange({ sound: isOn ? 'bell' : 'silent' })}
      />
    </Card>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { deleteCustomPrayer } from '../../services/custom-prayers';
import { useSchedules } from '../schedules/use-schedules';
import { DeleteButton } from '../shared/delete-button';
import { formatTime } from '../shared/time-format';
import { useRegionalPreferences } from '../shared/use-regional-preferences';

const HISTORY_NOTE = 'History keeps its words on the days you prayed it.';

interface DeletePrayerButtonProps {
  prayerId: string;
  label: string;
  icon?: LucideIcon;
  onDeleted: () => void;
}

export function DeletePrayerButton({
  prayerId,
  ...buttonProps
}: DeletePrayerButtonProps): ReactElement {
  const preferences = useRegionalPreferences();
  const { data: schedules = [] } = useSchedules();
  const affectedTimes = schedules
    .filter(({ textRef }) => textRef.kind === 'custom' && textRef.id === prayerId)
    .map((schedule) => formatTime(schedule, preferences));

  return (
    <DeleteButton
      confirmation={{ title: 'Delete this prayer?', message: describeConsequences(affectedTimes) }}
      deleteRecord={(dependencies) => deleteCustomPrayer(dependencies, prayerId)}
      {...buttonProps}
    />
  );
}

function describeConsequences(affectedTimes: readonly string[]): string {
  const lastTime = affectedTimes.at(-1);
  if (lastTime === undefined) return HISTORY_NOTE;

  const subject =
    affectedTimes.length === 1
      ? `Your prayer time at ${lastTime}`
      : `Your prayer times at ${affectedTimes.slice(0, -1).join(', ')} and ${lastTime}`;
  return `${subject} will rotate through your favourites instead. ${HISTORY_NOTE}`;
}

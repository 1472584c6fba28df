import CirclePause from 'lucide-react-native/icons/circle-pause';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import type { Pause } from '../../domain/scheduling/notification-state';
import { resumeReminders } from '../../services/scheduling/pause';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useServiceMutation } from '../shared/queries';
import { SaveFailureSheet } from '../shared/save-failure-sheet';
import { formatUpcomingDay } from '../shared/time-format';
import { useCurrentTime } from '../shared/use-current-time';

function describePause({ pausedUntil }: Pause, currentTime: DateTime): string {
  if (pausedUntil === null) return 'None will come until you resume them.';
  const endTime = DateTime.fromISO(pausedUntil, { zone: currentTime.zone });
  return `None will come until ${formatUpcomingDay(endTime, currentTime)}.`;
}

export function PauseBanner({ pause }: { pause: Pause }): ReactElement {
  const currentTime = useCurrentTime();
  const resumeMutation = useServiceMutation(resumeReminders);

  return (
    <Banner
      icon={CirclePause}
      title="Reminders are paused"
      message={describePause(pause, currentTime)}
    >
      <Button label="Resume reminders" variant="link" onPress={resumeMutation.mutate} />
      <SaveFailureSheet mutation={resumeMutation} />
    </Banner>
  );
}

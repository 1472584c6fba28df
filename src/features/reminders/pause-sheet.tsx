import type { ReactElement } from 'react';

import type { PauseDuration } from '../../domain/scheduling/notification-state';
import { pauseReminders } from '../../services/scheduling/pause';
import { Button } from '../../ui/button';
import { ErrorMessage } from '../../ui/error-message';
import { Sheet } from '../../ui/sheet';
import { useServiceMutation } from '../shared/queries';

const PAUSE_OPTIONS: readonly { duration: PauseDuration; label: string }[] = [
  { duration: 'untilTomorrow', label: 'Until tomorrow' },
  { duration: 'oneWeek', label: 'For a week' },
  { duration: 'untilResumed', label: 'Until I resume' },
];

export function PauseSheet({ onClose }: { onClose: () => void }): ReactElement {
  const pauseMutation = useServiceMutation(pauseReminders);

  return (
    <Sheet
      title="Pause reminders"
      message="Your prayer times are kept, and you can still pray whenever you wish."
      onClose={onClose}
    >
      {pauseMutation.isError && <ErrorMessage message="That could not be saved. Try again." />}
      {PAUSE_OPTIONS.map(({ duration, label }) => (
        <Button
          key={duration}
          label={label}
          variant="secondary"
          onPress={() => pauseMutation.mutate(duration, { onSuccess: onClose })}
        />
      ))}
      <Button label="Cancel" variant="neutralLink" onPress={onClose} />
    </Sheet>
  );
}

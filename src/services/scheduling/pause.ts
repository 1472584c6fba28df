import { readDeviceSettings, writeDeviceSettings } from '../../database/settings-repository';
import { createPause, type PauseDuration } from '../../domain/scheduling/notification-state';
import { formatUtcTimestamp } from '../../domain/timestamps';
import { applySchedulingChange } from './scheduling-change';
import type { SchedulingDependencies } from './scheduling-dependencies';
import { endPause } from './scheduling-state';

export function pauseReminders(
  dependencies: SchedulingDependencies,
  duration: PauseDuration,
): Promise<void> {
  return applySchedulingChange(dependencies, (transaction, currentTime) =>
    writeDeviceSettings(transaction, { pause: createPause(duration, currentTime) }),
  );
}

export function resumeReminders(dependencies: SchedulingDependencies): Promise<void> {
  return applySchedulingChange(dependencies, async (transaction, currentTime) => {
    const { pause } = await readDeviceSettings(transaction);
    if (pause !== null) await endPause(transaction, formatUtcTimestamp(currentTime));
  });
}

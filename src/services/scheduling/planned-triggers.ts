import { planPrompts } from '../../domain/scheduling/notification-plan';
import {
  appendRenewalRequest,
  createPromptTrigger,
  type NotificationTrigger,
} from '../../domain/scheduling/notification-trigger';
import type { SchedulingState } from '../../domain/scheduling/scheduling-state';
import type { PrayerText } from '../../domain/text/prayer-text';
import { findPrayerText } from '../texts';
import type { SchedulingDependencies } from './scheduling-dependencies';

/** Returns the triggers that must be pending, in chronological order. */
export async function listPlannedTriggers(
  dependencies: SchedulingDependencies,
  state: SchedulingState,
): Promise<NotificationTrigger[]> {
  // Only Scripture is read here: nothing of a custom prayer may reach a notification.
  const passagesByScheduleId = new Map<string, PrayerText | null>();
  for (const { id, textRef } of state.enabledSchedules) {
    if (textRef.kind !== 'library') continue;
    // If the library cannot be read, the trigger is still created, with the generic title.
    passagesByScheduleId.set(id, await findPrayerText(dependencies, textRef).catch(() => null));
  }

  const prompts = planPrompts(state);
  const needsRenewal = !dependencies.notificationScheduler.reportsBackgroundDelivery;
  return prompts.map((prompt) => {
    const passage = passagesByScheduleId.get(prompt.occurrence.schedule.id) ?? null;
    const trigger = createPromptTrigger(prompt, passage);
    return needsRenewal && prompt === prompts.at(-1) ? appendRenewalRequest(trigger) : trigger;
  });
}

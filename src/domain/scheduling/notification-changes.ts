import {
  isOccurrenceNotification,
  isSameTrigger,
  TEST_REMINDER_ID,
  type NotificationTrigger,
} from './notification-trigger';
import { findDueOccurrence } from './past-occurrences';
import type { SchedulingState } from './scheduling-state';

interface SystemNotifications {
  pendingTriggers: readonly NotificationTrigger[];
  displayedIds: readonly string[];
}

interface NotificationChanges {
  obsoleteTriggerIds: string[];
  obsoleteDisplayedIds: string[];
  /** The planned triggers that are absent, or pending with other content. */
  missingTriggers: NotificationTrigger[];
}

/** Returns the changes that make the system's notifications agree with `plannedTriggers`. */
export function diffNotifications(
  state: SchedulingState,
  plannedTriggers: readonly NotificationTrigger[],
  { pendingTriggers, displayedIds }: SystemNotifications,
): NotificationChanges {
  const dueOccurrence = findDueOccurrence(state);
  const plannedIds = new Set(plannedTriggers.map(({ id }) => id));

  function isDue(id: string): boolean {
    return dueOccurrence !== null && isOccurrenceNotification(id, dueOccurrence);
  }

  function isObsolete({ id, timestamp }: NotificationTrigger): boolean {
    // An inexact alarm can still fire an hour after its timestamp.
    const isDelayed = isDue(id) && timestamp <= state.currentTime.toMillis();
    return !plannedIds.has(id) && !isDelayed && id !== TEST_REMINDER_ID;
  }

  return {
    obsoleteTriggerIds: pendingTriggers.filter(isObsolete).map(({ id }) => id),
    obsoleteDisplayedIds: displayedIds.filter((id) => !isDue(id) && id !== TEST_REMINDER_ID),
    missingTriggers: plannedTriggers.filter(
      (planned) => !pendingTriggers.some((pending) => isSameTrigger(planned, pending)),
    ),
  };
}

import type { NotificationEvent } from '../../adapters/notification-scheduler';
import { recordMissedSessions } from './missed-sessions';
import { reconcileNotifications } from './reconcile-notifications';
import type { SchedulingDependencies } from './scheduling-dependencies';
import { snoozeDuePrompt } from './snooze';

/** Creates every trigger anew, because a force stop deletes the alarms and keeps their records. */
export async function handleAppLaunch(dependencies: SchedulingDependencies): Promise<void> {
  await reconcileNotifications(dependencies, { recreatesTriggers: true });
  await recordMissedSessions(dependencies);
}

export async function handleAppForeground(dependencies: SchedulingDependencies): Promise<void> {
  await reconcileNotifications(dependencies);
  await recordMissedSessions(dependencies);
}

export function handleNotificationEvent(
  dependencies: SchedulingDependencies,
  event: NotificationEvent,
): Promise<void> {
  return event === 'snoozePressed'
    ? snoozeDuePrompt(dependencies)
    : reconcileNotifications(dependencies);
}

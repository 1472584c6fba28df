import type {
  NotificationPermission,
  NotificationPermissions,
} from '../../adapters/notification-scheduler';
import { createTestTrigger, TEST_REMINDER_ID } from '../../domain/scheduling/notification-trigger';
import { hasReconciliationFailure, reconcileNotifications } from './reconcile-notifications';
import type { SchedulingDependencies } from './scheduling-dependencies';

export interface NotificationStatus extends NotificationPermissions {
  /** Whether the last reconciliation failed to create or cancel a trigger. */
  hasTriggerFailure: boolean;
}

export async function getNotificationStatus(
  dependencies: SchedulingDependencies,
): Promise<NotificationStatus> {
  return {
    hasTriggerFailure: await hasReconciliationFailure(dependencies),
    ...(await dependencies.notificationScheduler.getPermissions()),
  };
}

/** Opens the system's page or dialog for `permission`. */
export async function openPermissionSettings(
  dependencies: SchedulingDependencies,
  permission: NotificationPermission,
): Promise<void> {
  await dependencies.notificationScheduler.openPermissionSettings(permission);
  await reconcileNotifications(dependencies);
}

/** Schedules a notification a few seconds ahead, through the same alarm type as a prompt. */
export async function sendTestReminder({
  notificationScheduler,
  clock,
}: SchedulingDependencies): Promise<void> {
  // Replacing a notification that is still displayed would make no sound.
  await notificationScheduler.cancelDisplayedNotifications([TEST_REMINDER_ID]);
  await notificationScheduler.createTrigger(createTestTrigger(clock.getCurrentTime()));
}

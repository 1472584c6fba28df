import type { NotificationTrigger } from '../domain/scheduling/notification-trigger';

/** A system setting that decides whether, when or how a notification is displayed. */
export type NotificationPermission =
  'notifications' | 'channel' | 'exactAlarms' | 'fullScreen' | 'battery';

/** `notApplicable` means that the platform has no such capability. */
export type PermissionStatus = 'granted' | 'denied' | 'notApplicable';

export type NotificationPermissions = Record<NotificationPermission, PermissionStatus>;

/** An event has no payload: the database and the clock determine which prompt is due. */
export type NotificationEvent = 'delivered' | 'pressed' | 'snoozePressed' | 'permissionChanged';

export interface NotificationScheduler {
  /** Whether a delivery runs the app's JavaScript while the app is closed. False on iOS. */
  readonly reportsBackgroundDelivery: boolean;

  getPermissions(): Promise<NotificationPermissions>;
  openPermissionSettings(permission: NotificationPermission): Promise<void>;

  /** Returns the stored triggers. On Android, a stored trigger may have lost its alarm. */
  listTriggers(): Promise<NotificationTrigger[]>;
  /** Replaces the trigger with the same id. Rejects unless `timestamp` is in the future. */
  createTrigger(trigger: NotificationTrigger): Promise<void>;
  /** Leaves displayed notifications in place. */
  cancelTriggers(ids: string[]): Promise<void>;

  listDisplayedIds(): Promise<string[]>;
  cancelDisplayedNotifications(ids: string[]): Promise<void>;

  /** Cancels every trigger and removes every displayed notification. */
  cancelAllNotifications(): Promise<void>;
}

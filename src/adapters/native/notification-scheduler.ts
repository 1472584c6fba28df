import { Platform } from 'react-native';
import notifee, { AlarmType, TriggerType, type TriggerNotification } from 'react-native-notify-kit';

import type { NotificationTrigger } from '../../domain/scheduling/notification-trigger';
import type { NotificationScheduler } from '../notification-scheduler';
import { ANDROID_CHANNELS, createNotification, IOS_PROMPT_CATEGORY } from './notification-content';
import { getPermissions, openPermissionSettings } from './notification-permissions';

function decodeTrigger({ notification, trigger }: TriggerNotification): NotificationTrigger {
  return {
    id: String(notification.id),
    timestamp: trigger.type === TriggerType.TIMESTAMP ? trigger.timestamp : 0,
    title: String(notification.data?.title),
    body: String(notification.data?.body),
    sound: notification.data?.sound === 'silent' ? 'silent' : 'bell',
  };
}

/** Each call does nothing on the other platform. */
async function registerNotificationTypes(): Promise<void> {
  await notifee.createChannels(Object.values(ANDROID_CHANNELS));
  await notifee.setNotificationCategories([IOS_PROMPT_CATEGORY]);
}

export function createNotificationScheduler(): NotificationScheduler {
  let hasRegisteredTypes = false;

  return {
    reportsBackgroundDelivery: Platform.OS === 'android',
    getPermissions,
    openPermissionSettings,

    async listTriggers() {
      return (await notifee.getTriggerNotifications()).map(decodeTrigger);
    },

    async createTrigger(trigger) {
      if (!hasRegisteredTypes) await registerNotificationTypes();
      hasRegisteredTypes = true;

      await notifee.createTriggerNotification(createNotification(trigger), {
        type: TriggerType.TIMESTAMP,
        timestamp: trigger.timestamp,
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      });
    },

    cancelTriggers: (ids) => notifee.cancelTriggerNotifications(ids),

    async listDisplayedIds() {
      return (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []);
    },

    cancelDisplayedNotifications: (ids) => notifee.cancelDisplayedNotifications(ids),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
  };
}

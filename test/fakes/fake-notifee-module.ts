import type { AndroidChannel, IOSNotificationCategory } from 'react-native-notify-kit';

import type { FakeNotificationSystem, NotificationRequest } from './fake-notification-system';

const AUTHORIZATION_STATUSES = { undetermined: -1, denied: 0, granted: 1 };
const NOTIFICATION_TYPE_DISPLAYED = 1;
const NOTIFICATION_TYPE_TRIGGER = 2;

/** The methods of notify-kit's native `NotifeeApiModule` that the app reaches. */
export class FakeNotifeeModule {
  categories: IOSNotificationCategory[] = [];
  readonly openedPages: string[] = [];

  constructor(private readonly system: FakeNotificationSystem) {}

  getConstants() {
    return { ANDROID_API_LEVEL: this.system.androidApiLevel };
  }

  async getNotificationSettings() {
    const { authorization, canScheduleExactAlarms, canUseFullScreenIntent } = this.system;
    return {
      authorizationStatus: AUTHORIZATION_STATUSES[authorization],
      android: {
        alarm: Number(canScheduleExactAlarms),
        fullScreenIntent: Number(canUseFullScreenIntent),
      },
    };
  }

  async requestPermission() {
    if (this.system.authorization === 'undetermined') this.system.authorization = 'granted';
    return this.getNotificationSettings();
  }

  async isChannelBlocked(channelId: string) {
    return this.system.blockedChannelIds.has(channelId);
  }

  async isBatteryOptimizationEnabled() {
    return this.system.isBatteryOptimized;
  }

  async openNotificationSettings(channelId: string | null) {
    this.openedPages.push(channelId ?? 'notifications');
  }

  async openAlarmPermissionSettings() {
    this.openedPages.push('alarms');
  }

  async openBatteryOptimizationSettings() {
    this.openedPages.push('battery');
  }

  async createChannels(channels: AndroidChannel[]) {
    for (const channel of channels) {
      if (!this.system.channels.has(channel.id)) this.system.channels.set(channel.id, channel);
    }
  }

  async setNotificationCategories(categories: IOSNotificationCategory[]) {
    this.categories = categories;
  }

  async createTriggerNotification(
    notification: NotificationRequest['notification'],
    trigger: NotificationRequest['trigger'],
  ) {
    this.system.addRequest({ notification, trigger });
  }

  async getTriggerNotifications() {
    return [...this.system.pendingRequests.values()];
  }

  async getDisplayedNotifications() {
    return [...this.system.displayedRequests].map(([id, request]) => ({ id, ...request }));
  }

  async cancelTriggerNotificationsWithIds(ids: string[]) {
    return this.cancelAllNotificationsWithIds(ids, NOTIFICATION_TYPE_TRIGGER);
  }

  async cancelDisplayedNotificationsWithIds(ids: string[]) {
    return this.cancelAllNotificationsWithIds(ids, NOTIFICATION_TYPE_DISPLAYED);
  }

  async cancelAllNotifications() {
    const { pendingRequests, displayedRequests } = this.system;
    return this.cancelAllNotificationsWithIds([
      ...pendingRequests.keys(),
      ...displayedRequests.keys(),
    ]);
  }

  async cancelAllNotificationsWithIds(ids: string[], notificationType?: number) {
    for (const id of ids) {
      if (notificationType !== NOTIFICATION_TYPE_TRIGGER) this.system.displayedRequests.delete(id);
      if (notificationType !== NOTIFICATION_TYPE_DISPLAYED) this.system.removeRequest(id);
    }
  }
}

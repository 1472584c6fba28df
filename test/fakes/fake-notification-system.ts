import type { AndroidChannel, Notification, TimestampTrigger } from 'react-native-notify-kit';

export type PhonePlatform = 'android' | 'ios';

export interface NotificationRequest {
  notification: Notification & { id: string };
  trigger: TimestampTrigger;
}

const SET_EXACT_AND_ALLOW_WHILE_IDLE = 3;
const DOZE_INTERVAL_MS = 9 * 60_000;
const STALE_TRIGGER_AGE_MS = 24 * 60 * 60_000;

/** The state that the operating system and notify-kit keep outside the app's process. */
export class FakeNotificationSystem {
  authorization: 'granted' | 'denied' | 'undetermined' = 'granted';
  canScheduleExactAlarms = true;
  canUseFullScreenIntent = true;
  isBatteryOptimized = false;
  isDozing = false;
  getInexactDelayMs = (): number => 30 * 60_000;

  readonly channels = new Map<string, AndroidChannel>();
  readonly blockedChannelIds = new Set<string>();
  readonly pendingRequests = new Map<string, NotificationRequest>();
  readonly displayedRequests = new Map<string, NotificationRequest>();
  maxPendingCount = 0;
  lastAlarmTime = -Infinity;

  /** Separate from `pendingRequests`: Android deletes alarms without telling the library. */
  private readonly alarmTimes = new Map<string, number>();

  constructor(
    readonly platform: PhonePlatform,
    readonly getTime: () => number,
    readonly androidApiLevel = 35,
  ) {}

  addRequest(request: NotificationRequest): void {
    if (this.platform === 'ios' && this.authorization !== 'granted') {
      throw new Error('UNErrorCodeNotificationsNotAllowed');
    }
    this.pendingRequests.set(request.notification.id, request);
    this.maxPendingCount = Math.max(this.maxPendingCount, this.pendingRequests.size);
    this.setAlarm(request);
  }

  removeRequest(id: string): void {
    this.pendingRequests.delete(id);
    this.alarmTimes.delete(id);
  }

  /** Returns `Infinity` when no alarm is set. */
  getNextAlarmTime(): number {
    const earliestTime = this.isDozing ? this.lastAlarmTime + DOZE_INTERVAL_MS : -Infinity;
    return Math.max(Math.min(...this.alarmTimes.values()), earliestTime);
  }

  /** Returns the requests that were displayed. Call `finishDelivery` for each. */
  fireElapsedAlarms(): NotificationRequest[] {
    if (this.getNextAlarmTime() > this.getTime()) return [];

    this.lastAlarmTime = this.getTime();
    const elapsedRequests = [...this.pendingRequests.values()].filter(
      ({ notification }) => (this.alarmTimes.get(notification.id) ?? Infinity) <= this.getTime(),
    );
    return this.displayRequests(elapsedRequests);
  }

  /** Android deletes a fired trigger by id, possibly after JavaScript has handled its delivery. */
  finishDelivery({ notification }: NotificationRequest): void {
    if (this.platform === 'android') this.removeRequest(notification.id);
  }

  /** The effect on Android of a shutdown, a force stop or a revoked exact-alarm permission. */
  deleteAlarms(): void {
    if (this.platform === 'android') this.alarmTimes.clear();
  }

  /** The effect of a boot or a granted exact-alarm permission. Returns the displayed requests. */
  restoreAlarms(): NotificationRequest[] {
    const overdueRequests: NotificationRequest[] = [];
    for (const request of [...this.pendingRequests.values()]) {
      const ageMs = this.getTime() - request.trigger.timestamp;
      const isStale = this.platform === 'android' && ageMs > STALE_TRIGGER_AGE_MS;
      if (ageMs < 0) this.setAlarm(request);
      else if (isStale) this.removeRequest(request.notification.id);
      else overdueRequests.push(request);
    }
    return this.displayRequests(overdueRequests);
  }

  private setAlarm({ notification, trigger }: NotificationRequest): void {
    const requestsExactAlarm =
      typeof trigger.alarmManager === 'object' &&
      trigger.alarmManager.type === SET_EXACT_AND_ALLOW_WHILE_IDLE;
    const isExact = this.platform === 'ios' || (requestsExactAlarm && this.canScheduleExactAlarms);
    const delayMs = isExact ? 0 : this.getInexactDelayMs();
    this.alarmTimes.set(notification.id, trigger.timestamp + delayMs);
  }

  private canDisplay({ notification }: NotificationRequest): boolean {
    if (this.authorization !== 'granted') return false;
    if (this.platform === 'ios') return true;

    const channelId = notification.android?.channelId ?? '';
    return this.channels.has(channelId) && !this.blockedChannelIds.has(channelId);
  }

  private displayRequests(requests: NotificationRequest[]): NotificationRequest[] {
    for (const request of requests) {
      const { id } = request.notification;
      this.alarmTimes.delete(id);
      // Android keeps the record of a trigger that it failed to display.
      if (this.platform === 'ios') this.pendingRequests.delete(id);
      if (this.canDisplay(request)) this.displayedRequests.set(id, request);
    }
    return requests.filter((request) => this.canDisplay(request));
  }
}

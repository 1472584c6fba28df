import type { Clock } from '../../src/adapters/clock';
import type {
  NotificationPermission,
  NotificationPermissions,
  NotificationScheduler,
} from '../../src/adapters/notification-scheduler';
import type { NotificationTrigger } from '../../src/domain/scheduling/notification-trigger';

/** Displays each trigger when `clock` reaches its timestamp. It starts as a permissive Android. */
export class FakeNotificationScheduler implements NotificationScheduler {
  reportsBackgroundDelivery = true;
  permissions: NotificationPermissions = {
    notifications: 'granted',
    channel: 'granted',
    exactAlarms: 'granted',
    fullScreen: 'granted',
    battery: 'granted',
  };
  readonly openedSettings: NotificationPermission[] = [];

  /** Ordered by timestamp. */
  pendingTriggers: NotificationTrigger[] = [];
  displayedNotifications: NotificationTrigger[] = [];
  shouldRejectTrigger: (trigger: NotificationTrigger) => boolean = () => false;

  constructor(private readonly clock: Clock) {
    clock.subscribeToMinutes(() => this.fireElapsedTriggers());
  }

  async getPermissions(): Promise<NotificationPermissions> {
    return { ...this.permissions };
  }

  /** Simulates a user who grants the permission. */
  async openPermissionSettings(permission: NotificationPermission): Promise<void> {
    this.openedSettings.push(permission);
    this.permissions[permission] = 'granted';
  }

  async listTriggers(): Promise<NotificationTrigger[]> {
    return [...this.pendingTriggers];
  }

  async createTrigger(trigger: NotificationTrigger): Promise<void> {
    if (this.hasElapsed(trigger)) {
      throw new RangeError(`timestamp must be in the future, received ${trigger.timestamp}`);
    }
    if (this.shouldRejectTrigger(trigger)) throw new Error(`trigger ${trigger.id} was rejected`);

    this.pendingTriggers = [...omitIds(this.pendingTriggers, [trigger.id]), trigger].sort(
      (first, second) => first.timestamp - second.timestamp,
    );
  }

  async cancelTriggers(ids: string[]): Promise<void> {
    this.pendingTriggers = omitIds(this.pendingTriggers, ids);
  }

  async listDisplayedIds(): Promise<string[]> {
    return this.displayedNotifications.map(({ id }) => id);
  }

  async cancelDisplayedNotifications(ids: string[]): Promise<void> {
    this.displayedNotifications = omitIds(this.displayedNotifications, ids);
  }

  async cancelAllNotifications(): Promise<void> {
    this.pendingTriggers = [];
    this.displayedNotifications = [];
  }

  private hasElapsed(trigger: NotificationTrigger): boolean {
    return trigger.timestamp <= this.clock.getCurrentTime().toMillis();
  }

  private fireElapsedTriggers(): void {
    const elapsedTriggers = this.pendingTriggers.filter((trigger) => this.hasElapsed(trigger));
    this.pendingTriggers = this.pendingTriggers.filter((trigger) => !this.hasElapsed(trigger));

    if (this.permissions.notifications === 'granted' && this.permissions.channel !== 'denied') {
      this.displayedNotifications.push(...elapsedTriggers);
    }
  }
}

function omitIds(triggers: NotificationTrigger[], ids: string[]): NotificationTrigger[] {
  return triggers.filter(({ id }) => !ids.includes(id));
}

import type { Event } from 'react-native-notify-kit';

import { FakeDatabaseStorage } from '../fakes/fake-database-storage';
import {
  FakeNotificationSystem,
  type NotificationRequest,
  type PhonePlatform,
} from '../fakes/fake-notification-system';
import { NATIVE_EVENTS } from '../notifee-runtime';
import { startAppProcess, type AppProcess } from './app-process';
import { DeliveryChecker } from './delivery-checker';
import { ReferenceModel } from './reference-model';
import type { SimulationReport } from './simulation-report';

/** One installation of the app on one phone, with the model and the checker that observe it. */
export class SimulatedPhone {
  readonly model = new ReferenceModel();
  readonly system: FakeNotificationSystem;
  readonly checker: DeliveryChecker;
  /** Android sends a force-stopped app no broadcast and runs none of its tasks. */
  isForceStopped = false;

  private readonly databaseStorage = new FakeDatabaseStorage();
  private process: AppProcess | null = null;

  constructor(
    platform: PhonePlatform,
    public time: number,
    public zone: string,
    readonly report: SimulationReport,
  ) {
    this.system = new FakeNotificationSystem(platform, () => this.time);
    this.checker = new DeliveryChecker(this.model, this.system, report, zone);
  }

  /** Starts the app's process unless it is running. */
  getProcess(): AppProcess {
    this.process ??= startAppProcess(this.system, this.databaseStorage, () => this.zone);
    return this.process;
  }

  killProcess(): void {
    this.process = null;
  }

  /** Runs app code that is required to leave the notifications reconciled. */
  async runReconcilingTask(task: (process: AppProcess) => Promise<unknown>): Promise<void> {
    this.model.expireSessions(this.time);
    await task(this.getProcess());
    this.checker.checkReconciliation(this.zone);
  }

  sendEvent(event: Event): Promise<void> {
    return this.runReconcilingTask((process) => process.sendBackgroundEvent(event));
  }

  /** Advances to `endTime`, or to the first delivery before it. Returns whether there was one. */
  async advanceToDelivery(endTime: number): Promise<boolean> {
    while (this.time < endTime) {
      this.setTime(Math.min(endTime, this.system.getNextAlarmTime()));
      const requests = this.system.fireElapsedAlarms();
      await this.handleDeliveries(requests);
      if (requests.length > 0) return true;
    }
    return false;
  }

  async advanceTime(durationMs: number): Promise<void> {
    const endTime = this.time + durationMs;
    while (this.time < endTime) await this.advanceToDelivery(endTime);
  }

  async reboot(downtimeMs: number): Promise<void> {
    this.killProcess();
    this.system.deleteAlarms();
    this.checker.beginInterruption('poweredOff');
    this.setTime(this.time + downtimeMs);
    this.checker.endInterruption('poweredOff');
    await this.restoreAlarms();
  }

  async restoreAlarms(): Promise<void> {
    if (!this.isForceStopped) await this.handleDeliveries(this.system.restoreAlarms());
  }

  private setTime(time: number): void {
    this.checker.expectDeliveries(this.time, time);
    this.time = time;
  }

  private async handleDeliveries(requests: NotificationRequest[]): Promise<void> {
    for (const request of requests) this.checker.checkDelivery(request, this.zone);
    this.checker.checkOverdueDeliveries();

    for (const request of requests) {
      if (this.system.platform === 'android') await this.sendEvent(NATIVE_EVENTS.delivered);
      this.system.finishDelivery(request);
    }
  }
}

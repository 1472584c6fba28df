import type {
  FakeNotificationSystem,
  NotificationRequest,
} from '../fakes/fake-notification-system';
import type { ExpectedPrompt, ReferenceModel } from './reference-model';
import type { Exception, SimulationReport } from './simulation-report';
import { MINUTE_MS } from './wall-clock';

const IOS_WINDOW_SIZE = 60;
const ADJACENT_ALARM_MS = 10 * MINUTE_MS;

const PERMITTED_DELAYS_MS: Record<Exception, number> = {
  adjacentAlarm: ADJACENT_ALARM_MS,
  inexactAlarm: 60 * MINUTE_MS + ADJACENT_ALARM_MS,
  poweredOff: Infinity,
  stoppedOrRevoked: Infinity,
  windowExhausted: Infinity,
};

interface ExpectedDelivery extends ExpectedPrompt {
  exception: Exception | null;
  isLastOfWindow: boolean;
}

function readScheduleName({ notification }: NotificationRequest): string | undefined {
  return /Schedule \d+/.exec(`${notification.title} ${notification.body}`)?.[0];
}

/** Compares what the system displays with what the reference model expects. */
export class DeliveryChecker {
  private expectedDeliveries: ExpectedDelivery[] = [];
  private readonly pastDeliveries = new Set<string>();
  private promptCountSinceReconciliation = 0;
  private readonly interruptions = new Set<Exception>();

  constructor(
    private readonly model: ReferenceModel,
    private readonly system: FakeNotificationSystem,
    private readonly report: SimulationReport,
    private reconciledZone: string,
  ) {}

  /** Call before the alarms of `endTime` fire. */
  expectDeliveries(startTime: number, endTime: number): void {
    const { model, reconciledZone } = this;

    for (const prompt of model.listUnansweredPrompts(reconciledZone, startTime, endTime)) {
      if (this.system.platform === 'ios') this.promptCountSinceReconciliation += 1;
      this.expectDelivery(prompt);
    }
    const snoozedPrompt = model.findSnoozedPrompt(reconciledZone, startTime, endTime);
    if (snoozedPrompt) this.expectDelivery(snoozedPrompt);
  }

  checkDelivery(request: NotificationRequest, zone: string): void {
    const time = this.system.getTime();
    const scheduleName = readScheduleName(request);
    const description = `${scheduleName} for ${new Date(request.trigger.timestamp).toISOString()}`;
    const [expected] = this.removeExpectedDeliveries(
      (delivery) =>
        delivery.scheduleName === scheduleName && delivery.time === request.trigger.timestamp,
    );

    if (this.pastDeliveries.has(description)) {
      this.report.recordFault('duplicate', time, description);
    } else if (expected?.time === time) {
      this.report.recordOutcome(zone === this.reconciledZone ? 'onTime' : 'previousZone');
    } else if (expected?.exception) {
      this.report.recordOutcome(expected.exception);
    } else {
      this.report.recordFault('mistimed', time, description);
    }
    this.pastDeliveries.add(description);

    if (expected?.isLastOfWindow && !request.notification.body?.includes('open Verse Prayer')) {
      this.report.recordFault('noRenewalRequest', time, description);
    }
  }

  /** Call after the current alarms have fired, and before the app handles their delivery. */
  checkOverdueDeliveries(): void {
    const overdueDeliveries = this.removeExpectedDeliveries(
      ({ time, exception }) =>
        this.system.getTime() - time >= (exception ? PERMITTED_DELAYS_MS[exception] : 0),
    );
    for (const { time, key } of overdueDeliveries) this.report.recordFault('lost', time, key);
  }

  /** Call after each event on which the app is required to reconcile, whether or not it did. */
  checkReconciliation(zone: string): void {
    const time = this.system.getTime();
    this.reconciledZone = zone;
    this.promptCountSinceReconciliation = 0;
    if (this.system.authorization === 'granted') this.endInterruption('stoppedOrRevoked');

    // A late notification must be withdrawn once its prompt is no longer due.
    const duePrompt = this.model.findDuePrompt(zone, time);
    for (const { exception } of this.removeExpectedDeliveries(
      ({ key }) => key !== duePrompt?.key,
    )) {
      if (exception) this.report.recordOutcome(exception);
    }
    for (const request of this.system.displayedRequests.values()) {
      if (readScheduleName(request) === duePrompt?.scheduleName) continue;
      this.report.recordFault('stale', time, `${request.notification.id} is still displayed`);
    }
  }

  beginInterruption(exception: 'poweredOff' | 'stoppedOrRevoked'): void {
    this.interruptions.add(exception);
    for (const delivery of this.expectedDeliveries) delivery.exception = exception;
  }

  endInterruption(exception: 'poweredOff' | 'stoppedOrRevoked'): void {
    this.interruptions.delete(exception);
  }

  private expectDelivery(prompt: ExpectedPrompt): void {
    this.expectedDeliveries.push({
      ...prompt,
      exception: this.findException(prompt.time),
      isLastOfWindow: this.promptCountSinceReconciliation === IOS_WINDOW_SIZE,
    });
  }

  private findException(time: number): Exception | null {
    const [interruption] = this.interruptions;
    if (interruption) return interruption;
    if (this.promptCountSinceReconciliation > IOS_WINDOW_SIZE) return 'windowExhausted';
    if (this.system.platform === 'ios') return null;
    if (!this.system.canScheduleExactAlarms) return 'inexactAlarm';
    return time - this.system.lastAlarmTime < ADJACENT_ALARM_MS ? 'adjacentAlarm' : null;
  }

  private removeExpectedDeliveries(
    predicate: (delivery: ExpectedDelivery) => boolean,
  ): ExpectedDelivery[] {
    const removedDeliveries = this.expectedDeliveries.filter(predicate);
    this.expectedDeliveries = this.expectedDeliveries.filter((delivery) => !predicate(delivery));
    return removedDeliveries;
  }
}

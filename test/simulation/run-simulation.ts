import type { PhonePlatform } from '../fakes/fake-notification-system';
import { killDuringPrompt, pressSnooze, visitApp } from './prompt-actions';
import { Random } from './random';
import {
  addSchedule,
  editSchedule,
  pauseAndResume,
  removeSchedule,
  toggleSchedule,
} from './schedule-actions';
import { SimulatedPhone } from './simulated-phone';
import { SimulationReport } from './simulation-report';
import {
  changeZone,
  forceStopApp,
  killProcess,
  leaveAppClosed,
  rebootPhone,
  revokeNotifications,
  runBackgroundTask,
  toggleExactAlarms,
} from './system-actions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './wall-clock';

const IOS_PENDING_LIMIT = 64;

type Action = (phone: SimulatedPhone, random: Random) => Promise<void> | void;
type WeightedActions = [action: Action, weight: number][];

const NOTIFICATION_RESPONSES: WeightedActions = [
  [visitApp, 6],
  [pressSnooze, 3],
  [killDuringPrompt, 1],
];

const UNPROMPTED_ACTIONS: WeightedActions = [
  [visitApp, 36],
  [killProcess, 20],
  [runBackgroundTask, 8],
  [changeZone, 6],
  [rebootPhone, 5],
  [editSchedule, 5],
  [toggleSchedule, 4],
  [toggleExactAlarms, 4],
  [addSchedule, 3],
  [removeSchedule, 3],
  [forceStopApp, 2],
  [pressSnooze, 1],
  [pauseAndResume, 1],
  [revokeNotifications, 1],
  [leaveAppClosed, 1],
];

interface SimulationOptions {
  seed: number;
  platform: PhonePlatform;
  /** The initial zone and number of schedules. Both change during the run. */
  zone: string;
  scheduleCount: number;
  /** `YYYY-MM-DD`. */
  startDate: string;
  dayCount: number;
}

async function runRandomAction(
  phone: SimulatedPhone,
  random: Random,
  actions: WeightedActions,
): Promise<void> {
  const action = random.pickItem(
    actions.flatMap(([item, weight]) => Array<Action>(weight).fill(item)),
  );
  phone.report.recordAction(action.name);
  await action(phone, random);
}

/** Simulates one phone. The same options give the same report. */
export async function runSimulation({
  seed,
  platform,
  zone,
  scheduleCount,
  startDate,
  dayCount,
}: SimulationOptions): Promise<SimulationReport> {
  const report = new SimulationReport();
  const random = new Random(seed);
  const phone = new SimulatedPhone(platform, Date.parse(startDate), zone, report);
  phone.system.isDozing = platform === 'android';
  phone.system.getInexactDelayMs = () => random.getDuration(HOUR_MS);
  while (phone.model.schedules.size < scheduleCount) await addSchedule(phone, random);

  const endTime = phone.time + dayCount * DAY_MS;
  while (phone.time < endTime) {
    const actionTime = phone.time + random.getDuration(DAY_MS);
    while (await phone.advanceToDelivery(actionTime)) {
      if (random.getBoolean(60)) continue;
      await phone.advanceTime(random.getDuration(20 * MINUTE_MS));
      await runRandomAction(phone, random, NOTIFICATION_RESPONSES);
    }
    await runRandomAction(phone, random, UNPROMPTED_ACTIONS);
  }
  // Settles the deliveries that are still expected.
  await visitApp(phone, random);

  report.maxPendingCount = phone.system.maxPendingCount;
  if (report.maxPendingCount > IOS_PENDING_LIMIT) {
    report.recordFault('overLimit', phone.time, `${report.maxPendingCount} requests were pending`);
  }
  return report;
}

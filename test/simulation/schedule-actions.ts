import type { ScheduleInput } from '../../src/domain/scheduling/schedule';
import { pauseReminders, resumeReminders } from '../../src/services/scheduling/pause';
import {
  deleteSchedule,
  saveSchedule,
  setScheduleEnabled,
} from '../../src/services/scheduling/schedules';
import { visitApp } from './prompt-actions';
import type { Random } from './random';
import type { SimulatedPhone } from './simulated-phone';
import { DAY_MS, getWallDate, getWallTime, resolveWallTime } from './wall-clock';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
/** The hours in which the simulated zones skip or repeat time. */
const TRANSITION_HOURS = [23, 0, 1, 2, 3];
const TEXT_REFS: ScheduleInput['textRef'][] = [
  { kind: 'library', id: 'JHN-3-16' },
  { kind: 'custom', id: 'deleted-prayer' },
  { kind: 'rotate', id: null },
  { kind: 'rotate', id: null, collectionTag: 'morning' },
];

function pickContent(random: Random): Pick<ScheduleInput, 'textRef' | 'sound'> {
  return { textRef: random.pickItem(TEXT_REFS), sound: random.getBoolean(50) ? 'bell' : 'silent' };
}

/** Picks weekdays, and a time that no schedule has. */
function pickRecurrence(
  phone: SimulatedPhone,
  random: Random,
): Pick<ScheduleInput, 'hour' | 'minute' | 'weekdays'> {
  const hour = random.getBoolean(35) ? random.pickItem(TRANSITION_HOURS) : random.getInteger(0, 23);
  const minute = random.getBoolean(50) ? random.pickItem([0, 30]) : random.getInteger(0, 59);
  const schedules = [...phone.model.schedules.values()];
  if (schedules.some((schedule) => schedule.hour === hour && schedule.minute === minute)) {
    return pickRecurrence(phone, random);
  }

  const requiredWeekday = random.pickItem(WEEKDAYS);
  const weekdayPercentage = random.pickItem([0, 50, 100, 100]);
  const weekdays = WEEKDAYS.filter(
    (weekday) => weekday === requiredWeekday || random.getBoolean(weekdayPercentage),
  );
  return { hour, minute, weekdays };
}

export async function addSchedule(phone: SimulatedPhone, random: Random): Promise<void> {
  await visitApp(phone, random);
  if (phone.model.schedules.size === 24) return;

  const name = `Schedule ${random.getInteger(0, 1e12)}`;
  const input = { name, enabled: true, ...pickRecurrence(phone, random), ...pickContent(random) };
  await phone.runReconcilingTask(async ({ dependencies }) => {
    const { id } = await saveSchedule(dependencies, input);
    phone.model.schedules.set(id, { ...input, activeSince: phone.time });
  });
}

export async function editSchedule(phone: SimulatedPhone, random: Random): Promise<void> {
  await visitApp(phone, random);
  const [id, schedule] = random.pickItem([...phone.model.schedules]);
  if (random.getBoolean(70)) {
    Object.assign(schedule, pickRecurrence(phone, random), { activeSince: phone.time });
  }

  const input = { ...schedule, ...pickContent(random) };
  await phone.runReconcilingTask(({ dependencies }) => saveSchedule(dependencies, input, id));
}

/** Enables a disabled schedule if there is one, so that most schedules stay enabled. */
export async function toggleSchedule(phone: SimulatedPhone, random: Random): Promise<void> {
  await visitApp(phone, random);
  const entries = [...phone.model.schedules];
  const [id, schedule] = entries.find(([, { enabled }]) => !enabled) ?? random.pickItem(entries);

  schedule.enabled = !schedule.enabled;
  schedule.activeSince = phone.time;
  await phone.runReconcilingTask(({ dependencies }) =>
    setScheduleEnabled(dependencies, id, schedule.enabled),
  );
}

export async function removeSchedule(phone: SimulatedPhone, random: Random): Promise<void> {
  await visitApp(phone, random);
  if (phone.model.schedules.size === 1) return;

  const id = random.pickItem([...phone.model.schedules.keys()]);
  phone.model.schedules.delete(id);
  await phone.runReconcilingTask(({ dependencies }) => deleteSchedule(dependencies, id));
}

export async function pauseAndResume(phone: SimulatedPhone, random: Random): Promise<void> {
  await visitApp(phone, random);
  const { model, zone, time } = phone;
  const [duration, pausedUntil] = random.pickItem([
    ['untilTomorrow', resolveWallTime(zone, getWallDate(zone, time) + DAY_MS)],
    ['oneWeek', resolveWallTime(zone, getWallTime(zone, time) + 7 * DAY_MS)],
    ['untilResumed', Infinity],
  ] as const);
  model.pausedUntil = pausedUntil;
  await phone.runReconcilingTask(({ dependencies }) => pauseReminders(dependencies, duration));
  if (duration !== 'untilResumed' && random.getBoolean(70)) return;

  await phone.advanceTime(random.getDuration(3 * DAY_MS));
  await visitApp(phone, random);
  model.pausedUntil = Math.min(pausedUntil, phone.time);
  await phone.runReconcilingTask(({ dependencies }) => resumeReminders(dependencies));
}

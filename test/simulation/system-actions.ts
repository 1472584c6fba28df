import { reconcileNotifications } from '../../src/services/scheduling/reconcile-notifications';
import { NATIVE_EVENTS } from '../notifee-runtime';
import { visitApp } from './prompt-actions';
import type { Random } from './random';
import type { SimulatedPhone } from './simulated-phone';
import { DAY_MS, MINUTE_MS } from './wall-clock';

export const ZONES = [
  'Europe/London',
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago', // Skips the first hour of a day.
  'America/Nuuk', // Skips the last hour of a day.
  'Australia/Lord_Howe', // Shifts by 30 minutes.
  'Asia/Kathmandu', // UTC+05:45.
  'Pacific/Chatham', // Shifts at 02:45.
  'Pacific/Kiritimati', // UTC+14.
  'Pacific/Pago_Pago', // UTC-11.
];

export function changeZone(phone: SimulatedPhone, random: Random): void {
  phone.zone = random.pickItem(ZONES);
}

export function killProcess(phone: SimulatedPhone): void {
  phone.killProcess();
}

export function rebootPhone(phone: SimulatedPhone, random: Random): Promise<void> {
  return phone.reboot(random.getDuration(random.getBoolean(75) ? 5 * MINUTE_MS : 2 * DAY_MS));
}

export async function runBackgroundTask(phone: SimulatedPhone): Promise<void> {
  if (phone.isForceStopped) return;
  return phone.runReconcilingTask(({ dependencies }) => reconcileNotifications(dependencies));
}

/** No launch and no background task, for long enough to exhaust a window of 60 triggers. */
export function leaveAppClosed(phone: SimulatedPhone, random: Random): Promise<void> {
  return phone.advanceTime(random.getDuration(10 * DAY_MS));
}

/** On iOS, closing the app from the switcher leaves its notifications in place. */
export function forceStopApp(phone: SimulatedPhone): void {
  phone.killProcess();
  if (phone.system.platform === 'ios') return;

  phone.isForceStopped = true;
  phone.system.deleteAlarms();
  phone.system.displayedRequests.clear();
  phone.checker.beginInterruption('stoppedOrRevoked');
}

export async function revokeNotifications(phone: SimulatedPhone, random: Random): Promise<void> {
  const { system } = phone;
  system.authorization = 'denied';
  if (system.platform === 'android') phone.killProcess();
  phone.checker.beginInterruption('stoppedOrRevoked');

  await phone.advanceTime(random.getDuration(2 * DAY_MS));
  if (random.getBoolean(50)) await visitApp(phone, random);

  system.authorization = 'granted';
  if (system.platform === 'android' && !phone.isForceStopped)
    await phone.sendEvent(NATIVE_EVENTS.appUnblocked);
}

/** Grants a revoked permission, or sometimes revokes it, so that most alarms are exact. */
export async function toggleExactAlarms(phone: SimulatedPhone, random: Random): Promise<void> {
  const { system } = phone;
  if (system.platform === 'ios') return;

  if (!system.canScheduleExactAlarms) {
    system.canScheduleExactAlarms = true;
    await phone.restoreAlarms();
  } else if (random.getBoolean(25)) {
    system.canScheduleExactAlarms = false;
    system.deleteAlarms();
    phone.killProcess();
    phone.checker.beginInterruption('stoppedOrRevoked');
  }
}

import { addSchedule, completeSessionAt, listTriggerTimes } from '../../../test/scheduling-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { openDueSession } from './due-session';
import { handleAppForeground, handleAppLaunch, handleNotificationEvent } from './lifecycle';
import {
  getNotificationStatus,
  openPermissionSettings,
  sendTestReminder,
} from './notification-status';
import { cancelAllNotifications, reconcileNotifications } from './reconcile-notifications';
import { deleteSchedule } from './schedules';
import { completeSession } from './sessions';

let dependencies;
let scheduler;
let schedule;
let createTrigger;

beforeEach(async () => {
  dependencies = createTestDependencies();
  scheduler = dependencies.notificationScheduler;
  schedule = await addSchedule(dependencies, '07:00');
  createTrigger = jest.spyOn(scheduler, 'createTrigger');
});

/** Sets the clock while the first trigger stays pending, as a delayed inexact alarm does. */
function delayFirstTrigger(localTime) {
  const [trigger] = scheduler.pendingTriggers;
  dependencies.clock.setLocalTime(localTime);
  scheduler.displayedNotifications = [];
  scheduler.pendingTriggers.unshift(trigger);
}

test('plans the 60 soonest occurrences of all schedules', async () => {
  await addSchedule(dependencies, '21:00');

  const triggerTimes = listTriggerTimes(dependencies);

  expect(triggerTimes).toHaveLength(60);
  expect(triggerTimes.slice(0, 2)).toEqual(['2027-01-08T07:00Z', '2027-01-08T21:00Z']);
  expect(triggerTimes.at(-1)).toBe('2027-02-06T21:00Z');
});

test('a second reconciliation changes nothing', async () => {
  await handleAppForeground(dependencies);

  expect(createTrigger).not.toHaveBeenCalled();
  expect(scheduler.pendingTriggers).toHaveLength(60);
});

test('a launch creates every trigger anew', async () => {
  await handleAppLaunch(dependencies);

  expect(createTrigger).toHaveBeenCalledTimes(60);
});

test('a changed permission creates every trigger anew', async () => {
  scheduler.permissions.exactAlarms = 'denied';

  await handleAppForeground(dependencies);

  expect(createTrigger).toHaveBeenCalledTimes(60);
});

test('concurrent reconciliations after a delivery create one trigger', async () => {
  dependencies.clock.setLocalTime('2027-01-08T07:00');

  await Promise.all([
    handleNotificationEvent(dependencies, 'delivered'),
    handleAppForeground(dependencies),
  ]);

  expect(createTrigger).toHaveBeenCalledTimes(1);
});

test('a launch in progress does not recreate the triggers of a deleted schedule', async () => {
  await Promise.all([handleAppLaunch(dependencies), deleteSchedule(dependencies, schedule.id)]);

  expect(scheduler.pendingTriggers).toEqual([]);
});

test("after a move from Berlin to London, the next 07:00 is London's", async () => {
  dependencies.clock.setLocalTime('2027-01-08T21:00', 'Europe/Berlin');
  await handleAppForeground(dependencies);
  expect(listTriggerTimes(dependencies)[0]).toBe('2027-01-09T06:00Z');

  dependencies.clock.setLocalTime('2027-01-08T22:00', 'Europe/London');
  await handleAppForeground(dependencies);

  expect(listTriggerTimes(dependencies)[0]).toBe('2027-01-09T07:00Z');
});

test('a completed occurrence gets no second trigger after westward travel', async () => {
  await completeSessionAt(dependencies, '2027-01-08T07:00');

  dependencies.clock.setLocalTime('2027-01-08T05:00', 'America/New_York');
  await reconcileNotifications(dependencies);

  expect(listTriggerTimes(dependencies)[0]).toBe('2027-01-09T12:00Z');
});

test("keeps the due occurrence's overdue trigger", async () => {
  delayFirstTrigger('2027-01-08T07:20');

  await handleAppLaunch(dependencies);

  expect(listTriggerTimes(dependencies)[0]).toBe('2027-01-08T07:00Z');
});

test('cancels an overdue trigger when its session ends', async () => {
  delayFirstTrigger('2027-01-08T07:20');
  const session = await openDueSession(dependencies);

  await completeSession(dependencies, session.id, 'affirm');

  expect(listTriggerTimes(dependencies)[0]).toBe('2027-01-09T07:00Z');
});

test('leaves a pending test reminder alone', async () => {
  await sendTestReminder(dependencies);

  await deleteSchedule(dependencies, schedule.id);

  expect(scheduler.pendingTriggers).toMatchObject([{ title: 'Your reminders are working' }]);
});

test('leaves a displayed test reminder alone', async () => {
  await sendTestReminder(dependencies);
  dependencies.clock.advanceTime({ seconds: 5 });

  await handleNotificationEvent(dependencies, 'delivered');

  expect(scheduler.displayedNotifications).toMatchObject([{ title: 'Your reminders are working' }]);
});

describe('when the system rejects one trigger of a new schedule', () => {
  beforeEach(async () => {
    scheduler.shouldRejectTrigger = ({ timestamp }) =>
      timestamp === Date.parse('2027-01-08T09:00Z');
    await addSchedule(dependencies, '09:00');
  });

  test('the other triggers are created', () => {
    expect(scheduler.pendingTriggers).toHaveLength(59);
  });

  test('the status reports the failure', async () => {
    expect(await getNotificationStatus(dependencies)).toMatchObject({ hasTriggerFailure: true });
  });

  test('the next reconciliation repairs the failure', async () => {
    scheduler.shouldRejectTrigger = () => false;

    await reconcileNotifications(dependencies);

    expect(listTriggerTimes(dependencies)[1]).toBe('2027-01-08T09:00Z');
    expect(await getNotificationStatus(dependencies)).toMatchObject({ hasTriggerFailure: false });
  });
});

test('a failure to read the triggers is reported in the status, not by the save', async () => {
  jest.spyOn(scheduler, 'listTriggers').mockRejectedValue(new Error('Room is unavailable'));

  await addSchedule(dependencies, '09:00');

  expect(await getNotificationStatus(dependencies)).toMatchObject({ hasTriggerFailure: true });
});

test('granting the permission creates the triggers that iOS rejected without it', async () => {
  scheduler.permissions.notifications = 'denied';
  scheduler.shouldRejectTrigger = () => scheduler.permissions.notifications === 'denied';
  await addSchedule(dependencies, '06:30');

  await openPermissionSettings(dependencies, 'notifications');

  expect(listTriggerTimes(dependencies)[0]).toBe('2027-01-08T06:30Z');
});

test('cancelling everything waits for a reconciliation in progress', async () => {
  dependencies.clock.setLocalTime('2027-01-08T07:00');

  await Promise.all([handleAppLaunch(dependencies), cancelAllNotifications(dependencies)]);

  expect(scheduler).toMatchObject({ pendingTriggers: [], displayedNotifications: [] });
});

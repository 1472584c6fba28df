import {
  addSchedule,
  completeSessionAt,
  describeSessions,
  listTriggerTimes,
  openSessionAt,
} from '../../../test/scheduling-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { openDueSession } from './due-session';
import { handleAppLaunch, handleNotificationEvent } from './lifecycle';
import { recordMissedSessions } from './missed-sessions';
import { getPromptOverview } from './next-prompt';
import { pauseReminders } from './pause';
import { setScheduleEnabled } from './schedules';
import { snoozeDuePrompt } from './snooze';

let dependencies;

beforeEach(async () => {
  dependencies = createTestDependencies();
  await addSchedule(dependencies, '07:00');
  dependencies.clock.setLocalTime('2027-01-08T07:02');
});

test('the snooze action replaces the notification with a trigger 15 minutes later', async () => {
  await handleNotificationEvent(dependencies, 'snoozePressed');

  expect(dependencies.notificationScheduler.displayedNotifications).toEqual([]);
  expect(listTriggerTimes(dependencies).slice(0, 2)).toEqual([
    '2027-01-08T07:17Z',
    '2027-01-09T07:00Z',
  ]);
});

test.each([
  ['2027-01-08T07:16', []],
  ['2027-01-08T07:17', ['2027-01-08 07:00 open']],
])('at %s, a prompt that was snoozed at 07:02 opens %j', async (localTime, expectedSessions) => {
  await snoozeDuePrompt(dependencies);
  await recordMissedSessions(dependencies);

  await openSessionAt(dependencies, localTime);

  expect(await describeSessions(dependencies)).toEqual(expectedSessions);
});

describe('a prompt that is snoozed while its session is open', () => {
  let scheduleId;

  beforeEach(async () => {
    ({ scheduleId } = await openDueSession(dependencies));
    await snoozeDuePrompt(dependencies);
  });

  test.each([
    ['2027-01-08T07:16', []],
    ['2027-01-08T07:17', ['2027-01-08 07:00 open']],
  ])('at %s opens %j', async (localTime, expectedSessions) => {
    await openSessionAt(dependencies, localTime);

    expect(await describeSessions(dependencies)).toEqual(expectedSessions);
  });

  test('does not reopen during a pause', async () => {
    await pauseReminders(dependencies, 'untilTomorrow');

    expect(await openSessionAt(dependencies, '2027-01-08T07:17')).toBeNull();
  });

  test('does not reopen after its schedule is disabled', async () => {
    await setScheduleEnabled(dependencies, scheduleId, false);

    expect(await openSessionAt(dependencies, '2027-01-08T07:17')).toBeNull();
  });

  test('does not reopen after a later occurrence has begun', async () => {
    await addSchedule(dependencies, '12:00');

    const session = await openSessionAt(dependencies, '2027-01-08T12:05');

    expect(session.scheduledFor).toBe('2027-01-08T12:00:00.000+00:00');
  });
});

test('a snooze ends on a whole second', async () => {
  dependencies.clock.setLocalTime('2027-01-08T07:02:03.700');

  await snoozeDuePrompt(dependencies);

  expect(listTriggerTimes(dependencies)[0]).toBe('2027-01-08T07:17:03.000Z');
});

test('a prompt can be snoozed a second time', async () => {
  await snoozeDuePrompt(dependencies);
  dependencies.clock.setLocalTime('2027-01-08T07:20');

  await snoozeDuePrompt(dependencies);

  expect(listTriggerTimes(dependencies)[0]).toBe('2027-01-08T07:35Z');
});

test('a new process recreates the trigger of a snooze', async () => {
  await snoozeDuePrompt(dependencies);
  const restartedDependencies = createTestDependencies(dependencies.databaseStorage);
  restartedDependencies.clock.setLocalTime('2027-01-08T07:05');

  await handleAppLaunch(restartedDependencies);

  expect(listTriggerTimes(restartedDependencies)[0]).toBe('2027-01-08T07:17Z');
});

test('a snooze has no trigger when another occurrence comes first', async () => {
  await addSchedule(dependencies, '07:10');

  await snoozeDuePrompt(dependencies);

  expect(listTriggerTimes(dependencies).slice(0, 2)).toEqual([
    '2027-01-08T07:10Z',
    '2027-01-09T07:00Z',
  ]);
});

test('snoozing after completion adds no trigger', async () => {
  await completeSessionAt(dependencies, '2027-01-08T07:02');

  await snoozeDuePrompt(dependencies);

  expect(listTriggerTimes(dependencies)[0]).toBe('2027-01-09T07:00Z');
});

test('the snoozed prompt is the next prompt', async () => {
  await snoozeDuePrompt(dependencies);

  const { nextPrompt } = await getPromptOverview(dependencies);

  expect(nextPrompt.isSnoozed).toBe(true);
  expect(nextPrompt.promptTime.toISO()).toBe('2027-01-08T07:17:00.000+00:00');
});

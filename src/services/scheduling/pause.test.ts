import {
  addSchedule,
  describeSessions,
  listTriggerTimes,
  openSessionAt,
} from '../../../test/scheduling-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { openDueSession } from './due-session';
import { recordMissedSessions } from './missed-sessions';
import { getPromptOverview } from './next-prompt';
import { pauseReminders, resumeReminders } from './pause';

let dependencies;

beforeEach(async () => {
  dependencies = createTestDependencies();
  await addSchedule(dependencies, '07:00');
});

test.each([
  ['untilTomorrow', '2027-01-09T07:00Z'],
  ['oneWeek', '2027-01-15T07:00Z'],
])('a pause of %s makes %s the first trigger', async (duration, triggerTime) => {
  await pauseReminders(dependencies, duration);

  expect(listTriggerTimes(dependencies)[0]).toBe(triggerTime);
});

test('a pause until resumed leaves no trigger', async () => {
  await pauseReminders(dependencies, 'untilResumed');

  expect(listTriggerTimes(dependencies)).toEqual([]);
});

test('nothing is due during a pause', async () => {
  await pauseReminders(dependencies, 'untilTomorrow');

  expect(await openSessionAt(dependencies, '2027-01-08T07:00')).toBeNull();
});

test('a pause until tomorrow ends in time for a midnight prompt', async () => {
  await addSchedule(dependencies, '00:00');
  await pauseReminders(dependencies, 'untilTomorrow');

  await openSessionAt(dependencies, '2027-01-09T00:00');

  expect(await describeSessions(dependencies)).toEqual(['2027-01-09 00:00 open']);
});

test('only the occurrences before and after a pause are missed', async () => {
  dependencies.clock.setLocalTime('2027-01-08T20:00');
  await pauseReminders(dependencies, 'oneWeek');

  dependencies.clock.setLocalTime('2027-01-16T20:00');
  await recordMissedSessions(dependencies);

  expect(await describeSessions(dependencies)).toEqual([
    '2027-01-08 07:00 missed',
    '2027-01-16 07:00 missed',
  ]);
});

describe('after resuming at 08:00 two days later', () => {
  beforeEach(async () => {
    await pauseReminders(dependencies, 'untilResumed');
    dependencies.clock.setLocalTime('2027-01-10T08:00');
    await resumeReminders(dependencies);
  });

  test('nothing from the pause is due or missed', async () => {
    await recordMissedSessions(dependencies);
    await openDueSession(dependencies);

    expect(await describeSessions(dependencies)).toEqual([]);
  });

  test('the next occurrence has a trigger', () => {
    expect(listTriggerTimes(dependencies)[0]).toBe('2027-01-11T07:00Z');
  });
});

test('resuming after the pause has elapsed keeps the due prompt', async () => {
  await pauseReminders(dependencies, 'untilTomorrow');
  dependencies.clock.setLocalTime('2027-01-09T07:05');

  await resumeReminders(dependencies);

  expect(await openDueSession(dependencies)).toMatchObject({ localDate: '2027-01-09' });
});

test.each([
  ['2027-01-08T23:59', { pausedUntil: '2027-01-09T00:00:00.000Z' }],
  ['2027-01-09T00:00', null],
])('at %s, the overview reports the pause %j', async (localTime, pause) => {
  await pauseReminders(dependencies, 'untilTomorrow');

  dependencies.clock.setLocalTime(localTime);

  expect(await getPromptOverview(dependencies)).toMatchObject({ pause });
});

import {
  addSchedule,
  completeSessionAt,
  createScheduleInput,
  describeSessions,
  listTriggerTimes,
  openSessionAt,
} from '../../../test/scheduling-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { listSessions } from '../../database/session-repository';
import { openDueSession } from './due-session';
import { handleAppForeground } from './lifecycle';
import { recordMissedSessions } from './missed-sessions';
import { saveSchedule } from './schedules';

let dependencies;
let schedule;

beforeEach(async () => {
  dependencies = createTestDependencies();
  schedule = await addSchedule(dependencies, '07:00');
});

function foregroundAppAt(localTime, zone) {
  dependencies.clock.setLocalTime(localTime, zone);
  return handleAppForeground(dependencies);
}

test('a prompt under 12 hours old is not missed', async () => {
  await foregroundAppAt('2027-01-08T18:59');

  expect(await describeSessions(dependencies)).toEqual([]);
});

test('a prompt 12 hours old is stored as missed, without a text', async () => {
  await foregroundAppAt('2027-01-08T19:00');

  expect(await listSessions(dependencies.userDatabase)).toMatchObject([
    { state: 'missed', scheduleId: schedule.id, localDate: '2027-01-08', textSnapshot: '' },
  ]);
});

test('recording twice stores each occurrence once', async () => {
  await foregroundAppAt('2027-01-09T20:00');

  await recordMissedSessions(dependencies);

  expect(await describeSessions(dependencies)).toEqual([
    '2027-01-08 07:00 missed',
    '2027-01-09 07:00 missed',
  ]);
});

test('an edit first records the misses of the previous time', async () => {
  dependencies.clock.setLocalTime('2027-01-08T20:00');

  await saveSchedule(dependencies, createScheduleInput('08:00'), schedule.id);

  expect(await describeSessions(dependencies)).toEqual(['2027-01-08 07:00 missed']);
});

test('an occurrence gets no second session when its first has an unrelated localDate', async () => {
  await completeSessionAt(dependencies, '2027-01-08T07:00');
  await dependencies.userDatabase.execute("UPDATE sessions SET local_date = '2020-01-01'");

  await openDueSession(dependencies);
  await foregroundAppAt('2027-01-08T20:00');

  expect(await describeSessions(dependencies)).toEqual(['2020-01-01 07:00 completed']);
});

test('a clock set ten years ahead records 30 days', async () => {
  await foregroundAppAt('2037-01-08T20:00');

  expect(await describeSessions(dependencies)).toHaveLength(30);
});

describe('after a clock that was ten days ahead is corrected', () => {
  beforeEach(async () => {
    await foregroundAppAt('2027-01-18T08:00');
    await openDueSession(dependencies);
    await foregroundAppAt('2027-01-08T06:30');
  });

  test('the next occurrence has a trigger', () => {
    expect(listTriggerTimes(dependencies)[0]).toBe('2027-01-08T07:00Z');
  });

  test('the session that was opened in the future does not resume', async () => {
    expect(await openDueSession(dependencies)).toBeNull();
  });

  test('an occurrence that was recorded as missed still prompts', async () => {
    const session = await openSessionAt(dependencies, '2027-01-08T07:00');

    expect(session).toMatchObject({ state: 'open', localDate: '2027-01-08' });
  });
});

test('a miss that was recorded in a zone further east does not silence the local prompt', async () => {
  await foregroundAppAt('2027-01-09T20:00', 'Pacific/Kiritimati');
  await foregroundAppAt('2027-01-09T06:30', 'Europe/London');

  const session = await openSessionAt(dependencies, '2027-01-09T07:00');

  expect(session).toMatchObject({ state: 'open', localDate: '2027-01-09' });
});

test('westward travel does not revive a miss whose new local time has also passed', async () => {
  await foregroundAppAt('2027-01-08T20:00');

  await foregroundAppAt('2027-01-08T16:00', 'America/New_York');

  expect(await openDueSession(dependencies)).toBeNull();
});

describe('after the clock is set five years back', () => {
  beforeEach(async () => {
    await completeSessionAt(dependencies, '2027-01-08T07:00');
    await foregroundAppAt('2022-01-08T12:00');
  });

  test('nothing is due or missed', async () => {
    await openDueSession(dependencies);

    expect(await describeSessions(dependencies)).toEqual(['2027-01-08 07:00 completed']);
  });

  test('the next occurrence prompts', async () => {
    const session = await openSessionAt(dependencies, '2022-01-09T07:00');

    expect(session).toMatchObject({ state: 'open', localDate: '2022-01-09' });
  });

  test('correcting the clock does not repeat the completed prompt', async () => {
    await foregroundAppAt('2027-01-08T07:10');

    expect(await openDueSession(dependencies)).toBeNull();
  });
});

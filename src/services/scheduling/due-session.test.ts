import {
  addPrayer,
  addSchedule,
  completeSessionAt,
  describeSessions,
  openSessionAt,
} from '../../../test/scheduling-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { openDueSession } from './due-session';
import { handleAppForeground, handleAppLaunch, handleNotificationEvent } from './lifecycle';
import { deleteSchedule } from './schedules';
import { completeSession, getSession } from './sessions';

let dependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
});

test.each([
  ['2027-01-08T06:59:59', []],
  ['2027-01-08T07:00:00', ['2027-01-08 07:00 open']],
  ['2027-01-08T18:59:59', ['2027-01-08 07:00 open']],
  ['2027-01-08T19:00:00', []],
])('at %s, a 07:00 schedule opens %j', async (localTime, expectedSessions) => {
  await addSchedule(dependencies, '07:00');

  await openSessionAt(dependencies, localTime);

  expect(await describeSessions(dependencies)).toEqual(expectedSessions);
});

test('stores the title, the lines and the language of the text', async () => {
  await addSchedule(dependencies, '07:00', { textRef: await addPrayer(dependencies) });

  expect(await openSessionAt(dependencies, '2027-01-08T07:00')).toMatchObject({
    titleSnapshot: 'Por Ana',
    textSnapshot: 'Señor,\ncuídala.',
    localeSnapshot: 'es-ES',
  });
});

test('opens Psalm 118:24 when the text of the schedule is unavailable', async () => {
  await addSchedule(dependencies, '07:00', { textRef: { kind: 'library', id: 'XYZ-1-1' } });

  const session = await openSessionAt(dependencies, '2027-01-08T07:00');

  expect(session.titleSnapshot).toBe('Psalm 118:24');
});

test('concurrent calls open one session', async () => {
  await addSchedule(dependencies, '07:00');
  dependencies.clock.setLocalTime('2027-01-08T07:00');

  await Promise.all([openDueSession(dependencies), openDueSession(dependencies)]);

  expect(await describeSessions(dependencies)).toEqual(['2027-01-08 07:00 open']);
});

describe('with 12:00 and 15:00, and the phone off until 15:10', () => {
  let laterSchedule;

  beforeEach(async () => {
    await addSchedule(dependencies, '12:00', { name: 'Sext' });
    laterSchedule = await addSchedule(dependencies, '15:00', { name: 'None' });
    dependencies.clock.setLocalTime('2027-01-08T15:10');
  });

  test('only 15:00 prompts', async () => {
    await completeSessionAt(dependencies, '2027-01-08T15:10');
    await openDueSession(dependencies);

    expect(await describeSessions(dependencies)).toEqual(['2027-01-08 15:00 completed']);
  });

  test('reconciliation removes the notification of 12:00', async () => {
    await handleNotificationEvent(dependencies, 'delivered');

    expect(dependencies.notificationScheduler.displayedNotifications).toMatchObject([
      { title: 'None · John 3:16' },
    ]);
  });

  test('deleting the 15:00 schedule does not make 12:00 due', async () => {
    await deleteSchedule(dependencies, laterSchedule.id);

    expect(await openDueSession(dependencies)).toBeNull();
  });
});

test('a launch notification that is replayed after completion opens nothing', async () => {
  await addSchedule(dependencies, '07:00');
  await completeSessionAt(dependencies, '2027-01-08T07:00');

  const restartedDependencies = createTestDependencies(dependencies.databaseStorage);
  restartedDependencies.clock.setLocalTime('2027-01-08T07:05');
  await handleAppLaunch(restartedDependencies);
  await handleNotificationEvent(restartedDependencies, 'pressed');

  expect(await openDueSession(restartedDependencies)).toBeNull();
  expect(await describeSessions(restartedDependencies)).toEqual(['2027-01-08 07:00 completed']);
});

describe('when 07:01 comes due while 07:00 is open', () => {
  let firstSession;

  beforeEach(async () => {
    await addSchedule(dependencies, '07:00');
    await addSchedule(dependencies, '07:01');
    firstSession = await openSessionAt(dependencies, '2027-01-08T07:00');
    dependencies.clock.setLocalTime('2027-01-08T07:01');
    await handleAppForeground(dependencies);
  });

  test('the first session is undisturbed', async () => {
    expect(await openDueSession(dependencies)).toEqual(firstSession);
  });

  test('the second session follows the first', async () => {
    await completeSession(dependencies, firstSession.id, 'voice');

    await openDueSession(dependencies);

    expect(await describeSessions(dependencies)).toEqual([
      '2027-01-08 07:00 completed',
      '2027-01-08 07:01 open',
    ]);
  });
});

test('an open session resumes in a new process', async () => {
  await addSchedule(dependencies, '07:00');
  const session = await openSessionAt(dependencies, '2027-01-08T09:00');

  const restartedDependencies = createTestDependencies(dependencies.databaseStorage);

  expect(await openSessionAt(restartedDependencies, '2027-01-08T20:59')).toEqual(session);
});

test('a session that has been open for 12 hours becomes missed, without its text', async () => {
  await addSchedule(dependencies, '07:00');
  const { id } = await openSessionAt(dependencies, '2027-01-08T09:00');

  await openSessionAt(dependencies, '2027-01-08T21:00');

  expect(await getSession(dependencies, id)).toMatchObject({
    state: 'missed',
    titleSnapshot: '',
    textSnapshot: '',
  });
});

test('a prompt that was completed in Berlin is not due again in London', async () => {
  dependencies.clock.setLocalTime('2027-01-08T06:00', 'Europe/Berlin');
  await addSchedule(dependencies, '07:00');
  await completeSessionAt(dependencies, '2027-01-08T07:00');

  dependencies.clock.setLocalTime('2027-01-08T07:00', 'Europe/London');

  expect(await openDueSession(dependencies)).toBeNull();
});

test('no query scans the sessions table', async () => {
  await addSchedule(dependencies, '07:00');
  const { userDatabase } = dependencies;
  const planSteps = [];
  const explainingTransaction = {
    async execute(sql, parameters) {
      const rows = await userDatabase.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      planSteps.push(...rows.map(({ detail }) => detail));
      return userDatabase.execute(sql, parameters);
    },
  };
  dependencies.userDatabase = { runTransaction: (task) => task(explainingTransaction) };

  await openSessionAt(dependencies, '2027-01-08T07:00');

  expect(planSteps).toContain(
    'SEARCH sessions USING INDEX sessions_by_state (state=? AND local_date>?)',
  );
  expect(planSteps.filter((step) => step.startsWith('SCAN sessions'))).toEqual([]);
});

import { addSchedule, describeSessions, openSessionAt } from '../../../test/scheduling-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { listCompletedDates } from '../../database/session-repository';
import { openDueSession } from './due-session';
import { reconcileNotifications } from './reconcile-notifications';
import { completeSession, getSession, skipSession } from './sessions';

let dependencies;
let session;

beforeEach(async () => {
  dependencies = createTestDependencies();
  await addSchedule(dependencies, '23:59', { weekdays: [1] });
  session = await openSessionAt(dependencies, '2027-01-12T00:05');
  dependencies.clock.setLocalTime('2027-01-12T00:10');
});

test('completion stores the method and the time', async () => {
  await completeSession(dependencies, session.id, 'voice');

  expect(await getSession(dependencies, session.id)).toMatchObject({
    state: 'completed',
    method: 'voice',
    completedAt: '2027-01-12T00:10:00.000+00:00',
  });
});

test("Monday's 23:59 prompt that is completed at 00:10 belongs to Monday", async () => {
  await completeSession(dependencies, session.id, 'affirm');

  const dates = await listCompletedDates(dependencies.userDatabase, '2027-01-01', '2027-01-31');

  expect(dates).toEqual(['2027-01-11']);
});

test('voice and affirm together complete the session once', async () => {
  const results = await Promise.all([
    completeSession(dependencies, session.id, 'voice'),
    completeSession(dependencies, session.id, 'affirm'),
  ]);

  expect(results).toEqual([true, false]);
  expect(await getSession(dependencies, session.id)).toMatchObject({ method: 'voice' });
});

test('a skipped occurrence is not due again', async () => {
  await skipSession(dependencies, session.id);

  expect(await openDueSession(dependencies)).toBeNull();
  expect(await describeSessions(dependencies)).toEqual(['2027-01-11 23:59 skipped']);
});

test('skipping leaves a completed session unchanged', async () => {
  await completeSession(dependencies, session.id, 'voice');

  await skipSession(dependencies, session.id);

  expect(await describeSessions(dependencies)).toEqual(['2027-01-11 23:59 completed']);
});

test('the notification stays while its session is open', async () => {
  await reconcileNotifications(dependencies);

  expect(dependencies.notificationScheduler.displayedNotifications).toHaveLength(1);
});

test.each([
  ['completed', () => completeSession(dependencies, session.id, 'affirm')],
  ['skipped', () => skipSession(dependencies, session.id)],
])('the notification disappears when its session is %s', async (_state, endSession) => {
  await endSession();

  expect(dependencies.notificationScheduler.displayedNotifications).toEqual([]);
});

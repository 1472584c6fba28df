import {
  addFavouritePassages,
  addPrayer,
  addSchedule,
  completeSessionAt,
  describeSessions,
  openSessionAt,
} from '../../../test/scheduling-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { listSessions } from '../../database/session-repository';
import { openPrayNowSession, openSnapshotSession, openTextSession } from './pray-now';
import { completeSession } from './sessions';

let dependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
});

test('opens Psalm 118:24 on a fresh install', async () => {
  expect(await openPrayNowSession(dependencies)).toMatchObject({
    titleSnapshot: 'Psalm 118:24',
    scheduleId: null,
    scheduledFor: null,
    localDate: '2027-01-08',
  });
});

test('opens the current favourite when no prompt is scheduled', async () => {
  await addFavouritePassages(dependencies, ['PSA-23-1']);

  expect(await openPrayNowSession(dependencies)).toMatchObject({ titleSnapshot: 'Psalm 23:1' });
});

test("prefers the next prompt's text to the current favourite", async () => {
  await addFavouritePassages(dependencies, ['PSA-23-1']);
  await addSchedule(dependencies, '05:00', { textRef: { kind: 'library', id: 'PSA-4-8' } });
  await addSchedule(dependencies, '07:00');

  expect(await openPrayNowSession(dependencies)).toMatchObject({ titleSnapshot: 'John 3:16' });
});

test('completes no occurrence', async () => {
  await addSchedule(dependencies, '07:00');
  const session = await openPrayNowSession(dependencies);
  await completeSession(dependencies, session.id, 'affirm');

  await openSessionAt(dependencies, '2027-01-08T07:00');

  expect(await describeSessions(dependencies)).toEqual([
    '2027-01-08 unscheduled completed',
    '2027-01-08 07:00 open',
  ]);
});

test('a double tap opens one session', async () => {
  await Promise.all([openPrayNowSession(dependencies), openPrayNowSession(dependencies)]);

  expect(await describeSessions(dependencies)).toEqual(['2027-01-08 unscheduled open']);
});

test('opening another text skips the unscheduled session that was left open', async () => {
  await openPrayNowSession(dependencies);

  await openTextSession(dependencies, { kind: 'library', id: 'JHN-11-35' });

  expect(await listSessions(dependencies.userDatabase)).toMatchObject([
    { titleSnapshot: 'Psalm 118:24', state: 'skipped' },
    { titleSnapshot: 'John 11:35', state: 'open' },
  ]);
});

test('does not reuse an unscheduled session that has expired', async () => {
  const textRef = { kind: 'library', id: 'JHN-11-35' };
  await openTextSession(dependencies, textRef);
  dependencies.clock.advanceTime({ hours: 13 });

  await openTextSession(dependencies, textRef);

  expect(await describeSessions(dependencies)).toEqual([
    '2027-01-08 unscheduled missed',
    '2027-01-08 unscheduled open',
  ]);
});

test('rejects an unavailable text', async () => {
  const result = openTextSession(dependencies, { kind: 'custom', id: 'absent' });

  await expect(result).rejects.toThrow('no custom text has the id absent');
});

test('"Pray this again" opens the words of a deleted prayer on the current date', async () => {
  await addSchedule(dependencies, '07:00', { textRef: await addPrayer(dependencies) });
  const pastSession = await completeSessionAt(dependencies, '2027-01-08T07:00');
  await dependencies.userDatabase.execute('DELETE FROM custom_prayers');
  dependencies.clock.setLocalTime('2027-01-09T06:00');

  expect(await openSnapshotSession(dependencies, pastSession)).toMatchObject({
    textSnapshot: 'Señor,\ncuídala.',
    localeSnapshot: 'es-ES',
    localDate: '2027-01-09',
    occurrenceKey: null,
  });
});

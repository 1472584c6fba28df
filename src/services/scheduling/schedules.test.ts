import {
  addPrayer,
  addSchedule,
  createScheduleInput,
  describeSessions,
  listTriggerTimes,
  openSessionAt,
} from '../../../test/scheduling-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { switchPrayerSchedulesToRotation } from '../../database/schedule-repository';
import { openDueSession } from './due-session';
import { handleAppForeground } from './lifecycle';
import {
  createStarterSchedules,
  deleteSchedule,
  listTitledSchedules,
  saveSchedule,
  setScheduleEnabled,
} from './schedules';

let dependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
});

async function addHourlySchedules() {
  for (let hour = 0; hour < 24; hour += 1) await addSchedule(dependencies, '00:00', { hour });
}

test('lists schedules by time of day, with the title of each text', async () => {
  await addSchedule(dependencies, '21:00', { textRef: { kind: 'rotate', id: null } });
  await addSchedule(dependencies, '07:00');
  await addSchedule(dependencies, '12:00', { textRef: await addPrayer(dependencies) });

  expect(await listTitledSchedules(dependencies)).toMatchObject([
    { hour: 7, textTitle: 'John 3:16' },
    { hour: 12, textTitle: 'Por Ana' },
    { hour: 21, textTitle: null },
  ]);
});

test('rejects invalid input and stores nothing', async () => {
  await expect(addSchedule(dependencies, '07:00', { weekdays: [] })).rejects.toThrow('noWeekday');

  expect(await listTitledSchedules(dependencies)).toEqual([]);
});

test('rejects the time of another schedule, even a disabled one on other weekdays', async () => {
  await addSchedule(dependencies, '07:00', { weekdays: [1], enabled: false });

  const result = addSchedule(dependencies, '07:00', { weekdays: [2] });

  await expect(result).rejects.toMatchObject({ code: 'duplicateTime' });
});

test('stores one schedule when the same input is saved twice concurrently', async () => {
  await Promise.allSettled([
    addSchedule(dependencies, '07:00'),
    addSchedule(dependencies, '07:00'),
  ]);

  expect(await listTitledSchedules(dependencies)).toHaveLength(1);
});

test('rejects a 25th schedule', async () => {
  await addHourlySchedules();

  await expect(addSchedule(dependencies, '07:30')).rejects.toMatchObject({
    code: 'tooManySchedules',
  });
});

test('edits a schedule when 24 exist', async () => {
  await addHourlySchedules();
  const [{ id }] = await listTitledSchedules(dependencies);

  const schedule = await saveSchedule(dependencies, createScheduleInput('07:30'), id);

  expect(schedule).toMatchObject({ id, hour: 7, minute: 30 });
});

test('rejects an edit of a deleted schedule', async () => {
  const { id } = await addSchedule(dependencies, '07:00');
  await deleteSchedule(dependencies, id);

  const result = saveSchedule(dependencies, createScheduleInput('08:00'), id);

  await expect(result).rejects.toMatchObject({ code: 'notFound' });
});

test.each([
  [{ minute: 5 }, '2027-01-08T06:30:00.000Z'],
  [{ weekdays: [5] }, '2027-01-08T06:30:00.000Z'],
  [
    { name: 'Lauds', sound: 'silent', textRef: { kind: 'rotate', id: null } },
    '2027-01-08T06:00:00.000Z',
  ],
])('an edit of %j at 06:30 gives the activeSince %s', async (changes, activeSince) => {
  const { id } = await addSchedule(dependencies, '07:00');
  dependencies.clock.setLocalTime('2027-01-08T06:30');

  await saveSchedule(dependencies, createScheduleInput('07:00', changes), id);

  expect(await listTitledSchedules(dependencies)).toMatchObject([{ ...changes, activeSince }]);
});

test('a 14:00 schedule that is saved at 15:00 is neither due nor missed that day', async () => {
  dependencies.clock.setLocalTime('2027-01-08T15:00');
  await addSchedule(dependencies, '14:00');

  await openDueSession(dependencies);
  dependencies.clock.setLocalTime('2027-01-09T08:00');
  await handleAppForeground(dependencies);

  expect(await describeSessions(dependencies)).toEqual([]);
});

describe('a 07:00 schedule that is disabled at 06:59', () => {
  let schedule;

  beforeEach(async () => {
    schedule = await addSchedule(dependencies, '07:00');
    dependencies.clock.setLocalTime('2027-01-08T06:59');
    await setScheduleEnabled(dependencies, schedule.id, false);
  });

  test('has no trigger', () => {
    expect(listTriggerTimes(dependencies)).toEqual([]);
  });

  test('has no trigger after an edit', async () => {
    await saveSchedule(dependencies, createScheduleInput('07:30', { enabled: false }), schedule.id);

    expect(listTriggerTimes(dependencies)).toEqual([]);
  });

  test('has no session, even after it is enabled on the next evening', async () => {
    await openSessionAt(dependencies, '2027-01-08T07:00');
    dependencies.clock.setLocalTime('2027-01-09T18:00');
    await setScheduleEnabled(dependencies, schedule.id, true);
    await handleAppForeground(dependencies);
    await openDueSession(dependencies);

    expect(await describeSessions(dependencies)).toEqual([]);
  });
});

test('deleting a schedule cancels its triggers', async () => {
  const { id } = await addSchedule(dependencies, '07:00');

  await deleteSchedule(dependencies, id);

  expect(listTriggerTimes(dependencies)).toEqual([]);
});

test('a double tap on the starter creates morning, noon and night once', async () => {
  await Promise.all([createStarterSchedules(dependencies), createStarterSchedules(dependencies)]);

  expect(await listTitledSchedules(dependencies)).toMatchObject([
    { hour: 7, textRef: { collectionTag: 'morning' } },
    { hour: 12, textRef: { collectionTag: 'midday' } },
    { hour: 21, textRef: { collectionTag: 'night' } },
  ]);
});

test('switches only the schedules of a deleted prayer to rotation', async () => {
  const textRef = await addPrayer(dependencies);
  await addSchedule(dependencies, '07:00', { textRef });
  await addSchedule(dependencies, '08:00');

  await switchPrayerSchedulesToRotation(dependencies.userDatabase, textRef.id);

  expect(await listTitledSchedules(dependencies)).toMatchObject([
    { textRef: { kind: 'rotate', id: null } },
    { textRef: { kind: 'library', id: 'JHN-3-16' } },
  ]);
});

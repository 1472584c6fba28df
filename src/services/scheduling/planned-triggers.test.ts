import { addPrayer, addSchedule } from '../../../test/scheduling-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { reconcileNotifications } from './reconcile-notifications';

let dependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
});

async function getFirstTrigger(overrides) {
  await addSchedule(dependencies, '07:00', overrides);
  return dependencies.notificationScheduler.pendingTriggers[0];
}

function listRenewalIndexes() {
  return dependencies.notificationScheduler.pendingTriggers.flatMap(({ body }, index) =>
    body.includes('open Verse Prayer so that your reminders continue') ? [index] : [],
  );
}

test('a fixed passage shows its reference and opening words', async () => {
  expect(await getFirstTrigger({ textRef: { kind: 'library', id: 'PSA-118-24' } })).toMatchObject({
    title: 'Psalm 118:24',
    body: 'This is the day that the LORD has made; we will rejoice…',
  });
});

test('a short passage is shown whole', async () => {
  const trigger = await getFirstTrigger({ textRef: { kind: 'library', id: 'JHN-11-35' } });

  expect(trigger.body).toBe('Jesus wept.');
});

test("a trigger has its schedule's name and sound", async () => {
  expect(await getFirstTrigger({ name: 'Lauds', sound: 'silent' })).toMatchObject({
    title: 'Lauds · John 3:16',
    sound: 'silent',
  });
});

test('a custom prayer shows none of its title or words', async () => {
  expect(await getFirstTrigger({ textRef: await addPrayer(dependencies) })).toMatchObject({
    title: 'A time to pray',
    body: 'The words are ready when you are.',
  });
});

test.each([
  { kind: 'rotate', id: null },
  { kind: 'rotate', id: null, collectionTag: 'morning' },
  { kind: 'library', id: 'XYZ-1-1' },
])('the text %j shows "A time to pray"', async (textRef) => {
  expect(await getFirstTrigger({ textRef })).toMatchObject({ title: 'A time to pray' });
});

test('a trigger is created when the library cannot be read', async () => {
  dependencies.libraryDatabase = { execute: () => Promise.reject(new Error('SQLITE_CANTOPEN')) };

  expect(await getFirstTrigger()).toMatchObject({ title: 'A time to pray' });
});

test('on iOS, only the last trigger asks to open the app', async () => {
  dependencies.notificationScheduler.reportsBackgroundDelivery = false;

  await addSchedule(dependencies, '07:00');

  expect(listRenewalIndexes()).toEqual([59]);
});

test('on iOS, the request to open the app moves with the window', async () => {
  dependencies.notificationScheduler.reportsBackgroundDelivery = false;
  await addSchedule(dependencies, '07:00');

  dependencies.clock.advanceTime({ days: 3 });
  await reconcileNotifications(dependencies);

  expect(listRenewalIndexes()).toEqual([59]);
});

test('on Android, no trigger asks to open the app', async () => {
  await addSchedule(dependencies, '07:00');

  expect(listRenewalIndexes()).toEqual([]);
});

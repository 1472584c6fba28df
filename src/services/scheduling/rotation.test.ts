import {
  addFavouritePassages,
  addSchedule,
  completeSessionAt,
  createScheduleInput,
  describeSessions,
  openSessionAt,
} from '../../../test/scheduling-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { listSchedules } from '../../database/schedule-repository';
import { listCollectionPassageIds } from '../scripture';
import { updateSettings } from '../settings';
import { getPromptOverview } from './next-prompt';
import { openPrayNowSession, openTextSession } from './pray-now';
import { deleteSchedule, saveSchedule } from './schedules';
import { completeSession, skipSession } from './sessions';

let dependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
});

async function completePrayNow() {
  const session = await openPrayNowSession(dependencies);
  await completeSession(dependencies, session.id, 'affirm');
  return session.textRef.id;
}

async function getNextTextId() {
  return (await getPromptOverview(dependencies)).text.textRef.id;
}

describe('favourites', () => {
  beforeEach(async () => {
    await addFavouritePassages(dependencies, ['PSA-23-1', 'JHN-3-16', 'PSA-4-8']);
    await addSchedule(dependencies, '07:00', { textRef: { kind: 'rotate', id: null } });
  });

  async function removeFavourite(passageId, rotateIndex) {
    await dependencies.userDatabase.execute('DELETE FROM favourites WHERE text_id = ?', [
      passageId,
    ]);
    await updateSettings(dependencies, { rotateIndex });
  }

  test('rotate in the order of addition and wrap around', async () => {
    const passageIds = [];
    for (let count = 0; count < 4; count += 1) passageIds.push(await completePrayNow());

    expect(passageIds).toEqual(['PSA-23-1', 'JHN-3-16', 'PSA-4-8', 'PSA-23-1']);
  });

  test('advance once when a scheduled session is completed twice', async () => {
    const session = await completeSessionAt(dependencies, '2027-01-08T07:00');

    await completeSession(dependencies, session.id, 'voice');

    expect(await getNextTextId()).toBe('JHN-3-16');
  });

  test('do not advance when the session is skipped', async () => {
    const session = await openSessionAt(dependencies, '2027-01-08T07:00');

    await skipSession(dependencies, session.id);

    expect(await getNextTextId()).toBe('PSA-23-1');
  });

  test('do not advance when the same text is prayed outside the rotation', async () => {
    const session = await openTextSession(dependencies, { kind: 'library', id: 'PSA-23-1' });

    await completeSession(dependencies, session.id, 'affirm');

    expect(await getNextTextId()).toBe('PSA-23-1');
  });

  test('pass over an unavailable text without repeating its successor', async () => {
    await addFavouritePassages(dependencies, ['XYZ-1-1']);
    await updateSettings(dependencies, { rotateIndex: 3 });

    expect([await completePrayNow(), await completePrayNow()]).toEqual(['PSA-23-1', 'JHN-3-16']);
  });

  test.each([
    ['an earlier favourite', 'PSA-23-1', 0],
    ["the session's own favourite", 'JHN-3-16', 1],
  ])(
    'continue with the successor when %s is removed during a session',
    async (_description, passageId, rotateIndex) => {
      await completePrayNow();
      const session = await openPrayNowSession(dependencies);

      await removeFavourite(passageId, rotateIndex);
      await completeSession(dependencies, session.id, 'affirm');

      expect(await getNextTextId()).toBe('PSA-4-8');
    },
  );

  test('continue with a favourite that is added while the last one is open', async () => {
    await updateSettings(dependencies, { rotateIndex: 2 });
    const session = await openPrayNowSession(dependencies);

    await addFavouritePassages(dependencies, ['PHP-4-13']);
    await completeSession(dependencies, session.id, 'affirm');

    expect(await getNextTextId()).toBe('PHP-4-13');
  });

  test('leave the session open when the index cannot be stored', async () => {
    const session = await openPrayNowSession(dependencies);
    await dependencies.userDatabase.execute(
      "CREATE TRIGGER fail_write BEFORE INSERT ON settings BEGIN SELECT RAISE(ABORT, 'full'); END",
    );

    await expect(completeSession(dependencies, session.id, 'affirm')).rejects.toThrow('full');

    expect(await describeSessions(dependencies)).toEqual(['2027-01-08 unscheduled open']);
  });
});

test('a rotation without favourites opens Psalm 118:24', async () => {
  await addSchedule(dependencies, '07:00', { textRef: { kind: 'rotate', id: null } });

  const session = await openSessionAt(dependencies, '2027-01-08T07:00');

  expect(session).toMatchObject({ titleSnapshot: 'Psalm 118:24', rotationKind: null });
});

describe('a collection', () => {
  const textRef = { kind: 'rotate', id: null, collectionTag: 'morning' };
  let schedule;

  beforeEach(async () => {
    schedule = await addSchedule(dependencies, '07:00', { textRef });
  });

  async function listCollectionIndexes() {
    const schedules = await listSchedules(dependencies.userDatabase);
    return schedules.map(({ collectionIndex }) => collectionIndex);
  }

  test('iterates over its passages and wraps around', async () => {
    const collectionIds = await listCollectionPassageIds(dependencies, 'morning');

    const passageIds = [];
    while (passageIds.length <= collectionIds.length) passageIds.push(await completePrayNow());

    expect(passageIds).toEqual([...collectionIds, collectionIds[0]]);
  });

  test('has a separate index in each schedule', async () => {
    await addSchedule(dependencies, '09:00', { textRef });

    await completeSessionAt(dependencies, '2027-01-08T07:00');

    expect(await listCollectionIndexes()).toEqual([1, 0]);
  });

  test.each([
    ['morning', 1],
    ['night', 0],
  ])('that is saved as %s after one completion has the index %i', async (collectionTag, index) => {
    await completePrayNow();

    const input = createScheduleInput('08:00', { textRef: { ...textRef, collectionTag } });
    await saveSchedule(dependencies, input, schedule.id);

    expect(await listCollectionIndexes()).toEqual([index]);
  });

  test('does not prevent completion after its schedule is deleted', async () => {
    const session = await openSessionAt(dependencies, '2027-01-08T07:00');

    await deleteSchedule(dependencies, schedule.id);

    expect(await completeSession(dependencies, session.id, 'affirm')).toBe(true);
  });
});

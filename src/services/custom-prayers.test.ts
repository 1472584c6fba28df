import { runWithFaultAtEachStep } from '../../test/fault-injection';
import { createBackupText } from '../../test/seed-data';
import { createTestDependencies } from '../../test/test-dependencies';
import { listCustomPrayers } from '../database/custom-prayer-repository';
import { listFavourites } from '../database/favourite-repository';
import { listSchedules } from '../database/schedule-repository';
import { parseBackupFile } from '../domain/backup/backup-file';
import { restoreBackupFile } from './backup/restore';
import { deleteCustomPrayer, getPrayerPage, saveCustomPrayer } from './custom-prayers';
import { getSession } from './scheduling/sessions';

const INPUT = { title: 'Morning', body: 'Keep me today.', locale: 'en-GB' };
const PRAYER_REF = { kind: 'custom', id: 'prayer-1' };

const USED_PRAYER_DATA = {
  customPrayers: [{}],
  favourites: [{ textRef: PRAYER_REF }],
  schedules: [{ hour: 7, textRef: PRAYER_REF }, { hour: 8 }],
  sessions: [
    { textRef: PRAYER_REF, textSnapshot: 'Keep us.', completedAt: '2027-01-02T07:00:00Z' },
  ],
};

async function restoreSeedData(seedData) {
  const dependencies = createTestDependencies();
  await restoreBackupFile(dependencies, parseBackupFile(createBackupText(seedData)));
  return dependencies;
}

function restorePrayers(prayerCount) {
  return restoreSeedData({ customPrayers: Array(prayerCount).fill({}) });
}

async function listIdsByPage(dependencies, cursor = null) {
  const { previews, nextCursor } = await getPrayerPage(dependencies, cursor);
  const laterPages = nextCursor ? await listIdsByPage(dependencies, nextCursor) : [];
  return [previews.map(({ textRef }) => textRef.id), ...laterPages];
}

describe('saveCustomPrayer', () => {
  test('stores the normalized text', async () => {
    const dependencies = createTestDependencies();

    await saveCustomPrayer(dependencies, 'a', { ...INPUT, body: ' Sen\u0303or,\r\ngracias. ' });

    expect(await listCustomPrayers(dependencies.userDatabase)).toMatchObject([
      { id: 'a', body: 'Se\u00F1or,\ngracias.' },
    ]);
  });

  test('updates an existing prayer and keeps its creation time', async () => {
    const dependencies = await restorePrayers(1);

    await saveCustomPrayer(dependencies, 'prayer-1', INPUT);

    expect(await listCustomPrayers(dependencies.userDatabase)).toEqual([
      {
        ...INPUT,
        id: 'prayer-1',
        createdAt: '2027-01-01T12:00:00.000Z',
        updatedAt: '2027-01-08T06:00:00.000Z',
      },
    ]);
  });

  test('rejects a blank body', async () => {
    const save = saveCustomPrayer(createTestDependencies(), 'a', { ...INPUT, body: ' ' });

    await expect(save).rejects.toThrow('blank');
  });
});

describe('getPrayerPage', () => {
  test('lists the newest prayer first', async () => {
    const dependencies = await restorePrayers(1);
    await saveCustomPrayer(dependencies, 'newest', INPUT);

    expect(await listIdsByPage(dependencies)).toEqual([['newest', 'prayer-1']]);
  });

  test('ends the preview of a long prayer at a word', async () => {
    const body = 'Keep us in peace.\n'.repeat(20);
    const dependencies = await restoreSeedData({ customPrayers: [{ body }] });

    const { previews } = await getPrayerPage(dependencies, null);

    expect(previews[0].preview).toBe(`${'Keep us in peace. '.repeat(7)}Keep us in…`);
  });

  test.each([
    [0, [0]],
    [50, [50]],
    [51, [50, 1]],
    [120, [50, 50, 20]],
  ])('divides %i prayers into pages of %j', async (prayerCount, expectedSizes) => {
    const pages = await listIdsByPage(await restorePrayers(prayerCount));

    expect(pages.map((page) => page.length)).toEqual(expectedSizes);
  });

  test('repeats no prayer when another is added between two pages', async () => {
    const dependencies = await restorePrayers(51);
    const { nextCursor } = await getPrayerPage(dependencies, null);

    await saveCustomPrayer(dependencies, 'newest', INPUT);

    expect(await listIdsByPage(dependencies, nextCursor)).toEqual([['prayer-1']]);
  });
});

describe('deleteCustomPrayer', () => {
  async function deleteUsedPrayer() {
    const dependencies = await restoreSeedData(USED_PRAYER_DATA);
    await deleteCustomPrayer(dependencies, 'prayer-1');
    return dependencies;
  }

  test('removes the favourite of the prayer', async () => {
    const { userDatabase } = await deleteUsedPrayer();

    expect(await listFavourites(userDatabase)).toEqual([]);
  });

  test('switches only the schedules of the prayer to the rotation', async () => {
    const schedules = await listSchedules((await deleteUsedPrayer()).userDatabase);

    expect(schedules.map(({ textRef }) => textRef.kind)).toEqual(['rotate', 'library']);
  });

  test('keeps the text of past sessions', async () => {
    const session = await getSession(await deleteUsedPrayer(), 'session-1');

    expect(session.textSnapshot).toBe('Keep us.');
  });

  test('changes nothing when any step fails', async () => {
    const dependencies = await restoreSeedData(USED_PRAYER_DATA);
    const { userDatabase } = dependencies;

    const stepCount = await runWithFaultAtEachStep('error', async (fault) => {
      await deleteCustomPrayer(fault.wrapDependencies(dependencies), 'prayer-1').catch(() => {});
      if (!fault.hasOccurred) return;

      expect(await listCustomPrayers(userDatabase)).toHaveLength(1);
      expect(await listFavourites(userDatabase)).toHaveLength(1);
      expect((await listSchedules(userDatabase))[0].textRef).toEqual(PRAYER_REF);
    });

    expect(stepCount).toBeGreaterThan(5);
  });
});

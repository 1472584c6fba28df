import { createSampleBackupFile } from '../../../test/sample-data';
import { editMinimalExport, MINIMAL_EXPORT, restoreFileText } from '../../../test/storage-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { chooseBackupDirectory } from './automatic-backup';
import { exportData } from './export';
import { restoreBackupFile } from './restore';

let dependencies;

beforeEach(async () => {
  dependencies = createTestDependencies();
  await restoreFileText(dependencies, MINIMAL_EXPORT);
});

async function exportJson() {
  await exportData(dependencies);
  return JSON.parse(dependencies.fileTransfer.sharedFiles[0].text);
}

test('names the file by its local date and time', async () => {
  dependencies.clock.setLocalTime('2027-03-04T21:05', 'Asia/Tokyo');

  await exportData(dependencies);

  expect(dependencies.fileTransfer.sharedFiles[0].fileName).toBe(
    'verse-prayer-export-2027-03-04-2105.json',
  );
});

test('has exactly the seven top-level keys', async () => {
  expect(Object.keys(await exportJson())).toEqual([
    'version',
    'exportedAt',
    'customPrayers',
    'favourites',
    'schedules',
    'sessions',
    'settings',
  ]);
});

test('has every field of the minimal format', async () => {
  const { customPrayers, favourites, schedules, sessions } = JSON.parse(MINIMAL_EXPORT);

  expect(await exportJson()).toMatchObject({
    version: 1,
    exportedAt: '2027-01-08T06:00:00.000Z',
    customPrayers,
    favourites,
    schedules: [{ ...schedules[0], notificationIds: [] }],
    sessions,
  });
});

test('writes a collection as a rotation with a tag', async () => {
  const textRef = { kind: 'rotate', id: null, collectionTag: 'night' };
  await restoreFileText(dependencies, editMinimalExport('schedules.0.textRef', textRef));

  expect((await exportJson()).schedules[0].textRef).toEqual(textRef);
});

test('has every session of a history that spans several pages', async () => {
  const endTime = dependencies.clock.getCurrentTime();
  const file = await createSampleBackupFile(dependencies, { yearCount: 0.5, endTime });
  await restoreBackupFile(dependencies, file);

  expect((await exportJson()).sessions).toEqual(file.sessions);
});

test('has no device setting beyond the three of the format', async () => {
  dependencies.backupStorage.directoryToPick.bookmark = 'Ym9va21hcms=';
  await chooseBackupDirectory(dependencies);

  expect((await exportJson()).settings).toEqual({
    locale: 'en-GB',
    strictness: 'relaxed',
    ttsRate: 0.75,
    rotateIndex: 0,
    appearance: 'system',
    prayerTextSize: 'standard',
    backupEnabled: true,
    backupFolderUri: 'content://storage/Prayers',
    lastBackupAt: '2027-01-08T06:00:00.000Z',
  });
});

test("deletes the previous export's temporary copy", async () => {
  await exportData(dependencies);
  await exportData(dependencies);

  expect(dependencies.fileTransfer.temporaryFiles).toHaveLength(1);
});

describe('with more than 100 MB of data', () => {
  beforeEach(() =>
    dependencies.userDatabase.execute(
      'UPDATE sessions SET text_snapshot = hex(zeroblob(50000000))',
    ),
  );

  test('an export rejects with tooLarge', async () => {
    await expect(exportData(dependencies)).rejects.toMatchObject({ cause: { kind: 'tooLarge' } });
  });

  test('a backup reports tooLarge', async () => {
    expect(await chooseBackupDirectory(dependencies)).toBe('tooLarge');
  });
});

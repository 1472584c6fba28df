import { addPrayer, MINIMAL_EXPORT, restoreFileText } from '../../../test/storage-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { chooseBackupDirectory, writeBackupNow } from './automatic-backup';
import { deleteAllData } from './delete-all-data';

const FIRST_FILE_TIME = '2027-01-08-0600';

let dependencies;

beforeEach(async () => {
  dependencies = createTestDependencies();
  await addPrayer(dependencies, 'First');
  await chooseBackupDirectory(dependencies);
});

function listFileTimes() {
  return [...dependencies.backupStorage.files.keys()].map(
    (uri) => /\d{4}-\d\d-\d\d-\d{4}/.exec(uri)[0],
  );
}

function writeBackupAt(localTime) {
  dependencies.clock.setLocalTime(localTime);
  return writeBackupNow(dependencies);
}

async function writeDailyBackups(dayCount) {
  for (let index = 0; index < dayCount; index += 1) {
    dependencies.clock.advanceTime({ days: 1 });
    await writeBackupNow(dependencies);
  }
}

test('keeps only the newest file of a day', async () => {
  await writeBackupAt('2027-01-08T21:00');

  expect(listFileTimes()).toEqual(['2027-01-08-2100']);
});

test('keeps the last seven days that have a file, however old they are', async () => {
  await writeDailyBackups(6);
  await writeBackupAt('2027-06-01T06:00');

  expect(listFileTimes()).toEqual([
    '2027-01-09-0600',
    '2027-01-10-0600',
    '2027-01-11-0600',
    '2027-01-12-0600',
    '2027-01-13-0600',
    '2027-01-14-0600',
    '2027-06-01-0600',
  ]);
});

test('keeps the file just written when the clock was set back', async () => {
  await writeDailyBackups(7);
  await writeBackupAt('2001-01-01T06:00');

  expect(listFileTimes().slice(-2)).toEqual(['2027-01-15-0600', '2001-01-01-0600']);
});

test('expires a file with a future date in write order', async () => {
  await writeBackupAt('2040-01-01T06:00');
  await writeBackupAt('2027-01-09T06:00');
  await writeDailyBackups(6);

  expect(listFileTimes()[0]).toBe('2027-01-09-0600');
});

test('succeeds when an expired file cannot be deleted', async () => {
  dependencies.backupStorage.failure = 'deleteFailed';

  expect(await writeBackupAt('2027-01-08T07:00')).toBe('written');
});

test('retries a failed deletion at the next backup', async () => {
  dependencies.backupStorage.failure = 'deleteFailed';
  await writeBackupAt('2027-01-08T07:00');
  dependencies.backupStorage.failure = null;
  await writeBackupAt('2027-01-08T08:00');

  expect(listFileTimes()).toEqual(['2027-01-08-0800']);
});

test('never prunes the files of a previous installation', async () => {
  dependencies = { ...createTestDependencies(), backupStorage: dependencies.backupStorage };
  dependencies.clock.advanceTime({ hours: 1 });
  await chooseBackupDirectory(dependencies);
  await writeDailyBackups(8);

  expect(listFileTimes()).toContain(FIRST_FILE_TIME);
});

test('never prunes a file from before a restore', async () => {
  await restoreFileText(dependencies, MINIMAL_EXPORT);
  await writeDailyBackups(8);

  expect(listFileTimes()).toContain(FIRST_FILE_TIME);
});

test('never prunes a file whose write began before a restore', async () => {
  await Promise.all([
    writeBackupAt('2027-01-08T07:00'),
    restoreFileText(dependencies, MINIMAL_EXPORT),
  ]);
  await writeDailyBackups(8);

  expect(listFileTimes()).toContain('2027-01-08-0700');
});

test('never prunes a file from before Delete all', async () => {
  await deleteAllData(dependencies);
  dependencies.clock.advanceTime({ hours: 1 });
  await chooseBackupDirectory(dependencies);
  await writeDailyBackups(8);

  expect(listFileTimes()).toContain(FIRST_FILE_TIME);
});

test('never prunes a file in a previous directory', async () => {
  const otherDirectory = { uri: 'content://storage/Other', name: 'Other', bookmark: null };
  dependencies.backupStorage.directoryToPick = otherDirectory;
  dependencies.clock.advanceTime({ hours: 1 });
  await chooseBackupDirectory(dependencies);

  expect(listFileTimes()).toEqual([FIRST_FILE_TIME, '2027-01-08-0700']);
});

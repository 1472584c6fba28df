import { readdirSync, readFileSync } from 'node:fs';

import { FakeDatabaseStorage } from '../../../test/fakes/fake-database-storage';
import {
  getUserData,
  MINIMAL_EXPORT,
  setUpTemporaryDirectory,
} from '../../../test/storage-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { parseBackupFile } from '../../domain/backup/backup-file';
import { handleAppLaunch } from '../scheduling/lifecycle';
import { getSettings } from '../settings';
import { chooseBackupDirectory, writeBackupNow } from './automatic-backup';
import { deleteAllData } from './delete-all-data';
import { exportData } from './export';
import { recoverFromBackupFile, restoreBackupFile } from './restore';

const getTemporaryPath = setUpTemporaryDirectory();

let dependencies;

beforeEach(async () => {
  const userDatabasePath = getTemporaryPath('user.db');
  dependencies = createTestDependencies(new FakeDatabaseStorage({ userDatabasePath }));
  await restoreBackupFile(dependencies, parseBackupFile(MINIMAL_EXPORT));
});

function listFilesWithPrayerText() {
  return readdirSync(getTemporaryPath()).filter((fileName) =>
    /journey|tonight|maison/.test(readFileSync(getTemporaryPath(fileName), 'latin1')),
  );
}

test('leaves no prayer text in the bytes of the database or an archive', async () => {
  await recoverFromBackupFile(dependencies, parseBackupFile(MINIMAL_EXPORT));
  expect(listFilesWithPrayerText()).toEqual(['user.db', 'user.db.archive-0']);

  await deleteAllData(dependencies);
  await getSettings(dependencies);

  expect(listFilesWithPrayerText()).toEqual([]);
});

test('leaves the data and settings of a fresh install', async () => {
  const freshDependencies = createTestDependencies();
  await chooseBackupDirectory(dependencies);

  await deleteAllData(dependencies);

  expect(await getUserData(dependencies)).toEqual(await getUserData(freshDependencies));
  expect(await getSettings(dependencies)).toEqual(await getSettings(freshDependencies));
});

test('deletes the cached copy of an export', async () => {
  await exportData(dependencies);

  await deleteAllData(dependencies);

  expect(dependencies.fileTransfer.temporaryFiles).toEqual([]);
});

test('leaves no pending or displayed notification', async () => {
  const { clock, notificationScheduler } = dependencies;
  clock.setLocalTime('2027-01-08T23:59');
  expect(await notificationScheduler.listDisplayedIds()).toHaveLength(1);

  await deleteAllData(dependencies);

  expect(await notificationScheduler.listTriggers()).toEqual([]);
  expect(await notificationScheduler.listDisplayedIds()).toEqual([]);
});

test('leaves no trigger from a reconciliation in progress', async () => {
  const { notificationScheduler } = dependencies;
  let deletion;
  jest.spyOn(notificationScheduler, 'createTrigger').mockImplementationOnce(async () => {
    deletion = deleteAllData(dependencies);
  });

  await handleAppLaunch(dependencies);
  await deletion;

  expect(notificationScheduler.pendingTriggers).toEqual([]);
});

test('leaves no setting from a backup in progress', async () => {
  await chooseBackupDirectory(dependencies);

  await Promise.all([writeBackupNow(dependencies), deleteAllData(dependencies)]);

  expect(await getSettings(dependencies)).toMatchObject({ backupDirectory: null });
});

test('keeps the backup files', async () => {
  await chooseBackupDirectory(dependencies);

  await deleteAllData(dependencies);

  expect(dependencies.backupStorage.files.size).toBe(1);
});

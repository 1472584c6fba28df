import { readFileSync, writeFileSync } from 'node:fs';

import { FakeDatabaseStorage } from '../../../test/fakes/fake-database-storage';
import {
  addPrayer,
  editMinimalExport,
  getUserData,
  MINIMAL_EXPORT,
  restoreFileText,
  setUpTemporaryDirectory,
} from '../../../test/storage-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { readDeviceSettings } from '../../database/settings-repository';
import { parseBackupFile } from '../../domain/backup/backup-file';
import { openDueSession } from '../scheduling/due-session';
import { recordMissedSessions } from '../scheduling/missed-sessions';
import { openPrayNowSession } from '../scheduling/pray-now';
import { createStarterSchedules } from '../scheduling/schedules';
import { completeSession } from '../scheduling/sessions';
import { searchLibrary } from '../search/search-library';
import { getSettings, updateDeviceSettings } from '../settings';
import { completeWelcome } from '../welcome';
import { chooseBackupDirectory } from './automatic-backup';
import { recoverFromBackupFile } from './restore';

const getTemporaryPath = setUpTemporaryDirectory();

let dependencies;

beforeEach(() => {
  const userDatabasePath = getTemporaryPath('user.db');
  dependencies = createTestDependencies(new FakeDatabaseStorage({ userDatabasePath }));
});

async function listPrayerTitles() {
  return (await getUserData(dependencies)).customPrayers.map(({ title }) => title);
}

test('replaces the existing prayers', async () => {
  await addPrayer(dependencies, 'Replaced');

  await restoreFileText(dependencies, MINIMAL_EXPORT);

  expect(await listPrayerTitles()).toEqual(['Before a journey', 'Prière du soir']);
});

test("leaves no replaced text in the database's bytes", async () => {
  await addPrayer(dependencies, 'zebedee');

  await restoreFileText(dependencies, MINIMAL_EXPORT);

  expect(readFileSync(getTemporaryPath('user.db')).includes('zebedee')).toBe(false);
});

test('replaces the prayers in the search index', async () => {
  await addPrayer(dependencies, 'Another journey');

  await restoreFileText(dependencies, MINIMAL_EXPORT);

  const { prayers } = await searchLibrary(dependencies, 'journey');
  expect(prayers.hits.map(({ title }) => title)).toEqual(['Before a journey']);
});

test("applies the file's preferences, and neither its backup settings nor Welcome", async () => {
  await restoreFileText(dependencies, editMinimalExport('settings.hasCompletedWelcome', true));

  expect(await getSettings(dependencies)).toMatchObject({
    strictness: 'relaxed',
    backupEnabled: false,
    lastBackupAt: null,
    hasCompletedWelcome: false,
  });
});

test("keeps this phone's backup settings and speech consent", async () => {
  await chooseBackupDirectory(dependencies);
  await updateDeviceSettings(dependencies, { hasSystemSpeechConsent: true });
  const deviceSettings = await readDeviceSettings(dependencies.userDatabase);

  await restoreFileText(dependencies, editMinimalExport('settings.backupEnabled', false));

  expect(await readDeviceSettings(dependencies.userDatabase)).toEqual(deviceSettings);
});

test("replaces the triggers with those of the file's schedules", async () => {
  await createStarterSchedules(dependencies);

  await restoreFileText(dependencies, MINIMAL_EXPORT);

  const triggers = await dependencies.notificationScheduler.listTriggers();
  const minutes = triggers.map(({ timestamp }) => new Date(timestamp).getUTCMinutes());
  expect(minutes).toEqual(Array(60).fill(59));
});

test('creates no session for the time between the export and the restore', async () => {
  await restoreFileText(dependencies, MINIMAL_EXPORT);

  await recordMissedSessions(dependencies);
  await openDueSession(dependencies);

  expect((await getUserData(dependencies)).sessions).toHaveLength(1);
});

test('does not resume a session that was left open weeks before the restore', async () => {
  await restoreFileText(dependencies, editMinimalExport('sessions.0.state', 'open'));

  expect(await openDueSession(dependencies)).toBeNull();
});

test('a session that was open before the restore cannot be completed into the new data', async () => {
  const session = await openPrayNowSession(dependencies);
  await restoreFileText(dependencies, MINIMAL_EXPORT);

  expect(await completeSession(dependencies, session.id, 'affirm')).toBe(false);
});

test("finishing Welcome keeps the file's language", async () => {
  await restoreFileText(dependencies, MINIMAL_EXPORT);

  await completeWelcome(dependencies);

  expect(await getSettings(dependencies)).toMatchObject({ locale: 'en-GB' });
});

describe('with a damaged database', () => {
  const DAMAGED_CONTENT = 'not a database'.repeat(100);

  beforeEach(() => writeFileSync(getTemporaryPath('user.db'), DAMAGED_CONTENT));

  test('recovery restores the file into a new database', async () => {
    await recoverFromBackupFile(dependencies, parseBackupFile(MINIMAL_EXPORT));

    expect(await listPrayerTitles()).toEqual(['Before a journey', 'Prière du soir']);
  });

  test('recovery does not return to Welcome', async () => {
    await recoverFromBackupFile(dependencies, parseBackupFile(MINIMAL_EXPORT));

    expect(await getSettings(dependencies)).toMatchObject({ hasCompletedWelcome: true });
  });

  test('a failed recovery leaves the damaged file in place', async () => {
    const file = parseBackupFile(MINIMAL_EXPORT);
    file.sessions.push(file.sessions[0]);

    await expect(recoverFromBackupFile(dependencies, file)).rejects.toThrow('UNIQUE');

    expect(readFileSync(getTemporaryPath('user.db'), 'utf8')).toBe(DAMAGED_CONTENT);
  });

  test('recovery archives the damaged file unchanged', async () => {
    await recoverFromBackupFile(dependencies, parseBackupFile(MINIMAL_EXPORT));

    expect(readFileSync(getTemporaryPath('user.db.archive-0'), 'utf8')).toBe(DAMAGED_CONTENT);
  });
});

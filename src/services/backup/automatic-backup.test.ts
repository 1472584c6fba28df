import { addSchedule, completeSessionAt, openSessionAt } from '../../../test/scheduling-helpers';
import { addPrayer, MINIMAL_EXPORT, restoreFileText } from '../../../test/storage-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { parseBackupFile } from '../../domain/backup/backup-file';
import { createDependencies } from '../dependencies';
import { recordMissedSessions } from '../scheduling/missed-sessions';
import { getSettings, updateDeviceSettings } from '../settings';
import {
  chooseBackupDirectory,
  disableBackup,
  writeBackupIfDue,
  writeBackupNow,
} from './automatic-backup';
import { getBackupStatus, shouldOfferBackup } from './backup-status';

let dependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
});

function listBackedUpTitles() {
  return [...dependencies.backupStorage.files.values()].map((fileText) =>
    parseBackupFile(fileText).customPrayers.map(({ title }) => title),
  );
}

describe('before a directory is chosen', () => {
  test('writes nothing', async () => {
    await addPrayer(dependencies, 'First');

    expect(await writeBackupIfDue(dependencies)).toBe('skipped');
  });

  test('stays off when the picker is cancelled', async () => {
    dependencies.backupStorage.directoryToPick = null;

    await chooseBackupDirectory(dependencies);

    expect(await getBackupStatus(dependencies)).toMatchObject({ isEnabled: false });
  });

  test('offers backup only after the first saved prayer', async () => {
    expect(await shouldOfferBackup(dependencies)).toBe(false);

    await addPrayer(dependencies, 'First');

    expect(await shouldOfferBackup(dependencies)).toBe(true);
  });

  test('does not repeat a dismissed offer', async () => {
    await updateDeviceSettings(dependencies, { hasOfferedBackup: true });
    await addPrayer(dependencies, 'First');

    expect(await shouldOfferBackup(dependencies)).toBe(false);
  });
});

describe('after a directory is chosen at 06:00', () => {
  beforeEach(async () => {
    await addPrayer(dependencies, 'First');
    await chooseBackupDirectory(dependencies);
    dependencies.clock.advanceTime({ minutes: 10 });
  });

  test('has written one dated file', () => {
    expect([...dependencies.backupStorage.files.keys()]).toEqual([
      expect.stringMatching(/Prayers\/verse-prayer-backup-2027-01-08-0600-\w{4}\.json$/),
    ]);
  });

  test('reports when a pending change will be written', async () => {
    await addPrayer(dependencies, 'Second');

    expect(await getBackupStatus(dependencies)).toEqual({
      isEnabled: true,
      directoryName: 'Prayers',
      lastBackupAt: '2027-01-08T06:00:00.000Z',
      nextBackupAt: '2027-01-08T07:00:00.000Z',
      isDue: false,
      failureKind: null,
    });
  });

  test('writes nothing within the hour', async () => {
    await addPrayer(dependencies, 'Second');
    dependencies.clock.setLocalTime('2027-01-08T06:59');

    expect(await writeBackupIfDue(dependencies)).toBe('skipped');
  });

  test('writes a change from within the hour once it ends, even after a restart', async () => {
    await addPrayer(dependencies, 'Second');
    dependencies.clock.setLocalTime('2027-01-08T07:00');

    await writeBackupIfDue(createDependencies(dependencies));

    expect(listBackedUpTitles()).toEqual([['First', 'Second']]);
  });

  test('writes nothing when the data is unchanged', async () => {
    dependencies.clock.advanceTime({ days: 3 });

    expect(await writeBackupIfDue(dependencies)).toBe('skipped');
  });

  test('writes within the hour on request', async () => {
    expect(await writeBackupNow(dependencies)).toBe('written');
  });

  test('writes once for concurrent calls', async () => {
    await addPrayer(dependencies, 'Second');
    dependencies.clock.advanceTime({ hours: 1 });

    const calls = [writeBackupIfDue(dependencies), writeBackupIfDue(dependencies)];

    expect(await Promise.all(calls)).toEqual(['written', 'skipped']);
  });

  test('keeps a change pending when it is made during a write', async () => {
    const { backupStorage } = dependencies;
    jest.spyOn(backupStorage, 'readFile').mockImplementationOnce(async (_directory, fileId) => {
      await addPrayer(dependencies, 'Second');
      return backupStorage.files.get(fileId);
    });

    await writeBackupNow(dependencies);

    expect((await getBackupStatus(dependencies)).nextBackupAt).toBe('2027-01-08T07:10:00.000Z');
  });

  test('treats a restore as a change', async () => {
    await restoreFileText(dependencies, MINIMAL_EXPORT);
    dependencies.clock.advanceTime({ hours: 1 });

    expect(await writeBackupIfDue(dependencies)).toBe('written');
  });

  test('continues after the clock is set back by years', async () => {
    dependencies.clock.setLocalTime('2020-01-01T00:00');
    await addPrayer(dependencies, 'Second');

    expect(await writeBackupIfDue(dependencies)).toBe('written');
  });

  test('writes nothing after backup is disabled', async () => {
    await disableBackup(dependencies);
    await addPrayer(dependencies, 'Second');
    dependencies.clock.advanceTime({ hours: 1 });

    expect(await writeBackupIfDue(dependencies)).toBe('skipped');
  });

  test('stores a renewed bookmark', async () => {
    const movedDirectory = { uri: 'file:///Moved/', name: 'Moved', bookmark: 'renewed' };
    jest.spyOn(dependencies.backupStorage, 'resolveDirectory').mockResolvedValue(movedDirectory);

    await writeBackupNow(dependencies);

    expect((await getSettings(dependencies)).backupDirectory).toEqual(movedDirectory);
  });
});

describe('when a Prompt opens a day after the last backup', () => {
  beforeEach(async () => {
    await addSchedule(dependencies, '07:00');
    await chooseBackupDirectory(dependencies);
    await openSessionAt(dependencies, '2027-01-09T07:00');
    await recordMissedSessions(dependencies);
  });

  test('writes nothing for the open and missed sessions', async () => {
    expect(await writeBackupIfDue(dependencies)).toBe('skipped');
  });

  test('writes the completion at once', async () => {
    await writeBackupIfDue(dependencies);

    await completeSessionAt(dependencies, '2027-01-09T07:01');

    expect(await writeBackupIfDue(dependencies)).toBe('written');
  });
});

describe.each([
  ['diskFull', 'writeFailed'],
  ['silentTruncation', 'writeFailed'],
  ['accessLost', 'accessLost'],
])('after the failure %s', (failure, expectedKind) => {
  beforeEach(async () => {
    await addPrayer(dependencies, 'First');
    await chooseBackupDirectory(dependencies);
    dependencies.clock.advanceTime({ hours: 1 });
    await addPrayer(dependencies, 'Second');
    dependencies.backupStorage.failure = failure;
    await writeBackupIfDue(dependencies);
    dependencies.backupStorage.failure = null;
  });

  test(`reports ${expectedKind}`, async () => {
    expect((await getBackupStatus(dependencies)).failureKind).toBe(expectedKind);
  });

  test('leaves the last good file and no partial one', () => {
    expect(listBackedUpTitles()).toEqual([['First']]);
  });

  test('retries on the next change', async () => {
    await addPrayer(dependencies, 'Third');

    expect(await writeBackupIfDue(dependencies)).toBe('written');
  });

  test('retries after five minutes without a change', async () => {
    dependencies.clock.advanceTime({ minutes: 4 });
    expect(await writeBackupIfDue(dependencies)).toBe('skipped');

    dependencies.clock.advanceTime({ minutes: 1 });
    expect(await writeBackupIfDue(dependencies)).toBe('written');
  });

  test('clears the failure when the directory is chosen again', async () => {
    await chooseBackupDirectory(dependencies);

    expect((await getBackupStatus(dependencies)).failureKind).toBeNull();
  });
});

import { FAULT_KINDS, runWithFaultAtEachStep } from '../../../test/fault-injection';
import {
  addPrayer,
  getExpectedUserData,
  getUserData,
  MINIMAL_EXPORT,
} from '../../../test/storage-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { parseBackupFile } from '../../domain/backup/backup-file';
import { createDependencies } from '../dependencies';
import { createStarterSchedules } from '../scheduling/schedules';
import { chooseBackupDirectory, writeBackupIfDue } from './automatic-backup';
import { createSnapshot } from './export';
import { recoverFromBackupFile, restoreBackupFile } from './restore';

/** Attempts the backup that replaces the only good file, then restarts the app. */
async function attemptSecondBackup(fault) {
  const dependencies = createTestDependencies();
  await addPrayer(dependencies, 'First');
  await chooseBackupDirectory(dependencies);
  const [previousText] = dependencies.backupStorage.files.values();
  dependencies.clock.advanceTime({ hours: 1 });
  await addPrayer(dependencies, 'Second');
  const snapshot = await createSnapshot(dependencies, dependencies.clock.getCurrentTime());

  await Promise.allSettled([writeBackupIfDue(fault.wrapDependencies(dependencies))]);

  return {
    dependencies: createDependencies(dependencies),
    completeTexts: [previousText, snapshot.fileText],
  };
}

describe.each(FAULT_KINDS)('with an injected %s at each step', (faultKind) => {
  test('a backup leaves a complete file', async () => {
    const stepCount = await runWithFaultAtEachStep(faultKind, async (fault) => {
      const { dependencies, completeTexts } = await attemptSecondBackup(fault);

      const fileTexts = [...dependencies.backupStorage.files.values()];
      expect(fileTexts.some((fileText) => completeTexts.includes(fileText))).toBe(true);
    });

    expect(stepCount).toBeGreaterThan(20);
  });

  test('a later backup writes the change', async () => {
    await runWithFaultAtEachStep(faultKind, async (fault) => {
      const { dependencies } = await attemptSecondBackup(fault);

      dependencies.clock.advanceTime({ minutes: 5 });
      await writeBackupIfDue(dependencies);

      const newestText = [...dependencies.backupStorage.files.values()].at(-1);
      expect(parseBackupFile(newestText).customPrayers).toHaveLength(2);
    });
  });

  test.each([
    ['restore', restoreBackupFile],
    ['recovery', recoverFromBackupFile],
  ])('a %s resolves with the whole file or rejects with no change', async (_name, restoreFile) => {
    const file = parseBackupFile(MINIMAL_EXPORT);

    const stepCount = await runWithFaultAtEachStep(faultKind, async (fault) => {
      const dependencies = createTestDependencies();
      await addPrayer(dependencies, 'Existing');
      await createStarterSchedules(dependencies);
      const previousData = await getUserData(dependencies);

      const [{ status }] = await Promise.allSettled([
        restoreFile(fault.wrapDependencies(dependencies), file),
      ]);

      expect(await getUserData(createDependencies(dependencies))).toEqual(
        status === 'fulfilled' ? getExpectedUserData(dependencies, file) : previousData,
      );
    });

    expect(stepCount).toBeGreaterThan(15);
  });
});

import { clearBackupRecords } from '../../database/backup-record-repository';
import { readDeviceSettings, writeDeviceSettings } from '../../database/settings-repository';
import { readDataRevision } from '../../database/user-data-repository';
import { BackupFileError } from '../../domain/backup/backup-file';
import type { BackupDirectory, BackupFailureKind } from '../../domain/backup/backup-state';
import { formatUtcTimestamp } from '../../domain/timestamps';
import type { Dependencies } from '../dependencies';
import { enqueueBackupTask } from './backup-queue';
import { getBackupStatus } from './backup-status';
import { writeBackupFile } from './write-backup-file';

/** `skipped`: nothing was due, backup is off, or the user cancelled the picker. */
export type BackupOutcome = 'written' | 'skipped' | BackupFailureKind;

async function recordFailure(
  { clock, userDatabase }: Dependencies,
  kind: BackupFailureKind,
): Promise<BackupFailureKind> {
  const backupFailure = {
    kind,
    failedAt: formatUtcTimestamp(clock.getCurrentTime()),
    revision: await readDataRevision(userDatabase),
  };
  // A full disk fails this write too. The revision then stays pending, and the next call retries.
  await writeDeviceSettings(userDatabase, { backupFailure }).catch(() => undefined);
  return kind;
}

async function attemptBackup(dependencies: Dependencies): Promise<BackupOutcome> {
  const { backupEnabled, backupDirectory } = await readDeviceSettings(dependencies.userDatabase);
  if (!backupEnabled || backupDirectory === null) return 'skipped';

  try {
    const directory = await dependencies.backupStorage.resolveDirectory(backupDirectory);
    if (directory === null) return await recordFailure(dependencies, 'accessLost');
    await writeBackupFile(dependencies, directory);
    return 'written';
  } catch (error) {
    const isTooLarge = error instanceof BackupFileError && error.cause.kind === 'tooLarge';
    return recordFailure(dependencies, isTooLarge ? 'tooLarge' : 'writeFailed');
  }
}

function enableBackup({ userDatabase }: Dependencies, directory: BackupDirectory): Promise<void> {
  return userDatabase.runTransaction(async (transaction) => {
    const { backupDirectory: previousDirectory } = await readDeviceSettings(transaction);
    if (directory.uri !== previousDirectory?.uri) {
      await clearBackupRecords(transaction);
      await writeDeviceSettings(transaction, { lastBackupAt: null, lastBackupRevision: null });
    }
    await writeDeviceSettings(transaction, {
      backupEnabled: true,
      backupDirectory: directory,
      hasOfferedBackup: true,
    });
  });
}

/** Opens the directory picker, turns automatic backup on and writes the first file. */
export async function chooseBackupDirectory(dependencies: Dependencies): Promise<BackupOutcome> {
  const directory = await dependencies.backupStorage.pickDirectory();
  if (directory === null) return 'skipped';

  return enqueueBackupTask(dependencies, async () => {
    await enableBackup(dependencies, directory);
    return attemptBackup(dependencies);
  });
}

/** The files that were written stay in their directory. */
export function disableBackup(dependencies: Dependencies): Promise<void> {
  return enqueueBackupTask(dependencies, () =>
    writeDeviceSettings(dependencies.userDatabase, { backupEnabled: false, backupFailure: null }),
  );
}

/** Ignores the hourly limit. A write failure is an outcome, not a rejection. */
export function writeBackupNow(dependencies: Dependencies): Promise<BackupOutcome> {
  return enqueueBackupTask(dependencies, () => attemptBackup(dependencies));
}

/** Costs two small queries when nothing is due. A write failure is an outcome, not a rejection. */
export function writeBackupIfDue(dependencies: Dependencies): Promise<BackupOutcome> {
  return enqueueBackupTask(dependencies, async () => {
    const { isDue } = await getBackupStatus(dependencies);
    return isDue ? attemptBackup(dependencies) : 'skipped';
  });
}

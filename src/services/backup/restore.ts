import { clearBackupRecords } from '../../database/backup-record-repository';
import { writeDeviceSettings } from '../../database/settings-repository';
import { replaceUserData } from '../../database/user-data-repository';
import type { BackupFile } from '../../domain/backup/backup-file';
import { formatUtcTimestamp } from '../../domain/timestamps';
import type { Dependencies } from '../dependencies';
import { reconcileNotifications } from '../scheduling/reconcile-notifications';
import { enqueueBackupTask } from './backup-queue';

function replaceAllData({ clock, userDatabase }: Dependencies, file: BackupFile): Promise<void> {
  return userDatabase.runTransaction(async (transaction) => {
    // No occurrence between the export and the restore becomes due or missed.
    const activeSince = formatUtcTimestamp(clock.getCurrentTime());
    const schedules = file.schedules.map((schedule) => ({ ...schedule, activeSince }));

    await replaceUserData(transaction, { ...file, schedules });
    await writeDeviceSettings(transaction, { snooze: null });
    // The existing files hold the replaced data, and are the only way back to it.
    await clearBackupRecords(transaction);
  });
}

/** Replaces the user's data in one transaction, and keeps the settings of this phone. */
export async function restoreBackupFile(
  dependencies: Dependencies,
  file: BackupFile,
): Promise<void> {
  await enqueueBackupTask(dependencies, () => replaceAllData(dependencies, file));
  await reconcileNotifications(dependencies, { recreatesTriggers: true });
}

/** Archives a database that cannot be opened or migrated, and restores `file` into a new one. */
export async function recoverFromBackupFile(
  dependencies: Dependencies,
  file: BackupFile,
): Promise<void> {
  const { databaseStorage, userDatabase } = dependencies;

  await enqueueBackupTask(dependencies, () =>
    userDatabase.runWhileClosed(() => databaseStorage.archiveUserDatabase()),
  );
  await restoreBackupFile(dependencies, file);
  await writeDeviceSettings(userDatabase, { hasCompletedWelcome: true });
}

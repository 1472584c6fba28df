import type { DateTime } from 'luxon';

import type { SqlExecutor } from '../../adapters/sql-database';
import { clearBackupRecords } from '../../database/backup-record-repository';
import { runTransaction } from '../../database/connection';
import { writeDeviceSettings } from '../../database/settings-repository';
import { replaceUserData } from '../../database/user-data-repository';
import { openReplacementDatabase } from '../../database/user-database';
import type { BackupFile } from '../../domain/backup/backup-file';
import { formatUtcTimestamp } from '../../domain/timestamps';
import type { Dependencies } from '../dependencies';
import { reconcileNotifications } from '../scheduling/reconcile-notifications';
import { enqueueBackupTask } from './backup-queue';

async function writeRestoredData(
  transaction: SqlExecutor,
  file: BackupFile,
  currentTime: DateTime,
): Promise<void> {
  // No occurrence between the export and the restore becomes due or missed.
  const activeSince = formatUtcTimestamp(currentTime);
  const schedules = file.schedules.map((schedule) => ({ ...schedule, activeSince }));

  await replaceUserData(transaction, { ...file, schedules });
  await writeDeviceSettings(transaction, { snooze: null });
  // The existing backup files hold the only copies of the replaced data, so they are never pruned.
  await clearBackupRecords(transaction);
}

/** Replaces the user's data in one transaction, and keeps the settings of this phone. */
export async function restoreBackupFile(
  dependencies: Dependencies,
  file: BackupFile,
): Promise<void> {
  const { clock, userDatabase } = dependencies;

  await enqueueBackupTask(dependencies, () =>
    userDatabase.runTransaction((transaction) =>
      writeRestoredData(transaction, file, clock.getCurrentTime()),
    ),
  );
  await reconcileNotifications(dependencies, { recreatesTriggers: true });
}

async function buildReplacementDatabase(
  { clock, databaseStorage }: Dependencies,
  file: BackupFile,
): Promise<void> {
  const database = await openReplacementDatabase(databaseStorage);
  try {
    await runTransaction(database, async (transaction) => {
      await writeRestoredData(transaction, file, clock.getCurrentTime());
      await writeDeviceSettings(transaction, { hasCompletedWelcome: true });
    });
  } finally {
    await database.close();
  }
}

/**
 * Restores `file` when the user's database cannot be opened or migrated. That database is archived
 * only once its replacement is complete: it may be intact, and open again when the disk has space.
 */
export async function recoverFromBackupFile(
  dependencies: Dependencies,
  file: BackupFile,
): Promise<void> {
  const { databaseStorage, userDatabase } = dependencies;

  await enqueueBackupTask(dependencies, async () => {
    await buildReplacementDatabase(dependencies, file);
    await userDatabase.runWhileClosed(() => databaseStorage.replaceUserDatabase());
  });
  await reconcileNotifications(dependencies, { recreatesTriggers: true });
}

import {
  deleteBackupRecord,
  listBackupRecords,
  saveBackupRecord,
} from '../../database/backup-record-repository';
import { writeDeviceSettings } from '../../database/settings-repository';
import { formatBackupFileName } from '../../domain/backup/backup-file-name';
import { listExpiredRecords } from '../../domain/backup/backup-retention';
import type { BackupDirectory } from '../../domain/backup/backup-state';
import { formatLocalDate, formatUtcTimestamp } from '../../domain/timestamps';
import type { Dependencies } from '../dependencies';
import { createSnapshot } from './export';

async function writeVerifiedFile(
  dependencies: Dependencies,
  directory: BackupDirectory,
): Promise<void> {
  const { backupStorage, clock, createId, userDatabase } = dependencies;
  const currentTime = clock.getCurrentTime();
  const { fileText, revision } = await createSnapshot(dependencies, currentTime);

  const fileName = formatBackupFileName(currentTime, createId());
  const fileId = await backupStorage.createFile(directory, fileName);
  const record = { fileId, localDate: formatLocalDate(currentTime) };
  // Recorded before the write, so that the next backup deletes what a crash leaves behind.
  await saveBackupRecord(userDatabase, { ...record, isVerified: false });

  await backupStorage.writeFile(directory, fileId, fileText);
  if ((await backupStorage.readFile(directory, fileId)) !== fileText) {
    throw new Error(`The content of ${fileName} differs from the text that was written`);
  }

  await userDatabase.runTransaction(async (transaction) => {
    await saveBackupRecord(transaction, { ...record, isVerified: true });
    await writeDeviceSettings(transaction, {
      backupDirectory: directory,
      backupFailure: null,
      lastBackupAt: formatUtcTimestamp(currentTime),
      lastBackupRevision: revision,
    });
  });
}

/** A file that cannot be deleted keeps its record, and the next backup tries again. */
async function pruneFiles(
  { backupStorage, userDatabase }: Dependencies,
  directory: BackupDirectory,
): Promise<void> {
  const expiredRecords = listExpiredRecords(await listBackupRecords(userDatabase));

  await Promise.allSettled(
    expiredRecords.map(async ({ fileId }) => {
      await backupStorage.deleteFile(directory, fileId);
      await deleteBackupRecord(userDatabase, fileId);
    }),
  );
}

/** Writes a new file. Only a verified file expires older ones; a failed one is itself pruned. */
export async function writeBackupFile(
  dependencies: Dependencies,
  directory: BackupDirectory,
): Promise<void> {
  try {
    await writeVerifiedFile(dependencies, directory);
  } finally {
    await pruneFiles(dependencies, directory);
  }
}

import type { DateTime } from 'luxon';

import { readDeviceSettings } from '../../database/settings-repository';
import { readDataRevision, readUserData } from '../../database/user-data-repository';
import { createBackupFile, serializeBackupFile } from '../../domain/backup/backup-file';
import { formatExportFileName } from '../../domain/backup/backup-file-name';
import { formatUtcTimestamp } from '../../domain/timestamps';
import type { Dependencies } from '../dependencies';

/** Serializes one consistent state of the user's data, and returns it with its revision. */
export function createSnapshot(
  { userDatabase }: Pick<Dependencies, 'userDatabase'>,
  currentTime: DateTime,
): Promise<{ fileText: string; revision: number }> {
  return userDatabase.runTransaction(async (transaction) => {
    const file = createBackupFile(await readUserData(transaction), formatUtcTimestamp(currentTime));
    return {
      fileText: serializeBackupFile(file, await readDeviceSettings(transaction)),
      revision: await readDataRevision(transaction),
    };
  });
}

/** Opens the share sheet. Rejects with a `BackupFileError` when the data exceeds the size limit. */
export async function exportData(
  dependencies: Pick<Dependencies, 'clock' | 'fileTransfer' | 'userDatabase'>,
): Promise<void> {
  const { clock, fileTransfer } = dependencies;
  const currentTime = clock.getCurrentTime();

  const { fileText } = await createSnapshot(dependencies, currentTime);
  await fileTransfer.deleteTemporaryFiles();
  await fileTransfer.shareFile(formatExportFileName(currentTime), fileText);
}

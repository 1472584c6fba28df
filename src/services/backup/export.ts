import type { DateTime } from 'luxon';

import { readDeviceSettings } from '../../database/settings-repository';
import {
  mapSessionPages,
  readDataRevision,
  readUserDataWithoutSessions,
} from '../../database/user-data-repository';
import { formatExportFileName } from '../../domain/backup/backup-file-name';
import {
  serializeBackupFile,
  serializeSessionPage,
} from '../../domain/backup/serialize-backup-file';
import { formatUtcTimestamp } from '../../domain/timestamps';
import type { Dependencies } from '../dependencies';

/** Serializes one consistent state of the user's data, and returns it with its revision. */
export function createSnapshot(
  { userDatabase }: Pick<Dependencies, 'userDatabase'>,
  currentTime: DateTime,
): Promise<{ fileText: string; revision: number }> {
  return userDatabase.runTransaction(async (transaction) => {
    const userData = await readUserDataWithoutSessions(transaction);
    const sessionPages = await mapSessionPages(transaction, serializeSessionPage);
    const backupState = await readDeviceSettings(transaction);
    const exportedAt = formatUtcTimestamp(currentTime);

    return {
      fileText: serializeBackupFile({ ...userData, exportedAt }, sessionPages, backupState),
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

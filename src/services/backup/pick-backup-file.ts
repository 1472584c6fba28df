import type { PickedFile } from '../../adapters/file-transfer';
import { BackupFileError, parseBackupFile, type BackupFile } from '../../domain/backup/backup-file';
import { checkByteCount } from '../../domain/backup/size-limit';
import type { Dependencies } from '../dependencies';

async function readFileText(pickedFile: PickedFile): Promise<string> {
  if (pickedFile.byteCount !== null) checkByteCount(pickedFile.byteCount);

  try {
    return await pickedFile.readText();
  } catch {
    throw new BackupFileError({ kind: 'unreadable' });
  }
}

/**
 * Opens the file picker and validates the whole file, without touching the database. Returns null
 * when the user cancels, and rejects with a `BackupFileError` when the file cannot be restored.
 */
export async function pickBackupFile({
  fileTransfer,
}: Pick<Dependencies, 'fileTransfer'>): Promise<BackupFile | null> {
  const pickedFile = await fileTransfer.pickFile();
  if (pickedFile === null) return null;

  try {
    return parseBackupFile(await readFileText(pickedFile));
  } finally {
    // A leftover copy must not prevent a restore. The next launch deletes it.
    await fileTransfer.deleteTemporaryFiles().catch(() => undefined);
  }
}

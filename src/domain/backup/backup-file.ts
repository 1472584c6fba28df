import { BackupFileError } from './backup-file-error';
import { BACKUP_FILE_VERSION } from './backup-file-schema';
import { deriveUserData } from './derive-user-data';
import { checkTextSize } from './size-limit';
import type { UserData } from './user-data';
import { validateFile } from './validate-file';

export { BackupFileError };

export interface BackupFile extends UserData {
  version: typeof BACKUP_FILE_VERSION;
  /** UTC timestamp. */
  exportedAt: string;
}

export function createBackupFile(userData: UserData, exportedAt: string): BackupFile {
  return { version: BACKUP_FILE_VERSION, exportedAt, ...userData };
}

function parseJson(fileText: string): unknown {
  // trim also removes a byte-order mark.
  const jsonText = fileText.trim();
  if (jsonText === '') throw new BackupFileError({ kind: 'empty' });

  try {
    return JSON.parse(jsonText);
  } catch {
    const startsAsJsonObject = /^\{\s*("|$)/.test(jsonText);
    throw new BackupFileError({ kind: startsAsJsonObject ? 'truncated' : 'foreign' });
  }
}

/** Validates the whole of `fileText`, or throws a `BackupFileError`. */
export function parseBackupFile(fileText: string): BackupFile {
  checkTextSize(fileText);
  const file = validateFile(parseJson(fileText));
  return createBackupFile(deriveUserData(file), file.exportedAt);
}

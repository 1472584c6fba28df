import { BackupFileError } from './backup-file-error';
import { BACKUP_FILE_VERSION } from './backup-file-schema';
import type { BackupState } from './backup-state';
import { deriveUserData } from './derive-user-data';
import { checkTextSize } from './size-limit';
import type { UserData } from './user-data';
import { validateFile } from './validate-file';

export { BackupFileError };

const INDENT_WIDTH = 2;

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

/**
 * Throws a `BackupFileError` when the text would be too large to restore. `notificationIds` and the
 * three backup settings are part of the format, and a restore ignores them.
 */
export function serializeBackupFile(file: BackupFile, backupState?: BackupState): string {
  const json = {
    ...file,
    schedules: file.schedules.map(({ activeSince, ...fields }) => ({
      ...fields,
      notificationIds: [],
    })),
    settings: {
      ...file.settings,
      backupEnabled: backupState?.backupEnabled ?? false,
      backupFolderUri: backupState?.backupDirectory?.uri ?? null,
      lastBackupAt: backupState?.lastBackupAt ?? null,
    },
  };

  const fileText = JSON.stringify(json, null, INDENT_WIDTH);
  checkTextSize(fileText);
  return fileText;
}

import type { Session } from '../scheduling/session';
import type { BackupFile } from './backup-file';
import { BACKUP_FILE_VERSION } from './backup-file-schema';
import type { BackupState } from './backup-state';
import { checkTextSize } from './size-limit';

const INDENT_WIDTH = 2;

/** Cannot occur inside a JSON string, where a quotation mark is escaped. */
const SESSIONS_PLACEHOLDER = '"sessions": []';

/**
 * Writes one session a line. Sessions are serialized page by page, so that years of them are never
 * in memory as objects at once.
 */
export function serializeSessionPage(sessions: readonly Session[]): string {
  return sessions.map((session) => `    ${JSON.stringify(session)}`).join(',\n');
}

/**
 * Throws a `BackupFileError` when the text would be too large to restore. `notificationIds` and the
 * three backup settings are part of the format, and a restore ignores them.
 */
export function serializeBackupFile(
  file: Omit<BackupFile, 'version' | 'sessions'>,
  sessionPages: readonly string[],
  backupState?: BackupState,
): string {
  const json = {
    version: BACKUP_FILE_VERSION,
    exportedAt: file.exportedAt,
    customPrayers: file.customPrayers,
    favourites: file.favourites,
    schedules: file.schedules.map(({ activeSince, ...fields }) => ({
      ...fields,
      notificationIds: [],
    })),
    sessions: [],
    settings: {
      ...file.settings,
      backupEnabled: backupState?.backupEnabled ?? false,
      backupFolderUri: backupState?.backupDirectory?.uri ?? null,
      lastBackupAt: backupState?.lastBackupAt ?? null,
    },
  };

  const [prefix, suffix] = JSON.stringify(json, null, INDENT_WIDTH).split(SESSIONS_PLACEHOLDER);
  const fileText = `${prefix}"sessions": [\n${sessionPages.join(',\n')}\n  ]${suffix}`;
  checkTextSize(fileText);
  return fileText;
}

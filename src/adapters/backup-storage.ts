import type { BackupDirectory } from '../domain/backup/backup-state';

/** File access in a directory that the user chose, outside the app's sandbox. */
export interface BackupStorage {
  /** Opens the system's directory picker. Returns null when the user cancels. */
  pickDirectory(): Promise<BackupDirectory | null>;
  /** Returns `directory` with a current bookmark, or null when it is no longer accessible. */
  resolveDirectory(directory: BackupDirectory): Promise<BackupDirectory | null>;
  /** Creates an empty file without replacing an existing one, and returns its `fileId`. */
  createFile(directory: BackupDirectory, fileName: string): Promise<string>;
  /** Not atomic: a failure can leave a prefix of `text` in the file. */
  writeFile(directory: BackupDirectory, fileId: string, text: string): Promise<void>;
  readFile(directory: BackupDirectory, fileId: string): Promise<string>;
  /** Succeeds when the file is already absent. */
  deleteFile(directory: BackupDirectory, fileId: string): Promise<void>;
}

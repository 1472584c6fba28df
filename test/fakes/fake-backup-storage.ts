import type { BackupStorage } from '../../src/adapters/backup-storage';
import type { BackupDirectory } from '../../src/domain/backup/backup-state';

/** Directories in memory. As on Android, a file's id is its URI. */
export class FakeBackupStorage implements BackupStorage {
  /** The text of each file by URI, in order of creation. */
  readonly files = new Map<string, string>();
  /** The result of the picker; null simulates a cancellation. */
  directoryToPick: BackupDirectory | null = {
    uri: 'content://storage/Prayers',
    name: 'Prayers',
    bookmark: null,
  };
  /**
   * `diskFull` writes half of a file and throws; `silentTruncation` does so without an error.
   * `accessLost` ends when the user picks a directory.
   */
  failure: 'diskFull' | 'silentTruncation' | 'deleteFailed' | 'accessLost' | null = null;

  async pickDirectory(): Promise<BackupDirectory | null> {
    if (this.directoryToPick && this.failure === 'accessLost') this.failure = null;
    return this.directoryToPick;
  }

  async resolveDirectory(directory: BackupDirectory): Promise<BackupDirectory | null> {
    return this.failure === 'accessLost' ? null : directory;
  }

  async createFile(directory: BackupDirectory, fileName: string): Promise<string> {
    const fileId = `${directory.uri}/${fileName}`;
    if (this.files.has(fileId)) throw new Error(`fileId already exists: ${fileId}`);
    this.files.set(fileId, '');
    return fileId;
  }

  async writeFile(_directory: BackupDirectory, fileId: string, text: string): Promise<void> {
    const isTruncated = this.failure === 'diskFull' || this.failure === 'silentTruncation';
    this.files.set(fileId, isTruncated ? text.slice(0, text.length / 2) : text);
    if (this.failure === 'diskFull') throw new Error(`ENOSPC while writing ${fileId}`);
  }

  async readFile(_directory: BackupDirectory, fileId: string): Promise<string> {
    const text = this.files.get(fileId);
    if (text === undefined) throw new Error(`fileId does not exist: ${fileId}`);
    return text;
  }

  async deleteFile(_directory: BackupDirectory, fileId: string): Promise<void> {
    if (this.failure === 'deleteFailed') throw new Error(`EACCES while deleting ${fileId}`);
    this.files.delete(fileId);
  }
}

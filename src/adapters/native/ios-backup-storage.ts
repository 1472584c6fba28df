import { getBackupAccessModule } from '../../../modules/backup-access';
import type { BackupDirectory } from '../../domain/backup/backup-state';
import type { BackupStorage } from '../backup-storage';

function getBookmark({ bookmark, uri }: BackupDirectory): string {
  if (bookmark === null) throw new TypeError(`directory.bookmark is null for ${uri}`);
  return bookmark;
}

/** A file's id is its name, which stays valid when the user moves the bookmarked directory. */
export const iosBackupStorage: BackupStorage = {
  pickDirectory: () => getBackupAccessModule().pickDirectory(),

  async resolveDirectory(directory) {
    const resolvedDirectory = await getBackupAccessModule().resolveBookmark(getBookmark(directory));
    // A bookmark follows its directory into Recently Deleted, which the system empties.
    if (!resolvedDirectory || resolvedDirectory.uri.includes('/.Trash/')) return null;
    return resolvedDirectory;
  },

  async createFile(directory, fileName) {
    await getBackupAccessModule().createFile(getBookmark(directory), fileName);
    return fileName;
  },

  writeFile: (directory, fileId, text) =>
    getBackupAccessModule().writeFile(getBookmark(directory), fileId, text),

  readFile: (directory, fileId) => getBackupAccessModule().readFile(getBookmark(directory), fileId),

  deleteFile: (directory, fileId) =>
    getBackupAccessModule().deleteFile(getBookmark(directory), fileId),
};

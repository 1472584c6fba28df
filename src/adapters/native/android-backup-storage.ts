import { Directory, File } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';

import type { BackupStorage } from '../backup-storage';

const LOCAL_STORAGE_URI_PREFIX = 'content://com.android.externalstorage.documents/';

/** Local storage has document ids such as `primary:Prayers`. Other providers' ids are opaque. */
function getDirectoryName(directory: Directory): string | null {
  if (!directory.uri.startsWith(LOCAL_STORAGE_URI_PREFIX)) return null;
  return directory.name.replace(/^[^:]*:/, '') || null;
}

/**
 * Uses the Storage Access Framework, whose permission the picker persists. A file's id is the URI
 * that the provider assigned, which cannot be derived from its name.
 */
export const androidBackupStorage: BackupStorage = {
  async pickDirectory() {
    // `Directory.pickDirectoryAsync` is bound to the first activity of the process. It fails in
    // MainActivity once a PromptActivity that started the process has been destroyed behind it.
    const permission = await StorageAccessFramework.requestDirectoryPermissionsAsync();
    if (!permission.granted) return null;
    const directory = new Directory(permission.directoryUri);
    return { uri: directory.uri, name: getDirectoryName(directory), bookmark: null };
  },

  resolveDirectory: async (directory) => (new Directory(directory.uri).exists ? directory : null),

  createFile: async (directory, fileName) =>
    new Directory(directory.uri).createFile(fileName, 'application/json').uri,

  writeFile: async (_directory, fileId, text) => new File(fileId).write(text),

  readFile: (_directory, fileId) => new File(fileId).text(),

  async deleteFile(_directory, fileId) {
    const file = new File(fileId);
    if (file.exists) file.delete();
  },
};

import { open } from '@op-engineering/op-sqlite';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { getBackupAccessModule } from '../../../modules/backup-access';
import type { DatabaseStorage } from '../database-storage';
import type { SqlDatabase, SqlValue } from '../sql-database';

/** Holds the current database, any replacement and the archives. */
function getUserDataDirectory(): Directory {
  return new Directory(Paths.document, 'user-data');
}

/** The database has its own directory, so that one move archives it together with its journal. */
function getCurrentDirectory(): Directory {
  return new Directory(getUserDataDirectory(), 'current');
}

function getReplacementDirectory(): Directory {
  return new Directory(getUserDataDirectory(), 'replacement');
}

function openDatabaseFile(fileUri: string, options: { readOnly: boolean }): SqlDatabase {
  // op-sqlite takes a decoded path, not a URI.
  const { dir, base } = Paths.parse(fileUri);
  const database = open({ location: dir, name: base, ...options });
  // Android 12 and lower has no temporary directory, so a large sort or statement journal fails.
  database.executeSync('PRAGMA temp_store = MEMORY');

  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
      const { rows } = await database.execute(sql, [...parameters]);
      return rows as Row[];
    },
    close: () => database.closeAsync(),
  };
}

async function openWritableDatabase(directory: Directory): Promise<SqlDatabase> {
  directory.create({ intermediates: true, idempotent: true });
  if (Platform.OS === 'ios') {
    await getBackupAccessModule().excludeFromCloudBackup(getUserDataDirectory().uri);
  }
  return openDatabaseFile(new File(directory, 'user.db').uri, { readOnly: false });
}

export const databaseStorage: DatabaseStorage = {
  openUserDatabase: () => openWritableDatabase(getCurrentDirectory()),

  async openLibraryDatabase() {
    // A release build makes no request here. iOS returns the file in the app bundle. Android copies
    // the resource to the cache under its content hash, so an update never opens a stale copy.
    const asset = await Asset.fromModule(require('../../../assets/library.db')).downloadAsync();
    if (asset.localUri === null) throw new Error(`localUri is null for the asset ${asset.uri}`);
    return openDatabaseFile(asset.localUri, { readOnly: true });
  },

  async openReplacementDatabase() {
    const directory = getReplacementDirectory();
    if (directory.exists) directory.delete();
    return openWritableDatabase(directory);
  },

  async replaceUserDatabase() {
    const directory = getCurrentDirectory();
    const archiveDirectory = new Directory(getUserDataDirectory(), `archive-${randomUUID()}`);
    // On Android 7, `rename` silently leaves a directory's files in place.
    if (directory.exists) directory.moveSync(archiveDirectory);
    getReplacementDirectory().moveSync(getCurrentDirectory());
  },

  async deleteUserDatabases() {
    const directory = getUserDataDirectory();
    if (directory.exists) directory.delete();
  },
};

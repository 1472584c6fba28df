import { open } from '@op-engineering/op-sqlite';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { databaseStorage } from './database-storage';

const mockExcludeFromCloudBackup = jest.fn();
const mockDatabase = {
  execute: async (_sql, [value]) => ({ rows: [{ value }], rowsAffected: 0 }),
  executeSync: jest.fn(),
};

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn(() => mockDatabase) }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('../../../assets/library.db', () => 1, { virtual: true });
jest.mock('../../../modules/backup-access', () => ({
  getBackupAccessModule: () => ({ excludeFromCloudBackup: mockExcludeFromCloudBackup }),
}));

// Android and iOS rename a directory to an absent destination. Expo's mock throws instead.
jest.spyOn(Directory.prototype, 'moveSync').mockImplementation(function (destination) {
  this.rename(destination.name);
});

afterEach(async () => {
  await databaseStorage.deleteUserDatabases();
  jest.clearAllMocks();
});

async function createUserDatabaseFiles() {
  await databaseStorage.openUserDatabase();
  for (const fileName of ['user.db', 'user.db-journal']) {
    new File(Paths.document, 'user-data/current', fileName).write('content');
  }
}

test('returns the rows of a statement with bound parameters', async () => {
  const database = await databaseStorage.openUserDatabase();

  expect(await database.execute('SELECT ? AS value', [7])).toEqual([{ value: 7 }]);
});

test('keeps temporary storage in memory', async () => {
  await databaseStorage.openUserDatabase();

  expect(mockDatabase.executeSync).toHaveBeenCalledWith('PRAGMA temp_store = MEMORY');
});

test('opens the library read-only at its decoded path', async () => {
  const localUri = 'file:///Bundle/Verse%20Prayer.app/assets/library.db';
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri }) });

  await databaseStorage.openLibraryDatabase();

  expect(open).toHaveBeenCalledWith({
    location: '/Bundle/Verse Prayer.app/assets',
    name: 'library.db',
    readOnly: true,
  });
});

test.each([
  ['ios', [[expect.stringMatching(/document\/user-data\/?$/)]]],
  ['android', []],
])('excludes the user data from iCloud only on iOS (%s)', async (platform, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await databaseStorage.openUserDatabase();

  expect(mockExcludeFromCloudBackup.mock.calls).toEqual(expectedCalls);
});

test('archives the replaced database together with its journal', async () => {
  await createUserDatabaseFiles();
  await databaseStorage.openReplacementDatabase();

  await databaseStorage.replaceUserDatabase();

  const archivedFiles = new Directory(Paths.document, 'user-data/archive-id').list();
  expect(archivedFiles.map(({ name }) => name)).toEqual(['user.db', 'user.db-journal']);
});

test('makes the replacement the current database', async () => {
  await createUserDatabaseFiles();
  await databaseStorage.openReplacementDatabase();
  new File(Paths.document, 'user-data/replacement/user.db').write('restored');

  await databaseStorage.replaceUserDatabase();

  expect(await new File(Paths.document, 'user-data/current/user.db').text()).toBe('restored');
});

test('deletes the database, a replacement and every archive', async () => {
  await createUserDatabaseFiles();
  await databaseStorage.openReplacementDatabase();
  await databaseStorage.replaceUserDatabase();
  await databaseStorage.openReplacementDatabase();

  await databaseStorage.deleteUserDatabases();

  expect(Paths.document.list()).toEqual([]);
});

import { Paths } from 'expo-file-system';

import { androidBackupStorage } from './android-backup-storage';

const DIRECTORY = { uri: Paths.document.uri, name: null, bookmark: null };

const mockRequestDirectory = jest.fn();

jest.mock('expo-file-system/legacy', () => ({
  StorageAccessFramework: { requestDirectoryPermissionsAsync: () => mockRequestDirectory() },
}));

test.each([
  ['com.android.externalstorage.documents/tree/primary%3APrayers', 'Prayers'],
  ['com.android.externalstorage.documents/tree/primary%3ADocuments%2FMy%20prayers', 'My prayers'],
  ['com.android.externalstorage.documents/tree/1A2B-3C4D%3A', null],
  ['com.example.cloud/tree/acc%3D1%3Bdoc%3D42', null],
])('names the directory %s as %j', async (path, expectedName) => {
  mockRequestDirectory.mockResolvedValue({ granted: true, directoryUri: `content://${path}` });

  expect((await androidBackupStorage.pickDirectory()).name).toBe(expectedName);
});

test('returns null when the picker is cancelled', async () => {
  mockRequestDirectory.mockResolvedValue({ granted: false });

  expect(await androidBackupStorage.pickDirectory()).toBeNull();
});

test('rejects when the picker fails', async () => {
  mockRequestDirectory.mockRejectedValue(new Error('ERR_UNEXPECTED'));

  await expect(androidBackupStorage.pickDirectory()).rejects.toThrow('ERR_UNEXPECTED');
});

test('resolves a deleted directory to null', async () => {
  const deletedDirectory = { ...DIRECTORY, uri: `${DIRECTORY.uri}deleted/` };

  expect(await androidBackupStorage.resolveDirectory(deletedDirectory)).toBeNull();
});

test('reads back the text that it wrote', async () => {
  const fileId = await androidBackupStorage.createFile(DIRECTORY, 'backup.json');

  await androidBackupStorage.writeFile(DIRECTORY, fileId, '"Señor"');

  expect(await androidBackupStorage.readFile(DIRECTORY, fileId)).toBe('"Señor"');
});

test('deletes a file idempotently', async () => {
  const fileId = await androidBackupStorage.createFile(DIRECTORY, 'expired.json');

  await androidBackupStorage.deleteFile(DIRECTORY, fileId);
  await androidBackupStorage.deleteFile(DIRECTORY, fileId);

  expect(Paths.document.list().map(({ name }) => name)).not.toContain('expired.json');
});

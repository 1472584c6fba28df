import { iosBackupStorage } from './ios-backup-storage';

const mockModule = { createFile: jest.fn(), resolveBookmark: jest.fn(), writeFile: jest.fn() };

jest.mock('../../../modules/backup-access', () => ({ getBackupAccessModule: () => mockModule }));

const DIRECTORY = { uri: 'file:///iCloud/Prayers/', name: 'Prayers', bookmark: 'original' };

test('follows a moved directory with its renewed bookmark', async () => {
  const movedDirectory = { uri: 'file:///iCloud/Moved/', name: 'Moved', bookmark: 'renewed' };
  mockModule.resolveBookmark.mockResolvedValue(movedDirectory);

  expect(await iosBackupStorage.resolveDirectory(DIRECTORY)).toEqual(movedDirectory);
});

test.each([
  ['does not resolve', undefined],
  ['resolves into Recently Deleted', { ...DIRECTORY, uri: 'file:///iCloud/.Trash/Prayers/' }],
])('reports lost access when the bookmark %s', async (_description, result) => {
  mockModule.resolveBookmark.mockResolvedValue(result);

  expect(await iosBackupStorage.resolveDirectory(DIRECTORY)).toBeNull();
});

test('addresses a file by bookmark and name', async () => {
  const fileId = await iosBackupStorage.createFile(DIRECTORY, 'backup.json');

  await iosBackupStorage.writeFile(DIRECTORY, fileId, '{}');

  expect(mockModule.writeFile).toHaveBeenCalledWith('original', 'backup.json', '{}');
});

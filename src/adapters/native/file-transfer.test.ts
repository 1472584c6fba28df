import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileTransfer } from './file-transfer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_URI = 'file:///mock/cache/exports/export.json';

function createFile(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write('{}');
  return file;
}

test('shares a file that holds the text', async () => {
  let sharedText;
  shareAsync.mockImplementationOnce(async (uri) => {
    sharedText = await new File(uri).text();
  });

  await fileTransfer.shareFile('export.json', '{"title":"Señor"}');

  expect(sharedText).toBe('{"title":"Señor"}');
});

test('deletes the shared copy as soon as the share sheet closes on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await fileTransfer.shareFile('export.json', '{}');

  expect(new File(EXPORT_URI).exists).toBe(false);
});

test('keeps the shared copy on Android until deleteTemporaryFiles', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await fileTransfer.shareFile('export.json', '{}');
  expect(new File(EXPORT_URI).exists).toBe(true);

  await fileTransfer.deleteTemporaryFiles();
  expect(new File(EXPORT_URI).exists).toBe(false);
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileTransfer.pickFile()).toBeNull();
});

test('returns the size and text of the picked file', async () => {
  const { uri } = createFile('file:///mock/downloads/backup.json');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, size: 2 }] });

  const { byteCount, readText } = await fileTransfer.pickFile();

  expect([byteCount, await readText()]).toEqual([2, '{}']);
});

test("deletes only the picker's copies from the temporary directory on iOS", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const pickedCopy = createFile('file:///mock/tmp/app.verseprayer-Inbox/backup.json');
  const otherFile = createFile('file:///mock/tmp/other.json');

  await fileTransfer.deleteTemporaryFiles();

  expect([pickedCopy.exists, otherFile.exists]).toEqual([false, true]);
});

import { FakeFileTransfer } from '../../../test/fakes/fake-file-transfer';
import { MINIMAL_EXPORT } from '../../../test/storage-helpers';
import { pickBackupFile } from './pick-backup-file';

let fileTransfer;

beforeEach(() => {
  fileTransfer = new FakeFileTransfer();
});

test('returns null when the picker is cancelled', async () => {
  expect(await pickBackupFile({ fileTransfer })).toBeNull();
});

test('accepts a file of exactly 100 MB', async () => {
  fileTransfer.fileToPick = { text: MINIMAL_EXPORT, byteCount: 100_000_000 };

  expect((await pickBackupFile({ fileTransfer })).customPrayers).toHaveLength(2);
});

test('rejects a file over 100 MB without reading it', async () => {
  fileTransfer.fileToPick = { text: MINIMAL_EXPORT, byteCount: 100_000_001 };
  fileTransfer.failure = 'readFailed';

  await expect(pickBackupFile({ fileTransfer })).rejects.toHaveProperty('cause.kind', 'tooLarge');
});

test('reports a read failure as unreadable', async () => {
  fileTransfer.fileToPick = { text: MINIMAL_EXPORT };
  fileTransfer.failure = 'readFailed';

  await expect(pickBackupFile({ fileTransfer })).rejects.toHaveProperty('cause.kind', 'unreadable');
});

test.each([
  ['a valid', MINIMAL_EXPORT],
  ['an invalid', '{'],
])('deletes the temporary copy of %s file', async (_description, text) => {
  fileTransfer.fileToPick = { text };

  await Promise.allSettled([pickBackupFile({ fileTransfer })]);

  expect(fileTransfer.temporaryFiles).toEqual([]);
});

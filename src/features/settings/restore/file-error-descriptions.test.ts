import { FakeFileTransfer } from '../../../../test/fakes/fake-file-transfer';
import { createBackupText } from '../../../../test/seed-data';
import { pickBackupFile } from '../../../services/backup/pick-backup-file';
import { describeFileError } from './file-error-descriptions';

function describePickedFile(fileToPick, failure = null) {
  const fileTransfer = Object.assign(new FakeFileTransfer(), { fileToPick, failure });
  return pickBackupFile({ fileTransfer }).catch((error) =>
    describeFileError(error, { uses24HourClock: false }),
  );
}

test.each([
  ['an empty file', '', 'It is empty.'],
  [
    'a truncated file',
    '{"version": 1, "exp',
    'It is cut short or damaged. It may not have finished copying.',
  ],
  ['a foreign file', 'A shopping list', 'It is not a backup or export from Verse Prayer.'],
  [
    'a newer version',
    createBackupText({}).replace('"version":1', '"version":2'),
    'It was made by a newer version of Verse Prayer. Update the app, then try again.',
  ],
  [
    '25 schedules',
    createBackupText({ schedules: Array.from({ length: 25 }, (_, minute) => ({ minute })) }),
    'It holds 25 prayer times, and the app can keep 24.',
  ],
  [
    'a duplicate id',
    createBackupText({ customPrayers: [{ id: 'a' }, { id: 'a' }] }),
    'It lists the same prayer twice.',
  ],
  [
    'a duplicate time',
    createBackupText({ schedules: [{ hour: 21 }, { hour: 21 }] }),
    'It has two prayer times at 9:00\u00A0PM.',
  ],
  [
    'an out-of-range field',
    createBackupText({ schedules: [{}, { hour: 25 }] }),
    'In prayer time 2, “hour” has a value that the app cannot use: 25.',
  ],
  [
    'an absent field',
    createBackupText({ customPrayers: [{ title: undefined }] }),
    'In prayer 1, “title” is missing.',
  ],
  [
    'an invalid setting',
    createBackupText({ settings: { ttsRate: 9 } }),
    'In the file, “settings.ttsRate” has a value that the app cannot use: 9.',
  ],
])('names the cause for %s', async (_, text, expectedDescription) => {
  expect(await describePickedFile({ text })).toBe(expectedDescription);
});

test('names the size limit for a file over 100 MB', async () => {
  expect(await describePickedFile({ text: '', byteCount: 100_000_001 })).toBe(
    'It is larger than the 100 MB that the app can restore.',
  );
});

test('reports a read error', async () => {
  expect(await describePickedFile({ text: '{}' }, 'readFailed')).toMatch(/^It could not be read\./);
});

import { editMinimalExport, MINIMAL_EXPORT } from '../../../test/storage-helpers';
import { BackupFileError, parseBackupFile } from './backup-file';

const JSON_FILE = JSON.parse(MINIMAL_EXPORT);

function getErrorCause(fileText) {
  try {
    parseBackupFile(fileText);
    return null;
  } catch (error) {
    if (!(error instanceof BackupFileError)) throw error;
    return error.cause;
  }
}

test.each(['', ' \r\n', '\uFEFF'])('rejects %j as empty', (fileText) => {
  expect(getErrorCause(fileText)).toEqual({ kind: 'empty' });
});

test('rejects every proper prefix of a file as truncated', () => {
  const fileText = MINIMAL_EXPORT.trim();

  for (let length = 1; length < fileText.length; length += 1) {
    expect(getErrorCause(fileText.slice(0, length))).toEqual({ kind: 'truncated' });
  }
});

test.each([
  '%PDF-1.7',
  '{\\rtf1}',
  'title,body',
  'null',
  '7',
  '[]',
  '{}',
  '{"version":3,"sessions":[]}',
])('rejects %s as foreign', (fileText) => {
  expect(getErrorCause(fileText)).toEqual({ kind: 'foreign' });
});

test('rejects a newer version before it validates the fields', () => {
  expect(getErrorCause('{"version":2,"customPrayers":{},"sessions":{}}')).toEqual({
    kind: 'newerVersion',
    version: 2,
  });
});

test('identifies the record, field and value that is out of range', () => {
  expect(getErrorCause(editMinimalExport('schedules.0.hour', 24))).toEqual({
    kind: 'invalidValue',
    record: { listName: 'schedules', index: 0 },
    fieldPath: 'hour',
    receivedValue: '24',
  });
});

test.each([
  ['version', 0],
  ['version', '1'],
  ['exportedAt', '20/12/2026'],
  ['exportedAt', '09:45'],
  ['exportedAt', '2026-02-30T09:45:00.000Z'],
  ['exportedAt', '2026-12-20T09:45:00+25:00'],
  ['exportedAt', '9999-12-31T23:00:00.000-05:00'],
  ['customPrayers', {}],
  ['customPrayers.0', null],
  ['customPrayers.0.id', ''],
  ['customPrayers.0.title', ' '],
  ['customPrayers.0.title', 'a'.repeat(81)],
  ['customPrayers.0.body', 'a'.repeat(4001)],
  ['customPrayers.0.locale', 'Old English'],
  ['favourites.0.textRef.kind', 'rotate'],
  ['schedules.0.minute', 1.5],
  ['schedules.0.weekdays', []],
  ['schedules.0.weekdays.0', 0],
  ['schedules.0.textRef.id', null],
  ['sessions.0.state', 'done'],
  ['sessions.0.localDate', '2026-13-01'],
  ['sessions.0.completedAt', null],
  ['sessions.0.method', null],
  ['settings.locale', ''],
  ['settings.ttsRate', 9],
  ['settings.rotateIndex', -1],
])('names the path of an invalid %s (case %#)', (path, value) => {
  expect(() => parseBackupFile(editMinimalExport(path, value))).toThrow(
    `${path.replace('.0', '[0]')} is invalid`,
  );
});

test('reports an absent list instead of restoring it as empty', () => {
  expect(() => parseBackupFile(editMinimalExport('sessions', undefined))).toThrow(
    'sessions is missing',
  );
});

test.each(['customPrayers', 'favourites', 'schedules', 'sessions'])(
  'rejects a duplicate id in %s',
  (listName) => {
    const fileText = editMinimalExport(`${listName}.1`, JSON_FILE[listName][0]);

    expect(getErrorCause(fileText)).toMatchObject({ kind: 'duplicateId', listName });
  },
);

test('rejects two sessions with the same occurrenceKey', () => {
  const sessions = ['a', 'b'].map((id) => ({ ...JSON_FILE.sessions[0], id, occurrenceKey: 'key' }));

  expect(getErrorCause(editMinimalExport('sessions', sessions))).toEqual({
    kind: 'duplicateId',
    listName: 'sessions',
    id: 'key',
  });
});

test('rejects two schedules at the same time', () => {
  const fileText = editMinimalExport('schedules.1', { ...JSON_FILE.schedules[0], id: 'second' });

  expect(getErrorCause(fileText)).toEqual({ kind: 'duplicateTime', hour: 23, minute: 59 });
});

test('rejects 25 schedules', () => {
  const schedules = Array.from({ length: 25 }, (_, minute) => ({
    ...JSON_FILE.schedules[0],
    id: `schedule-${minute}`,
    minute,
  }));

  expect(getErrorCause(editMinimalExport('schedules', schedules))).toEqual({
    kind: 'tooManySchedules',
    scheduleCount: 25,
    maxScheduleCount: 24,
  });
});

test('applies the 100 MB limit to bytes, not characters', () => {
  expect(getErrorCause('主'.repeat(33_333_334))).toEqual({
    kind: 'tooLarge',
    maxByteCount: 100_000_000,
  });
});

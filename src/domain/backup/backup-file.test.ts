import { editMinimalExport, MINIMAL_EXPORT } from '../../../test/storage-helpers';
import { parseBackupFile } from './backup-file';
import { summarizeBackupFile } from './backup-summary';

const JSON_FILE = JSON.parse(MINIMAL_EXPORT);

function parseSession(fieldName, value) {
  return parseBackupFile(editMinimalExport(`sessions.0.${fieldName}`, value)).sessions[0];
}

function mapObjects(transformObject) {
  return JSON.stringify(JSON_FILE, (_key, value) =>
    value && typeof value === 'object' && !Array.isArray(value) ? transformObject(value) : value,
  );
}

test('summarizes the date and content of a file', () => {
  expect(summarizeBackupFile(parseBackupFile(MINIMAL_EXPORT))).toEqual({
    exportedAt: '2026-12-20T09:45:00.000Z',
    prayerCount: 2,
    favouriteCount: 1,
    scheduleCount: 1,
    historyRange: { firstDate: '2026-12-14', lastDate: '2026-12-14' },
  });
});

test.each([
  ['a byte-order mark', `\uFEFF${MINIMAL_EXPORT}`],
  ['CRLF line ends', MINIMAL_EXPORT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON_FILE, null, '\t')],
  ['reversed keys', mapObjects((value) => Object.fromEntries(Object.entries(value).reverse()))],
  ['unknown keys', mapObjects((value) => ({ ...value, colour: 'blue' }))],
])('reads the same data from a file with %s', (_description, fileText) => {
  expect(parseBackupFile(fileText)).toEqual(parseBackupFile(MINIMAL_EXPORT));
});

test.each([
  ['2026-12-15T00:08:00-08:00', '2026-12-15T00:08:00.000-08:00'],
  ['2026-12-15T00:08-0800', '2026-12-15T00:08:00.000-08:00'],
  ['20261215T000800-08', '2026-12-15T00:08:00.000-08:00'],
  ['2026-12-15 00:08:00.123456+05:45', '2026-12-15T00:08:00.123+05:45'],
  ['2026-12-15t00:08:00,5z', '2026-12-15T00:08:00.500Z'],
  ['2026-W51-2T00:08Z', '2026-12-15T00:08:00.000Z'],
  ['2026-349T00:08Z', '2026-12-15T00:08:00.000Z'],
  ['2026-12-14T24:00:00.000Z', '2026-12-15T00:00:00.000Z'],
  ['2026-12-15T00:08:00', '2026-12-15T00:08:00.000Z'],
])('reads the session timestamp %s as %s', (timestamp, expectedTimestamp) => {
  expect(parseSession('openedAt', timestamp).openedAt).toBe(expectedTimestamp);
});

test("converts a prayer's timestamp to UTC", () => {
  const fileText = editMinimalExport('customPrayers.0.createdAt', '2026-12-01T03:00-05:00');

  expect(parseBackupFile(fileText).customPrayers[0].createdAt).toBe('2026-12-01T08:00:00.000Z');
});

test.each(['20261213', '2026-W50-7', '2026-12-13T00:00:00+09:00'])(
  'reads the localDate %s as 2026-12-13',
  (localDate) => {
    expect(parseSession('localDate', localDate).localDate).toBe('2026-12-13');
  },
);

test('derives localDate from scheduledFor at its own offset', () => {
  expect(parseBackupFile(MINIMAL_EXPORT).sessions[0].localDate).toBe('2026-12-14');
});

test('derives localDate from openedAt when the session was not scheduled', () => {
  expect(parseSession('scheduledFor', null).localDate).toBe('2026-12-15');
});

test("derives a session's title from its prayer", () => {
  expect(parseBackupFile(MINIMAL_EXPORT).sessions[0].titleSnapshot).toBe('Before a journey');
});

test("derives a session's title from its passage", () => {
  const session = parseSession('textRef', { kind: 'library', id: 'PSA-23-1-6' });

  expect(session.titleSnapshot).toBe('Psalm 23:1–6');
});

test.each([
  ['Be near me.\nAmen.', 'Be near me.'],
  ['Keep us on the road tonight,\nand bring us home.', 'Keep us on the road tonight'],
  [
    'Give me a quiet heart, a ready hand, and a cheerful word',
    'Give me a quiet heart, a ready hand…',
  ],
  ['主'.repeat(50), `${'主'.repeat(40)}…`],
])('derives the title of the deleted prayer %j as %j', (textSnapshot, expectedTitle) => {
  const sessions = [{ ...JSON_FILE.sessions[0], textSnapshot }];

  const file = parseBackupFile(JSON.stringify({ ...JSON_FILE, customPrayers: [], sessions }));

  expect(file.sessions[0].titleSnapshot).toBe(expectedTitle);
});

test('derives the occurrence key for only the first session of an occurrence', () => {
  const fileText = editMinimalExport('sessions.1', { ...JSON_FILE.sessions[0], id: 'second' });

  expect(parseBackupFile(fileText).sessions.map((session) => session.occurrenceKey)).toEqual([
    '2b7e4c10-8d3f-4a61-b5c2-7f90e1d34a21/2026-12-14T23:59',
    null,
  ]);
});

test("gives a prayer without a locale the file's locale", () => {
  expect(parseBackupFile(MINIMAL_EXPORT).customPrayers[0].locale).toBe('en-GB');
});

test('discards the text of a missed session', () => {
  expect(parseSession('state', 'missed')).toMatchObject({ titleSnapshot: '', textSnapshot: '' });
});

test('accepts a missed session without a text', () => {
  const session = { ...JSON_FILE.sessions[0], state: 'missed', textSnapshot: null };

  expect(parseBackupFile(editMinimalExport('sessions.0', session)).sessions[0].textSnapshot).toBe(
    '',
  );
});

test('switches a schedule whose prayer is absent to rotation', () => {
  const file = parseBackupFile(editMinimalExport('customPrayers', []));

  expect(file.schedules[0].textRef).toEqual({ kind: 'rotate', id: null });
});

test('drops a favourite whose prayer is absent', () => {
  const fileText = editMinimalExport('favourites.0.textRef', { kind: 'custom', id: 'absent' });

  expect(parseBackupFile(fileText).favourites).toEqual([]);
});

test('keeps an unknown passage id', () => {
  const file = parseBackupFile(editMinimalExport('favourites.0.textRef.id', 'TOB-4-15'));

  expect(file.favourites[0].textRef).toEqual({ kind: 'library', id: 'TOB-4-15' });
});

test('counts the length of a title in code points after NFC', () => {
  const title = 'e\u0301'.repeat(40) + '🙏'.repeat(40);

  const file = parseBackupFile(editMinimalExport('customPrayers.0.title', title));

  expect(file.customPrayers[0].title).toBe('é'.repeat(40) + '🙏'.repeat(40));
});

import { editMinimalExport, MINIMAL_EXPORT, restoreFileText } from '../../test/storage-helpers';
import { createTestDependencies } from '../../test/test-dependencies';
import {
  findHistoryRange,
  findHistorySession,
  listHistoryDates,
  listHistorySessions,
} from './history';

const [BASE_SESSION] = JSON.parse(MINIMAL_EXPORT).sessions;

/** The timestamp is also the session's id. */
function createSession(timestamp, state = 'completed') {
  const times = { scheduledFor: null, openedAt: timestamp, completedAt: timestamp };
  return { ...BASE_SESSION, ...times, id: timestamp, state };
}

async function createHistory(...sessions) {
  const dependencies = createTestDependencies();
  await restoreFileText(dependencies, editMinimalExport('sessions', sessions));
  return dependencies;
}

test('lists each completed date of the month once', async () => {
  const dependencies = await createHistory(
    createSession('2026-11-30T07:00Z'),
    createSession('2026-12-01T07:00Z'),
    createSession('2026-12-01T12:00Z'),
    createSession('2026-12-31T07:00Z'),
    createSession('2027-01-01T07:00Z'),
  );

  expect(await listHistoryDates(dependencies, '2026-12')).toEqual(['2026-12-01', '2026-12-31']);
});

test.each(['open', 'skipped', 'missed'])(
  'treats a session in state %s as absent',
  async (state) => {
    const dependencies = await createHistory(createSession('2027-01-08T05:00Z', state));

    expect(await findHistoryRange(dependencies)).toBeNull();
    expect(await listHistoryDates(dependencies, '2027-01')).toEqual([]);
    expect(await listHistorySessions(dependencies, '2027-01-08')).toEqual([]);
    expect(await findHistorySession(dependencies, '2027-01-08T05:00Z')).toBeNull();
  },
);

test('keeps a session on its date after travel', async () => {
  const dependencies = await createHistory(createSession('2027-01-05T23:30-08:00'));
  dependencies.clock.setLocalTime('2027-01-09T09:00', 'Pacific/Auckland');

  expect(await listHistoryDates(dependencies, '2027-01')).toEqual(['2027-01-05']);
});

test("orders a day's sessions by instant across offsets", async () => {
  const dependencies = await createHistory(
    createSession('2027-01-05T08:00-05:00'),
    createSession('2027-01-05T09:00+01:00'),
  );

  const sessions = await listHistorySessions(dependencies, '2027-01-05');

  expect(sessions.map(({ id }) => id)).toEqual([
    '2027-01-05T09:00+01:00',
    '2027-01-05T08:00-05:00',
  ]);
});

test.each([
  ['2026-10-05T07:00Z', { firstMonth: '2026-10', currentMonth: '2027-01', lastMonth: '2027-01' }],
  ['2027-03-05T07:00Z', { firstMonth: '2027-01', currentMonth: '2027-01', lastMonth: '2027-03' }],
])('spans the current month and a session at %s', async (timestamp, expectedRange) => {
  const dependencies = await createHistory(createSession(timestamp));

  expect(await findHistoryRange(dependencies)).toEqual(expectedRange);
});

import { DateTime, Settings } from 'luxon';

import { listNextOccurrences, listOccurrences } from './occurrences';

function createDailySchedule(hour, minute) {
  return { id: 'schedule', hour, minute, weekdays: [1, 2, 3, 4, 5, 6, 7] };
}

function createRange(start, end, zone) {
  return { start: DateTime.fromISO(start, { zone }), end: DateTime.fromISO(end, { zone }) };
}

function formatTimes(occurrences) {
  return occurrences.map(({ scheduledFor }) => scheduledFor.toISO({ suppressSeconds: true }));
}

function formatUtcTimes(occurrences) {
  return occurrences.map(({ scheduledFor }) =>
    scheduledFor.toUTC().toISO({ suppressSeconds: true }),
  );
}

afterEach(() => {
  Settings.now = Date.now;
});

test('keeps 09:00 in London when summer time ends', () => {
  const range = createRange('2027-10-30', '2027-11-01', 'Europe/London');

  const occurrences = listOccurrences(createDailySchedule(9, 0), range);

  expect(formatUtcTimes(occurrences)).toEqual(['2027-10-30T08:00Z', '2027-10-31T09:00Z']);
});

test.each(['2027-01-15', '2027-07-15'])(
  'lists a repeated time once, at its first instant, when computed on %s',
  (currentDate) => {
    Settings.now = () => Date.parse(currentDate);
    Settings.resetCaches();
    const range = createRange('2027-11-07', '2027-11-08', 'America/New_York');

    const occurrences = listOccurrences(createDailySchedule(1, 30), range);

    expect(formatUtcTimes(occurrences)).toEqual(['2027-11-07T05:30Z']);
  },
);

test('omits a repeated time when the range starts between its two instants', () => {
  const range = createRange('2027-11-07T06:00Z', '2027-11-08', 'America/New_York');

  expect(listOccurrences(createDailySchedule(1, 30), range)).toEqual([]);
});

test('moves a time in a daylight-saving gap forward on that day only', () => {
  const range = createRange('2027-03-14', '2027-03-16', 'America/New_York');

  const occurrences = listOccurrences(createDailySchedule(2, 30), range);

  expect(formatTimes(occurrences)).toEqual(['2027-03-14T03:30-04:00', '2027-03-15T02:30-04:00']);
});

test('moves a time by 30 minutes in the gap of Lord Howe Island', () => {
  const range = createRange('2027-10-03', '2027-10-04', 'Australia/Lord_Howe');

  const occurrences = listOccurrences(createDailySchedule(2, 10), range);

  expect(formatTimes(occurrences)).toEqual(['2027-10-03T02:40+11:00']);
});

test('keeps the date of an occurrence that a gap moves past midnight', () => {
  const range = createRange('2027-03-28T00:00', '2027-03-28T01:00', 'America/Nuuk');

  const occurrences = listOccurrences(createDailySchedule(23, 30), range);

  expect(occurrences).toMatchObject([
    { key: 'schedule/2027-03-27T23:30', localDate: '2027-03-27' },
  ]);
});

test('omits a date that the zone skips, instead of repeating the next day', () => {
  const range = createRange('2011-12-29', '2012-01-01', 'Pacific/Apia');

  const occurrences = listOccurrences(createDailySchedule(7, 0), range);

  expect(formatTimes(occurrences)).toEqual(['2011-12-29T07:00-10:00', '2011-12-31T07:00+14:00']);
});

test('finds the soonest occurrence when a gap at midnight reorders two dates', () => {
  const schedules = [createDailySchedule(0, 10), createDailySchedule(23, 30)];
  const start = DateTime.fromISO('2027-03-27T22:00', { zone: 'America/Nuuk' });

  const occurrences = listNextOccurrences(schedules, start, 1, () => true);

  expect(formatTimes(occurrences)).toEqual(['2027-03-28T00:10-01:00']);
});

test('numbers Monday 1 and Sunday 7', () => {
  const schedule = { ...createDailySchedule(7, 0), weekdays: [1, 7] };

  const occurrences = listOccurrences(schedule, createRange('2027-01-04', '2027-01-11', 'utc'));

  expect(formatTimes(occurrences)).toEqual(['2027-01-04T07:00Z', '2027-01-10T07:00Z']);
});

test('includes the start of the range and excludes its end', () => {
  const range = createRange('2027-01-08T07:00', '2027-01-09T07:00', 'Asia/Kathmandu');

  const occurrences = listOccurrences(createDailySchedule(7, 0), range);

  expect(formatTimes(occurrences)).toEqual(['2027-01-08T07:00+05:45']);
});

test('uses the zone of the start when the end has another zone', () => {
  const start = DateTime.fromISO('2027-01-08T12:00', { zone: 'Pacific/Kiritimati' });
  const end = DateTime.fromISO('2027-01-08T18:00', { zone: 'utc' });

  const occurrences = listOccurrences(createDailySchedule(7, 0), { start, end });

  expect(formatTimes(occurrences)).toEqual(['2027-01-09T07:00+14:00']);
});

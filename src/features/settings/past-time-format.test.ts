import { DateTime } from 'luxon';

import { formatPastTime } from './past-time-format';

const CURRENT_TIME = DateTime.fromISO('2027-01-08T09:00', { zone: 'Asia/Tokyo' });

test.each([
  ['2027-01-07T22:00:00Z', 'today at 07:00'],
  ['2027-01-07T14:59:00Z', 'yesterday at 23:59'],
  ['2026-12-31T16:00:00Z', '1\u00A0January 2027 at 01:00'],
])('formats %s in the current zone as "%s"', (timestamp, expectedText) => {
  expect(formatPastTime(timestamp, CURRENT_TIME, { uses24HourClock: true })).toBe(expectedText);
});

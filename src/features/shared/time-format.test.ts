import { DateTime } from 'luxon';

import { formatTime, formatUpcomingDay, listWeekdays } from './time-format';

test.each([
  [0, false, '12:05\u00A0AM'],
  [12, false, '12:05\u00A0PM'],
  [0, true, '00:05'],
  [23, true, '23:05'],
])('formats hour %i with uses24HourClock %s as %s', (hour, uses24HourClock, expected) => {
  expect(formatTime({ hour, minute: 5 }, { uses24HourClock })).toBe(expected);
});

test.each([
  ['2027-03-27T12:00', 'today'],
  ['2027-03-27T20:00', 'tonight'],
  ['2027-03-28T07:00', 'tomorrow'],
  ['2027-03-29T07:00', 'Monday'],
  ['2027-04-03T00:00', '3\u00A0April'],
])('on the day before a clock change, names %s "%s"', (localTime, expected) => {
  const parseTime = (text) => DateTime.fromISO(text, { zone: 'Europe/London' });

  expect(formatUpcomingDay(parseTime(localTime), parseTime('2027-03-27T09:00'))).toBe(expected);
});

test('lists the weekdays from the first weekday', () => {
  expect(listWeekdays(7)).toEqual([7, 1, 2, 3, 4, 5, 6]);
});

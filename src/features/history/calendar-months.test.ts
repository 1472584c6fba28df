import { addMonths, getFirstColumnIndex, listDates } from './calendar-months';

test.each([
  ['Monday', 4, 1],
  ['Saturday', 6, 6],
  ['Sunday', 5, 7],
])('a week that starts on %s has Friday 1 January in column %i', (_, columnIndex, firstWeekday) => {
  expect(getFirstColumnIndex('2027-01', firstWeekday)).toBe(columnIndex);
});

test('ends a leap February on the 29th', () => {
  expect(listDates('2028-02').at(-1)).toBe('2028-02-29');
});

test('subtracts a month across a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

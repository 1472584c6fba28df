import { addMonths, listWeeks } from './calendar-months';

test.each([
  ['Monday', 4, 1],
  ['Saturday', 6, 6],
  ['Sunday', 5, 7],
])('a week that starts on %s has Friday 1 January in column %i', (_, columnIndex, firstWeekday) => {
  expect(listWeeks('2027-01', firstWeekday)[0].indexOf('2027-01-01')).toBe(columnIndex);
});

test('pads the last week to seven cells', () => {
  expect(listWeeks('2027-01', 7).at(-1)).toEqual(['2027-01-31', ...Array(6).fill(null)]);
});

test('adds no empty week to a month of exactly four weeks', () => {
  expect(listWeeks('2027-02', 1)).toHaveLength(4);
});

test('ends a leap February on the 29th', () => {
  expect(listWeeks('2028-02', 1).flat().filter(Boolean).at(-1)).toBe('2028-02-29');
});

test('subtracts a month across a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

import { describeWeekdays } from './schedule-descriptions';

const SUNDAY = 7;

test.each([
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[6, 7], 'Weekends'],
  [[7], 'Sundays'],
  [[1, 3, 7], 'Sun, Mon, Wed'],
])('describes weekdays %j as "%s"', (weekdays, expected) => {
  expect(describeWeekdays(weekdays, SUNDAY)).toBe(expected);
});

import * as v from 'valibot';

import { createScheduleInput } from '../../../test/scheduling-helpers';
import { scheduleInputSchema } from './schedule';

function parseInput(overrides) {
  return v.safeParse(scheduleInputSchema, createScheduleInput('07:00', overrides));
}

test.each([
  [{ hour: 24 }, 'outOfRange'],
  [{ hour: 7.5 }, 'outOfRange'],
  [{ minute: -1 }, 'outOfRange'],
  [{ minute: 60 }, 'outOfRange'],
  [{ weekdays: [0] }, 'outOfRange'],
  [{ weekdays: [] }, 'noWeekday'],
  [{ name: 'a'.repeat(41) }, 'tooLong'],
  [{ textRef: null }, 'noText'],
  [{ textRef: { kind: 'library', id: '' } }, 'noText'],
])('rejects %j as %s', (overrides, message) => {
  expect(parseInput(overrides).issues).toMatchObject([{ message }]);
});

test('counts the length of a name in code points', () => {
  expect(parseInput({ name: '🙏'.repeat(40) }).success).toBe(true);
});

test('stores a name as one trimmed line', () => {
  expect(parseInput({ name: ' Night\r\nprayer ' }).output.name).toBe('Night prayer');
});

test('sorts the weekdays and removes duplicates', () => {
  expect(parseInput({ weekdays: [7, 1, 7] }).output.weekdays).toEqual([1, 7]);
});

import { calculateTextSize } from './text-size';

const PHONE = { width: 390, height: 844 };

test.each([
  [11, { fontSize: 38, lineHeight: 50 }],
  [175, { fontSize: 32, lineHeight: 42 }],
  [4000, { fontSize: 25, lineHeight: 34 }],
])('sets %d characters at %j', (length, expectedSize) => {
  expect(calculateTextSize('a'.repeat(length), PHONE, 1)).toEqual(expectedSize);
});

test.each([
  [{ width: 320, height: 568 }, 30],
  [{ width: 820, height: 1180 }, 49],
])('in the window %j, sets a short verse at %d points', (windowSize, expectedFontSize) => {
  expect(calculateTextSize('Jesus wept.', windowSize, 1).fontSize).toBe(expectedFontSize);
});

test('gives Devanagari a greater line height', () => {
  expect(calculateTextSize('हे प्रभु', PHONE, 1)).toEqual({ fontSize: 38, lineHeight: 57 });
});

test('counts 90 Chinese characters as a long text', () => {
  expect(calculateTextSize('主'.repeat(90), PHONE, 1).fontSize).toBe(25);
});

test('counts 20 short lines as a long text', () => {
  expect(calculateTextSize('Holy\n'.repeat(20), PHONE, 1).fontSize).toBe(25);
});

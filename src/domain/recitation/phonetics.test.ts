import { getPhoneticDistance, getPhoneticKey } from './phonetics';

test.each([
  ['knight', 'nit'],
  ['wholly', 'holi'],
  ['hymn', 'him'],
  ['grace', 'gras'],
  ['prophet', 'profet'],
  ['oh', 'o'],
])('spells %s as %s', (token, expectedKey) => {
  expect(getPhoneticKey(token)).toBe(expectedKey);
});

test.each([
  ['equal keys', 'lord', 'lord', 0],
  ['a substitution within a sound class', 'son', 'sun', 0.5],
  ['a substitution across sound classes', 'lit', 'nit', 1],
  ['a deleted weak sound', 'hour', 'our', 0.5],
  ['an inserted consonant', 'sin', 'sins', 1],
])('measures %s', (_, leftKey, rightKey, expectedDistance) => {
  expect(getPhoneticDistance(leftKey, rightKey)).toBe(expectedDistance);
});

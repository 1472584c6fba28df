import * as v from 'valibot';

import { countCharacters, customPrayerInputSchema, normalizeUserText } from './custom-prayer';

function listIssues(fields) {
  const input = { title: 'Morning', body: 'Keep me today.', locale: 'en-US', ...fields };
  const { issues = [] } = v.safeParse(customPrayerInputSchema, input);
  return issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
}

test('keeps inner line breaks, as line feeds', () => {
  expect(normalizeUserText('\nOne\r\n\r\nTwo\rThree\u2028Four \n')).toBe('One\n\nTwo\nThree\nFour');
});

test('removes NUL characters', () => {
  expect(normalizeUserText('Am\0en')).toBe('Amen');
});

test('counts a letter and its combining accent as one character', () => {
  expect(countCharacters('Sen\u0303or')).toBe(5);
});

test('counts a surrogate pair as one character', () => {
  expect(countCharacters('🙏')).toBe(1);
});

test('accepts a title and a body at their limits', () => {
  expect(listIssues({ title: '🙏'.repeat(80), body: 'e\u0301'.repeat(4000) })).toEqual([]);
});

test('rejects a title of 81 characters', () => {
  expect(listIssues({ title: 'a'.repeat(81) })).toEqual(['title tooLong']);
});

test('rejects a body of 4,001 characters', () => {
  expect(listIssues({ body: 'a'.repeat(4001) })).toEqual(['body tooLong']);
});

test.each(['', ' \n\t', '\u200B\u00A0'])('rejects the blank text %j', (text) => {
  expect(listIssues({ title: text, body: text })).toEqual(['title blank', 'body blank']);
});

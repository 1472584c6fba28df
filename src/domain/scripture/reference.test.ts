import { formatChapterReference, formatReference } from './reference';

test.each([
  ['John 3:16', 'JHN', 3, 16, 16],
  ['Psalm 121:1–2', 'PSA', 121, 1, 2],
  ['Jude 24', 'JUD', 1, 24, 24],
  ['Jude 24–25', 'JUD', 1, 24, 25],
])('formats the passage %s', (expectedReference, bookCode, chapter, verseStart, verseEnd) => {
  expect(formatReference({ bookCode, chapter, verseStart, verseEnd })).toBe(expectedReference);
});

test.each([
  ['1 Corinthians 13', '1CO', 13],
  ['Psalm 23', 'PSA', 23],
  ['Jude', 'JUD', 1],
])('formats the chapter %s', (expectedReference, bookCode, chapter) => {
  expect(formatChapterReference({ bookCode, chapter })).toBe(expectedReference);
});

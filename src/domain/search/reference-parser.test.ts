import { BOOKS } from '../scripture/books';
import { formatPassageId } from '../scripture/passage-id';
import { formatReference } from '../scripture/reference';
import { parseReference } from './reference-parser';

function listPassageIds(query: string) {
  return parseReference(query).ranges.map(formatPassageId);
}

test.each([
  'John 3:16',
  'jn 3 16',
  'JOHN3:16',
  ' john  3 : 16 ',
  'Jn. 3.16',
  'John 3;16',
  'John 3,16',
  'John 3-16',
  'John 3v16',
  'John ch. 3, v. 16',
  'John chapter three verse sixteen',
  'St. John iii.16',
  'the Gospel of John 3:16',
  '(John 3:16a, NIV)',
  'John ３：１６',
  '“For God so loved the world” — John 3:16 (KJV)',
])('parses %j as John 3:16', (query) => {
  expect(listPassageIds(query)).toEqual(['JHN-3-16']);
});

test.each([
  'John 3:16-18',
  'John 3:16 – 18',
  'John 3 16 18',
  'John 3:16-8',
  'John 3:16, 17, and 18',
  'John 3:16-3:18',
  'John 3 verses 16 through 18',
  'John 3 v16-v18',
  'John.3.16-John.3.18',
])('parses %j as one range', (query) => {
  expect(listPassageIds(query)).toEqual(['JHN-3-16-18']);
});

test.each([
  '2 Peter 1:3',
  '2pet1:3',
  '2. Pt 1:3',
  'II Peter 1:3',
  'IIPeter 1:3',
  '2nd Peter 1:3',
  'Second Peter 1:3',
])('parses the ordinal of %j', (query) => {
  expect(listPassageIds(query)).toEqual(['2PE-1-3']);
});

test.each([
  ['Lv', 'LEV'],
  ['Dt', 'DEU'],
  ['Prv', 'PRO'],
  ['Song of Songs', 'SNG'],
  ['Is', 'ISA'],
  ['Dn', 'DAN'],
  ['Mk', 'MRK'],
  ['Phil', 'PHP'],
  ['Jas', 'JAS'],
])('prefers the conventional book for %j', (name, bookCode) => {
  expect(parseReference(`${name} 1:3`).ranges[0]?.bookCode).toBe(bookCode);
});

test.each([
  ['Phillipians', 'PHP'],
  ['Phill', 'PHP'],
  ['Jhon', 'JHN'],
  ['Mathew', 'MAT'],
  ['Galations', 'GAL'],
  ['Habbakuk', 'HAB'],
  ['Duet', 'DEU'],
  ['Salm', 'PSA'],
])('corrects the book name %j', (name, bookCode) => {
  expect(parseReference(`${name} 1:3`).ranges[0]?.bookCode).toBe(bookCode);
});

test.each(BOOKS.map((book) => book.code))('parses the displayed reference in %s', (bookCode) => {
  const reference = formatReference({ bookCode, chapter: 1, verseStart: 2, verseEnd: 3 });

  expect(listPassageIds(reference)).toEqual([`${bookCode}-1-2-3`]);
});

test.each(['Psalm 23', 'Ps xxiii', 'the 23rd Psalm', 'psalm twenty-three', 'Psalm 23:1ff'])(
  'leaves the end of %j open',
  (query) => {
    expect(listPassageIds(query)).toEqual(['PSA-23-1-999']);
  },
);

test.each([
  ['John 3:', 'JHN-3-1-999'],
  ['John 3 ver', 'JHN-3-1-999'],
  ['John 3:16-', 'JHN-3-16'],
  ['John 3:16-1', 'JHN-3-16'],
])('ignores the incomplete end of %j', (query, expectedId) => {
  expect(listPassageIds(query)).toEqual([expectedId]);
});

test.each(['Jude 24', 'Jude 1:24', 'Jude v. 24'])(
  'parses %j as a verse of the only chapter',
  (query) => {
    expect(listPassageIds(query)).toEqual(['JUD-1-24']);
  },
);

test('parses the name of a one-chapter book as that chapter', () => {
  expect(listPassageIds('Philemon')).toEqual(['PHM-1-1-999']);
});

test('offers Judges and Jude for "Jud 6"', () => {
  expect(listPassageIds('Jud 6')).toEqual(['JDG-6-1-999', 'JUD-1-6']);
});

test('offers both books when the ordinal is missing', () => {
  expect(listPassageIds('Timothy 1:7')).toEqual(['1TI-1-7', '2TI-1-7']);
});

test('parses a list of references to different books', () => {
  expect(listPassageIds('John 3:16; I John 4:7-8')).toEqual(['JHN-3-16', '1JN-4-7-8']);
});

test('keeps verses that are not consecutive separate', () => {
  expect(listPassageIds('John 3:16,18')).toEqual(['JHN-3-16', 'JHN-3-18']);
});

test.each(['John 3:16-4:2', 'John 3-4', 'John 3-4:2'])('parses the end chapter of %j', (query) => {
  expect(parseReference(query).ranges).toMatchObject([{ chapter: 3, endChapter: 4 }]);
});

test.each([
  ['job', ['JOB']],
  ['phili', ['PHP']],
  ['1 c', ['1CH', '1CO']],
])('names the books of %j', (query, bookCodes) => {
  expect(parseReference(query)).toEqual({ bookCodes, ranges: [] });
});

test.each([
  'is',
  'is a',
  'I am',
  'so I',
  'the',
  'the 12',
  'hope 2',
  '40 days',
  'first love',
  'pray at 3:15',
  'room j 3:15',
  '3:16',
  '',
])('does not parse %j as a reference', (query) => {
  expect(parseReference(query)).toEqual({ bookCodes: [], ranges: [] });
});

import { createVerse } from '../../test/scripture-fixtures';
import { listMismatchedVerseIds } from './expected-verses';

const EXPECTED_VERSES = [
  {
    bookCode: 'JHN',
    chapter: 1,
    verse: 1,
    lines: [{ style: 'prose', startsBlock: true, text: 'He baked.' }],
  },
];

test('reports nothing for equal verses', () => {
  expect(listMismatchedVerseIds([createVerse({ text: 'He baked.' })], EXPECTED_VERSES)).toEqual([]);
});

test.each([
  ['text', { text: 'He baked!' }],
  ['line style', { lines: [{ style: 'poetry1', text: 'He baked.' }] }],
  ['startsBlock', { startsBlock: false }],
  ['heading', { heading: 'Bread' }],
  ['superscription', { superscription: 'A song.' }],
])('reports a different %s', (_description, fields) => {
  const verse = createVerse({ text: 'He baked.', ...fields });

  expect(listMismatchedVerseIds([verse], EXPECTED_VERSES)).toEqual(['JHN-1-1']);
});

test('reports a missing verse', () => {
  expect(listMismatchedVerseIds([], EXPECTED_VERSES)).toEqual(['JHN-1-1']);
});

test('reports an unexpected verse', () => {
  expect(listMismatchedVerseIds([createVerse()], [])).toEqual(['JHN-1-1']);
});

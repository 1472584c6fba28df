import { parseUsfmBook } from './usfm-parser';

function parseLines(bookCode: string, ...lines: string[]) {
  return parseUsfmBook(bookCode, [`\\id ${bookCode}`, '\\mt1 Title', '\\c 1', ...lines].join('\n'));
}

test('splits a paragraph into verses, of which the first starts the block', () => {
  expect(parseLines('GEN', '\\p \\v 1 He baked. \\v 2 They ate.')).toMatchObject([
    { verse: 1, startsBlock: true, lines: [{ style: 'prose', text: 'He baked.' }] },
    { verse: 2, startsBlock: false, lines: [{ style: 'prose', text: 'They ate.' }] },
  ]);
});

test('continues a verse in the next paragraph', () => {
  expect(parseLines('GEN', '\\p \\v 1 He baked.', '\\p They ate. \\v 2 They slept.')).toMatchObject(
    [{ lines: [{ text: 'He baked.' }, { text: 'They ate.' }] }, { startsBlock: false }],
  );
});

test('starts a block when only markup precedes the verse', () => {
  const [verse] = parseLines('JHN', '\\p \\wj \\v 1 “Eat.”\\wj*');

  expect(verse.startsBlock).toBe(true);
});

test.each([
  ['\\q1 They ate.', 'poetry1'],
  ['\\q2 They ate.', 'poetry2'],
  ['\\li1 Rye', 'poetry1'],
  ['\\li2 Rye', 'poetry2'],
  ['\\pc BREAD', 'prose'],
  ['\\qr says the baker.', 'poetry2'],
  ['\\qr Selah', 'selah'],
])('gives "%s" the style %s', (line, expectedStyle) => {
  const [verse] = parseLines('PSA', '\\q1 \\v 1 He baked.', line);

  expect(verse.lines[1].style).toBe(expectedStyle);
});

test('attaches a heading to the next verse only', () => {
  const verses = parseLines(
    'GEN',
    '\\p \\v 1 He baked.',
    '\\s1 The Meal',
    '\\p \\v 2 They ate. \\v 3 They slept.',
  );

  expect(verses.map((verse) => verse.heading)).toEqual([null, 'The Meal', null]);
});

test('starts a stanza after a blank line', () => {
  const verses = parseLines('PSA', '\\q1 \\v 1 He baked.', '\\b ', '\\q1 \\v 2 They ate.');

  expect(verses.map((verse) => verse.startsStanza)).toEqual([false, true]);
});

test('separates a psalm’s superscription from its first verse', () => {
  expect(parseLines('PSA', '\\d \\v 1 A baker’s song.', '\\q1 He baked.')).toMatchObject([
    { superscription: 'A baker’s song.', lines: [{ text: 'He baked.' }] },
  ]);
});

test('reads \\d as verse text outside the Psalms', () => {
  expect(parseLines('ZEC', '\\d \\v 1 He baked.')).toMatchObject([
    { superscription: null, lines: [{ text: 'He baked.' }] },
  ]);
});

test('ignores the range label of a psalm book', () => {
  expect(parseLines('PSA', '\\ms BOOK X', '\\d Psalms 1–2', '\\q1 \\v 1 He baked.')).toMatchObject([
    { heading: null, superscription: null, lines: [{ text: 'He baked.' }] },
  ]);
});

test.each(['\\s2 The Baker', '\\qa BETH', '\\r (\\ref Ruth 1:1|RUT 1:1\\ref*)', '\\q1 '])(
  'adds no line for "%s"',
  (line) => {
    const [verse] = parseLines('PSA', '\\q1 \\v 1 He baked.', line);

    expect(verse.lines).toEqual([{ style: 'poetry1', text: 'He baked.' }]);
  },
);

test('marks the last verse of each chapter', () => {
  const verses = parseLines(
    'GEN',
    '\\p \\v 1 He baked. \\v 3 They ate.',
    '\\c 2',
    '\\p \\v 1 They slept.',
  );

  expect(verses).toMatchObject([
    { chapter: 1, verse: 1, endsChapter: false },
    { chapter: 1, verse: 3, endsChapter: true },
    { chapter: 2, verse: 1, endsChapter: true },
  ]);
});

test('rejects an unsupported paragraph marker', () => {
  expect(() => parseLines('GEN', '\\q3 \\v 1 He baked.')).toThrow(
    'Unsupported USFM marker \\q3 in GEN 1',
  );
});

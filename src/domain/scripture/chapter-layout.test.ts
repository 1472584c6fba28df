import { createVerse } from '../../../test/scripture-fixtures';
import { createFlowingBlocks, createVerseBlocks, findVerseBlockIndex } from './chapter-layout';

const COUPLET = [
  { style: 'poetry1', text: 'The bread is warm;' },
  { style: 'poetry2', text: 'the door is open.' },
];
const PROSE_LINE = { style: 'prose', text: 'So the baker sang.' };

const TWO_PARAGRAPHS = [
  createVerse({ verse: 1 }),
  createVerse({ verse: 2, startsBlock: false }),
  createVerse({ verse: 3 }),
];

test('joins a verse to the paragraph that it continues', () => {
  expect(createFlowingBlocks(TWO_PARAGRAPHS)).toMatchObject([
    { type: 'paragraph', parts: [{ verse: 1 }, { verse: 2 }] },
    { type: 'paragraph', parts: [{ verse: 3 }] },
  ]);
});

test('starts a paragraph at the second prose line of a verse', () => {
  const secondVerse = createVerse({
    verse: 2,
    startsBlock: false,
    lines: [PROSE_LINE, PROSE_LINE],
  });

  expect(createFlowingBlocks([createVerse(), secondVerse])).toMatchObject([
    { parts: [{ verse: 1 }, { verse: 2 }] },
    { parts: [{ verse: 2 }] },
  ]);
});

test('numbers only the first part of a verse that mixes prose and poetry', () => {
  const verse = createVerse({ lines: [PROSE_LINE, ...COUPLET, PROSE_LINE] });

  expect(createFlowingBlocks([verse])).toMatchObject([
    { type: 'paragraph', parts: [{ startsVerse: true }] },
    { type: 'lines', startsVerse: false, lines: COUPLET },
    { type: 'paragraph', parts: [{ startsVerse: false }] },
  ]);
});

test('puts a gap only between stanzas', () => {
  const verses = [
    createVerse({ verse: 1, lines: COUPLET, startsStanza: true }),
    createVerse({ verse: 2, lines: COUPLET }),
    createVerse({ verse: 3, lines: COUPLET, startsStanza: true }),
  ];

  expect(createFlowingBlocks(verses).map((block) => block.hasGapAbove)).toEqual([
    false,
    false,
    true,
  ]);
});

test('sets a heading and a superscription outside their verse', () => {
  const verse = createVerse({ heading: 'The Baker', superscription: 'A song.' });

  expect(createFlowingBlocks([verse])).toMatchObject([
    { type: 'heading', heading: 'The Baker', superscription: 'A song.' },
    { type: 'paragraph' },
  ]);
});

test('gives each verse its own block for a screen reader', () => {
  expect(createVerseBlocks(TWO_PARAGRAPHS).map((block) => block.verse)).toEqual([1, 2, 3]);
});

test.each([
  [2, 0],
  [3, 1],
  [4, -1],
])('finds verse %i at block index %i', (verse, expectedIndex) => {
  expect(findVerseBlockIndex(createFlowingBlocks(TWO_PARAGRAPHS), verse)).toBe(expectedIndex);
});

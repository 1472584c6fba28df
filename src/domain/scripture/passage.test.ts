import { createVerse } from '../../../test/scripture-fixtures';
import { createPassage, createPassagePreview, removeLineBreaks } from './passage';
import type { Verse } from './verse';

function createPsalmPassage(...verses: Verse[]) {
  const range = {
    bookCode: 'PSA',
    chapter: 117,
    verseStart: verses[0].verse,
    verseEnd: verses.at(-1).verse,
  };
  return createPassage(range, verses);
}

describe('createPassage', () => {
  test('joins the verses of one paragraph', () => {
    const passage = createPsalmPassage(
      createVerse({ text: 'He baked.' }),
      createVerse({ verse: 2, text: 'They ate.', startsBlock: false }),
    );

    expect(passage.lines).toEqual([{ style: 'prose', text: 'He baked. They ate.' }]);
  });

  test('starts a line at a new paragraph', () => {
    const passage = createPsalmPassage(
      createVerse({ text: 'He baked.', startsBlock: false }),
      createVerse({ verse: 2, text: 'They ate.' }),
    );

    expect(passage.lines.map((line) => line.text)).toEqual(['He baked.', 'They ate.']);
  });

  test('omits the heading and the superscription', () => {
    const passage = createPsalmPassage(
      createVerse({ heading: 'Bread', superscription: 'A song.', text: 'He baked.' }),
    );

    expect(passage.lines).toEqual([{ style: 'prose', text: 'He baked.' }]);
  });

  test('balances quotation marks across lines', () => {
    const passage = createPsalmPassage(
      createVerse({
        lines: [
          { style: 'poetry1', text: 'She said, “Come,' },
          { style: 'poetry2', text: 'and eat.' },
        ],
      }),
    );

    expect(passage.lines).toEqual([
      { style: 'poetry1', text: 'She said, “Come,' },
      { style: 'poetry2', text: 'and eat.”' },
    ]);
  });

  test('omits the verse numbers from the reference of a whole chapter', () => {
    const passage = createPsalmPassage(createVerse(), createVerse({ verse: 2, endsChapter: true }));

    expect(passage.reference).toBe('Psalm 117');
  });

  test('keeps the verse number of the last verse alone', () => {
    const passage = createPsalmPassage(createVerse({ verse: 2, endsChapter: true }));

    expect(passage.reference).toBe('Psalm 117:2');
  });
});

test('a preview is one line without Selah', () => {
  const passage = createPsalmPassage(
    createVerse({
      lines: [
        { style: 'poetry1', text: 'He baked;' },
        { style: 'selah', text: 'Selah' },
        { style: 'poetry2', text: 'they ate.' },
      ],
    }),
  );

  expect(createPassagePreview(passage).preview).toBe('He baked; they ate.');
});

test('a preview of a long passage ends at a word and closes its quotation', () => {
  const range = { bookCode: 'JHN', chapter: 1, verseStart: 1, verseEnd: 1 };
  const text = `She said, “${'Bring flour and water. '.repeat(10)}Hurry.”`;

  const { preview } = createPassagePreview(createPassage(range, [createVerse({ text })]));

  expect(preview).toBe(`She said, “${'Bring flour and water. '.repeat(5)}Bring flour…”`);
});

test('removeLineBreaks adds no space after an em dash', () => {
  expect(removeLineBreaks('He baked—\nthey ate.')).toBe('He baked—they ate.');
});

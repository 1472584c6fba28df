import { applyVersePress } from './verse-selection';

test('selects the first pressed verse', () => {
  expect(applyVersePress(null, 4)).toEqual({ verseStart: 4, verseEnd: 4 });
});

test('extends the selection to a later verse', () => {
  expect(applyVersePress({ verseStart: 4, verseEnd: 5 }, 9)).toEqual({
    verseStart: 4,
    verseEnd: 9,
  });
});

test('extends the selection to an earlier verse', () => {
  expect(applyVersePress({ verseStart: 4, verseEnd: 4 }, 1)).toEqual({
    verseStart: 1,
    verseEnd: 4,
  });
});

test('replaces a range with a verse inside it', () => {
  expect(applyVersePress({ verseStart: 1, verseEnd: 6 }, 3)).toEqual({
    verseStart: 3,
    verseEnd: 3,
  });
});

test('clears the selection when its only verse is pressed', () => {
  expect(applyVersePress({ verseStart: 4, verseEnd: 4 }, 4)).toBeNull();
});

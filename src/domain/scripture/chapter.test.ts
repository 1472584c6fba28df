import { findNextChapter, findPreviousChapter } from './chapter';

describe('findNextChapter', () => {
  test('advances within a book', () => {
    expect(findNextChapter({ bookCode: 'PSA', chapter: 23 })).toEqual({
      bookCode: 'PSA',
      chapter: 24,
    });
  });

  test('continues at the first chapter of the next book', () => {
    expect(findNextChapter({ bookCode: 'MAL', chapter: 4 })).toEqual({
      bookCode: 'MAT',
      chapter: 1,
    });
  });

  test('returns null after Revelation 22', () => {
    expect(findNextChapter({ bookCode: 'REV', chapter: 22 })).toBeNull();
  });
});

describe('findPreviousChapter', () => {
  test('goes back within a book', () => {
    expect(findPreviousChapter({ bookCode: 'PSA', chapter: 2 })).toEqual({
      bookCode: 'PSA',
      chapter: 1,
    });
  });

  test('continues at the last chapter of the previous book', () => {
    expect(findPreviousChapter({ bookCode: 'PRO', chapter: 1 })).toEqual({
      bookCode: 'PSA',
      chapter: 150,
    });
  });

  test('returns null before Genesis 1', () => {
    expect(findPreviousChapter({ bookCode: 'GEN', chapter: 1 })).toBeNull();
  });
});

import { getVerseKey, parseVerseKey } from './verse';

test('computes the key from the book number, chapter and verse', () => {
  expect(getVerseKey({ bookCode: 'JHN', chapter: 3, verse: 16 })).toBe(43_003_016);
});

test('parses a key with a three-digit chapter and verse', () => {
  expect(parseVerseKey(19_119_176)).toEqual({ bookCode: 'PSA', chapter: 119, verse: 176 });
});

test('rejects an unknown book code', () => {
  expect(() => getVerseKey({ bookCode: 'XYZ', chapter: 1, verse: 1 })).toThrow('received XYZ');
});

test('rejects a key past the last book', () => {
  expect(() => parseVerseKey(67_001_001)).toThrow('received 67001001');
});

import { formatPassageId, parsePassageId } from './passage-id';

const IDS_AND_RANGES = [
  ['PSA-118-24', { bookCode: 'PSA', chapter: 118, verseStart: 24, verseEnd: 24 }],
  ['1CO-13-4-7', { bookCode: '1CO', chapter: 13, verseStart: 4, verseEnd: 7 }],
] as const;

test.each(IDS_AND_RANGES)('parses %s', (id, range) => {
  expect(parsePassageId(id)).toEqual(range);
});

test.each(IDS_AND_RANGES)('formats %s', (id, range) => {
  expect(formatPassageId(range)).toBe(id);
});

test.each([
  ['an empty id', ''],
  ['an unknown book', 'XYZ-1-1'],
  ['a lowercase book', 'psa-23-1'],
  ['a missing verse', 'PSA-23'],
  ['a chapter past the end of the book', 'PSA-151-1'],
  ['verse 0', 'PSA-23-0'],
  ['a reversed range', 'PSA-23-6-1'],
  ['a redundant last verse', 'PSA-23-1-1'],
  ['a leading zero', 'PSA-023-1'],
  ['a verse that would overflow into the next chapter’s keys', 'PSA-23-1-1001'],
])('rejects %s', (_description, id) => {
  expect(parsePassageId(id)).toBeNull();
});

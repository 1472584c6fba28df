import fallbackRecords from '../../data/fallback-verses.json';
import { getBook } from '../../src/domain/scripture/books';
import { COLLECTIONS, findCollection } from '../../src/domain/scripture/collections';
import {
  formatPassageId,
  getVerseKeyRange,
  parsePassageId,
} from '../../src/domain/scripture/passage-id';
import { createWholeBibleContent, listWellKnownPassages } from './library-content';

const { curatedPassages } = createWholeBibleContent([]);

function listOverlappingKeyRanges(passages) {
  const keyRanges = passages
    .map(({ range }) => getVerseKeyRange(range))
    .sort((first, second) => first.startKey - second.startKey);
  return keyRanges.slice(1).filter(({ startKey }, index) => startKey <= keyRanges[index].endKey);
}

describe('the fallback verses', () => {
  test('begin with Psalm 118:24', () => {
    expect(fallbackRecords[0].id).toBe('PSA-118-24');
  });

  test('have the book, chapter and single verse of their ids', () => {
    for (const record of fallbackRecords) {
      const { bookCode, chapter, verseEnd } = parsePassageId(record.id);

      expect(record).toMatchObject({
        book: getBook(bookCode).name,
        chapter,
        verseStart: verseEnd,
        verseEnd,
      });
    }
  });

  test.each(['morning', 'midday', 'evening', 'night'])('include at least 5 for %s', (tag) => {
    expect(fallbackRecords.filter(({ tags }) => tags.includes(tag)).length).toBeGreaterThanOrEqual(
      5,
    );
  });
});

describe('the curation', () => {
  test('has no duplicate id', () => {
    const ids = curatedPassages.map(({ range }) => formatPassageId(range));

    expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
  });

  test('uses only the tags of collections', () => {
    const tags = curatedPassages.flatMap((passage) => passage.tags);

    expect(tags.filter((tag) => !findCollection(tag))).toEqual([]);
  });
});

describe.each(COLLECTIONS)('the $tag collection', ({ tag }) => {
  const passages = curatedPassages.filter(({ tags }) => tags.includes(tag));

  test('has at least 12 passages', () => {
    expect(passages.length).toBeGreaterThanOrEqual(12);
  });

  test('has no overlapping passages', () => {
    expect(listOverlappingKeyRanges(passages)).toEqual([]);
  });
});

describe('the well-known passages', () => {
  test('use only the tiers 1 to 3', () => {
    expect(new Set(listWellKnownPassages().map(({ tier }) => tier))).toEqual(new Set([1, 2, 3]));
  });

  test('do not overlap', () => {
    expect(listOverlappingKeyRanges(listWellKnownPassages())).toEqual([]);
  });
});

import { FakeDatabaseStorage } from '../../test/fakes/fake-database-storage';
import { createVerse } from '../../test/scripture-fixtures';
import { parsePassageId } from '../domain/scripture/passage-id';
import {
  findChapter,
  isWholeBibleIncluded,
  listCollectionPassageIds,
  listCollectionPassages,
  listCollections,
  listCuratedPassages,
  listPassageCollections,
  listPassagePreviews,
} from './scripture';

const PSALM_VERSES = [
  createVerse({
    bookCode: 'PSA',
    chapter: 9,
    heading: 'Bread',
    superscription: 'A song.',
    lines: [
      { style: 'poetry1', text: 'He baked;' },
      { style: 'poetry2', text: 'they ate.' },
    ],
  }),
  createVerse({ bookCode: 'PSA', chapter: 9, verse: 2, startsStanza: true, endsChapter: true }),
];

const libraryContent = {
  includesWholeBible: true,
  verses: [...PSALM_VERSES, createVerse({ bookCode: 'PSA', chapter: 10 }), createVerse()],
  curatedPassages: [
    { range: parsePassageId('JHN-1-1'), tags: ['night'] },
    { range: parsePassageId('PSA-10-1'), tags: ['grief', 'night'] },
    { range: parsePassageId('PSA-9-1-2'), tags: ['night'] },
  ],
};

let dependencies;

beforeAll(async () => {
  const libraryDatabase = await new FakeDatabaseStorage({ libraryContent }).openLibraryDatabase();
  dependencies = { libraryDatabase };
});

test('reports that a full build includes the whole Bible', async () => {
  expect(await isWholeBibleIncluded(dependencies)).toBe(true);
});

test('lists the curated passages in canonical order', async () => {
  const passages = await listCuratedPassages(dependencies);

  expect(passages.map((passage) => passage.reference)).toEqual([
    'Psalm 9',
    'Psalm 10:1',
    'John 1:1',
  ]);
});

test('previews a curated passage on one line, without its superscription', async () => {
  const [passage] = await listCuratedPassages(dependencies);

  expect(passage).toEqual({
    id: 'PSA-9-1-2',
    bookCode: 'PSA',
    reference: 'Psalm 9',
    preview: 'He baked; they ate. The baker rose early.',
  });
});

test('lists previews in the order of the ids', async () => {
  expect(await listPassagePreviews(dependencies, ['JHN-1-1', 'PSA-9-1'])).toEqual([
    { id: 'JHN-1-1', bookCode: 'JHN', reference: 'John 1:1', preview: 'The baker rose early.' },
    { id: 'PSA-9-1', bookCode: 'PSA', reference: 'Psalm 9:1', preview: 'He baked; they ate.' },
  ]);
});

test('omits the previews of malformed and absent ids', async () => {
  const previews = await listPassagePreviews(dependencies, ['malformed', 'GEN-1-1', 'JHN-1-1']);

  expect(previews.map((preview) => preview.id)).toEqual(['JHN-1-1']);
});

describe('collections', () => {
  test('lists only the non-empty collections, in display order', async () => {
    const collections = await listCollections(dependencies);

    expect(collections.map((collection) => collection.title)).toEqual(['Night', 'Grief']);
  });

  test('lists the ids of a collection in canonical order', async () => {
    expect(await listCollectionPassageIds(dependencies, 'night')).toEqual([
      'PSA-9-1-2',
      'PSA-10-1',
      'JHN-1-1',
    ]);
  });

  test('lists only the passages that have the tag', async () => {
    const passages = await listCollectionPassages(dependencies, 'grief');

    expect(passages.map((passage) => passage.id)).toEqual(['PSA-10-1']);
  });

  test('lists no passage for an unknown tag', async () => {
    expect(await listCollectionPassages(dependencies, 'unknown')).toEqual([]);
  });

  test('lists the collections that contain a passage', async () => {
    const collections = await listPassageCollections(dependencies, 'JHN-1-1');

    expect(collections.map((collection) => collection.tag)).toEqual(['night']);
  });
});

describe('findChapter', () => {
  test('returns the verses with their headings, superscriptions and lines', async () => {
    const chapter = await findChapter(dependencies, { bookCode: 'PSA', chapter: 9 });

    expect(chapter.verses).toEqual(PSALM_VERSES);
  });

  test('returns the previous and the next chapter', async () => {
    expect(await findChapter(dependencies, { bookCode: 'JHN', chapter: 1 })).toMatchObject({
      previousChapter: { bookCode: 'LUK', chapter: 24 },
      nextChapter: { bookCode: 'JHN', chapter: 2 },
    });
  });

  test.each([
    ['an unknown book', { bookCode: 'XYZ', chapter: 1 }],
    ['a chapter that is not a number', { bookCode: 'PSA', chapter: NaN }],
    ['a chapter that the library lacks', { bookCode: 'GEN', chapter: 1 }],
  ])('returns null for %s', async (_description, chapterRef) => {
    expect(await findChapter(dependencies, chapterRef)).toBeNull();
  });
});

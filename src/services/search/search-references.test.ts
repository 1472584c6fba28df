import { createInventedLibrary } from '../../../test/search-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { searchReferences } from './search-references';

const wholeBibleInstall = createInventedLibrary({
  'MAT-17-20': 'The mill stood still.',
  'MAT-17-22': 'The wind returned.',
  'JHN-3-1': 'The baker rose early.',
  'JHN-3-2': 'She lit the oven.',
  'JHN-4-1': 'The bread was ready.',
  'JUD-1-22': 'The shop closed.',
});
const fallbackDependencies = createTestDependencies();

async function resolveQuery(query: string, { libraryDatabase } = wholeBibleInstall) {
  const { passages, problem } = await searchReferences(libraryDatabase, query);
  return { ids: passages.map((hit) => hit.textRef.id), problem };
}

test('returns a passage with its reference and opening words', async () => {
  const { passages } = await searchReferences(wholeBibleInstall.libraryDatabase, 'jn 3 2');

  expect(passages).toMatchObject([{ title: 'John 3:2', excerpt: { text: 'She lit the oven.' } }]);
});

test.each(['John 3', 'John 3:1-50', 'John 3:1-5000'])(
  'ends %j at the last verse of the chapter',
  async (query) => {
    expect(await resolveQuery(query)).toEqual({ ids: ['JHN-3-1-2'], problem: null });
  },
);

test('omits the interpretation of an ambiguous book that does not exist', async () => {
  expect(await resolveQuery('Jud 22')).toEqual({ ids: ['JUD-1-22'], problem: null });
});

test.each(['John 3:99', 'John 3:0', 'John 3:1001'])(
  'gives the last verse and the chapter for %j',
  async (query) => {
    expect(await resolveQuery(query)).toEqual({
      ids: ['JHN-3-1-2'],
      problem: { kind: 'verseOutOfRange', chapterReference: 'John 3', lastVerse: 2 },
    });
  },
);

test('gives the chapter count for a chapter out of range', async () => {
  expect(await resolveQuery('John 22:1')).toEqual({
    ids: [],
    problem: { kind: 'chapterOutOfRange', bookCode: 'JHN', bookName: 'John', chapterCount: 21 },
  });
});

test('offers the verses around a verse that the translation omits', async () => {
  expect(await resolveQuery('Matthew 17:21')).toEqual({
    ids: ['MAT-17-20-22'],
    problem: { kind: 'verseOmitted', reference: 'Matthew 17:21' },
  });
});

test('offers both parts of a range across chapters', async () => {
  expect(await resolveQuery('John 3:2-4:1')).toEqual({
    ids: ['JHN-3-2', 'JHN-4-1'],
    problem: { kind: 'rangeAcrossChapters' },
  });
});

test('finds a fallback verse', async () => {
  expect(await resolveQuery('John 3:16', fallbackDependencies)).toEqual({
    ids: ['JHN-3-16'],
    problem: null,
  });
});

test('attributes a missing verse to the fallback library', async () => {
  expect(await resolveQuery('John 3:17', fallbackDependencies)).toEqual({
    ids: [],
    problem: { kind: 'notInFallbackLibrary', reference: 'John 3:17' },
  });
});

test('offers the fallback verses of an incomplete chapter', async () => {
  expect(await resolveQuery('Psalm 23', fallbackDependencies)).toEqual({
    ids: ['PSA-23-1'],
    problem: { kind: 'notInFallbackLibrary', reference: 'Psalm 23' },
  });
});

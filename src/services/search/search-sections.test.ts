import { FakeDatabaseStorage } from '../../../test/fakes/fake-database-storage';
import { createVerse } from '../../../test/scripture-fixtures';
import { formatMarkedText } from '../../../test/search-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { searchLibrary } from './search-library';

const verses = [
  createVerse({ chapter: 2, verse: 1, heading: 'The Miller’s Song' }),
  createVerse({ chapter: 2, verse: 2 }),
  createVerse({ chapter: 2, verse: 3, heading: 'The Cold Oven', text: 'A cold oven.' }),
  createVerse({ chapter: 2, verse: 4, heading: 'Market Day' }),
  createVerse({ chapter: 2, verse: 5, endsChapter: true }),
  createVerse({ chapter: 3, verse: 1, text: 'A day at the market.' }),
  createVerse({ chapter: 3, verse: 2, text: 'It was market day.', endsChapter: true }),
];
const libraryContent = { includesWholeBible: true, verses, curatedPassages: [] };
const dependencies = createTestDependencies(new FakeDatabaseStorage({ libraryContent }));

async function listHitTitles(query: string) {
  const { scripture } = await searchLibrary(dependencies, query);
  return scripture.hits.map((hit) => hit.title);
}

test('finds the verses from a matching heading to the next heading', async () => {
  expect(await listHitTitles('millers song')).toEqual(['John 2:1–2']);
});

test('ends a section with its chapter', async () => {
  expect(await listHitTitles('market day')).toContain('John 2:4–5');
});

test('uses the marked heading as the excerpt', async () => {
  const { scripture } = await searchLibrary(dependencies, 'millers song');

  expect(formatMarkedText(scripture.hits[0].excerpt)).toBe('The [Miller’s Song]');
});

test('ranks a section between the exact and the similar verses', async () => {
  expect(await listHitTitles('market day')).toEqual(['John 3:2', 'John 2:4–5', 'John 3:1']);
});

test('returns a one-verse section once when its text also matches', async () => {
  expect(await listHitTitles('cold oven')).toEqual(['John 2:3']);
});

import * as fc from 'fast-check';

import { createInventedLibrary, createPrayerInstall } from '../../../test/search-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { searchLibrary } from './search-library';

const dependencies = createTestDependencies();

test.each(['anxiety', 'anxi', 'Worried', 'verses about worry'])(
  'finds the Anxiety collection for %j',
  async (query) => {
    const { collections } = await searchLibrary(dependencies, query);

    expect(collections.map((collection) => collection.tag)).toEqual(['anxiety']);
  },
);

test('offers no collection for a phrase that only contains its title', async () => {
  expect((await searchLibrary(dependencies, 'peace I leave with you')).collections).toEqual([]);
});

test('offers no collection that has no passage', async () => {
  const uncuratedDependencies = createInventedLibrary({ 'GEN-1-1': 'The baker rose.' });

  expect((await searchLibrary(uncuratedDependencies, 'anxiety')).collections).toEqual([]);
});

test('searches a book name both as a book and as a word', async () => {
  const results = await searchLibrary(
    createInventedLibrary({ 'GEN-1-1': 'A chalk mark.' }),
    'mark',
  );

  expect(results).toMatchObject({
    references: { bookCodes: ['MRK'] },
    scripture: { hits: [{ title: 'Genesis 1:1' }] },
  });
});

test('does not search a numbered reference as words', async () => {
  const results = await searchLibrary(
    createInventedLibrary({ 'MRK-4-1': 'A chalk mark.' }),
    'mark 4',
  );

  expect(results.scripture.hits).toEqual([]);
});

test.each([
  [1, true],
  [2, false],
])('with a limit of %i of 2 matches, hasMore is %s', async (scriptureLimit, hasMore) => {
  const seededDependencies = createInventedLibrary({
    'GEN-1-1': 'One oven.',
    'GEN-1-2': 'Two ovens.',
  });

  const { scripture } = await searchLibrary(seededDependencies, 'oven', {
    prayerLimit: 1,
    scriptureLimit,
  });

  expect([scripture.hits.length, scripture.hasMore]).toEqual([scriptureLimit, hasMore]);
});

test.each(['', '  ', '"', '""', '%', '*', '🙏', '\0', '\uD83D'])(
  'returns nothing for %j',
  async (query) => {
    expect(await searchLibrary(dependencies, query)).toEqual({
      references: { passages: [], bookCodes: [], problem: null },
      collections: [],
      prayers: { hits: [], hasMore: false },
      scripture: { hits: [], hasMore: false },
    });
  },
);

test.each([
  ['self-control', '2 Timothy 1:7'],
  ['shall NOT want', 'Psalm 23:1'],
  ['"jesus wept', 'John 11:35'],
  ['NEAR(brokenhearted', 'Psalm 34:18'],
  ['jesus: ^wept*', 'John 11:35'],
])('reads the FTS5 syntax in %j as words', async (query, expectedTitle) => {
  expect((await searchLibrary(dependencies, query)).scripture.hits[0]?.title).toBe(expectedTitle);
});

test('searches the start of a query of 10,000 characters', async () => {
  const { scripture } = await searchLibrary(dependencies, ''.padEnd(10_000, 'jesus wept '));

  expect(scripture.hits[0]?.title).toBe('John 11:35');
});

test('marks a word in every Scripture hit of any query', async () => {
  const seededDependencies = await createPrayerInstall([{ body: 'Lord, 求主 help me.' }]);
  const fragment = fc.oneof(
    fc.constantFrom(' ', ' ', 'the', 'lord', 'thee', 'lov', 'John', '3', 'OR', 'constructor', '主'),
    fc.constantFrom(...'"\':-,*()\\'),
    fc.string({ unit: 'binary', maxLength: 2 }),
    fc.stringMatching(/^[a-z]{1,6}$/),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(fragment), async (fragments) => {
      const { scripture } = await searchLibrary(seededDependencies, fragments.join(''));

      expect(scripture.hits.filter((hit) => hit.excerpt.markedRanges.length === 0)).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

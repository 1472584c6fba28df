import { createInventedLibrary, formatMarkedText } from '../../../test/search-helpers';
import { createTestDependencies } from '../../../test/test-dependencies';
import { searchLibrary } from './search-library';

const fallbackDependencies = createTestDependencies();

async function listHitIds(query: string, dependencies = fallbackDependencies) {
  const { scripture } = await searchLibrary(dependencies, query);
  return scripture.hits.map((hit) => hit.textRef.id);
}

describe('word matching', () => {
  test.each([
    ['a prefix', 'bak', 'A [baker] rose.'],
    ['a prefix of only the commonest words', 'th', '[The] baker rose.'],
    ['a prefix before another word', 'bak rose', 'A [baker rose].'],
    ['a one-letter prefix that ends a phrase', 'baker r', 'A [baker rose].'],
    ['a singular', 'ovens', 'One [oven].'],
    ['a plural', 'city ', 'Two [cities].'],
    ['a straight apostrophe', "baker's", 'The [baker’s] oven.'],
    ['a curly apostrophe', 'baker’s', 'The [baker’s] oven.'],
    ['a missing apostrophe', 'bakers', 'The [baker’s] oven.'],
    ['a misspelling', 'barly', 'Some [barley].'],
    ['a wrong first letter', 'varley', 'Some [barley].'],
    ['an archaic verb', 'runneth', 'She [runs].'],
    ['an archaic pronoun', 'thy oven', 'Light [your oven].'],
    ['a British spelling', 'colours', 'One [color].'],
    ['an irregular verb', 'bought', 'We [buy] flour.'],
    ['another translation’s word', 'charity', 'With [love].'],
    ['a compound typed as two words', 'store house', 'A [storehouse].'],
    ['two words typed as one', 'barleybread', 'Some [barley bread].'],
    ['a number in digits', '40 ovens', 'All [forty ovens].'],
  ])('matches and marks %s', async (_, query, markedText) => {
    const dependencies = createInventedLibrary({ 'GEN-1-1': markedText.replace(/[[\]]/g, '') });

    const { scripture } = await searchLibrary(dependencies, query);

    expect(scripture.hits.map((hit) => formatMarkedText(hit.excerpt))).toEqual([markedText]);
  });

  test('does not complete a library word that a space ends', async () => {
    const dependencies = createInventedLibrary({ 'GEN-1-1': 'A mill.', 'GEN-1-2': 'A millstone.' });

    expect(await listHitIds('mill ', dependencies)).toEqual(['GEN-1-1']);
  });

  test('finds nothing for a word that resembles none', async () => {
    expect(await listHitIds('xylophone')).toEqual([]);
  });
});

describe('ranking', () => {
  const dependencies = createInventedLibrary(
    {
      'GEN-10-1': 'The warm bread is gone.',
      'EXO-1-1': 'She sold warm bread and honey.',
      'PSA-3-1': 'The bread is warm.',
      'JHN-2-1': 'We ate warm bread.',
    },
    ['PSA-3-1', 'JHN-2-1'],
  );

  test('ranks a curated verse above an obscure one', async () => {
    expect((await listHitIds('warm bread', dependencies))[0]).toBe('JHN-2-1');
  });

  test('ranks a well-known verse above an obscure one', async () => {
    const seededDependencies = createInventedLibrary({
      'GEN-10-1': 'One oven.',
      'MAT-18-20': 'One oven.',
    });

    expect(await listHitIds('one oven', seededDependencies)).toEqual(['MAT-18-20', 'GEN-10-1']);
  });

  test('ranks every exact phrase above a curated verse with the same words', async () => {
    expect((await listHitIds('warm bread', dependencies)).indexOf('PSA-3-1')).toBe(3);
  });

  test('ranks the verse with the most words first', async () => {
    expect((await listHitIds('honey butter bread sold', dependencies))[0]).toBe('EXO-1-1');
  });

  test.each(['"warm bread"', '“warm bread”'])('requires the quoted phrase %s', async (query) => {
    expect(await listHitIds(query, dependencies)).toEqual(['JHN-2-1', 'GEN-10-1', 'EXO-1-1']);
  });

  test('ranks by the words outside a quoted phrase', async () => {
    expect((await listHitIds('honey "warm bread"', dependencies))[0]).toBe('EXO-1-1');
  });
});

test.each([
  ['the lord is my shepard', 'PSA-23-1'],
  ['fear not for I am with thee', 'ISA-41-10'],
  ['be stil and no that i am god', 'PSA-46-10'],
  ['come unto me all ye that labour', 'MAT-11-28'],
  ['“cast all your cares upon him”', '1PE-5-7'],
])('finds the verse remembered as %j', async (query, expectedId) => {
  expect((await listHitIds(query))[0]).toBe(expectedId);
});

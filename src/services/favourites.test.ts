import { createTestDependencies } from '../../test/test-dependencies';
import { writeSettings } from '../database/settings-repository';
import { saveCustomPrayer } from './custom-prayers';
import { addFavourite, listFavouritePreviews, removeFavourite } from './favourites';

const PASSAGE_IDS = ['PSA-23-1', 'JHN-3-16', 'PSA-4-8'];

function createPassageRef(id) {
  return { kind: 'library', id };
}

async function createRotation(passageIds, rotateIndex = 0) {
  const dependencies = createTestDependencies();
  for (const id of passageIds) await addFavourite(dependencies, createPassageRef(id));
  await writeSettings(dependencies.userDatabase, { rotateIndex });
  return dependencies;
}

async function listIds(dependencies) {
  return (await listFavouritePreviews(dependencies)).map(({ textRef }) => textRef.id);
}

async function findNextId(dependencies) {
  return (await listFavouritePreviews(dependencies)).find(({ isNext }) => isNext)?.textRef.id;
}

test('lists the favourites in the order in which they were added', async () => {
  expect(await listIds(await createRotation(PASSAGE_IDS))).toEqual(PASSAGE_IDS);
});

test('ignores a second addition of a favourite', async () => {
  expect(await listIds(await createRotation([...PASSAGE_IDS, 'PSA-23-1']))).toEqual(PASSAGE_IDS);
});

test('appends a favourite after the clock was set back', async () => {
  const dependencies = await createRotation(['PSA-23-1']);
  dependencies.clock.advanceTime({ days: -2 });

  await addFavourite(dependencies, createPassageRef('PHP-4-13'));

  expect(await listIds(dependencies)).toEqual(['PSA-23-1', 'PHP-4-13']);
});

test('keeps the next favourite on an addition when rotateIndex exceeds the count', async () => {
  const dependencies = await createRotation(PASSAGE_IDS, 7);

  await addFavourite(dependencies, createPassageRef('PHP-4-13'));

  expect(await findNextId(dependencies)).toBe('JHN-3-16');
});

test.each([
  [1, 'PSA-23-1', 'JHN-3-16'],
  [1, 'JHN-3-16', 'PSA-4-8'],
  [1, 'PSA-4-8', 'JHN-3-16'],
  [2, 'PSA-4-8', 'PSA-23-1'],
  [2, 'PHP-4-13', 'PSA-4-8'],
  [4, 'PSA-23-1', 'JHN-3-16'],
])('at rotateIndex %i, removing %s leaves %s next', async (rotateIndex, removedId, expectedId) => {
  const dependencies = await createRotation(PASSAGE_IDS, rotateIndex);

  await removeFavourite(dependencies, createPassageRef(removedId));

  expect(await findNextId(dependencies)).toBe(expectedId);
});

test('removes the only favourite', async () => {
  const dependencies = await createRotation(['PSA-23-1']);

  await removeFavourite(dependencies, createPassageRef('PSA-23-1'));

  expect(await listFavouritePreviews(dependencies)).toEqual([]);
});

test('lists an unavailable passage without making it next', async () => {
  const dependencies = await createRotation(['MAT-17-21', 'not-an-id', 'JHN-11-35']);

  expect(await listFavouritePreviews(dependencies)).toMatchObject([
    { title: 'Matthew 17:21', preview: null, isNext: false },
    { title: 'Unavailable passage', preview: null, isNext: false },
    { title: 'John 11:35', preview: 'Jesus wept.', isNext: true },
  ]);
});

test('lists a favourite prayer with its words on one line', async () => {
  const dependencies = createTestDependencies();
  await saveCustomPrayer(dependencies, 'a', { title: 'Dawn', body: 'Wake\nme.', locale: 'en-US' });

  await addFavourite(dependencies, { kind: 'custom', id: 'a' });

  expect(await listFavouritePreviews(dependencies)).toMatchObject([
    { title: 'Dawn', preview: 'Wake me.' },
  ]);
});

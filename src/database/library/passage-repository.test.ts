import { FakeDatabaseStorage } from '../../../test/fakes/fake-database-storage';
import { createVerse } from '../../../test/scripture-fixtures';
import { findPassage } from './passage-repository';

function openLibraryWithoutVerse2({ includesWholeBible }) {
  const verses = [createVerse({ text: 'He baked.' }), createVerse({ verse: 3, text: 'They ate.' })];
  const libraryContent = { includesWholeBible, verses, curatedPassages: [] };
  return new FakeDatabaseStorage({ libraryContent }).openLibraryDatabase();
}

test('finds a passage by its id', async () => {
  const library = await new FakeDatabaseStorage().openLibraryDatabase();

  expect(await findPassage(library, 'JHN-11-35')).toMatchObject({
    id: 'JHN-11-35',
    reference: 'John 11:35',
    lines: [{ style: 'prose', text: 'Jesus wept.' }],
  });
});

test.each([
  ['a malformed id', 'John 1:1'],
  ['an absent chapter', 'JHN-2-1'],
  ['an absent first verse', 'JHN-1-2-3'],
  ['an absent last verse', 'JHN-1-1-99'],
])('returns null for %s', async (_description, id) => {
  const library = await openLibraryWithoutVerse2({ includesWholeBible: true });

  expect(await findPassage(library, id)).toBeNull();
});

test('spans a verse number that the translation omits', async () => {
  const library = await openLibraryWithoutVerse2({ includesWholeBible: true });

  const passage = await findPassage(library, 'JHN-1-1-3');

  expect(passage.lines.map((line) => line.text)).toEqual(['He baked.', 'They ate.']);
});

test('returns null when a fallback library lacks a verse inside the range', async () => {
  const library = await openLibraryWithoutVerse2({ includesWholeBible: false });

  expect(await findPassage(library, 'JHN-1-1-3')).toBeNull();
});

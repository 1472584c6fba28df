import { screen } from '@testing-library/react-native';

import { FakeDatabaseStorage } from '../../../test/fakes/fake-database-storage';
import { createSeededDependencies, press, renderApp } from '../../../test/render-app';
import { createVerse } from '../../../test/scripture-fixtures';
import { createTestDependencies } from '../../../test/test-dependencies';
import { completeWelcome } from '../../services/welcome';

const VERSES = [
  createVerse({ bookCode: 'PSA', chapter: 118, verse: 24 }),
  createVerse({ bookCode: 'LUK', chapter: 24, text: 'The mill stood still.' }),
  createVerse({ verse: 1, heading: 'The Baker', superscription: 'A song of flour.' }),
  createVerse({ verse: 2, text: 'He lit the oven.', startsBlock: false }),
  createVerse({
    verse: 3,
    lines: [{ style: 'poetry1', text: 'Bread is warm.' }],
    endsChapter: true,
  }),
  createVerse({ chapter: 2, text: 'The town awoke.' }),
];

async function renderBible(path, { isScreenReaderEnabled = false } = {}) {
  const libraryContent = { includesWholeBible: true, verses: VERSES, curatedPassages: [] };
  const dependencies = createTestDependencies(new FakeDatabaseStorage({ libraryContent }));
  dependencies.screenReader.enabled = isScreenReaderEnabled;
  await completeWelcome(dependencies);
  return renderApp(dependencies, path);
}

function pressVerse(verse) {
  return press(new RegExp(`^Verse ${verse},`), 'checkbox');
}

test('opens a chapter from the list of books', async () => {
  await renderBible('/bible');

  await press('New Testament', 'tab');
  await press('John, 21 chapters');
  await press('John 1');

  expect(screen.getByRole('heading', { name: 'The Baker' })).toBeOnTheScreen();
});

test('opens the passage from a first to a last verse, without the superscription', async () => {
  await renderBible('/bible/JHN/1');

  await pressVerse(1);
  await pressVerse(3);
  await press('Continue');

  expect(screen.getByRole('article')).toHaveAccessibleName(
    'The baker rose early. He lit the oven.\nBread is warm.',
  );
});

test('checks the verses between the first and the last', async () => {
  await renderBible('/bible/JHN/1');

  await pressVerse(3);
  await pressVerse(1);

  expect(screen.getByRole('checkbox', { name: /^Verse 2,/ })).toBeChecked();
});

test('clears the selection', async () => {
  await renderBible('/bible/JHN/1');
  await pressVerse(2);

  await press('Clear');

  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
});

// Neither VoiceOver nor TalkBack can focus a checkbox that is nested text.
test('renders a prose verse as a view for a screen reader', async () => {
  await renderBible('/bible/JHN/1', { isScreenReaderEnabled: true });

  expect(screen.getByRole('checkbox', { name: /^Verse 2,/ }).type).toBe('View');
});

test('announces the selection to a screen reader', async () => {
  const { screenReader } = await renderBible('/bible/JHN/1', { isScreenReaderEnabled: true });

  await pressVerse(1);
  await pressVerse(2);

  expect(screenReader.announcedMessages.at(-1)).toMatch(/^John 1:1–2 selected/);
});

test('moves to the next chapter', async () => {
  await renderBible('/bible/JHN/1');

  await press('Next chapter, John 2');

  expect(screen.getByText(/The town awoke/)).toBeOnTheScreen();
});

test('moves to the last chapter of the previous book', async () => {
  await renderBible('/bible/JHN/1');

  await press('Previous chapter, Luke 24');

  expect(screen.getByText(/The mill stood still/)).toBeOnTheScreen();
});

test('redirects a chapter that does not exist to the Library', async () => {
  await renderBible('/bible/JHN/99');

  expect(screen).toHavePathname('/library');
});

test('redirects a chapter of the fallback library to the Library', async () => {
  await renderApp(await createSeededDependencies(), '/bible/JHN/3');

  expect(screen).toHavePathname('/library');
});

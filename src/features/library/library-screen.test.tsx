import { fireEvent, screen } from '@testing-library/react-native';

import { FakeDatabaseStorage } from '../../../test/fakes/fake-database-storage';
import {
  createSeededDependencies,
  press,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../test/render-app';
import { createVerse } from '../../../test/scripture-fixtures';
import { createTestDependencies } from '../../../test/test-dependencies';
import { listSchedules } from '../../database/schedule-repository';
import { completeWelcome } from '../../services/welcome';

const PRAYER_DATA = {
  customPrayers: [{ title: 'Before a meeting', body: 'Help me to be still.' }],
  favourites: [{ textRef: { kind: 'library', id: 'PSA-4-8' } }],
};

async function renderLibrary(seedData) {
  return renderApp(await createSeededDependencies(seedData), '/library');
}

function listRowLabels(pattern) {
  return screen
    .queryAllByRole('button', { name: pattern })
    .map((row) => row.props.accessibilityLabel);
}

describe('browsing', () => {
  test('says that the fallback library is not the whole Bible', async () => {
    await renderLibrary();

    expect(screen.getByText('The whole Bible is not included')).toBeOnTheScreen();
  });

  test('starts a schedule from a collection', async () => {
    await renderLibrary();

    await press('Peace collection');
    await press('Use for a schedule');

    expect(screen.getByRole('button', { name: 'What to pray, Peace verses' })).toBeOnTheScreen();
  });

  test('marks the favourite that is next', async () => {
    const favourites = ['PSA-4-8', 'JHN-11-35'].map((id) => ({ textRef: { kind: 'library', id } }));
    await renderLibrary({ favourites, settings: { rotateIndex: 1 } });

    await press('Favourites', 'tab');

    expect(listRowLabels(/, Next,/)).toEqual(['John 11:35, Next, Jesus wept.']);
  });

  test('shows the empty state of My prayers', async () => {
    await renderLibrary();

    await press('My prayers', 'tab');

    expect(screen.getByText('Add your own prayer or passage')).toBeOnTheScreen();
  });

  test('loads the next page of prayers at the end of the list', async () => {
    await renderLibrary({ customPrayers: [{ title: 'Oldest' }, ...Array(50).fill({})] });
    await press('My prayers', 'tab');

    await runAndSettle(() =>
      fireEvent.scroll(screen.getByText('Add a prayer'), {
        nativeEvent: { contentOffset: { y: 4400 } },
      }),
    );

    expect(screen.getByText('Oldest')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('opens the passage of a reference', async () => {
    await renderLibrary();

    await typeText('Search', 'jn 11 35');
    await press(/^John 11:35/);

    expect(screen).toHavePathname('/text/library/JHN-11-35');
  });

  test('marks the matched words of a prayer', async () => {
    await renderLibrary(PRAYER_DATA);

    await typeText('Search', 'meeting');

    expect(screen.getByText('meeting')).toHaveStyle({ backgroundColor: '#F6E3D2' });
  });

  test.each([
    ['John 30:1', 'John has 21 chapters.'],
    ['John 1:99', 'John 1 ends at verse 3.'],
    ['John 1:2', /^John 1:2 is not in the Berean Standard Bible/],
    ['John 1:1-2:4', 'A passage stays within one chapter'],
  ])('explains the reference %s', async (queryText, expectedText) => {
    const verses = [createVerse({ verse: 1 }), createVerse({ verse: 3, endsChapter: true })];
    const libraryContent = { includesWholeBible: true, verses, curatedPassages: [] };
    const dependencies = createTestDependencies(new FakeDatabaseStorage({ libraryContent }));
    await completeWelcome(dependencies);
    await renderApp(dependencies, '/library');

    await typeText('Search', queryText);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('explains a reference that the fallback library lacks', async () => {
    await renderLibrary();

    await typeText('Search', 'Esther 8:9');

    expect(screen.getByText(/^Esther 8:9 is not among the verses/)).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await renderLibrary();

    await typeText('Search', '%');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  test('shows more prayers on request', async () => {
    await renderLibrary({ customPrayers: Array(7).fill({}) });
    await typeText('Search', 'family');
    expect(listRowLabels(/^For my family/)).toHaveLength(5);

    await press('Show more prayers');

    expect(listRowLabels(/^For my family/)).toHaveLength(7);
  });

  test('ignores the results of a slow earlier query', async () => {
    const { userDatabase } = await renderLibrary(PRAYER_DATA);
    const { execute } = userDatabase;
    let resumeQuery;
    jest.spyOn(userDatabase, 'execute').mockImplementationOnce(async (...parameters) => {
      await new Promise((resolve) => (resumeQuery = resolve));
      return execute(...parameters);
    });
    await typeText('Search', 'meeting');
    await typeText('Search', '"Jesus wept"');

    await runAndSettle(() => resumeQuery());

    expect(listRowLabels(/meeting|wept/)).toEqual(['John 11:35, Jesus wept.']);
  });

  test('returns to the selected tab on Cancel', async () => {
    await renderLibrary();
    await press('Favourites', 'tab');
    await typeText('Search', 'peace');

    await press('Cancel search');

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });
});

describe('text picker', () => {
  async function saveScheduleText(selectText) {
    const dependencies = await createSeededDependencies(PRAYER_DATA);
    await renderApp(dependencies, '/schedule/new');
    await press(/^What to pray/);
    await selectText();
    await press('Save');
    const [schedule] = await listSchedules(dependencies.userDatabase);
    return schedule.textRef;
  }

  test('selects the rotation of favourites', async () => {
    const textRef = await saveScheduleText(() => press('Rotate through my favourites'));

    expect(textRef).toEqual({ kind: 'rotate', id: null });
  });

  test('selects a collection', async () => {
    const textRef = await saveScheduleText(() => press('Night collection'));

    expect(textRef).toEqual({ kind: 'rotate', id: null, collectionTag: 'night' });
  });

  test('selects a passage by its reference', async () => {
    const textRef = await saveScheduleText(async () => {
      await typeText('Search', 'John 3:16');
      await press(/^John 3:16/);
    });

    expect(textRef).toEqual({ kind: 'library', id: 'JHN-3-16' });
  });

  test('selects a custom prayer', async () => {
    const textRef = await saveScheduleText(async () => {
      await press('My prayers', 'tab');
      await press(/^Before a meeting/);
    });

    expect(textRef).toEqual({ kind: 'custom', id: 'prayer-1' });
  });
});

test('the back button ends a search before it leaves the Library', async () => {
  const { backButton } = await renderLibrary();
  await typeText('Search', 'be still');

  await runAndSettle(() => backButton.emitPress());

  expect(screen.getByRole('tab', { name: 'Scripture' })).toBeVisible();
  expect(backButton.emitPress()).toBe(false);
});

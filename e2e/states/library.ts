import type { AppDriver } from '../support/app-driver';
import type { ScreenState } from '../support/screen-state';

const UNAVAILABLE_FAVOURITES = ['PSA-46-10', 'MAT-17-21'].map((id) => ({
  textRef: { kind: 'library', id },
}));

const LIBRARY_DATA = {
  customPrayers: [
    {
      title: 'Before a hard meeting',
      body: 'Lord, help me to be still and to listen before I speak.',
    },
  ],
  favourites: [
    { textRef: { kind: 'library', id: 'PSA-46-10' } },
    { textRef: { kind: 'custom', id: 'prayer-1' } },
    { textRef: { kind: 'library', id: 'PHP-4-13' } },
    { textRef: { kind: 'library', id: 'PSA-4-8' } },
  ],
  settings: { rotateIndex: 1 },
};

async function openPath(app: AppDriver, path: string, expectedText: string | RegExp) {
  await app.start({ ...LIBRARY_DATA, path });
  await app.waitForText(expectedText);
}

/** `expectedText` must not be on Home, which stays mounted behind the Library. */
async function searchLibrary(app: AppDriver, queryText: string, expectedText: string) {
  await openPath(app, '/library', 'Midday');
  await app.getControl('Search', 'textbox').fill(queryText);
  await app.waitForText(expectedText);
}

async function openPicker(app: AppDriver, path: string) {
  await app.start({ ...LIBRARY_DATA, path });
  await app.press(/^What to pray, /);
  await app.waitForText('Rotate through my favourites');
}

const BROWSING_STATES: ScreenState[] = [
  { name: 'library-scripture', open: (app) => openPath(app, '/library', 'Midday') },
  {
    name: 'library-without-whole-bible',
    open: async (app) => {
      await app.start();
      await app.changeDevice(({ libraryDatabase }) => {
        const { execute } = libraryDatabase;
        libraryDatabase.execute = async (sql, parameters) =>
          sql.includes('library_metadata')
            ? [{ includes_whole_bible: 0 }]
            : execute(sql, parameters);
      });
      await app.navigate('/library');
      await app.waitForText('The whole Bible is not included');
    },
  },
  {
    name: 'library-loading',
    open: async (app) => {
      await app.start();
      await app.interceptSql(/curated_passages/, 'hang');
      await app.navigate('/library');
      await app.getControl('Loading', 'progressbar').waitFor();
    },
  },
  {
    name: 'library-failure',
    open: async (app) => {
      await app.start();
      await app.interceptSql(/curated_passages/, 'reject');
      await app.navigate('/library');
      await app.waitForText('This could not be opened');
    },
  },
  {
    name: 'library-favourites',
    open: async (app) => {
      await openPath(app, '/library', 'Midday');
      await app.press('Favourites', 'tab');
      await app.waitForText('Prayed in this order');
    },
  },
  {
    name: 'library-favourites-unavailable',
    open: async (app) => {
      await app.start({ favourites: UNAVAILABLE_FAVOURITES, path: '/library' });
      await app.press('Favourites', 'tab');
      await app.waitForText('Matthew 17:21');
    },
  },
  {
    name: 'library-favourites-empty',
    open: async (app) => {
      await app.start({ path: '/library' });
      await app.press('Favourites', 'tab');
      await app.waitForText('No favourites yet');
    },
  },
  {
    name: 'library-collection',
    open: (app) => openPath(app, '/collection/evening', 'Prayed in this order'),
  },
];

const SEARCH_STATES: ScreenState[] = [
  { name: 'search-examples', open: (app) => searchLibrary(app, '', 'Words you half remember') },
  { name: 'search-words', open: (app) => searchLibrary(app, 'be still', 'Peace collection') },
  { name: 'search-reference', open: (app) => searchLibrary(app, 'jn 3 16', 'For God so loved') },
  { name: 'search-collection', open: (app) => searchLibrary(app, 'anxiety', 'Anxiety collection') },
  { name: 'search-no-results', open: (app) => searchLibrary(app, 'xylophone', 'Nothing found') },
  {
    name: 'search-book',
    needsWholeBible: true,
    open: (app) => searchLibrary(app, 'ruth', '4 chapters'),
  },
  {
    name: 'search-ambiguous-book',
    needsWholeBible: true,
    open: (app) => searchLibrary(app, 'Jud 6', 'Judges 6'),
  },
  {
    name: 'search-omitted-verse',
    needsWholeBible: true,
    open: (app) => searchLibrary(app, 'Matthew 17:21', 'Not in this translation'),
  },
];

const BIBLE_STATES: ScreenState[] = [
  { name: 'bible-books', open: (app) => openPath(app, '/bible', 'Genesis') },
  {
    name: 'bible-books-longest',
    open: async (app) => {
      await app.start({ path: '/bible' });
      await app.press('New Testament', 'tab');
      await app.getControl(/^2 Thessalonians/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'bible-chapters', open: (app) => openPath(app, '/bible/PSA', 'Choose a psalm') },
  { name: 'bible-poetry', open: (app) => openPath(app, '/bible/PSA/3', 'Selah') },
  {
    name: 'bible-poetry-selection',
    open: async (app) => {
      await app.start({ path: '/bible/PSA/23' });
      await app.press(/^Verse 3,/, 'checkbox');
      await app.press(/^Verse 1,/, 'checkbox');
      await app.waitForText('Psalm 23:1–3');
    },
  },
  {
    name: 'bible-prose-selection',
    open: async (app) => {
      await app.start({ path: '/bible/1TH/5?verse=16' });
      await app.press(/^Verse 16,/, 'checkbox');
      await app.press(/^Verse 18,/, 'checkbox');
      await app.waitForText('1 Thessalonians 5:16–18');
    },
  },
  { name: 'bible-prose', open: (app) => openPath(app, '/bible/MRK/1', 'Tap a verse') },
  {
    name: 'bible-longest-chapter',
    open: async (app) => {
      await app.start({ path: '/bible/PSA/119?verse=105' });
      await app.getControl(/^Verse 105,/, 'checkbox').waitFor();
    },
  },
].map((state) => ({ ...state, needsWholeBible: true }));

const TEXT_DETAIL_STATES: ScreenState[] = [
  { name: 'text-verse', open: (app) => openPath(app, '/text/library/PSA-46-10', 'Learn by heart') },
  {
    name: 'text-poetry',
    needsWholeBible: true,
    open: (app) => openPath(app, '/text/library/LAM-3-22-23', 'Learn by heart'),
  },
  {
    name: 'text-longest-passage',
    needsWholeBible: true,
    open: (app) => openPath(app, '/text/library/PSA-119-1-176', 'Learn by heart'),
  },
  {
    name: 'text-listening',
    open: async (app) => {
      await openPath(app, '/text/library/JHN-3-16', 'Learn by heart');
      await app.changeDevice(({ speechSynthesizer }) => {
        speechSynthesizer.wordDurationMs = 60_000;
      });
      await app.press('Listen');
      await app.getControl('Stop').waitFor();
    },
  },
  {
    name: 'text-missing-voice',
    open: async (app) => {
      await openPath(app, '/text/library/PSA-4-8', 'Learn by heart');
      await app.changeDevice(({ speechSynthesizer }) => {
        speechSynthesizer.hasOfflineVoice = false;
      });
      await app.press('Listen');
      await app.getControl('Open voice settings').waitFor();
    },
  },
  {
    name: 'text-unavailable',
    open: async (app) => {
      await app.start({ favourites: UNAVAILABLE_FAVOURITES, path: '/text/library/MAT-17-21' });
      await app.waitForText('Remove from favourites');
    },
  },
  {
    name: 'text-share-failure',
    open: async (app) => {
      await openPath(app, '/text/library/JHN-3-16', 'Learn by heart');
      await app.changeDevice(({ textSharing }) => {
        textSharing.shareText = () => Promise.reject(new Error('no share target'));
      });
      await app.press('Share');
      await app.waitForText('That could not be shared');
    },
  },
];

const PICKER_STATES: ScreenState[] = [
  { name: 'picker-rotation', open: (app) => openPicker(app, '/schedule/new?textKind=rotate') },
  {
    name: 'picker-collection',
    open: (app) => openPicker(app, '/schedule/new?textKind=rotate&collectionTag=morning'),
  },
  {
    name: 'picker-favourites',
    open: async (app) => {
      await openPicker(app, '/schedule/new?textKind=library&textId=PSA-46-10');
      await app.press('Favourites', 'tab');
      await app.waitForText('Chosen');
    },
  },
  {
    name: 'picker-prayers-empty',
    open: async (app) => {
      await app.start({ path: '/schedule/new' });
      await app.press(/^What to pray, /);
      await app.press('My prayers', 'tab');
      await app.waitForText('Add your own prayer or passage');
    },
  },
  {
    name: 'picker-search',
    open: async (app) => {
      await openPicker(app, '/schedule/new');
      await app.getControl('Search', 'textbox').fill('John');
      await app.waitForText('Now type a chapter and verse');
    },
  },
];

export const LIBRARY_STATES: ScreenState[] = [
  ...BROWSING_STATES,
  ...SEARCH_STATES,
  ...BIBLE_STATES,
  ...TEXT_DETAIL_STATES,
  ...PICKER_STATES,
];

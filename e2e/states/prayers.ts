import type { AppDriver } from '../support/app-driver';
import type { ScreenState } from '../support/screen-state';

const PRAYERS = [
  {
    title: 'For my family',
    body: 'Lord, keep those I love in Your care today.\nGo before them and stay beside them.\n\nBring us home in peace. Amen.',
  },
  { title: 'Before work', body: 'Steady my hands and quieten my mind.' },
  { title: 'Al despertar', body: 'Gracias, Señor, por este nuevo día.', locale: 'es-ES' },
];

const LONGEST_PRAYER = {
  title: 'For everyone who is far from home tonight and for all those who wait up for them',
  body: 'Keep watch over those who travel, and bring them safely home. '.repeat(70).slice(0, 4000),
};

const PRAYER_REF = { kind: 'custom', id: 'prayer-1' };

async function openPrayersTab(app: AppDriver, customPrayers: object[]) {
  await app.start({ customPrayers, path: '/library' });
  await app.press('My prayers', 'tab');
  await app.getControl('Add a prayer').waitFor();
}

async function openPrayer(app: AppDriver, prayer: object) {
  const schedules = [7, 21].map((hour) => ({ hour, textRef: PRAYER_REF }));
  await app.start({ customPrayers: [prayer], schedules, path: '/text/custom/prayer-1' });
  await app.press('No, thank you');
  await app.page.mouse.wheel(0, -10_000);
}

async function fillNewPrayer(app: AppDriver, { title, body }: { title: string; body: string }) {
  await app.start({ path: '/prayer/new' });
  await app.getControl('Title', 'textbox').fill(title);
  await app.getControl('Prayer or passage', 'textbox').fill(body);
}

export const PRAYER_STATES: ScreenState[] = [
  { name: 'prayers-empty', open: (app) => openPrayersTab(app, []) },
  { name: 'prayers-filled', open: (app) => openPrayersTab(app, [LONGEST_PRAYER, ...PRAYERS]) },
  { name: 'prayer-detail', open: (app) => openPrayer(app, PRAYERS[0]) },
  { name: 'prayer-detail-longest', open: (app) => openPrayer(app, LONGEST_PRAYER) },
  {
    name: 'prayer-first-saved',
    open: async (app) => {
      await fillNewPrayer(app, PRAYERS[1]);
      await app.press('Save');
      await app.getControl('Choose a folder').waitFor();
    },
  },
  {
    name: 'prayer-delete-sheet',
    open: async (app) => {
      await openPrayer(app, PRAYERS[0]);
      await app.press('Delete');
      await app.waitForText('7:00 AM and 9:00 PM');
    },
  },
  {
    name: 'prayer-editor-new',
    open: async (app) => {
      await app.start({ path: '/prayer/new' });
      await app.waitForText('New prayer');
    },
  },
  {
    name: 'prayer-editor-stored',
    open: async (app) => {
      await app.start({ customPrayers: PRAYERS, path: '/prayer/prayer-1' });
      await app.waitForText('Edit prayer');
    },
  },
  {
    name: 'prayer-editor-blank',
    open: async (app) => {
      await fillNewPrayer(app, { title: '', body: '' });
      await app.press('Save');
      await app.waitForText('Add the words of your prayer.');
    },
  },
  {
    name: 'prayer-editor-too-long',
    open: async (app) => {
      await fillNewPrayer(app, { ...LONGEST_PRAYER, body: `${LONGEST_PRAYER.body} Amen.` });
      await app.waitForText('Shorten this to 4,000 characters.');
    },
  },
  {
    name: 'prayer-editor-save-failure',
    open: async (app) => {
      await fillNewPrayer(app, PRAYERS[0]);
      await app.interceptSql(/INSERT INTO custom_prayers/, 'reject');
      await app.press('Save');
      await app.waitForText('That could not be saved');
    },
  },
  {
    name: 'prayer-editor-discard-sheet',
    open: async (app) => {
      await fillNewPrayer(app, PRAYERS[0]);
      await app.press('Cancel');
      await app.waitForText('Discard your changes?');
    },
  },
];

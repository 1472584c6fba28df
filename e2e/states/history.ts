import type { AppDriver } from '../support/app-driver';
import type { ScreenState } from '../support/screen-state';

const PRAYER_SESSION = {
  completedAt: '2027-01-19T22:05:00Z',
  textRef: { kind: 'custom', id: 'prayer-1' },
  titleSnapshot: 'For my family',
  textSnapshot: 'Lord, keep those I love in Your care tonight.',
  method: 'affirm',
};

const SESSIONS = [
  ...['01', '02', '04', '05', '06', '09', '10', '12', '13', '14', '17', '19'].map((day) => ({
    completedAt: `2027-01-${day}T07:02:00Z`,
    titleSnapshot: 'Psalm 118:24',
  })),
  { completedAt: '2024-04-10T07:02:00Z', titleSnapshot: 'Psalm 118:24' },
  PRAYER_SESSION,
];

const LONGEST_SESSION = {
  ...PRAYER_SESSION,
  completedAt: '2027-09-29T12:45:00+01:00',
  titleSnapshot: 'For everyone who is waiting tonight for news that they are too frightened to ask',
  textSnapshot: 'Lord, stay close to all who wait and watch. '.repeat(90),
};

async function openHistory(app: AppDriver) {
  await app.start({ time: '2027-01-21T09:41', sessions: SESSIONS, path: '/history' });
  await app.waitForText('For my family');
}

async function openLongestHistory(app: AppDriver) {
  await app.start({ time: '2027-09-30T09:41', sessions: [LONGEST_SESSION], path: '/history' });
  await app.waitForText(/^For everyone/);
}

async function openWithSqlFault(app: AppDriver, behaviour: 'reject' | 'hang') {
  await app.start();
  await app.interceptSql(/min\(local_date\)/, behaviour);
  await app.press('History', 'tab');
}

export const HISTORY_STATES: ScreenState[] = [
  {
    name: 'history-empty',
    open: async (app) => {
      await app.start({ path: '/history' });
      await app.waitForText('Your practice will appear here.');
    },
  },
  { name: 'history-filled', open: openHistory },
  {
    name: 'history-plain-day',
    open: async (app) => {
      await openHistory(app);
      await app.press('Friday 15 January');
      await app.waitForText(/^Choose a day/);
    },
  },
  { name: 'history-longest', open: openLongestHistory },
  {
    name: 'history-seven-sessions',
    open: async (app) => {
      await app.start({ time: '2027-01-21T23:00', sampleYearCount: 0.1, path: '/history' });
      await app.getControl(/9:02 PM/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'history-month-sheet',
    open: async (app) => {
      await openHistory(app);
      await app.press('Previous month');
      await app.press('December 2026, choose a month');
    },
  },
  { name: 'history-loading', open: (app) => openWithSqlFault(app, 'hang') },
  { name: 'history-load-failure', open: (app) => openWithSqlFault(app, 'reject') },
  {
    name: 'history-session',
    open: async (app) => {
      await openHistory(app);
      await app.press('Psalm 118:24, 7:02 AM, Spoken aloud');
      await app.waitForText('Pray this again');
    },
  },
  {
    name: 'history-session-longest',
    open: async (app) => {
      await openLongestHistory(app);
      await app.press(/^For everyone/);
      await app.waitForText('Pray this again');
    },
  },
  {
    name: 'history-session-not-found',
    open: async (app) => {
      await app.start({ path: '/session/unknown' });
      await app.waitForText('This is not in your history');
    },
  },
];

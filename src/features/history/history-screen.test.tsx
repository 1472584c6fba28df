import { screen } from '@testing-library/react-native';

import { createSeededDependencies, press, renderApp, runAndSettle } from '../../../test/render-app';
import { listOpenSessions } from '../../database/session-repository';

const VERSE_SESSION = { completedAt: '2027-01-05T07:02:00Z', titleSnapshot: 'Psalm 118:24' };
const DELETED_PRAYER_SESSION = {
  completedAt: '2027-01-05T22:05:00Z',
  textRef: { kind: 'custom', id: 'deleted-prayer' },
  titleSnapshot: 'For my family',
  textSnapshot: 'Keep them in Your care.',
  method: 'affirm',
};

async function renderHistory(sessions) {
  return renderApp(await createSeededDependencies({ sessions }), '/history');
}

function listButtonLabels(name) {
  return screen.queryAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}

test('shows the empty state on a fresh install', async () => {
  await renderHistory([]);

  expect(screen.getByText('Your practice will appear here.')).toBeVisible();
});

test('marks only the days that have a completed session', async () => {
  const incompleteSession = { completedAt: null, method: null };
  await renderHistory([
    VERSE_SESSION,
    { ...incompleteSession, openedAt: '2027-01-06T07:00:00Z', state: 'skipped' },
    { ...incompleteSession, openedAt: '2027-01-07T07:00:00Z', state: 'missed' },
  ]);

  expect(listButtonLabels(/day [4-7] January/)).toEqual([
    'Monday 4 January',
    'Tuesday 5 January, prayed',
    'Wednesday 6 January',
    'Thursday 7 January',
  ]);
});

test('lists the title, time and method of each session of the pressed day', async () => {
  await renderHistory([
    DELETED_PRAYER_SESSION,
    VERSE_SESSION,
    { completedAt: '2027-01-07T12:00:00Z' },
  ]);

  await press('Tuesday 5 January, prayed');

  expect(listButtonLabels(/[AP]M, /)).toEqual([
    'Psalm 118:24, 7:02\u00A0AM, Spoken aloud',
    'For my family, 10:05\u00A0PM, Read and affirmed',
  ]);
});

test('selects the last completed day of the month by default', async () => {
  await renderHistory([{ completedAt: '2027-01-02T07:00:00Z' }, VERSE_SESSION]);

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
    'Tuesday 5 January, prayed',
  );
});

test('keeps the date and time of a session after a zone change', async () => {
  const { clock } = await renderHistory([DELETED_PRAYER_SESSION]);

  await runAndSettle(() => clock.setLocalTime('2027-01-09T09:00', 'Asia/Tokyo'));

  expect(listButtonLabels(/prayed|[AP]M, /)).toEqual([
    'Tuesday 5 January, prayed',
    'For my family, 10:05\u00A0PM, Read and affirmed',
  ]);
});

test('starts the week on the first weekday of the phone', async () => {
  const dependencies = await createSeededDependencies();
  dependencies.localization.preferences.firstWeekday = 1;

  await renderApp(dependencies, '/history');

  const initials = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });
  expect(initials.map(({ props }) => props.children).join('')).toBe('MTWTFSS');
});

test('moves to the previous month', async () => {
  await renderHistory([{ completedAt: '2026-12-25T07:00:00Z' }]);

  await press('Previous month');

  expect(listButtonLabels(/prayed/)).toEqual(['Friday 25 December, prayed']);
});

test('disables both month buttons when history has one month', async () => {
  await renderHistory([VERSE_SESSION]);

  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('moves to a month of an earlier year through the month sheet', async () => {
  await renderHistory([{ completedAt: '2025-04-20T07:00:00+01:00' }]);

  await press('January 2027, choose a month');
  await press('Previous year');
  await press('Previous year');
  await press('April 2025', 'radio');

  expect(listButtonLabels(/prayed/)).toEqual(['Sunday 20 April, prayed']);
});

test('follows the clock into a new month', async () => {
  const { clock } = await renderHistory([VERSE_SESSION]);

  await runAndSettle(() => clock.setLocalTime('2027-02-01T00:00'));

  expect(screen.getByRole('button', { name: 'February 2027, choose a month' })).toBeVisible();
});

test('opens the text snapshot of a deleted prayer', async () => {
  await renderHistory([DELETED_PRAYER_SESSION]);

  await press(/^For my family/);

  expect(screen.getByText('Keep them in Your care.')).toBeVisible();
});

test('"Pray this again" opens a new session with the text snapshot', async () => {
  const { userDatabase } = await renderHistory([DELETED_PRAYER_SESSION]);
  await press(/^For my family/);

  await press('Pray this again');

  expect(screen.getByRole('button', { name: 'Read and affirm' })).toBeOnTheScreen();
  expect(await listOpenSessions(userDatabase)).toMatchObject([
    { textSnapshot: 'Keep them in Your care.', localDate: '2027-01-08' },
  ]);
});

import { screen } from '@testing-library/react-native';

import { listCustomPrayers } from '../../src/database/custom-prayer-repository';
import { listFavourites } from '../../src/database/favourite-repository';
import { listSchedules } from '../../src/database/schedule-repository';
import { listSessions } from '../../src/database/session-repository';
import {
  advanceTimers,
  createSeededDependencies,
  press,
  renderApp,
  runAndSettle,
  typeText,
} from '../render-app';
import { createTestDependencies } from '../test-dependencies';

const TEN_WORD_PRAYER = {
  title: 'Kindness',
  body: 'Teach me kindness today and keep my heart near You',
};
const PRAYER_REF = { kind: 'custom', id: 'prayer-1' };

async function installApp() {
  const dependencies = await renderApp(createTestDependencies());
  await press('Begin');
  await press('Continue');
  return dependencies;
}

async function openPromptAtSeven(textRef, prepareDevice = () => {}) {
  const dependencies = await createSeededDependencies({
    customPrayers: [TEN_WORD_PRAYER],
    schedules: [{ hour: 7, minute: 0, textRef }],
  });
  prepareDevice(dependencies);
  await renderApp(dependencies);
  await runAndSettle(() => dependencies.clock.setLocalTime('2027-01-08T07:00'));
  return dependencies;
}

async function reciteText({ speechRecognizer }, transcript) {
  await press('Speak it aloud');
  await runAndSettle(() => speechRecognizer.emitTranscript(transcript));
}

test('1. Empty start', async () => {
  await installApp();
  expect(screen.getByText('No prayer times yet')).toBeVisible();

  await press('History', 'tab');

  expect(screen.getByText('Your practice will appear here.')).toBeVisible();
});

test('2. Add a custom prayer', async () => {
  const { userDatabase } = await installApp();
  await press('Library', 'tab');
  await press('My prayers', 'tab');
  await press('Add a prayer');
  await typeText('Title', 'Morning');

  await press('Save');
  expect(screen.getByText('Add the words of your prayer.')).toBeVisible();
  expect(await listCustomPrayers(userDatabase)).toEqual([]);

  await typeText('Prayer or passage', 'Lord, open my lips.');
  await press('Save');
  await press('Back');
  expect(screen.getByRole('tab', { name: 'My prayers' })).toBeSelected();
  expect(screen.getByRole('button', { name: /^Morning/ })).toBeOnTheScreen();
});

test('3. Scheduled prompt', async () => {
  const { notificationScheduler } = await openPromptAtSeven({ kind: 'library', id: 'JHN-3-16' });

  expect(screen.getByLabelText(/^For God so loved the world/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Read and affirm' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
  expect(notificationScheduler.displayedNotifications).toMatchObject([{ title: 'John 3:16' }]);
});

test('4. Voice completion', async () => {
  const dependencies = await openPromptAtSeven(PRAYER_REF);

  await reciteText(dependencies, 'teach me kindness today and keep my heart');
  await advanceTimers(3000);
  expect(screen.getByText('Go in peace.')).toBeOnTheScreen();
  await advanceTimers(10_000);

  expect(await listSessions(dependencies.userDatabase)).toMatchObject([
    { state: 'completed', method: 'voice' },
  ]);
  expect(screen.getByText('Prayer times')).toBeVisible();
});

test('5. Insufficient match', async () => {
  const dependencies = await openPromptAtSeven(PRAYER_REF);

  await reciteText(dependencies, 'teach me kindness today and keep my');
  await advanceTimers(10_000);

  expect(await listSessions(dependencies.userDatabase)).toMatchObject([{ state: 'open' }]);
  expect(
    screen.getByText('Teach me kindness today and keep my', { includeHiddenElements: true }),
  ).toHaveStyle({ color: '#FFD58E', textDecorationLine: 'underline' });
});

test('6. Affirm', async () => {
  const { userDatabase } = await openPromptAtSeven(PRAYER_REF, ({ speechRecognizer }) => {
    speechRecognizer.permission = 'denied';
  });
  expect(screen.queryByRole('button', { name: 'Speak it aloud' })).not.toBeOnTheScreen();

  await press('Read and affirm');
  await press('Amen');

  expect(await listSessions(userDatabase)).toMatchObject([
    { state: 'completed', method: 'affirm' },
  ]);
});

test('7. Missed prompt', async () => {
  const dependencies = await createSeededDependencies({
    schedules: [{ hour: 7 }],
    sessions: [{ completedAt: '2027-01-05T07:02:00Z' }],
  });
  dependencies.clock.setLocalTime('2027-01-08T20:00');

  await renderApp(dependencies, '/history');

  expect(await listSessions(dependencies.userDatabase)).toMatchObject([
    { localDate: '2027-01-05', state: 'completed' },
    { localDate: '2027-01-08', state: 'missed' },
  ]);
  expect(screen.getByRole('button', { name: 'Friday 8 January' })).toBeVisible();
  expect(screen.queryAllByText(/miss|skip/i)).toHaveLength(0);
});

test('8. No streaks', async () => {
  const sessions = ['05', '06', '07'].map((day) => ({ completedAt: `2027-01-${day}T07:02:00Z` }));

  await renderApp(await createSeededDependencies({ sessions }), '/history');

  expect(screen.getAllByRole('button', { name: /[567] January, prayed$/ })).toHaveLength(3);
  expect(screen.queryAllByText(/streak|in a row|%|\d+ (day|time|prayer)/i)).toHaveLength(0);
  // The only "3" on screen is the calendar's 3 January.
  expect(screen.getAllByText(/\b3\b/)).toHaveLength(1);
});

test('9. Deleted prayer in a schedule', async () => {
  await openPromptAtSeven(PRAYER_REF);
  await press('Read and affirm');
  await press('Amen');
  await advanceTimers(10_000);

  await press('Library', 'tab');
  await press('My prayers', 'tab');
  await press(/^Kindness/);
  await press(/^Delete/);
  await press(/^Delete/);

  await press('Home', 'tab');
  expect(screen.getByText('Every day · Rotate favourites')).toBeVisible();
  await press('History', 'tab');
  await press(/^Kindness/);
  expect(screen.getByText(TEN_WORD_PRAYER.body, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('10. Offline', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('airplane mode'));
  const { speechSynthesizer } = await renderApp(await createSeededDependencies(), '/library');

  await typeText('Search', 'be still');
  await press(/^Psalm 46:10/);
  await press('Listen');

  expect(speechSynthesizer.spokenUtterances[0].text).toMatch(/^Be still and know that I am God/);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('11. Export', async () => {
  const dependencies = await createSeededDependencies({ customPrayers: [{}, {}], schedules: [{}] });
  await renderApp(dependencies, '/settings');

  await press(/^Export data/);

  expect(JSON.parse(dependencies.fileTransfer.sharedFiles[0].text)).toMatchObject({
    version: 1,
    customPrayers: [{ id: 'prayer-1' }, { id: 'prayer-2' }],
    schedules: [{ id: 'schedule-1' }],
  });
});

test('12. Delete all', async () => {
  const dependencies = await createSeededDependencies({
    customPrayers: [{}],
    favourites: [{ textRef: PRAYER_REF }],
    schedules: [{}],
    sessions: [{ completedAt: '2027-01-05T07:02:00Z' }],
  });
  await renderApp(dependencies, '/settings');

  await press(/^Delete all data/);
  await press('Continue');
  await press('Delete everything');

  const listFunctions = [listCustomPrayers, listFavourites, listSchedules, listSessions];
  const records = await Promise.all(listFunctions.map((list) => list(dependencies.userDatabase)));
  expect(records.flat()).toEqual([]);
  expect(dependencies.notificationScheduler.pendingTriggers).toEqual([]);
  expect(screen.getByRole('button', { name: 'Begin' })).toBeVisible();
});

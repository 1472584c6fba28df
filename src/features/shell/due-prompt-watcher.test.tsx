import { screen } from '@testing-library/react-native';

import {
  advanceTimers,
  createSeededDependencies,
  press,
  renderApp,
  runAndSettle,
  setAppState,
} from '../../../test/render-app';
import { listSessions } from '../../database/session-repository';

const SCHEDULES = [
  { hour: 7, minute: 0, textRef: { kind: 'library', id: 'JHN-3-16' } },
  { hour: 7, minute: 1, textRef: { kind: 'library', id: 'PSA-4-8' } },
];

const queryPrompt = () => screen.queryByRole('button', { name: 'Not now' });

async function listSessionStates({ userDatabase }) {
  const sessions = await listSessions(userDatabase);
  return sessions.map(({ titleSnapshot, state }) => `${titleSnapshot} ${state}`);
}

async function launchApp(path) {
  return renderApp(await createSeededDependencies({ schedules: SCHEDULES }), path);
}

function setTime({ clock }, timeOfDay) {
  return runAndSettle(() => clock.setLocalTime(`2027-01-08T${timeOfDay}`));
}

test('opens no session while the app is in the background', async () => {
  const dependencies = await launchApp();
  await setAppState('background');

  await setTime(dependencies, '07:00');

  expect(await listSessionStates(dependencies)).toEqual([]);
});

test('opens the due prompt on a return to the foreground', async () => {
  const dependencies = await launchApp();
  await setAppState('background');
  await setTime(dependencies, '07:00');

  await setAppState('active');

  expect(queryPrompt()).toBeOnTheScreen();
});

test('leaves an open Prompt undisturbed when the next one comes due', async () => {
  const dependencies = await launchApp();
  await setTime(dependencies, '07:00');

  await setTime(dependencies, '07:01');

  expect(await listSessionStates(dependencies)).toEqual(['John 3:16 open']);
});

test('opens the waiting prompt when the open one closes', async () => {
  const dependencies = await launchApp();
  await setTime(dependencies, '07:00');
  await setTime(dependencies, '07:01');

  await press('Not now');
  await advanceTimers();

  expect(await listSessionStates(dependencies)).toEqual(['John 3:16 skipped', 'Psalm 4:8 open']);
  expect(queryPrompt()).toBeOnTheScreen();
});

test('waits for an unsaved editor', async () => {
  const dependencies = await launchApp('/schedule/new');
  await press('Sunday', 'checkbox');

  await setTime(dependencies, '07:00');
  expect(queryPrompt()).not.toBeOnTheScreen();
  await press('Save');
  await advanceTimers();

  expect(queryPrompt()).toBeOnTheScreen();
});

test('hides an open sheet while the Prompt is on screen', async () => {
  const dependencies = await launchApp();
  await press('Pause reminders');

  await setTime(dependencies, '07:00');

  expect(queryPrompt()).toBeOnTheScreen();
  expect(screen.queryByText('For a week', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('resumes the open session after a restart', async () => {
  const dependencies = await launchApp();
  await setTime(dependencies, '07:00');
  screen.unmount();

  await renderApp(dependencies);

  expect(queryPrompt()).toBeOnTheScreen();
  expect(await listSessionStates(dependencies)).toEqual(['John 3:16 open']);
});

test('shows Home when the app is launched again after the session ended', async () => {
  const dependencies = await launchApp();
  await setTime(dependencies, '07:00');
  await press('Read and affirm');
  await press('Amen');
  screen.unmount();

  await renderApp(dependencies);

  expect(screen.getByText('Prayer times')).toBeVisible();
  expect(await listSessionStates(dependencies)).toEqual(['John 3:16 completed']);
});

test('opens one Prompt for "Pray now"', async () => {
  await launchApp();
  await press('Pray now');

  await press('Not now');

  expect(screen.getByText('Prayer times')).toBeVisible();
});

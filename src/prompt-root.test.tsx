import { render, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  advanceTimers,
  createSeededDependencies,
  press,
  renderApp,
  runAndSettle,
  setAppState,
} from '../test/render-app';
import { PromptRoot } from './prompt-root';

/** Leaves the app in the background, then starts PromptActivity at `timeOfDay`. */
async function launchPromptActivity(timeOfDay, prepareApp = async () => {}) {
  const dependencies = await renderApp(
    await createSeededDependencies({ schedules: [{ hour: 7 }, { hour: 8 }] }),
  );
  const appRoot = within(screen.UNSAFE_root);
  await prepareApp();
  await setAppState('background');
  await runAndSettle(() => dependencies.clock.setLocalTime(`2027-01-08T${timeOfDay}`));

  render(<PromptRoot dependencies={dependencies} />);
  await setAppState('active');
  await advanceTimers();
  return { dependencies, appRoot };
}

test('shows the due prompt and no other screen', async () => {
  await launchPromptActivity('07:00');

  expect(screen.getByRole('button', { name: 'Read and affirm' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

test('keeps AppRoot from opening the same prompt', async () => {
  const { appRoot } = await launchPromptActivity('07:00');

  expect(appRoot.queryAllByText('Not now')).toHaveLength(0);
});

test('closes a Prompt that AppRoot had open', async () => {
  const { appRoot } = await launchPromptActivity('07:00', () => press('Pray now'));

  expect(appRoot.queryAllByText('Not now')).toHaveLength(0);
});

test('finishes the activity when the prompt ends', async () => {
  const { dependencies } = await launchPromptActivity('07:00');
  expect(dependencies.keyguard.isPromptActivityFinished).toBe(false);

  await press('Not now');

  expect(dependencies.keyguard.isPromptActivityFinished).toBe(true);
});

test('shows a second prompt that came due while the first was open', async () => {
  const { dependencies } = await launchPromptActivity('07:00');
  await runAndSettle(() => dependencies.clock.setLocalTime('2027-01-08T08:00'));

  await press('Not now');

  expect(screen.getByRole('button', { name: 'Read and affirm' })).toBeOnTheScreen();
  expect(dependencies.keyguard.isPromptActivityFinished).toBe(false);
});

test('finishes the activity when no prompt is due', async () => {
  const { dependencies } = await launchPromptActivity('06:30');

  expect(dependencies.keyguard.isPromptActivityFinished).toBe(true);
});

describe('a sheet that is open in AppRoot', () => {
  async function openTextPicker() {
    await runAndSettle(() => router.navigate('/schedule/new'));
    await press(/^What to pray/);
  }

  async function finishPromptActivity() {
    await press('Not now');
    await setAppState('background');
    await runAndSettle(() => screen.unmount());
  }

  test('is hidden while PromptRoot is mounted', async () => {
    const { appRoot } = await launchPromptActivity('07:00', openTextPicker);

    expect(appRoot.queryAllByLabelText('Search')).toHaveLength(0);
  });

  test('stays hidden while no activity is in front', async () => {
    const { appRoot } = await launchPromptActivity('07:00', openTextPicker);

    await finishPromptActivity();

    expect(appRoot.queryAllByLabelText('Search')).toHaveLength(0);
  });

  test('is shown again when MainActivity resumes', async () => {
    const { appRoot } = await launchPromptActivity('07:00', openTextPicker);
    await finishPromptActivity();

    await setAppState('active');

    expect(appRoot.queryAllByLabelText('Search')).toHaveLength(1);
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { parseBackupFile } from '../src/domain/backup/backup-file';
import { createQueryClient } from '../src/features/shared/query-client';
import { RootProviders } from '../src/features/shell/root-providers';
import { restoreBackupFile } from '../src/services/backup/restore';
import { completeWelcome } from '../src/services/welcome';
import { createBackupText, type SeedData } from './seed-data';
import { createTestDependencies, type TestDependencies } from './test-dependencies';

/** Longer than any chain of queries, each of which notifies through a timer. */
const SETTLE_STEP_COUNT = 8;

const appStateListeners = new Set();

/** Creates the dependencies of a phone that is past Welcome and holds `seedData`. */
export async function createSeededDependencies(seedData: SeedData = {}) {
  const dependencies = createTestDependencies();
  await restoreBackupFile(dependencies, parseBackupFile(createBackupText(seedData)));
  await completeWelcome(dependencies);
  return dependencies;
}

/** Advances Jest's timers by `durationMs`, then lets the resulting queries and renders finish. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Launches the real routes and screens on `dependencies`, and navigates from Home to `path`. */
export async function renderApp(dependencies: TestDependencies, path?: string) {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const appDependencies = Object.assign(dependencies, { queryClient: createQueryClient() });
  renderRouter('./src/app', {
    wrapper: ({ children }) => (
      <RootProviders dependencies={appDependencies}>{children}</RootProviders>
    ),
  });
  await advanceTimers();
  if (path) await runAndSettle(() => router.navigate(path));
  return appDependencies;
}

/** Runs a change from outside React, such as a call on a fake, and waits for the screen. */
export async function runAndSettle(change: () => unknown) {
  await act(async () => void (await change()));
  await advanceTimers();
}

export function setAppState(state: 'active' | 'inactive' | 'background') {
  return runAndSettle(() => {
    AppState.currentState = state;
    for (const listener of [...appStateListeners]) listener(state);
  });
}

/** Presses the last control with the label `name`, which is the one in an open sheet. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTimers();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from './background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

/** Runs the definition that has the registered name, as the system does. */
function runRegisteredTask() {
  const [registeredName] = registerTaskAsync.mock.lastCall;
  return new Map(defineTask.mock.calls).get(registeredName)();
}

test('reports success when the task resolves', async () => {
  await registerBackgroundTask(() => Promise.resolve());

  expect(await runRegisteredTask()).toBe(1);
});

test('reports failure when the task rejects', async () => {
  await registerBackgroundTask(() => Promise.reject(new Error('SQLITE_FULL')));

  expect(await runRegisteredTask()).toBe(2);
});

import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'maintenance';
const MINIMUM_INTERVAL_MINUTES = 60;

/**
 * Runs `task` when the system chooses, at most once an hour. Call once, at the top level of the
 * entry file: the system looks for the definition as soon as the bundle has loaded.
 */
export function registerBackgroundTask(task: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

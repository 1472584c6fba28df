import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { createNativeAdapters } from './src/adapters/native/adapters';
import { registerBackgroundTask } from './src/adapters/native/background-task';
import { registerNotificationHandler } from './src/adapters/native/notification-events';
import { AppRoot } from './src/app-root';
import { createQueryClient, invalidateUserQueries } from './src/features/shared/query-client';
import { PromptRoot } from './src/prompt-root';
import { writeBackupIfDue } from './src/services/backup/automatic-backup';
import { createDependencies } from './src/services/dependencies';
import { handleNotificationEvent } from './src/services/scheduling/lifecycle';
import { reconcileNotifications } from './src/services/scheduling/reconcile-notifications';

/** Must equal `getMainComponentName` in plugins/android/PromptActivity.kt. */
const PROMPT_COMPONENT_NAME = 'prompt';

const dependencies = createDependencies({
  ...createNativeAdapters(),
  queryClient: createQueryClient(),
});

const MainComponent = (): ReactElement => createElement(AppRoot, { dependencies });
const PromptComponent = (): ReactElement => createElement(PromptRoot, { dependencies });

void preventAutoHideAsync();

registerRootComponent(MainComponent);
AppRegistry.registerComponent(PROMPT_COMPONENT_NAME, () => PromptComponent);

// The handlers are registered here because a headless start renders no component.
registerNotificationHandler(async (event) => {
  await handleNotificationEvent(dependencies, event);
  invalidateUserQueries(dependencies.queryClient);
});

void registerBackgroundTask(async () => {
  await reconcileNotifications(dependencies);
  await writeBackupIfDue(dependencies);
});

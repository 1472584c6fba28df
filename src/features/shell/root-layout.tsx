import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '../../ui/theme';
import { RecoveryScreen } from '../settings/recovery-screen';
import { useSettingsQuery } from '../shared/use-settings';
import { DuePromptWatcher } from './due-prompt-watcher';
import { LifecycleTasks } from './lifecycle-tasks';
import { ScreenFocusProvider } from './screen-focus-provider';
import { SplashScreenDismisser } from './splash-screen-dismisser';

export function RootLayout(): ReactElement {
  const { data: settings, refetch } = useSettingsQuery();

  return (
    <KeyboardProvider>
      {settings ? (
        <RootStack hasCompletedWelcome={settings.hasCompletedWelcome} />
      ) : (
        <RecoveryScreen onRetry={refetch} />
      )}
      <SplashScreenDismisser />
    </KeyboardProvider>
  );
}

function RootStack({ hasCompletedWelcome }: { hasCompletedWelcome: boolean }): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();

  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
        screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
      >
        <Stack.Protected guard={hasCompletedWelcome}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen
            name="prompt/[sessionId]"
            options={{ animation: 'fade', gestureEnabled: false }}
          />
        </Stack.Protected>
        <Stack.Protected guard={!hasCompletedWelcome}>
          <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      <LifecycleTasks />
      {hasCompletedWelcome && <DuePromptWatcher />}
    </>
  );
}

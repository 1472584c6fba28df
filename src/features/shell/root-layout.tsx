import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { useReducedMotion } from '../../ui/motion';
import { useColors } from '../../ui/theme';
import { RecoveryScreen } from '../settings/recovery-screen';
import { useSettingsQuery } from '../shared/use-settings';
import { AppRootFocusProvider } from './app-root-focus-provider';
import { DuePromptWatcher } from './due-prompt-watcher';
import { LifecycleTasks } from './lifecycle-tasks';
import { ScreenFocusProvider } from './screen-focus-provider';
import { SplashScreenDismisser } from './splash-screen-dismisser';

/** Listed so that a link cannot open one of them before Welcome is finished. */
const DETAIL_ROUTE_NAMES = [
  'about',
  'bible/index',
  'bible/[bookCode]/index',
  'bible/[bookCode]/[chapter]',
  'collection/[tag]',
  'learn/[kind]/[id]',
  'prayer/new',
  'prayer/[id]',
  'privacy',
  'reminders',
  'schedule/new',
  'schedule/[id]',
  'session/[id]',
  'text/[kind]/[id]',
];

export function RootLayout(): ReactElement {
  const { data: settings, refetch } = useSettingsQuery();

  return (
    <AppRootFocusProvider>
      {settings ? (
        <RootStack hasCompletedWelcome={settings.hasCompletedWelcome} />
      ) : (
        <RecoveryScreen onRetry={refetch} />
      )}
      <SplashScreenDismisser />
    </AppRootFocusProvider>
  );
}

function RootStack({ hasCompletedWelcome }: { hasCompletedWelcome: boolean }): ReactElement {
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  // The theme colours each screen, and the container that a native transition uncovers.
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
        screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
      >
        <Stack.Protected guard={hasCompletedWelcome}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen
            name="prompt/[sessionId]"
            options={{ animation: 'fade', gestureEnabled: false }}
          />
          {DETAIL_ROUTE_NAMES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!hasCompletedWelcome}>
          <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      <LifecycleTasks />
      {hasCompletedWelcome && <DuePromptWatcher />}
    </ThemeProvider>
  );
}

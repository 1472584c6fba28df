import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { ReducedMotionContext } from '../../ui/motion';
import { ColorsContext } from '../../ui/theme';
import { DARK_COLORS, LIGHT_COLORS } from '../../ui/tokens';
import { FONT_ASSETS } from '../../ui/typography';
import { useDependencies } from '../shared/app-dependencies';
import { useUserQuery } from '../shared/queries';
import { useSettingsQuery } from '../shared/use-settings';

/** Renders `children` once the fonts and the settings have loaded or failed. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { appWindow } = useDependencies();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const settingsQuery = useSettingsQuery();
  const { data: isMotionReduced = false } = useUserQuery(['reducedMotion'], () =>
    AccessibilityInfo.isReduceMotionEnabled(),
  );
  const systemScheme = useColorScheme();
  const appearance = settingsQuery.data?.appearance ?? 'system';
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => appWindow.setAppearance(appearance), [appWindow, appearance]);

  if (!settingsQuery.isFetched || !(areFontsLoaded || fontError)) return null;

  return (
    <ColorsContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ColorsContext>
  );
}

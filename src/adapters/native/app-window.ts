import { hide } from 'expo-splash-screen';
import { Appearance } from 'react-native';

import type { AppWindow } from '../app-window';

export const appWindow: AppWindow = {
  hideSplashScreen: hide,
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};

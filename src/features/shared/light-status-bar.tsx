import { StatusBar } from 'expo-status-bar';
import { use, type ReactElement } from 'react';

import { ScreenFocusContext } from '../../ui/screen-focus';

/** Makes the status bar legible on a sky while the enclosing screen is the visible one. */
export function LightStatusBar(): ReactElement | null {
  return use(ScreenFocusContext) ? <StatusBar style="light" /> : null;
}

import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ScreenFocusContext } from '../../ui/screen-focus';

/** Passes a route's focus to components that must also work without the router. */
export function ScreenFocusProvider({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

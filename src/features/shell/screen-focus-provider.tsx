import { useIsFocused } from 'expo-router';
import { use, type ReactElement, type ReactNode } from 'react';

import { ScreenFocusContext } from '../../ui/screen-focus';

/** Passes a route's focus to components that must also work without the router. */
export function ScreenFocusProvider({ children }: { children: ReactNode }): ReactElement {
  const isParentFocused = use(ScreenFocusContext);
  const isFocused = useIsFocused() && isParentFocused;

  return <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>;
}

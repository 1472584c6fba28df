import { useState, type ReactElement, type ReactNode } from 'react';
import { StatusBar } from 'react-native';

import { ScreenFocusContext } from '../../ui/screen-focus';
import { usePromptBlockerCounts } from '../shared/prompt-blockers';
import { useIsForeground } from '../shared/use-is-foreground';

/**
 * Takes the focus from every screen of `AppRoot`, from the mount of `PromptRoot` until MainActivity
 * is in front again. React Native applies a modal, a back handler and a status bar style to the
 * current activity, so a sheet of `AppRoot` could otherwise open above the lock screen.
 */
export function AppRootFocusProvider({ children }: { children: ReactNode }): ReactElement {
  const isPromptRootMounted = usePromptBlockerCounts().promptRoot > 0;
  const isForeground = useIsForeground();
  const [isFocused, setIsFocused] = useState(true);

  if (isFocused && isPromptRootMounted) setIsFocused(false);
  if (!isFocused && !isPromptRootMounted && isForeground) setIsFocused(true);

  return (
    <ScreenFocusContext value={isFocused}>
      {/* It sets no style. Its mount applies the current one to MainActivity again. */}
      {isFocused && <StatusBar />}
      {children}
    </ScreenFocusContext>
  );
}

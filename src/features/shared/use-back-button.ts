import { use, useEffect, useEffectEvent } from 'react';

import { ScreenFocusContext } from '../../ui/screen-focus';
import { useDependencies } from './app-dependencies';

/** Consumes Android's back button while `isEnabled` is true and the screen is the visible one. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const { backButton } = useDependencies();
  const isScreenFocused = use(ScreenFocusContext);
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled || !isScreenFocused) return;
    return backButton.subscribe(() => {
      handlePress();
      return true;
    });
  }, [backButton, isEnabled, isScreenFocused]);
}

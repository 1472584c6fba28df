import { useEffect } from 'react';

import { useDependencies } from '../shared/app-dependencies';

const POLL_INTERVAL_MS = 30;

/** Hides the splash screen as soon as no query of the first screen is running. */
export function SplashScreenDismisser(): null {
  const { appWindow, queryClient } = useDependencies();

  useEffect(() => {
    const intervalId = setInterval(() => {
      if (queryClient.isFetching() > 0) return;
      clearInterval(intervalId);
      appWindow.hideSplashScreen();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [appWindow, queryClient]);

  return null;
}

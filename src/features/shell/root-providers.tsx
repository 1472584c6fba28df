import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DependenciesContext, type AppDependencies } from '../shared/app-dependencies';
import { CLOCK_QUERY_KEY, invalidateUserQueries } from '../shared/query-client';
import { AppearanceProvider } from './appearance-provider';
import { ErrorBoundary } from './error-boundary';

interface RootProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

/** The contexts that `AppRoot` and `PromptRoot` both need. */
export function RootProviders({ dependencies, children }: RootProvidersProps): ReactElement {
  const { clock, queryClient } = dependencies;

  useEffect(
    () =>
      clock.subscribeToMinutes(() => {
        void queryClient.invalidateQueries({ queryKey: CLOCK_QUERY_KEY });
      }),
    [clock, queryClient],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') invalidateUserQueries(queryClient);
    });
    return () => subscription.remove();
  }, [queryClient]);

  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <AppearanceProvider>
            <ErrorBoundary>{children}</ErrorBoundary>
          </AppearanceProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </DependenciesContext>
  );
}

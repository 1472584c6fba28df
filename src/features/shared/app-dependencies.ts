import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Dependencies } from '../../services/dependencies';

/** Shared by `AppRoot`, `PromptRoot` and the background handlers of one JavaScript runtime. */
export interface AppDependencies extends Dependencies {
  queryClient: QueryClient;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (dependencies === null) throw new Error('useDependencies requires a RootProviders ancestor');
  return dependencies;
}

import { MutationCache, QueryClient } from '@tanstack/react-query';

export const USER_QUERY_KEY = ['user'];
export const CLOCK_QUERY_KEY = [...USER_QUERY_KEY, 'clock'];

/** Refetches every mounted query that reads the user's data, a permission or the clock. */
export function invalidateUserQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    mutationCache: new MutationCache({ onSettled: () => invalidateUserQueries(queryClient) }),
    defaultOptions: {
      // With a gcTime of 0, an editor never opens on outdated data and deleted text is not retained.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

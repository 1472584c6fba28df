import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Dependencies } from '../../services/dependencies';
import { useDependencies } from './app-dependencies';
import { CLOCK_QUERY_KEY, USER_QUERY_KEY } from './query-client';

type ReadService<Data> = (dependencies: Dependencies) => Promise<Data>;
type QueryOptions<Data> = Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>;

function useServiceQuery<Data>(
  queryKey: QueryKey,
  readData: ReadService<Data>,
  options?: QueryOptions<Data>,
): UseQueryResult<Data> {
  const dependencies = useDependencies();
  return useQuery({ queryKey, queryFn: () => readData(dependencies), ...options });
}

/** Reads Scripture, which never changes. */
export function useLibraryQuery<Data>(
  key: QueryKey,
  readData: ReadService<Data>,
  options?: QueryOptions<Data>,
): UseQueryResult<Data> {
  return useServiceQuery(['library', ...key], readData, options);
}

/** Reads the user's data, and again after every mutation and on foreground. */
export function useUserQuery<Data>(
  key: QueryKey,
  readData: ReadService<Data>,
  options?: QueryOptions<Data>,
): UseQueryResult<Data> {
  return useServiceQuery([...USER_QUERY_KEY, ...key], readData, options);
}

/** A user query that also runs at the start of each minute. */
export function useClockQuery<Data>(
  key: QueryKey,
  readData: ReadService<Data>,
  options?: QueryOptions<Data>,
): UseQueryResult<Data> {
  return useServiceQuery([...CLOCK_QUERY_KEY, ...key], readData, options);
}

/** Runs a service that writes. Every user query is refetched when it settles. */
export function useServiceMutation<Data, Variables = void>(
  writeData: (dependencies: Dependencies, variables: Variables) => Promise<Data>,
): UseMutationResult<Data, Error, Variables> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (variables) => writeData(dependencies, variables) });
}

import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

type BlockerKind = 'unsavedEditor' | 'promptRoute' | 'promptRoot';
type BlockerCounts = Record<BlockerKind, number>;

const NO_BLOCKERS: BlockerCounts = { unsavedEditor: 0, promptRoute: 0, promptRoot: 0 };

/** The counts are in the query client because `AppRoot` and `PromptRoot` are separate trees. */
const BLOCKER_COUNTS_QUERY = queryOptions<BlockerCounts>({
  queryKey: ['promptBlockerCounts'],
  queryFn: skipToken,
  gcTime: Infinity,
});

export function usePromptBlockerCounts(): BlockerCounts {
  return useQuery(BLOCKER_COUNTS_QUERY).data ?? NO_BLOCKERS;
}

/** While it is mounted, `AppRoot` does not open a prompt that comes due. */
export function PromptBlocker({ kind }: { kind: BlockerKind }): null {
  const queryClient = useQueryClient();
  // Creates the query with its own gcTime. setQueryData alone would use the client's default of 0.
  usePromptBlockerCounts();

  useEffect(() => {
    function addToCount(difference: number): void {
      queryClient.setQueryData(BLOCKER_COUNTS_QUERY.queryKey, (counts = NO_BLOCKERS) => ({
        ...counts,
        [kind]: counts[kind] + difference,
      }));
    }

    addToCount(1);
    return () => addToCount(-1);
  }, [queryClient, kind]);

  return null;
}

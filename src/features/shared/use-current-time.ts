import { useQuery } from '@tanstack/react-query';
import type { DateTime } from 'luxon';

import { useDependencies } from './app-dependencies';
import { CLOCK_QUERY_KEY } from './query-client';

/** Returns the current time, updated each minute and on foreground. */
export function useCurrentTime(): DateTime {
  const { clock } = useDependencies();
  const getCurrentTime = (): DateTime => clock.getCurrentTime();

  return useQuery({
    queryKey: [...CLOCK_QUERY_KEY, 'currentTime'],
    queryFn: getCurrentTime,
    initialData: getCurrentTime,
  }).data;
}

import { useQuery } from '@tanstack/react-query';

import type { RegionalPreferences } from '../../adapters/localization';
import { useDependencies } from './app-dependencies';
import { USER_QUERY_KEY } from './query-client';

/** Returns the phone's clock format and first weekday, read again on foreground. */
export function useRegionalPreferences(): RegionalPreferences {
  const { localization } = useDependencies();
  const getPreferences = (): RegionalPreferences => localization.getRegionalPreferences();

  return useQuery({
    queryKey: [...USER_QUERY_KEY, 'regionalPreferences'],
    queryFn: getPreferences,
    initialData: getPreferences,
  }).data;
}

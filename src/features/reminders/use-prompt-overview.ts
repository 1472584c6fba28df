import type { UseQueryResult } from '@tanstack/react-query';

import { getPromptOverview, type PromptOverview } from '../../services/scheduling/next-prompt';
import { useClockQuery } from '../shared/queries';

export function usePromptOverview(): UseQueryResult<PromptOverview> {
  return useClockQuery(['promptOverview'], getPromptOverview);
}

import type { UseQueryResult } from '@tanstack/react-query';

import { listTitledSchedules, type TitledSchedule } from '../../services/scheduling/schedules';
import { useUserQuery } from '../shared/queries';

export function useSchedules(): UseQueryResult<TitledSchedule[]> {
  return useUserQuery(['schedules'], listTitledSchedules);
}

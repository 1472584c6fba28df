import type { UseQueryResult } from '@tanstack/react-query';

import {
  getNotificationStatus,
  type NotificationStatus,
} from '../../services/scheduling/notification-status';
import { useUserQuery } from '../shared/queries';

export function useNotificationStatus(): UseQueryResult<NotificationStatus> {
  return useUserQuery(['notificationStatus'], getNotificationStatus);
}

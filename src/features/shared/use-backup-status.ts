import type { UseQueryResult } from '@tanstack/react-query';

import { getBackupStatus, type BackupStatus } from '../../services/backup/backup-status';
import { useClockQuery } from './queries';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useClockQuery(['backupStatus'], getBackupStatus);
}

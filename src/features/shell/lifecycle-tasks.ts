import { useEffect } from 'react';
import { AppState } from 'react-native';

import { writeBackupIfDue } from '../../services/backup/automatic-backup';
import { handleAppForeground, handleAppLaunch } from '../../services/scheduling/lifecycle';
import { useServiceMutation } from '../shared/queries';
import { useBackupStatus } from '../shared/use-backup-status';
import { useCurrentTime } from '../shared/use-current-time';

/**
 * Runs the work that no screen starts. Each task is repeated at its next event if it fails, and
 * Home's banners report a failed trigger or backup.
 */
export function LifecycleTasks(): null {
  const { mutate: runLaunchTasks } = useServiceMutation(handleAppLaunch);
  const { mutate: runForegroundTasks } = useServiceMutation(handleAppForeground);
  const { mutate: writeBackup } = useServiceMutation(writeBackupIfDue);
  const { mutate: deleteTemporaryFiles } = useServiceMutation(({ fileTransfer }) =>
    fileTransfer.deleteTemporaryFiles(),
  );
  const isBackupDue = useBackupStatus().data?.isDue;
  const currentTime = useCurrentTime();
  const currentMinute = currentTime.startOf('minute').toMillis();

  useEffect(() => deleteTemporaryFiles(), [deleteTemporaryFiles]);

  // A zone change invalidates every trigger, as a launch may.
  useEffect(() => runLaunchTasks(), [runLaunchTasks, currentTime.zoneName]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runForegroundTasks();
    });
    return () => subscription.remove();
  }, [runForegroundTasks]);

  useEffect(() => {
    if (isBackupDue) writeBackup();
  }, [isBackupDue, currentMinute, writeBackup]);

  return null;
}

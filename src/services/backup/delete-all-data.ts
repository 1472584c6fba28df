import type { Dependencies } from '../dependencies';
import { cancelAllNotifications } from '../scheduling/reconcile-notifications';
import { enqueueBackupTask } from './backup-queue';

/**
 * Returns the app to a fresh install. Exports and backup files remain. It is idempotent, so a
 * rejection is handled by calling it again.
 */
export function deleteAllData(dependencies: Dependencies): Promise<void> {
  const { databaseStorage, fileTransfer, userDatabase } = dependencies;

  return enqueueBackupTask(dependencies, async () => {
    await fileTransfer.deleteTemporaryFiles();
    // Deleting the file, unlike deleting rows, leaves no text in a journal or a search index.
    await userDatabase.runWhileClosed(() => databaseStorage.deleteUserDatabases());
    await cancelAllNotifications(dependencies);
  });
}

import type { UseMutationResult } from '@tanstack/react-query';

import type { BackupOutcome } from '../../../services/backup/automatic-backup';
import { getBackupStatus } from '../../../services/backup/backup-status';
import type { Dependencies } from '../../../services/dependencies';
import { useServiceMutation } from '../../shared/queries';

export const DIRECTORY_ERROR_MESSAGE =
  'Nothing could be saved to that folder. Free a little space, or choose another.';

/** Runs `writeBackup`. The mutation has an error only if `BackupFailureBanner` cannot report it. */
export function useBackupMutation(
  writeBackup: (dependencies: Dependencies) => Promise<BackupOutcome>,
): UseMutationResult<BackupOutcome, Error, void> {
  return useServiceMutation(async (dependencies) => {
    const outcome = await writeBackup(dependencies);
    if (outcome === 'written' || outcome === 'skipped') return outcome;

    // A full disk also prevents the failure from being stored.
    const { failureKind } = await getBackupStatus(dependencies);
    if (failureKind === null) throw new Error(`The backup outcome ${outcome} was not stored`);
    return outcome;
  });
}

import type { ReactElement } from 'react';

import { hasUserData } from '../../../services/backup/has-user-data';
import { pickBackupFile } from '../../../services/backup/pick-backup-file';
import { recoverFromBackupFile, restoreBackupFile } from '../../../services/backup/restore';
import { Button } from '../../../ui/button';
import { ErrorMessage } from '../../../ui/error-message';
import { useServiceMutation, useUserQuery } from '../../shared/queries';
import { useRegionalPreferences } from '../../shared/use-regional-preferences';
import { ExportFirstButton } from '../export-controls';
import { StepSheet } from '../step-sheet';
import { describeFileError } from './file-error-descriptions';
import { FileSummary } from './file-summary';

const CONFIRMATION_MESSAGES = {
  empty: 'Everything it holds, settings included, will be put on this phone.',
  populated:
    'It will replace the prayers, favourites, prayer times, history and settings now on this phone.',
  unreadable:
    'The app will use it instead of the data that could not be opened. If you back up to a folder, turn that on again in Settings.',
};

type DatabaseState = keyof typeof CONFIRMATION_MESSAGES;

function useDatabaseState(isRecovery: boolean): DatabaseState {
  const { data: hasData } = useUserQuery(['hasUserData'], hasUserData, { enabled: !isRecovery });
  if (isRecovery) return 'unreadable';
  // A pending or failed query counts as populated, so that the warning is never omitted.
  return hasData === false ? 'empty' : 'populated';
}

interface RestoreSheetProps {
  /** True when the database cannot be opened. It is then archived, and cannot be exported. */
  isRecovery?: boolean;
  onClose: () => void;
  /** Called after `onClose` when the sheet closes after a successful restore. */
  onRestored?: () => void;
}

/** Picks a file, shows what it holds, and replaces the user's data after a confirmation. */
export function RestoreSheet({
  isRecovery = false,
  onClose,
  onRestored,
}: RestoreSheetProps): ReactElement {
  const preferences = useRegionalPreferences();
  const databaseState = useDatabaseState(isRecovery);
  const pickMutation = useServiceMutation(pickBackupFile);
  const restoreMutation = useServiceMutation(
    isRecovery ? recoverFromBackupFile : restoreBackupFile,
  );
  const { data: file, error: fileError } = pickMutation;

  function closeSheet(): void {
    if (restoreMutation.isPending) return;
    onClose();
    if (restoreMutation.isSuccess) onRestored?.();
  }

  if (!file) {
    return (
      <StepSheet
        title={fileError ? 'That file cannot be restored' : 'Restore from a file'}
        message={
          fileError
            ? `${describeFileError(fileError, preferences)}\nNothing on this phone has changed.`
            : 'Choose a backup or an export. You will see what it holds before anything changes.'
        }
        onClose={closeSheet}
      >
        <Button
          label={fileError ? 'Choose another file' : 'Choose a file'}
          isBusy={pickMutation.isPending}
          onPress={pickMutation.mutate}
        />
        <Button label="Cancel" variant="neutralLink" onPress={closeSheet} />
      </StepSheet>
    );
  }

  if (!restoreMutation.isSuccess) {
    const replacesData = databaseState === 'populated';
    return (
      <StepSheet
        title="Restore this file?"
        message={CONFIRMATION_MESSAGES[databaseState]}
        onClose={closeSheet}
      >
        <FileSummary file={file} />
        {restoreMutation.isError && (
          <ErrorMessage message="It could not be restored. Nothing has been lost. If your phone is short of space, free a little and try again." />
        )}
        {replacesData && <ExportFirstButton />}
        <Button
          label={replacesData ? 'Replace everything' : 'Restore'}
          variant={replacesData ? 'destructive' : 'primary'}
          isBusy={restoreMutation.isPending}
          onPress={() => restoreMutation.mutate(file)}
        />
        <Button label="Cancel" variant="neutralLink" onPress={closeSheet} />
      </StepSheet>
    );
  }

  return (
    <StepSheet
      title="Everything is restored"
      message="All that the file holds is now on this phone."
      onClose={closeSheet}
    >
      <Button label="Done" onPress={closeSheet} />
    </StepSheet>
  );
}

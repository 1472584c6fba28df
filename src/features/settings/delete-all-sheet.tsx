import { useState, type ReactElement } from 'react';

import { deleteAllData } from '../../services/backup/delete-all-data';
import { Button } from '../../ui/button';
import { ErrorMessage } from '../../ui/error-message';
import { useServiceMutation } from '../shared/queries';
import { ExportFirstButton } from './export-controls';
import { StepSheet } from './step-sheet';

/** Asks twice. After the deletion, the root layout replaces the tabs with Welcome. */
export function DeleteAllSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [hasConfirmedOnce, setHasConfirmedOnce] = useState(false);
  const deleteMutation = useServiceMutation(async (dependencies) => {
    await deleteAllData(dependencies);
    onClose();
  });

  function closeUnlessDeleting(): void {
    if (!deleteMutation.isPending) onClose();
  }

  if (!hasConfirmedOnce) {
    return (
      <StepSheet
        title="Delete all data?"
        message="Your prayers, favourites, prayer times, history and settings will be removed from this phone, and reminders will stop. Exports and backups remain where you saved them."
        onClose={onClose}
      >
        <ExportFirstButton />
        <Button label="Continue" variant="destructive" onPress={() => setHasConfirmedOnce(true)} />
        <Button label="Cancel" variant="neutralLink" onPress={onClose} />
      </StepSheet>
    );
  }

  return (
    <StepSheet
      title="This cannot be undone"
      message="Only an export or a backup can bring your prayers back. The app will start afresh."
      onClose={closeUnlessDeleting}
    >
      {deleteMutation.isError && (
        <ErrorMessage message="Your data could not be deleted. Try again." />
      )}
      {/* This button has the position of Continue, so that a double tap deletes nothing. */}
      <Button label="Keep my data" onPress={closeUnlessDeleting} />
      <Button
        label="Delete everything"
        variant="destructiveLink"
        isBusy={deleteMutation.isPending}
        onPress={deleteMutation.mutate}
      />
    </StepSheet>
  );
}

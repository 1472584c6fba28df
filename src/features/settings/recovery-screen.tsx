import { useState, type ReactElement } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorMessage } from '../../ui/error-message';
import { Screen, ScrollContent } from '../../ui/screen';
import { useServiceMutation } from '../shared/queries';
import { RestoreSheet } from './restore/restore-sheet';

interface RecoveryScreenProps {
  /** Opens the database again. When that succeeds, the parent unmounts this screen. */
  onRetry: () => Promise<unknown>;
}

/** Replaces the navigator while the database cannot be opened or migrated. It reads no settings. */
export function RecoveryScreen({ onRetry }: RecoveryScreenProps): ReactElement {
  const retryMutation = useServiceMutation(() => onRetry());
  const hasRetried = retryMutation.isSuccess;
  const [isRestoreSheetOpen, setIsRestoreSheetOpen] = useState(false);

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          skyPhases={['dusk']}
          title="Your prayers could not be opened"
          message="Nothing has been deleted. You can try again, or restore from a backup or export."
        >
          <Button
            label="Try again"
            isBusy={retryMutation.isPending}
            onPress={retryMutation.mutate}
          />
          <Button
            label="Restore from a file"
            variant="secondary"
            onPress={() => setIsRestoreSheetOpen(true)}
          />
          {hasRetried && (
            <ErrorMessage message="They still could not be opened. Freeing a little space or restarting the phone may help." />
          )}
        </EmptyState>
      </ScrollContent>
      {isRestoreSheetOpen && (
        <RestoreSheet isRecovery onClose={() => setIsRestoreSheetOpen(false)} />
      )}
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';

import { Button } from '../../ui/button';
import { RestoreSheet } from './restore/restore-sheet';

export function WelcomeRestoreButton({ onRestored }: { onRestored: () => void }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        label="Restore from a file"
        variant="mutedLink"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RestoreSheet onClose={() => setIsSheetOpen(false)} onRestored={onRestored} />
      )}
    </>
  );
}

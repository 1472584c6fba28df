import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { Dependencies } from '../../services/dependencies';
import { Button } from '../../ui/button';
import { ErrorMessage } from '../../ui/error-message';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { useServiceMutation } from './queries';

interface DeleteButtonProps {
  label: string;
  /** Shown instead of the label. */
  icon?: LucideIcon;
  confirmation: { title: string; message: string };
  deleteRecord: (dependencies: Dependencies) => Promise<void>;
  onDeleted: () => void;
}

/** Deletes one record after a confirmation. A failure is shown in the sheet, which stays open. */
export function DeleteButton({
  label,
  icon,
  confirmation,
  deleteRecord,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const deleteMutation = useServiceMutation(async (dependencies) => {
    await deleteRecord(dependencies);
    closeSheet();
    onDeleted();
  });

  function openSheet(): void {
    Keyboard.dismiss();
    deleteMutation.reset();
    setIsSheetOpen(true);
  }

  return (
    <>
      {icon ? (
        <IconButton icon={icon} label={label} onPress={openSheet} />
      ) : (
        <Button label={label} variant="destructiveLink" onPress={openSheet} />
      )}
      {isSheetOpen && (
        <Sheet {...confirmation} onClose={closeSheet}>
          {deleteMutation.isError && <ErrorMessage message="It could not be deleted. Try again." />}
          <Button
            label="Delete"
            variant="destructive"
            isBusy={deleteMutation.isPending}
            onPress={deleteMutation.mutate}
          />
          <Button label="Keep it" variant="secondary" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

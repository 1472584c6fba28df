import { useState, type ReactElement } from 'react';

import { deleteSchedule } from '../../services/scheduling/schedules';
import { Button } from '../../ui/button';
import { ErrorMessage } from '../../ui/error-message';
import { Sheet } from '../../ui/sheet';
import { useServiceMutation } from '../shared/queries';

interface DeleteScheduleButtonProps {
  scheduleId: string;
  onDeleted: () => void;
}

export function DeleteScheduleButton({
  scheduleId,
  onDeleted,
}: DeleteScheduleButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const deleteMutation = useServiceMutation(async (dependencies) => {
    await deleteSchedule(dependencies, scheduleId);
    closeSheet();
    onDeleted();
  });

  return (
    <>
      <Button
        label="Delete this time"
        variant="destructiveLink"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Delete this prayer time?"
          message="Its reminders will stop. History keeps what you have prayed."
          onClose={closeSheet}
        >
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

import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { PromptBlocker } from './prompt-blockers';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
}

/** While an editor has unsaved changes, delays a due prompt and asks before the editor closes. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: UnsavedChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const closeSheet = (): void => setPendingAction(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setPendingAction(data.action));

  return (
    <>
      {hasUnsavedChanges && <PromptBlocker kind="unsavedEditor" />}
      {pendingAction && (
        <Sheet
          title="Discard your changes?"
          message="They have not been saved."
          onClose={closeSheet}
        >
          <Button label="Keep editing" onPress={closeSheet} />
          <Button
            label="Discard"
            variant="destructiveLink"
            onPress={() => {
              closeSheet();
              navigation.dispatch(pendingAction);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

import type { ReactElement } from 'react';

import { formatUnavailableTitle } from '../../../domain/text/text-preview';
import type { TextRef } from '../../../domain/text/text-ref';
import { removeFavourite } from '../../../services/favourites';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { ScrollContent } from '../../../ui/screen';
import { closeScreen } from '../../shared/navigation';
import { useServiceMutation } from '../../shared/queries';
import { SaveFailureSheet } from '../../shared/save-failure-sheet';

const MESSAGES = {
  library: 'This passage is not on this phone.',
  custom: 'This prayer is no longer on this phone.',
};

interface UnavailableTextProps {
  textRef: TextRef;
  isFavourite: boolean;
}

/** A deleted prayer, or a restored passage that the library does not contain. */
export function UnavailableText({ textRef, isFavourite }: UnavailableTextProps): ReactElement {
  const removeMutation = useServiceMutation(async (dependencies) => {
    await removeFavourite(dependencies, textRef);
    closeScreen();
  });

  return (
    <ScrollContent>
      <EmptyState
        skyPhases={['dusk']}
        title={formatUnavailableTitle(textRef)}
        message={MESSAGES[textRef.kind]}
      >
        {isFavourite && (
          <Button
            label="Remove from favourites"
            isBusy={removeMutation.isPending}
            onPress={removeMutation.mutate}
          />
        )}
        <Button label="Go back" variant="secondary" onPress={closeScreen} />
      </EmptyState>
      <SaveFailureSheet mutation={removeMutation} />
    </ScrollContent>
  );
}

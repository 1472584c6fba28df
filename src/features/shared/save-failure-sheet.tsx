import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';

interface SaveFailureSheetProps<Data, Variables> {
  mutation: UseMutationResult<Data, Error, Variables>;
  /** Replaces the default retry, which repeats the mutation without its callbacks. */
  onRetry?: (variables: Variables) => void;
}

/** Reports a failed write and offers a retry. It renders nothing while `mutation` has no error. */
export function SaveFailureSheet<Data, Variables>({
  mutation,
  onRetry = mutation.mutate,
}: SaveFailureSheetProps<Data, Variables>): ReactElement | null {
  if (!mutation.isError) return null;

  return (
    <Sheet
      title="That could not be saved"
      message="Nothing has been lost. If your phone is short of space, free a little and try again."
      onClose={mutation.reset}
    >
      <Button label="Try again" onPress={() => onRetry(mutation.variables)} />
      <Button label="Close" variant="secondary" onPress={mutation.reset} />
    </Sheet>
  );
}

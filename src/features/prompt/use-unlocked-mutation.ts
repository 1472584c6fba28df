import type { UseMutationResult } from '@tanstack/react-query';

import type { Dependencies } from '../../services/dependencies';
import { useServiceMutation } from '../shared/queries';

/** Runs `runService` once the phone is unlocked. Its data is null if the user does not unlock. */
export function useUnlockedMutation<Data>(
  runService: (dependencies: Dependencies) => Promise<Data>,
): UseMutationResult<Data | null, Error, void> {
  return useServiceMutation(async (dependencies) => {
    const isUnlocked = await dependencies.keyguard.requestDismissKeyguard();
    return isUnlocked ? runService(dependencies) : null;
  });
}

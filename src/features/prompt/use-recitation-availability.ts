import { useMemo } from 'react';

import { hasRecitableWords } from '../../domain/recitation/recitation';
import type { SpeechText } from '../../domain/speech/speech-text';
import {
  getMicrophoneAvailability,
  type MicrophoneAvailability,
} from '../../services/speech/recognition-setup';
import { useUserQuery } from '../shared/queries';
import { isBlocked, type Listening } from './use-listening';

export type RecitationAvailability = MicrophoneAvailability | 'noWords' | 'loading';

/** Combines what the system reports with what the last attempt to listen found. */
export function useRecitationAvailability(
  { text, locale }: SpeechText,
  { state: { status } }: Listening,
): RecitationAvailability {
  // Checks line by line, so that a long text is not split into words.
  const hasWords = useMemo(() => text.split('\n').some(hasRecitableWords), [text]);
  const query = useUserQuery(['microphoneAvailability', locale], (dependencies) =>
    getMicrophoneAvailability(dependencies, locale),
  );

  if (!hasWords) return 'noWords';
  if (isBlocked(status)) return status;
  if (status === 'listening' || query.isError) return 'available';
  return query.data ?? 'loading';
}

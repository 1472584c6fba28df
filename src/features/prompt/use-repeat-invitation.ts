import { useEffect, useEffectEvent } from 'react';

import type { Recitation } from '../../domain/recitation/recitation';
import { useDependencies } from '../shared/app-dependencies';
import { useHasRemainedTrue } from './use-has-remained-true';
import type { Listening } from './use-listening';

/** `needsRepeat` is briefly true while the last word of a good reading is half spoken. */
const INVITATION_DELAY_MS = 1000;
const QUOTED_WORD_COUNT = 4;
const OUTER_PUNCTUATION_PATTERN = /^\p{P}+|\p{P}+$/gu;

function formatInvitation(text: string, { words, segmentWordRange }: Recitation): string {
  if (segmentWordRange.start === 0) return 'Take your time; say it once more.';

  const firstWord = words[segmentWordRange.start];
  const lastWord = words[segmentWordRange.start + QUOTED_WORD_COUNT - 1];
  const openingWords = text
    .slice(firstWord?.start, lastWord?.end)
    .replace(/\s+/g, ' ')
    .replace(OUTER_PUNCTUATION_PATTERN, '');
  return `Say it once more, from “${openingWords}…”`;
}

/** Returns the invitation to repeat a segment that ended below the threshold, or null. */
export function useRepeatInvitation(
  text: string,
  progress: Recitation | null,
  listening: Listening,
): string | null {
  const { screenReader } = useDependencies();
  const isInvited = useHasRemainedTrue(progress?.needsRepeat ?? false, INVITATION_DELAY_MS);

  // Nothing is announced while the microphone is open, so it closes for the invitation to be read.
  const cancelListening = useEffectEvent(listening.cancel);
  useEffect(() => {
    if (!isInvited) return;
    void screenReader.isEnabled().then((isEnabled) => {
      if (isEnabled) cancelListening();
    });
  }, [isInvited, screenReader]);

  return isInvited && progress ? formatInvitation(text, progress) : null;
}

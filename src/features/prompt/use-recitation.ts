import { useEffect, useEffectEvent, useState } from 'react';

import {
  applyRecognitionResult,
  createRecitation,
  type Recitation,
} from '../../domain/recitation/recitation';
import type { RecognitionResult } from '../../domain/recitation/transcript';
import type { SpeechText } from '../../domain/speech/speech-text';
import { useSettings } from '../shared/use-settings';
import { NO_HIGHLIGHT, type TextHighlight } from './highlighted-text';
import { highlightWords } from './line-spans';
import { useListening, type Listening } from './use-listening';
import {
  useRecitationAvailability,
  type RecitationAvailability,
} from './use-recitation-availability';
import { useRepeatInvitation } from './use-repeat-invitation';
import { useSpeechLocale } from './use-speech-locale';

/** From the threshold, this long without a new word means that the reader has finished. */
const SILENCE_TIMEOUT_MS = 3000;

export interface LiveRecitation {
  availability: RecitationAvailability;
  listening: Listening;
  /** The matched words. */
  highlight: TextHighlight;
  /** The invitation to say the words once more, while it applies. */
  repeatInvitation: string | null;
  /** Closes the microphone and discards the progress. Call it when the text changes. */
  reset: () => void;
}

function highlightRecitation(progress: Recitation | null, isRepeatInvited: boolean): TextHighlight {
  if (progress === null) return NO_HIGHLIGHT;
  const { words, matchedWordIndexes, segmentWordRange, nextWordIndex } = progress;
  const activeWord = words[isRepeatInvited ? segmentWordRange.start : nextWordIndex];
  return {
    spans: highlightWords(words, matchedWordIndexes),
    activeOffset: activeWord?.start ?? null,
  };
}

/** Matches the user's speech to a text. It calls `onComplete` after the microphone has closed. */
export function useRecitation(speechText: SpeechText, onComplete: () => void): LiveRecitation {
  const { strictness } = useSettings();
  const locale = useSpeechLocale(speechText.locale);
  // Null until the microphone first opens, because preparing a long text takes time.
  const [progress, setProgress] = useState<Recitation | null>(null);

  function applyResult(result: RecognitionResult): void {
    setProgress((current) => {
      const recitation = current ?? createRecitation(speechText.text, { strictness, locale });
      return applyRecognitionResult(recitation, result);
    });
  }

  const listening = useListening(speechText, {
    // Ends the utterance of a cancelled run, which the first new result would otherwise revise.
    onStart: () => applyResult({ transcript: '', isFinal: true }),
    onResult: applyResult,
  });
  const availability = useRecitationAvailability(speechText, listening);
  const repeatInvitation = useRepeatInvitation(speechText.text, progress, listening);

  const { status } = listening.state;
  const hasReachedThreshold = progress !== null && progress.status !== 'inProgress';
  const isFinished = hasReachedThreshold && status === 'stopped';
  const shouldStop = hasReachedThreshold && !['idle', 'starting', 'stopped'].includes(status);
  const stopDelayMs = progress?.status === 'complete' ? 0 : SILENCE_TIMEOUT_MS;
  const heardWordCount = progress?.heardWordCount;

  const stopListening = useEffectEvent(listening.stop);
  useEffect(() => {
    if (!shouldStop) return;
    const timeoutId = setTimeout(() => stopListening(), stopDelayMs);
    return () => clearTimeout(timeoutId);
  }, [shouldStop, stopDelayMs, heardWordCount]);

  const handleComplete = useEffectEvent(onComplete);
  useEffect(() => {
    if (isFinished) handleComplete();
  }, [isFinished]);

  function reset(): void {
    listening.cancel();
    setProgress(null);
  }

  const highlight = highlightRecitation(progress, repeatInvitation !== null);
  return { availability, listening, highlight, repeatInvitation, reset };
}

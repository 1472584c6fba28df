import { use, useEffect, useEffectEvent, useState } from 'react';

import type { SpeechText } from '../../domain/speech/speech-text';
import { startPlayback, type PlaybackOutcome } from '../../services/speech/playback';
import { ScreenFocusContext } from '../../ui/screen-focus';
import { useDependencies } from '../shared/app-dependencies';
import { NO_HIGHLIGHT, type TextHighlight } from './highlighted-text';

export interface Playback {
  status: 'idle' | 'playing' | 'failed';
  /** The word being spoken. */
  highlight: TextHighlight;
  start: () => void;
  /** Also clears a failure. */
  stop: () => void;
}

/** Listen-along. It stops when its screen is closed or covered, and restarts if the text changes. */
export function usePlayback(
  { text, locale }: SpeechText,
  onEnd?: (outcome: PlaybackOutcome) => void,
): Playback {
  const dependencies = useDependencies();
  const [status, setStatus] = useState<Playback['status']>('idle');
  const [highlight, setHighlight] = useState(NO_HIGHLIGHT);

  if (!use(ScreenFocusContext) && status === 'playing') setStatus('idle');

  const handleOutcome = useEffectEvent((outcome: PlaybackOutcome) => {
    setStatus(outcome === 'finished' || outcome === 'stopped' ? 'idle' : 'failed');
    onEnd?.(outcome);
  });

  useEffect(() => {
    if (status !== 'playing') return;
    let isCancelled = false;

    const activity = startPlayback(dependencies, { text, locale }, (range) => {
      if (isCancelled) return;
      setHighlight({ spans: [{ kind: 'highlighted', ...range }], activeOffset: range.start });
    });
    void activity.outcome.then((outcome) => {
      if (!isCancelled) handleOutcome(outcome);
    });

    return () => {
      isCancelled = true;
      activity.stop();
      setHighlight(NO_HIGHLIGHT);
    };
  }, [dependencies, locale, status, text]);

  return { status, highlight, start: () => setStatus('playing'), stop: () => setStatus('idle') };
}

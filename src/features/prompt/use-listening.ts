import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated } from 'react-native';

import type { RecognitionResult } from '../../domain/recitation/transcript';
import type { SpeechText } from '../../domain/speech/speech-text';
import { startAuthorizedListening } from '../../services/speech/authorized-listening';
import type { ListeningOutcome } from '../../services/speech/listening';
import { animateValue } from '../../ui/motion';
import { ScreenFocusContext } from '../../ui/screen-focus';
import { useDependencies } from '../shared/app-dependencies';
import { useIsForeground } from '../shared/use-is-foreground';

/** Longer than the interval between two volume events, so the level moves continuously. */
const VOLUME_TRANSITION_MS = 240;

type ListeningState = { status: 'idle' | 'starting' | 'listening' } | ListeningOutcome;

export interface Listening {
  state: ListeningState;
  /** The microphone is open or about to open. */
  isActive: boolean;
  /** Between 0 and 1. A change causes no render. */
  volume: Animated.Value;
  start: () => void;
  /** Closes the microphone. The status becomes `stopped` after the last result. */
  stop: () => void;
  /** Closes the microphone and discards any further result. Unless blocked, it becomes `idle`. */
  cancel: () => void;
}

interface ListeningHandlers {
  onStart: () => void;
  onResult: (result: RecognitionResult) => void;
}

/** Returns whether `status` rules out another attempt to listen. */
export function isBlocked(
  status: ListeningState['status'],
): status is 'permissionDenied' | 'unavailable' {
  return status === 'permissionDenied' || status === 'unavailable';
}

/** The microphone. It closes when its screen is closed or covered. */
export function useListening({ text, locale }: SpeechText, handlers: ListeningHandlers): Listening {
  const dependencies = useDependencies();
  const isForeground = useIsForeground();
  const [state, setState] = useState<ListeningState>({ status: 'idle' });
  const stopActivityRef = useRef<() => void>(null);
  const [volume] = useState(() => new Animated.Value(0));
  const isActive = state.status === 'starting' || state.status === 'listening';

  if (!use(ScreenFocusContext) && isActive) setState({ status: 'idle' });
  // The user may be granting the permission in the system's settings.
  if (!isForeground && state.status === 'permissionDenied') setState({ status: 'idle' });

  const handleStart = useEffectEvent(() => {
    setState({ status: 'listening' });
    handlers.onStart();
  });
  const handleResult = useEffectEvent(handlers.onResult);

  useEffect(() => {
    if (!isActive) return;
    let isCancelled = false;

    const speechText = { text, locale };
    const activity = startAuthorizedListening(dependencies, speechText, {
      // iOS suppresses haptics while the microphone is open.
      onBeforeStart: () => dependencies.haptics.playSoftImpact(),
      onStart() {
        if (!isCancelled) handleStart();
      },
      onResult(result) {
        if (!isCancelled) handleResult(result);
      },
      onVolume: (level) => animateValue(volume, level, VOLUME_TRANSITION_MS),
    });
    stopActivityRef.current = activity.stop;
    void activity.outcome.then((outcome) => {
      volume.setValue(0);
      if (!isCancelled) setState(outcome);
    });

    return () => {
      isCancelled = true;
      stopActivityRef.current = null;
      activity.stop();
    };
  }, [dependencies, isActive, locale, text, volume]);

  return {
    state,
    isActive,
    volume,
    start: () => setState({ status: 'starting' }),
    stop() {
      if (stopActivityRef.current) stopActivityRef.current();
      else setState({ status: 'stopped' });
    },
    cancel: () => setState((current) => (isBlocked(current.status) ? current : { status: 'idle' })),
  };
}

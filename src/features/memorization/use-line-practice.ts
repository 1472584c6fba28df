import { useEffect, useEffectEvent, useState } from 'react';

import { usePlayback, type Playback } from '../prompt/use-playback';
import { useRecitation, type LiveRecitation } from '../prompt/use-recitation';

/** How long a recited line stays on screen before the next one. */
const NEXT_LINE_DELAY_MS = 1000;

interface LinePractice {
  lineIndex: number;
  hasBegun: boolean;
  isLineComplete: boolean;
  /** True until the user has dismissed the failure. Later lines then go on without a voice. */
  hasNewVoiceFailure: boolean;
  playback: Playback;
  recitation: LiveRecitation;
  beginPractice: () => void;
  replayLine: () => void;
  selectLine: (lineIndex: number) => void;
  dismissVoiceFailure: () => void;
}

/** Plays each line, listens for it, and moves on. It calls `onFinish` after the last line. */
export function useLinePractice(
  practiceLines: readonly string[],
  locale: string | null,
  onFinish: () => void,
): LinePractice {
  const [lineIndex, setLineIndex] = useState(0);
  const [hasBegun, setHasBegun] = useState(false);
  const [isLineComplete, setIsLineComplete] = useState(false);
  const [shouldListenAfterPlayback, setShouldListenAfterPlayback] = useState(false);
  const [isVoiceFailureDismissed, setIsVoiceFailureDismissed] = useState(false);

  const speechText = { text: practiceLines[lineIndex] ?? '', locale };
  const recitation = useRecitation(speechText, () => setIsLineComplete(true));
  const playback = usePlayback(speechText, (outcome) => {
    const canContinue =
      outcome === 'finished' || (outcome !== 'stopped' && isVoiceFailureDismissed);
    if (canContinue && shouldListenAfterPlayback && recitation.availability === 'available') {
      recitation.listening.start();
    }
  });

  function resetLine(): void {
    // A microphone that the user has closed or declined stays closed until the next tap on it.
    if (playback.status !== 'playing') {
      setShouldListenAfterPlayback(recitation.listening.isActive || isLineComplete);
    }
    setIsLineComplete(false);
    recitation.reset();
  }

  function selectLine(index: number): void {
    if (index >= practiceLines.length) return onFinish();
    resetLine();
    setLineIndex(index);
    if (hasBegun) playback.start();
  }

  function replayLine(): void {
    resetLine();
    setHasBegun(true);
    setIsVoiceFailureDismissed(false);
    playback.start();
  }

  function beginPractice(): void {
    replayLine();
    setShouldListenAfterPlayback(true);
  }

  const selectNextLine = useEffectEvent(() => selectLine(lineIndex + 1));
  useEffect(() => {
    if (!isLineComplete) return;
    const timeoutId = setTimeout(() => selectNextLine(), NEXT_LINE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isLineComplete]);

  return {
    lineIndex,
    hasBegun,
    isLineComplete,
    hasNewVoiceFailure: playback.status === 'failed' && !isVoiceFailureDismissed,
    playback,
    recitation,
    beginPractice,
    replayLine,
    selectLine,
    dismissVoiceFailure: () => setIsVoiceFailureDismissed(true),
  };
}

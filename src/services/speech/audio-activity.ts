import type { SpeechRecognizer } from '../../adapters/speech-recognizer';
import type { Dependencies } from '../dependencies';

/** One use of the microphone or of the synthesizer. */
export interface AudioActivity<Outcome> {
  /** Resolves once the microphone is closed or the synthesizer is silent. It never rejects. */
  outcome: Promise<Outcome>;
  /** Has no effect on a later activity. */
  stop(): void;
}

interface AudioTask<Outcome> {
  run(signal: AbortSignal): Promise<Outcome>;
  /** The outcome after `stop`, whatever `run` returns. */
  stoppedOutcome: Outcome;
  /** The outcome when `run` rejects. */
  failedOutcome: Outcome;
}

const latestActivities = new WeakMap<SpeechRecognizer, AudioActivity<unknown>>();

/**
 * Stops the previous activity and runs `task` after its end, with the screen kept awake. Playback
 * and the microphone therefore never overlap, and the app cannot recite to itself.
 */
export function startAudioActivity<Outcome>(
  { speechRecognizer, wakeLock }: Dependencies,
  task: AudioTask<Outcome>,
): AudioActivity<Outcome> {
  const previousActivity = latestActivities.get(speechRecognizer);
  const controller = new AbortController();
  const { signal } = controller;

  async function runTask(): Promise<Outcome> {
    previousActivity?.stop();
    await previousActivity?.outcome;

    const releaseLock = wakeLock.acquireLock();
    const outcome = await task.run(signal).catch(() => task.failedOutcome);
    releaseLock();
    return signal.aborted ? task.stoppedOutcome : outcome;
  }

  const activity = { outcome: runTask(), stop: () => controller.abort() };
  latestActivities.set(speechRecognizer, activity);
  return activity;
}

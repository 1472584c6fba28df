import type {
  RecognitionErrorCode,
  RecognitionMode,
  RecognitionOptions,
  SpeechRecognizer,
} from '../../adapters/speech-recognizer';
import type { RecognitionResult } from '../../domain/recitation/transcript';
import { listContextualStrings } from '../../domain/speech/contextual-strings';
import type { SpeechText } from '../../domain/speech/speech-text';
import type { Dependencies } from '../dependencies';
import { startAudioActivity, type AudioActivity } from './audio-activity';
import { getSpeechSettings } from './speech-settings';

export interface ListeningCallbacks {
  /** Called at most once, just before the microphone opens. */
  onBeforeStart?(): void;
  /** Called at most once, when the microphone is open. */
  onStart(): void;
  onResult(result: RecognitionResult): void;
  /** `level` is between 0 (silence) and 1. */
  onVolume?(level: number): void;
}

/** Why listening ended, or what it needs before it can start. */
export type ListeningOutcome =
  | { status: 'permissionRequired'; mode: RecognitionMode }
  | { status: 'consentRequired'; canDownloadModel: boolean }
  | { status: 'modelRequired' | 'permissionDenied' | 'unavailable' }
  | { status: 'stopped' | 'noSpeech' | 'interrupted' | 'failed' };

interface ListeningAttempt {
  options: RecognitionOptions;
  callbacks: ListeningCallbacks;
  signal: AbortSignal;
}

const ERROR_OUTCOMES: Record<RecognitionErrorCode, ListeningOutcome> = {
  'no-speech': { status: 'noSpeech' },
  'not-allowed': { status: 'failed' },
  'service-not-allowed': { status: 'unavailable' },
  'language-not-supported': { status: 'unavailable' },
  interrupted: { status: 'interrupted' },
  failed: { status: 'failed' },
};

/** Resolves when the recognizer ends, with its error code if it reported one. */
function runRecognizer(
  recognizer: SpeechRecognizer,
  { options, callbacks, signal }: ListeningAttempt,
): Promise<RecognitionErrorCode | null> {
  return new Promise((resolve) => {
    let errorCode: RecognitionErrorCode | null = null;
    const stopRecognizer = (): void => recognizer.stop();

    const unsubscribe = recognizer.subscribe((event) => {
      switch (event.type) {
        case 'start':
          return callbacks.onStart();
        case 'result':
          return callbacks.onResult({ transcript: event.transcript, isFinal: event.isFinal });
        case 'volume':
          return callbacks.onVolume?.(event.level);
        case 'error':
          errorCode = event.code;
          return;
        case 'end':
          unsubscribe();
          signal.removeEventListener('abort', stopRecognizer);
          resolve(errorCode);
      }
    });
    signal.addEventListener('abort', stopRecognizer);
    callbacks.onBeforeStart?.();
    recognizer.start(options);
  });
}

/** Returns the outcome for a missing permission, or null when `mode` has its permissions. */
async function checkPermission(
  recognizer: SpeechRecognizer,
  mode: RecognitionMode,
): Promise<ListeningOutcome | null> {
  const permission = await recognizer.getPermission(mode);
  if (permission === 'denied') return { status: 'permissionDenied' };
  if (permission === 'undetermined') return { status: 'permissionRequired', mode };
  return null;
}

async function attemptListening(
  recognizer: SpeechRecognizer,
  attempt: ListeningAttempt,
): Promise<ListeningOutcome> {
  const { mode } = attempt.options;
  const permissionOutcome = await checkPermission(recognizer, mode);
  if (permissionOutcome) return permissionOutcome;
  if (attempt.signal.aborted) return { status: 'stopped' };

  const errorCode = await runRecognizer(recognizer, attempt);
  if (errorCode === null) return { status: 'stopped' };
  if (errorCode !== 'not-allowed') return ERROR_OUTCOMES[errorCode];
  return (await checkPermission(recognizer, mode)) ?? ERROR_OUTCOMES[errorCode];
}

async function listenOnDeviceFirst(
  dependencies: Dependencies,
  speechText: SpeechText,
  callbacks: ListeningCallbacks,
  signal: AbortSignal,
): Promise<ListeningOutcome> {
  const { speechRecognizer } = dependencies;
  const { locale, hasSystemSpeechConsent } = await getSpeechSettings(
    dependencies,
    speechText.locale,
  );
  const { canStart, canDownloadModel } = await speechRecognizer.getOnDeviceSupport(locale);

  function listenInMode(mode: RecognitionMode): Promise<ListeningOutcome> {
    const options = { locale, mode, contextualStrings: listContextualStrings(speechText) };
    return attemptListening(speechRecognizer, { options, callbacks, signal });
  }

  if (canStart) {
    const outcome = await listenInMode('onDevice');
    if (outcome.status !== 'unavailable') return outcome;
  }
  if (speechRecognizer.isSystemServiceAvailable()) {
    if (!hasSystemSpeechConsent) return { status: 'consentRequired', canDownloadModel };
    const outcome = await listenInMode('systemService');
    if (outcome.status !== 'unavailable') return outcome;
  }
  return { status: canDownloadModel ? 'modelRequired' : 'unavailable' };
}

function limitToOneCall(callback?: () => void): () => void {
  let hasBeenCalled = false;
  return () => {
    if (!hasBeenCalled) callback?.();
    hasBeenCalled = true;
  };
}

/** Listens on the device if it can, and otherwise, with consent, through the system service. */
export function startListening(
  dependencies: Dependencies,
  speechText: SpeechText,
  callbacks: ListeningCallbacks,
): AudioActivity<ListeningOutcome> {
  // An on-device attempt can start and then fail, after which the system service starts too.
  const attemptCallbacks = {
    ...callbacks,
    onBeforeStart: limitToOneCall(callbacks.onBeforeStart),
    onStart: limitToOneCall(callbacks.onStart),
  };

  return startAudioActivity<ListeningOutcome>(dependencies, {
    run: (signal) => listenOnDeviceFirst(dependencies, speechText, attemptCallbacks, signal),
    stoppedOutcome: { status: 'stopped' },
    failedOutcome: { status: 'failed' },
  });
}

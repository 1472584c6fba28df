/** `systemService` is the phone's own speech service, which may send audio to Apple or Google. */
export type RecognitionMode = 'onDevice' | 'systemService';

/** `undetermined` means that a request displays the system's dialog. */
export type SpeechPermission = 'granted' | 'undetermined' | 'denied';

export interface OnDeviceSupport {
  /** False only when the model is known to be absent. A start can still fail when it is true. */
  canStart: boolean;
  canDownloadModel: boolean;
}

/** `pending` means that the system took over the download and reports no completion. */
export type ModelDownloadStatus = 'installed' | 'pending' | 'failed';

export interface RecognitionOptions {
  locale: string;
  mode: RecognitionMode;
  contextualStrings: string[];
}

export type RecognitionErrorCode =
  | 'no-speech'
  | 'not-allowed'
  | 'service-not-allowed'
  | 'language-not-supported'
  | 'interrupted'
  | 'failed';

export type RecognitionEvent =
  | { type: 'start' }
  | { type: 'result'; transcript: string; isFinal: boolean }
  /** `level` is between 0 (silence) and 1. */
  | { type: 'volume'; level: number }
  | { type: 'error'; code: RecognitionErrorCode }
  | { type: 'end' };

export type RecognitionListener = (event: RecognitionEvent) => void;

export interface SpeechRecognizer {
  isSystemServiceAvailable(): boolean;
  getOnDeviceSupport(locale: string): Promise<OnDeviceSupport>;
  downloadOfflineModel(locale: string): Promise<ModelDownloadStatus>;
  /** Reads the permissions that `mode` needs, and displays no dialog. */
  getPermission(mode: RecognitionMode): Promise<SpeechPermission>;
  requestPermission(mode: RecognitionMode): Promise<SpeechPermission>;
  /**
   * Listens until `stop`, an error, 30 seconds without a word (`no-speech`), or a move to the
   * background (`interrupted`). Emits `start` and `error` at most once, then exactly one `end`.
   * Throws if it is already listening.
   */
  start(options: RecognitionOptions): void;
  /** Closes the microphone. A final result can still arrive before `end`. */
  stop(): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: RecognitionListener): () => void;
}

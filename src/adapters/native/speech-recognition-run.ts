import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

const START_TIMEOUT_MS = 5000;
const END_TIMEOUT_MS = 1500;

/** The library reports volume from -2 to 10, and anything below 0 is inaudible. */
const MAX_NATIVE_VOLUME = 10;

interface RunCallbacks {
  onStart(): void;
  /** `transcript` is empty for a final result without text. */
  onResult(transcript: string, isFinal: boolean): void;
  onVolume(level: number): void;
  onEnd(errorCode: ExpoSpeechRecognitionErrorCode | null): void;
}

/** One start of the native recognizer. It ends once, even if `end` is missing or repeated. */
export class RecognitionRun {
  private hasStarted = false;
  private hasEnded = false;
  private errorCode: ExpoSpeechRecognitionErrorCode | null = null;
  private abortTimer: ReturnType<typeof setTimeout> | undefined;
  private subscriptions: { remove(): void }[] = [];

  constructor(private readonly callbacks: RunCallbacks) {}

  start(options: ExpoSpeechRecognitionOptions): void {
    this.subscriptions = [
      ExpoSpeechRecognitionModule.addListener('start', () => this.handleStart()),
      ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
        if (isFinal && !options.continuous) this.scheduleAbort(END_TIMEOUT_MS);
        this.callbacks.onResult(results[0]?.transcript.trim() ?? '', isFinal);
      }),
      ExpoSpeechRecognitionModule.addListener('nomatch', () => this.callbacks.onResult('', true)),
      ExpoSpeechRecognitionModule.addListener('volumechange', ({ value }) =>
        this.callbacks.onVolume(Math.min(Math.max(value / MAX_NATIVE_VOLUME, 0), 1)),
      ),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => this.handleError(error)),
      ExpoSpeechRecognitionModule.addListener('end', () => this.handleEnd()),
    ];
    this.scheduleAbort(START_TIMEOUT_MS);
    ExpoSpeechRecognitionModule.start(options);
  }

  /** Ends the run after its final result. */
  stop(): void {
    if (this.hasEnded) return;
    if (!this.hasStarted) return this.abort();
    this.scheduleAbort(END_TIMEOUT_MS);
    ExpoSpeechRecognitionModule.stop();
  }

  /** Ends the run synchronously. */
  abort(): void {
    ExpoSpeechRecognitionModule.abort();
    this.finishRun();
  }

  private handleStart(): void {
    if (this.errorCode !== null) return;
    this.hasStarted = true;
    clearTimeout(this.abortTimer);
    this.callbacks.onStart();
  }

  private handleError(errorCode: ExpoSpeechRecognitionErrorCode): void {
    if (errorCode === 'aborted') return;
    this.errorCode ??= errorCode;
    this.scheduleAbort(END_TIMEOUT_MS);
  }

  /** Events carry no run id, so an `end` counts only if the recognizer ran and is now inactive. */
  private async handleEnd(): Promise<void> {
    if (!this.hasStarted && this.errorCode === null) return;
    const state = await ExpoSpeechRecognitionModule.getStateAsync();
    if (state !== 'recognizing') this.finishRun();
  }

  private scheduleAbort(timeoutMs: number): void {
    clearTimeout(this.abortTimer);
    this.abortTimer = setTimeout(() => this.abort(), timeoutMs);
  }

  private finishRun(): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    clearTimeout(this.abortTimer);
    for (const subscription of this.subscriptions) subscription.remove();
    // A recognizer that neither starts nor reports an error counts as busy.
    this.callbacks.onEnd(this.errorCode ?? (this.hasStarted ? null : 'busy'));
  }
}

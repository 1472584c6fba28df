import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import type { NativeEventSubscription } from 'react-native';

import type { RecognitionErrorCode, RecognitionListener } from '../speech-recognizer';
import { addBackgroundListener, isInBackground } from './speech-platform';
import { RecognitionRun } from './speech-recognition-run';

const IDLE_TIMEOUT_MS = 30_000;
const RESTART_DELAY_MS = 100;
const RETRY_DELAY_MS = 500;

/** Enough to reach the idle timeout on a phone that ends a run after two silent seconds. */
const MAX_SILENT_RESTART_COUNT = 15;

/** Restarts the native recognizer for as long as the user speaks, and reports one event stream. */
export class RecognitionLoop {
  private run: RecognitionRun | null = null;
  private hasStarted = false;
  private isStopping = false;
  private errorCode: RecognitionErrorCode | null = null;
  /** The last partial transcript that no final result has replaced. */
  private pendingTranscript = '';
  private silentRestartCount = 0;
  private hasRetried = false;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private restartTimer: ReturnType<typeof setTimeout> | undefined;
  private backgroundSubscription: NativeEventSubscription | undefined;

  constructor(
    private readonly options: ExpoSpeechRecognitionOptions,
    private readonly emitEvent: RecognitionListener,
  ) {}

  start(): void {
    if (isInBackground()) return this.stop('interrupted');

    this.backgroundSubscription = addBackgroundListener(() => {
      this.stop('interrupted');
      // Timers are suspended in the background, so the run cannot wait for its final result.
      this.run?.abort();
    });
    this.resetIdleState();
    this.startRun();
  }

  /** Ends the loop after the current run, with `errorCode` unless the app asked for the stop. */
  stop(errorCode: RecognitionErrorCode | null = null): void {
    if (this.isStopping) return;
    this.isStopping = true;
    this.errorCode = errorCode;
    if (this.run) this.run.stop();
    else this.finishLoop();
  }

  private startRun(): void {
    this.run = new RecognitionRun({
      onStart: () => {
        if (!this.hasStarted) this.emitEvent({ type: 'start' });
        this.hasStarted = true;
      },
      onResult: (transcript, isFinal) => this.handleResult(transcript, isFinal),
      onVolume: (level) => this.emitEvent({ type: 'volume', level }),
      onEnd: (errorCode) => this.handleRunEnd(errorCode),
    });
    this.run.start(this.options);
  }

  private handleResult(transcript: string, isFinal: boolean): void {
    if (transcript === '') {
      if (isFinal) this.finalizePendingTranscript();
      return;
    }
    if (transcript !== this.pendingTranscript) this.resetIdleState();
    this.pendingTranscript = isFinal ? '' : transcript;
    this.emitEvent({ type: 'result', transcript, isFinal });
  }

  /** Without a final result, the next partial would be read as a revision of the pending one. */
  private finalizePendingTranscript(): void {
    if (this.pendingTranscript !== '') this.handleResult(this.pendingTranscript, true);
  }

  private resetIdleState(): void {
    this.silentRestartCount = 0;
    this.hasRetried = false;
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.stop('no-speech'), IDLE_TIMEOUT_MS);
  }

  private handleRunEnd(errorCode: ExpoSpeechRecognitionErrorCode | null): void {
    // `run` is cleared afterwards, so a listener that calls `stop` here causes no second `end`.
    this.finalizePendingTranscript();
    this.run = null;
    if (this.isStopping) return this.finishLoop();

    switch (errorCode) {
      case null:
      case 'no-speech':
      case 'speech-timeout':
        return this.scheduleRestart();
      case 'busy':
      case 'network':
      case 'audio-capture':
      case 'client':
        return this.scheduleRetry();
      case 'not-allowed':
      case 'service-not-allowed':
      case 'language-not-supported':
      case 'interrupted':
        return this.stop(errorCode);
      default:
        return this.stop('failed');
    }
  }

  private scheduleRestart(): void {
    if (this.silentRestartCount === MAX_SILENT_RESTART_COUNT) return this.stop('no-speech');
    this.silentRestartCount += 1;
    this.restartTimer = setTimeout(() => this.startRun(), RESTART_DELAY_MS);
  }

  private scheduleRetry(): void {
    if (this.hasRetried) return this.stop('failed');
    this.hasRetried = true;
    this.restartTimer = setTimeout(() => this.startRun(), RETRY_DELAY_MS);
  }

  private finishLoop(): void {
    clearTimeout(this.idleTimer);
    clearTimeout(this.restartTimer);
    this.backgroundSubscription?.remove();
    if (this.errorCode) this.emitEvent({ type: 'error', code: this.errorCode });
    this.emitEvent({ type: 'end' });
  }
}

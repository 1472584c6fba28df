import type {
  ModelDownloadStatus,
  OnDeviceSupport,
  RecognitionErrorCode,
  RecognitionEvent,
  RecognitionListener,
  RecognitionMode,
  RecognitionOptions,
  SpeechPermission,
  SpeechRecognizer,
} from '../../src/adapters/speech-recognizer';

/** A recognizer that a test or the dev panel drives. It emits nothing unless it is listening. */
export class FakeSpeechRecognizer implements SpeechRecognizer {
  permission: SpeechPermission = 'undetermined';
  /** The user's answer to the permission dialog. */
  permissionAfterRequest: SpeechPermission = 'granted';
  permissionRequestCount = 0;
  hasSystemService = true;
  onDeviceModel: 'installed' | 'downloadable' | 'unsupported' = 'installed';
  modelDownloadStatus: ModelDownloadStatus = 'installed';
  /** The error with which every start in a mode fails. */
  startErrors: Partial<Record<RecognitionMode, RecognitionErrorCode>> = {};
  isListening = false;
  readonly startedOptions: RecognitionOptions[] = [];
  private readonly listeners = new Set<RecognitionListener>();

  isSystemServiceAvailable(): boolean {
    return this.hasSystemService;
  }

  async getOnDeviceSupport(): Promise<OnDeviceSupport> {
    return {
      canStart: this.onDeviceModel === 'installed',
      canDownloadModel: this.onDeviceModel === 'downloadable',
    };
  }

  async downloadOfflineModel(): Promise<ModelDownloadStatus> {
    if (this.modelDownloadStatus === 'installed') this.onDeviceModel = 'installed';
    return this.modelDownloadStatus;
  }

  async getPermission(): Promise<SpeechPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<SpeechPermission> {
    this.permissionRequestCount += 1;
    if (this.permission === 'undetermined') this.permission = this.permissionAfterRequest;
    return this.permission;
  }

  start(options: RecognitionOptions): void {
    if (this.isListening) throw new Error('start was called while the recognizer is listening');
    this.startedOptions.push(options);
    this.isListening = true;

    const errorCode =
      this.permission === 'granted' ? this.startErrors[options.mode] : 'not-allowed';
    if (errorCode) this.emitError(errorCode);
    else this.emitEvent({ type: 'start' });
  }

  stop(): void {
    if (!this.isListening) return;
    this.isListening = false;
    this.emitEvent({ type: 'end' });
  }

  subscribe(listener: RecognitionListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitTranscript(transcript: string, { isFinal = false } = {}): void {
    if (this.isListening) this.emitEvent({ type: 'result', transcript, isFinal });
  }

  emitVolume(level: number): void {
    if (this.isListening) this.emitEvent({ type: 'volume', level });
  }

  /** Emits the error and then `end`. */
  emitError(code: RecognitionErrorCode): void {
    if (this.isListening) this.emitEvent({ type: 'error', code });
    this.stop();
  }

  private emitEvent(event: RecognitionEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}

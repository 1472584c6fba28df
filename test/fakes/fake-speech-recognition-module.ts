import { EventEmitter } from 'node:events';

import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';

export type SpeechPlatform = 'iOS 17' | 'iOS 18' | 'Android 12' | 'Android 13';

const START_DELAY_MS = 50;
const STOP_DELAY_MS = 200;
const ANDROID_SILENCE_TIMEOUT_MS = 5000;
const IOS_NETWORK_TIMEOUT_MS = 60_000;

/** The native module of expo-speech-recognition, with each platform's event sequence. */
export class FakeSpeechRecognitionModule {
  isRecognizing = false;
  endEventCount = 1;
  /** The error codes of the next starts, in order. */
  startErrors: string[] = [];
  audioSession = { category: 'soloAmbient', mode: 'default' };
  readonly startedOptions: ExpoSpeechRecognitionOptions[] = [];
  readonly cacheFileNames = new Set<string>();

  isRecognitionAvailable = jest.fn(() => true);
  supportsOnDeviceRecognition = jest.fn(() => true);
  getSupportedLocales = jest.fn(async () => ({
    locales: ['cmn-Hans-CN', 'en-US', 'es-ES'],
    installedLocales: ['en-US'],
  }));
  androidTriggerOfflineModelDownload = jest.fn();
  getMicrophonePermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }));
  getPermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }));
  requestMicrophonePermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }));
  requestPermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }));

  private readonly emitter = new EventEmitter();
  private transcript = '';
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly platform: SpeechPlatform) {}

  addListener(eventName: string, listener: (event: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  start(options: ExpoSpeechRecognitionOptions) {
    this.startedOptions.push(options);
    this.transcript = '';
    if (this.platform === 'Android 13') {
      this.cacheFileNames.add(`temp_${this.startedOptions.length}.pcm`);
    }

    const startTimer = setTimeout(() => this.openMicrophone(options), START_DELAY_MS);
    // Only Android cancels a pending start on abort.
    if (this.isAndroid) this.timer = startTimer;
  }

  stop() {
    this.setTimer(STOP_DELAY_MS, () => {
      if (this.platform === 'Android 13') return this.emitError('client');
      this.emitResult(true);
      this.emitEnd();
    });
  }

  abort() {
    this.emitError('aborted');
  }

  async getStateAsync() {
    return this.isRecognizing ? 'recognizing' : 'inactive';
  }

  setCategoryIOS({ category, mode = 'measurement' }: { category: string; mode?: string }) {
    this.audioSession = { category, mode };
  }

  /** The user says `words`: one partial result for each. A closed microphone loses them. */
  speakWords(words: string) {
    if (!this.isRecognizing) return;
    for (const word of words.split(' ')) {
      this.transcript += this.transcript.trim() === '' ? word : ` ${word}`;
      this.emitResult(false);
    }
    this.restartSilenceTimer();
  }

  /** The user pauses. */
  endUtterance() {
    if (!this.isRecognizing || this.platform === 'iOS 17') return;
    this.emitResult(true);
    this.transcript = this.platform === 'iOS 18' ? ' ' : '';
    if (this.platform === 'Android 12') this.emitEnd();
  }

  emitError(error: string) {
    this.emitEvent('error', { error, message: error });
    this.emitEnd();
  }

  emitEvent(eventName: string, event: object | null = null) {
    // `emit` would throw for an `error` event that has no listener.
    for (const listener of this.emitter.listeners(eventName)) listener(event);
  }

  private get isAndroid() {
    return this.platform.startsWith('Android');
  }

  private openMicrophone(options: ExpoSpeechRecognitionOptions) {
    const hasUnknownExtra =
      this.platform === 'Android 12' &&
      options.androidIntentOptions?.EXTRA_MASK_OFFENSIVE_WORDS !== undefined;
    const error = hasUnknownExtra ? 'audio-capture' : this.startErrors.shift();
    if (error) return this.emitError(error);

    this.isRecognizing = true;
    this.audioSession = { category: 'playAndRecord', mode: 'measurement' };
    this.restartSilenceTimer();
    if (!this.isAndroid && !options.requiresOnDeviceRecognition) {
      this.setTimer(IOS_NETWORK_TIMEOUT_MS, () => this.emitError('audio-capture'));
    }
    this.emitEvent('start');
  }

  private restartSilenceTimer() {
    if (this.isAndroid)
      this.setTimer(ANDROID_SILENCE_TIMEOUT_MS, () => this.emitError('no-speech'));
  }

  private emitResult(isFinal: boolean) {
    const results = this.transcript.trim() === '' ? [] : [{ transcript: this.transcript }];
    this.emitEvent('result', { results, isFinal });
  }

  private emitEnd() {
    this.isRecognizing = false;
    clearTimeout(this.timer);
    for (let count = 0; count < this.endEventCount; count += 1) this.emitEvent('end');
  }

  private setTimer(delayMs: number, callback: () => void) {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}

import type { SpeechOptions } from 'expo-speech';

/** The functions of expo-speech. A test calls an utterance's callbacks as the engine would. */
export class FakeSpeechSynthesisModule {
  voices: { identifier: string; language: string; quality?: string }[] = [];
  stopCount = 0;
  readonly utterances: (SpeechOptions & { text: string })[] = [];

  async getAvailableVoicesAsync() {
    return this.voices;
  }

  speak(text: string, options: SpeechOptions) {
    this.utterances.push({ text, ...options });
  }

  /** Like iOS, reports the interrupted utterance as done. */
  async stop() {
    this.stopCount += 1;
    this.utterances.at(-1)?.onDone?.();
  }
}

import type { IndexRange } from '../domain/recitation/words';

export interface Voice {
  id: string;
  locale: string;
}

export interface Utterance {
  /** One sentence. Android rejects a text of more than 4,000 characters. */
  text: string;
  voice: Voice;
  /** A multiple of the normal speaking rate. */
  rate: number;
  /** Receives the range in `text` of each word as it starts. Some Android engines never call it. */
  onWord: (range: IndexRange) => void;
}

export type UtteranceOutcome = 'finished' | 'stopped' | 'failed';

export interface SpeechSynthesizer {
  /** Returns the best voice for the language of `locale` that needs no network, or null. */
  findOfflineVoice(locale: string): Promise<Voice | null>;
  /** Resolves once the synthesizer is silent. A move to the background stops the utterance. */
  speak(utterance: Utterance): Promise<UtteranceOutcome>;
  /** Makes the pending `speak` resolve with `stopped`. */
  stop(): void;
}

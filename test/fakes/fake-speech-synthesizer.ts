import type {
  SpeechSynthesizer,
  Utterance,
  UtteranceOutcome,
  Voice,
} from '../../src/adapters/speech-synthesizer';

/** A silent synthesizer that reports one word after another on timers. */
export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  hasOfflineVoice = true;
  emitsWordBoundaries = true;
  shouldFail = false;
  /** The duration of a word at rate 1: 150 words a minute. */
  wordDurationMs = 400;
  readonly spokenUtterances: { text: string; locale: string; rate: number }[] = [];
  private wordTimer: ReturnType<typeof setTimeout> | undefined;
  private resolveOutcome: ((outcome: UtteranceOutcome) => void) | null = null;

  get isSpeaking(): boolean {
    return this.resolveOutcome !== null;
  }

  async findOfflineVoice(locale: string): Promise<Voice | null> {
    return this.hasOfflineVoice ? { id: `${locale}-local`, locale } : null;
  }

  async speak({ text, voice, rate, onWord }: Utterance): Promise<UtteranceOutcome> {
    if (this.shouldFail) return 'failed';
    this.spokenUtterances.push({ text, locale: voice.locale, rate });
    const remainingWords = [...text.matchAll(/\p{Script=Han}|[^\s\p{Script=Han}]+/gu)];

    const speakNextWord = (): void => {
      const word = remainingWords.shift();
      if (!word) return this.finishUtterance('finished');
      this.wordTimer = setTimeout(speakNextWord, this.wordDurationMs / rate);
      if (this.emitsWordBoundaries) onWord({ start: word.index, end: word.index + word[0].length });
    };

    return new Promise((resolve) => {
      this.resolveOutcome = resolve;
      speakNextWord();
    });
  }

  stop(): void {
    this.finishUtterance('stopped');
  }

  private finishUtterance(outcome: UtteranceOutcome): void {
    clearTimeout(this.wordTimer);
    this.resolveOutcome?.(outcome);
    this.resolveOutcome = null;
  }
}

import type { UtteranceOutcome } from '../../adapters/speech-synthesizer';
import { splitWords, type IndexRange } from '../../domain/recitation/words';
import { splitSentences } from '../../domain/speech/sentences';
import type { SpeechText } from '../../domain/speech/speech-text';
import { convertToSpokenForm } from '../../domain/speech/spoken-form';
import type { Dependencies } from '../dependencies';
import { startAudioActivity, type AudioActivity } from './audio-activity';
import { getSpeechSettings } from './speech-settings';

/** Some Android engines report no words. After this long without one, the sentence is reported. */
const FIRST_WORD_TIMEOUT_MS = 600;

/** Receives the word or sentence being spoken, as a range of the whole text. */
type RangeListener = (range: IndexRange) => void;

export type PlaybackOutcome = UtteranceOutcome | 'noOfflineVoice';

/** Extends `range` over the punctuation of its words, which an engine leaves out. */
function expandToWords(text: string, range: IndexRange): IndexRange {
  const words = splitWords(text).filter(({ start, end }) => start < range.end && end > range.start);
  return { start: words[0]?.start ?? range.start, end: words.at(-1)?.end ?? range.end };
}

async function speakSentences(
  dependencies: Dependencies,
  speechText: SpeechText,
  onRange: RangeListener,
  signal: AbortSignal,
): Promise<PlaybackOutcome> {
  const { speechSynthesizer } = dependencies;
  const { locale, rate } = await getSpeechSettings(dependencies, speechText.locale);
  const voice = await speechSynthesizer.findOfflineVoice(locale);
  if (!voice) return 'noOfflineVoice';

  let hasReportedWord = false;
  for (const { start, end } of splitSentences(speechText.text)) {
    if (signal.aborted) return 'stopped';
    const sentence = speechText.text.slice(start, end);
    const timeoutId = setTimeout(() => {
      if (!hasReportedWord) onRange({ start, end });
    }, FIRST_WORD_TIMEOUT_MS);

    const onWord = (range: IndexRange): void => {
      hasReportedWord = true;
      const word = expandToWords(sentence, range);
      onRange({ start: start + word.start, end: start + word.end });
    };

    const outcome = await speechSynthesizer
      .speak({ text: convertToSpokenForm(sentence), voice, rate, onWord })
      .finally(() => clearTimeout(timeoutId));
    if (outcome !== 'finished') return outcome;
  }
  return 'finished';
}

/** Speaks a text of any length with an offline voice, at the rate in the settings. */
export function startPlayback(
  dependencies: Dependencies,
  speechText: SpeechText,
  onRange: RangeListener,
): AudioActivity<PlaybackOutcome> {
  const stopSynthesizer = (): void => dependencies.speechSynthesizer.stop();

  return startAudioActivity<PlaybackOutcome>(dependencies, {
    async run(signal) {
      signal.addEventListener('abort', stopSynthesizer);
      try {
        return await speakSentences(dependencies, speechText, onRange, signal);
      } finally {
        signal.removeEventListener('abort', stopSynthesizer);
      }
    },
    stoppedOutcome: 'stopped',
    failedOutcome: 'failed',
  });
}

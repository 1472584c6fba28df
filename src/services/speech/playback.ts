import type { UtteranceOutcome } from '../../adapters/speech-synthesizer';
import type { IndexRange } from '../../domain/recitation/words';
import { splitSentences } from '../../domain/speech/sentences';
import type { SpeechText } from '../../domain/speech/speech-text';
import { convertToSpokenForm } from '../../domain/speech/spoken-form';
import type { Dependencies } from '../dependencies';
import { startAudioActivity, type AudioActivity } from './audio-activity';
import { getSpeechSettings } from './speech-settings';

/** Each range is in the whole text. */
interface PlaybackCallbacks {
  onSentence?(range: IndexRange): void;
  /** Some Android engines report no words. */
  onWord?(range: IndexRange): void;
}

export type PlaybackOutcome = UtteranceOutcome | 'noOfflineVoice';

async function speakSentences(
  dependencies: Dependencies,
  speechText: SpeechText,
  { onSentence, onWord }: PlaybackCallbacks,
  signal: AbortSignal,
): Promise<PlaybackOutcome> {
  const { speechSynthesizer } = dependencies;
  const { locale, rate } = await getSpeechSettings(dependencies, speechText.locale);
  const voice = await speechSynthesizer.findOfflineVoice(locale);
  if (!voice) return 'noOfflineVoice';

  for (const { start, end } of splitSentences(speechText.text)) {
    if (signal.aborted) return 'stopped';
    onSentence?.({ start, end });

    const outcome = await speechSynthesizer.speak({
      text: convertToSpokenForm(speechText.text.slice(start, end)),
      voice,
      rate,
      onWord: (word) => onWord?.({ start: start + word.start, end: start + word.end }),
    });
    if (outcome !== 'finished') return outcome;
  }
  return 'finished';
}

/** Speaks a text of any length with an offline voice, at the rate in the settings. */
export function startPlayback(
  dependencies: Dependencies,
  speechText: SpeechText,
  callbacks: PlaybackCallbacks,
): AudioActivity<PlaybackOutcome> {
  const stopSynthesizer = (): void => dependencies.speechSynthesizer.stop();

  return startAudioActivity<PlaybackOutcome>(dependencies, {
    async run(signal) {
      signal.addEventListener('abort', stopSynthesizer);
      try {
        return await speakSentences(dependencies, speechText, callbacks, signal);
      } finally {
        signal.removeEventListener('abort', stopSynthesizer);
      }
    },
    stoppedOutcome: 'stopped',
    failedOutcome: 'failed',
  });
}

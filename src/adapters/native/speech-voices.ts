import { getAvailableVoicesAsync, VoiceQuality, type Voice as NativeVoice } from 'expo-speech';

import { getSpokenLanguage, parseLanguageTag } from '../../domain/speech/language-tag';
import type { Voice } from '../speech-synthesizer';
import { awaitWithTimeout } from './speech-platform';

/** The first query also initializes Android's engine. */
const VOICE_QUERY_TIMEOUT_MS = 8000;

/** Apple lists novelty and robotic voices, such as "Bubbles", beside the natural ones. */
const NOVELTY_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;

export async function findOfflineVoice(locale: string): Promise<Voice | null> {
  const voices = await awaitWithTimeout(getAvailableVoicesAsync(), VOICE_QUERY_TIMEOUT_MS);
  const language = getSpokenLanguage(locale);
  const { region } = parseLanguageTag(locale);

  let candidates = voices.filter(
    (voice) =>
      getSpokenLanguage(voice.language) === language && !voice.identifier.endsWith('-network'),
  );

  // In order of importance. A preference that no candidate meets is skipped.
  const preferences: ((voice: NativeVoice) => boolean)[] = [
    (voice) => !NOVELTY_VOICE_PATTERN.test(voice.identifier),
    (voice) => voice.identifier.endsWith('-local'),
    (voice) => parseLanguageTag(voice.language).region === region,
    (voice) => voice.quality === VoiceQuality.Enhanced,
  ];
  for (const isPreferred of preferences) {
    if (candidates.some(isPreferred)) candidates = candidates.filter(isPreferred);
  }

  const [bestVoice] = candidates;
  return bestVoice ? { id: bestVoice.identifier, locale: bestVoice.language } : null;
}

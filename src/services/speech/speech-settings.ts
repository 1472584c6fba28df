import { resolveSpeechLocale } from '../../domain/text/prayer-text';
import type { Dependencies } from '../dependencies';
import { getSettings } from '../settings';

interface SpeechSettings {
  locale: string;
  rate: number;
  hasSystemSpeechConsent: boolean;
}

/** Returns the settings that apply to a text. `textLocale` is null for Scripture. */
export async function getSpeechSettings(
  dependencies: Dependencies,
  textLocale: string | null,
): Promise<SpeechSettings> {
  const { locale, ttsRate, hasSystemSpeechConsent } = await getSettings(dependencies);
  return { locale: resolveSpeechLocale(textLocale, locale), rate: ttsRate, hasSystemSpeechConsent };
}

import { resolveSpeechLocale } from '../../domain/text/prayer-text';
import { useSettings } from '../shared/use-settings';

/** Returns the locale in which a text is spoken. `textLocale` is null for Scripture. */
export function useSpeechLocale(textLocale: string | null): string {
  return resolveSpeechLocale(textLocale, useSettings().locale);
}

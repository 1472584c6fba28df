import { getSpokenLanguage, parseLanguageTag } from './language-tag';

interface SpeechLanguage {
  locale: string;
  englishName: string;
  nativeName: string;
}

/** The languages that both Apple's and Google's recognizers support, sorted by `englishName`. */
export const SPEECH_LANGUAGES: readonly SpeechLanguage[] = [
  { locale: 'ar-SA', englishName: 'Arabic', nativeName: 'العربية' },
  { locale: 'zh-HK', englishName: 'Cantonese', nativeName: '廣東話' },
  { locale: 'ca-ES', englishName: 'Catalan', nativeName: 'Català' },
  { locale: 'zh-CN', englishName: 'Chinese (Simplified)', nativeName: '简体中文' },
  { locale: 'zh-TW', englishName: 'Chinese (Traditional)', nativeName: '繁體中文' },
  { locale: 'hr-HR', englishName: 'Croatian', nativeName: 'Hrvatski' },
  { locale: 'cs-CZ', englishName: 'Czech', nativeName: 'Čeština' },
  { locale: 'da-DK', englishName: 'Danish', nativeName: 'Dansk' },
  { locale: 'nl-NL', englishName: 'Dutch', nativeName: 'Nederlands' },
  { locale: 'en-AU', englishName: 'English (Australia)', nativeName: 'English (Australia)' },
  { locale: 'en-CA', englishName: 'English (Canada)', nativeName: 'English (Canada)' },
  { locale: 'en-IN', englishName: 'English (India)', nativeName: 'English (India)' },
  { locale: 'en-IE', englishName: 'English (Ireland)', nativeName: 'English (Ireland)' },
  { locale: 'en-NZ', englishName: 'English (New Zealand)', nativeName: 'English (New Zealand)' },
  { locale: 'en-PH', englishName: 'English (Philippines)', nativeName: 'English (Philippines)' },
  { locale: 'en-SG', englishName: 'English (Singapore)', nativeName: 'English (Singapore)' },
  { locale: 'en-ZA', englishName: 'English (South Africa)', nativeName: 'English (South Africa)' },
  { locale: 'en-GB', englishName: 'English (UK)', nativeName: 'English (UK)' },
  { locale: 'en-US', englishName: 'English (US)', nativeName: 'English (US)' },
  { locale: 'fi-FI', englishName: 'Finnish', nativeName: 'Suomi' },
  { locale: 'fr-CA', englishName: 'French (Canada)', nativeName: 'Français (Canada)' },
  { locale: 'fr-FR', englishName: 'French (France)', nativeName: 'Français (France)' },
  { locale: 'de-DE', englishName: 'German', nativeName: 'Deutsch' },
  { locale: 'el-GR', englishName: 'Greek', nativeName: 'Ελληνικά' },
  { locale: 'he-IL', englishName: 'Hebrew', nativeName: 'עברית' },
  { locale: 'hi-IN', englishName: 'Hindi', nativeName: 'हिन्दी' },
  { locale: 'hu-HU', englishName: 'Hungarian', nativeName: 'Magyar' },
  { locale: 'id-ID', englishName: 'Indonesian', nativeName: 'Bahasa Indonesia' },
  { locale: 'it-IT', englishName: 'Italian', nativeName: 'Italiano' },
  { locale: 'ja-JP', englishName: 'Japanese', nativeName: '日本語' },
  { locale: 'ko-KR', englishName: 'Korean', nativeName: '한국어' },
  { locale: 'ms-MY', englishName: 'Malay', nativeName: 'Bahasa Melayu' },
  { locale: 'nb-NO', englishName: 'Norwegian', nativeName: 'Norsk' },
  { locale: 'pl-PL', englishName: 'Polish', nativeName: 'Polski' },
  { locale: 'pt-BR', englishName: 'Portuguese (Brazil)', nativeName: 'Português (Brasil)' },
  { locale: 'pt-PT', englishName: 'Portuguese (Portugal)', nativeName: 'Português (Portugal)' },
  { locale: 'ro-RO', englishName: 'Romanian', nativeName: 'Română' },
  { locale: 'ru-RU', englishName: 'Russian', nativeName: 'Русский' },
  { locale: 'sk-SK', englishName: 'Slovak', nativeName: 'Slovenčina' },
  { locale: 'es-MX', englishName: 'Spanish (Mexico)', nativeName: 'Español (México)' },
  { locale: 'es-ES', englishName: 'Spanish (Spain)', nativeName: 'Español (España)' },
  { locale: 'es-US', englishName: 'Spanish (US)', nativeName: 'Español (EE. UU.)' },
  { locale: 'sv-SE', englishName: 'Swedish', nativeName: 'Svenska' },
  { locale: 'th-TH', englishName: 'Thai', nativeName: 'ไทย' },
  { locale: 'tr-TR', englishName: 'Turkish', nativeName: 'Türkçe' },
  { locale: 'uk-UA', englishName: 'Ukrainian', nativeName: 'Українська' },
  { locale: 'vi-VN', englishName: 'Vietnamese', nativeName: 'Tiếng Việt' },
];

const DEFAULT_LOCALE = 'en-US';

/** For each language with several variants, the one that an unlisted region uses. */
const DEFAULT_VARIANTS = [DEFAULT_LOCALE, 'es-MX', 'fr-FR', 'pt-PT', 'zh-CN'];

const SCRIPT_REGIONS = new Map([
  ['hans', 'CN'],
  ['hant', 'TW'],
]);

function listVariants(locale: string): SpeechLanguage[] {
  const language = getSpokenLanguage(locale);
  return SPEECH_LANGUAGES.filter((entry) => getSpokenLanguage(entry.locale) === language);
}

function findExactVariant(locale: string): SpeechLanguage | undefined {
  const { script = '', region } = parseLanguageTag(locale);
  const variantRegion = SCRIPT_REGIONS.get(script) ?? region;
  return listVariants(locale).find(
    (variant) => parseLanguageTag(variant.locale).region === variantRegion,
  );
}

/** Returns the entry of `SPEECH_LANGUAGES` nearest to a phone locale such as `zh-Hant-US`. */
export function findNearestLocale(phoneLocale: string): string {
  const variants = listVariants(phoneLocale);
  const nearestVariant =
    findExactVariant(phoneLocale) ??
    variants.find((variant) => DEFAULT_VARIANTS.includes(variant.locale)) ??
    variants[0];
  return nearestVariant?.locale ?? DEFAULT_LOCALE;
}

/** Returns the English name of `locale`, or the tag itself when its language is not listed. */
export function getLanguageName(locale: string): string {
  const exactVariant = findExactVariant(locale);
  if (exactVariant) return exactVariant.englishName;

  const [variant] = listVariants(locale);
  if (!variant) return locale;

  const languageName = variant.englishName.replace(/ \(.+\)$/, '');
  const { region } = parseLanguageTag(locale);
  return region ? `${languageName} (${region})` : languageName;
}

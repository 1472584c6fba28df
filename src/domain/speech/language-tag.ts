interface LanguageTag {
  language: string;
  script: string | undefined;
  region: string | undefined;
}

/** Obsolete and alternative language codes that Android reports. */
const LANGUAGE_ALIASES = new Map([
  ['cmn', 'zh'],
  ['in', 'id'],
  ['iw', 'he'],
  ['nn', 'nb'],
  ['no', 'nb'],
]);

const LANGUAGE_TAG_PATTERN = /^([a-z]+)(?:-([a-z]{4})\b)?(?:-([a-z]{2}|\d{3})\b)?/;

/** Reads a BCP 47 tag in any case. `language` and `script` are lowercase, `region` is uppercase. */
export function parseLanguageTag(locale: string): LanguageTag {
  const normalizedLocale = locale.toLowerCase().replace(/_/g, '-');
  const [, language = '', script, region] = LANGUAGE_TAG_PATTERN.exec(normalizedLocale) ?? [];

  return {
    language: LANGUAGE_ALIASES.get(language) ?? language,
    script,
    region: region?.toUpperCase(),
  };
}

/** Returns the language code, with `yue` for Cantonese, which iOS tags as `zh-HK`. */
export function getSpokenLanguage(locale: string): string {
  const { language, script, region } = parseLanguageTag(locale);
  const isCantonese =
    language === 'zh' && script !== 'hans' && (region === 'HK' || region === 'MO');
  return isCantonese ? 'yue' : language;
}

import { findNearestLocale, getLanguageName, SPEECH_LANGUAGES } from './languages';

test('lists the languages in the order of their English names', () => {
  const names = SPEECH_LANGUAGES.map((language) => language.englishName);

  expect(names).toEqual([...names].sort());
});

test('maps each listed locale to itself', () => {
  const locales = SPEECH_LANGUAGES.map((language) => language.locale);

  expect(locales.map(findNearestLocale)).toEqual(locales);
});

test.each([
  ['en_gb', 'en-GB'],
  ['en-GB-u-hc-h12', 'en-GB'],
  ['en-NG', 'en-US'],
  ['es-419', 'es-MX'],
  ['de-AT', 'de-DE'],
  ['fr', 'fr-FR'],
  ['iw-IL', 'he-IL'],
  ['zh-Hant-US', 'zh-TW'],
  ['zh-Hans-HK', 'zh-CN'],
  ['zh-Hant-HK', 'zh-HK'],
  ['sw-KE', 'en-US'],
  ['', 'en-US'],
])('maps the phone locale %j to %s', (phoneLocale, expectedLocale) => {
  expect(findNearestLocale(phoneLocale)).toBe(expectedLocale);
});

test.each([
  ['en-US', 'English (US)'],
  ['ru-RU', 'Russian'],
  ['es-AR', 'Spanish (AR)'],
  ['en', 'English'],
  ['sw-KE', 'sw-KE'],
])('names %s %j', (locale, expectedName) => {
  expect(getLanguageName(locale)).toBe(expectedName);
});

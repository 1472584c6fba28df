import { createNativeSpeech } from '../../../test/native-speech';

const ANDROID_VOICES = [
  { identifier: 'en-us-x-sfg-network', language: 'en-US', quality: 'Enhanced' },
  { identifier: 'en-US-language', language: 'en-US' },
  { identifier: 'en-gb-x-rjs-local', language: 'en-GB' },
  { identifier: 'en-us-x-sfg-local', language: 'en-US' },
  { identifier: 'he-il-x-hec-local', language: 'iw-IL' },
  { identifier: 'ru-ru-x-dfc-network', language: 'ru-RU' },
];

const IOS_VOICES = [
  { identifier: 'com.apple.speech.synthesis.voice.Bubbles', language: 'en-US' },
  { identifier: 'com.apple.eloquence.en-US.Grandpa', language: 'en-US' },
  { identifier: 'Samantha', language: 'en-US' },
  { identifier: 'Monica', language: 'es-ES' },
  { identifier: 'Marisol', language: 'es-ES', quality: 'Enhanced' },
  { identifier: 'Sinji', language: 'zh-HK' },
  { identifier: 'Meijia', language: 'zh-TW' },
];

test.each([
  ['prefers a local voice of the region', ANDROID_VOICES, 'en-US', 'en-us-x-sfg-local'],
  ['falls back to another region', ANDROID_VOICES, 'en-NZ', 'en-gb-x-rjs-local'],
  ['reads an obsolete language code', ANDROID_VOICES, 'he-IL', 'he-il-x-hec-local'],
  ['never selects a network voice', ANDROID_VOICES, 'ru-RU', undefined],
  ['never selects another language', ANDROID_VOICES, 'hi-IN', undefined],
  ['finds nothing when no voice is installed', [], 'en-US', undefined],
  ['skips novelty voices', IOS_VOICES, 'en-US', 'Samantha'],
  ['prefers an enhanced voice', IOS_VOICES, 'es-ES', 'Marisol'],
  ['does not read Mandarin with a Cantonese voice', IOS_VOICES, 'zh-CN', 'Meijia'],
])('%s', async (_title, voices, locale, expectedId) => {
  const { synthesizer, synthesisModule } = createNativeSpeech('Android 13');
  synthesisModule.voices = voices;

  const voice = await synthesizer.findOfflineVoice(locale);

  expect(voice?.id).toBe(expectedId);
});

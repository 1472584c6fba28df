import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { RecognitionOptions } from '../speech-recognizer';
import { isAndroid12OrLower } from './speech-platform';

const VOLUME_INTERVAL_MS = 100;

/** Google's recognizers name the Chinese languages differently from Apple's. */
const ANDROID_LOCALES = new Map([
  ['zh-CN', 'cmn-Hans-CN'],
  ['zh-TW', 'cmn-Hant-TW'],
  ['zh-HK', 'yue-Hant-HK'],
]);

export function getNativeLocale(locale: string): string {
  return Platform.OS === 'android' ? (ANDROID_LOCALES.get(locale) ?? locale) : locale;
}

export function createNativeOptions(options: RecognitionOptions): ExpoSpeechRecognitionOptions {
  return {
    lang: getNativeLocale(options.locale),
    requiresOnDeviceRecognition: options.mode === 'onDevice',
    contextualStrings: options.contextualStrings,
    continuous: !isAndroid12OrLower(),
    interimResults: true,
    maxAlternatives: 1,
    recordingOptions: { persist: false },
    volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    iosTaskHint: 'dictation',
    // The library resolves each extra by reflection, so one that the system lacks fails the start.
    androidIntentOptions: isAndroid12OrLower() ? {} : { EXTRA_MASK_OFFENSIVE_WORDS: false },
  };
}

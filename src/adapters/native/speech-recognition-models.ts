import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { ModelDownloadStatus, OnDeviceSupport } from '../speech-recognizer';
import { awaitWithTimeout, isAndroid12OrLower } from './speech-platform';
import { getNativeLocale } from './speech-recognition-options';

const LOCALE_QUERY_TIMEOUT_MS = 1500;

export async function getOnDeviceSupport(locale: string): Promise<OnDeviceSupport> {
  // iOS reports support only for the phone's own locale. The patched module fails a start instead.
  if (Platform.OS === 'ios') return { canStart: true, canDownloadModel: false };

  if (isAndroid12OrLower() || !ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) {
    return { canStart: false, canDownloadModel: false };
  }

  try {
    const { locales, installedLocales } = await awaitWithTimeout(
      ExpoSpeechRecognitionModule.getSupportedLocales({}),
      LOCALE_QUERY_TIMEOUT_MS,
    );
    const nativeLocale = getNativeLocale(locale);
    const canStart = installedLocales.includes(nativeLocale);
    return { canStart, canDownloadModel: !canStart && locales.includes(nativeLocale) };
  } catch {
    // The query also fails on phones that have the model, so only a start can tell.
    return { canStart: true, canDownloadModel: true };
  }
}

export async function downloadOfflineModel(locale: string): Promise<ModelDownloadStatus> {
  try {
    const { status } = await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({
      locale: getNativeLocale(locale),
    });
    return status === 'download_success' ? 'installed' : 'pending';
  } catch {
    return 'failed';
  }
}

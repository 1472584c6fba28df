import type { ModelDownloadStatus, OnDeviceSupport } from '../../adapters/speech-recognizer';
import type { Dependencies } from '../dependencies';
import { getSpeechSettings } from './speech-settings';

export type MicrophoneAvailability = 'available' | 'permissionDenied' | 'unavailable';

async function getOnDeviceSupport(
  dependencies: Dependencies,
  textLocale: string | null,
): Promise<OnDeviceSupport> {
  const { locale } = await getSpeechSettings(dependencies, textLocale);
  return dependencies.speechRecognizer.getOnDeviceSupport(locale);
}

/** Decides whether a screen shows the microphone button. It displays no permission dialog. */
export async function getMicrophoneAvailability(
  dependencies: Dependencies,
  textLocale: string | null,
): Promise<MicrophoneAvailability> {
  const { speechRecognizer } = dependencies;

  if (!speechRecognizer.isSystemServiceAvailable()) {
    const { canStart, canDownloadModel } = await getOnDeviceSupport(dependencies, textLocale);
    if (!canStart && !canDownloadModel) return 'unavailable';
  }

  const permission = await speechRecognizer.getPermission('onDevice');
  return permission === 'denied' ? 'permissionDenied' : 'available';
}

export async function canDownloadOfflineModel(
  dependencies: Dependencies,
  textLocale: string | null,
): Promise<boolean> {
  const { canDownloadModel } = await getOnDeviceSupport(dependencies, textLocale);
  return canDownloadModel;
}

export async function downloadOfflineModel(
  dependencies: Dependencies,
  textLocale: string | null,
): Promise<ModelDownloadStatus> {
  const { locale } = await getSpeechSettings(dependencies, textLocale);
  return dependencies.speechRecognizer.downloadOfflineModel(locale);
}

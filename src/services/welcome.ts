import {
  hasStoredSetting,
  writeDeviceSettings,
  writeSettings,
} from '../database/settings-repository';
import { findNearestLocale } from '../domain/speech/languages';
import type { Dependencies } from './dependencies';

/** Ends the first run. The language becomes the phone's, unless a restored file has set one. */
export function completeWelcome({ userDatabase, localization }: Dependencies): Promise<void> {
  const locale = findNearestLocale(localization.getRegionalPreferences().locale);

  return userDatabase.runTransaction(async (transaction) => {
    const hasLocale = await hasStoredSetting(transaction, 'locale');
    if (!hasLocale) await writeSettings(transaction, { locale });
    await writeDeviceSettings(transaction, { hasCompletedWelcome: true });
  });
}

import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { withAndroidFile } from './with-android-file';

const withRulesReference: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/** Excludes the app from Android's cloud backup, and allows a direct transfer to a new phone. */
export const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidFile(withRulesReference(config), {
    sourcePath: 'plugins/android/data_extraction_rules.xml',
    destinationPath: 'res/xml/data_extraction_rules.xml',
  });

import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidFile } from './with-android-file';
import { withApplicationAttributes } from './with-application-attributes';

const withRulesReference: ConfigPlugin = (config) =>
  withApplicationAttributes(config, {
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });

/** Excludes the app from Android's cloud backup, and allows a direct transfer to a new phone. */
export const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidFile(withRulesReference(config), {
    sourcePath: 'plugins/android/data_extraction_rules.xml',
    destinationPath: 'res/xml/data_extraction_rules.xml',
  });

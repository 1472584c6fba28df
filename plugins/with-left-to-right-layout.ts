import type { ConfigPlugin } from 'expo/config-plugins';

import { withApplicationAttributes } from './with-application-attributes';

/**
 * The interface is in English, but Android would mirror it on an Arabic or Hebrew phone. iOS mirrors
 * only an app that is translated into such a language.
 */
export const withLeftToRightLayout: ConfigPlugin = (config) =>
  withApplicationAttributes(config, { 'android:supportsRtl': 'false' });

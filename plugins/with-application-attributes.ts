import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Sets `attributes` on the `application` element of Android's manifest. */
export const withApplicationAttributes: ConfigPlugin<Record<string, string>> = (
  config,
  attributes,
) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    Object.assign(application.$, attributes);
    return modConfig;
  });

import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { withAndroidFile } from './with-android-file';

const ACTIVITY_NAME = '.PromptActivity';

const withActivityDeclaration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const otherActivities = (application.activity ?? []).filter(
      (activity) => activity.$['android:name'] !== ACTIVITY_NAME,
    );

    application.activity = [
      ...otherActivities,
      {
        $: {
          'android:name': ACTIVITY_NAME,
          'android:exported': 'false',
          'android:showWhenLocked': 'true',
          'android:turnScreenOn': 'true',
          // Its own task, so that finishing it returns to the lock screen and not to the app.
          'android:launchMode': 'singleTask',
          'android:taskAffinity': '',
          'android:excludeFromRecents': 'true',
          'android:theme': '@style/AppTheme',
          'android:screenOrientation': 'portrait',
          'android:configChanges': mainActivity.$['android:configChanges'],
        },
      },
    ];
    return modConfig;
  });

/** Adds the only activity that may appear above the lock screen. */
export const withPromptActivity: ConfigPlugin = (config) =>
  withAndroidFile(withActivityDeclaration(config), {
    sourcePath: 'plugins/android/PromptActivity.kt',
    destinationPath: 'java/app/verseprayer/PromptActivity.kt',
  });

import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import { withAndroidFile } from './with-android-file';

const BELL_PATH = 'assets/sounds/bell.wav';
const IOS_GROUP_NAME = 'Resources';

const ANDROID_FILES = [
  { sourcePath: BELL_PATH, destinationPath: 'res/raw/bell.wav' },
  {
    sourcePath: 'assets/images/notification-icon.png',
    destinationPath: 'res/drawable-xxxhdpi/ic_notification.png',
  },
  {
    sourcePath: 'plugins/android/notification_keep.xml',
    destinationPath: 'res/raw/notification_keep.xml',
  },
];

const withIosBell: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    IOSConfig.XcodeUtils.ensureGroupRecursively(modConfig.modResults, IOS_GROUP_NAME);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: `../${BELL_PATH}`,
      groupName: IOS_GROUP_NAME,
      project: modConfig.modResults,
      isBuildFile: true,
    });
    return modConfig;
  });

/** Adds the bell to both apps, and the monochrome status bar icon to Android's. */
export const withNotificationAssets: ConfigPlugin = (config) =>
  ANDROID_FILES.reduce(withAndroidFile, withIosBell(config));

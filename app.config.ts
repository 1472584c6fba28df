// Lets this file import the TypeScript plugins.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withAccentColor } from './plugins/with-accent-color';
import { withDataExtractionRules } from './plugins/with-data-extraction-rules';
import { withLeftToRightLayout } from './plugins/with-left-to-right-layout';
import { withNotificationAssets } from './plugins/with-notification-assets';
import { withPromptActivity } from './plugins/with-prompt-activity';

const DAWN_SKY_COLOR = '#232A55';

const LOCAL_PLUGINS = [
  withAccentColor,
  withDataExtractionRules,
  withLeftToRightLayout,
  withNotificationAssets,
  withPromptActivity,
];

const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// Only a development build keeps the network, which it needs to reach Metro.
const blockedPermissions =
  process.env.APP_VARIANT === 'development'
    ? UNUSED_PERMISSIONS
    : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'];

const config: ExpoConfig = {
  name: 'Verse Prayer',
  slug: 'verse-prayer',
  scheme: 'verseprayer',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: DAWN_SKY_COLOR,
  icon: './assets/images/icon.png',
  android: {
    package: 'app.verseprayer',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#FAF6EF',
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_FULL_SCREEN_INTENT',
    ],
    blockedPermissions,
  },
  ios: {
    bundleIdentifier: 'app.verseprayer',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // SQLite reads the timestamps of its own files, and the free space of their volume.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1'],
        },
      ],
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 200,
        backgroundColor: DAWN_SKY_COLOR,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission:
          'Verse Prayer listens while you say a verse or prayer aloud. Your voice is never recorded.',
        speechRecognitionPermission:
          'When this iPhone cannot recognise your language by itself, Apple’s speech service follows along as you pray aloud.',
        androidSpeechServicePackages: [
          'com.google.android.googlequicksearchbox',
          'com.google.android.tts',
          'com.google.android.as',
        ],
      },
    ],
  ],
};

export default LOCAL_PLUGINS.reduce((result, applyPlugin) => applyPlugin(result), config);

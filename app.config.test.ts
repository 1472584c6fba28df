import { execFileSync } from 'node:child_process';

function introspectConfig(variant) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, android, ios, manifest, application: manifest.application[0] };
}

function listPermissions({ manifest }, { isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function getActivityAttributes({ application }, name) {
  return application.activity.find(({ $ }) => $['android:name'] === name).$;
}

const release = introspectConfig(undefined);

describe('Android', () => {
  test('requests only the permissions that reminders and recitation need', () => {
    expect(listPermissions(release, { isRemoved: false })).toEqual([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
    ]);
  });

  test('removes the unused permissions that libraries add', () => {
    expect(listPermissions(release, { isRemoved: true })).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('keeps the network in the development variant', () => {
    const development = introspectConfig('development');

    expect(listPermissions(development, { isRemoved: false })).toContain('INTERNET');
  });

  test('turns the cloud backup off', () => {
    expect(release.application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('does not mirror the layout on a right-to-left phone', () => {
    expect(release.application.$['android:supportsRtl']).toBe('false');
  });

  test.each([
    ['colors', '#9A4A2C'],
    ['colorsNight', '#F0BE82'],
  ])('defines the accent of native controls in %s as %s', (resourceName, expectedColor) => {
    expect(release.android[resourceName].resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: expectedColor,
    });
  });

  test('shows the unexported PromptActivity above the lock screen', () => {
    expect(getActivityAttributes(release, '.PromptActivity')).toMatchObject({
      'android:exported': 'false',
      'android:showWhenLocked': 'true',
      'android:turnScreenOn': 'true',
    });
  });

  test.each(['android:showWhenLocked', 'android:turnScreenOn'])(
    'does not set %s on MainActivity',
    (attributeName) => {
      expect(getActivityAttributes(release, '.MainActivity')[attributeName]).toBeUndefined();
    },
  );
});

describe('iOS', () => {
  test('has the time-sensitive entitlement and no other', () => {
    expect(release.ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('explains the microphone and the speech service', () => {
    expect(release.ios.infoPlist).toMatchObject({
      NSMicrophoneUsageDescription: expect.stringContaining('never recorded'),
      NSSpeechRecognitionUsageDescription: expect.stringContaining('Apple’s speech service'),
    });
  });

  test('declares no tracking and no collected data', () => {
    expect(release.config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

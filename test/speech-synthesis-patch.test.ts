import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const MODULE_PATH =
  'node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt';

test('the Android speech engine outlives an activity', () => {
  expect(readFileSync(MODULE_PATH, 'utf8')).not.toContain('OnActivityDestroys');
});

test('Android compiles the patched source instead of linking the prebuilt library', () => {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'],
    { encoding: 'utf8' },
  );

  expect(JSON.parse(output).configuration).toEqual({ buildFromSource: ['expo-speech'] });
});

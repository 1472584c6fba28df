import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE_DIRECTORY = path.dirname(require.resolve('expo-speech-recognition/package.json'));

function readPackageFile(relativePath) {
  return readFileSync(path.join(PACKAGE_DIRECTORY, relativePath), 'utf8');
}

test('the Android service logs no transcript and no contextual string', () => {
  const source = readPackageFile(
    'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt',
  );

  const logStatements = source.match(/\b(log|Log\.\w)\(".*/g);

  expect(logStatements.filter((statement) => /\$.*(result|strings)/i.test(statement))).toEqual([]);
});

test('the iOS recognizer fails an on-device start when the locale has no model', () => {
  expect(readPackageFile('ios/ExpoSpeechRecognizer.swift')).toContain(`
    if options.requiresOnDeviceRecognition && !recognizer.supportsOnDeviceRecognition {
      errorHandler(RecognizerError.recognizerIsUnavailable)
      reset(andEmitEnd: true)
      return
    }`);
});

test('the package has no prebuilt artifact that would replace the patched source', () => {
  const filePaths = readdirSync(PACKAGE_DIRECTORY, { recursive: true });
  const moduleConfig = JSON.parse(readPackageFile('expo-module.config.json'));
  const prebuiltPattern = /\.(aar|xcframework)\b|local-maven-repo|prebuilds|spm\.config/;

  expect(filePaths.filter((filePath) => prebuiltPattern.test(filePath))).toEqual([]);
  expect(moduleConfig.android).not.toHaveProperty('publication');
});

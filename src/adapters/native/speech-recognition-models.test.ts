import { createNativeSpeech } from '../../../test/native-speech';

test.each([
  ['iOS 17', 'es-ES', { canStart: true, canDownloadModel: false }],
  ['Android 12', 'en-US', { canStart: false, canDownloadModel: false }],
  ['Android 13', 'en-US', { canStart: true, canDownloadModel: false }],
  ['Android 13', 'es-ES', { canStart: false, canDownloadModel: true }],
  ['Android 13', 'zh-CN', { canStart: false, canDownloadModel: true }],
  ['Android 13', 'uk-UA', { canStart: false, canDownloadModel: false }],
])('on %s, on-device support for %s is %j', async (platform, locale, expectedSupport) => {
  const { recognizer } = createNativeSpeech(platform);

  expect(await recognizer.getOnDeviceSupport(locale)).toEqual(expectedSupport);
});

test('reports no support on an Android phone without an on-device recognizer', async () => {
  const { recognizer, recognitionModule } = createNativeSpeech('Android 13');
  recognitionModule.supportsOnDeviceRecognition.mockReturnValue(false);

  expect(await recognizer.getOnDeviceSupport('en-US')).toEqual({
    canStart: false,
    canDownloadModel: false,
  });
});

test('allows a start and a download when the locale query hangs', async () => {
  const { recognizer, recognitionModule } = createNativeSpeech('Android 13');
  recognitionModule.getSupportedLocales.mockReturnValue(new Promise(() => {}));

  const support = recognizer.getOnDeviceSupport('en-US');
  await jest.advanceTimersByTimeAsync(1500);

  expect(await support).toEqual({ canStart: true, canDownloadModel: true });
});

test.each([
  ['download_success', 'installed'],
  ['download_scheduled', 'pending'],
  ['opened_dialog', 'pending'],
])('reports the download status %s as %s', async (status, expectedStatus) => {
  const { recognizer, recognitionModule } = createNativeSpeech('Android 13');
  recognitionModule.androidTriggerOfflineModelDownload.mockResolvedValue({ status });

  expect(await recognizer.downloadOfflineModel('es-ES')).toBe(expectedStatus);
});

test('reports a rejected download as failed', async () => {
  const { recognizer, recognitionModule } = createNativeSpeech('Android 13');
  recognitionModule.androidTriggerOfflineModelDownload.mockRejectedValue(new Error('error_12'));

  expect(await recognizer.downloadOfflineModel('es-ES')).toBe('failed');
});

import { createTestDependencies } from '../../../test/test-dependencies';
import { canDownloadOfflineModel, getMicrophoneAvailability } from './recognition-setup';

test.each([
  [{ permission: 'undetermined' }, 'available'],
  [{ permission: 'denied' }, 'permissionDenied'],
  [{ onDeviceModel: 'unsupported' }, 'available'],
  [{ hasSystemService: false }, 'available'],
  [{ hasSystemService: false, onDeviceModel: 'downloadable' }, 'available'],
  [{ hasSystemService: false, onDeviceModel: 'unsupported' }, 'unavailable'],
])('with %j, reports %s without a permission dialog', async (recognizerState, expected) => {
  const dependencies = createTestDependencies();
  Object.assign(dependencies.speechRecognizer, recognizerState);

  expect(await getMicrophoneAvailability(dependencies, null)).toBe(expected);
  expect(dependencies.speechRecognizer.permissionRequestCount).toBe(0);
});

test.each([
  ['downloadable', true],
  ['installed', false],
])('for a model that is %s, canDownloadOfflineModel is %s', async (onDeviceModel, expected) => {
  const dependencies = createTestDependencies();
  dependencies.speechRecognizer.onDeviceModel = onDeviceModel;

  expect(await canDownloadOfflineModel(dependencies, 'es-ES')).toBe(expected);
});

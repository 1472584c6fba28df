import { setImmediate as flushPromises } from 'node:timers/promises';

import { createTestDependencies } from '../../../test/test-dependencies';
import { updateDeviceSettings, updateSettings } from '../settings';
import { startListening } from './listening';
import { downloadOfflineModel } from './recognition-setup';

const SCRIPTURE = { text: 'Pray for the peace of Jerusalem.', locale: null };

let dependencies;
let recognizer;
let callbacks;

beforeEach(() => {
  dependencies = createTestDependencies();
  recognizer = dependencies.speechRecognizer;
  recognizer.permission = 'granted';
  callbacks = { onStart: jest.fn(), onResult: jest.fn(), onVolume: jest.fn() };
});

async function tapMicrophone(speechText = SCRIPTURE) {
  const activity = startListening(dependencies, speechText, callbacks);
  await flushPromises();
  return activity;
}

function setConsent(hasSystemSpeechConsent) {
  return updateDeviceSettings(dependencies, { hasSystemSpeechConsent });
}

function listStartedModes() {
  return recognizer.startedOptions.map((options) => options.mode);
}

describe('events', () => {
  test('passes results and volume to the callbacks', async () => {
    await tapMicrophone();

    recognizer.emitTranscript('pray for');
    recognizer.emitVolume(0.4);

    expect(callbacks.onResult).toHaveBeenCalledWith({ transcript: 'pray for', isFinal: false });
    expect(callbacks.onVolume).toHaveBeenCalledWith(0.4);
  });

  test('never opens the microphone after an immediate stop', async () => {
    const activity = startListening(dependencies, SCRIPTURE, callbacks);

    activity.stop();

    expect(await activity.outcome).toEqual({ status: 'stopped' });
    expect(listStartedModes()).toEqual([]);
  });

  test.each([
    ['no-speech', 'noSpeech'],
    ['interrupted', 'interrupted'],
    ['not-allowed', 'failed'],
    ['failed', 'failed'],
  ])('ends on %s as %s, without trying the system service', async (code, expectedStatus) => {
    await setConsent(true);
    const { outcome } = await tapMicrophone();

    recognizer.emitError(code);

    expect(await outcome).toEqual({ status: expectedStatus });
    expect(listStartedModes()).toEqual(['onDevice']);
  });
});

describe('permission', () => {
  test('leaves the permission dialog to the caller', async () => {
    recognizer.permission = 'undetermined';

    const { outcome } = await tapMicrophone();

    expect(await outcome).toEqual({ status: 'permissionRequired', mode: 'onDevice' });
    expect(recognizer.permissionRequestCount).toBe(0);
  });

  test('reads the permission again after not-allowed', async () => {
    const { outcome } = await tapMicrophone();

    recognizer.permission = 'denied';
    recognizer.emitError('not-allowed');

    expect(await outcome).toEqual({ status: 'permissionDenied' });
  });
});

describe('system service', () => {
  test.each([
    ['unsupported', false],
    ['downloadable', true],
  ])('needs consent when the on-device model is %s', async (onDeviceModel, canDownloadModel) => {
    recognizer.onDeviceModel = onDeviceModel;

    const { outcome } = await tapMicrophone();

    expect(await outcome).toEqual({ status: 'consentRequired', canDownloadModel });
    expect(listStartedModes()).toEqual([]);
  });

  test.each(['service-not-allowed', 'language-not-supported'])(
    'needs consent when the on-device start fails with %s',
    async (code) => {
      recognizer.startErrors = { onDevice: code };

      const { outcome } = await tapMicrophone();

      expect(await outcome).toEqual({ status: 'consentRequired', canDownloadModel: false });
      expect(listStartedModes()).toEqual(['onDevice']);
    },
  );

  test('takes over from a failed on-device attempt, with consent, as one start', async () => {
    await setConsent(true);
    await tapMicrophone();

    recognizer.emitError('language-not-supported');
    await flushPromises();

    expect(listStartedModes()).toEqual(['onDevice', 'systemService']);
    expect(callbacks.onStart).toHaveBeenCalledTimes(1);
  });

  test('is not used after the consent is withdrawn', async () => {
    recognizer.onDeviceModel = 'unsupported';
    await setConsent(true);
    await tapMicrophone();

    await setConsent(false);
    const { outcome } = await tapMicrophone();

    expect(await outcome).toMatchObject({ status: 'consentRequired' });
  });

  test('is not used once the offline model is downloaded', async () => {
    recognizer.onDeviceModel = 'downloadable';
    await setConsent(true);

    await downloadOfflineModel(dependencies, null);
    await tapMicrophone();

    expect(listStartedModes()).toEqual(['onDevice']);
  });

  test.each([
    [{ onDeviceModel: 'unsupported', hasSystemService: false }, 'unavailable'],
    [{ onDeviceModel: 'downloadable', hasSystemService: false }, 'modelRequired'],
    [
      { onDeviceModel: 'downloadable', startErrors: { systemService: 'language-not-supported' } },
      'modelRequired',
    ],
  ])('with %j, the outcome is %s', async (recognizerState, expectedStatus) => {
    Object.assign(recognizer, recognizerState);
    await setConsent(true);

    const { outcome } = await tapMicrophone();

    expect(await outcome).toEqual({ status: expectedStatus });
  });
});

describe('options', () => {
  test('recognizes Scripture in English, with its unusual words', async () => {
    await updateSettings(dependencies, { locale: 'es-ES' });

    await tapMicrophone();

    expect(recognizer.startedOptions).toEqual([
      { locale: 'en-US', mode: 'onDevice', contextualStrings: ['Jerusalem'] },
    ]);
  });

  test('recognizes a custom prayer in its language, with none of its words', async () => {
    await tapMicrophone({ text: 'Señor, sana a Margarita.', locale: 'es-MX' });

    expect(recognizer.startedOptions).toEqual([
      { locale: 'es-MX', mode: 'onDevice', contextualStrings: [] },
    ]);
  });
});

import { createNativeSpeech, SPEECH_PLATFORMS } from '../../../test/native-speech';

const OPTIONS = { locale: 'en-US', mode: 'onDevice', contextualStrings: [] };

/** Calls `start`, and records each final transcript and each start, error code and end. */
function requestStart(platform, { options = {}, startErrors = [], endEventCount = 1 } = {}) {
  const speech = createNativeSpeech(platform);
  Object.assign(speech.recognitionModule, { startErrors, endEventCount });

  const lifecycle = [];
  const finalTranscripts = [];
  const volumeLevels = [];
  speech.recognizer.subscribe((event) => {
    if (event.type === 'volume') volumeLevels.push(event.level);
    else if (event.type !== 'result') lifecycle.push(event.code ?? event.type);
    else if (event.isFinal) finalTranscripts.push(event.transcript);
  });
  speech.recognizer.start({ ...OPTIONS, ...options });
  return { ...speech, lifecycle, finalTranscripts, volumeLevels };
}

async function startRecognizer(platform, setup) {
  const speech = requestStart(platform, setup);
  await jest.advanceTimersByTimeAsync(1000);
  return speech;
}

describe.each(SPEECH_PLATFORMS)('on %s', (platform) => {
  test.each([1, 0, 2])(
    'delivers each word of a slow speaker once, with %i native end events a run',
    async (endEventCount) => {
      const { recognizer, recognitionModule, finalTranscripts, lifecycle } = await startRecognizer(
        platform,
        { endEventCount },
      );

      recognitionModule.speakWords('the lord is my shepherd');
      recognitionModule.endUtterance();
      await jest.advanceTimersByTimeAsync(17_000);
      recognitionModule.speakWords('I shall not want');
      recognizer.stop();
      await jest.advanceTimersByTimeAsync(2000);

      expect(finalTranscripts.join(' ')).toBe('the lord is my shepherd I shall not want');
      expect(lifecycle).toEqual(['start', 'end']);
    },
  );

  test('listens through a five-minute prayer on the system service', async () => {
    const { recognizer, recognitionModule, finalTranscripts, lifecycle } = await startRecognizer(
      platform,
      { options: { mode: 'systemService' } },
    );
    const lines = Array.from({ length: 100 }, (_, index) => `line ${index}`);

    for (const line of lines) {
      recognitionModule.speakWords(line);
      recognitionModule.endUtterance();
      await jest.advanceTimersByTimeAsync(3030);
    }
    recognizer.stop();
    await jest.advanceTimersByTimeAsync(2000);

    expect(finalTranscripts.join(' ')).toBe(lines.join(' '));
    expect(lifecycle).toEqual(['start', 'end']);
  });

  test('goes idle 30 seconds after the last word', async () => {
    const { recognitionModule, lifecycle } = await startRecognizer(platform);

    recognitionModule.speakWords('holy');
    await jest.advanceTimersByTimeAsync(29_900);
    expect(lifecycle).toEqual(['start']);
    await jest.advanceTimersByTimeAsync(500);

    expect(lifecycle).toEqual(['start', 'no-speech', 'end']);
    expect(recognitionModule.isRecognizing).toBe(false);
  });

  test('closes the microphone in the background without waiting for a timer', async () => {
    const { recognitionModule, lifecycle, setAppState } = await startRecognizer(platform);

    setAppState('background');

    expect(lifecycle).toEqual(['start', 'interrupted', 'end']);
    expect(recognitionModule.isRecognizing).toBe(false);
  });

  test('leaves the microphone closed after a stop that precedes the native start', async () => {
    const { recognizer, recognitionModule, lifecycle } = requestStart(platform);

    recognizer.stop();
    await jest.advanceTimersByTimeAsync(1000);

    expect(lifecycle).toEqual(['end']);
    expect(recognitionModule.isRecognizing).toBe(false);
  });

  test('never asks the module to persist audio', () => {
    const { recognitionModule } = requestStart(platform);

    expect(recognitionModule.startedOptions[0].recordingOptions).toEqual({ persist: false });
  });
});

describe('lifecycle', () => {
  test('keeps listening while the app is inactive', async () => {
    const { lifecycle, setAppState } = await startRecognizer('iOS 18');

    setAppState('inactive');
    await jest.advanceTimersByTimeAsync(2000);

    expect(lifecycle).toEqual(['start']);
  });

  test('does not start in the background', () => {
    const { recognizer, recognitionModule, setAppState } = createNativeSpeech('Android 13');

    setAppState('background');
    recognizer.start(OPTIONS);

    expect(recognitionModule.startedOptions).toEqual([]);
  });

  test('ignores a late end event of an earlier run', async () => {
    const { recognitionModule } = await startRecognizer('Android 12');

    recognitionModule.emitEvent('end');
    await jest.advanceTimersByTimeAsync(1000);

    expect(recognitionModule.startedOptions).toHaveLength(1);
  });

  test('does not restart after a stop between two runs', async () => {
    const { recognizer, recognitionModule, lifecycle } = await startRecognizer('Android 12');
    recognitionModule.emitError('no-speech');
    await jest.advanceTimersByTimeAsync(10);

    recognizer.stop();

    expect(lifecycle).toEqual(['start', 'end']);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('ends once when a listener stops it on the result that precedes a restart', async () => {
    const { recognizer, recognitionModule, lifecycle } = await startRecognizer('Android 13');
    recognitionModule.speakWords('amen');
    recognizer.subscribe((event) => event.isFinal && recognizer.stop());

    recognitionModule.emitError('no-speech');
    await jest.runAllTimersAsync();

    expect(lifecycle).toEqual(['start', 'end']);
  });

  test('does not count a repeated partial as a new word', async () => {
    const { recognitionModule, lifecycle } = await startRecognizer('iOS 17');
    recognitionModule.speakWords('holy');
    await jest.advanceTimersByTimeAsync(20_000);

    recognitionModule.emitEvent('result', { results: [{ transcript: 'holy' }], isFinal: false });
    await jest.advanceTimersByTimeAsync(11_000);

    expect(lifecycle).toEqual(['start', 'no-speech', 'end']);
  });

  test('deletes only the library’s .pcm files from the cache', async () => {
    const { recognitionModule } = await startRecognizer('Android 13');
    recognitionModule.cacheFileNames.add('export.json');

    await jest.runAllTimersAsync();

    expect([...recognitionModule.cacheFileNames]).toEqual(['export.json']);
  });
});

describe('results', () => {
  test.each([
    ['result', { results: [], isFinal: true }],
    ['nomatch', null],
  ])('keeps the last partial when an empty %s event ends it', async (eventName, event) => {
    const { recognitionModule, finalTranscripts } = await startRecognizer('iOS 18');

    recognitionModule.speakWords('jesus wept');
    recognitionModule.emitEvent(eventName, event);

    expect(finalTranscripts).toEqual(['jesus wept']);
  });

  test('adds nothing for the empty last final of iOS 18', async () => {
    const { recognizer, recognitionModule, finalTranscripts } = await startRecognizer('iOS 18');
    recognitionModule.speakWords('jesus wept');
    recognitionModule.endUtterance();

    recognizer.stop();
    await jest.runAllTimersAsync();

    expect(finalTranscripts).toEqual(['jesus wept']);
  });

  test('reports the volume between 0 and 1', async () => {
    const { recognitionModule, volumeLevels } = await startRecognizer('iOS 18');

    for (const value of [-2, 0, 5, 10, 12]) recognitionModule.emitEvent('volumechange', { value });

    expect(volumeLevels).toEqual([0, 0, 0.5, 1, 1]);
  });
});

describe('errors', () => {
  const RETRYABLE_CODES = ['busy', 'network', 'audio-capture', 'client'];

  test('ignores aborted', async () => {
    const { recognitionModule } = await startRecognizer('iOS 18');

    recognitionModule.emitEvent('error', { error: 'aborted' });
    await jest.advanceTimersByTimeAsync(3000);

    expect(recognitionModule.isRecognizing).toBe(true);
    expect(recognitionModule.startedOptions).toHaveLength(1);
  });

  test.each(['no-speech', 'speech-timeout'])('goes idle after 15 restarts for %s', async (code) => {
    const { recognitionModule, lifecycle } = requestStart('Android 12', {
      startErrors: Array(100).fill(code),
    });

    await jest.runAllTimersAsync();

    expect(recognitionModule.startedOptions).toHaveLength(16);
    expect(lifecycle).toEqual(['no-speech', 'end']);
  });

  test.each(RETRYABLE_CODES)('recovers from one %s error', async (code) => {
    const { lifecycle } = await startRecognizer('Android 13', { startErrors: [code] });

    expect(lifecycle).toEqual(['start']);
  });

  test.each(RETRYABLE_CODES)('goes idle after two %s errors', async (code) => {
    const { lifecycle } = await startRecognizer('Android 13', { startErrors: [code, code] });

    expect(lifecycle).toEqual(['failed', 'end']);
  });

  test.each([
    ['not-allowed', 'not-allowed'],
    ['service-not-allowed', 'service-not-allowed'],
    ['language-not-supported', 'language-not-supported'],
    ['interrupted', 'interrupted'],
    ['too-many-requests', 'failed'],
    ['unknown', 'failed'],
  ])('reports %s as %s without a retry', async (code, expectedCode) => {
    const { lifecycle } = await startRecognizer('iOS 18', { startErrors: [code] });

    expect(lifecycle).toEqual([expectedCode, 'end']);
  });

  test('ends after an error that no end event follows', async () => {
    const { lifecycle } = requestStart('iOS 17', {
      startErrors: ['not-allowed'],
      endEventCount: 0,
    });

    await jest.advanceTimersByTimeAsync(2000);

    expect(lifecycle).toEqual(['not-allowed', 'end']);
  });

  test('goes idle when restarts emit no event', async () => {
    const { recognitionModule, lifecycle } = await startRecognizer('Android 13');
    jest.spyOn(recognitionModule, 'start').mockImplementation(() => {});

    recognitionModule.emitError('no-speech');
    await jest.advanceTimersByTimeAsync(11_000);

    expect(lifecycle).toEqual(['start', 'failed', 'end']);
  });
});

describe('native options', () => {
  test.each([
    ['iOS 18', { mode: 'onDevice' }, { requiresOnDeviceRecognition: true }],
    ['iOS 18', { mode: 'systemService' }, { requiresOnDeviceRecognition: false }],
    ['iOS 18', { contextualStrings: ['Zion'] }, { contextualStrings: ['Zion'] }],
    ['iOS 18', { locale: 'zh-CN' }, { lang: 'zh-CN' }],
    ['Android 13', { locale: 'zh-CN' }, { lang: 'cmn-Hans-CN' }],
    ['Android 13', {}, { androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false } }],
    ['Android 13', {}, { continuous: true }],
    ['Android 12', {}, { continuous: false }],
  ])('on %s, maps %j to %j', (platform, options, expectedOptions) => {
    const { recognitionModule } = requestStart(platform, { options });

    expect(recognitionModule.startedOptions[0]).toMatchObject(expectedOptions);
  });
});

describe('permissions', () => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expectedPermission) => {
    const { recognizer, recognitionModule } = createNativeSpeech('Android 13');
    recognitionModule.getMicrophonePermissionsAsync.mockResolvedValue(response);

    expect(await recognizer.getPermission('onDevice')).toBe(expectedPermission);
  });

  test('needs the iOS speech permission only for the system service', async () => {
    const { recognizer, recognitionModule } = createNativeSpeech('iOS 18');
    recognitionModule.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    expect(await recognizer.getPermission('onDevice')).toBe('granted');
    expect(await recognizer.getPermission('systemService')).toBe('denied');
  });

  test('requests only the microphone for on-device recognition', async () => {
    const { recognizer, recognitionModule } = createNativeSpeech('iOS 18');

    expect(await recognizer.requestPermission('onDevice')).toBe('granted');
    expect(recognitionModule.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('reads a refusal as denied although Android would ask again', async () => {
    const { recognizer, recognitionModule } = createNativeSpeech('Android 13');
    const refusal = { granted: false, canAskAgain: true };
    recognitionModule.requestMicrophonePermissionsAsync.mockResolvedValue(refusal);
    recognitionModule.getMicrophonePermissionsAsync.mockResolvedValue(refusal);

    await recognizer.requestPermission('onDevice');

    expect(await recognizer.getPermission('onDevice')).toBe('denied');
  });
});

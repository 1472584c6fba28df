import { createNativeSpeech } from '../../../test/native-speech';

const UTTERANCE = {
  text: 'Jesus wept.',
  voice: { id: 'en-us-x-sfg-local', locale: 'en-US' },
  rate: 0.75,
  onWord: () => {},
};

function startUtterance(platform = 'Android 13') {
  const speech = createNativeSpeech(platform);
  const onWord = jest.fn();
  const outcome = speech.synthesizer.speak({ ...UTTERANCE, onWord });
  return { ...speech, onWord, outcome, nativeUtterance: speech.synthesisModule.utterances[0] };
}

test('passes the voice id, the rate and a language without a region', () => {
  const { nativeUtterance } = startUtterance();

  expect(nativeUtterance).toMatchObject({ language: 'en', voice: 'en-us-x-sfg-local', rate: 0.75 });
});

test('sets the playback audio category on iOS', () => {
  const { recognitionModule } = startUtterance('iOS 18');

  expect(recognitionModule.audioSession).toEqual({ category: 'playback', mode: 'spokenAudio' });
});

test('reports the range of each word', () => {
  const { nativeUtterance, onWord } = startUtterance();

  nativeUtterance.onBoundary({ charIndex: 6, charLength: 4 });

  expect(onWord).toHaveBeenCalledWith({ start: 6, end: 10 });
});

test.each([
  ['onDone', 'finished'],
  ['onStopped', 'stopped'],
  ['onError', 'failed'],
])('resolves %s after a long sentence as %s', async (callbackName, expectedOutcome) => {
  const { nativeUtterance, outcome } = startUtterance();
  nativeUtterance.onStart();
  await jest.advanceTimersByTimeAsync(20_000);

  nativeUtterance[callbackName]();

  expect(await outcome).toBe(expectedOutcome);
});

test('fails and cancels an utterance that never starts', async () => {
  const { synthesisModule, outcome } = startUtterance();

  await jest.advanceTimersByTimeAsync(8000);

  expect(await outcome).toBe('failed');
  expect(synthesisModule.stopCount).toBe(1);
});

test('resolves as stopped although the native stop fires onDone', async () => {
  const { synthesizer, outcome } = startUtterance('iOS 18');

  synthesizer.stop();

  expect(await outcome).toBe('stopped');
});

test('ignores the callbacks of a stopped utterance while the next one plays', async () => {
  const { synthesizer, nativeUtterance, outcome, onWord } = startUtterance();
  synthesizer.stop();
  await outcome;
  const nextOutcome = synthesizer.speak(UTTERANCE);

  nativeUtterance.onBoundary({ charIndex: 0, charLength: 5 });
  nativeUtterance.onDone();
  synthesizer.stop();

  expect(await nextOutcome).toBe('stopped');
  expect(onWord).not.toHaveBeenCalled();
});

test('stops in the background', async () => {
  const { synthesisModule, outcome, setAppState } = startUtterance();

  setAppState('background');

  expect(await outcome).toBe('stopped');
  expect(synthesisModule.stopCount).toBe(1);
});

test('does not start in the background', async () => {
  const { synthesizer, synthesisModule, setAppState } = createNativeSpeech('Android 13');

  setAppState('background');

  expect(await synthesizer.speak(UTTERANCE)).toBe('stopped');
  expect(synthesisModule.utterances).toEqual([]);
});

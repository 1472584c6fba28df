import { createTestDependencies } from '../../../test/test-dependencies';
import { startListening } from './listening';
import { startPlayback } from './playback';

const SPEECH_TEXT = { text: 'Rejoice always. Pray without ceasing.', locale: null };

let dependencies;

jest.useFakeTimers();

beforeEach(() => {
  dependencies = createTestDependencies();
  dependencies.speechRecognizer.permission = 'granted';
});

const openMicrophone = () =>
  startListening(dependencies, SPEECH_TEXT, { onStart() {}, onResult() {} });
const playText = () => startPlayback(dependencies, SPEECH_TEXT, jest.fn());

async function getAudioState() {
  await jest.advanceTimersByTimeAsync(10);
  return {
    isListening: dependencies.speechRecognizer.isListening,
    isSpeaking: dependencies.speechSynthesizer.isSpeaking,
  };
}

test('opening the microphone stops playback', async () => {
  const playback = playText();
  expect(await getAudioState()).toEqual({ isListening: false, isSpeaking: true });

  openMicrophone();

  expect(await getAudioState()).toEqual({ isListening: true, isSpeaking: false });
  expect(await playback.outcome).toBe('stopped');
});

test('playback closes the microphone', async () => {
  const listening = openMicrophone();
  expect(await getAudioState()).toEqual({ isListening: true, isSpeaking: false });

  playText();

  expect(await getAudioState()).toEqual({ isListening: false, isSpeaking: true });
  expect(await listening.outcome).toEqual({ status: 'stopped' });
});

test.each([
  ['speechRecognizer', openMicrophone, playText, { isListening: true, isSpeaking: false }],
  ['speechSynthesizer', playText, openMicrophone, { isListening: false, isSpeaking: true }],
])(
  'the next activity waits while %s is stopping',
  async (adapterName, startFirst, startNext, expectedState) => {
    jest.spyOn(dependencies[adapterName], 'stop').mockImplementation(() => {});
    startFirst();
    await jest.advanceTimersByTimeAsync(10);

    startNext();
    startNext();

    expect(await getAudioState()).toEqual(expectedState);
  },
);

test('only the last of several quick taps runs', async () => {
  openMicrophone();
  playText();
  openMicrophone();
  await jest.runAllTimersAsync();

  expect(dependencies.speechRecognizer.startedOptions).toHaveLength(1);
  expect(dependencies.speechSynthesizer.spokenUtterances).toEqual([]);
});

test('stopping an earlier activity does not stop the current one', async () => {
  const earlierPlayback = playText();
  await jest.runAllTimersAsync();
  playText();
  await jest.advanceTimersByTimeAsync(10);

  earlierPlayback.stop();

  expect(await getAudioState()).toEqual({ isListening: false, isSpeaking: true });
});

test.each([
  ['listening', openMicrophone],
  ['playing', playText],
])('keeps the screen awake only while %s', async (_activityName, startActivity) => {
  const activity = startActivity();
  await jest.advanceTimersByTimeAsync(10);
  expect(dependencies.wakeLock.lockCount).toBe(1);

  activity.stop();
  await activity.outcome;

  expect(dependencies.wakeLock.lockCount).toBe(0);
});

test('a rejected native call ends as failed and releases the wake lock', async () => {
  jest.spyOn(dependencies.speechSynthesizer, 'speak').mockRejectedValue(new Error('No engine'));

  expect(await playText().outcome).toBe('failed');
  expect(dependencies.wakeLock.lockCount).toBe(0);
});

import { createTestDependencies } from '../../../test/test-dependencies';
import { updateSettings } from '../settings';
import { startPlayback } from './playback';

const TEXT = 'It is the LORD’s.\nBe glad!';

let dependencies;
let synthesizer;

jest.useFakeTimers();

beforeEach(() => {
  dependencies = createTestDependencies();
  synthesizer = dependencies.speechSynthesizer;
});

/** Plays `text` to its end, and returns the parts of it that were reported. */
async function playText(text = TEXT, locale = null) {
  const reportedTexts = [];
  const { outcome } = startPlayback(dependencies, { text, locale }, ({ start, end }) =>
    reportedTexts.push(text.slice(start, end)),
  );
  await jest.runAllTimersAsync();
  return { outcome: await outcome, reportedTexts };
}

function listSpokenTexts() {
  return synthesizer.spokenUtterances.map((utterance) => utterance.text);
}

test('speaks one sentence at a time, in its spoken form', async () => {
  await playText();

  expect(listSpokenTexts()).toEqual(['It is the Lord’s.', 'Be glad!']);
});

test('reports each word as a range of the original text', async () => {
  const { reportedTexts } = await playText();

  expect(reportedTexts).toEqual(['It', 'is', 'the', 'LORD’s.', 'Be', 'glad!']);
});

test('extends a word over the punctuation that the engine leaves out', async () => {
  jest.spyOn(synthesizer, 'speak').mockImplementation(async ({ onWord }) => {
    onWord({ start: 1, end: 5 });
    return 'finished';
  });

  const { reportedTexts } = await playText('“Come,” He said.');

  expect(reportedTexts).toEqual(['“Come,”']);
});

test('reports sentences on an engine without word boundaries', async () => {
  synthesizer.emitsWordBoundaries = false;

  const { reportedTexts } = await playText();

  expect(reportedTexts).toEqual(['It is the LORD’s.', 'Be glad!']);
});

test('finishes 5,500 characters without punctuation, in short utterances', async () => {
  const { outcome, reportedTexts } = await playText('hallelujah '.repeat(500));

  expect(outcome).toBe('finished');
  expect(reportedTexts).toHaveLength(500);
  expect(listSpokenTexts()).toHaveLength(19);
});

test.each([0.75, 1, 1.25])('speaks at the rate %d from the settings', async (ttsRate) => {
  await updateSettings(dependencies, { ttsRate });

  await playText();

  expect(synthesizer.spokenUtterances[0].rate).toBe(ttsRate);
});

test.each([
  [null, 'en-US'],
  ['ru-RU', 'ru-RU'],
])('with Spanish settings, speaks a text of locale %s in %s', async (locale, expectedLocale) => {
  await updateSettings(dependencies, { locale: 'es-ES' });

  await playText(TEXT, locale);

  expect(synthesizer.spokenUtterances[0].locale).toBe(expectedLocale);
});

test('speaks nothing without an offline voice', async () => {
  synthesizer.hasOfflineVoice = false;

  const { outcome } = await playText();

  expect(outcome).toBe('noOfflineVoice');
  expect(listSpokenTexts()).toEqual([]);
});

test('fails at the first sentence that the engine cannot speak', async () => {
  synthesizer.shouldFail = true;

  expect(await playText()).toEqual({ outcome: 'failed', reportedTexts: [] });
});

test('speaks no further sentence after a stop', async () => {
  const playback = startPlayback(dependencies, { text: TEXT, locale: null }, jest.fn());
  await jest.advanceTimersByTimeAsync(500);

  playback.stop();
  await jest.runAllTimersAsync();

  expect(await playback.outcome).toBe('stopped');
  expect(listSpokenTexts()).toEqual(['It is the Lord’s.']);
});

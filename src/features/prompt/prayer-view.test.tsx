import { screen } from '@testing-library/react-native';

import {
  emitTranscript,
  listHighlightedTexts,
  renderPrompt,
  TEN_WORD_PRAYER,
} from '../../../test/prompt-helpers';
import { advanceTimers, press, runAndSettle, setAppState } from '../../../test/render-app';
import * as textModule from '../../ui/text';

const EIGHT_WORDS = 'teach me kindness today and keep my heart';
const WEAK_READING = 'teach me my heart near you';
const INVITATION = 'Take your time; say it once more.';
const AFFIRM_NOTE = /You can still read and affirm/;

async function startReciting(options = {}) {
  const prompt = await renderPrompt(options);
  await press('Speak it aloud');
  return prompt;
}

const queryAmen = () => screen.queryByText('Go in peace.');
const queryMicrophone = () => screen.queryByRole('button', { name: 'Speak it aloud' });

describe('completion', () => {
  test('completes by voice at the last word', async () => {
    const prompt = await startReciting();

    await emitTranscript(prompt, TEN_WORD_PRAYER);

    expect(queryAmen()).toBeOnTheScreen();
    expect(await prompt.readSession()).toMatchObject({ state: 'completed', method: 'voice' });
  });

  test('completes three seconds after the threshold', async () => {
    const prompt = await startReciting();
    await emitTranscript(prompt, EIGHT_WORDS);

    await advanceTimers(2900);
    expect(queryAmen()).toBeNull();
    await advanceTimers(100);

    expect(queryAmen()).toBeOnTheScreen();
  });

  test('restarts the three seconds at a new word', async () => {
    const prompt = await startReciting();
    await emitTranscript(prompt, EIGHT_WORDS);
    await advanceTimers(2000);

    await emitTranscript(prompt, `${EIGHT_WORDS} near`);
    await advanceTimers(2000);

    expect(queryAmen()).toBeNull();
  });

  test('does not restart the three seconds at a repeated partial result', async () => {
    const prompt = await startReciting();
    await emitTranscript(prompt, EIGHT_WORDS);
    await advanceTimers(2000);

    await emitTranscript(prompt, EIGHT_WORDS);
    await advanceTimers(1000);

    expect(queryAmen()).toBeOnTheScreen();
  });

  test('completes when the user stops the microphone at the threshold', async () => {
    const prompt = await startReciting();
    await emitTranscript(prompt, EIGHT_WORDS);

    await press('Stop listening');

    expect(queryAmen()).toBeOnTheScreen();
  });

  test('stays open when the user taps Listen at the threshold', async () => {
    const prompt = await startReciting();
    await emitTranscript(prompt, EIGHT_WORDS);

    await press('Listen');
    await advanceTimers(10_000);

    expect(await prompt.readSession()).toMatchObject({ state: 'open' });
  });

  test('stays open below the threshold, with the matched words highlighted', async () => {
    const prompt = await startReciting();

    await emitTranscript(prompt, 'teach me kindness and keep my heart');
    await advanceTimers(10_000);

    expect(listHighlightedTexts()).toEqual(['Teach me kindness', 'and keep my heart']);
  });

  test('keeps the progress between two taps on the microphone', async () => {
    const prompt = await startReciting();
    await emitTranscript(prompt, 'teach me kindness today and');
    await press('Stop listening');

    await press('Speak it aloud');
    await emitTranscript(prompt, 'keep my heart near you');

    expect(queryAmen()).toBeOnTheScreen();
  });

  test('keeps the progress when a similar line follows a playback', async () => {
    const prompt = await startReciting({ body: 'Grant us mercy.\nGrant us peace.' });
    await emitTranscript(prompt, 'grant us mercy');
    await press('Listen');

    await press('Speak it aloud');
    await emitTranscript(prompt, 'grant us peace');

    expect(queryAmen()).toBeOnTheScreen();
  });

  test('uses the relaxed threshold from the settings', async () => {
    const prompt = await startReciting({ settings: { strictness: 'relaxed' } });

    await emitTranscript(prompt, 'teach me kindness today and keep my');
    await advanceTimers(3000);

    expect(queryAmen()).toBeOnTheScreen();
  });

  test.each([
    ['hi-IN', 'हे प्रभु, हमें शांति दो।', 'हे प्रभु हमें शांति दो'],
    ['zh-CN', '主啊，赐给我们平安。', '主啊赐给我们平安'],
  ])('completes a prayer in %s', async (locale, body, transcript) => {
    const prompt = await startReciting({ body, locale });

    await emitTranscript(prompt, transcript);

    expect(prompt.speechRecognizer.startedOptions).toMatchObject([{ locale }]);
    expect(queryAmen()).toBeOnTheScreen();
  });

  test('plays one haptic at the start and one at the completion', async () => {
    const prompt = await startReciting();

    await emitTranscript(prompt, TEN_WORD_PRAYER);

    expect(prompt.haptics.playedEffects).toEqual(['softImpact', 'softImpact']);
  });
});

describe('the invitation to repeat', () => {
  test('appears one second after a reading ends below the threshold', async () => {
    const prompt = await startReciting();

    await emitTranscript(prompt, WEAK_READING);
    expect(screen.queryByText(INVITATION)).toBeNull();
    await advanceTimers(1000);

    expect(screen.getByText(INVITATION)).toBeOnTheScreen();
  });

  test('is followed by a second reading that can succeed', async () => {
    const prompt = await startReciting();
    await emitTranscript(prompt, WEAK_READING);
    await advanceTimers(1000);

    await emitTranscript(prompt, `${WEAK_READING} ${TEN_WORD_PRAYER}`);

    expect(queryAmen()).toBeOnTheScreen();
  });

  test('quotes the opening of a later segment', async () => {
    const firstSegment = `${TEN_WORD_PRAYER}, `.repeat(5) + 'this day and always.';
    const body = `${firstSegment} Bless the poor tonight, shelter every stranger, comfort all who mourn.`;
    const prompt = await startReciting({ body });

    await emitTranscript(prompt, `${firstSegment} bless the comfort all who mourn`);
    await advanceTimers(1000);

    expect(screen.getByText('Say it once more, from “Bless the poor tonight…”')).toBeOnTheScreen();
  });

  test('is announced to a screen reader only after the microphone has closed', async () => {
    const prompt = await startReciting({ fakes: { screenReader: { enabled: true } } });
    const announcements = [];
    prompt.screenReader.announceMessage = (message) =>
      announcements.push({ message, isListening: prompt.speechRecognizer.isListening });

    await emitTranscript(prompt, WEAK_READING);
    await advanceTimers(1000);

    expect(announcements).toEqual([{ message: INVITATION, isListening: false }]);
  });
});

describe('rendering', () => {
  /** Returns the content of each `Text` that renders during `change`. */
  async function listRenderedTexts(change) {
    const renderText = jest.spyOn(textModule, 'Text');
    await runAndSettle(change);
    const texts = renderText.mock.calls.map(([{ children }]) =>
      [children]
        .flat()
        .map((child) => child.props?.children ?? child)
        .join(''),
    );
    renderText.mockRestore();
    return texts;
  }

  test('a partial result renders only the line that changed', async () => {
    const lines = ['Teach me kindness today', 'and keep my heart', 'near You always'];
    const prompt = await startReciting({ body: lines.join('\n') });
    await emitTranscript(prompt, 'teach me kindness today');

    const texts = await listRenderedTexts(() =>
      prompt.speechRecognizer.emitTranscript('teach me kindness today and'),
    );

    expect(texts.filter((text) => lines.includes(text))).toEqual(['and keep my heart']);
  });

  test('a volume event renders nothing', async () => {
    const { speechRecognizer } = await startReciting();

    expect(await listRenderedTexts(() => speechRecognizer.emitVolume(0.8))).toEqual([]);
  });
});

describe('the microphone', () => {
  test('stays closed, with no permission request, until a tap', async () => {
    const { speechRecognizer } = await renderPrompt();

    expect(speechRecognizer).toMatchObject({ permissionRequestCount: 0, startedOptions: [] });
  });

  test.each([
    ['a denied permission', { permission: 'denied' }],
    ['no recognizer', { hasSystemService: false, onDeviceModel: 'unsupported' }],
  ])('is replaced by the affirm note with %s', async (_, speechRecognizer) => {
    await renderPrompt({ fakes: { speechRecognizer } });

    expect(queryMicrophone()).toBeNull();
    expect(screen.getByText(AFFIRM_NOTE)).toBeOnTheScreen();
  });

  test('returns after a refused permission is granted in the system settings', async () => {
    const prompt = await startReciting({
      fakes: { speechRecognizer: { permissionAfterRequest: 'denied' } },
    });
    await press('Allow it');
    await setAppState('background');

    prompt.speechRecognizer.permission = 'granted';
    await setAppState('active');

    expect(queryMicrophone()).toBeOnTheScreen();
  });

  test.each(['no-speech', 'failed'])('stays, with the affirm note, after %s', async (code) => {
    const { speechRecognizer } = await startReciting();

    await runAndSettle(() => speechRecognizer.emitError(code));

    expect(queryMicrophone()).toBeOnTheScreen();
    expect(screen.getByText(AFFIRM_NOTE)).toBeOnTheScreen();
  });

  test.each(['Listen', 'Read and affirm', 'Not now'])('closes on "%s"', async (label) => {
    const { speechRecognizer } = await startReciting();

    await press(label);

    expect(speechRecognizer.isListening).toBe(false);
  });

  test('is not offered for a body with no words', async () => {
    await renderPrompt({ body: '…' });

    expect(queryMicrophone()).toBeNull();
    expect(screen.getByRole('button', { name: 'Read and affirm' })).toBeOnTheScreen();
  });
});

describe('the system speech service', () => {
  const NO_MODEL = { fakes: { speechRecognizer: { onDeviceModel: 'unsupported' } } };

  test('starts after consent, which is asked once', async () => {
    const { speechRecognizer } = await startReciting(NO_MODEL);

    await press('Use the speech service');
    await press('Stop listening');
    await press('Speak it aloud');

    expect(speechRecognizer.startedOptions).toMatchObject([
      { mode: 'systemService' },
      { mode: 'systemService' },
    ]);
  });

  test('never starts when the user affirms instead', async () => {
    const { speechRecognizer } = await startReciting(NO_MODEL);

    await press('Read and affirm instead');
    await press('Amen');

    expect(speechRecognizer.startedOptions).toEqual([]);
  });

  test('is not needed after the offline model is downloaded', async () => {
    const { speechRecognizer } = await startReciting({
      fakes: { speechRecognizer: { onDeviceModel: 'downloadable' } },
    });

    await press('Download for offline use');
    await press('Speak it aloud');

    expect(speechRecognizer.startedOptions).toMatchObject([{ mode: 'onDevice' }]);
  });

  test('is not needed after a failed download is retried', async () => {
    const { speechRecognizer } = await startReciting({
      fakes: { speechRecognizer: { onDeviceModel: 'downloadable', modelDownloadStatus: 'failed' } },
    });
    await press('Download for offline use');

    speechRecognizer.modelDownloadStatus = 'installed';
    await press('Try again');

    expect(screen.getByText('English (US) is ready')).toBeOnTheScreen();
  });
});

describe('listen-along', () => {
  test('highlights the word being spoken', async () => {
    await renderPrompt();

    await press('Listen');
    await advanceTimers(800);

    expect(listHighlightedTexts()).toEqual(['kindness']);
  });

  test.each(['Stop', 'Speak it aloud'])('ends on "%s"', async (label) => {
    const { speechSynthesizer } = await renderPrompt();
    await press('Listen');

    await press(label);

    expect(speechSynthesizer.isSpeaking).toBe(false);
    expect(listHighlightedTexts()).toEqual([]);
  });

  test('points to the voice settings without an offline voice', async () => {
    const prompt = await renderPrompt({ fakes: { speechSynthesizer: { hasOfflineVoice: false } } });

    await press('Listen');
    await press('Open voice settings');

    expect(prompt.systemSettings.openedPages).toEqual(['voice']);
  });
});

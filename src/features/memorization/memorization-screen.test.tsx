import { fireEvent, screen } from '@testing-library/react-native';

import { emitTranscript } from '../../../test/prompt-helpers';
import {
  advanceTimers,
  createSeededDependencies,
  press,
  renderApp,
  runAndSettle,
} from '../../../test/render-app';

const BODY = 'Teach me kindness today,\nand keep my heart.';
const LINE_DURATION_MS = 1600;

async function renderMemorization(body = BODY) {
  const dependencies = await createSeededDependencies({
    customPrayers: [{ body }],
    schedules: [{}],
  });
  return renderApp(dependencies, '/learn/custom/prayer-1');
}

async function pressAndHearLine(label) {
  await press(label);
  await advanceTimers(LINE_DURATION_MS);
}

async function reciteLine(dependencies, transcript) {
  await emitTranscript(dependencies, transcript);
  await advanceTimers(1000);
}

const getLine = () => screen.getByRole('article');

test('opens the microphone only after the app has said the line', async () => {
  const { speechRecognizer } = await renderMemorization();

  await press('Begin');
  expect(speechRecognizer.isListening).toBe(false);
  await advanceTimers(LINE_DURATION_MS);

  expect(speechRecognizer.isListening).toBe(true);
});

test('says the next line after the user has said one back', async () => {
  const dependencies = await renderMemorization();
  await pressAndHearLine('Begin');

  await reciteLine(dependencies, 'teach me kindness today');

  expect(dependencies.speechSynthesizer.spokenUtterances).toMatchObject([
    { text: 'Teach me kindness today,' },
    { text: 'and keep my heart.' },
  ]);
});

test('listens anew for a line that repeats the previous one', async () => {
  const dependencies = await renderMemorization('Lord, have mercy.\nLord, have mercy.');
  await pressAndHearLine('Begin');

  await reciteLine(dependencies, 'lord have mercy');
  await advanceTimers(5000);
  await advanceTimers(5000);

  expect(dependencies.speechRecognizer.isListening).toBe(true);
});

test('ends with the whole text and writes no session', async () => {
  const dependencies = await renderMemorization();
  await pressAndHearLine('Begin');
  await pressAndHearLine('Next line');

  await reciteLine(dependencies, 'and keep my heart');

  expect(getLine()).toHaveAccessibleName('Teach me kindness today, and keep my heart.');
  expect(await dependencies.userDatabase.execute('SELECT id FROM sessions')).toEqual([]);
});

test('returns to the previous line', async () => {
  await renderMemorization();
  await press('Next line');

  await press(/^Previous line/);

  expect(getLine()).toHaveAccessibleName('Teach me kindness today,');
});

test('keeps a stopped microphone closed for the next line', async () => {
  const { speechRecognizer } = await renderMemorization();
  await pressAndHearLine('Begin');
  await press('Stop listening');

  await pressAndHearLine('Next line');

  expect(speechRecognizer.isListening).toBe(false);
});

test('does not ask again for a declined speech consent', async () => {
  const { speechRecognizer } = await renderMemorization();
  speechRecognizer.onDeviceModel = 'unsupported';
  await pressAndHearLine('Begin');
  await press('Go on without the microphone');

  await pressAndHearLine('Next line');

  expect(screen.queryByText(/Apple or Google/)).toBeNull();
});

test('goes on listening after a missing voice has been reported once', async () => {
  const dependencies = await renderMemorization();
  dependencies.speechSynthesizer.hasOfflineVoice = false;
  await press('Begin');
  await press('Close');
  await press('Speak it aloud');

  await reciteLine(dependencies, 'teach me kindness today');

  expect(screen.queryByText('Your phone needs a voice')).toBeNull();
  expect(dependencies.speechRecognizer.isListening).toBe(true);
});

test('closes the microphone when a Prompt covers the screen', async () => {
  const { clock, speechRecognizer } = await renderMemorization();
  await pressAndHearLine('Begin');

  await runAndSettle(() => clock.setLocalTime('2027-01-08T07:00'));

  expect(speechRecognizer.isListening).toBe(false);
});

test.each([
  ['Some words', 'Teach blank kindness blank,'],
  ['First letters', 'T blank m blank k blank t blank,'],
  ['None', 'blank blank blank blank,'],
])('with "%s", shows %s', async (label, expectedLine) => {
  await renderMemorization();

  await press(label, 'radio');

  expect(getLine()).toHaveAccessibleName(expectedLine);
});

test('reveals a hidden word that is tapped', async () => {
  await renderMemorization();
  await press('None', 'radio');

  fireEvent.press(screen.getByText('kindness'));

  expect(getLine()).toHaveAccessibleName('blank blank kindness blank,');
});

test('reveals hidden words as they are spoken', async () => {
  const dependencies = await renderMemorization();
  await press('None', 'radio');
  await pressAndHearLine('Begin');

  await emitTranscript(dependencies, 'teach me');

  expect(getLine()).toHaveAccessibleName('Teach me blank blank,');
});

test('says that a prayer without words has nothing to learn', async () => {
  await renderMemorization('…');

  expect(screen.getByText('This prayer has no words to say aloud.')).toBeOnTheScreen();
});

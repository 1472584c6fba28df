import { fireEvent, render, screen } from '@testing-library/react-native';

import { renderPrompt, TEN_WORD_PRAYER } from '../../../test/prompt-helpers';
import {
  advanceTimers,
  createSeededDependencies,
  press,
  renderApp,
  runAndSettle,
  setAppState,
} from '../../../test/render-app';
import { openPrayNowSession } from '../../services/scheduling/pray-now';
import { skipSession } from '../../services/scheduling/sessions';
import { snoozeDuePrompt } from '../../services/scheduling/snooze';
import { createQueryClient } from '../shared/query-client';
import { RootProviders } from '../shell/root-providers';
import { PromptScreen } from './prompt-screen';

afterEach(() => jest.restoreAllMocks());

async function affirmPrayer() {
  await press('Read and affirm');
  await press('Amen');
}

async function renderWithoutRouter(dependencies, sessionId) {
  jest.useFakeTimers();
  const onClose = jest.fn();
  render(
    <RootProviders dependencies={{ ...dependencies, queryClient: createQueryClient() }}>
      <PromptScreen sessionId={sessionId} onClose={onClose} />
    </RootProviders>,
  );
  await advanceTimers();
  return onClose;
}

describe('ending', () => {
  test('completes the session by affirmation after a confirmation', async () => {
    const prompt = await renderPrompt();

    await affirmPrayer();

    expect(screen.getByText('Go in peace.')).toBeOnTheScreen();
    expect(await prompt.readSession()).toMatchObject({ state: 'completed', method: 'affirm' });
  });

  test('keeps the session open after "Keep reading"', async () => {
    const prompt = await renderPrompt();

    await press('Read and affirm');
    await press('Keep reading');

    expect(screen.queryByText('Make these words your prayer?')).toBeNull();
    expect(await prompt.readSession()).toMatchObject({ state: 'open' });
  });

  test('shows Amen after a double tap on the confirmation', async () => {
    await renderPrompt();
    await press('Read and affirm');
    const button = screen.getByRole('button', { name: 'Amen' });

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(screen.getByText('Go in peace.')).toBeOnTheScreen();
  });

  test('closes by itself four seconds after Amen', async () => {
    await renderPrompt();
    await affirmPrayer();

    await advanceTimers(4000);

    expect(screen).toHavePathname('/');
  });

  test('waits for a tap on Amen when a screen reader is on', async () => {
    await renderPrompt({ fakes: { screenReader: { enabled: true } } });
    await affirmPrayer();

    await advanceTimers(60_000);
    await press('Amen. Go in peace.');

    expect(screen).toHavePathname('/');
  });

  test('stores "Not now" as skipped and closes', async () => {
    const prompt = await renderPrompt();

    await press('Not now');

    expect(screen).toHavePathname('/');
    expect(await prompt.readSession()).toMatchObject({ state: 'skipped' });
  });

  test('treats the escape gesture as "Not now"', async () => {
    const prompt = await renderPrompt();

    await runAndSettle(() => fireEvent(screen.getByRole('article'), 'accessibilityEscape'));

    expect(await prompt.readSession()).toMatchObject({ state: 'skipped' });
  });

  test('captures the back button', async () => {
    const { backButton } = await renderPrompt();

    expect(backButton.emitPress()).toBe(true);
  });
});

describe('onClose', () => {
  test('is called once after two taps on Amen and its timeout', async () => {
    const dependencies = await createSeededDependencies();
    const session = await openPrayNowSession(dependencies);
    const onClose = await renderWithoutRouter(dependencies, session.id);
    await affirmPrayer();

    await press('Amen. Go in peace.');
    await press('Amen. Go in peace.');
    await advanceTimers(10_000);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('is called once for an absent session', async () => {
    const onClose = await renderWithoutRouter(await createSeededDependencies(), 'absent');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('a change elsewhere', () => {
  test('closes when the session has ended', async () => {
    const prompt = await renderPrompt();

    await skipSession(prompt, prompt.sessionId);
    await setAppState('active');

    expect(screen).toHavePathname('/');
  });

  test('closes when the session expires', async () => {
    const { clock } = await renderPrompt();

    await runAndSettle(() => clock.advanceTime({ hours: 13 }));

    expect(screen).toHavePathname('/');
  });

  test('closes when the prompt is snoozed', async () => {
    const dependencies = await renderApp(await createSeededDependencies({ schedules: [{}] }));
    await runAndSettle(() => dependencies.clock.setLocalTime('2027-01-08T07:00'));
    expect(screen.getByText('Not now')).toBeOnTheScreen();

    await snoozeDuePrompt(dependencies);
    await setAppState('active');

    expect(screen).toHavePathname('/');
  });
});

describe('a failed write', () => {
  async function affirmWithFullDisk() {
    const prompt = await renderPrompt();
    const runTransaction = jest
      .spyOn(prompt.userDatabase, 'runTransaction')
      .mockRejectedValue(new Error('database or disk is full'));
    await affirmPrayer();
    return { ...prompt, freeDisk: () => runTransaction.mockRestore() };
  }

  test('keeps the screen for a retry', async () => {
    const prompt = await affirmWithFullDisk();

    prompt.freeDisk();
    await press('Try again');

    expect(await prompt.readSession()).toMatchObject({ state: 'completed', method: 'affirm' });
  });

  test('lets the user leave', async () => {
    await affirmWithFullDisk();

    await press('Leave for now');

    expect(screen).toHavePathname('/');
  });

  test('is repeated later, instead of reopening the Prompt', async () => {
    const prompt = await affirmWithFullDisk();
    await press('Leave for now');

    prompt.freeDisk();
    await runAndSettle(() => prompt.clock.advanceTime({ minutes: 1 }));

    expect(screen).toHavePathname('/');
    expect(await prompt.readSession()).toMatchObject({ state: 'completed', method: 'affirm' });
  });
});

describe('a locked phone', () => {
  const REFUSING_KEYGUARD = { isLocked: true, unlocksOnRequest: false };
  const listPrivateTexts = () =>
    screen.queryAllByText(/kindness/i, { includeHiddenElements: true });

  function renderLockedPassage(fakes = {}) {
    return renderPrompt({
      passageId: 'PSA-23-1',
      fakes: { keyguard: REFUSING_KEYGUARD, ...fakes },
    });
  }

  test('completes Scripture without unlocking', async () => {
    const prompt = await renderLockedPassage();

    await affirmPrayer();

    expect(await prompt.readSession()).toMatchObject({ state: 'completed' });
  });

  test('shows nothing of a custom prayer after a refused unlock', async () => {
    await renderPrompt({ fakes: { keyguard: REFUSING_KEYGUARD } });

    await press('Unlock to pray');

    expect(listPrivateTexts()).toHaveLength(0);
  });

  test('shows a custom prayer after unlocking', async () => {
    await renderPrompt({ fakes: { keyguard: { isLocked: true } } });

    await press('Unlock to pray');

    expect(screen.getByText(TEN_WORD_PRAYER)).toBeOnTheScreen();
  });

  test('hides a custom prayer in the background', async () => {
    await renderPrompt();

    await setAppState('background');

    expect(listPrivateTexts()).toHaveLength(0);
  });

  test('hides a custom prayer when the phone is locked again', async () => {
    const { keyguard } = await renderPrompt();
    await setAppState('background');

    keyguard.isLocked = true;
    await setAppState('active');

    expect(listPrivateTexts()).toHaveLength(0);
  });

  test('stops playing a custom prayer when the phone is locked again', async () => {
    const { keyguard, speechSynthesizer } = await renderPrompt();
    await press('Listen');

    keyguard.isLocked = true;
    await advanceTimers(500);

    expect(speechSynthesizer.isSpeaking).toBe(false);
  });

  test('hides the title on Amen when the phone is locked again', async () => {
    const { keyguard } = await renderPrompt();
    await affirmPrayer();

    keyguard.isLocked = true;
    await advanceTimers(500);

    expect(listPrivateTexts()).toHaveLength(0);
  });

  test('requests no permission', async () => {
    const { keyguard, speechRecognizer } = await renderLockedPassage();

    await press('Speak it aloud');

    expect(keyguard.dismissRequestCount).toBe(1);
    expect(speechRecognizer.permissionRequestCount).toBe(0);
  });

  test('asks for no speech consent', async () => {
    await renderLockedPassage({ speechRecognizer: { onDeviceModel: 'unsupported' } });

    await press('Speak it aloud');

    expect(screen.queryByText(/Apple or Google/)).toBeNull();
  });

  test('does not open the app settings', async () => {
    const prompt = await renderLockedPassage({ speechRecognizer: { permission: 'denied' } });

    await press('Allow it');

    expect(prompt.systemSettings.openedPages).toEqual([]);
  });

  test('does not open the voice settings', async () => {
    const prompt = await renderLockedPassage({ speechSynthesizer: { hasOfflineVoice: false } });

    await press('Listen');
    await press('Open voice settings');

    expect(prompt.systemSettings.openedPages).toEqual([]);
  });
});

describe('the text', () => {
  test('is one element for a screen reader', async () => {
    await renderPrompt({ body: 'Keep me.\nHold me.' });

    expect(screen.getByRole('article')).toHaveAccessibleName('Keep me. Hold me.');
  });

  test('is read again on "Try again" after a failed read', async () => {
    const dependencies = await createSeededDependencies();
    const session = await openPrayNowSession(dependencies);
    jest
      .spyOn(dependencies.libraryDatabase, 'execute')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderWithoutRouter(dependencies, session.id);

    await press('Try again');

    expect(screen.getByRole('article')).toHaveAccessibleName(/^This is the day/);
  });

  test('follows the text size setting', async () => {
    await renderPrompt({ settings: { prayerTextSize: 'largest' } });

    expect(screen.getByText(TEN_WORD_PRAYER)).toHaveStyle({ fontSize: 41 });
  });

  test('renders the last of 350 lines', async () => {
    await renderPrompt({ body: `${'Keep me.\n'.repeat(349)}Hold me.` });

    expect(screen.getByText('Hold me.')).toBeOnTheScreen();
  });
});

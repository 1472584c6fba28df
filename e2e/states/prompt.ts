import { expect } from '@playwright/test';

import type { AppDriver } from '../support/app-driver';
import type { ScreenState } from '../support/screen-state';

const JOHN_3_16 = 'JHN-3-16';
const SUNRISE_DURATION_MS = 2400;

const LONGEST_PRAYER = {
  title: 'For everyone who is waiting tonight for news that they are too frightened to ask',
  body: [
    'Lord, stay close to all who wait and watch tonight. Give rest to the weary, and peace to every',
    'house. Sit with those in hospital corridors, and with those who listen for a key in the door.',
    'Steady the hands of nurses and the voices of all who must carry hard news. Where we imagine',
    'the worst, remind us that You are already there. Teach us to be gentle with one another while',
    'the hours pass, and bring us together into the light of morning. ',
  ]
    .join(' ')
    .repeat(10)
    .slice(0, 4000),
};

const HINDI_PRAYER = {
  title: 'सुबह की प्रार्थना',
  body: 'हे प्रभु, आज मेरे परिवार की रक्षा करो।\nहमें अपनी शांति और प्रेम दो।',
  locale: 'hi-IN',
};

const CHINESE_PRAYER = {
  title: '早晨的祷告',
  body: '主啊，求你今天看顾我的家人。\n赐给我们平安与喜乐。',
  locale: 'zh-CN',
};

interface PromptOptions {
  hour?: number;
  passageId?: string;
  /** Replaces the passage. */
  prayer?: object;
  settings?: object;
  changeDevice?: Parameters<AppDriver['changeDevice']>[0];
}

export async function openPrompt(app: AppDriver, options: PromptOptions = {}) {
  const { hour = 7, passageId = 'PSA-118-24', prayer, settings, changeDevice } = options;
  const textRef = prayer ? { kind: 'custom', id: 'prayer-1' } : { kind: 'library', id: passageId };
  await app.start({ customPrayers: [prayer ?? {}], schedules: [{ hour, textRef }], settings });
  if (changeDevice) await app.changeDevice(changeDevice);
  await app.advanceToNextPrompt();
  await app.waitForText(/^(Read and affirm|Unlock to pray)$/);
}

async function reciteTranscript(app: AppDriver, transcript: string, options?: PromptOptions) {
  await openPrompt(app, options);
  await app.press('Speak it aloud');
  await app.say(transcript);
}

/** Opens the Prompt, presses each of `labels`, and waits for `expectedText`. */
function createState(
  name: string,
  options: PromptOptions,
  labels: string[] = [],
  expectedText = 'Not now',
): ScreenState {
  return {
    name: `prompt-${name}`,
    open: async (app) => {
      await openPrompt(app, options);
      for (const label of labels) await app.press(label);
      await app.waitForText(expectedText);
    },
  };
}

async function openAmen(app: AppDriver, hour: number) {
  // With a screen reader, the screen does not close by itself.
  await openPrompt(app, {
    hour,
    changeDevice: ({ screenReader }) => (screenReader.enabled = true),
  });
  await app.press('Read and affirm');
  await app.press('Amen');
  await app.waitForText('Go in peace.');
  await expect(app.page.getByText('Not now')).toBeHidden();
  await app.page.waitForTimeout(SUNRISE_DURATION_MS);
}

async function openWithoutText(app: AppDriver, behaviour: 'reject' | 'hang') {
  await openPrompt(app);
  await app.interceptSql(/FROM sessions/, behaviour);
  await app.page.evaluate(() => {
    void window.preview.dependencies.queryClient.resetQueries({ queryKey: ['library'] });
  });
}

const DOWNLOADABLE_MODEL: PromptOptions = {
  changeDevice: ({ speechRecognizer }) => (speechRecognizer.onDeviceModel = 'downloadable'),
};
const DOWNLOAD_LABELS = ['Speak it aloud', 'Download for offline use'];

export const PROMPT_STATES: ScreenState[] = [
  createState('dawn', {}),
  createState('day', { hour: 12, passageId: JOHN_3_16 }),
  createState('dusk', { hour: 18, passageId: 'PSA-46-10' }),
  createState('night', { hour: 22, passageId: 'PSA-4-8' }),
  createState('shortest-verse', { hour: 18, passageId: 'JHN-11-35' }),
  { ...createState('longest-verse', { hour: 22, passageId: 'EST-8-9' }), needsWholeBible: true },
  { ...createState('psalm-119', { hour: 12, passageId: 'PSA-119-1-176' }), needsWholeBible: true },
  createState('longest-prayer', { hour: 18, prayer: LONGEST_PRAYER }),
  createState('largest-text', { passageId: JOHN_3_16, settings: { prayerTextSize: 'largest' } }),
  createState('no-words', { hour: 22, prayer: { title: 'When I have no words', body: '…' } }),
  {
    name: 'prompt-hindi',
    open: (app) => reciteTranscript(app, 'हे प्रभु आज मेरे', { prayer: HINDI_PRAYER }),
  },
  {
    name: 'prompt-chinese',
    open: (app) => reciteTranscript(app, '主啊求你今天', { prayer: CHINESE_PRAYER }),
  },
  {
    name: 'prompt-listening',
    open: (app) => reciteTranscript(app, 'this is the day that the lord has made we will'),
  },
  {
    name: 'prompt-listening-psalm',
    needsWholeBible: true,
    open: (app) =>
      reciteTranscript(app, 'the lord is my shepherd I shall not want he makes me', {
        hour: 12,
        passageId: 'PSA-23-1-6',
      }),
  },
  {
    name: 'prompt-listening-scrolled',
    open: async (app) => {
      await reciteTranscript(app, LONGEST_PRAYER.body.split(' Where')[0], {
        hour: 12,
        prayer: LONGEST_PRAYER,
      });
      await app.page.waitForTimeout(500);
    },
  },
  {
    name: 'prompt-repeat-invitation',
    open: async (app) => {
      await reciteTranscript(app, 'this is the day we will rejoice and be glad in it');
      await app.waitForText('say it once more');
    },
  },
  createState(
    'listen-along',
    { changeDevice: ({ speechSynthesizer }) => (speechSynthesizer.wordDurationMs = 60_000) },
    ['Listen'],
    'Stop',
  ),
  createState('affirm-sheet', { hour: 22, passageId: 'PSA-4-8' }, ['Read and affirm']),
  ...Object.entries({ dawn: 7, day: 12, dusk: 18, night: 22 }).map(([phase, hour]) => ({
    name: `prompt-amen-${phase}`,
    open: (app) => openAmen(app, hour),
  })),
  createState('note-permission-denied', {
    changeDevice: ({ speechRecognizer }) => (speechRecognizer.permission = 'denied'),
  }),
  createState('note-no-recognizer', {
    changeDevice: ({ speechRecognizer }) => {
      speechRecognizer.hasSystemService = false;
      speechRecognizer.onDeviceModel = 'unsupported';
    },
  }),
  createState(
    'note-no-speech',
    {
      changeDevice: ({ speechRecognizer }) => (speechRecognizer.startErrors.onDevice = 'no-speech'),
    },
    ['Speak it aloud'],
    'Listening has paused',
  ),
  createState(
    'note-listening-failure',
    { changeDevice: ({ speechRecognizer }) => (speechRecognizer.startErrors.onDevice = 'failed') },
    ['Speak it aloud'],
    'did not work',
  ),
  createState(
    'sheet-consent',
    { changeDevice: ({ speechRecognizer }) => (speechRecognizer.onDeviceModel = 'unsupported') },
    ['Speak it aloud'],
    'Apple or Google',
  ),
  createState('sheet-consent-or-model', DOWNLOADABLE_MODEL, ['Speak it aloud'], 'Apple or Google'),
  createState(
    'sheet-model-required',
    {
      changeDevice: ({ speechRecognizer }) => {
        speechRecognizer.hasSystemService = false;
        speechRecognizer.onDeviceModel = 'downloadable';
      },
    },
    ['Speak it aloud'],
    'needs this language',
  ),
  createState('sheet-model-installed', DOWNLOADABLE_MODEL, DOWNLOAD_LABELS, 'is ready'),
  createState(
    'sheet-model-downloading',
    {
      changeDevice: ({ speechRecognizer }) => {
        speechRecognizer.onDeviceModel = 'downloadable';
        speechRecognizer.modelDownloadStatus = 'pending';
      },
    },
    DOWNLOAD_LABELS,
    'Downloading',
  ),
  createState(
    'sheet-model-failure',
    {
      changeDevice: ({ speechRecognizer }) => {
        speechRecognizer.onDeviceModel = 'downloadable';
        speechRecognizer.modelDownloadStatus = 'failed';
      },
    },
    DOWNLOAD_LABELS,
    'The download stopped',
  ),
  createState(
    'sheet-missing-voice',
    { changeDevice: ({ speechSynthesizer }) => (speechSynthesizer.hasOfflineVoice = false) },
    ['Listen'],
    'needs a voice',
  ),
  createState('locked', { prayer: {}, changeDevice: ({ keyguard }) => (keyguard.isLocked = true) }),
  {
    name: 'prompt-save-failure',
    open: async (app) => {
      await openPrompt(app);
      await app.interceptSql(/UPDATE sessions/, 'reject');
      await app.press('Not now');
      await app.waitForText('That could not be saved');
    },
  },
  { name: 'prompt-loading', open: (app) => openWithoutText(app, 'hang') },
  { name: 'prompt-load-failure', open: (app) => openWithoutText(app, 'reject') },
];

import type { AppDriver } from '../support/app-driver';
import type { ScreenState } from '../support/screen-state';

const PATH = '/learn/library/PSA-91-1';

async function openSecondLine(app: AppDriver, time: string, hintLabel: string) {
  await app.start({ time: `2027-01-08T${time}`, path: PATH });
  await app.press(hintLabel, 'radio');
  await app.press('Next line');
}

async function openWithoutText(app: AppDriver, behaviour: 'reject' | 'hang') {
  await app.start({ customPrayers: [{}] });
  await app.interceptSql(/FROM custom_prayers/, behaviour);
  await app.navigate('/learn/custom/prayer-1');
  await app.waitForText('Go back');
}

export const MEMORIZATION_STATES: ScreenState[] = [
  {
    name: 'learn-start',
    open: async (app) => {
      await app.start({ path: PATH });
      await app.waitForText('Next line');
    },
  },
  {
    name: 'learn-longest-line',
    open: async (app) => {
      await app.start({ path: '/learn/library/JHN-3-16' });
      await app.waitForText('Next line');
    },
  },
  { name: 'learn-some-words', open: (app) => openSecondLine(app, '12:00', 'Some words') },
  { name: 'learn-first-letters', open: (app) => openSecondLine(app, '18:00', 'First letters') },
  {
    name: 'learn-listening',
    open: async (app) => {
      await openSecondLine(app, '22:00', 'None');
      await app.changeDevice(({ speechSynthesizer }) => (speechSynthesizer.wordDurationMs = 1));
      await app.press('Begin here');
      await app.say('will abide in the');
    },
  },
  {
    name: 'learn-hindi',
    open: async (app) => {
      await app.start({
        customPrayers: [{ title: 'शांति', body: 'हे प्रभु, हमें अपनी शांति दो।', locale: 'hi-IN' }],
        path: '/learn/custom/prayer-1',
      });
      await app.press('First letters', 'radio');
    },
  },
  {
    name: 'learn-permission-denied',
    open: async (app) => {
      await app.start({ path: PATH });
      await app.changeDevice(({ speechRecognizer }) => (speechRecognizer.permission = 'denied'));
      await app.waitForText('The microphone is off');
    },
  },
  {
    name: 'learn-consent-sheet',
    open: async (app) => {
      await app.start({ path: PATH });
      await app.changeDevice(({ speechRecognizer, speechSynthesizer }) => {
        speechRecognizer.onDeviceModel = 'unsupported';
        speechSynthesizer.wordDurationMs = 1;
      });
      await app.press('Begin');
      await app.waitForText('Apple or Google');
    },
  },
  {
    name: 'learn-finished',
    open: async (app) => {
      await openSecondLine(app, '06:00', 'All');
      await app.press('Finish');
    },
  },
  {
    name: 'learn-unavailable',
    open: async (app) => {
      await app.start({ path: '/learn/custom/deleted' });
      await app.waitForText('Nothing to learn');
    },
  },
  { name: 'learn-loading', open: (app) => openWithoutText(app, 'hang') },
  { name: 'learn-load-failure', open: (app) => openWithoutText(app, 'reject') },
];

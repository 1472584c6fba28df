import { createBackupText } from '../../test/seed-data';
import type { AppDriver } from '../support/app-driver';
import type { ScreenState } from '../support/screen-state';

const BACKUP_TEXT = createBackupText({
  customPrayers: [{}, {}, {}],
  favourites: [{ textRef: { kind: 'library', id: 'PSA-23-1' } }],
  schedules: [{ hour: 7 }, { hour: 21 }],
  sessions: [{ completedAt: '2024-09-12T07:02:00Z' }, { completedAt: '2026-12-31T07:02:00Z' }],
});

function openSettings(app: AppDriver) {
  return app.start({ schedules: [{}], path: '/settings' });
}

function scrollToText(app: AppDriver, text: string | RegExp, block = 'start') {
  return app.page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element, position) => {
      element.style.scrollMargin = '16px';
      element.scrollIntoView({ block: position });
    }, block);
}

async function pickFile(app: AppDriver, text: string) {
  await app.page.evaluate((fileText) => {
    window.preview.dependencies.fileTransfer.fileToPick = { text: fileText };
  }, text);
  await app.press('Restore from a file');
  await app.press('Choose a file');
  await app.waitForText(/Restore this file|cannot be restored/);
}

async function enableBackup(app: AppDriver, failure: 'diskFull' | 'accessLost' | null) {
  await openSettings(app);
  await app.press(/^Back up to a folder/, 'switch');
  await app.waitForText(/^Last backup/);
  await app.page.evaluate((value) => {
    window.preview.dependencies.backupStorage.failure = value;
  }, failure);
  await app.press(/^Back up now/);
  await scrollToText(app, 'Backup');
}

async function openOfflineModel(app: AppDriver) {
  await openSettings(app);
  await app.changeDevice(({ speechRecognizer }) => {
    speechRecognizer.onDeviceModel = 'downloadable';
    speechRecognizer.modelDownloadStatus = 'failed';
  });
  await scrollToText(app, 'Download English (US)', 'center');
}

async function openBackupOffer(app: AppDriver) {
  await app.start({ customPrayers: [{}], path: '/text/custom/prayer-1' });
  await app.getControl('No, thank you').scrollIntoViewIfNeeded();
}

/** Overwrites the preview's stored database file, and launches the app again. */
async function openRecovery(app: AppDriver) {
  await app.install();
  await app.page.evaluate(() => window.preview.waitUntilSaved());
  await app.page.evaluate(() =>
    window.preview.dependencies.userDatabase.runWhileClosed(async () => {
      const cache = await caches.open('databases');
      await cache.put('/user.db', new Response('not a database '.repeat(100)));
    }),
  );
  await app.restart();
  await app.waitForText('Your prayers could not be opened');
}

/** Creates a state that `open` starts and `continueSteps` completes. */
function createState(name: string, open, continueSteps): ScreenState {
  return {
    name,
    open: async (app) => {
      await open(app);
      await continueSteps(app);
    },
  };
}

export const SETTINGS_STATES: ScreenState[] = [
  createState('settings-speech', openSettings, (app) => app.waitForText('Everything is set')),
  createState('settings-language-sheet', openSettings, (app) => app.press(/^Language/)),
  { name: 'settings-offline-model', open: openOfflineModel },
  createState('settings-offline-model-failure', openOfflineModel, async (app) => {
    await app.press('Download English (US)');
    await app.waitForText(/^The download did not finish/);
  }),
  createState('settings-display', openSettings, (app) => scrollToText(app, 'Display')),
  createState('settings-display-largest', openSettings, async (app) => {
    await app.press('Largest', 'radio');
    await scrollToText(app, 'Display');
  }),
  { name: 'settings-backup-enabled', open: (app) => enableBackup(app, null) },
  { name: 'settings-backup-write-failure', open: (app) => enableBackup(app, 'diskFull') },
  { name: 'settings-backup-access-lost', open: (app) => enableBackup(app, 'accessLost') },
  {
    name: 'home-backup-failure',
    open: async (app) => {
      await enableBackup(app, 'diskFull');
      await app.press('Home', 'tab');
      await app.getControl('Try again now').scrollIntoViewIfNeeded();
    },
  },
  { name: 'backup-offer', open: openBackupOffer },
  createState('backup-offer-accepted', openBackupOffer, async (app) => {
    await app.press('Choose a folder');
    await app.waitForText('Backup is on');
  }),
  createState('settings-save-failure', openSettings, async (app) => {
    await app.interceptSql(/INSERT INTO settings/, 'reject');
    await app.press('Relaxed', 'radio');
    await app.waitForText('That could not be saved');
  }),
  createState('settings-export-failure', openSettings, async (app) => {
    await app.changeDevice(({ fileTransfer }) => {
      fileTransfer.failure = 'shareFailed';
    });
    await app.press('Export data');
    await scrollToText(app, /^Your data was not exported/, 'center');
  }),
  createState('settings-delete-first-confirmation', openSettings, (app) =>
    app.press('Delete all data'),
  ),
  createState('settings-delete-second-confirmation', openSettings, async (app) => {
    await app.press('Delete all data');
    await app.press('Continue');
  }),
  createState('settings-delete-failure', openSettings, async (app) => {
    await app.changeDevice(({ databaseStorage }) => {
      databaseStorage.deleteUserDatabases = () => Promise.reject(new Error('EIO'));
    });
    await app.press('Delete all data');
    await app.press('Continue');
    await app.press('Delete everything');
    await app.waitForText(/could not be deleted/);
  }),
  createState('settings-privacy', openSettings, (app) => app.press('Your privacy')),
  createState('settings-about', openSettings, (app) => app.press('About')),
  createState('restore-introduction', openSettings, (app) => app.press('Restore from a file')),
  createState('restore-confirmation', openSettings, (app) => pickFile(app, BACKUP_TEXT)),
  createState('restore-foreign-file', openSettings, (app) => pickFile(app, 'A shopping list')),
  createState('restore-invalid-value', openSettings, (app) =>
    pickFile(app, createBackupText({ schedules: [{ hour: 25 }] })),
  ),
  createState('restore-failure', openSettings, async (app) => {
    await pickFile(app, BACKUP_TEXT);
    await app.interceptSql(/INSERT INTO sessions/, 'reject');
    await app.press('Replace everything');
    await app.waitForText(/^It could not be restored/);
  }),
  createState('restore-success', openSettings, async (app) => {
    await pickFile(app, BACKUP_TEXT);
    await app.press('Replace everything');
    await app.waitForText('Everything is restored');
  }),
  {
    name: 'restore-from-welcome',
    open: async (app) => {
      await app.install();
      await pickFile(app, BACKUP_TEXT);
    },
  },
  { name: 'recovery', open: openRecovery },
  createState('recovery-retry-failure', openRecovery, async (app) => {
    await app.press('Try again');
    await app.waitForText(/^They still could not be opened/);
  }),
  createState('recovery-restore-confirmation', openRecovery, (app) => pickFile(app, BACKUP_TEXT)),
];

import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createSeededDependencies, press, renderApp, runAndSettle } from '../../../test/render-app';
import { getSettings, updateDeviceSettings } from '../../services/settings';

const BACKUP_SWITCH_LABEL = /^Back up to a folder/;

async function renderSettings() {
  return renderApp(await createSeededDependencies(), '/settings');
}

async function renderBackupFailure(failure) {
  const dependencies = await renderSettings();
  await press(BACKUP_SWITCH_LABEL, 'switch');
  dependencies.backupStorage.failure = failure;
  await press(/^Back up now/);
  return dependencies;
}

describe('preferences', () => {
  test.each([
    ['Relaxed', { strictness: 'relaxed' }],
    ['1.25×', { ttsRate: 1.25 }],
    ['Dark', { appearance: 'dark' }],
    ['Largest', { prayerTextSize: 'largest' }],
  ])('stores the option "%s"', async (label, expectedSettings) => {
    const dependencies = await renderSettings();

    await press(label, 'radio');

    expect(await getSettings(dependencies)).toMatchObject(expectedSettings);
  });

  test('shows the selected language', async () => {
    await renderSettings();

    await press('Language, English (US)');
    await press('German, Deutsch', 'radio');

    expect(screen.getByRole('button', { name: 'Language, German' })).toBeVisible();
  });

  test('stores an option on a retry after a failed write', async () => {
    const { userDatabase } = await renderSettings();
    jest.spyOn(userDatabase, 'execute').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await press('Relaxed', 'radio');

    await press('Try again');

    expect(screen.getByRole('radio', { name: 'Relaxed' })).toBeChecked();
  });

  test('withdraws the consent to the system speech service', async () => {
    const dependencies = await createSeededDependencies();
    await updateDeviceSettings(dependencies, { hasSystemSpeechConsent: true });
    await renderApp(dependencies, '/settings');

    await press(/^Phone’s speech service/, 'switch');

    expect(await getSettings(dependencies)).toMatchObject({ hasSystemSpeechConsent: false });
  });
});

describe('offline model', () => {
  async function renderDownloadableModel(settings = {}) {
    const dependencies = await createSeededDependencies({ settings });
    dependencies.speechRecognizer.onDeviceModel = 'downloadable';
    return renderApp(dependencies, '/settings');
  }

  test('is not offered when it is installed', async () => {
    await renderSettings();

    expect(screen.queryByText(/^Offline speech/)).toBeNull();
  });

  test('is offered for English too when the language is another', async () => {
    await renderDownloadableModel({ locale: 'de-DE' });

    expect(screen.getByRole('button', { name: 'Download English (US)' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Download German' })).toBeVisible();
  });

  test.each([
    ['installed', /^Downloaded/],
    ['pending', /^Your phone will finish the download/],
    ['failed', /^The download did not finish/],
  ])('reports the download status %s', async (status, expectedMessage) => {
    const { speechRecognizer } = await renderDownloadableModel();
    speechRecognizer.modelDownloadStatus = status;

    await press('Download English (US)');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

describe('backup', () => {
  test('writes a file when it is turned on', async () => {
    const { backupStorage } = await renderSettings();

    await press(BACKUP_SWITCH_LABEL, 'switch');

    expect(backupStorage.files.size).toBe(1);
    expect(screen.getByRole('button', { name: 'Change folder, Prayers' })).toBeVisible();
  });

  test('stays off when the directory picker is cancelled', async () => {
    const { backupStorage } = await renderSettings();
    backupStorage.directoryToPick = null;

    await press(BACKUP_SWITCH_LABEL, 'switch');

    expect(screen.getByRole('switch', { name: BACKUP_SWITCH_LABEL })).not.toBeChecked();
  });

  test('reports a directory picker that fails', async () => {
    const { backupStorage } = await renderSettings();
    jest.spyOn(backupStorage, 'pickDirectory').mockRejectedValueOnce(new Error('EACCES'));

    await press(BACKUP_SWITCH_LABEL, 'switch');

    expect(screen.getByText(/^Nothing could be saved to that folder/)).toBeVisible();
  });

  test('"Back up now" writes within the hourly limit', async () => {
    const { clock } = await renderSettings();
    await press(BACKUP_SWITCH_LABEL, 'switch');
    await runAndSettle(() => clock.advanceTime({ minutes: 10 }));

    await press(/^Back up now/);

    expect(screen.getByText('Last backup today at 6:10 AM')).toBeVisible();
  });

  test('writes a change made within the hour when the hour ends', async () => {
    const { backupStorage, clock } = await renderSettings();
    await press(BACKUP_SWITCH_LABEL, 'switch');
    await press('Relaxed', 'radio');

    await runAndSettle(() => clock.advanceTime({ hours: 1 }));

    expect(JSON.parse([...backupStorage.files.values()].at(-1)).settings.strictness).toBe(
      'relaxed',
    );
  });

  test('shows a write failure on Home', async () => {
    await renderBackupFailure('diskFull');

    await press('Home', 'tab');

    expect(screen.getByText('The last backup did not finish')).toBeVisible();
  });

  test('removes the failure banner after a successful retry', async () => {
    const { backupStorage } = await renderBackupFailure('diskFull');
    backupStorage.failure = null;

    await press('Try again now');

    expect(screen.queryByText('The last backup did not finish')).toBeNull();
  });

  test('reports a retry that fails too', async () => {
    await renderBackupFailure('diskFull');

    await press('Try again now');

    expect(screen.getByText(/^That did not work/)).toBeVisible();
  });

  test('resumes after lost access when the directory is chosen again', async () => {
    const dependencies = await renderBackupFailure('accessLost');

    await press('Choose the folder');

    expect(await getSettings(dependencies)).toMatchObject({
      backupEnabled: true,
      backupFailure: null,
    });
  });

  test('removes the failure banner when it is turned off', async () => {
    await renderBackupFailure('diskFull');

    await press(BACKUP_SWITCH_LABEL, 'switch');

    expect(screen.queryByText('The last backup did not finish')).toBeNull();
  });

  test('reports a failure that the database cannot store', async () => {
    const { backupStorage, userDatabase } = await renderSettings();
    await press(BACKUP_SWITCH_LABEL, 'switch');
    backupStorage.failure = 'diskFull';
    await userDatabase.execute('PRAGMA query_only = ON');

    await press(/^Back up now/);

    expect(screen.getByText('That could not be saved')).toBeOnTheScreen();
  });
});

describe('backup offer', () => {
  const PRAYER_PATH = '/text/custom/prayer-1';
  const OFFER_TITLE = 'Back up your prayers?';

  async function renderOffer() {
    return renderApp(await createSeededDependencies({ customPrayers: [{}] }), PRAYER_PATH);
  }

  test('writes the first backup when it is accepted', async () => {
    const { backupStorage } = await renderOffer();

    await press('Choose a folder');

    expect(backupStorage.files.size).toBe(1);
    expect(screen.getByText('Backup is on')).toBeVisible();
  });

  test('disappears when it is declined', async () => {
    await renderOffer();

    await press('No, thank you');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('is not repeated on a second visit', async () => {
    await renderOffer();
    expect(screen.getByText(OFFER_TITLE)).toBeVisible();

    await press('Back');
    await runAndSettle(() => router.navigate(PRAYER_PATH));

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';

import { createSeededDependencies, press, renderApp, runAndSettle } from '../../../test/render-app';
import { createBackupText } from '../../../test/seed-data';
import { createTestDependencies } from '../../../test/test-dependencies';

/** Returns data that displays `title` on Home, in the Library and in History. */
function createSeedData(title, settings) {
  const textRef = { kind: 'custom', id: 'prayer-1' };
  return {
    customPrayers: [{ title }],
    favourites: [{ textRef }],
    schedules: [{ textRef }],
    sessions: [{ completedAt: '2027-01-05T07:02:00Z', textRef, titleSnapshot: title }],
    settings,
  };
}

const OLD_DATA = createSeedData('Old title', { locale: 'de-DE' });
const NEW_FILE_TEXT = createBackupText(createSeedData('New title', { locale: 'it-IT' }));
const SEEDED_VALUES = ['Old title', 'German', 'New title', 'Italian'];

function isTextDisplayed(text) {
  return screen.queryAllByText(text).length > 0;
}

/** Visits every tab, ending on Settings, and returns the seeded values that each one displays. */
async function readTabs() {
  const values = {};
  for (const tabName of ['Home', 'Library', 'Favourites', 'My prayers', 'History', 'Settings']) {
    await press(tabName, 'tab');
    if (tabName !== 'Library') values[tabName] = SEEDED_VALUES.filter(isTextDisplayed);
  }
  return values;
}

async function renderSettings(seedData = OLD_DATA) {
  return renderApp(await createSeededDependencies(seedData), '/settings');
}

async function pickFile({ fileTransfer }, text = NEW_FILE_TEXT) {
  fileTransfer.fileToPick = { text };
  await press('Restore from a file');
  await press('Choose a file');
}

describe('export', () => {
  test('shares the current data', async () => {
    const { fileTransfer } = await renderSettings();

    await press('Export data');

    expect(JSON.parse(fileTransfer.sharedFiles[0].text).customPrayers).toMatchObject([
      { title: 'Old title' },
    ]);
  });

  test('reports a failure', async () => {
    const { fileTransfer } = await renderSettings();
    fileTransfer.failure = 'shareFailed';

    await press('Export data');

    expect(screen.getByText(/^Your data was not exported/)).toBeVisible();
  });
});

describe('delete all', () => {
  test('deletes nothing after only one confirmation', async () => {
    await renderSettings();

    await press('Delete all data');
    await press('Continue');
    await press('Keep my data');

    expect(await readTabs()).toMatchObject({ 'My prayers': ['Old title'] });
  });

  test('returns to Welcome and leaves no old data on any tab', async () => {
    await renderSettings();
    await readTabs();

    await press('Delete all data');
    await press('Continue');
    await press('Delete everything');
    await press('Begin');
    await press('Continue');

    expect(await readTabs()).toEqual({
      Home: [],
      Favourites: [],
      'My prayers': [],
      History: [],
      Settings: [],
    });
  });

  test('delays a due prompt while the sheet is open', async () => {
    const { clock } = await renderSettings();
    await press('Delete all data');

    await runAndSettle(() => clock.setLocalTime('2027-01-08T07:00'));

    expect(screen.queryByText('Read and affirm')).toBeNull();
  });

  test('can be retried after a failure', async () => {
    const { databaseStorage } = await renderSettings();
    jest.spyOn(databaseStorage, 'deleteUserDatabases').mockRejectedValueOnce(new Error('EIO'));
    await press('Delete all data');
    await press('Continue');

    await press('Delete everything');
    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
    await press('Delete everything');

    expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('shows the date and the content of the file', async () => {
    await pickFile(await renderSettings());

    for (const text of [
      'Saved 1 January 2027 at 12:00 PM',
      '1 prayer',
      '1 favourite',
      '1 prayer time',
      'History for 5 January 2027',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows the new data on every tab', async () => {
    const dependencies = await renderSettings();
    await readTabs();

    await pickFile(dependencies);
    await press('Replace everything');
    await press('Done');

    expect(await readTabs()).toEqual({
      Home: ['New title'],
      Favourites: ['New title'],
      'My prayers': ['New title'],
      History: ['New title'],
      Settings: ['Italian'],
    });
  });

  test('changes nothing when the confirmation is cancelled', async () => {
    await pickFile(await renderSettings());

    await press('Cancel');

    expect(await readTabs()).toMatchObject({ 'My prayers': ['Old title'] });
  });

  test('offers to export the current data first', async () => {
    const dependencies = await renderSettings();
    await pickFile(dependencies);

    await press('Export my data first');

    expect(dependencies.fileTransfer.sharedFiles[0].text).toContain('Old title');
  });

  test('offers no export when there is no current data', async () => {
    await pickFile(await renderSettings({}));

    expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
    expect(screen.queryByText('Export my data first')).toBeNull();
  });

  test('announces why a file is rejected', async () => {
    const dependencies = await renderSettings();

    await pickFile(dependencies, '');

    expect(dependencies.screenReader.announcedMessages).toEqual([
      'That file cannot be restored\nIt is empty.\nNothing on this phone has changed.',
    ]);
  });

  test('accepts another file after a rejected one', async () => {
    const dependencies = await renderSettings();
    await pickFile(dependencies, '');
    dependencies.fileTransfer.fileToPick = { text: NEW_FILE_TEXT };

    await press('Choose another file');

    expect(screen.getByText('Restore this file?')).toBeOnTheScreen();
  });

  test('can be retried after a failed write', async () => {
    const dependencies = await renderSettings();
    await pickFile(dependencies);
    jest.spyOn(dependencies.userDatabase, 'runTransaction').mockRejectedValueOnce(new Error('EIO'));

    await press('Replace everything');
    expect(screen.getByText(/^It could not be restored/)).toBeOnTheScreen();
    await press('Replace everything');

    expect(screen.getByText('Everything is restored')).toBeOnTheScreen();
  });

  test('delays a due prompt until the sheet closes', async () => {
    const dependencies = await renderSettings();
    await pickFile(dependencies);

    await runAndSettle(() => dependencies.clock.setLocalTime('2027-01-08T07:00'));
    expect(screen.queryByText('Read and affirm')).toBeNull();
    await press('Cancel');

    expect(screen.getByText('Read and affirm')).toBeOnTheScreen();
  });

  test('continues from Welcome through the permissions to the restored data', async () => {
    await pickFile(await renderApp(createTestDependencies()));

    await press('Restore');
    await press('Done');
    await press('Continue');

    expect(await readTabs()).toMatchObject({ Home: ['New title'], Settings: ['Italian'] });
  });
});

describe('recovery', () => {
  /** Launches the app on a database that fails to open until the returned spy is restored. */
  async function renderRecovery() {
    const dependencies = await createSeededDependencies(OLD_DATA);
    await dependencies.userDatabase.close();
    const openSpy = jest
      .spyOn(dependencies.databaseStorage, 'openUserDatabase')
      .mockRejectedValue(new Error('SQLITE_CANTOPEN'));
    await renderApp(dependencies);
    return { dependencies, openSpy };
  }

  test('reports a retry that fails', async () => {
    await renderRecovery();

    await press('Try again');

    expect(screen.getByText(/^They still could not be opened/)).toBeVisible();
  });

  test('opens Home with the existing data after a successful retry', async () => {
    const { openSpy } = await renderRecovery();
    openSpy.mockRestore();

    await press('Try again');

    expect(screen.getByRole('heading', { name: 'Old title' })).toBeVisible();
  });

  test('stays open and explains a failed restore', async () => {
    const { dependencies } = await renderRecovery();
    await pickFile(dependencies);
    jest
      .spyOn(dependencies.databaseStorage, 'openReplacementDatabase')
      .mockRejectedValue(new Error('ENOSPC'));

    await press('Restore');

    expect(screen.getByText(/^It could not be restored/)).toBeOnTheScreen();
  });

  test('opens Home with the data of a restored file', async () => {
    const { dependencies, openSpy } = await renderRecovery();
    await pickFile(dependencies);
    openSpy.mockRestore();

    await press('Restore');

    expect(screen.getByRole('heading', { name: 'New title' })).toBeVisible();
  });
});

import { screen } from '@testing-library/react-native';

import {
  advanceTimers,
  createSeededDependencies,
  press,
  renderApp,
  runAndSettle,
  setAppState,
} from '../../../test/render-app';

const EVENING_SCHEDULE = { hour: 22, textRef: { kind: 'library', id: 'PSA-4-8' } };

test('shows the time and the text of the next prompt', async () => {
  await renderApp(await createSeededDependencies({ schedules: [EVENING_SCHEDULE] }));

  expect(screen.getByText('Next · tonight at 10:00 PM')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Psalm 4:8' })).toBeVisible();
});

test('shows the current favourite when there is no schedule', async () => {
  const favourites = [{ textRef: { kind: 'library', id: 'JHN-3-16' } }];

  await renderApp(await createSeededDependencies({ favourites }));

  expect(screen.getByRole('heading', { name: 'John 3:16' })).toBeVisible();
});

test('hides the splash screen once it has loaded', async () => {
  const { appWindow } = await renderApp(await createSeededDependencies());

  await advanceTimers(100);

  expect(appWindow.isSplashScreenVisible).toBe(false);
});

test('creates morning, noon and night from the empty state', async () => {
  await renderApp(await createSeededDependencies());

  await press('Start with morning, noon and night');

  expect(screen.getAllByText(/^Every day · (Morning|Midday|Night) verses$/)).toHaveLength(3);
});

test('cancels the triggers of a schedule that is switched off', async () => {
  const dependencies = await createSeededDependencies({ schedules: [EVENING_SCHEDULE] });
  await renderApp(dependencies);

  await press('Remind me at 10:00 PM', 'switch');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(dependencies.notificationScheduler.pendingTriggers).toEqual([]);
});

describe('with every schedule disabled', () => {
  async function renderDisabledHome() {
    await renderApp(await createSeededDependencies({ schedules: [{ enabled: false }] }));
  }

  test('labels the schedule as off', async () => {
    await renderDisabledHome();

    expect(screen.getByText('Off · Psalm 118:24')).toBeVisible();
  });

  test('offers no pause', async () => {
    await renderDisabledHome();

    expect(screen.queryByText('Pause reminders')).not.toBeOnTheScreen();
  });
});

describe('during a pause', () => {
  async function renderPausedHome() {
    await renderApp(await createSeededDependencies({ schedules: [EVENING_SCHEDULE] }));
    await press('Pause reminders');
    await press('Until tomorrow');
  }

  test('says when the pause ends', async () => {
    await renderPausedHome();

    expect(screen.getByText('None will come until tomorrow.')).toBeVisible();
  });

  test('labels an enabled schedule as paused', async () => {
    await renderPausedHome();

    expect(screen.getByText('Paused · Psalm 4:8')).toBeVisible();
  });

  test('removes the banner when reminders are resumed', async () => {
    await renderPausedHome();

    await press('Resume reminders');

    expect(screen.queryByText('Reminders are paused')).not.toBeOnTheScreen();
  });
});

test('replaces a screen that throws with one that offers a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { queryClient } = await renderApp(await createSeededDependencies());

  await runAndSettle(() => queryClient.setQueryData(['user', 'schedules'], [null]));
  await press('Try again');

  expect(screen.getByText('No prayer times yet')).toBeVisible();
});

describe('with notifications denied', () => {
  async function renderDeniedHome() {
    const dependencies = await createSeededDependencies();
    dependencies.notificationScheduler.permissions.notifications = 'denied';
    return renderApp(dependencies);
  }

  test('opens the system settings from the banner', async () => {
    const { notificationScheduler } = await renderDeniedHome();

    await press('Open settings');

    expect(notificationScheduler.openedSettings).toEqual(['notifications']);
  });

  test('removes the banner when the user returns with the permission granted', async () => {
    const { notificationScheduler } = await renderDeniedHome();

    notificationScheduler.permissions.notifications = 'granted';
    await setAppState('active');

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});

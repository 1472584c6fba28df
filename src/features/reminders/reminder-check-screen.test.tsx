import { screen } from '@testing-library/react-native';

import { createSeededDependencies, press, renderApp } from '../../../test/render-app';

async function renderReminderCheck(permissions = {}) {
  const dependencies = await createSeededDependencies();
  Object.assign(dependencies.notificationScheduler.permissions, permissions);
  await renderApp(dependencies, '/reminders');
  return dependencies.notificationScheduler;
}

test.each([
  ['channel', 'Turn alerts on'],
  ['battery', 'Open battery settings'],
])('opens the system page for a denied %s', async (permission, label) => {
  const notificationScheduler = await renderReminderCheck({ [permission]: 'denied' });

  await press(label);

  expect(notificationScheduler.openedSettings).toEqual([permission]);
});

test('omits a permission that the phone does not have', async () => {
  await renderReminderCheck({ fullScreen: 'notApplicable' });

  expect(screen.getByText('Everything is set')).toBeVisible();
  expect(screen.queryByText('Full screen')).not.toBeOnTheScreen();
});

test('schedules a test reminder', async () => {
  const notificationScheduler = await renderReminderCheck();

  await press('Send a test reminder');

  expect(notificationScheduler.pendingTriggers).toHaveLength(1);
});

test('announces a scheduled test reminder', async () => {
  const { screenReader } = await renderApp(await createSeededDependencies(), '/reminders');

  await press('Send a test reminder');

  expect(screenReader.announcedMessages).toEqual([
    'It is on its way, and should arrive in a few seconds.',
  ]);
});

test('reports a test reminder that the system rejects', async () => {
  const notificationScheduler = await renderReminderCheck();
  notificationScheduler.shouldRejectTrigger = () => true;

  await press('Send a test reminder');

  expect(screen.getByText(/did not accept the test reminder/)).toBeVisible();
});

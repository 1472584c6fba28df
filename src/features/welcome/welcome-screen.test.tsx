import { screen } from '@testing-library/react-native';

import { press, renderApp, runAndSettle } from '../../../test/render-app';
import { createTestDependencies } from '../../../test/test-dependencies';
import { getSettings } from '../../services/settings';

const ALL_DENIED = { notifications: 'denied', exactAlarms: 'denied', fullScreen: 'denied' };

async function openPermissionsStep(permissions) {
  const dependencies = createTestDependencies();
  Object.assign(dependencies.notificationScheduler.permissions, permissions);
  await renderApp(dependencies);
  await press('Begin');
  return dependencies;
}

test('reaches Home when every permission is skipped', async () => {
  await openPermissionsStep(ALL_DENIED);

  await press('Skip for now');

  expect(screen.getByText('No prayer times yet')).toBeVisible();
});

test.each([
  ['Allow notifications', 'notifications'],
  ['Allow exact times', 'exactAlarms'],
  ['Allow full screen', 'fullScreen'],
])('"%s" requests %s', async (label, permission) => {
  const { notificationScheduler } = await openPermissionsStep(ALL_DENIED);

  await press(label);

  expect(notificationScheduler.openedSettings).toEqual([permission]);
});

test('returns to the introduction on the back button', async () => {
  const { backButton } = await openPermissionsStep({});

  await runAndSettle(() => backButton.emitPress());

  expect(screen.getByRole('button', { name: 'Begin' })).toBeVisible();
});

test('does not request the microphone', async () => {
  const { speechRecognizer } = await openPermissionsStep({});

  await press('Continue');

  expect(speechRecognizer.permissionRequestCount).toBe(0);
});

test.each([
  [{ fullScreen: 'granted' }, /the verse fills your locked screen/],
  [{ fullScreen: 'notApplicable' }, /a notification arrives\. Tap it/],
  [{ exactAlarms: 'denied' }, /It may come late/],
  [{ notifications: 'denied' }, /this phone stays quiet/],
])('says what a phone with %j does at a prayer time', async (permissions, expectedText) => {
  await openPermissionsStep(permissions);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('takes the language of the phone', async () => {
  const dependencies = await openPermissionsStep({});
  dependencies.localization.preferences.locale = 'en-GB';

  await press('Continue');

  expect((await getSettings(dependencies)).locale).toBe('en-GB');
});

import type { ScreenState } from '../support/screen-state';

const SUNRISE_DURATION_MS = 2400;

function createPermissionsState(name: string, change): ScreenState {
  return {
    name,
    open: async (app) => {
      await app.install();
      await app.changeDevice(change);
      await app.press('Begin');
      await app.waitForText(/^Notifications$/);
      await app.page.waitForTimeout(SUNRISE_DURATION_MS);
    },
  };
}

export const WELCOME_STATES: ScreenState[] = [
  {
    name: 'welcome-introduction',
    open: async (app) => {
      await app.install();
      await app.page.waitForTimeout(SUNRISE_DURATION_MS);
    },
  },
  createPermissionsState('welcome-android-denied', ({ notificationScheduler: { permissions } }) => {
    permissions.notifications = permissions.exactAlarms = permissions.fullScreen = 'denied';
  }),
  createPermissionsState('welcome-android-granted', () => {}),
  createPermissionsState('welcome-ios-denied', ({ notificationScheduler: { permissions } }) => {
    permissions.notifications = 'denied';
    permissions.exactAlarms = permissions.fullScreen = 'notApplicable';
  }),
];

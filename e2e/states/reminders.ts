import type { ScreenState } from '../support/screen-state';

export const REMINDER_STATES: ScreenState[] = [
  {
    name: 'reminders-test-sent',
    open: async (app) => {
      await app.start({ path: '/reminders' });
      await app.press('Send a test reminder');
      await app.waitForText('It is on its way');
    },
  },
  {
    name: 'reminders-denied',
    open: async (app) => {
      await app.start({ path: '/reminders' });
      await app.changeDevice(({ notificationScheduler: { permissions } }) => {
        for (const name of Object.keys(permissions)) permissions[name] = 'denied';
      });
      await app.waitForText('Allow exact times');
    },
  },
];

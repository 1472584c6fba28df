import type { AppDriver } from '../support/app-driver';
import type { ScreenState } from '../support/screen-state';

const SCHEDULES = [
  { hour: 7 },
  {
    hour: 12,
    minute: 30,
    weekdays: [1, 2, 3, 4, 5],
    textRef: { kind: 'library', id: 'PSA-46-10' },
  },
  { hour: 18, weekdays: [5], textRef: { kind: 'rotate', id: null, collectionTag: 'evening' } },
  { hour: 22, name: 'Compline', textRef: { kind: 'library', id: 'PSA-4-8' } },
  { hour: 23, weekdays: [7], enabled: false, textRef: { kind: 'rotate', id: null } },
];

async function reloadHome(app: AppDriver, behaviour: 'reject' | 'hang') {
  await app.start();
  await app.interceptSql(/FROM schedules/, behaviour);
  await app.page.evaluate(() => {
    void window.preview.dependencies.queryClient.resetQueries({ queryKey: ['user', 'schedules'] });
  });
}

export const HOME_STATES: ScreenState[] = [
  { name: 'home-empty', open: (app) => app.start() },
  ...Object.entries({ dawn: '06:00', day: '11:00', dusk: '17:00', night: '21:00' }).map(
    ([phase, time]) => ({
      name: `home-${phase}`,
      open: (app) => app.start({ time: `2027-01-08T${time}`, schedules: SCHEDULES }),
    }),
  ),
  {
    name: 'home-longest',
    open: (app) =>
      app.start({
        customPrayers: [
          {
            title:
              'For everyone who is waiting tonight for news that they are too frightened to ask',
            body: 'Lord, stay close to all who wait and watch. '.repeat(90),
          },
        ],
        schedules: [
          {
            name: 'Before the house wakes and the sun is up',
            weekdays: [1, 2, 3, 5, 6, 7],
            textRef: { kind: 'custom', id: 'prayer-1' },
          },
          { hour: 9, textRef: { kind: 'library', id: 'XYZ-1-1' } },
        ],
      }),
  },
  {
    name: 'home-disabled-schedule',
    open: (app) => app.start({ schedules: [{ ...SCHEDULES[0], enabled: false }, SCHEDULES[1]] }),
  },
  {
    name: 'home-notifications-denied',
    open: async (app) => {
      await app.start({ schedules: SCHEDULES });
      await app.changeDevice(({ notificationScheduler }) => {
        notificationScheduler.permissions.notifications = 'denied';
      });
      await app.waitForText('Notifications are off');
    },
  },
  {
    name: 'home-trigger-failure',
    open: async (app) => {
      await app.start();
      await app.changeDevice(({ notificationScheduler }) => {
        notificationScheduler.shouldRejectTrigger = () => true;
      });
      await app.press('Start with morning, noon and night');
      await app.waitForText('A reminder could not be set');
    },
  },
  {
    name: 'home-pause-sheet',
    open: async (app) => {
      await app.start({ schedules: [{}] });
      await app.press('Pause reminders');
    },
  },
  {
    name: 'home-paused',
    open: async (app) => {
      await app.start({ schedules: SCHEDULES.slice(0, 2) });
      await app.press('Pause reminders');
      await app.press('For a week');
      await app.waitForText('Reminders are paused');
    },
  },
  {
    name: 'home-save-failure',
    open: async (app) => {
      await app.start({ schedules: SCHEDULES });
      await app.interceptSql(/UPDATE schedules/, 'reject');
      await app.press('Remind me at 7:00 AM', 'switch');
      await app.waitForText('That could not be saved');
    },
  },
  { name: 'home-loading', open: (app) => reloadHome(app, 'hang') },
  { name: 'home-load-failure', open: (app) => reloadHome(app, 'reject') },
  {
    name: 'home-unexpected-error',
    open: async (app) => {
      await app.start();
      await app.page.evaluate(() => {
        window.preview.dependencies.queryClient.setQueryData(['user', 'schedules'], [null]);
      });
      await app.waitForText('Something went wrong');
    },
  },
];

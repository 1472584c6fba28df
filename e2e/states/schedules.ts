import type { AppDriver } from '../support/app-driver';
import type { ScreenState } from '../support/screen-state';

async function openStoredSchedule(app: AppDriver) {
  await app.start({
    schedules: [{ hour: 18, name: 'Vespers', weekdays: [1] }, { hour: 7 }],
    path: '/schedule/schedule-1',
  });
  await app.getControl('What to pray, Psalm 118:24').waitFor();
}

export const SCHEDULE_STATES: ScreenState[] = [
  { name: 'schedule-new', open: (app) => app.start({ path: '/schedule/new' }) },
  { name: 'schedule-edit', open: openStoredSchedule },
  {
    name: 'schedule-duplicate-time',
    open: async (app) => {
      await openStoredSchedule(app);
      await app.press('Time, 6:00 PM');
      await app.page.getByLabel('Time of day').fill('07:00');
      await app.press('Save');
      await app.waitForText('You already have a prayer time then');
    },
  },
  {
    name: 'schedule-no-weekday',
    open: async (app) => {
      await openStoredSchedule(app);
      await app.press('Monday', 'checkbox');
      await app.press('Save');
      await app.waitForText('Choose at least one day');
    },
  },
  {
    name: 'schedule-long-name',
    open: async (app) => {
      await openStoredSchedule(app);
      await app.getControl('Name (optional)', 'textbox').fill('Evening prayer '.repeat(3));
      await app.press('Save');
      await app.waitForText('Keep the name to');
      await app.getControl('Delete this time').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'schedule-limit',
    open: async (app) => {
      const schedules = Array.from({ length: 24 }, (_, hour) => ({ hour, minute: 30 }));
      await app.start({ schedules, path: '/schedule/new' });
      await app.press('Save');
      await app.waitForText('up to 24 prayer times');
    },
  },
  {
    name: 'schedule-delete-sheet',
    open: async (app) => {
      await openStoredSchedule(app);
      await app.press('Delete this time');
    },
  },
  {
    name: 'schedule-discard-sheet',
    open: async (app) => {
      await openStoredSchedule(app);
      await app.press('Sunday', 'checkbox');
      await app.press('Cancel');
      await app.waitForText('Discard your changes?');
    },
  },
];

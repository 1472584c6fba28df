import { fireEvent, screen } from '@testing-library/react-native';

import {
  createSeededDependencies,
  press,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../test/render-app';
import { listSchedules } from '../../database/schedule-repository';

async function pickTime(hour, minute) {
  await press(/^Time, /);
  await runAndSettle(() =>
    fireEvent(screen.getByTestId('time-picker'), 'change', { hour, minute }),
  );
}

test('saves every field of a new schedule', async () => {
  const dependencies = await renderApp(await createSeededDependencies(), '/schedule/new');

  await pickTime(6, 45);
  await press('Saturday', 'checkbox');
  await press(/^Soft bell/, 'switch');
  await typeText('Name (optional)', ' Lauds ');
  await press('Save');

  expect(await listSchedules(dependencies.userDatabase)).toMatchObject([
    { name: 'Lauds', hour: 6, minute: 45, weekdays: [1, 2, 3, 4, 5, 7], sound: 'silent' },
  ]);
});

test('returns to Home, which lists the saved schedule', async () => {
  await renderApp(await createSeededDependencies(), '/schedule/new');

  await pickTime(21, 5);
  await press('Save');

  expect(screen.getByRole('button', { name: '9:05 PM, Every day, Psalm 118:24' })).toBeVisible();
});

test('ignores Save while the previous save is running', async () => {
  const { userDatabase } = await renderApp(await createSeededDependencies(), '/schedule/new');
  const transactionSpy = jest
    .spyOn(userDatabase, 'runTransaction')
    .mockReturnValue(new Promise(() => {}));

  await press('Save');
  await press('Save');

  expect(transactionSpy).toHaveBeenCalledTimes(1);
});

test('rejects a schedule without a weekday', async () => {
  const dependencies = await createSeededDependencies({ schedules: [{ weekdays: [1] }] });
  await renderApp(dependencies, '/schedule/schedule-1');

  await press('Monday', 'checkbox');
  await press('Save');

  expect(screen.getByText('Choose at least one day.')).toBeVisible();
  expect(await listSchedules(dependencies.userDatabase)).toMatchObject([{ weekdays: [1] }]);
});

test('clears the weekday message when a day is chosen', async () => {
  const dependencies = await createSeededDependencies({ schedules: [{ weekdays: [1] }] });
  await renderApp(dependencies, '/schedule/schedule-1');
  await press('Monday', 'checkbox');
  await press('Save');

  await press('Tuesday', 'checkbox');

  expect(screen.queryByText('Choose at least one day.')).toBeNull();
});

test('rejects a name of 41 characters', async () => {
  await renderApp(await createSeededDependencies(), '/schedule/new');

  await typeText('Name (optional)', 'a'.repeat(41));
  await press('Save');

  expect(screen.getByText('Keep the name to 40 characters.')).toBeVisible();
  expect(screen.getByText('Not saved yet. Check the name.')).toBeVisible();
});

test('rejects a time that another schedule has', async () => {
  await renderApp(await createSeededDependencies({ schedules: [{ hour: 7 }] }), '/schedule/new');

  await pickTime(7, 0);
  await press('Save');

  expect(screen.getByText('You already have a prayer time then. Choose another.')).toBeVisible();
});

test('rejects a 25th schedule', async () => {
  const schedules = Array.from({ length: 24 }, (_, hour) => ({ hour, minute: 30 }));
  await renderApp(await createSeededDependencies({ schedules }), '/schedule/new');

  await press('Save');

  expect(screen.getByText(/You can keep up to 24 prayer times/)).toBeVisible();
});

test('keeps the changes for a retry after a failed save', async () => {
  const dependencies = await renderApp(await createSeededDependencies(), '/schedule/new');
  await typeText('Name (optional)', 'Lauds');
  jest.spyOn(dependencies.userDatabase, 'runTransaction').mockRejectedValueOnce(new Error('full'));

  await press('Save');
  expect(screen.getByText(/This could not be saved/)).toBeVisible();
  await press('Save');

  expect(await listSchedules(dependencies.userDatabase)).toMatchObject([{ name: 'Lauds' }]);
});

test('asks before it discards a change', async () => {
  await renderApp(await createSeededDependencies(), '/schedule/new');
  await press('Sunday', 'checkbox');

  await press('Cancel');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await press('Discard');

  expect(screen.getByText('No prayer times yet')).toBeVisible();
});

test('deletes a schedule and its triggers after a confirmation', async () => {
  const dependencies = await createSeededDependencies({ schedules: [{}] });
  await renderApp(dependencies, '/schedule/schedule-1');

  await press('Delete this time');
  await press('Delete');

  expect(screen.getByText('No prayer times yet')).toBeVisible();
  expect(dependencies.notificationScheduler.pendingTriggers).toEqual([]);
});

test('follows the 24-hour setting of the phone', async () => {
  const dependencies = await createSeededDependencies({ schedules: [{ hour: 18 }] });
  dependencies.localization.preferences.uses24HourClock = true;

  await renderApp(dependencies, '/schedule/schedule-1');

  expect(screen.getByRole('button', { name: 'Time, 18:00' })).toBeVisible();
});

test('starts the week on the first weekday of the phone', async () => {
  const dependencies = await createSeededDependencies();
  dependencies.localization.preferences.firstWeekday = 6;

  await renderApp(dependencies, '/schedule/new');

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Saturday');
});

import {
  createSeededDependencies,
  press,
  renderApp,
  runAndSettle,
  setAppState,
} from '../../../test/render-app';
import { chooseBackupDirectory } from '../../services/backup/automatic-backup';

function getNextTriggerTime({ notificationScheduler }) {
  return new Date(notificationScheduler.pendingTriggers[0].timestamp).toISOString();
}

test('moves the triggers when the zone changes while the app is open', async () => {
  const dependencies = await createSeededDependencies({ schedules: [{ hour: 7 }] });
  dependencies.clock.setLocalTime('2027-01-08T22:00', 'Europe/Berlin');
  await renderApp(dependencies);

  await runAndSettle(() => dependencies.clock.setLocalTime('2027-01-08T21:01', 'Europe/London'));

  expect(getNextTriggerTime(dependencies)).toBe('2027-01-09T07:00:00.000Z');
});

test('creates lost triggers again on a return to the foreground', async () => {
  const dependencies = await renderApp(
    await createSeededDependencies({ schedules: [{ hour: 7 }] }),
  );
  dependencies.notificationScheduler.pendingTriggers = [];

  await setAppState('active');

  expect(dependencies.notificationScheduler.pendingTriggers).toHaveLength(60);
});

test('backs up a change made within the hour once the hour has passed', async () => {
  const dependencies = await createSeededDependencies();
  await chooseBackupDirectory(dependencies);
  await renderApp(dependencies);
  const readLastBackup = () => JSON.parse([...dependencies.backupStorage.files.values()].at(-1));

  await press('Start with morning, noon and night');
  expect(readLastBackup().schedules).toHaveLength(0);
  await runAndSettle(() => dependencies.clock.advanceTime({ hours: 1 }));

  expect(readLastBackup().schedules).toHaveLength(3);
});

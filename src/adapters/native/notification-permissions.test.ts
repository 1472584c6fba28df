import { FakeNotificationSystem } from '../../../test/fakes/fake-notification-system';
import { startNotifeeRuntime } from '../../../test/notifee-runtime';

function startPhone(platform, androidApiLevel) {
  const system = new FakeNotificationSystem(platform, Date.now, androidApiLevel);
  return { system, ...startNotifeeRuntime(system) };
}

test.each([
  ['notifications', { authorization: 'denied' }],
  ['channel', { blockedChannelIds: new Set(['prayer-times-silent']) }],
  ['exactAlarms', { canScheduleExactAlarms: false }],
  ['fullScreen', { canUseFullScreenIntent: false }],
  ['battery', { isBatteryOptimized: true }],
])('Android reports %s as denied independently of the others', async (permission, settings) => {
  const { system, scheduler } = startPhone('android');
  Object.assign(system, settings);

  const entries = Object.entries(await scheduler.getPermissions());

  expect(entries.filter(([, status]) => status !== 'granted')).toEqual([[permission, 'denied']]);
});

test('iOS has only the notifications permission', async () => {
  expect(await startPhone('ios').scheduler.getPermissions()).toEqual({
    notifications: 'granted',
    channel: 'notApplicable',
    exactAlarms: 'notApplicable',
    fullScreen: 'notApplicable',
    battery: 'notApplicable',
  });
});

test.each([
  ['notifications', 35, 'notifications'],
  ['channel', 35, 'prayer-times-silent'],
  ['battery', 35, 'battery'],
  ['exactAlarms', 31, 'alarms'],
  ['exactAlarms', 30, 'notifications'],
  ['fullScreen', 34, 'fullScreen package:app.verseprayer'],
  ['fullScreen', 33, 'notifications'],
])('%s on Android API level %i opens the page "%s"', async (permission, apiLevel, page) => {
  const { system, scheduler, nativeModule } = startPhone('android', apiLevel);
  system.blockedChannelIds.add('prayer-times-silent');

  await scheduler.openPermissionSettings(permission);

  expect(nativeModule.openedPages).toEqual([page]);
});

test("iOS opens the app's page after a denial", async () => {
  const { system, scheduler, nativeModule } = startPhone('ios');
  system.authorization = 'denied';

  await scheduler.openPermissionSettings('notifications');

  expect(nativeModule.openedPages).toEqual(['app']);
});

test('a permission that was never requested gets the dialog instead of a page', async () => {
  const { system, scheduler, nativeModule } = startPhone('ios');
  system.authorization = 'undetermined';

  await scheduler.openPermissionSettings('notifications');

  expect(system.authorization).toBe('granted');
  expect(nativeModule.openedPages).toEqual([]);
});

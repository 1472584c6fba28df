import { FakeNotificationSystem } from '../../../test/fakes/fake-notification-system';
import { NATIVE_EVENTS, startNotifeeRuntime } from '../../../test/notifee-runtime';

describe.each([
  ['android', 'active'],
  ['android', 'background'],
  ['ios', 'active'],
  ['ios', 'background'],
])('on %s in the %s state', (platform, appState) => {
  test.each([
    ['delivered', ['delivered']],
    ['press', ['pressed']],
    ['snoozePress', ['snoozePressed']],
    ['appUnblocked', ['permissionChanged']],
    ['triggerCreated', []],
  ])('the native event %s is reported as %j', (eventName, expectedEvents) => {
    const runtime = startNotifeeRuntime(new FakeNotificationSystem(platform, Date.now));
    const events = [];
    runtime.registerNotificationHandler(async (event) => events.push(event));

    runtime.emitEvent(NATIVE_EVENTS[eventName], appState);

    expect(events).toEqual(expectedEvents);
  });
});

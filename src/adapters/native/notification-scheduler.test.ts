import { FakeNotificationSystem } from '../../../test/fakes/fake-notification-system';
import { startNotifeeRuntime } from '../../../test/notifee-runtime';

const CURRENT_TIME = Date.parse('2027-01-08T06:00Z');
const TRIGGER = {
  id: 'prompt',
  timestamp: Date.parse('2027-01-08T07:00Z'),
  title: 'Mum & Dad <3',
  body: '<b>Lauds</b>',
  sound: 'bell',
};

async function createNativeRequest(platform, overrides = {}) {
  const system = new FakeNotificationSystem(platform, () => CURRENT_TIME);
  const { scheduler, nativeModule } = startNotifeeRuntime(system);
  await scheduler.createTrigger({ ...TRIGGER, ...overrides });

  const [{ notification, trigger }] = system.pendingRequests.values();
  return { notification, trigger, scheduler, system, nativeModule };
}

describe('on Android', () => {
  test('a trigger is a one-time exact alarm that is allowed while idle', async () => {
    const { trigger } = await createNativeRequest('android');

    expect(trigger).toEqual({
      type: 0,
      timestamp: TRIGGER.timestamp,
      repeatFrequency: -1,
      alarmManager: { type: 3 },
    });
  });

  test.each([
    ['bell', 'bell'],
    ['silent', undefined],
  ])('the %s channel has high importance and the sound %s', async (sound, resourceName) => {
    const { notification, system } = await createNativeRequest('android', { sound });

    const channel = system.channels.get(notification.android.channelId);

    expect([channel.importance, channel.sound]).toEqual([4, resourceName]);
  });

  test('the full-screen intent opens PromptActivity and a press opens the main activity', async () => {
    const { notification } = await createNativeRequest('android');

    expect(notification.android).toMatchObject({
      fullScreenAction: { launchActivity: 'app.verseprayer.PromptActivity' },
      pressAction: { launchActivity: 'default' },
    });
  });

  test('the snooze action launches no activity', async () => {
    const { notification } = await createNativeRequest('android');

    expect(notification.android.actions).toEqual([
      { title: 'In 15 minutes', pressAction: { id: 'snooze' } },
    ]);
  });

  test('the test reminder has neither a full-screen intent nor an action', async () => {
    const { notification } = await createNativeRequest('android', { id: 'test-reminder' });

    expect(notification.android).not.toHaveProperty('fullScreenAction');
    expect(notification.android).not.toHaveProperty('actions');
  });

  test('the title and the body are escaped as HTML', async () => {
    const { notification } = await createNativeRequest('android');

    expect(notification).toMatchObject({
      title: 'Mum &amp; Dad &lt;3',
      body: '&lt;b&gt;Lauds&lt;/b&gt;',
    });
  });
});

describe('on iOS', () => {
  test('a notification is time-sensitive', async () => {
    const { notification } = await createNativeRequest('ios');

    expect(notification.ios.interruptionLevel).toBe('timeSensitive');
  });

  test.each([
    ['bell', 'bell.wav'],
    ['silent', undefined],
  ])('a %s notification has the sound %s', async (sound, fileName) => {
    const { notification } = await createNativeRequest('ios', { sound });

    expect(notification.ios.sound).toBe(fileName);
  });

  test("a prompt's category has the snooze action", async () => {
    const { notification, nativeModule } = await createNativeRequest('ios');

    expect(nativeModule.categories).toMatchObject([
      {
        id: notification.ios.categoryId,
        actions: [{ id: 'snooze', title: 'In 15 minutes', foreground: false }],
      },
    ]);
  });

  test('the title and the body are not escaped', async () => {
    const { notification } = await createNativeRequest('ios');

    expect(notification).toMatchObject({ title: 'Mum & Dad <3', body: '<b>Lauds</b>' });
  });
});

describe.each(['android', 'ios'])('on %s', (platform) => {
  /** Returns a scheduler for which the id `prompt` is both pending and displayed. */
  async function createPopulatedScheduler() {
    const { scheduler, system, notification, trigger } = await createNativeRequest(platform);
    system.displayedRequests.set(notification.id, { notification, trigger });
    return scheduler;
  }

  async function countNotifications(scheduler) {
    return {
      pending: (await scheduler.listTriggers()).length,
      displayed: (await scheduler.listDisplayedIds()).length,
    };
  }

  test('a trigger is listed as it was created', async () => {
    const { scheduler } = await createNativeRequest(platform, { sound: 'silent' });

    expect(await scheduler.listTriggers()).toEqual([{ ...TRIGGER, sound: 'silent' }]);
  });

  test('a timestamp that is not in the future is rejected', async () => {
    const result = createNativeRequest(platform, { timestamp: CURRENT_TIME });

    await expect(result).rejects.toThrow('must be in the future');
  });

  test.each([
    ['cancelTriggers', ['prompt'], { pending: 0, displayed: 1 }],
    ['cancelTriggers', [], { pending: 1, displayed: 1 }],
    ['cancelDisplayedNotifications', ['prompt'], { pending: 1, displayed: 0 }],
    ['cancelDisplayedNotifications', [], { pending: 1, displayed: 1 }],
    ['cancelAllNotifications', undefined, { pending: 0, displayed: 0 }],
  ])('%s(%j) leaves %j', async (methodName, ids, expectedCounts) => {
    const scheduler = await createPopulatedScheduler();

    await scheduler[methodName](ids);

    expect(await countNotifications(scheduler)).toEqual(expectedCounts);
  });
});

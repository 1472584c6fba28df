import { buildSync } from 'esbuild';
import type { Event } from 'react-native-notify-kit';

import { FakeNotifeeModule } from './fakes/fake-notifee-module';
import type { FakeNotificationSystem } from './fakes/fake-notification-system';

type NativeAdapters = typeof import('../src/adapters/native/notification-scheduler') &
  typeof import('../src/adapters/native/notification-events');
type Listener = (event: Event) => unknown;

/** The values of notify-kit's `EventType`, as its native code sends them. */
export const NATIVE_EVENTS = {
  press: { type: 1, detail: { pressAction: { id: 'default' } } },
  snoozePress: { type: 2, detail: { pressAction: { id: 'snooze' } } },
  delivered: { type: 3, detail: {} },
  appUnblocked: { type: 4, detail: { blocked: false } },
  triggerCreated: { type: 7, detail: {} },
} satisfies Record<string, Event>;

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

const { outputFiles } = buildSync({
  stdin: {
    contents: `export * from './notification-scheduler'; export * from './notification-events';`,
    resolveDir: `${__dirname}/../src/adapters/native`,
  },
  bundle: true,
  format: 'cjs',
  external: ['react-native', 'expo-intent-launcher'],
  write: false,
});
const evaluateBundle = new Function('module', 'require', 'Date', '__DEV__', outputFiles[0]!.text);

function createEmitter() {
  const listeners = new Map<string, Listener>();
  return {
    addListener: (eventName: string, listener: Listener) => listeners.set(eventName, listener),
    emit: (eventName: string, event: Event) => listeners.get(eventName)?.(event),
  };
}

/**
 * Evaluates the real adapter and notify-kit's real JavaScript, as a new process on `system` would.
 * notify-kit reads the platform at import and the time from `Date`, so both are injected.
 */
export function startNotifeeRuntime(system: FakeNotificationSystem) {
  const nativeModule = new FakeNotifeeModule(system);
  const nativeEmitter = createEmitter();
  const headlessTasks = new Map<string, () => Listener>();

  const externalModules: Record<string, unknown> = {
    'react-native': {
      Platform: { OS: system.platform, Version: system.androidApiLevel },
      TurboModuleRegistry: { getEnforcing: () => nativeModule },
      AppRegistry: { registerHeadlessTask: headlessTasks.set.bind(headlessTasks) },
      NativeEventEmitter: class {
        addListener = nativeEmitter.addListener;
      },
      Linking: { openSettings: async () => nativeModule.openedPages.push('app') },
    },
    'react-native/Libraries/vendor/emitter/EventEmitter': createEmitter,
    'expo-intent-launcher': {
      ActivityAction: { MANAGE_APP_USE_FULL_SCREEN_INTENT: 'fullScreen' },
      startActivityAsync: async (action: string, { data }: { data: string }) =>
        nativeModule.openedPages.push(`${action} ${data}`),
    },
  };
  const bundleModule = { exports: {} as NativeAdapters };
  evaluateBundle(
    bundleModule,
    (name: string) => externalModules[name],
    { now: system.getTime },
    false,
  );

  /** Sends `event` by the route that the platform uses in `appState`. */
  function emitEvent(event: Event, appState: 'active' | 'background'): void {
    if (appState === 'active') nativeEmitter.emit(EVENT_NAME, event);
    else if (system.platform === 'ios') nativeEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event);
    else headlessTasks.get(EVENT_NAME)?.()(event);
  }

  return {
    scheduler: bundleModule.exports.createNotificationScheduler(),
    registerNotificationHandler: bundleModule.exports.registerNotificationHandler,
    nativeModule,
    emitEvent,
  };
}

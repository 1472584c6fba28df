import { AppState, Platform, type NativeEventSubscription } from 'react-native';

const ANDROID_13_API_LEVEL = 33;

/** These versions have no continuous mode, and cannot guarantee on-device recognition. */
export function isAndroid12OrLower(): boolean {
  return Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL;
}

export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}

/** Ignores `inactive`, which a permission dialog or Control Center causes on iOS. */
export function addBackgroundListener(listener: () => void): NativeEventSubscription {
  return AppState.addEventListener('change', (state) => {
    if (state === 'background') listener();
  });
}

/** Rejects if `promise` is still pending after `timeoutMs`. Android's speech services can hang. */
export function awaitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The speech service did not respond within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

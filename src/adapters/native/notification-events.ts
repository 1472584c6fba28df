import notifee, { EventType, type Event } from 'react-native-notify-kit';

import type { NotificationEvent } from '../notification-scheduler';
import { SNOOZE_ACTION } from './notification-content';

function decodeEvent({ type, detail }: Event): NotificationEvent | null {
  switch (type) {
    case EventType.DELIVERED:
      return 'delivered';
    case EventType.PRESS:
      return 'pressed';
    case EventType.ACTION_PRESS:
      return detail.pressAction?.id === SNOOZE_ACTION.id ? 'snoozePressed' : null;
    case EventType.APP_BLOCKED:
    case EventType.CHANNEL_BLOCKED:
      return 'permissionChanged';
    default:
      // Includes TRIGGER_NOTIFICATION_CREATED, which a reconciliation itself causes.
      return null;
  }
}

/** Call once, at the top level of the entry file: a headless start renders no component. */
export function registerNotificationHandler(
  handler: (event: NotificationEvent) => Promise<void>,
): void {
  async function handleNativeEvent(nativeEvent: Event): Promise<void> {
    const event = decodeEvent(nativeEvent);
    if (event !== null) await handler(event);
  }

  notifee.onBackgroundEvent(handleNativeEvent);
  // This also subscribes to the native emitter, without which iOS withholds background events.
  notifee.onForegroundEvent(handleNativeEvent);
}

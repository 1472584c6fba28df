import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type {
  NotificationPermission,
  NotificationPermissions,
} from '../../adapters/notification-scheduler';
import type { NotificationStatus } from '../../services/scheduling/notification-status';

interface PermissionDescription {
  icon: LucideIcon;
  title: string;
  granted: string;
  denied: string;
  actionLabel: string;
}

export const PERMISSION_DESCRIPTIONS: Record<NotificationPermission, PermissionDescription> = {
  notifications: {
    icon: Bell,
    title: 'Notifications',
    granted: 'You are told when it is time to pray.',
    denied: 'To tell you when it is time to pray.',
    actionLabel: 'Allow notifications',
  },
  channel: {
    icon: BellRing,
    title: 'Prayer time alerts',
    granted: 'The bell and silent alerts are on.',
    denied: 'One kind is switched off, so its prayer times do not appear.',
    actionLabel: 'Turn alerts on',
  },
  exactAlarms: {
    icon: AlarmClock,
    title: 'Alarms and reminders',
    granted: 'Reminders come on the minute.',
    denied: 'Without it, a reminder can come as much as an hour late.',
    actionLabel: 'Allow exact times',
  },
  fullScreen: {
    icon: Smartphone,
    title: 'Full screen',
    granted: 'The verse can fill a locked screen.',
    denied: 'To show the verse on a locked screen.',
    actionLabel: 'Allow full screen',
  },
  battery: {
    icon: BatteryMedium,
    title: 'Battery',
    granted: 'Battery saving causes no delay.',
    denied: 'Battery saving is on, which is usually fine. Turn it off here if reminders come late.',
    actionLabel: 'Open battery settings',
  },
};

/** States what this phone will do at a prayer time with its current `permissions`. */
export function describeDelivery(permissions: NotificationPermissions): string {
  if (permissions.notifications === 'denied') {
    return 'This phone will stay quiet at a prayer time. The verse will be waiting when you open the app.';
  }
  const delivery =
    permissions.fullScreen === 'granted'
      ? 'At a prayer time, the verse fills your locked screen. While you are using the phone, it comes as a notification.'
      : 'At a prayer time, a notification arrives. Tap it, and the verse fills the screen.';
  return permissions.exactAlarms === 'denied' ? `${delivery} It may come late.` : delivery;
}

/** Names the most serious problem. Battery optimization is Android's default, and is not one. */
export function summarizeNotificationStatus(status: NotificationStatus): string {
  if (status.notifications === 'denied') return 'Notifications are off';
  if (status.channel === 'denied') return 'Some alerts are off';
  if (status.hasTriggerFailure) return 'Some reminders are not set';
  if (status.exactAlarms === 'denied') return 'Reminders may come late';
  if (status.fullScreen === 'denied') return 'Full screen is off';
  return 'Everything is set';
}

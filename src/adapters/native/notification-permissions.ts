import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import notifee, { AndroidNotificationSetting, AuthorizationStatus } from 'react-native-notify-kit';

import type {
  NotificationPermission,
  NotificationPermissions,
  PermissionStatus,
} from '../notification-scheduler';
import { ANDROID_CHANNELS, ANDROID_PACKAGE } from './notification-content';

/** The first Android API levels that have a settings page for these permissions. */
const EXACT_ALARM_API_LEVEL = 31;
const FULL_SCREEN_API_LEVEL = 34;

function getStatus(isGranted: boolean): PermissionStatus {
  return isGranted ? 'granted' : 'denied';
}

async function findBlockedChannelId(): Promise<string | undefined> {
  for (const { id } of Object.values(ANDROID_CHANNELS)) {
    if (await notifee.isChannelBlocked(id)) return id;
  }
  return undefined;
}

export async function getPermissions(): Promise<NotificationPermissions> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  const notifications = getStatus(authorizationStatus === AuthorizationStatus.AUTHORIZED);

  if (Platform.OS !== 'android') {
    return {
      notifications,
      channel: 'notApplicable',
      exactAlarms: 'notApplicable',
      fullScreen: 'notApplicable',
      battery: 'notApplicable',
    };
  }
  return {
    notifications,
    channel: getStatus((await findBlockedChannelId()) === undefined),
    exactAlarms: getStatus(android.alarm === AndroidNotificationSetting.ENABLED),
    fullScreen: getStatus(android.fullScreenIntent === AndroidNotificationSetting.ENABLED),
    battery: getStatus(!(await notifee.isBatteryOptimizationEnabled())),
  };
}

async function requestPermission(): Promise<void> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
}

async function openAndroidSettings(
  permission: NotificationPermission,
  apiLevel: number,
): Promise<void> {
  if (permission === 'channel') {
    await notifee.openNotificationSettings(await findBlockedChannelId());
  } else if (permission === 'battery') {
    await notifee.openBatteryOptimizationSettings();
  } else if (permission === 'exactAlarms' && apiLevel >= EXACT_ALARM_API_LEVEL) {
    await notifee.openAlarmPermissionSettings();
  } else if (permission === 'fullScreen' && apiLevel >= FULL_SCREEN_API_LEVEL) {
    await startActivityAsync(ActivityAction.MANAGE_APP_USE_FULL_SCREEN_INTENT, {
      data: `package:${ANDROID_PACKAGE}`,
    });
  } else {
    await notifee.openNotificationSettings();
  }
}

export async function openPermissionSettings(permission: NotificationPermission): Promise<void> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  // iOS lists an app's notification switch only after the app has requested the permission.
  if (
    permission === 'notifications' &&
    authorizationStatus === AuthorizationStatus.NOT_DETERMINED
  ) {
    return requestPermission();
  }
  if (Platform.OS === 'android') return openAndroidSettings(permission, Platform.Version);
  return Linking.openSettings();
}

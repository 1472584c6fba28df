import { Platform } from 'react-native';
import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from 'react-native-notify-kit';

import {
  TEST_REMINDER_ID,
  type NotificationTrigger,
} from '../../domain/scheduling/notification-trigger';
import type { ScheduleSound } from '../../domain/scheduling/schedule';
import { MISSED_THRESHOLD_HOURS } from '../../domain/scheduling/session';

export const ANDROID_PACKAGE = 'app.verseprayer';
export const SNOOZE_ACTION = { id: 'snooze', title: 'In 15 minutes' };

const ACCENT_COLOR = '#9A4A2C';
const BELL_RESOURCE_NAME = 'bell';
const DISPLAY_TIMEOUT_MS = MISSED_THRESHOLD_HOURS * 60 * 60 * 1000;

/** Android fixes a channel's sound at creation, so each sound has its own channel. */
export const ANDROID_CHANNELS: Record<ScheduleSound, AndroidChannel> = {
  bell: {
    id: 'prayer-times-bell',
    name: 'Prayer times with a bell',
    importance: AndroidImportance.HIGH,
    sound: BELL_RESOURCE_NAME,
  },
  silent: {
    id: 'prayer-times-silent',
    name: 'Silent prayer times',
    importance: AndroidImportance.HIGH,
  },
};

export const IOS_PROMPT_CATEGORY: IOSNotificationCategory = {
  id: 'prompt',
  actions: [SNOOZE_ACTION],
};

const ANDROID_PROMPT_OPTIONS: NotificationAndroid = {
  // An action without launchActivity runs headlessly.
  actions: [{ title: SNOOZE_ACTION.title, pressAction: { id: SNOOZE_ACTION.id } }],
  fullScreenAction: { id: 'prompt', launchActivity: `${ANDROID_PACKAGE}.PromptActivity` },
};

/** Android parses a title and a body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function createAndroidOptions(sound: ScheduleSound, isPrompt: boolean): NotificationAndroid {
  const channel = ANDROID_CHANNELS[sound];
  return {
    channelId: channel.id,
    category: AndroidCategory.REMINDER,
    smallIcon: 'ic_notification',
    color: ACCENT_COLOR,
    showTimestamp: true,
    onlyAlertOnce: true,
    timeoutAfter: DISPLAY_TIMEOUT_MS,
    pressAction: { id: 'default' },
    // Android 7 has no channels, and reads the next three options instead.
    importance: channel.importance,
    sound: channel.sound,
    defaults: [AndroidDefaults.LIGHTS],
    ...(isPrompt && ANDROID_PROMPT_OPTIONS),
  };
}

function createIosOptions(sound: ScheduleSound, isPrompt: boolean): NotificationIOS {
  return {
    interruptionLevel: 'timeSensitive',
    // In the foreground the Prompt opens by itself, and a banner would cover it.
    foregroundPresentationOptions: { banner: !isPrompt, list: true, sound: true },
    ...(sound === 'bell' && { sound: `${BELL_RESOURCE_NAME}.wav` }),
    ...(isPrompt && { categoryId: IOS_PROMPT_CATEGORY.id }),
  };
}

export function createNotification({ id, title, body, sound }: NotificationTrigger): Notification {
  const isPrompt = id !== TEST_REMINDER_ID;
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // listTriggers reads the unescaped content back from here.
    data: { title, body, sound },
    android: createAndroidOptions(sound, isPrompt),
    ios: createIosOptions(sound, isPrompt),
  };
}

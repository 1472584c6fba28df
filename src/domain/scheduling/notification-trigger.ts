import type { DateTime } from 'luxon';

import { joinLines, type PrayerText } from '../text/prayer-text';
import type { PlannedPrompt } from './notification-plan';
import type { Occurrence } from './occurrences';
import type { ScheduleSound } from './schedule';

export const TEST_REMINDER_ID = 'test-reminder';

const TEST_REMINDER_DELAY_SECONDS = 5;
const OPENING_WORD_COUNT = 12;
const RENEWAL_REQUEST =
  'When you have a moment, open Verse Prayer so that your reminders continue.';

/** A notification that the system displays once. `title` and `body` are plain text. */
export interface NotificationTrigger {
  id: string;
  /** Milliseconds since the epoch. */
  timestamp: number;
  title: string;
  body: string;
  sound: ScheduleSound;
}

function formatOpeningWords(passage: PrayerText): string {
  const words = joinLines(passage.lines).split(/\s+/);
  if (words.length <= OPENING_WORD_COUNT) return words.join(' ');

  const openingWords = words.slice(0, OPENING_WORD_COUNT).join(' ');
  return `${openingWords.replace(/[,;:.—]+$/, '')}…`;
}

function formatContent(
  scheduleName: string,
  passage: PrayerText | null,
): Pick<NotificationTrigger, 'title' | 'body'> {
  if (passage === null) {
    return { title: 'A time to pray', body: scheduleName || 'The words are ready when you are.' };
  }
  return {
    title: scheduleName ? `${scheduleName} · ${passage.title}` : passage.title,
    body: formatOpeningWords(passage),
  };
}

/** `passage` is the schedule's fixed passage, or null for every other kind of text. */
export function createPromptTrigger(
  { occurrence, promptTime }: PlannedPrompt,
  passage: PrayerText | null,
): NotificationTrigger {
  const timestamp = promptTime.toMillis();
  return {
    // A snooze or a zone change gives an occurrence a second trigger. The timestamp keeps the ids
    // distinct, because Android deletes a fired trigger by id after it reports the delivery.
    id: `${occurrence.key}@${timestamp}`,
    timestamp,
    ...formatContent(occurrence.schedule.name, passage),
    sound: occurrence.schedule.sound,
  };
}

export function createTestTrigger(currentTime: DateTime): NotificationTrigger {
  return {
    id: TEST_REMINDER_ID,
    timestamp: currentTime.plus({ seconds: TEST_REMINDER_DELAY_SECONDS }).toMillis(),
    title: 'Your reminders are working',
    body: 'This is a test. Peace be with you.',
    sound: 'bell',
  };
}

export function appendRenewalRequest(trigger: NotificationTrigger): NotificationTrigger {
  return { ...trigger, body: `${trigger.body}\n${RENEWAL_REQUEST}` };
}

export function isOccurrenceNotification(notificationId: string, occurrence: Occurrence): boolean {
  return notificationId.startsWith(`${occurrence.key}@`);
}

export function isSameTrigger(first: NotificationTrigger, second: NotificationTrigger): boolean {
  return (
    first.id === second.id &&
    first.title === second.title &&
    first.body === second.body &&
    first.sound === second.sound
  );
}

import type { DateTime } from 'luxon';
import * as v from 'valibot';

import { formatUtcTimestamp } from '../timestamps';

const SNOOZE_MINUTES = 15;

/** The device settings that are inputs to the notification plan. Timestamps are in UTC. */
export const notificationStateSchema = v.object({
  /** A null `pausedUntil` pauses until the user resumes. */
  pause: v.optional(v.nullable(v.object({ pausedUntil: v.nullable(v.string()) })), null),
  snooze: v.optional(
    v.nullable(v.object({ occurrenceKey: v.string(), snoozedUntil: v.string() })),
    null,
  ),
});

export type NotificationState = v.InferOutput<typeof notificationStateSchema>;
export type Pause = NonNullable<NotificationState['pause']>;
export type PauseDuration = 'untilTomorrow' | 'oneWeek' | 'untilResumed';
type Snooze = NonNullable<NotificationState['snooze']>;

export function createPause(duration: PauseDuration, currentTime: DateTime): Pause {
  switch (duration) {
    case 'untilTomorrow':
      return { pausedUntil: formatUtcTimestamp(currentTime.plus({ days: 1 }).startOf('day')) };
    case 'oneWeek':
      return { pausedUntil: formatUtcTimestamp(currentTime.plus({ weeks: 1 })) };
    case 'untilResumed':
      return { pausedUntil: null };
  }
}

/** Whether `time` precedes the end of `pause`. */
export function isPausedAt(pause: Pause | null, time: DateTime): boolean {
  if (pause === null) return false;
  return pause.pausedUntil === null || time.toMillis() < Date.parse(pause.pausedUntil);
}

export function createSnooze(occurrenceKey: string, currentTime: DateTime): Snooze {
  // iOS truncates a trigger to whole seconds, and must not fire before the snooze has ended.
  const endTime = currentTime.toUTC().plus({ minutes: SNOOZE_MINUTES }).startOf('second');
  return { occurrenceKey, snoozedUntil: formatUtcTimestamp(endTime) };
}

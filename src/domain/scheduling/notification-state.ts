import * as v from 'valibot';

/** The device settings that are inputs to the notification plan. Timestamps are in UTC. */
export const notificationStateSchema = v.object({
  /** A null `pausedUntil` pauses until the user resumes. */
  pause: v.optional(v.nullable(v.object({ pausedUntil: v.nullable(v.string()) })), null),
  snooze: v.optional(
    v.nullable(v.object({ occurrenceKey: v.string(), snoozedUntil: v.string() })),
    null,
  ),
});

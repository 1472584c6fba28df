import type { DateTime } from 'luxon';

/** Formats `time` as ISO 8601 with its own offset, which preserves the wall-clock time. */
export function formatLocalTimestamp(time: DateTime): string {
  const timestamp = time.toISO();
  if (timestamp === null) throw new RangeError(`time is invalid: ${time.invalidReason}`);
  return timestamp;
}

/** Formats `time` as ISO 8601 in UTC, which sorts chronologically as text. */
export function formatUtcTimestamp(time: DateTime): string {
  return formatLocalTimestamp(time.toUTC());
}

/** Returns the `YYYY-MM-DD` date of `timestamp` at its own offset. */
export function getTimestampDate(timestamp: string): string {
  return timestamp.slice(0, 'YYYY-MM-DD'.length);
}

/** Formats the calendar date of `time`, in its own zone, as `YYYY-MM-DD`. */
export function formatLocalDate(time: DateTime): string {
  return getTimestampDate(formatLocalTimestamp(time));
}

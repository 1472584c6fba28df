import { DateTime } from 'luxon';
import * as v from 'valibot';

import { getTimestampDate } from '../timestamps';

const STORED_TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}(?:Z|[+-](?:0\d|1[0-4]):[0-5]\d)$/;

/** A calendar, week or ordinal date. Luxon alone would read `07:00` as a time of the current day. */
const COMPLETE_DATE_PATTERN = /^\d{4}-?(?:\d\d-?\d\d|W\d\d-?\d|\d{3})/;

function isLocalDate(text: string): boolean {
  // Date moves a day such as February 30 into the next month, and toJSON is null when it is invalid.
  return /^\d{4}-/.test(text) && new Date(text).toJSON() === `${text}T00:00:00.000Z`;
}

function isStoredTimestamp(text: string): boolean {
  return isLocalDate(STORED_TIMESTAMP_PATTERN.exec(text)?.[1] ?? '');
}

/** Converts an ISO 8601 spelling to the stored form, and returns any other text unchanged. */
function normalizeTimestamp(text: string): string {
  // Ten years of sessions hold 75,000 timestamps, so those in the stored form bypass Luxon.
  if (STORED_TIMESTAMP_PATTERN.test(text) || !COMPLETE_DATE_PATTERN.test(text)) return text;
  // RFC 3339 permits a space as the separator. A time with no offset keeps its wall clock, in UTC.
  return DateTime.fromISO(text.replace(' ', 'T'), { zone: 'utc', setZone: true }).toISO() ?? text;
}

/** Keeps the offset of the input. */
export const localTimestampSchema = v.pipe(
  v.string(),
  v.transform(normalizeTimestamp),
  v.check(isStoredTimestamp),
);

export const utcTimestampSchema = v.pipe(
  localTimestampSchema,
  v.transform((timestamp) => new Date(timestamp).toISOString()),
  // The conversion can leave the four-digit years.
  v.check(isStoredTimestamp),
);

export const localDateSchema = v.union([
  v.pipe(v.string(), v.check(isLocalDate)),
  v.pipe(localTimestampSchema, v.transform(getTimestampDate)),
]);

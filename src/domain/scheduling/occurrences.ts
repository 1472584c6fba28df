import { DateTime, type Zone } from 'luxon';

import { formatLocalDate } from '../timestamps';
import type { Schedule } from './schedule';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

type Recurrence = Pick<Schedule, 'id' | 'hour' | 'minute' | 'weekdays'>;

/** One schedule at one local date and time. */
export interface Occurrence<Source extends Recurrence = Schedule> {
  /** The same in every zone, so that travel does not repeat a prompt that has a session. */
  key: string;
  schedule: Source;
  /** `YYYY-MM-DD`. */
  localDate: string;
  scheduledFor: DateTime;
}

/** `start` is inclusive and `end` is exclusive. Wall-clock times are in the zone of `start`. */
interface TimeRange {
  start: DateTime;
  end: DateTime;
}

type KeyFilter = (occurrenceKey: string) => boolean;

export function formatOccurrenceKey(
  { id, hour, minute }: Pick<Schedule, 'id' | 'hour' | 'minute'>,
  localDate: string,
): string {
  return `${id}/${localDate}T${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/**
 * A time in a daylight-saving gap moves forward, and a repeated time takes its first instant.
 * Returns null when `zone` skips the whole of `date`, by moving across the date line.
 */
function resolveLocalTime(
  date: DateTime,
  { hour, minute }: Recurrence,
  zone: Zone,
): DateTime | null {
  const wallClockMillis = date.toMillis() + (hour * 60 + minute) * MINUTE_MS;
  const previousOffset = zone.offset(wallClockMillis - DAY_MS);
  const time = DateTime.fromMillis(wallClockMillis - previousOffset * MINUTE_MS, { zone });
  // The previous day's offset holds on an ordinary day and at the first instant of a repeated time.
  // Luxon's own resolution needs more Intl calls, and picks either instant depending on the season.
  if (time.offset === previousOffset) return time;

  const { year, month, day } = date;
  const resolvedTime = DateTime.fromObject({ year, month, day, hour, minute }, { zone });
  const isDateSkipped = resolvedTime.day !== day && resolvedTime.hour === hour;
  return isDateSkipped ? null : resolvedTime;
}

/** Calendar dates are held in UTC, where every day has 24 hours. */
function getCalendarDate({ year, month, day }: DateTime): DateTime {
  return DateTime.utc(year, month, day);
}

function addDays(date: DateTime, dayCount: number): DateTime {
  return DateTime.fromMillis(date.toMillis() + dayCount * DAY_MS, { zone: date.zone });
}

/** Returns the day before `start`: a gap at midnight moves an occurrence into the next day. */
function getFirstCandidateDate(start: DateTime): DateTime {
  return addDays(getCalendarDate(start), -1);
}

function listOccurrencesOnDate<Source extends Recurrence>(
  schedules: readonly Source[],
  date: DateTime,
  start: DateTime,
  includesKey: KeyFilter,
): Occurrence<Source>[] {
  const localDate = formatLocalDate(date);

  return schedules.flatMap((schedule) => {
    const key = formatOccurrenceKey(schedule, localDate);
    // The key is filtered first because resolving a time calls Intl, which is slow on Hermes.
    if (!schedule.weekdays.includes(date.weekday) || !includesKey(key)) return [];

    const scheduledFor = resolveLocalTime(date, schedule, start.zone);
    if (scheduledFor === null || scheduledFor < start) return [];
    return [{ key, schedule, localDate, scheduledFor }];
  });
}

function compareOccurrences(first: Occurrence<Recurrence>, second: Occurrence<Recurrence>): number {
  return first.scheduledFor.toMillis() - second.scheduledFor.toMillis();
}

/** Returns the occurrences of all `schedules` in a range, in chronological order. */
export function listMergedOccurrences<Source extends Recurrence>(
  schedules: readonly Source[],
  { start, end }: TimeRange,
  includesKey: KeyFilter = () => true,
): Occurrence<Source>[] {
  const lastDate = getCalendarDate(end.setZone(start.zone));

  const occurrences: Occurrence<Source>[] = [];
  for (let date = getFirstCandidateDate(start); date <= lastDate; date = addDays(date, 1)) {
    occurrences.push(...listOccurrencesOnDate(schedules, date, start, includesKey));
  }
  return occurrences.filter(({ scheduledFor }) => scheduledFor < end).sort(compareOccurrences);
}

export function listOccurrences(schedule: Recurrence, range: TimeRange): Occurrence<Recurrence>[] {
  return listMergedOccurrences([schedule], range);
}

/** Returns the first `count` occurrences from `start`, inclusive, in chronological order. */
export function listNextOccurrences(
  schedules: readonly Schedule[],
  start: DateTime,
  count: number,
  includesKey: KeyFilter,
): Occurrence[] {
  if (schedules.length === 0) return [];

  // The surplus covers a gap at midnight, which can reorder the occurrences of adjacent dates.
  const candidateCount = count + schedules.length;
  const occurrences: Occurrence[] = [];
  let date = getFirstCandidateDate(start);
  while (occurrences.length < candidateCount) {
    occurrences.push(...listOccurrencesOnDate(schedules, date, start, includesKey));
    date = addDays(date, 1);
  }
  return occurrences.sort(compareOccurrences).slice(0, count);
}

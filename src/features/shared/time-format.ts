import type { DateTime } from 'luxon';

import type { RegionalPreferences } from '../../adapters/localization';
import type { TimeOfDay } from '../../adapters/time-picker';
import { formatLocalDate } from '../../domain/timestamps';
import { formatCalendarDate } from './date-format';

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
const FIRST_NIGHT_HOUR = 20;

interface TimeParts {
  digits: string;
  /** Null on a 24-hour clock. */
  dayPeriod: 'AM' | 'PM' | null;
}

export function formatTimeParts(
  { hour, minute }: TimeOfDay,
  { uses24HourClock }: RegionalPreferences,
): TimeParts {
  const minuteDigits = String(minute).padStart(2, '0');
  if (uses24HourClock) {
    return { digits: `${String(hour).padStart(2, '0')}:${minuteDigits}`, dayPeriod: null };
  }
  return { digits: `${hour % 12 || 12}:${minuteDigits}`, dayPeriod: hour < 12 ? 'AM' : 'PM' };
}

/** Returns "07:00", or "7:00 AM" with a no-break space. */
export function formatTime(time: TimeOfDay, preferences: RegionalPreferences): string {
  const { digits, dayPeriod } = formatTimeParts(time, preferences);
  return dayPeriod === null ? digits : `${digits}\u00A0${dayPeriod}`;
}

/** Returns the seven ISO weekdays, starting with `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return WEEKDAY_NAMES.map((_, index) => ((firstWeekday - 1 + index) % 7) + 1);
}

export function getWeekdayName(weekday: number): string {
  const name = WEEKDAY_NAMES[weekday - 1];
  if (name === undefined) {
    throw new RangeError(`weekday must be between 1 and 7, received ${weekday}`);
  }
  return name;
}

/** Returns "today", "tonight", "tomorrow", a weekday or, from a week ahead, a date. */
export function formatUpcomingDay(time: DateTime, currentTime: DateTime): string {
  const dayCount = Math.round(time.startOf('day').diff(currentTime.startOf('day'), 'days').days);
  if (dayCount === 0) return time.hour >= FIRST_NIGHT_HOUR ? 'tonight' : 'today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount < 7) return getWeekdayName(time.weekday);
  return formatCalendarDate(formatLocalDate(time), 'date');
}

/** Returns "tonight at 10:00 PM", "Monday at 7:00 AM" or, from a week ahead, "15 January at …". */
export function formatUpcomingTime(
  time: DateTime,
  currentTime: DateTime,
  preferences: RegionalPreferences,
): string {
  const localTime = time.setZone(currentTime.zone);
  return `${formatUpcomingDay(localTime, currentTime)} at ${formatTime(localTime, preferences)}`;
}

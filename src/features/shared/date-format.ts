import { DateTime } from 'luxon';

/** A no-break space keeps a day on the line of its month. */
const DATE_PATTERNS = {
  /** Friday 8 January */
  weekdayAndDate: 'cccc d\u00A0MMMM',
  /** Friday 8 January 2027 */
  weekdayAndFullDate: 'cccc d\u00A0MMMM yyyy',
  /** 8 January 2027 */
  fullDate: 'd\u00A0MMMM yyyy',
  /** 8 January */
  date: 'd\u00A0MMMM',
  /** January 2027 */
  monthAndYear: 'MMMM yyyy',
  /** Jan 2027 */
  shortMonthAndYear: 'MMM yyyy',
  /** January */
  month: 'MMMM',
  /** Jan */
  shortMonth: 'MMM',
};

/** Parses `YYYY-MM-DD` or `YYYY-MM` in UTC, so that the phone's zone cannot change the date. */
export function parseCalendarDate(isoDate: string): DateTime {
  return DateTime.fromISO(isoDate, { zone: 'utc' });
}

/** Formats `YYYY-MM-DD` or `YYYY-MM` in English, like the rest of the interface. */
export function formatCalendarDate(isoDate: string, pattern: keyof typeof DATE_PATTERNS): string {
  return parseCalendarDate(isoDate).toFormat(DATE_PATTERNS[pattern], { locale: 'en' });
}

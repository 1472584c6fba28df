import type { DateTime } from 'luxon';

import { formatLocalDate } from '../../domain/timestamps';
import { parseCalendarDate } from '../shared/date-format';

export const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** The bounds are inclusive. Every month here is `YYYY-MM`, and every date `YYYY-MM-DD`. */
export interface MonthRange {
  firstMonth: string;
  currentMonth: string;
  lastMonth: string;
}

export function isMonthInRange(month: string, { firstMonth, lastMonth }: MonthRange): boolean {
  return month >= firstMonth && month <= lastMonth;
}

export function formatMonth(time: DateTime): string {
  return formatLocalDate(time).slice(0, 'YYYY-MM'.length);
}

export function addMonths(month: string, monthCount: number): string {
  return formatMonth(parseCalendarDate(month).plus({ months: monthCount }));
}

export function getYear(month: string): number {
  return parseCalendarDate(month).year;
}

export function listMonths(year: number): string[] {
  const january = `${String(year).padStart(4, '0')}-01`;
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(january, index));
}

export function listDates(month: string): string[] {
  const dayCount = parseCalendarDate(month).daysInMonth ?? 0;
  return Array.from(
    { length: dayCount },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

/** Returns the zero-based column of the first day of `month`. */
export function getFirstColumnIndex(month: string, firstWeekday: number): number {
  return (parseCalendarDate(month).weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

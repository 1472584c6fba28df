import type { DateTime } from 'luxon';

import { formatLocalDate } from '../../domain/timestamps';
import { parseCalendarDate } from '../shared/date-format';

const DAYS_PER_WEEK = 7;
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

/** Returns the dates of `month` in rows of seven. A cell outside the month is null. */
export function listWeeks(month: string, firstWeekday: number): (string | null)[][] {
  const firstDay = parseCalendarDate(month);
  const dayCount = firstDay.endOf('month').day;
  const leadingCellCount = (firstDay.weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_cell, columnIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount + 1;
      return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null;
    }),
  );
}

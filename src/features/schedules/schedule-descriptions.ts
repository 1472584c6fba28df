import type { ScheduleTextRef } from '../../domain/text/text-ref';
import { getWeekdayName, listWeekdays } from '../shared/time-format';

const WEEKDAY_SET_NAMES: Record<string, string> = {
  '1,2,3,4,5,6,7': 'Every day',
  '1,2,3,4,5': 'Weekdays',
  '6,7': 'Weekends',
};

/** Returns "Every day", "Sundays" or "Mon, Wed, Fri" for ascending ISO `weekdays`. */
export function describeWeekdays(weekdays: readonly number[], firstWeekday: number): string {
  const names = listWeekdays(firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map(getWeekdayName);

  if (names.length === 1) return `${names[0]}s`;
  return WEEKDAY_SET_NAMES[weekdays.join()] ?? names.map((name) => name.slice(0, 3)).join(', ');
}

/** `textTitle` is null for the favourites and for an unavailable text. */
export function describeScheduleText(textRef: ScheduleTextRef, textTitle: string | null): string {
  if (textRef.kind !== 'rotate') return textTitle ?? 'Unavailable passage';
  if (textRef.collectionTag === undefined) return 'Rotate favourites';
  return textTitle === null ? 'Unavailable collection' : `${textTitle} verses`;
}

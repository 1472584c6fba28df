import { DateTime } from 'luxon';

import type { RegionalPreferences } from '../../adapters/localization';
import { formatLocalDate } from '../../domain/timestamps';
import { formatCalendarDate } from '../shared/date-format';
import { formatTime } from '../shared/time-format';

function formatPastDay(localDate: string, currentTime: DateTime): string {
  if (localDate === formatLocalDate(currentTime)) return 'today';
  if (localDate === formatLocalDate(currentTime.minus({ days: 1 }))) return 'yesterday';
  return formatCalendarDate(localDate, 'fullDate');
}

/** Returns "today at 7:00 AM", "yesterday at …" or "5 January 2027 at …", in the phone's zone. */
export function formatPastTime(
  timestamp: string,
  currentTime: DateTime,
  preferences: RegionalPreferences,
): string {
  const time = DateTime.fromISO(timestamp, { zone: currentTime.zone });
  return `${formatPastDay(formatLocalDate(time), currentTime)} at ${formatTime(time, preferences)}`;
}

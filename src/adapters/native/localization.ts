import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { Localization } from '../localization';

/** expo-localization numbers the weekdays from Sunday; ISO 8601 numbers them from Monday. */
function convertToIsoWeekday(weekday: Weekday): number {
  return weekday === Weekday.SUNDAY ? 7 : weekday - 1;
}

export const localization: Localization = {
  getRegionalPreferences() {
    const [calendar] = getCalendars();
    return {
      locale: getLocales()[0].languageTag,
      uses24HourClock: calendar.uses24hourClock ?? false,
      firstWeekday: convertToIsoWeekday(calendar.firstWeekday ?? Weekday.MONDAY),
    };
  },
};

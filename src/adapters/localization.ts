export interface RegionalPreferences {
  /** BCP 47 tag of the phone's first language. */
  locale: string;
  uses24HourClock: boolean;
  /** ISO weekday: Monday is 1 and Sunday is 7. */
  firstWeekday: number;
}

export interface Localization {
  getRegionalPreferences(): RegionalPreferences;
}

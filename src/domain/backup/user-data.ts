import type { CustomPrayer } from '../prayers/custom-prayer';
import type { Schedule } from '../scheduling/schedule';
import type { Session } from '../scheduling/session';
import type { Settings } from '../settings/settings';
import type { Favourite } from '../text/favourite';

/** Everything that an export carries to another phone. */
export interface UserData {
  customPrayers: CustomPrayer[];
  favourites: Favourite[];
  schedules: Schedule[];
  sessions: Session[];
  settings: Settings;
}

export const LIST_NAMES = ['customPrayers', 'favourites', 'schedules', 'sessions'] as const;

export type ListName = (typeof LIST_NAMES)[number];

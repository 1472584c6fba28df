import type { Settings } from '../domain/settings/settings';

/** The factor that each `prayerTextSize` setting applies to the font size of a prayer text. */
export const PRAYER_TEXT_SCALES: Record<Settings['prayerTextSize'], number> = {
  small: 0.86,
  standard: 1,
  large: 1.16,
  largest: 1.34,
};

import { getCalendars } from 'expo-localization';
import { DateTime } from 'luxon';

import type { Clock } from '../clock';

const MINUTE_MS = 60_000;

export const clock: Clock = {
  getCurrentTime() {
    // Hermes caches the system zone for the life of the process, so the zone is read natively.
    const time = DateTime.now().setZone(getCalendars()[0].timeZone ?? 'system');
    // On iOS, Intl rejects some valid names, such as Asia/Kolkata.
    return time.isValid ? time : DateTime.now();
  },

  subscribeToMinutes(listener) {
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleTick(): void {
      timeoutId = setTimeout(
        () => {
          scheduleTick();
          listener();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }

    scheduleTick();
    return () => clearTimeout(timeoutId);
  },
};

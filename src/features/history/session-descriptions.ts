import { DateTime } from 'luxon';

import type { RegionalPreferences } from '../../adapters/localization';
import type { Session } from '../../domain/scheduling/session';
import { formatTime } from '../shared/time-format';

/** Returns the time of completion on the wall clock of the zone in which the session was prayed. */
export function getCompletionTime({ completedAt, openedAt }: Session): DateTime {
  return DateTime.fromISO(completedAt ?? openedAt, { setZone: true });
}

/** Returns the time and the method, such as "7:02 AM" and "Spoken aloud". */
export function listSessionDetails(session: Session, preferences: RegionalPreferences): string[] {
  return [
    formatTime(getCompletionTime(session), preferences),
    session.method === 'voice' ? 'Spoken aloud' : 'Read and affirmed',
  ];
}

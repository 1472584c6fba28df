import type { DateTime } from 'luxon';

import type { NotificationState } from './notification-state';
import type { Schedule } from './schedule';
import type { Session } from './session';

export type SessionSummary = Pick<Session, 'state' | 'openedAt'>;

/** Everything from which the due, missed and planned occurrences are derived. */
export interface SchedulingState extends NotificationState {
  /** In the phone's current zone. */
  currentTime: DateTime;
  /** Ordered by time of day. */
  enabledSchedules: readonly Schedule[];
  /** The sessions of recent and future occurrences. */
  sessionsByOccurrenceKey: ReadonlyMap<string, SessionSummary>;
}

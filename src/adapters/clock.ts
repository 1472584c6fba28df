import type { DateTime } from 'luxon';

export interface Clock {
  /** Returns the current time in the phone's current zone. */
  getCurrentTime(): DateTime;
  /** Calls `listener` at the start of each minute. Returns the unsubscribe function. */
  subscribeToMinutes(listener: () => void): () => void;
}

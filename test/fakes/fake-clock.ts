import { DateTime, type DurationLike } from 'luxon';

import type { Clock } from '../../src/adapters/clock';

/** A clock that moves only when it is told to. It starts on Friday 2027-01-08, 06:00, in London. */
export class FakeClock implements Clock {
  private currentTime: DateTime = DateTime.fromISO('2027-01-08T06:00', { zone: 'Europe/London' });
  private readonly listeners = new Set<() => void>();

  getCurrentTime(): DateTime {
    return this.currentTime;
  }

  subscribeToMinutes(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Sets the instant and the zone. */
  setTime(time: DateTime): void {
    this.currentTime = time;
    for (const listener of this.listeners) listener();
  }

  /** Sets a wall-clock time such as `2027-01-08T07:00`, by default in the current zone. */
  setLocalTime(localTime: string, zone?: string): void {
    this.setTime(DateTime.fromISO(localTime, { zone: zone ?? this.getCurrentTime().zone }));
  }

  advanceTime(duration: DurationLike): void {
    this.setTime(this.getCurrentTime().plus(duration));
  }
}

import type { ScheduleTextRef } from '../text/text-ref';

export type ScheduleSound = 'bell' | 'silent';

export interface Schedule {
  id: string;
  /** An optional label such as "Lauds"; empty when the schedule has none. */
  name: string;
  hour: number;
  minute: number;
  /** ISO weekdays in ascending order: Monday is 1 and Sunday is 7. */
  weekdays: number[];
  textRef: ScheduleTextRef;
  enabled: boolean;
  sound: ScheduleSound;
  /** The index of the current passage when `textRef` has a `collectionTag`. */
  collectionIndex: number;
  /** UTC timestamp. No earlier occurrence is due or missed. */
  activeSince: string;
}

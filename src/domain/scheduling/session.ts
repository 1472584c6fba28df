import type { ScheduleTextRef } from '../text/text-ref';

export type SessionState = 'open' | 'completed' | 'skipped' | 'missed';
export type CompletionMethod = 'voice' | 'affirm';
export type RotationKind = 'favourites' | 'collection';

/** The stored record of one prompt. Its timestamps keep the offset at which they were recorded. */
export interface Session {
  id: string;
  /** Null for "Pray now". The schedule may have been deleted since. */
  scheduleId: string | null;
  /** Null for "Pray now". At most one session has a given key. */
  occurrenceKey: string | null;
  /** The resolved text. A session that was never opened keeps its schedule's reference. */
  textRef: ScheduleTextRef;
  /** The rotation that selected the text, and that advances on completion. */
  rotationKind: RotationKind | null;
  /** Empty in a missed session. */
  titleSnapshot: string;
  /** The lines of the text, separated by LF. Empty in a missed session. */
  textSnapshot: string;
  /** The language of a custom prayer; null for Scripture. */
  localeSnapshot: string | null;
  /** The `YYYY-MM-DD` day under which History lists the session. */
  localDate: string;
  scheduledFor: string | null;
  openedAt: string;
  completedAt: string | null;
  state: SessionState;
  method: CompletionMethod | null;
}

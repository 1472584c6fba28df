import { DateTime } from 'luxon';

import { joinLines, type PrayerText } from '../text/prayer-text';
import type { ScheduleTextRef } from '../text/text-ref';
import { formatLocalDate, formatLocalTimestamp } from '../timestamps';
import type { Occurrence } from './occurrences';

export const MISSED_THRESHOLD_HOURS = 12;

export type SessionState = 'open' | 'completed' | 'skipped' | 'missed';
export type CompletionMethod = 'voice' | 'affirm';
export type RotationKind = 'favourites' | 'collection';

/** The stored record of one prompt. Its timestamps keep the offset at which they were recorded. */
export interface Session {
  id: string;
  /** Null for "Pray now", unless it advances a collection. May name a deleted schedule. */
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
  /** In a session that was never opened, the time at which it was recorded as missed. */
  openedAt: string;
  completedAt: string | null;
  state: SessionState;
  method: CompletionMethod | null;
}

export type SessionOutcome = Pick<Session, 'state' | 'method' | 'completedAt'>;

export const SKIPPED_OUTCOME: SessionOutcome = {
  state: 'skipped',
  method: null,
  completedAt: null,
};

export type SessionText = Pick<
  Session,
  'textRef' | 'titleSnapshot' | 'textSnapshot' | 'localeSnapshot'
>;

/** A missed session stores no text. */
export const EMPTY_SNAPSHOT: Omit<SessionText, 'textRef'> = {
  titleSnapshot: '',
  textSnapshot: '',
  localeSnapshot: null,
};

export function createSessionText(text: PrayerText): SessionText {
  return {
    textRef: text.textRef,
    titleSnapshot: text.title,
    textSnapshot: joinLines(text.lines),
    localeSnapshot: text.locale,
  };
}

/** Creates an open session that belongs to no occurrence and advances no rotation. */
export function createUnscheduledSession(
  id: string,
  text: SessionText,
  currentTime: DateTime,
): Session {
  return {
    id,
    scheduleId: null,
    occurrenceKey: null,
    textRef: text.textRef,
    rotationKind: null,
    titleSnapshot: text.titleSnapshot,
    textSnapshot: text.textSnapshot,
    localeSnapshot: text.localeSnapshot,
    localDate: formatLocalDate(currentTime),
    scheduledFor: null,
    openedAt: formatLocalTimestamp(currentTime),
    completedAt: null,
    state: 'open',
    method: null,
  };
}

export function assignOccurrence(session: Session, occurrence: Occurrence): Session {
  return {
    ...session,
    scheduleId: occurrence.schedule.id,
    occurrenceKey: occurrence.key,
    localDate: occurrence.localDate,
    scheduledFor: formatLocalTimestamp(occurrence.scheduledFor),
  };
}

export function createMissedSession(
  id: string,
  occurrence: Occurrence,
  currentTime: DateTime,
): Session {
  const text = { ...EMPTY_SNAPSHOT, textRef: occurrence.schedule.textRef };
  const session = createUnscheduledSession(id, text, currentTime);
  return { ...assignOccurrence(session, occurrence), state: 'missed' };
}

/** The difference is absolute, so that a clock set back cannot keep a session open for years. */
export function isSessionExpired(session: Session, currentTime: DateTime): boolean {
  const elapsedHours = currentTime.diff(DateTime.fromISO(session.openedAt)).as('hours');
  return Math.abs(elapsedHours) >= MISSED_THRESHOLD_HOURS;
}

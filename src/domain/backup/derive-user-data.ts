import { DateTime } from 'luxon';

import { formatOccurrenceKey } from '../scheduling/occurrences';
import { EMPTY_SNAPSHOT, type Session } from '../scheduling/session';
import { parsePassageId } from '../scripture/passage-id';
import { formatReference } from '../scripture/reference';
import { FAVOURITES_ROTATION_REF, type ScheduleTextRef } from '../text/text-ref';
import { getTimestampDate } from '../timestamps';
import type { ValidatedFile, ValidatedSession } from './backup-file-schema';
import type { UserData } from './user-data';

/** The first 40 code points. */
const TITLE_PREFIX_PATTERN = /^.{0,40}/u;

/** Returns the first line of `text`, shortened at a word boundary where it has one. */
function formatFirstLine(text: string): string {
  const [firstLine = ''] = text.trim().split(/[\r\n]/, 1);
  const prefix = TITLE_PREFIX_PATTERN.exec(firstLine)?.[0] ?? '';
  if (prefix === firstLine) return prefix.replace(/[\s,;:]+$/, '');
  return `${prefix.replace(/[,;:.]?\s+\S*$/, '')}…`;
}

/** Returns the title of the session's passage or prayer, else the opening of its words. */
function deriveTitle(
  { textRef, textSnapshot }: ValidatedSession,
  titlesByPrayerId: ReadonlyMap<string, string>,
): string {
  const passageRange = textRef.kind === 'library' ? parsePassageId(textRef.id) : null;
  if (passageRange) return formatReference(passageRange);

  const prayerTitle = textRef.kind === 'custom' ? titlesByPrayerId.get(textRef.id) : undefined;
  return prayerTitle ?? formatFirstLine(textSnapshot ?? '');
}

/** Takes the date at the timestamp's own offset, whatever the zone of the restoring phone. */
function deriveLocalDate({ localDate, scheduledFor, openedAt }: ValidatedSession): string {
  return localDate ?? getTimestampDate(scheduledFor ?? openedAt);
}

/** Adds a derived key to `usedKeys`. A second session of the same occurrence gets none. */
function deriveOccurrenceKey(session: ValidatedSession, usedKeys: Set<string>): string | null {
  if (session.occurrenceKey !== undefined) return session.occurrenceKey;
  if (session.scheduleId === null || session.scheduledFor === null) return null;

  const { hour, minute } = DateTime.fromISO(session.scheduledFor, { setZone: true });
  const schedule = { id: session.scheduleId, hour, minute };
  const key = formatOccurrenceKey(schedule, deriveLocalDate(session));
  if (usedKeys.has(key)) return null;
  usedKeys.add(key);
  return key;
}

function deriveSessions(
  sessions: ValidatedSession[],
  titlesByPrayerId: ReadonlyMap<string, string>,
): Session[] {
  const usedKeys = new Set(sessions.flatMap(({ occurrenceKey }) => occurrenceKey ?? []));

  return sessions.map((session) => ({
    ...session,
    occurrenceKey: deriveOccurrenceKey(session, usedKeys),
    localDate: deriveLocalDate(session),
    titleSnapshot: session.titleSnapshot || deriveTitle(session, titlesByPrayerId),
    textSnapshot: session.textSnapshot ?? '',
    ...(session.state === 'missed' && EMPTY_SNAPSHOT),
  }));
}

/** Fills in the absent fields, and treats a reference to an absent prayer as its deletion would. */
export function deriveUserData(file: ValidatedFile): UserData {
  const titlesByPrayerId = new Map(file.customPrayers.map(({ id, title }) => [id, title]));
  const isAbsentPrayer = (textRef: ScheduleTextRef): boolean =>
    textRef.kind === 'custom' && !titlesByPrayerId.has(textRef.id);

  return {
    customPrayers: file.customPrayers.map((prayer) => ({
      ...prayer,
      locale: prayer.locale ?? file.settings.locale,
    })),
    favourites: file.favourites.filter(({ textRef }) => !isAbsentPrayer(textRef)),
    schedules: file.schedules.map((schedule) => ({
      ...schedule,
      textRef: isAbsentPrayer(schedule.textRef) ? FAVOURITES_ROTATION_REF : schedule.textRef,
      activeSince: file.exportedAt,
    })),
    sessions: deriveSessions(file.sessions, titlesByPrayerId),
    settings: file.settings,
  };
}

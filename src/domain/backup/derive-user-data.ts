import { DateTime } from 'luxon';

import { formatOccurrenceKey } from '../scheduling/occurrences';
import type { Session } from '../scheduling/session';
import { FAVOURITES_ROTATION_REF, type ScheduleTextRef } from '../text/text-ref';
import type { ValidatedFile, ValidatedSession } from './backup-file-schema';
import type { UserData } from './user-data';

/** The first 40 code points. */
const TITLE_PREFIX_PATTERN = /^.{0,40}/u;

/** Returns the first line of `text`, shortened at a word boundary where it has one. */
function deriveTitle(text: string): string {
  const [firstLine = ''] = text.trim().split(/[\r\n]/, 1);
  const prefix = TITLE_PREFIX_PATTERN.exec(firstLine)?.[0] ?? '';
  if (prefix === firstLine) return prefix.replace(/[\s,;:]+$/, '');
  return `${prefix.replace(/[,;:.]?\s+\S*$/, '')}…`;
}

/** Takes the date at the timestamp's own offset, whatever the zone of the restoring phone. */
function deriveLocalDate({ localDate, scheduledFor, openedAt }: ValidatedSession): string {
  return localDate ?? (scheduledFor ?? openedAt).slice(0, 'YYYY-MM-DD'.length);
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

function deriveSessions(sessions: ValidatedSession[]): Session[] {
  const usedKeys = new Set(sessions.flatMap(({ occurrenceKey }) => occurrenceKey ?? []));

  return sessions.map((session) => {
    const isMissed = session.state === 'missed';
    const textSnapshot = session.textSnapshot ?? '';
    return {
      ...session,
      occurrenceKey: deriveOccurrenceKey(session, usedKeys),
      localDate: deriveLocalDate(session),
      titleSnapshot: isMissed ? '' : session.titleSnapshot || deriveTitle(textSnapshot),
      textSnapshot: isMissed ? '' : textSnapshot,
    };
  });
}

/** Fills in the absent fields, and treats a reference to an absent prayer as its deletion would. */
export function deriveUserData(file: ValidatedFile): UserData {
  const prayerIds = new Set(file.customPrayers.map(({ id }) => id));
  const isAbsentPrayer = (textRef: ScheduleTextRef): boolean =>
    textRef.kind === 'custom' && !prayerIds.has(textRef.id);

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
    sessions: deriveSessions(file.sessions),
    settings: file.settings,
  };
}

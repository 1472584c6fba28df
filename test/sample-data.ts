import type { DateTime } from 'luxon';
import * as v from 'valibot';

import { listPassages } from '../src/database/library/passage-repository';
import { createBackupFile, type BackupFile } from '../src/domain/backup/backup-file';
import { listMergedOccurrences, type Occurrence } from '../src/domain/scheduling/occurrences';
import { ALL_WEEKDAYS, type Schedule } from '../src/domain/scheduling/schedule';
import { createSchedule } from '../src/domain/scheduling/schedule-changes';
import {
  assignOccurrence,
  createMissedSession,
  createUnscheduledSession,
  type Session,
  type SessionText,
} from '../src/domain/scheduling/session';
import { settingsSchema } from '../src/domain/settings/settings';
import { joinLines } from '../src/domain/text/prayer-text';
import {
  FAVOURITES_ROTATION_REF,
  type ScheduleTextRef,
  type TextRef,
} from '../src/domain/text/text-ref';
import { formatLocalTimestamp, formatUtcTimestamp } from '../src/domain/timestamps';
import type { Dependencies } from '../src/services/dependencies';
import { listCollectionPassageIds } from '../src/services/scripture';

type SampleDataDependencies = Pick<Dependencies, 'createId' | 'libraryDatabase'>;

interface SampleDataOptions {
  yearCount: number;
  endTime: DateTime;
  /** Makes every Nth day of the year a missed day. By default every session is completed. */
  missedDayInterval?: number;
}

const DAYS_PER_YEAR = 365;

const PRAYERS = [
  {
    id: 'sample-prayer-work',
    title: 'Before work',
    body: 'Lord, steady my hands and clear my mind.\nLet me be honest in small things,\nand kind to everyone I meet today.',
    locale: 'en-US',
  },
  {
    id: 'sample-prayer-family',
    title: 'For my family',
    body: 'Father, watch over the ones I love. Keep them in their going out and their coming home, and make our table a place of peace.',
    locale: 'en-US',
  },
  {
    id: 'sample-prayer-thanks',
    title: 'Gracias por este día',
    body: 'Señor, gracias por el pan, por el trabajo y por el descanso.\nQuédate con nosotros esta noche.',
    locale: 'es-ES',
  },
];

const FAVOURITE_PASSAGE_IDS = ['PSA-23-1', 'JHN-3-16', 'PSA-46-10', 'PHP-4-13'];

const PRAYER_HOURS: Pick<Schedule, 'name' | 'hour' | 'textRef'>[] = [
  { name: 'Lauds', hour: 6, textRef: { kind: 'rotate', id: null, collectionTag: 'morning' } },
  { name: 'Prime', hour: 7, textRef: { kind: 'library', id: 'PSA-118-24' } },
  { name: 'Terce', hour: 9, textRef: { kind: 'custom', id: 'sample-prayer-work' } },
  { name: 'Sext', hour: 12, textRef: { kind: 'rotate', id: null, collectionTag: 'midday' } },
  { name: 'None', hour: 15, textRef: FAVOURITES_ROTATION_REF },
  { name: 'Vespers', hour: 18, textRef: { kind: 'rotate', id: null, collectionTag: 'evening' } },
  { name: 'Compline', hour: 21, textRef: { kind: 'rotate', id: null, collectionTag: 'night' } },
];

/** Returns the texts that a schedule with `textRef` iterates over. */
async function listTexts(
  dependencies: SampleDataDependencies,
  textRef: ScheduleTextRef,
): Promise<SessionText[]> {
  if (textRef.kind === 'custom') {
    return PRAYERS.filter(({ id }) => id === textRef.id).map((prayer) => ({
      textRef,
      titleSnapshot: prayer.title,
      textSnapshot: prayer.body,
      localeSnapshot: prayer.locale,
    }));
  }

  const passageIds = await listPassageIds(dependencies, textRef);
  return (await listPassages(dependencies.libraryDatabase, passageIds)).map((passage) => ({
    textRef: { kind: 'library', id: passage.id },
    titleSnapshot: passage.reference,
    textSnapshot: joinLines(passage.lines),
    localeSnapshot: null,
  }));
}

async function listPassageIds(
  dependencies: SampleDataDependencies,
  textRef: ScheduleTextRef,
): Promise<string[]> {
  if (textRef.kind !== 'rotate') return [textRef.id];
  if (textRef.collectionTag === undefined) return FAVOURITE_PASSAGE_IDS;
  return listCollectionPassageIds(dependencies, textRef.collectionTag);
}

function createCompletedSession(id: string, occurrence: Occurrence, texts: SessionText[]): Session {
  const { schedule, scheduledFor } = occurrence;
  const text = texts[scheduledFor.ordinal % texts.length];
  if (text === undefined) throw new Error(`the library has no text for schedule ${schedule.id}`);

  return {
    ...assignOccurrence(createUnscheduledSession(id, text, scheduledFor), occurrence),
    state: 'completed',
    completedAt: formatLocalTimestamp(scheduledFor.plus({ minutes: 2 })),
    method: (scheduledFor.ordinal + schedule.hour) % 4 === 0 ? 'affirm' : 'voice',
  };
}

/** Creates `yearCount` years of seven sessions a day, for the dev entry and the benchmarks. */
export async function createSampleBackupFile(
  dependencies: SampleDataDependencies,
  { yearCount, endTime, missedDayInterval = Infinity }: SampleDataOptions,
): Promise<BackupFile> {
  const startTime = endTime.minus({ days: Math.round(yearCount * DAYS_PER_YEAR) });
  const createdAt = formatUtcTimestamp(startTime);

  const schedules = PRAYER_HOURS.map((fields) =>
    createSchedule(
      `sample-schedule-${fields.hour}`,
      { ...fields, minute: 0, weekdays: [...ALL_WEEKDAYS], enabled: true, sound: 'bell' },
      endTime,
    ),
  );
  const textsBySchedule = new Map<Schedule, SessionText[]>();
  for (const schedule of schedules) {
    textsBySchedule.set(schedule, await listTexts(dependencies, schedule.textRef));
  }

  const occurrences = listMergedOccurrences(schedules, { start: startTime, end: endTime });
  const sessions = occurrences.map((occurrence) => {
    const id = dependencies.createId();
    return occurrence.scheduledFor.ordinal % missedDayInterval === 0
      ? createMissedSession(id, occurrence, occurrence.scheduledFor)
      : createCompletedSession(id, occurrence, textsBySchedule.get(occurrence.schedule) ?? []);
  });

  const customPrayers = PRAYERS.map((prayer) => ({ ...prayer, createdAt, updatedAt: createdAt }));
  const favourites = FAVOURITE_PASSAGE_IDS.map((id) => ({
    textRef: { kind: 'library', id } satisfies TextRef,
    addedAt: createdAt,
  }));
  return createBackupFile(
    { customPrayers, favourites, schedules, sessions, settings: v.parse(settingsSchema, {}) },
    formatUtcTimestamp(endTime),
  );
}

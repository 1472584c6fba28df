import * as v from 'valibot';

import { customPrayerInputSchema } from '../prayers/custom-prayer';
import { scheduleInputSchema } from '../scheduling/schedule';
import { settingsSchema } from '../settings/settings';
import { localDateSchema, localTimestampSchema, utcTimestampSchema } from './timestamp-schemas';

export const BACKUP_FILE_VERSION = 1;
/** Holds the longest prayer even when its accents are decomposed. */
const MAX_RAW_TEXT_LENGTH = 20_000;
const LANGUAGE_TAG_PATTERN = /^[a-z]{2,3}(?:[-_][a-z\d]{1,8}){0,8}$/i;

const prayerFields = customPrayerInputSchema.entries;
const scheduleFields = scheduleInputSchema.entries;
const idSchema = v.pipe(v.string(), v.nonEmpty());
const localeSchema = v.pipe(v.string(), v.regex(LANGUAGE_TAG_PATTERN));

/** Rejects an overlong text before `schema` normalizes it, which can take quadratic time. */
function limitRawLength(schema: v.GenericSchema<string>): v.GenericSchema<string> {
  return v.pipe(v.string(), v.maxLength(MAX_RAW_TEXT_LENGTH), schema);
}

const customPrayerSchema = v.object({
  id: idSchema,
  title: limitRawLength(prayerFields.title),
  body: limitRawLength(prayerFields.body),
  locale: v.nullish(localeSchema),
  createdAt: utcTimestampSchema,
  updatedAt: utcTimestampSchema,
});

const favouriteSchema = v.object({
  textRef: v.object({ kind: v.picklist(['library', 'custom']), id: idSchema }),
  addedAt: utcTimestampSchema,
});

const scheduleSchema = v.object({
  id: idSchema,
  ...scheduleFields,
  name: v.nullish(limitRawLength(scheduleFields.name), ''),
  sound: v.nullish(scheduleFields.sound, 'bell'),
  collectionIndex: v.nullish(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0),
});

const sessionSchema = v.pipe(
  v.object({
    id: idSchema,
    scheduleId: v.nullish(idSchema, null),
    occurrenceKey: v.nullish(idSchema),
    textRef: scheduleFields.textRef,
    rotationKind: v.nullish(v.picklist(['favourites', 'collection']), null),
    titleSnapshot: v.nullish(v.string()),
    textSnapshot: v.nullish(v.string()),
    localeSnapshot: v.nullish(localeSchema, null),
    localDate: v.nullish(localDateSchema),
    scheduledFor: v.nullish(localTimestampSchema, null),
    openedAt: localTimestampSchema,
    completedAt: v.nullish(localTimestampSchema, null),
    state: v.picklist(['open', 'completed', 'skipped', 'missed']),
    method: v.nullish(v.picklist(['voice', 'affirm']), null),
  }),
  v.forward(
    v.check(({ state, completedAt }) => state !== 'completed' || completedAt !== null),
    ['completedAt'],
  ),
  v.forward(
    v.check(({ state, method }) => state !== 'completed' || method !== null),
    ['method'],
  ),
  v.forward(
    v.check(({ state, textSnapshot }) => state === 'missed' || typeof textSnapshot === 'string'),
    ['textSnapshot'],
  ),
);

/** A file as it was read. Unknown keys are dropped, and the derivable fields may be absent. */
export const backupFileSchema = v.object({
  version: v.literal(BACKUP_FILE_VERSION),
  exportedAt: utcTimestampSchema,
  customPrayers: v.array(customPrayerSchema),
  favourites: v.array(favouriteSchema),
  schedules: v.array(scheduleSchema),
  sessions: v.array(sessionSchema),
  settings: v.object({
    ...settingsSchema.entries,
    locale: v.optional(localeSchema, settingsSchema.entries.locale.default),
  }),
});

export type ValidatedFile = v.InferOutput<typeof backupFileSchema>;
export type ValidatedSession = v.InferOutput<typeof sessionSchema>;

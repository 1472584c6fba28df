import * as v from 'valibot';

import { countCharacters, normalizeUserText } from '../prayers/custom-prayer';
import type { ScheduleTextRef } from '../text/text-ref';

export const MAX_SCHEDULE_COUNT = 24;
export const MAX_SCHEDULE_NAME_LENGTH = 40;
export const ALL_WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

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

function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(
    v.number('outOfRange'),
    v.check(
      (value) => Number.isInteger(value) && value >= minimum && value <= maximum,
      'outOfRange',
    ),
  );
}

const identifierSchema = v.pipe(v.string('noText'), v.nonEmpty('noText'));

const scheduleTextRefSchema = v.variant(
  'kind',
  [
    v.object({ kind: v.picklist(['library', 'custom']), id: identifierSchema }),
    v.object({
      kind: v.literal('rotate'),
      id: v.null('noText'),
      collectionTag: v.optional(identifierSchema),
    }),
  ],
  'noText',
);

/**
 * The field rules of the editor, the service and restore. An issue's message is `tooLong`,
 * `outOfRange`, `noWeekday` or `noText`.
 */
export const scheduleInputSchema = v.object({
  name: v.pipe(
    v.string(),
    v.transform((name) => normalizeUserText(name).replaceAll('\n', ' ')),
    v.check((name) => countCharacters(name) <= MAX_SCHEDULE_NAME_LENGTH, 'tooLong'),
  ),
  hour: createIntegerSchema(0, 23),
  minute: createIntegerSchema(0, 59),
  weekdays: v.pipe(
    v.array(createIntegerSchema(1, 7)),
    v.nonEmpty('noWeekday'),
    v.transform((weekdays) => ALL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday))),
  ),
  textRef: scheduleTextRefSchema,
  enabled: v.boolean(),
  sound: v.picklist(['bell', 'silent']),
});

export type ScheduleInput = v.InferOutput<typeof scheduleInputSchema>;

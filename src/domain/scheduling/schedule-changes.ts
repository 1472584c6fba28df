import type { DateTime } from 'luxon';

import type { ScheduleTextRef } from '../text/text-ref';
import { formatUtcTimestamp } from '../timestamps';
import { MAX_SCHEDULE_COUNT, type Schedule, type ScheduleInput } from './schedule';

type ScheduleErrorCode = 'duplicateTime' | 'tooManySchedules' | 'notFound';

export class ScheduleError extends Error {
  override readonly name = 'ScheduleError';

  constructor(
    readonly code: ScheduleErrorCode,
    message: string,
  ) {
    super(message);
  }
}

function hasSameTime(first: ScheduleInput, second: ScheduleInput): boolean {
  return first.hour === second.hour && first.minute === second.minute;
}

function getCollectionTag(textRef: ScheduleTextRef): string | undefined {
  return textRef.kind === 'rotate' ? textRef.collectionTag : undefined;
}

/** Throws a `ScheduleError` unless `input` can be stored beside `otherSchedules`. */
export function assertNoConflict(input: ScheduleInput, otherSchedules: readonly Schedule[]): void {
  if (otherSchedules.length >= MAX_SCHEDULE_COUNT) {
    throw new ScheduleError(
      'tooManySchedules',
      `schedule count must be at most ${MAX_SCHEDULE_COUNT}, received ${otherSchedules.length + 1}`,
    );
  }
  if (otherSchedules.some((schedule) => hasSameTime(schedule, input))) {
    throw new ScheduleError(
      'duplicateTime',
      `another schedule has hour ${input.hour} and minute ${input.minute}`,
    );
  }
}

export function createSchedule(id: string, input: ScheduleInput, currentTime: DateTime): Schedule {
  return { ...input, id, collectionIndex: 0, activeSince: formatUtcTimestamp(currentTime) };
}

export function applyScheduleInput(
  schedule: Schedule,
  input: ScheduleInput,
  currentTime: DateTime,
): Schedule {
  const hasSameOccurrences =
    hasSameTime(schedule, input) &&
    schedule.weekdays.join() === input.weekdays.join() &&
    schedule.enabled === input.enabled;
  const hasSameCollection = getCollectionTag(schedule.textRef) === getCollectionTag(input.textRef);

  return {
    ...input,
    id: schedule.id,
    collectionIndex: hasSameCollection ? schedule.collectionIndex : 0,
    activeSince: hasSameOccurrences ? schedule.activeSince : formatUtcTimestamp(currentTime),
  };
}

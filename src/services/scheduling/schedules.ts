import * as v from 'valibot';

import type { SqlExecutor } from '../../adapters/sql-database';
import {
  deleteScheduleRow,
  findSchedule,
  insertSchedules,
  listSchedules,
  updateSchedule,
} from '../../database/schedule-repository';
import {
  scheduleInputSchema,
  type Schedule,
  type ScheduleInput,
} from '../../domain/scheduling/schedule';
import {
  applyScheduleInput,
  assertNoConflict,
  createSchedule,
  ScheduleError,
} from '../../domain/scheduling/schedule-changes';
import { STARTER_SCHEDULES } from '../../domain/scheduling/starter-schedules';
import { findCollection } from '../../domain/scripture/collections';
import type { ScheduleTextRef } from '../../domain/text/text-ref';
import { findPrayerText } from '../texts';
import { applySchedulingChange } from './scheduling-change';
import type { SchedulingDependencies } from './scheduling-dependencies';

export interface TitledSchedule extends Schedule {
  textTitle: string | null;
}

/**
 * Returns the title of a passage, a custom prayer or a collection. Returns null for the rotation of
 * favourites and for an unavailable text.
 */
export async function findTextTitle(
  dependencies: SchedulingDependencies,
  textRef: ScheduleTextRef,
): Promise<string | null> {
  if (textRef.kind !== 'rotate') {
    return (await findPrayerText(dependencies, textRef))?.title ?? null;
  }
  if (textRef.collectionTag === undefined) return null;
  return findCollection(textRef.collectionTag)?.title ?? null;
}

/** Returns every schedule, ordered by time of day. */
export async function listTitledSchedules(
  dependencies: SchedulingDependencies,
): Promise<TitledSchedule[]> {
  const schedules = await listSchedules(dependencies.userDatabase);
  return Promise.all(
    schedules.map(async (schedule) => ({
      ...schedule,
      textTitle: await findTextTitle(dependencies, schedule.textRef),
    })),
  );
}

async function getSchedule(transaction: SqlExecutor, id: string): Promise<Schedule> {
  const schedule = await findSchedule(transaction, id);
  if (schedule === null) throw new ScheduleError('notFound', `no schedule has the id ${id}`);
  return schedule;
}

/** Creates a schedule, or updates the one with `id`. A conflict rejects with a `ScheduleError`. */
export async function saveSchedule(
  dependencies: SchedulingDependencies,
  input: ScheduleInput,
  id: string | null = null,
): Promise<Schedule> {
  const validInput = v.parse(scheduleInputSchema, input);

  return applySchedulingChange(dependencies, async (transaction, currentTime) => {
    const otherSchedules = (await listSchedules(transaction)).filter((other) => other.id !== id);
    assertNoConflict(validInput, otherSchedules);

    if (id === null) {
      const schedule = createSchedule(dependencies.createId(), validInput, currentTime);
      await insertSchedules(transaction, [schedule]);
      return schedule;
    }
    const schedule = applyScheduleInput(
      await getSchedule(transaction, id),
      validInput,
      currentTime,
    );
    await updateSchedule(transaction, schedule);
    return schedule;
  });
}

export function setScheduleEnabled(
  dependencies: SchedulingDependencies,
  id: string,
  enabled: boolean,
): Promise<void> {
  return applySchedulingChange(dependencies, async (transaction, currentTime) => {
    const schedule = await getSchedule(transaction, id);
    const input = { ...schedule, enabled };
    await updateSchedule(transaction, applyScheduleInput(schedule, input, currentTime));
  });
}

export function deleteSchedule(dependencies: SchedulingDependencies, id: string): Promise<void> {
  return applySchedulingChange(dependencies, (transaction) => deleteScheduleRow(transaction, id));
}

/** Creates morning, noon and night. Does nothing once a schedule exists, as after a double tap. */
export function createStarterSchedules(dependencies: SchedulingDependencies): Promise<void> {
  return applySchedulingChange(dependencies, async (transaction, currentTime) => {
    if ((await listSchedules(transaction)).length > 0) return;

    const schedules = STARTER_SCHEDULES.map((input) =>
      createSchedule(dependencies.createId(), input, currentTime),
    );
    await insertSchedules(transaction, schedules);
  });
}

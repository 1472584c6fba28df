import type { SqlExecutor } from '../adapters/sql-database';
import type { Schedule, ScheduleSound } from '../domain/scheduling/schedule';
import { insertRows } from './insert-rows';
import { decodeTextRef, encodeTextRef, type TextRefColumns } from './text-ref-columns';

type ScheduleRow = TextRefColumns & {
  id: string;
  name: string;
  hour: number;
  minute: number;
  weekdays: string;
  enabled: number;
  sound: ScheduleSound;
  collection_index: number;
  active_since: string;
};

function encodeSchedule(schedule: Schedule): ScheduleRow {
  return {
    id: schedule.id,
    name: schedule.name,
    hour: schedule.hour,
    minute: schedule.minute,
    weekdays: schedule.weekdays.join(','),
    ...encodeTextRef(schedule.textRef),
    enabled: Number(schedule.enabled),
    sound: schedule.sound,
    collection_index: schedule.collectionIndex,
    active_since: schedule.activeSince,
  };
}

function decodeSchedule(row: ScheduleRow): Schedule {
  return {
    id: row.id,
    name: row.name,
    hour: row.hour,
    minute: row.minute,
    weekdays: row.weekdays.split(',').map(Number),
    textRef: decodeTextRef(row),
    enabled: row.enabled === 1,
    sound: row.sound,
    collectionIndex: row.collection_index,
    activeSince: row.active_since,
  };
}

/** Returns every schedule, ordered by time of day. */
export async function listSchedules(executor: SqlExecutor): Promise<Schedule[]> {
  const rows = await executor.execute<ScheduleRow>('SELECT * FROM schedules ORDER BY hour, minute');
  return rows.map(decodeSchedule);
}

export function insertSchedules(
  executor: SqlExecutor,
  schedules: readonly Schedule[],
): Promise<void> {
  return insertRows(executor, 'schedules', schedules.map(encodeSchedule));
}

export async function findSchedule(executor: SqlExecutor, id: string): Promise<Schedule | null> {
  const [row] = await executor.execute<ScheduleRow>('SELECT * FROM schedules WHERE id = ?', [id]);
  return row ? decodeSchedule(row) : null;
}

export async function updateSchedule(executor: SqlExecutor, schedule: Schedule): Promise<void> {
  const { id, ...columns } = encodeSchedule(schedule);
  const assignments = Object.keys(columns).map((columnName) => `${columnName} = ?`);
  await executor.execute(`UPDATE schedules SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    id,
  ]);
}

export async function deleteScheduleRow(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM schedules WHERE id = ?', [id]);
}

/** Points every schedule that uses the custom prayer at the rotation of favourites. */
export async function switchPrayerSchedulesToRotation(
  executor: SqlExecutor,
  prayerId: string,
): Promise<void> {
  await executor.execute(
    `UPDATE schedules SET text_kind = 'rotate', text_id = NULL
     WHERE text_kind = 'custom' AND text_id = ?`,
    [prayerId],
  );
}

/** Moves every later `activeSince` back to `utcTimestamp`. */
export async function clampActiveSince(executor: SqlExecutor, utcTimestamp: string): Promise<void> {
  await executor.execute('UPDATE schedules SET active_since = ? WHERE active_since > ?', [
    utcTimestamp,
    utcTimestamp,
  ]);
}

/** Moves every earlier `activeSince` forward to `utcTimestamp`. */
export async function advanceActiveSince(
  executor: SqlExecutor,
  utcTimestamp: string,
): Promise<void> {
  await executor.execute('UPDATE schedules SET active_since = ? WHERE active_since < ?', [
    utcTimestamp,
    utcTimestamp,
  ]);
}

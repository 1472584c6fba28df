import type { SqlExecutor } from '../adapters/sql-database';
import type { CustomPrayer } from '../domain/prayers/custom-prayer';
import { insertRows } from './insert-rows';

const SELECT_PRAYERS = `SELECT id, title, body, locale, created_at AS createdAt, updated_at AS updatedAt
  FROM custom_prayers`;

export async function findCustomPrayer(
  executor: SqlExecutor,
  id: string,
): Promise<CustomPrayer | null> {
  const [prayer] = await executor.execute<CustomPrayer>(`${SELECT_PRAYERS} WHERE id = ?`, [id]);
  return prayer ?? null;
}

export function listCustomPrayers(executor: SqlExecutor): Promise<CustomPrayer[]> {
  return executor.execute<CustomPrayer>(`${SELECT_PRAYERS} ORDER BY created_at, id`);
}

export function insertCustomPrayers(
  executor: SqlExecutor,
  prayers: readonly CustomPrayer[],
): Promise<void> {
  const rows = prayers.map((prayer) => ({
    id: prayer.id,
    title: prayer.title,
    body: prayer.body,
    locale: prayer.locale,
    created_at: prayer.createdAt,
    updated_at: prayer.updatedAt,
  }));
  return insertRows(executor, 'custom_prayers', rows);
}

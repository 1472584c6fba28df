import type { SqlExecutor } from '../adapters/sql-database';
import type { CustomPrayer, PrayerCursor } from '../domain/prayers/custom-prayer';
import { insertRows } from './insert-rows';

const SELECT_PRAYERS = `SELECT id, title, body, locale, created_at AS createdAt, updated_at AS updatedAt
  FROM custom_prayers`;

// 400 characters are more than a list row shows.
const SELECT_SUMMARIES = `SELECT id, title, substr(body, 1, 400) AS bodyPrefix, created_at AS createdAt
  FROM custom_prayers`;

interface PrayerSummary extends PrayerCursor {
  title: string;
  bodyPrefix: string;
}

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

/** Returns up to `limit` prayers that are older than `cursor`, newest first. */
export function listPrayerSummaries(
  executor: SqlExecutor,
  cursor: PrayerCursor | null,
  limit: number,
): Promise<PrayerSummary[]> {
  const whereClause = cursor ? 'WHERE (created_at, id) < (?, ?)' : '';
  return executor.execute<PrayerSummary>(
    `${SELECT_SUMMARIES} ${whereClause} ORDER BY created_at DESC, id DESC LIMIT ?`,
    cursor ? [cursor.createdAt, cursor.id, limit] : [limit],
  );
}

export function listFavouritePrayerSummaries(executor: SqlExecutor): Promise<PrayerSummary[]> {
  return executor.execute<PrayerSummary>(
    `${SELECT_SUMMARIES} WHERE id IN (SELECT text_id FROM favourites WHERE text_kind = 'custom')`,
  );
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

export async function updateCustomPrayer(
  executor: SqlExecutor,
  { id, title, body, locale, updatedAt }: Omit<CustomPrayer, 'createdAt'>,
): Promise<void> {
  await executor.execute(
    'UPDATE custom_prayers SET title = ?, body = ?, locale = ?, updated_at = ? WHERE id = ?',
    [title, body, locale, updatedAt, id],
  );
}

export async function deleteCustomPrayerRow(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM custom_prayers WHERE id = ?', [id]);
}

import type { SqlExecutor } from '../adapters/sql-database';
import type { Favourite } from '../domain/text/favourite';
import type { TextRef } from '../domain/text/text-ref';
import { insertRows } from './insert-rows';

type FavouriteRow = { text_kind: TextRef['kind']; text_id: string; added_at: string };

/** Returns the favourites in rotation order. */
export async function listFavourites(executor: SqlExecutor): Promise<Favourite[]> {
  const rows = await executor.execute<FavouriteRow>(
    'SELECT * FROM favourites ORDER BY added_at, row_id',
  );
  return rows.map((row) => ({
    textRef: { kind: row.text_kind, id: row.text_id },
    addedAt: row.added_at,
  }));
}

export function insertFavourites(
  executor: SqlExecutor,
  favourites: readonly Favourite[],
): Promise<void> {
  const rows = favourites.map(({ textRef, addedAt }) => ({
    text_kind: textRef.kind,
    text_id: textRef.id,
    added_at: addedAt,
  }));
  return insertRows(executor, 'favourites', rows);
}

export async function hasFavourite(executor: SqlExecutor, { kind, id }: TextRef): Promise<boolean> {
  const rows = await executor.execute(
    'SELECT 1 FROM favourites WHERE text_kind = ? AND text_id = ?',
    [kind, id],
  );
  return rows.length > 0;
}

export async function deleteFavourite(executor: SqlExecutor, { kind, id }: TextRef): Promise<void> {
  await executor.execute('DELETE FROM favourites WHERE text_kind = ? AND text_id = ?', [kind, id]);
}

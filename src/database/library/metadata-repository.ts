import type { SqlExecutor } from '../../adapters/sql-database';
import { insertRows } from '../insert-rows';

interface LibraryMetadata {
  /** False when the library was built from the fallback verses. */
  includesWholeBible: boolean;
}

export async function getLibraryMetadata(executor: SqlExecutor): Promise<LibraryMetadata> {
  const [row] = await executor.execute<{ includes_whole_bible: number }>(
    'SELECT includes_whole_bible FROM library_metadata',
  );
  return { includesWholeBible: row?.includes_whole_bible === 1 };
}

export function insertLibraryMetadata(
  executor: SqlExecutor,
  { includesWholeBible }: LibraryMetadata,
): Promise<void> {
  return insertRows(executor, 'library_metadata', [
    { includes_whole_bible: Number(includesWholeBible) },
  ]);
}

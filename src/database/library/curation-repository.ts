import type { SqlExecutor } from '../../adapters/sql-database';
import { createPassagePreview, type PassagePreview } from '../../domain/scripture/passage';
import {
  formatPassageId,
  getVerseKeyRange,
  type PassageRange,
} from '../../domain/scripture/passage-id';
import { insertRows } from '../insert-rows';
import { listPassages } from './passage-repository';

export interface CuratedPassage {
  range: PassageRange;
  tags: readonly string[];
}

/** Returns the ids in canonical order. */
export async function listCuratedPassageIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.execute<{ id: string }>(
    'SELECT id FROM curated_passages ORDER BY start_key, end_key',
  );
  return rows.map((row) => row.id);
}

/** Returns the previews in canonical order. */
export function listCuratedPreviews(executor: SqlExecutor): Promise<PassagePreview[]> {
  return executor.execute<PassagePreview>(
    `SELECT id, book_code AS bookCode, reference, preview
     FROM curated_passages ORDER BY start_key, end_key`,
  );
}

/** Returns the ids in canonical order. */
export async function listPassageIdsByTag(executor: SqlExecutor, tag: string): Promise<string[]> {
  const rows = await executor.execute<{ id: string }>(
    `SELECT id FROM passage_tags JOIN curated_passages ON id = passage_id
     WHERE tag = ? ORDER BY start_key, end_key`,
    [tag],
  );
  return rows.map((row) => row.id);
}

/** Returns each tag that has at least one passage. */
export async function listTags(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.execute<{ tag: string }>('SELECT DISTINCT tag FROM passage_tags');
  return rows.map((row) => row.tag);
}

export async function listPassageTags(executor: SqlExecutor, passageId: string): Promise<string[]> {
  const rows = await executor.execute<{ tag: string }>(
    'SELECT tag FROM passage_tags WHERE passage_id = ?',
    [passageId],
  );
  return rows.map((row) => row.tag);
}

/** The verses of `passages` must be inserted first. */
export async function insertCuratedPassages(
  executor: SqlExecutor,
  passages: readonly CuratedPassage[],
): Promise<void> {
  const ids = passages.map(({ range }) => formatPassageId(range));
  const passageRows = (await listPassages(executor, ids)).map((passage) => {
    const { id, bookCode, reference, preview } = createPassagePreview(passage);
    const { startKey, endKey } = getVerseKeyRange(passage);
    return { id, start_key: startKey, end_key: endKey, book_code: bookCode, reference, preview };
  });
  const tagRows = passages.flatMap(({ range, tags }) =>
    tags.map((tag) => ({ tag, passage_id: formatPassageId(range) })),
  );
  await insertRows(executor, 'curated_passages', passageRows);
  await insertRows(executor, 'passage_tags', tagRows);
}

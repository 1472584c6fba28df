import type { SqlExecutor } from '../../adapters/sql-database';
import { createPassage, type Passage } from '../../domain/scripture/passage';
import { parsePassageId, type PassageRange } from '../../domain/scripture/passage-id';
import type { Verse } from '../../domain/scripture/verse';
import { getLibraryMetadata } from './metadata-repository';
import { listVersesByRange } from './verse-repository';

/** Returns null when `id` is malformed or the library does not contain its verses. */
export async function findPassage(executor: SqlExecutor, id: string): Promise<Passage | null> {
  const [passage] = await listPassages(executor, [id]);
  return passage ?? null;
}

/** Returns the passages in the order of `ids`, without the malformed and absent ones. */
export async function listPassages(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<Passage[]> {
  const ranges = ids.flatMap((id) => parsePassageId(id) ?? []);
  const versesByRange = await listVersesByRange(executor, ranges);

  const passages: Passage[] = [];
  for (const [index, range] of ranges.entries()) {
    const verses = versesByRange[index] ?? [];
    if (await isRangeComplete(executor, range, verses)) passages.push(createPassage(range, verses));
  }
  return passages;
}

async function isRangeComplete(
  executor: SqlExecutor,
  { verseStart, verseEnd }: PassageRange,
  verses: readonly Verse[],
): Promise<boolean> {
  if (verses[0]?.verse !== verseStart || verses.at(-1)?.verse !== verseEnd) return false;
  if (verses.length === verseEnd - verseStart + 1) return true;

  // In the whole Bible, a gap is a verse number that the translation omits (Matthew 17:21).
  // Between fallback verses, it is missing text.
  return (await getLibraryMetadata(executor)).includesWholeBible;
}

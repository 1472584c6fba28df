import type { SqlExecutor } from '../../adapters/sql-database';
import type { ChapterRef } from '../../domain/scripture/chapter';
import { getVerseKeyRange, type PassageRange } from '../../domain/scripture/passage-id';
import {
  getVerseKey,
  MAX_VERSE_NUMBER,
  parseVerseKey,
  type Verse,
} from '../../domain/scripture/verse';
import { joinLines, type LineStyle } from '../../domain/text/prayer-text';
import { insertRows } from '../insert-rows';

type VerseRow = {
  verse_key: number;
  text: string;
  line_styles: string;
  starts_block: number;
  starts_stanza: number;
  ends_chapter: number;
  heading: string | null;
  superscription: string | null;
};

/** Returns the verses of each of `ranges`, at that range's index, from one query. */
export async function listVersesByRange(
  executor: SqlExecutor,
  ranges: readonly PassageRange[],
): Promise<Verse[][]> {
  // CROSS JOIN fixes the loop order, so that each range is one primary-key seek.
  const rows = await executor.execute<VerseRow & { range_index: number }>(
    `SELECT key_range.key AS range_index, verses.*
     FROM json_each(?) AS key_range
     CROSS JOIN verses
       ON verse_key BETWEEN key_range.value ->> 'startKey' AND key_range.value ->> 'endKey'
     ORDER BY verse_key`,
    [JSON.stringify(ranges.map(getVerseKeyRange))],
  );

  const versesByRange = ranges.map((): Verse[] => []);
  for (const row of rows) versesByRange[row.range_index]?.push(parseVerseRow(row));
  return versesByRange;
}

export async function listChapterVerses(
  executor: SqlExecutor,
  chapterRef: ChapterRef,
): Promise<Verse[]> {
  const range = { ...chapterRef, verseStart: 1, verseEnd: MAX_VERSE_NUMBER };
  const [verses = []] = await listVersesByRange(executor, [range]);
  return verses;
}

export async function listAllVerses(executor: SqlExecutor): Promise<Verse[]> {
  const rows = await executor.execute<VerseRow>('SELECT * FROM verses ORDER BY verse_key');
  return rows.map(parseVerseRow);
}

export function insertVerses(executor: SqlExecutor, verses: readonly Verse[]): Promise<void> {
  return insertRows(executor, 'verses', verses.map(createVerseRow));
}

function createVerseRow(verse: Verse): VerseRow {
  return {
    verse_key: getVerseKey(verse),
    text: joinLines(verse.lines),
    line_styles: verse.lines.map((line) => line.style).join(' '),
    starts_block: Number(verse.startsBlock),
    starts_stanza: Number(verse.startsStanza),
    ends_chapter: Number(verse.endsChapter),
    heading: verse.heading,
    superscription: verse.superscription,
  };
}

function parseVerseRow(row: VerseRow): Verse {
  const styles = row.line_styles.split(' ');
  return {
    ...parseVerseKey(row.verse_key),
    heading: row.heading,
    superscription: row.superscription,
    lines: row.text.split('\n').map((text, index) => ({ style: styles[index] as LineStyle, text })),
    startsBlock: row.starts_block === 1,
    startsStanza: row.starts_stanza === 1,
    endsChapter: row.ends_chapter === 1,
  };
}

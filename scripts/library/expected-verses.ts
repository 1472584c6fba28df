import { readFileSync } from 'node:fs';
import path from 'node:path';

import { BOOKS } from '../../src/domain/scripture/books';
import { formatVerseId } from '../../src/domain/scripture/passage-id';
import type { Verse, VerseRef } from '../../src/domain/scripture/verse';
import type { TextLine } from '../../src/domain/text/prayer-text';

/** One line of `CODE.jsonl`, the output of an independent parser, with its book. */
interface ExpectedVerse extends VerseRef {
  heading?: string | null;
  superscription?: string | null;
  lines: (TextLine & { startsBlock: boolean })[];
}

export function readExpectedVerses(directory: string): ExpectedVerse[] {
  return BOOKS.flatMap(({ code }) =>
    readFileSync(path.join(directory, `${code}.jsonl`), 'utf8')
      .trim()
      .split('\n')
      .map((line): ExpectedVerse => ({ ...JSON.parse(line), bookCode: code })),
  );
}

/** Returns the id of each verse that differs, or that is in only one of the two lists. */
export function listMismatchedVerseIds(
  verses: readonly Verse[],
  expectedVerses: readonly ExpectedVerse[],
): string[] {
  const actualById = serializeVerses(verses.map(convertToExpectedFormat));
  const expectedById = serializeVerses(expectedVerses);
  const ids = new Set([...expectedById.keys(), ...actualById.keys()]);
  return [...ids].filter((id) => actualById.get(id) !== expectedById.get(id));
}

function convertToExpectedFormat(verse: Verse): ExpectedVerse {
  const lines = verse.lines.map((line, index) => ({
    ...line,
    startsBlock: index > 0 || verse.startsBlock,
  }));
  return { ...verse, lines };
}

function serializeVerses(verses: readonly ExpectedVerse[]): Map<string, string> {
  return new Map(
    verses.map((verse) => {
      const lines = verse.lines.map((line) => [line.style, line.startsBlock, line.text]);
      const fields = [verse.heading ?? null, verse.superscription ?? null, lines];
      return [formatVerseId(verse), JSON.stringify(fields)];
    }),
  );
}

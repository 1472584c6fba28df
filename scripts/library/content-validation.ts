import { removeLineBreaks } from '../../src/domain/scripture/passage';
import {
  formatPassageId,
  formatVerseId,
  getVerseKeyRange,
} from '../../src/domain/scripture/passage-id';
import { getVerseKey, type Verse } from '../../src/domain/scripture/verse';
import { joinLines } from '../../src/domain/text/prayer-text';
import { listWellKnownPassages, type LibraryContent } from './library-content';

/** Checks the committed data against the source text. An error contains only ids, never text. */
export function validateContent(content: LibraryContent, fallbackVerses: readonly Verse[]): void {
  const textsByKey = new Map(
    content.verses.map((verse) => [getVerseKey(verse), getVerseText(verse)]),
  );

  const misquotedIds = fallbackVerses
    .filter((verse) => textsByKey.get(getVerseKey(verse)) !== getVerseText(verse))
    .map(formatVerseId);
  if (misquotedIds.length > 0) {
    throw new Error(
      `Remove the misquoted verses from data/fallback-verses.json: ${misquotedIds.join(', ')}`,
    );
  }

  const absentIds = [...content.curatedPassages, ...listWellKnownPassages()]
    .filter(({ range }) => {
      const { startKey, endKey } = getVerseKeyRange(range);
      return !textsByKey.has(startKey) || !textsByKey.has(endKey);
    })
    .map(({ range }) => formatPassageId(range));
  if (absentIds.length > 0) {
    throw new Error(
      `The source lacks these passage ids of the files in data/: ${absentIds.join(', ')}`,
    );
  }
}

function getVerseText(verse: Verse): string {
  return removeLineBreaks(joinLines(verse.lines));
}

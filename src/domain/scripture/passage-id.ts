import { isValidChapter, type ChapterRef } from './chapter';
import { getVerseKey, type VerseRef } from './verse';

/** An inclusive verse range within one chapter. */
export interface PassageRange extends ChapterRef {
  verseStart: number;
  verseEnd: number;
}

const PASSAGE_ID_PATTERN = /^(\w{3})-(\d{1,3})-(\d{1,3})(?:-(\d{1,3}))?$/;

export function formatVerseId({ bookCode, chapter, verse }: VerseRef): string {
  return `${bookCode}-${chapter}-${verse}`;
}

/** Returns `PSA-118-24` for one verse and `PSA-23-1-6` for several. */
export function formatPassageId({ bookCode, chapter, verseStart, verseEnd }: PassageRange): string {
  const firstVerseId = formatVerseId({ bookCode, chapter, verse: verseStart });
  return verseEnd === verseStart ? firstVerseId : `${firstVerseId}-${verseEnd}`;
}

/** Accepts only the output of `formatPassageId`, so that each passage has exactly one id. */
export function parsePassageId(id: string): PassageRange | null {
  const [, bookCode, chapter, verseStart, verseEnd] = PASSAGE_ID_PATTERN.exec(id) ?? [];
  if (!bookCode) return null;

  const range = {
    bookCode,
    chapter: Number(chapter),
    verseStart: Number(verseStart),
    verseEnd: Number(verseEnd ?? verseStart),
  };
  const isValidRange =
    isValidChapter(range) && range.verseStart >= 1 && range.verseEnd >= range.verseStart;
  return isValidRange && formatPassageId(range) === id ? range : null;
}

export function getVerseKeyRange(range: PassageRange): { startKey: number; endKey: number } {
  return {
    startKey: getVerseKey({ ...range, verse: range.verseStart }),
    endKey: getVerseKey({ ...range, verse: range.verseEnd }),
  };
}

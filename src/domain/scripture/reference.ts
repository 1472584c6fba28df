import { getBook } from './books';
import type { ChapterRef } from './chapter';
import type { PassageRange } from './passage-id';

/** Returns "John 3", "Psalm 23" or, for a book of one chapter, "Jude". */
export function formatChapterReference({ bookCode, chapter }: ChapterRef): string {
  if (bookCode === 'PSA') return `Psalm ${chapter}`;

  const { name, chapterCount } = getBook(bookCode);
  return chapterCount === 1 ? name : `${name} ${chapter}`;
}

/** Returns "John 3:16", "Psalm 121:1–2" or, for a book of one chapter, "Jude 24". */
export function formatReference(range: PassageRange): string {
  const { bookCode, verseStart, verseEnd } = range;
  const separator = getBook(bookCode).chapterCount === 1 ? ' ' : ':';
  const verseNumbers = verseEnd === verseStart ? `${verseStart}` : `${verseStart}–${verseEnd}`;
  return `${formatChapterReference(range)}${separator}${verseNumbers}`;
}

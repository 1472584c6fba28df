import type { TextLine } from '../text/prayer-text';
import { BOOKS, getBook } from './books';
import type { ChapterRef } from './chapter';

export interface VerseRef extends ChapterRef {
  verse: number;
}

export interface Verse extends VerseRef {
  /** The section heading above this verse. */
  heading: string | null;
  /** A psalm's title, such as "A Psalm of David." It is displayed and never recited. */
  superscription: string | null;
  lines: TextLine[];
  /** False when the first line continues the last line of the previous verse. */
  startsBlock: boolean;
  /** True when a blank line separates this verse from the previous one. */
  startsStanza: boolean;
  endsChapter: boolean;
}

const BOOK_MULTIPLIER = 1_000_000;
const CHAPTER_MULTIPLIER = 1_000;

export const MAX_VERSE_NUMBER = CHAPTER_MULTIPLIER - 1;

/** Returns an integer that sorts in canonical order: John 3:16, in book 43, is 43_003_016. */
export function getVerseKey({ bookCode, chapter, verse }: VerseRef): number {
  const bookNumber = BOOKS.indexOf(getBook(bookCode)) + 1;
  return bookNumber * BOOK_MULTIPLIER + chapter * CHAPTER_MULTIPLIER + verse;
}

export function parseVerseKey(verseKey: number): VerseRef {
  const book = BOOKS[Math.floor(verseKey / BOOK_MULTIPLIER) - 1];
  if (!book) throw new RangeError(`verseKey must contain a book number, received ${verseKey}`);

  return {
    bookCode: book.code,
    chapter: Math.floor((verseKey % BOOK_MULTIPLIER) / CHAPTER_MULTIPLIER),
    verse: verseKey % CHAPTER_MULTIPLIER,
  };
}

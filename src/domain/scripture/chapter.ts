import { BOOKS, findBook, getBook } from './books';

export interface ChapterRef {
  bookCode: string;
  chapter: number;
}

export function isValidChapter({ bookCode, chapter }: ChapterRef): boolean {
  const chapterCount = findBook(bookCode)?.chapterCount ?? 0;
  return Number.isInteger(chapter) && chapter >= 1 && chapter <= chapterCount;
}

/** Crosses book boundaries. Returns null for Genesis 1. */
export function findPreviousChapter({ bookCode, chapter }: ChapterRef): ChapterRef | null {
  if (chapter > 1) return { bookCode, chapter: chapter - 1 };

  const previousBook = BOOKS[BOOKS.indexOf(getBook(bookCode)) - 1];
  return previousBook ? { bookCode: previousBook.code, chapter: previousBook.chapterCount } : null;
}

/** Crosses book boundaries. Returns null for Revelation 22. */
export function findNextChapter({ bookCode, chapter }: ChapterRef): ChapterRef | null {
  const book = getBook(bookCode);
  if (chapter < book.chapterCount) return { bookCode, chapter: chapter + 1 };

  const nextBook = BOOKS[BOOKS.indexOf(book) + 1];
  return nextBook ? { bookCode: nextBook.code, chapter: 1 } : null;
}

import { router } from 'expo-router';

import type { Book } from '../../domain/scripture/books';
import type { ChapterRef } from '../../domain/scripture/chapter';

/** Opens the chapter, scrolled to `verse` when one is given. */
export function openChapter({ bookCode, chapter }: ChapterRef, verse?: number): void {
  router.navigate({
    pathname: '/bible/[bookCode]/[chapter]',
    params: { bookCode, chapter, verse },
  });
}

/** Opens the list of chapters or, for a book of one chapter, its text. */
export function openBook({ code: bookCode, chapterCount }: Book): void {
  if (chapterCount === 1) openChapter({ bookCode, chapter: 1 });
  else router.navigate({ pathname: '/bible/[bookCode]', params: { bookCode } });
}

import type { PassageRange } from './passage-id';

export type VerseSelection = Pick<PassageRange, 'verseStart' | 'verseEnd'>;

export function isVerseSelected(selection: VerseSelection | null, verse: number): boolean {
  return selection !== null && verse >= selection.verseStart && verse <= selection.verseEnd;
}

/**
 * Returns the selection after a press on `verse`. A verse outside the selection extends it, a verse
 * inside a range replaces it, and the only selected verse clears it.
 */
export function applyVersePress(
  selection: VerseSelection | null,
  verse: number,
): VerseSelection | null {
  const singleVerse = { verseStart: verse, verseEnd: verse };
  if (selection === null) return singleVerse;
  if (verse < selection.verseStart) return { ...selection, verseStart: verse };
  if (verse > selection.verseEnd) return { ...selection, verseEnd: verse };
  return selection.verseStart === selection.verseEnd ? null : singleVerse;
}

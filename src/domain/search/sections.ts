import { createPassage } from '../scripture/passage';
import type { Verse } from '../scripture/verse';

/** The passage under one heading, such as "The Beatitudes". */
export interface Section {
  passageId: string;
  reference: string;
  heading: string;
}

/**
 * Maps each verse that has a heading to its section, which ends before the next heading or with
 * the chapter. `verses` are in canonical order.
 */
export function createSectionsByFirstVerse(verses: readonly Verse[]): Map<Verse, Section> {
  const sections = new Map<Verse, Section>();
  let sectionVerses: Verse[] = [];

  for (const [index, verse] of verses.entries()) {
    sectionVerses.push(verse);
    const nextVerse = verses[index + 1];
    if (nextVerse?.heading === null && !verse.endsChapter) continue;

    const [firstVerse = verse] = sectionVerses;
    const { bookCode, chapter, heading } = firstVerse;
    if (heading !== null) {
      const range = { bookCode, chapter, verseStart: firstVerse.verse, verseEnd: verse.verse };
      const { id, reference } = createPassage(range, sectionVerses);
      sections.set(firstVerse, { passageId: id, reference, heading });
    }
    sectionVerses = [];
  }
  return sections;
}

import tagsByPassageId from '../../data/curated-passages.json';
import fallbackRecords from '../../data/fallback-verses.json';
import tiersByPassageId from '../../data/well-known-passages.json';
import type { CuratedPassage } from '../../src/database/library/curation-repository';
import { parsePassageId, type PassageRange } from '../../src/domain/scripture/passage-id';
import type { Verse } from '../../src/domain/scripture/verse';
import type { WellKnownPassage } from '../../src/domain/search/prominence';

export interface LibraryContent {
  includesWholeBible: boolean;
  verses: readonly Verse[];
  curatedPassages: readonly CuratedPassage[];
}

export function createFallbackContent(): LibraryContent {
  return {
    includesWholeBible: false,
    verses: fallbackRecords.map(({ id, text }) => createFallbackVerse(id, text)),
    curatedPassages: fallbackRecords.map(({ id, tags }) => ({ range: getRange(id), tags })),
  };
}

/** The curation of the whole Bible is the fallback verses and `data/curated-passages.json`. */
export function createWholeBibleContent(verses: readonly Verse[]): LibraryContent {
  return {
    includesWholeBible: true,
    verses,
    curatedPassages: [
      ...createFallbackContent().curatedPassages,
      ...Object.entries<string[]>(tagsByPassageId).map(([id, tags]) => ({
        range: getRange(id),
        tags,
      })),
    ],
  };
}

export function listWellKnownPassages(): WellKnownPassage[] {
  return Object.entries(tiersByPassageId).map(([id, tier]) => ({ range: getRange(id), tier }));
}

function createFallbackVerse(id: string, text: string): Verse {
  const { bookCode, chapter, verseStart } = getRange(id);
  return {
    bookCode,
    chapter,
    verse: verseStart,
    heading: null,
    superscription: null,
    lines: [{ style: 'prose', text }],
    startsBlock: true,
    startsStanza: false,
    endsChapter: false,
  };
}

function getRange(id: string): PassageRange {
  const range = parsePassageId(id);
  if (!range) throw new RangeError(`id must be a passage id such as PSA-23-1-6, received ${id}`);
  return range;
}

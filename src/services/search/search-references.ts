import type { SqlExecutor } from '../../adapters/sql-database';
import { getLibraryMetadata } from '../../database/library/metadata-repository';
import { listChapterVerses, listVersesByRange } from '../../database/library/verse-repository';
import { getBook } from '../../domain/scripture/books';
import { isValidChapter } from '../../domain/scripture/chapter';
import { createPassage, type Passage } from '../../domain/scripture/passage';
import type { PassageRange } from '../../domain/scripture/passage-id';
import { formatChapterReference, formatReference } from '../../domain/scripture/reference';
import { MAX_VERSE_NUMBER, type Verse } from '../../domain/scripture/verse';
import { parseReference, type RequestedRange } from '../../domain/search/reference-parser';
import { createPassageHit } from '../../domain/search/search-hits';
import type { ReferenceProblem, ReferenceResults } from '../../domain/search/search-results';

interface Resolution {
  passages: Passage[];
  problem: ReferenceProblem | null;
}

/** Returns every existing range that `query` can mean or, if none exists, the first one's problem. */
export async function searchReferences(
  libraryDatabase: SqlExecutor,
  query: string,
): Promise<ReferenceResults> {
  const { bookCodes, ranges } = parseReference(query);
  const resolutions = await Promise.all(
    ranges.map((range) => resolveRange(libraryDatabase, range)),
  );

  const validResolutions = resolutions.filter(({ problem }) => problem === null);
  const selectedResolutions =
    validResolutions.length > 0 ? validResolutions : resolutions.slice(0, 1);
  const passages = selectedResolutions.flatMap((resolution) => resolution.passages);
  const passagesById = new Map(passages.map((passage) => [passage.id, passage]));
  return {
    passages: Array.from(passagesById.values(), createPassageHit),
    bookCodes,
    problem: selectedResolutions[0]?.problem ?? null,
  };
}

async function resolveRange(executor: SqlExecutor, range: RequestedRange): Promise<Resolution> {
  if (!isValidChapter(range)) {
    const { code: bookCode, name: bookName, chapterCount } = getBook(range.bookCode);
    return {
      passages: [],
      problem: { kind: 'chapterOutOfRange', bookCode, bookName, chapterCount },
    };
  }
  if (range.endChapter !== range.chapter) return resolveRangeAcrossChapters(executor, range);

  const { includesWholeBible } = await getLibraryMetadata(executor);
  const verses = await listVerses(executor, range);
  if (!includesWholeBible) return resolveFallbackRange(range, verses);
  if (verses.length === 0) return resolveAbsentVerse(executor, range);
  return { passages: createPassages([verses]), problem: null };
}

/** Offers the range's parts in its first and in its last chapter. */
async function resolveRangeAcrossChapters(
  executor: SqlExecutor,
  range: RequestedRange,
): Promise<Resolution> {
  const parts = await Promise.all([
    resolveRange(executor, { ...range, endChapter: range.chapter, verseEnd: MAX_VERSE_NUMBER }),
    resolveRange(executor, { ...range, chapter: range.endChapter, verseStart: 1 }),
  ]);
  return {
    passages: parts.flatMap((part) => part.passages),
    problem: { kind: 'rangeAcrossChapters' },
  };
}

/** Offers the fallback verses that lie in an incomplete range. */
function resolveFallbackRange(range: PassageRange, verses: Verse[]): Resolution {
  if (verses.length === range.verseEnd - range.verseStart + 1) {
    return { passages: createPassages([verses]), problem: null };
  }
  const isWholeChapter = range.verseEnd === MAX_VERSE_NUMBER;
  const reference = isWholeChapter ? formatChapterReference(range) : formatReference(range);
  return {
    passages: createPassages(verses.map((verse) => [verse])),
    problem: { kind: 'notInFallbackLibrary', reference },
  };
}

/** Offers the verses around an omitted verse, and the chapter for a verse outside it. */
async function resolveAbsentVerse(executor: SqlExecutor, range: PassageRange): Promise<Resolution> {
  const verses = await listChapterVerses(executor, range);
  const lastVerse = verses.at(-1)?.verse ?? 0;

  if (range.verseStart < 1 || range.verseStart > lastVerse) {
    const chapterReference = formatChapterReference(range);
    return {
      passages: createPassages([verses]),
      problem: { kind: 'verseOutOfRange', chapterReference, lastVerse },
    };
  }
  const adjacentVerses = verses.filter(({ verse }) => Math.abs(verse - range.verseStart) === 1);
  return {
    passages: createPassages([adjacentVerses]),
    problem: { kind: 'verseOmitted', reference: formatReference(range) },
  };
}

async function listVerses(executor: SqlExecutor, range: PassageRange): Promise<Verse[]> {
  // The key of a higher verse number belongs to a later chapter.
  const verseEnd = Math.min(range.verseEnd, MAX_VERSE_NUMBER);
  const [verses = []] = await listVersesByRange(executor, [{ ...range, verseEnd }]);
  return verses;
}

/** Returns one passage for each non-empty group of consecutive verses. */
function createPassages(verseGroups: readonly Verse[][]): Passage[] {
  return verseGroups.flatMap((verses) => {
    const [firstVerse] = verses;
    const lastVerse = verses.at(-1);
    if (!firstVerse || !lastVerse) return [];

    const { bookCode, chapter, verse: verseStart } = firstVerse;
    return createPassage({ bookCode, chapter, verseStart, verseEnd: lastVerse.verse }, verses);
  });
}

import { getVerseKeyRange, type PassageRange } from '../scripture/passage-id';
import { getVerseKey, type Verse } from '../scripture/verse';

/** The weights sum to 1, and the first exceeds the last three, so that every curated verse leads. */
const CURATED_WEIGHT = 0.45;
const SHORT_PASSAGE_WEIGHT = 0.14;
const SECTION_START_WEIGHT = 0.04;
const CHAPTER_WEIGHT = 0.13;
const BOOK_WEIGHT = 0.24;

/**
 * Orders `verses` by an estimate, from 0 to 1, of how well each is known. A verse gains from being
 * curated, most in a short passage; from starting a section; and from the curated share of its
 * chapter and of its book.
 */
export function rankByProminence(
  verses: readonly Verse[],
  curatedRanges: readonly PassageRange[],
): { verse: Verse; prominence: number }[] {
  const passageLengths = getShortestPassageLengths(curatedRanges);
  const curatedVerses = verses.filter((verse) => passageLengths.has(getVerseKey(verse)));

  function createGroupScorer(getGroup: (verse: Verse) => string): (verse: Verse) => number {
    const verseCounts = countValues(verses.map(getGroup));
    const curatedCounts = countValues(curatedVerses.map(getGroup));
    // The square root separates the small shares that most groups have.
    return (verse) =>
      Math.sqrt(
        (curatedCounts.get(getGroup(verse)) ?? 0) / (verseCounts.get(getGroup(verse)) ?? 1),
      );
  }
  const scoreChapter = createGroupScorer(({ bookCode, chapter }) => `${bookCode}-${chapter}`);
  const scoreBook = createGroupScorer(({ bookCode }) => bookCode);

  return verses
    .map((verse) => {
      const passageLength = passageLengths.get(getVerseKey(verse));
      const verseScore = passageLength ? CURATED_WEIGHT + SHORT_PASSAGE_WEIGHT / passageLength : 0;
      const contextScore = CHAPTER_WEIGHT * scoreChapter(verse) + BOOK_WEIGHT * scoreBook(verse);
      const sectionScore = verse.heading === null ? 0 : SECTION_START_WEIGHT;
      return { verse, prominence: verseScore + sectionScore + contextScore };
    })
    .sort((first, second) => second.prominence - first.prominence);
}

/** Maps the key of each verse in `ranges` to the verse count of its shortest range. */
function getShortestPassageLengths(ranges: readonly PassageRange[]): Map<number, number> {
  const lengths = new Map<number, number>();
  for (const { startKey, endKey } of ranges.map(getVerseKeyRange)) {
    for (let verseKey = startKey; verseKey <= endKey; verseKey += 1) {
      lengths.set(verseKey, Math.min(endKey - startKey + 1, lengths.get(verseKey) ?? Infinity));
    }
  }
  return lengths;
}

function countValues(values: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

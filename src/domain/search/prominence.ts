import { getVerseKeyRange, type PassageRange } from '../scripture/passage-id';
import { getVerseKey, type Verse } from '../scripture/verse';

/** Exceeds the chapter and book weights together, so every labelled verse outranks all others. */
const LABELLED_WEIGHT = 0.3;
const WEIGHTS_BY_TIER: Readonly<Record<number, number>> = { 1: 0.42, 2: 0.28, 3: 0.14 };
const CURATED_WEIGHT = 0.08;
const CHAPTER_WEIGHT = 0.1;
const BOOK_WEIGHT = 0.1;

export interface WellKnownPassage {
  range: PassageRange;
  /** 1 for the most quoted passages, then 2 and 3. */
  tier: number;
}

/**
 * Orders `verses` by an estimate, from 0 to 1, of how well each is known. A verse gains from being
 * labelled (curated or well known) and from the labelled fraction of its chapter and of its book.
 */
export function rankByProminence(
  verses: readonly Verse[],
  curatedRanges: readonly PassageRange[],
  wellKnownPassages: readonly WellKnownPassage[],
): { verse: Verse; prominence: number }[] {
  const labelScores = scoreLabels(curatedRanges, wellKnownPassages);
  const labelledVerses = verses.filter((verse) => labelScores.has(getVerseKey(verse)));
  const chapterScores = scoreGroups(verses, labelledVerses, getChapterId);
  const bookScores = scoreGroups(verses, labelledVerses, (verse) => verse.bookCode);

  return verses
    .map((verse) => ({
      verse,
      prominence:
        (labelScores.get(getVerseKey(verse)) ?? 0) +
        CHAPTER_WEIGHT * (chapterScores.get(getChapterId(verse)) ?? 0) +
        BOOK_WEIGHT * (bookScores.get(verse.bookCode) ?? 0),
    }))
    .sort((first, second) => second.prominence - first.prominence);
}

/** Maps the key of each labelled verse to the total weight of its labels. */
function scoreLabels(
  curatedRanges: readonly PassageRange[],
  wellKnownPassages: readonly WellKnownPassage[],
): Map<number, number> {
  const scores = new Map<number, number>();
  for (const verseKey of curatedRanges.flatMap(listVerseKeys)) {
    scores.set(verseKey, LABELLED_WEIGHT + CURATED_WEIGHT);
  }
  for (const { range, tier } of wellKnownPassages) {
    const tierWeight = WEIGHTS_BY_TIER[tier] ?? 0;
    for (const verseKey of listVerseKeys(range)) {
      scores.set(verseKey, (scores.get(verseKey) ?? LABELLED_WEIGHT) + tierWeight);
    }
  }
  return scores;
}

/** Scores each group by its labelled fraction. The square root separates the many small ones. */
function scoreGroups(
  verses: readonly Verse[],
  labelledVerses: readonly Verse[],
  getGroupId: (verse: Verse) => string,
): Map<string, number> {
  const labelledCounts = countValues(labelledVerses.map(getGroupId));
  const scores = new Map<string, number>();
  for (const [groupId, verseCount] of countValues(verses.map(getGroupId))) {
    scores.set(groupId, Math.sqrt((labelledCounts.get(groupId) ?? 0) / verseCount));
  }
  return scores;
}

function getChapterId({ bookCode, chapter }: Verse): string {
  return `${bookCode}-${chapter}`;
}

function listVerseKeys(range: PassageRange): number[] {
  const { startKey, endKey } = getVerseKeyRange(range);
  return Array.from({ length: endKey - startKey + 1 }, (_, offset) => startKey + offset);
}

function countValues(values: readonly string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

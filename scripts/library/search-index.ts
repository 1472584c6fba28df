import type { SqlExecutor } from '../../src/adapters/sql-database';
import { listCuratedPassageIds } from '../../src/database/library/curation-repository';
import { writeSearchIndex } from '../../src/database/library/search-schema';
import { listAllVerses } from '../../src/database/library/verse-repository';
import { parsePassageId } from '../../src/domain/scripture/passage-id';
import { getVerseKey } from '../../src/domain/scripture/verse';
import { rankByProminence } from '../../src/domain/search/prominence';
import { createSectionsByFirstVerse } from '../../src/domain/search/sections';
import type { VocabularyWord } from '../../src/domain/search/vocabulary';
import { splitWords } from '../../src/domain/search/words';
import { joinLines } from '../../src/domain/text/prayer-text';
import { listWellKnownPassages } from './library-content';

/** Indexes the verses of a library that already has its verses and curated passages. */
export async function createSearchIndex(executor: SqlExecutor): Promise<void> {
  const curatedIds = await listCuratedPassageIds(executor);
  const curatedRanges = curatedIds.flatMap((id) => parsePassageId(id) ?? []);
  const allVerses = await listAllVerses(executor);
  const rankedVerses = rankByProminence(allVerses, curatedRanges, listWellKnownPassages());

  const verses = rankedVerses.map(({ verse, prominence }) => ({
    verseKey: getVerseKey(verse),
    prominence,
    words: splitWords(joinLines(verse.lines)),
  }));
  const sectionsByFirstVerse = createSectionsByFirstVerse(allVerses);
  const sections = rankedVerses.flatMap(({ verse }) => sectionsByFirstVerse.get(verse) ?? []);
  const vocabulary = createVocabulary(verses.map(({ words }) => words));
  await writeSearchIndex(executor, verses, sections, vocabulary);
}

/** Returns each distinct word, commonest first. */
function createVocabulary(wordsByVerse: readonly string[][]): VocabularyWord[] {
  const verseCounts = new Map<string, number>();
  for (const words of wordsByVerse) {
    for (const word of new Set(words)) verseCounts.set(word, (verseCounts.get(word) ?? 0) + 1);
  }
  return Array.from(verseCounts, ([word, verseCount]) => ({
    word,
    frequency: verseCount / wordsByVerse.length,
  })).sort((first, second) => second.frequency - first.frequency);
}

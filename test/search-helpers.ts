import { insertCustomPrayers } from '../src/database/custom-prayer-repository';
import { parsePassageId } from '../src/domain/scripture/passage-id';
import type { Excerpt } from '../src/domain/search/search-results';
import { FakeDatabaseStorage } from './fakes/fake-database-storage';
import { createVerse } from './scripture-fixtures';
import { createTestDependencies } from './test-dependencies';

/** Returns the text with each marked range in square brackets. */
export function formatMarkedText({ text, markedRanges }: Excerpt) {
  return markedRanges.reduceRight(
    (result, { start, end }) =>
      `${result.slice(0, start)}[${result.slice(start, end)}]${result.slice(end)}`,
    text,
  );
}

/** Creates an install whose "whole Bible" is the invented `textsByVerseId`. */
export function createInventedLibrary(
  textsByVerseId: Record<string, string>,
  curatedIds: string[] = [],
) {
  const verses = Object.entries(textsByVerseId).map(([id, text]) => {
    const { bookCode, chapter, verseStart } = parsePassageId(id)!;
    return createVerse({ bookCode, chapter, verse: verseStart, text });
  });
  const curatedPassages = curatedIds.map((id) => ({ range: parsePassageId(id)!, tags: ['peace'] }));
  const libraryContent = { includesWholeBible: true, verses, curatedPassages };
  return createTestDependencies(new FakeDatabaseStorage({ libraryContent }));
}

/** Creates an install with `prayers`, whose ids are `prayer-0`, `prayer-1` and so on. */
export async function createPrayerInstall(
  prayers: { title?: string; body: string }[],
  userDatabasePath?: string,
) {
  const dependencies = createTestDependencies(new FakeDatabaseStorage({ userDatabasePath }));
  const timestamp = '2026-01-01T00:00:00.000Z';
  await insertCustomPrayers(
    dependencies.userDatabase,
    prayers.map(({ title = 'Untitled', body }, index) => ({
      id: `prayer-${index}`,
      title,
      body,
      locale: 'en-US',
      createdAt: timestamp,
      updatedAt: timestamp,
    })),
  );
  return dependencies;
}

import {
  listCuratedPreviews,
  listPassageIdsByTag,
  listPassageTags,
  listTags,
} from '../database/library/curation-repository';
import { getLibraryMetadata } from '../database/library/metadata-repository';
import { listPassages } from '../database/library/passage-repository';
import { listChapterVerses } from '../database/library/verse-repository';
import {
  findNextChapter,
  findPreviousChapter,
  isValidChapter,
  type ChapterRef,
} from '../domain/scripture/chapter';
import { COLLECTIONS, type Collection } from '../domain/scripture/collections';
import { createPassagePreview, type PassagePreview } from '../domain/scripture/passage';
import { formatChapterReference } from '../domain/scripture/reference';
import type { Verse } from '../domain/scripture/verse';
import type { Dependencies } from './dependencies';

type LibraryDependencies = Pick<Dependencies, 'libraryDatabase'>;

export interface Chapter extends ChapterRef {
  reference: string;
  verses: Verse[];
  previousChapter: ChapterRef | null;
  nextChapter: ChapterRef | null;
}

export async function isWholeBibleIncluded({
  libraryDatabase,
}: LibraryDependencies): Promise<boolean> {
  return (await getLibraryMetadata(libraryDatabase)).includesWholeBible;
}

/** Returns the previews in the order of `ids`, without the malformed and absent ones. */
export async function listPassagePreviews(
  { libraryDatabase }: LibraryDependencies,
  ids: readonly string[],
): Promise<PassagePreview[]> {
  return (await listPassages(libraryDatabase, ids)).map(createPassagePreview);
}

/** Returns every curated passage in canonical order. */
export function listCuratedPassages({
  libraryDatabase,
}: LibraryDependencies): Promise<PassagePreview[]> {
  return listCuratedPreviews(libraryDatabase);
}

/** Returns the collections that have at least one passage, in display order. */
export async function listCollections({
  libraryDatabase,
}: LibraryDependencies): Promise<Collection[]> {
  return selectCollections(await listTags(libraryDatabase));
}

/** Returns the collections that contain the passage, in display order. */
export async function listPassageCollections(
  { libraryDatabase }: LibraryDependencies,
  passageId: string,
): Promise<Collection[]> {
  return selectCollections(await listPassageTags(libraryDatabase, passageId));
}

/** Returns the ids in canonical order, and none for an unknown `tag`. */
export function listCollectionPassageIds(
  { libraryDatabase }: LibraryDependencies,
  tag: string,
): Promise<string[]> {
  return listPassageIdsByTag(libraryDatabase, tag);
}

export async function listCollectionPassages(
  dependencies: LibraryDependencies,
  tag: string,
): Promise<PassagePreview[]> {
  return listPassagePreviews(dependencies, await listCollectionPassageIds(dependencies, tag));
}

/** Returns null when the chapter does not exist or the library contains none of its verses. */
export async function findChapter(
  { libraryDatabase }: LibraryDependencies,
  chapterRef: ChapterRef,
): Promise<Chapter | null> {
  if (!isValidChapter(chapterRef)) return null;

  const verses = await listChapterVerses(libraryDatabase, chapterRef);
  if (verses.length === 0) return null;

  return {
    ...chapterRef,
    reference: formatChapterReference(chapterRef),
    verses,
    previousChapter: findPreviousChapter(chapterRef),
    nextChapter: findNextChapter(chapterRef),
  };
}

function selectCollections(tags: readonly string[]): Collection[] {
  return COLLECTIONS.filter((collection) => tags.includes(collection.tag));
}

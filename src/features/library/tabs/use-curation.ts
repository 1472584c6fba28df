import type { UseQueryResult } from '@tanstack/react-query';

import { BOOKS } from '../../../domain/scripture/books';
import type { Collection } from '../../../domain/scripture/collections';
import type { PassagePreview } from '../../../domain/scripture/passage';
import { convertPassagePreview } from '../../../domain/text/text-preview';
import {
  isWholeBibleIncluded,
  listCollections,
  listCuratedPassages,
} from '../../../services/scripture';
import { useLibraryQuery } from '../../shared/queries';
import type { TextSection } from '../text-list';

export type CurationQuery = UseQueryResult<{
  hasWholeBible: boolean;
  collections: Collection[];
  sections: TextSection[];
}>;

/** Reads the collections, and the curated passages grouped by book. */
export function useCuration(): CurationQuery {
  return useLibraryQuery(['curation'], async (dependencies) => ({
    hasWholeBible: await isWholeBibleIncluded(dependencies),
    collections: await listCollections(dependencies),
    sections: groupByBook(await listCuratedPassages(dependencies)),
  }));
}

function groupByBook(passages: readonly PassagePreview[]): TextSection[] {
  return BOOKS.map((book) => ({
    heading: { title: book.name, variant: 'section' },
    rows: passages.filter(({ bookCode }) => bookCode === book.code).map(convertPassagePreview),
  }));
}

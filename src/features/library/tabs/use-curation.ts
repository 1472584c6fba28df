import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { BOOKS } from '../../../domain/scripture/books';
import type { Collection } from '../../../domain/scripture/collections';
import type { PassagePreview } from '../../../domain/scripture/passage';
import { convertPassagePreview } from '../../../domain/text/text-preview';
import {
  isWholeBibleIncluded,
  listCollections,
  listCuratedPassages,
} from '../../../services/scripture';
import { useDependencies } from '../../shared/app-dependencies';
import type { TextSection } from '../text-list';

interface Curation {
  hasWholeBible: boolean;
  collections: Collection[];
  sections: TextSection[];
}

/** Reads the collections, and the curated passages grouped by book, once in each run of the app. */
export function useCuration(): UseQueryResult<Curation> {
  const dependencies = useDependencies();

  return useQuery({
    queryKey: ['curation'],
    queryFn: async () => ({
      hasWholeBible: await isWholeBibleIncluded(dependencies),
      collections: await listCollections(dependencies),
      sections: groupByBook(await listCuratedPassages(dependencies)),
    }),
    gcTime: Infinity,
  });
}

function groupByBook(passages: readonly PassagePreview[]): TextSection[] {
  return BOOKS.map((book) => ({
    heading: { title: book.name, variant: 'section' },
    rows: passages.filter(({ bookCode }) => bookCode === book.code).map(convertPassagePreview),
  }));
}

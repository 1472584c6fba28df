import { keepPreviousData } from '@tanstack/react-query';
import { memo, useState, type ReactElement } from 'react';

import type { SearchResults } from '../../../domain/search/search-results';
import {
  DEFAULT_SEARCH_LIMITS,
  searchLibrary,
  type SearchLimits,
} from '../../../services/search/search-library';
import { EmptyState } from '../../../ui/empty-state';
import { ScrollContent } from '../../../ui/screen';
import { useUserQuery } from '../../shared/queries';
import { QueryFallback } from '../../shared/query-fallback';
import { TextList, type TextSection } from '../text-list';
import { countDirectMatches, DirectMatches } from './direct-matches';
import { createHitRow } from './search-hit-row';

const LIMIT_INCREMENT = 30;

const HIT_SECTIONS = [
  { key: 'prayers', limitKey: 'prayerLimit', title: 'My prayers', moreLabel: 'Show more prayers' },
  {
    key: 'scripture',
    limitKey: 'scriptureLimit',
    title: 'Scripture',
    moreLabel: 'Show more verses',
  },
] as const;

interface SearchRequest {
  queryText: string;
  limits: SearchLimits;
}

export function SearchResultList({ queryText }: { queryText: string }): ReactElement {
  const [extendedRequest, setExtendedRequest] = useState<SearchRequest | null>(null);
  const request =
    extendedRequest?.queryText === queryText
      ? extendedRequest
      : { queryText, limits: DEFAULT_SEARCH_LIMITS };

  // Each request has its own key, so a slow earlier one cannot replace a later one's results.
  const searchQuery = useUserQuery(
    ['search', request],
    async (dependencies) => ({
      request,
      results: await searchLibrary(dependencies, queryText, request.limits),
    }),
    { placeholderData: keepPreviousData },
  );
  if (searchQuery.data === undefined) return <QueryFallback query={searchQuery} />;

  return <LoadedResults {...searchQuery.data} onExtendRequest={setExtendedRequest} />;
}

interface LoadedResultsProps {
  request: SearchRequest;
  results: SearchResults;
  onExtendRequest: (request: SearchRequest) => void;
}

/** Memoized, so that a keystroke renders the list once: when its results arrive. */
const LoadedResults = memo(function LoadedResults({
  request: { queryText, limits },
  results,
  onExtendRequest,
}: LoadedResultsProps): ReactElement {
  const sections = HIT_SECTIONS.map(({ key, limitKey, title, moreLabel }): TextSection => {
    const extendedLimits = { ...limits, [limitKey]: limits[limitKey] + LIMIT_INCREMENT };
    const showMore = (): void => onExtendRequest({ queryText, limits: extendedLimits });
    return {
      heading: { title, variant: 'label' },
      rows: results[key].hits.map(createHitRow),
      action: results[key].hasMore ? { label: moreLabel, onPress: showMore } : undefined,
    };
  });

  const isEmpty =
    results.references.problem === null &&
    countDirectMatches(results) === 0 &&
    sections.every(({ rows }) => rows.length === 0);
  if (isEmpty) {
    return (
      <ScrollContent>
        <EmptyState
          skyPhases={['day']}
          title="Nothing found"
          message="Try other words, or a book and verse."
        />
      </ScrollContent>
    );
  }

  return (
    <TextList
      sections={sections}
      header={<DirectMatches results={results} />}
      scrollResetKey={queryText}
    />
  );
});

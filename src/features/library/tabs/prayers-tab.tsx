import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PrayerCursor } from '../../../domain/prayers/custom-prayer';
import { getPrayerPage } from '../../../services/custom-prayers';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { ScrollContent } from '../../../ui/screen';
import { COLUMN_STYLE, SPACING } from '../../../ui/tokens';
import { useDependencies } from '../../shared/app-dependencies';
import { USER_QUERY_KEY } from '../../shared/query-client';
import { QueryFallback } from '../../shared/query-fallback';
import { TextList } from '../text-list';
import { useIsInPicker } from '../text-picker-context';

export function PrayersTab(): ReactElement {
  const dependencies = useDependencies();
  const isInPicker = useIsInPicker();
  const pagesQuery = useInfiniteQuery({
    queryKey: [...USER_QUERY_KEY, 'prayerPages'],
    queryFn: ({ pageParam }) => getPrayerPage(dependencies, pageParam),
    initialPageParam: null as PrayerCursor | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = pagesQuery.data?.pages;
  const rows = useMemo(() => pages?.flatMap((page) => page.previews), [pages]);
  if (rows === undefined) return <QueryFallback query={pagesQuery} />;

  function loadNextPage(): void {
    // Cancelling a refetch would keep outdated pages in the list.
    if (pagesQuery.hasNextPage) void pagesQuery.fetchNextPage({ cancelRefetch: false });
  }

  if (rows.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          skyPhases={['dawn']}
          title="Add your own prayer or passage"
          message={
            isInPicker
              ? 'Write it under My prayers in the Library, and it will appear here.'
              : 'Any words that you love to pray.'
          }
        >
          {!isInPicker && <AddPrayerButton />}
        </EmptyState>
      </ScrollContent>
    );
  }

  const retryAction = { label: 'Show more prayers', onPress: loadNextPage };

  return (
    <TextList
      sections={[{ rows, action: pagesQuery.isFetchNextPageError ? retryAction : undefined }]}
      header={<View style={styles.header}>{!isInPicker && <AddPrayerButton />}</View>}
      onEndReached={loadNextPage}
    />
  );
}

function AddPrayerButton(): ReactElement {
  return (
    <Button
      label="Add a prayer"
      icon={Plus}
      onPress={() => router.navigate('/prayer/new')}
      style={styles.addButton}
    />
  );
}

const styles = StyleSheet.create({
  header: { ...COLUMN_STYLE, paddingTop: SPACING.sm },
  addButton: { marginBottom: SPACING.lg },
});

import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FAVOURITES_ROTATION_REF } from '../../../domain/text/text-ref';
import { listFavouritePreviews } from '../../../services/favourites';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { ScrollContent } from '../../../ui/screen';
import { COLUMN_STYLE, SPACING } from '../../../ui/tokens';
import { openNewSchedule } from '../../shared/navigation';
import { useUserQuery } from '../../shared/queries';
import { QueryFallback } from '../../shared/query-fallback';
import { TextList } from '../text-list';
import { useIsInPicker } from '../text-picker-context';
import { FavouritesRotationCard } from './favourites-rotation-card';

export function FavouritesTab({
  onBrowseScripture,
}: {
  onBrowseScripture: () => void;
}): ReactElement {
  const isInPicker = useIsInPicker();
  const favouritesQuery = useUserQuery(['favourites'], listFavouritePreviews);
  const favourites = favouritesQuery.data;
  if (favourites === undefined) return <QueryFallback query={favouritesQuery} />;

  if (favourites.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          skyPhases={['dusk']}
          title="No favourites yet"
          message="Tap the heart on any passage or prayer in the Library."
        >
          <Button label="Browse Scripture" variant="secondary" onPress={onBrowseScripture} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <TextList
      sections={[
        { heading: { title: 'Prayed in this order', variant: 'label' }, rows: favourites },
      ]}
      header={
        <View style={styles.header}>
          {isInPicker ? (
            <FavouritesRotationCard />
          ) : (
            <Button
              label="Use for a schedule"
              variant="secondary"
              icon={Clock}
              onPress={() => openNewSchedule(FAVOURITES_ROTATION_REF)}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { ...COLUMN_STYLE, paddingTop: SPACING.sm },
});

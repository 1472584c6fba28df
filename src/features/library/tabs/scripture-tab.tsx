import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { ButtonRow } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { COLUMN_STYLE, SPACING } from '../../../ui/tokens';
import { QueryFallback } from '../../shared/query-fallback';
import { TextList } from '../text-list';
import { useIsInPicker } from '../text-picker-context';
import { CollectionCarousels } from './collection-carousels';
import { FavouritesRotationCard } from './favourites-rotation-card';
import { useCuration } from './use-curation';

export function ScriptureTab(): ReactElement {
  const isInPicker = useIsInPicker();
  const curationQuery = useCuration();
  if (curationQuery.data === undefined) return <QueryFallback query={curationQuery} />;

  const { hasWholeBible, collections, sections } = curationQuery.data;

  return (
    <TextList
      sections={sections}
      header={
        <View style={styles.header}>
          {isInPicker && (
            <View style={styles.column}>
              <FavouritesRotationCard />
              <Section label="Rotate through a collection" />
            </View>
          )}
          <CollectionCarousels collections={collections} />
          {!isInPicker && (
            <View style={styles.column}>
              <WholeBibleLink isIncluded={hasWholeBible} />
            </View>
          )}
        </View>
      }
    />
  );
}

function WholeBibleLink({ isIncluded }: { isIncluded: boolean }): ReactElement {
  if (!isIncluded) {
    return (
      <Banner
        icon={BookOpen}
        title="The whole Bible is not included"
        message="This copy has the verses below. Add any other passage under My prayers."
      />
    );
  }

  return (
    <Card>
      <ButtonRow
        icon={BookOpen}
        title="The whole Bible"
        subtitle="Choose any verse or passage"
        onPress={() => router.navigate('/bible')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.sm },
  column: { ...COLUMN_STYLE, gap: SPACING.xl },
});

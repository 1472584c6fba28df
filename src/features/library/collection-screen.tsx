import { Redirect, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findCollection, type Collection } from '../../domain/scripture/collections';
import { convertPassagePreview } from '../../domain/text/text-preview';
import { listCollectionPassages } from '../../services/scripture';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Sky } from '../../ui/sky/sky';
import { Text } from '../../ui/text';
import { COLUMN_STYLE, RADIUS, SPACING } from '../../ui/tokens';
import { closeScreen, openNewSchedule } from '../shared/navigation';
import { useLibraryQuery } from '../shared/queries';
import { QueryFallback } from '../shared/query-fallback';
import { getCollectionSkyPhase } from './collection-sky';
import { TextList } from './text-list';

export function CollectionScreen(): ReactElement {
  const { tag } = useLocalSearchParams<{ tag: string }>();
  const collection = findCollection(tag);
  const passagesQuery = useLibraryQuery(['collection', tag], (dependencies) =>
    listCollectionPassages(dependencies, tag),
  );
  const passages = passagesQuery.data;
  if (collection === null || passages?.length === 0) return <Redirect href="/library" />;

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title="Collection" onBack={closeScreen} />
      {passages ? (
        <TextList
          header={<CollectionHeader collection={collection} />}
          sections={[
            {
              heading: { title: 'Prayed in this order', variant: 'label' },
              rows: passages.map(convertPassagePreview),
            },
          ]}
        />
      ) : (
        <QueryFallback query={passagesQuery} />
      )}
    </Screen>
  );
}

function CollectionHeader({ collection }: { collection: Collection }): ReactElement {
  const { tag, title, description } = collection;

  return (
    <View style={COLUMN_STYLE}>
      <Sky
        phase={getCollectionSkyPhase(tag)}
        minLandscapeHeight={116}
        sunRadius={22}
        sunX="78%"
        style={styles.sky}
        footer={
          <Button
            label="Use for a schedule"
            icon={Clock}
            onPress={() => openNewSchedule({ kind: 'rotate', id: null, collectionTag: tag })}
            style={styles.button}
          />
        }
      >
        <View style={styles.text}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="readingItalic">{description}</Text>
        </View>
      </Sky>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { borderRadius: RADIUS.sheet },
  text: { gap: SPACING.xs, paddingTop: SPACING.xxl, paddingHorizontal: SPACING.xl },
  button: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});

import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Collection } from '../../../domain/scripture/collections';
import { Icon } from '../../../ui/icon';
import { SkyWindow } from '../../../ui/sky/sky-window';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { COLUMN_STYLE, RADIUS, SCREEN_MARGIN, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { Chip } from '../chip';
import { getCollectionSkyPhase } from '../collection-sky';
import { useTextOption } from '../text-picker-context';

const WINDOW_WIDTH = 104;
/** The width at which four windows fill the column. */
const TABLET_WINDOW_WIDTH = 144;
/** The largest scale at which "Morning" fits `WINDOW_WIDTH`. */
const WINDOW_MAX_FONT_SCALE = 1.3;

/** The collections by hour as arched windows, above the collections by need as chips. */
export function CollectionCarousels({
  collections,
}: {
  collections: readonly Collection[];
}): ReactElement {
  return (
    <View style={styles.container}>
      {(['hour', 'need'] as const).map((group) => (
        <ScrollView
          key={group}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.carousel}
        >
          {collections
            .filter((collection) => collection.group === group)
            .map((collection) => (
              <CollectionButton key={collection.tag} collection={collection} />
            ))}
        </ScrollView>
      ))}
    </View>
  );
}

function CollectionButton({ collection }: { collection: Collection }): ReactElement {
  const { primary, background } = useColors();
  const isTablet = useSafeAreaFrame().width >= COLUMN_STYLE.maxWidth;
  const { tag, title, group } = collection;
  const { isSelected, onPress } = useTextOption({ kind: 'rotate', id: null, collectionTag: tag });
  const label = isSelected ? `${title} collection, Chosen` : `${title} collection`;

  if (group === 'need') {
    return (
      <Chip title={title} accessibilityLabel={label} isSelected={isSelected} onPress={onPress} />
    );
  }

  return (
    <Touchable role="button" aria-label={label} onPress={onPress}>
      <SkyWindow
        phase={getCollectionSkyPhase(tag)}
        width={isTablet ? TABLET_WINDOW_WIDTH : WINDOW_WIDTH}
      >
        <Text
          variant="section"
          isCentered
          maxFontSizeMultiplier={WINDOW_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      </SkyWindow>
      {isSelected && (
        <View style={[styles.checkmark, { backgroundColor: primary, borderColor: background }]}>
          <Icon icon={Check} color="onPrimary" size={18} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { ...COLUMN_STYLE, paddingHorizontal: 0, gap: SPACING.sm },
  carousel: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  title: { fontSize: 18, lineHeight: 26, paddingBottom: SPACING.xs },
  checkmark: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
});

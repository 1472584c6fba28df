import { FlashList } from '@shopify/flash-list';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findBook } from '../../domain/scripture/books';
import type { ChapterRef } from '../../domain/scripture/chapter';
import { formatChapterReference } from '../../domain/scripture/reference';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { COLUMN_STYLE, RADIUS, SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';
import { useDrawDistance } from '../../ui/use-draw-distance';
import { closeScreen } from '../shared/navigation';
import { openChapter } from './bible-navigation';

const COLUMN_COUNT = 5;
const CELL_MARGIN = SPACING.xs;

export function ChaptersScreen(): ReactElement {
  const { bookCode } = useLocalSearchParams<{ bookCode: string }>();
  const insets = useSafeAreaInsets();
  const drawDistanceProps = useDrawDistance();
  const book = findBook(bookCode);
  if (book === null) return <Redirect href="/library" />;

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader onBack={closeScreen} />
      <View style={styles.column}>
        <FlashList
          data={Array.from({ length: book.chapterCount }, (_, index) => index + 1)}
          {...drawDistanceProps}
          numColumns={COLUMN_COUNT}
          renderItem={({ item }) => <ChapterCell bookCode={bookCode} chapter={item} />}
          contentContainerStyle={{
            paddingHorizontal: SCREEN_MARGIN - CELL_MARGIN,
            paddingBottom: insets.bottom + SPACING.xl,
          }}
          ListHeaderComponent={
            <View style={styles.heading}>
              <Text role="heading" variant="title">
                {book.name}
              </Text>
              <Text color="textMuted">
                {bookCode === 'PSA' ? 'Choose a psalm' : 'Choose a chapter'}
              </Text>
            </View>
          }
        />
      </View>
    </Screen>
  );
}

function ChapterCell(chapterRef: ChapterRef): ReactElement {
  const { surface, border } = useColors();

  return (
    <Touchable
      role="button"
      aria-label={formatChapterReference(chapterRef)}
      onPress={() => openChapter(chapterRef)}
      style={[styles.cell, { backgroundColor: surface, borderColor: border }]}
    >
      <Text variant="reading" maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}>
        {chapterRef.chapter}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN_STYLE, flex: 1, paddingHorizontal: 0 },
  heading: { paddingHorizontal: CELL_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  cell: {
    minHeight: 56,
    margin: CELL_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});

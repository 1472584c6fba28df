import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ChapterRef } from '../../domain/scripture/chapter';
import { formatChapterReference } from '../../domain/scripture/reference';
import type { Chapter } from '../../services/scripture';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { COLUMN_STYLE, MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CELL_MAX_FONT_SCALE } from '../../ui/typography';

export function ChapterNavigationBar({ chapter }: { chapter: Chapter }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { previousChapter, nextChapter } = chapter;

  return (
    <View style={[styles.bar, { borderColor: colors.border, paddingBottom: insets.bottom }]}>
      <Text
        variant="caption"
        color="textMuted"
        isCentered
        maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
        style={styles.hint}
      >
        Tap a verse, or a first and last verse
      </Text>
      <View style={styles.links}>
        {previousChapter && <ChapterLink chapterRef={previousChapter} isNext={false} />}
        {nextChapter && <ChapterLink chapterRef={nextChapter} isNext />}
      </View>
    </View>
  );
}

interface ChapterLinkProps {
  chapterRef: ChapterRef;
  isNext: boolean;
}

function ChapterLink({ chapterRef, isNext }: ChapterLinkProps): ReactElement {
  const reference = formatChapterReference(chapterRef);

  return (
    <Touchable
      role="button"
      aria-label={`${isNext ? 'Next' : 'Previous'} chapter, ${reference}`}
      onPress={() => router.setParams({ ...chapterRef, verse: undefined })}
      style={[styles.link, isNext && styles.nextLink]}
    >
      <Icon icon={isNext ? ChevronRight : ChevronLeft} color="accent" size={18} />
      <Text
        variant="captionStrong"
        color="accent"
        maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {reference}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  hint: { ...COLUMN_STYLE, paddingTop: SPACING.md, marginBottom: -SPACING.xs },
  links: { ...COLUMN_STYLE, flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  link: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  nextLink: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
});

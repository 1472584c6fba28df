import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findVerseBlockIndex, type ChapterBlock } from '../../domain/scripture/chapter-layout';
import type { VerseSelection } from '../../domain/scripture/verse-selection';
import { Text } from '../../ui/text';
import { COLUMN_STYLE, RADIUS, SPACING } from '../../ui/tokens';
import { Paragraph, SectionHeading, VerseLines } from './chapter-blocks';

const TEXT_COLUMN_STYLE = { ...COLUMN_STYLE, paddingHorizontal: 24 };

interface ChapterTextProps {
  blocks: readonly ChapterBlock[];
  /** The verse to which the text is scrolled at first. */
  initialVerse: number;
  selection: VerseSelection | null;
  onPressVerse: (verse: number) => void;
}

export function ChapterText({
  blocks,
  initialVerse,
  ...selectionProps
}: ChapterTextProps): ReactElement {
  const initialIndex = initialVerse > 1 ? findVerseBlockIndex(blocks, initialVerse) : -1;

  return (
    <FlashList
      data={blocks}
      getItemType={(block) => block.type}
      initialScrollIndex={initialIndex === -1 ? undefined : initialIndex}
      contentContainerStyle={{ paddingBottom: RADIUS.sheet + SPACING.xl }}
      ListHeaderComponent={
        <Text variant="caption" color="textMuted" isCentered style={TEXT_COLUMN_STYLE}>
          Tap a verse, or a first and last verse.
        </Text>
      }
      renderItem={({ item: block }) => (
        <View style={TEXT_COLUMN_STYLE}>
          {block.type === 'heading' && <SectionHeading block={block} />}
          {block.type === 'paragraph' && <Paragraph block={block} {...selectionProps} />}
          {block.type === 'lines' && <VerseLines block={block} {...selectionProps} />}
        </View>
      )}
    />
  );
}

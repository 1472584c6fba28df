import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { findVerseBlockIndex, type ChapterBlock } from '../../domain/scripture/chapter-layout';
import type { VerseSelection } from '../../domain/scripture/verse-selection';
import { COLUMN_STYLE, RADIUS, SPACING } from '../../ui/tokens';
import { useDrawDistance } from '../../ui/use-draw-distance';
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
  const drawDistanceProps = useDrawDistance();
  const listRef = useRef<FlashListRef<ChapterBlock>>(null);

  // With `initialScrollIndex`, FlashList 2.0.2 can leave the blocks after that index blank.
  function scrollToInitialVerse(): void {
    const index = findVerseBlockIndex(blocks, initialVerse);
    if (initialVerse === 1 || index === -1) return;
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <FlashList
      ref={listRef}
      data={blocks}
      {...drawDistanceProps}
      getItemType={(block) => block.type}
      onLoad={scrollToInitialVerse}
      contentContainerStyle={{ paddingBottom: RADIUS.sheet + SPACING.xl }}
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

import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as InlineText, View } from 'react-native';

import type {
  HeadingBlock,
  LinesBlock,
  ParagraphBlock,
  VersePart,
} from '../../domain/scripture/chapter-layout';
import { removeLineBreaks } from '../../domain/scripture/passage';
import { isVerseSelected, type VerseSelection } from '../../domain/scripture/verse-selection';
import { joinLines } from '../../domain/text/prayer-text';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CELL_MAX_FONT_SCALE, TEXT_STYLES } from '../../ui/typography';

/** React Native cannot raise nested text, so a verse number uses the font's superscript digits. */
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SELECTION_RADIUS = 12;
const VERSE_PADDING = 6;
/** Tighter than prose, so that the rows of one wrapped line are closer than two lines. */
const POETRY_LINE_HEIGHT = 25;

interface SelectableBlockProps<Block> {
  block: Block;
  selection: VerseSelection | null;
  onPressVerse: (verse: number) => void;
}

export function SectionHeading({ block }: { block: HeadingBlock }): ReactElement {
  return (
    <View style={styles.heading}>
      {block.heading !== null && (
        <Text role="heading" variant="heading">
          {block.heading}
        </Text>
      )}
      {block.superscription !== null && (
        <Text variant="readingItalic" color="textMuted" style={styles.superscription}>
          {block.superscription}
        </Text>
      )}
    </View>
  );
}

export const Paragraph = memo(function Paragraph({
  block,
  selection,
  onPressVerse,
}: SelectableBlockProps<ParagraphBlock>): ReactElement {
  const colors = useColors();

  return (
    <Text variant="reading" style={styles.paragraph}>
      {block.parts.map((part, index) => {
        const isSelected = isVerseSelected(selection, part.verse);
        return (
          <InlineText
            key={index}
            role="checkbox"
            aria-label={formatVerseLabel(part)}
            aria-checked={isSelected}
            onPress={() => onPressVerse(part.verse)}
            style={isSelected && { backgroundColor: colors.accentMuted }}
          >
            {part.startsVerse && <VerseNumber verse={part.verse} />}
            {joinLines(part.lines)}{' '}
          </InlineText>
        );
      })}
    </Text>
  );
});

export const VerseLines = memo(function VerseLines({
  block,
  selection,
  onPressVerse,
}: SelectableBlockProps<LinesBlock>): ReactElement {
  const colors = useColors();
  const isSelected = isVerseSelected(selection, block.verse);
  const startsSelection = block.verse === selection?.verseStart;

  return (
    <Touchable
      role="checkbox"
      aria-label={formatVerseLabel(block)}
      aria-checked={isSelected}
      onPress={() => onPressVerse(block.verse)}
      style={[
        styles.verse,
        isSelected && { backgroundColor: colors.accentMuted },
        startsSelection && styles.selectionStart,
        block.verse === selection?.verseEnd && styles.selectionEnd,
        block.hasGapAbove && (startsSelection ? styles.outerGap : styles.innerGap),
      ]}
    >
      <Text
        variant="captionStrong"
        color="accent"
        maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
        style={styles.marginNumber}
      >
        {block.startsVerse && block.verse}
      </Text>
      <View style={styles.lines}>
        {block.lines.map(({ style, text }, index) => (
          <Text
            key={index}
            variant={style === 'selah' ? 'readingItalic' : 'reading'}
            color={style === 'selah' ? 'textMuted' : 'text'}
            style={lineStyles[style]}
          >
            {text}
          </Text>
        ))}
      </View>
    </Touchable>
  );
});

function VerseNumber({ verse }: { verse: number }): ReactElement {
  const colors = useColors();
  const digits = String(verse).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));

  return (
    <InlineText style={[styles.verseNumber, { color: colors.accent }]}>
      {`${digits}\u00A0`}
    </InlineText>
  );
}

function formatVerseLabel({ verse, lines }: VersePart): string {
  return `Verse ${verse}, ${removeLineBreaks(joinLines(lines))}`;
}

const lineStyles = StyleSheet.create({
  prose: {},
  poetry1: { lineHeight: POETRY_LINE_HEIGHT },
  poetry2: { lineHeight: POETRY_LINE_HEIGHT, paddingLeft: SPACING.lg },
  selah: { textAlign: 'right' },
});

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  superscription: { fontSize: 17, lineHeight: 24 },
  paragraph: { paddingVertical: 6 },
  verseNumber: { fontFamily: TEXT_STYLES.bodyStrong.fontFamily },
  verse: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: 6,
    marginHorizontal: -SPACING.lg,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    paddingVertical: VERSE_PADDING,
  },
  marginNumber: { minWidth: 22, fontSize: 12, lineHeight: 16, textAlign: 'right' },
  lines: { flex: 1, gap: 6 },
  selectionStart: { borderTopLeftRadius: SELECTION_RADIUS, borderTopRightRadius: SELECTION_RADIUS },
  selectionEnd: {
    borderBottomLeftRadius: SELECTION_RADIUS,
    borderBottomRightRadius: SELECTION_RADIUS,
  },
  // The same gap as a margin and as padding: only a gap inside the selection is coloured.
  outerGap: { marginTop: SPACING.lg },
  innerGap: { paddingTop: SPACING.lg + VERSE_PADDING },
});

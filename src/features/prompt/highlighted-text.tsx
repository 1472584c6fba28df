import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { joinLines, type TextLine } from '../../domain/text/prayer-text';
import { useColors } from '../../ui/theme';
import { COLUMN_STYLE, SPACING } from '../../ui/tokens';
import { EdgeFade } from './edge-fade';
import { HighlightedLine } from './highlighted-line';
import { listLineRanges, splitSpansByLine, type TextSpan } from './line-spans';
import type { TextSize } from './text-size';
import { useAutoScroll } from './use-auto-scroll';
import { useScrollOverflow } from './use-scroll-overflow';

/** Enough to fill a tablet. The remaining lines render after the first frame. */
const INITIAL_LINE_COUNT = 24;

/** Its offsets are in `joinLines(lines)`. */
export interface TextHighlight {
  spans: readonly TextSpan[];
  /** The character to keep in view. Null leaves the scroll position to the user. */
  activeOffset: number | null;
}

export const NO_HIGHLIGHT: TextHighlight = { spans: [], activeOffset: null };

export interface HighlightedTextProps {
  lines: readonly TextLine[];
  highlight: TextHighlight;
  textSize: TextSize;
  hasPoetryIndents?: boolean;
  /** Content above the text that scrolls with it. */
  header?: ReactNode;
  /** The background colours at the top and at the bottom; by default the screen's background. */
  edgeColors?: { top: string; bottom: string };
  /** What a screen reader says; by default the whole text. */
  accessibilityLabel?: string;
  /** Must keep its identity, or every line renders again. */
  onHiddenSpanPress?: (span: TextSpan) => void;
  style?: StyleProp<ViewStyle>;
}

/** A prayer text that scrolls with its highlight. It is one element for a screen reader. */
export function HighlightedText({
  lines,
  highlight: { spans, activeOffset },
  textSize: { fontSize, lineHeight },
  hasPoetryIndents = false,
  header,
  edgeColors,
  accessibilityLabel,
  onHiddenSpanPress,
  style,
}: HighlightedTextProps): ReactElement {
  const { background } = useColors();
  const text = useMemo(() => joinLines(lines), [lines]);
  const lineRanges = useMemo(() => listLineRanges(lines), [lines]);
  const lineSpans = splitSpansByLine(lineRanges, spans);
  const maxLineCount = useDeferredValue(Infinity, INITIAL_LINE_COUNT);
  const { viewportHeight, hasOverflowAbove, hasOverflowBelow, scrollViewProps } =
    useScrollOverflow();
  const { scrollViewRef, contentRef, lineRefs } = useAutoScroll({
    lineRanges,
    activeOffset,
    viewportHeight,
    lineHeight,
  });

  return (
    <View style={[styles.container, style]}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        alwaysBounceVertical={false}
        {...scrollViewProps}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {header}
          <View
            accessible
            role="article"
            aria-label={accessibilityLabel ?? text}
            style={styles.lines}
          >
            {lines.slice(0, maxLineCount).map((line, index) => (
              <HighlightedLine
                key={index}
                ref={lineRefs[index]}
                line={line}
                spans={lineSpans[index] ?? []}
                fontSize={fontSize}
                lineHeight={lineHeight}
                hasPoetryIndent={hasPoetryIndents}
                onHiddenSpanPress={onHiddenSpanPress}
              />
            ))}
          </View>
        </View>
      </ScrollView>
      {hasOverflowAbove && <EdgeFade edge="top" color={edgeColors?.top ?? background} />}
      {hasOverflowBelow && <EdgeFade edge="bottom" color={edgeColors?.bottom ?? background} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  content: { ...COLUMN_STYLE, paddingHorizontal: SPACING.xxl, paddingTop: SPACING.md },
  // A ragged edge looks as wide as the straight one with a smaller margin.
  lines: { marginEnd: -SPACING.sm },
});

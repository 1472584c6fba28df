import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { Text as NativeText, Platform, type TextStyle } from 'react-native';

import type { LineStyle, TextLine } from '../../domain/text/prayer-text';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import type { Colors } from '../../ui/tokens';
import type { TextSpan } from './line-spans';
import type { TextSize } from './text-size';

/** The system's font scale stops here, where a long word still fits the width of a phone. */
const MAX_SCALED_FONT_SIZE = 52;
const UNDERLINE_ALPHA_HEX = '73';
/** Android reads 'transparent', whose value is 0, as an undefined colour. */
const INVISIBLE_COLOR = 'rgba(255, 255, 255, 0)';
const LINE_GAP_EM = 0.32;
const INDENTS_EM: Record<LineStyle, number> = { prose: 0, poetry1: 0, poetry2: 1, selah: 2 };
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u;

interface HighlightedLineProps extends TextSize {
  ref?: Ref<NativeText>;
  line: TextLine;
  /** Consecutive spans that cover the line, with offsets in the whole text. */
  spans: readonly TextSpan[];
  hasPoetryIndent: boolean;
  onHiddenSpanPress?: (span: TextSpan) => void;
}

function getSpanStyle(kind: 'highlighted' | 'hidden', colors: Colors): TextStyle {
  if (kind === 'highlighted') {
    return {
      color: colors.accent,
      textDecorationLine: 'underline',
      textDecorationColor: `${colors.accent}${UNDERLINE_ALPHA_HEX}`,
    };
  }
  // Android ignores textDecorationColor, so it cannot draw a line through invisible text.
  if (Platform.OS === 'android') {
    return { color: INVISIBLE_COLOR, backgroundColor: colors.surfaceMuted };
  }
  return {
    color: INVISIBLE_COLOR,
    // An underline breaks at each descender, so one hidden word would look like two.
    textDecorationLine: 'line-through',
    textDecorationColor: colors.textMuted,
  };
}

/** Compares `spans` by value, because every recognition result creates them anew. */
function arePropsEqual(previous: HighlightedLineProps, next: HighlightedLineProps): boolean {
  return (
    previous.line === next.line &&
    previous.fontSize === next.fontSize &&
    previous.lineHeight === next.lineHeight &&
    previous.hasPoetryIndent === next.hasPoetryIndent &&
    previous.onHiddenSpanPress === next.onHiddenSpanPress &&
    previous.spans.length === next.spans.length &&
    previous.spans.every(({ kind, end }, index) => {
      const nextSpan = next.spans[index];
      return kind === nextSpan?.kind && end === nextSpan.end;
    })
  );
}

/** A span changes only colours and the underline, so the line always wraps at the same words. */
export const HighlightedLine = memo(function HighlightedLine({
  ref,
  line,
  spans,
  fontSize,
  lineHeight,
  hasPoetryIndent,
  onHiddenSpanPress,
}: HighlightedLineProps): ReactElement {
  const colors = useColors();
  // A no-break space keeps "O LORD" on one row.
  const lineText = line.text.replace(/\bO /g, 'O\u00A0');
  const lineStart = spans[0]?.start ?? 0;

  function renderSpan(span: TextSpan): ReactNode {
    const text = lineText.slice(span.start - lineStart, span.end - lineStart);
    if (span.kind === 'plain') return text;

    return (
      <NativeText
        key={span.start}
        suppressHighlighting
        onPress={span.kind === 'hidden' ? () => onHiddenSpanPress?.(span) : undefined}
        style={getSpanStyle(span.kind, colors)}
      >
        {text}
      </NativeText>
    );
  }

  return (
    <Text
      ref={ref}
      variant={line.style === 'selah' ? 'readingItalic' : 'reading'}
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / fontSize)}
      style={{
        fontSize,
        lineHeight,
        // An empty line separates two stanzas.
        height: line.text === '' ? lineHeight / 3 : undefined,
        marginBottom: fontSize * LINE_GAP_EM,
        marginStart: hasPoetryIndent ? fontSize * INDENTS_EM[line.style] : 0,
        textAlign: RIGHT_TO_LEFT_PATTERN.test(line.text) ? 'right' : undefined,
      }}
    >
      {spans.map(renderSpan)}
    </Text>
  );
}, arePropsEqual);

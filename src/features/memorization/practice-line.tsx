import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { listHiddenRanges, type HintLevel } from '../../domain/memorization/hidden-ranges';
import { splitLines } from '../../domain/text/prayer-text';
import type { TextHighlight } from '../prompt/highlighted-text';
import type { TextSpan } from '../prompt/line-spans';
import { SkyText } from '../prompt/sky-text';

/** Returns what a screen reader says: `text` with the word "blank" for each hidden span. */
function formatAccessibilityLabel(text: string, hiddenSpans: readonly TextSpan[]): string {
  return hiddenSpans
    .reduceRight(
      (label, { start, end }) => `${label.slice(0, start)} blank${label.slice(end)}`,
      text,
    )
    .replace(/\s+/g, ' ')
    .trim();
}

interface PracticeLineProps {
  text: string;
  hintLevel: HintLevel;
  highlight: TextHighlight;
}

/** A line whose hidden words appear when they are highlighted or tapped. */
export function PracticeLine({ text, hintLevel, highlight }: PracticeLineProps): ReactElement {
  const lines = useMemo(() => splitLines(text), [text]);
  const [revealedOffsets, setRevealedOffsets] = useState<readonly number[]>([]);
  const revealSpan = useCallback(
    ({ start }: TextSpan) => setRevealedOffsets((offsets) => [...offsets, start]),
    [],
  );

  const hiddenSpans = listHiddenRanges(text, hintLevel)
    .filter(({ start }) => !revealedOffsets.includes(start))
    .filter(
      ({ start, end }) => !highlight.spans.some((span) => span.start < end && span.end > start),
    )
    .map((range): TextSpan => ({ kind: 'hidden', ...range }));
  const spans = [...highlight.spans, ...hiddenSpans].sort(
    (first, second) => first.start - second.start,
  );

  return (
    <SkyText
      lines={lines}
      highlight={{ ...highlight, spans }}
      accessibilityLabel={formatAccessibilityLabel(text, hiddenSpans)}
      onHiddenSpanPress={revealSpan}
    />
  );
}

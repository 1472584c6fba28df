import type { IndexRange } from '../../domain/recitation/words';
import type { TextLine } from '../../domain/text/prayer-text';

/** A range of UTF-16 offsets with one appearance. A hidden span keeps its width. */
export interface TextSpan extends IndexRange {
  kind: 'plain' | 'highlighted' | 'hidden';
}

/** Returns the range of each line in `joinLines(lines)`. */
export function listLineRanges(lines: readonly TextLine[]): IndexRange[] {
  let start = 0;
  return lines.map(({ text }) => {
    const range = { start, end: start + text.length };
    start = range.end + 1;
    return range;
  });
}

/**
 * Returns, for each line, the spans that cover it: `spans` clipped to the line, with plain spans
 * between them. `spans` must be ascending and must not overlap.
 */
export function splitSpansByLine(
  lineRanges: readonly IndexRange[],
  spans: readonly TextSpan[],
): TextSpan[][] {
  let spanIndex = 0;

  return lineRanges.map((line) => {
    const lineSpans: TextSpan[] = [];
    let offset = line.start;

    function appendSpan(kind: TextSpan['kind'], end: number): void {
      if (end <= offset) return;
      lineSpans.push({ kind, start: offset, end });
      offset = end;
    }

    let span = spans[spanIndex];
    while (span && span.start < line.end) {
      appendSpan('plain', span.start);
      appendSpan(span.kind, Math.min(span.end, line.end));
      if (span.end > line.end) break;
      spanIndex += 1;
      span = spans[spanIndex];
    }
    appendSpan('plain', line.end);
    return lineSpans;
  });
}

/** Returns one span for each run of consecutive `wordIndexes`, so its underline is continuous. */
export function highlightWords(
  words: readonly IndexRange[],
  wordIndexes: readonly number[],
): TextSpan[] {
  const spans: TextSpan[] = [];
  for (const wordIndex of wordIndexes) {
    const word = words[wordIndex];
    if (!word) continue;
    const lastSpan = spans.at(-1);
    if (lastSpan && lastSpan.end === words[wordIndex - 1]?.end) lastSpan.end = word.end;
    else spans.push({ kind: 'highlighted', ...word });
  }
  return spans;
}

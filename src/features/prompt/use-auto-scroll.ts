import { createRef, useEffect, useMemo, useRef, type RefObject } from 'react';
import type { ScrollView, Text, View } from 'react-native';

import type { IndexRange } from '../../domain/recitation/words';
import { useReducedMotion } from '../../ui/motion';

/** Recognition lags behind the reader, so most of the viewport shows the text that follows. */
const VIEWPORT_FRACTION_ABOVE_OFFSET = 0.25;

interface AutoScrollOptions {
  lineRanges: readonly IndexRange[];
  activeOffset: number | null;
  viewportHeight: number;
  lineHeight: number;
}

interface AutoScrollRefs {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  lineRefs: RefObject<Text | null>[];
}

/** Scrolls, one row of text at a time, to keep the character at `activeOffset` in view. */
export function useAutoScroll({
  lineRanges,
  activeOffset,
  viewportHeight,
  lineHeight,
}: AutoScrollOptions): AutoScrollRefs {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const lineRefs = useMemo(() => lineRanges.map(() => createRef<Text>()), [lineRanges]);
  const lastTargetYRef = useRef<number>(null);

  useEffect(() => {
    if (activeOffset === null) {
      lastTargetYRef.current = null;
      return;
    }
    const lineIndex = lineRanges.findIndex(({ end }) => activeOffset < end);
    const line = lineRanges[lineIndex];
    if (!line || !contentRef.current) return;

    lineRefs[lineIndex]?.current?.measureLayout(contentRef.current, (_x, top, _width, height) => {
      // No API locates a character, so its row in a wrapped paragraph is interpolated.
      const lineFraction = (activeOffset - line.start) / (line.end - line.start);
      const rowTop = top + Math.floor((lineFraction * height) / lineHeight) * lineHeight;
      const targetY = Math.max(0, rowTop - viewportHeight * VIEWPORT_FRACTION_ABOVE_OFFSET);
      if (targetY === lastTargetYRef.current) return;
      lastTargetYRef.current = targetY;
      scrollViewRef.current?.scrollTo({ y: targetY, animated: !isMotionReduced });
    });
  }, [activeOffset, isMotionReduced, lineHeight, lineRanges, lineRefs, viewportHeight]);

  return { scrollViewRef, contentRef, lineRefs };
}

import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Content that extends past an edge by less than this is only padding. */
const OVERFLOW_TOLERANCE = 8;

interface ScrollOverflow {
  viewportHeight: number;
  hasOverflowAbove: boolean;
  hasOverflowBelow: boolean;
  scrollViewProps: ScrollViewProps;
}

/** Tracks which edges of a scroll view clip its content. */
export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtStart, setIsAtStart] = useState(true);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const isScrollable = viewportHeight > 0 && contentHeight - viewportHeight > OVERFLOW_TOLERANCE;

  return {
    viewportHeight,
    hasOverflowAbove: isScrollable && !isAtStart,
    hasOverflowBelow: isScrollable && !isAtEnd,
    scrollViewProps: {
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
      onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const remainingHeight = contentSize.height - layoutMeasurement.height - contentOffset.y;
        setIsAtStart(contentOffset.y <= OVERFLOW_TOLERANCE);
        setIsAtEnd(contentOffset.y > 0 && remainingHeight <= OVERFLOW_TOLERANCE);
      },
    },
  };
}

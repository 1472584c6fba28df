import { useState } from 'react';

/** How far beyond its viewport a recycling list renders, in points: about two rows. */
const DRAW_DISTANCE = 200;

interface DrawDistanceProps {
  drawDistance: number;
  onTouchStart: () => void;
  onScroll: () => void;
}

/** Returns props with which a `FlashList` renders no offscreen row until a touch or a scroll. */
export function useDrawDistance(): DrawDistanceProps {
  const [drawDistance, setDrawDistance] = useState(0);
  const extendDrawDistance = (): void => setDrawDistance(DRAW_DISTANCE);

  return { drawDistance, onTouchStart: extendDrawDistance, onScroll: extendDrawDistance };
}

/** How far beyond its viewport a recycling list renders, in points: about two rows. */
export const LIST_DRAW_DISTANCE = 200;

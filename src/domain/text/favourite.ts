import type { TextRef } from './text-ref';

export interface Favourite {
  textRef: TextRef;
  /** UTC timestamp. Rotation follows this order. */
  addedAt: string;
}

/** Identifies one passage (`PSA-23-1-6`) or one custom prayer. */
export interface TextRef {
  kind: 'library' | 'custom';
  id: string;
}

/** Selects the current favourite or, with `collectionTag`, the current passage of a collection. */
export interface RotationRef {
  kind: 'rotate';
  id: null;
  collectionTag?: string;
}

export type ScheduleTextRef = TextRef | RotationRef;

export const FAVOURITES_ROTATION_REF: RotationRef = { kind: 'rotate', id: null };

/** The text of an empty rotation, and the substitute for an unavailable text. */
export const DEFAULT_TEXT_REF: TextRef = { kind: 'library', id: 'PSA-118-24' };

export function isSameTextRef(first: TextRef, second: TextRef): boolean {
  return first.kind === second.kind && first.id === second.id;
}

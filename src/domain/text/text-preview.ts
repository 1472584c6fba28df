import type { PassagePreview } from '../scripture/passage';
import { parsePassageId } from '../scripture/passage-id';
import { formatReference } from '../scripture/reference';
import { createExcerpt } from '../search/excerpt';
import type { TextRef } from './text-ref';

/** A passage or a custom prayer as one row of a list. */
export interface TextPreview {
  textRef: TextRef;
  title: string;
  /** The opening words on one line. Null when the text is unavailable. */
  preview: string | null;
}

export function convertPassagePreview({ id, reference, preview }: PassagePreview): TextPreview {
  return { textRef: { kind: 'library', id }, title: reference, preview };
}

export function createPrayerPreview(prayer: {
  id: string;
  title: string;
  bodyPrefix: string;
}): TextPreview {
  const opening = prayer.bodyPrefix.replace(/\s+/g, ' ');
  const keepQuotationMarks = (text: string): string => text;
  return {
    textRef: { kind: 'custom', id: prayer.id },
    title: prayer.title,
    preview: createExcerpt(opening, () => [], keepQuotationMarks).text,
  };
}

/** Returns the title of an unavailable text, which is its reference when its id is well formed. */
export function formatUnavailableTitle({ kind, id }: TextRef): string {
  if (kind === 'custom') return 'Unavailable prayer';

  const range = parsePassageId(id);
  return range ? formatReference(range) : 'Unavailable passage';
}

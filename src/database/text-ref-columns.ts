import { FAVOURITES_ROTATION_REF, type ScheduleTextRef } from '../domain/text/text-ref';

export type TextRefColumns = {
  text_kind: ScheduleTextRef['kind'];
  text_id: string | null;
  collection_tag: string | null;
};

export function encodeTextRef(textRef: ScheduleTextRef): TextRefColumns {
  return {
    text_kind: textRef.kind,
    text_id: textRef.id,
    collection_tag: textRef.kind === 'rotate' ? (textRef.collectionTag ?? null) : null,
  };
}

export function decodeTextRef(columns: TextRefColumns): ScheduleTextRef {
  if (columns.text_kind !== 'rotate' && columns.text_id !== null) {
    return { kind: columns.text_kind, id: columns.text_id };
  }
  if (columns.collection_tag === null) return FAVOURITES_ROTATION_REF;
  return { kind: 'rotate', id: null, collectionTag: columns.collection_tag };
}

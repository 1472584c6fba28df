import type { SearchHit } from '../../../domain/search/search-results';
import type { TextRowContent } from '../text-row';

export function createHitRow(hit: SearchHit): TextRowContent {
  return {
    textRef: hit.textRef,
    title: hit.title,
    preview: hit.excerpt.text,
    marks: { title: hit.markedTitleRanges, preview: hit.excerpt.markedRanges },
  };
}

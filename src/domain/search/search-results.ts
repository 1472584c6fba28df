import type { Collection } from '../scripture/collections';
import type { TextRef } from '../text/text-ref';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Excerpt {
  /** One line, with an ellipsis where it was cut and no unmatched quotation mark. */
  text: string;
  /** Ascending and disjoint. Consecutive matched words share one range. */
  markedRanges: TextRange[];
}

export interface SearchHit {
  textRef: TextRef;
  /** The reference of a passage or the title of a prayer. */
  title: string;
  markedTitleRanges: TextRange[];
  excerpt: Excerpt;
}

/** `reference` and `chapterReference` are formatted for display. */
export type ReferenceProblem =
  | { kind: 'chapterOutOfRange'; bookCode: string; bookName: string; chapterCount: number }
  | { kind: 'verseOutOfRange'; chapterReference: string; lastVerse: number }
  | { kind: 'verseOmitted'; reference: string }
  | { kind: 'rangeAcrossChapters' }
  | { kind: 'notInFallbackLibrary'; reference: string };

export interface ReferenceResults {
  /** The passages that the query names or, after a `problem`, the nearest ones that exist. */
  passages: SearchHit[];
  /** The books that the query names without a chapter. */
  bookCodes: string[];
  problem: ReferenceProblem | null;
}

export interface HitPage {
  hits: SearchHit[];
  /** True when a higher limit returns more hits. */
  hasMore: boolean;
}

/** The sections, in display order. */
export interface SearchResults {
  references: ReferenceResults;
  collections: Collection[];
  prayers: HitPage;
  scripture: HitPage;
}

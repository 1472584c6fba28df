import type { CustomPrayer } from '../prayers/custom-prayer';
import { createPassagePreview, removeLineBreaks, type Passage } from '../scripture/passage';
import { formatPassageId } from '../scripture/passage-id';
import { balanceQuotationMarks } from '../scripture/quotation-marks';
import { formatReference } from '../scripture/reference';
import { parseVerseKey } from '../scripture/verse';
import { createExcerpt } from './excerpt';
import { findMarkedWords, mergeMarkedWords } from './marked-ranges';
import type { SearchHit } from './search-results';
import type { Section } from './sections';
import type { TermMatcher } from './terms';
import type { IndexedVerse } from './verse-ranking';

const QUOTATION_PATTERN =
  /„[^„“”]*[“”]|“[^“”]*”|«[^«»]*»|「[^「」]*」|『[^『』]*』|"[^\s"][^"]*"|‘[^‘]*’(?!\p{L})/u;
const QUOTATION_MARK_PATTERN = /[„“”«»「」『』"‘]|(?<!\p{L})’(?!\p{L})/u;
const QUOTATION_OR_MARK_PATTERN = new RegExp(
  `(${QUOTATION_PATTERN.source})|${QUOTATION_MARK_PATTERN.source}`,
  'gu',
);

export function createPassageHit(passage: Passage): SearchHit {
  const { id, reference, preview } = createPassagePreview(passage);
  return {
    textRef: { kind: 'library', id },
    title: reference,
    markedTitleRanges: [],
    excerpt: { text: preview, markedRanges: [] },
  };
}

export function createVerseHit(indexedVerse: IndexedVerse, matchTerms: TermMatcher): SearchHit {
  const { bookCode, chapter, verse } = parseVerseKey(indexedVerse.verseKey);
  const range = { bookCode, chapter, verseStart: verse, verseEnd: verse };
  return {
    textRef: { kind: 'library', id: formatPassageId(range) },
    title: formatReference(range),
    markedTitleRanges: [],
    excerpt: createExcerpt(removeLineBreaks(indexedVerse.text), matchTerms, balanceQuotationMarks),
  };
}

export function createSectionHit(section: Section, matchTerms: TermMatcher): SearchHit {
  return {
    textRef: { kind: 'library', id: section.passageId },
    title: section.reference,
    markedTitleRanges: [],
    excerpt: createExcerpt(section.heading, matchTerms, balanceQuotationMarks),
  };
}

export function createPrayerHit(
  { id, title, body }: Pick<CustomPrayer, 'id' | 'title' | 'body'>,
  matchTerms: TermMatcher,
): SearchHit {
  return {
    textRef: { kind: 'custom', id },
    title,
    markedTitleRanges: mergeMarkedWords(findMarkedWords(title, matchTerms)),
    excerpt: createExcerpt(body.replace(/\s+/g, ' '), matchTerms, removeUnmatchedQuotationMarks),
  };
}

/** A prayer can follow any language's convention, so the missing mark cannot be inferred. */
function removeUnmatchedQuotationMarks(text: string): string {
  return text.replace(QUOTATION_OR_MARK_PATTERN, '$1');
}

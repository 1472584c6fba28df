import { createExcerpt } from '../search/excerpt';
import { joinLines, type TextLine } from '../text/prayer-text';
import { formatPassageId, type PassageRange } from './passage-id';
import { balanceQuotationMarks } from './quotation-marks';
import { formatChapterReference, formatReference } from './reference';
import type { Verse } from './verse';

/** A verse range as it is shown alone and recited: without headings or superscriptions. */
export interface Passage extends PassageRange {
  id: string;
  reference: string;
  lines: TextLine[];
}

/** A passage as one row of a list. */
export interface PassagePreview {
  id: string;
  bookCode: string;
  reference: string;
  /** The passage's opening words on one line, with an ellipsis when it has more. */
  preview: string;
}

/** `verses` are the verses of `range`, in order. */
export function createPassage(range: PassageRange, verses: readonly Verse[]): Passage {
  const isWholeChapter = range.verseStart === 1 && verses.some((verse) => verse.endsChapter);
  const lines = mergeVerseLines(verses);
  const balancedTexts = balanceQuotationMarks(joinLines(lines)).split('\n');

  return {
    ...range,
    id: formatPassageId(range),
    reference: isWholeChapter ? formatChapterReference(range) : formatReference(range),
    lines: lines.map(({ style }, index) => ({ style, text: balancedTexts[index] ?? '' })),
  };
}

export function createPassagePreview({ id, bookCode, reference, lines }: Passage): PassagePreview {
  const text = removeLineBreaks(joinLines(lines.filter((line) => line.style !== 'selah')));
  const preview = createExcerpt(text, () => [], balanceQuotationMarks).text;
  return { id, bookCode, reference, preview };
}

/** Replaces each line break with a space, except after an em dash, which is set without one. */
export function removeLineBreaks(text: string): string {
  return text.replaceAll('—\n', '—').replaceAll('\n', ' ');
}

function mergeVerseLines(verses: readonly Verse[]): TextLine[] {
  const mergedLines: TextLine[] = [];
  for (const verse of verses) {
    verse.lines.forEach((line, lineIndex) => {
      const previousLine = mergedLines.at(-1);
      if (previousLine && lineIndex === 0 && !verse.startsBlock) {
        previousLine.text = removeLineBreaks(joinLines([previousLine, line]));
      } else {
        mergedLines.push({ ...line });
      }
    });
  }
  return mergedLines;
}

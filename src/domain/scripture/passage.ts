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
  /** The passage's text on one line. */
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
  const preview = lines
    .filter((line) => line.style !== 'selah')
    .map((line) => line.text)
    .join(' ');
  return { id, bookCode, reference, preview };
}

function mergeVerseLines(verses: readonly Verse[]): TextLine[] {
  const mergedLines: TextLine[] = [];
  for (const verse of verses) {
    verse.lines.forEach((line, lineIndex) => {
      const previousLine = mergedLines.at(-1);
      if (previousLine && lineIndex === 0 && !verse.startsBlock) {
        previousLine.text += ` ${line.text}`;
      } else {
        mergedLines.push({ ...line });
      }
    });
  }
  return mergedLines;
}

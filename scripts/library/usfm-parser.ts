import type { ChapterRef } from '../../src/domain/scripture/chapter';
import type { Verse } from '../../src/domain/scripture/verse';
import type { LineStyle } from '../../src/domain/text/prayer-text';
import { cleanUsfmText } from './usfm-text';

const LINE_STYLES_BY_MARKER: Record<string, LineStyle> = {
  p: 'prose',
  pc: 'prose',
  pmo: 'prose',
  d: 'prose',
  q1: 'poetry1',
  li1: 'poetry1',
  q2: 'poetry2',
  li2: 'poetry2',
  qr: 'poetry2',
};

/** Subheadings, cross-references, acrostic letters and the titles of major sections. */
const IGNORED_MARKERS = ['s2', 'r', 'qa', 'ms', 'mr'];

const SELAH_PATTERN = /^(Higgaion )?Selah$/;

/** The text after a numbered marker such as `\c 3` or `\v 16`, up to the next one. */
interface NumberedSection {
  number: number;
  usfmText: string;
}

/** Parses one book in the publisher's USFM, which has one paragraph on each line. */
export function parseUsfmBook(bookCode: string, usfmText: string): Verse[] {
  return splitAtMarker(usfmText, /^\\c (\d+)/m).sections.flatMap((section) =>
    parseChapter({ bookCode, chapter: section.number }, section.usfmText),
  );
}

function parseChapter(chapterRef: ChapterRef, usfmText: string): Verse[] {
  const verses: Verse[] = [];
  let heading: string | null = null;
  let previousMarker = '';

  for (const [, marker = '', content = ''] of usfmText.matchAll(/^\\(\w+)(.*)/gm)) {
    if (marker === 's1') {
      heading = cleanUsfmText(content);
    } else if (marker !== 'b' && !IGNORED_MARKERS.includes(marker)) {
      const { leadingText, sections } = splitAtMarker(content, /\\v (\d+)/);
      // Text before the first verse of a chapter is a range label, such as "Psalms 1–41".
      const continuedVerse = verses.at(-1);
      if (continuedVerse) appendText(continuedVerse, marker, leadingText);

      for (const [index, section] of sections.entries()) {
        const startsBlock = index === 0 && cleanUsfmText(leadingText) === '';
        const verse: Verse = {
          ...chapterRef,
          verse: section.number,
          heading,
          superscription: null,
          lines: [],
          startsBlock,
          startsStanza: startsBlock && previousMarker === 'b',
          endsChapter: false,
        };
        appendText(verse, marker, section.usfmText);
        verses.push(verse);
        heading = null;
      }
    }
    previousMarker = marker;
  }

  return verses.map((verse) => ({ ...verse, endsChapter: verse === verses.at(-1) }));
}

function appendText(verse: Verse, marker: string, usfmText: string): void {
  const style = LINE_STYLES_BY_MARKER[marker];
  if (!style) {
    throw new SyntaxError(
      `Unsupported USFM marker \\${marker} in ${verse.bookCode} ${verse.chapter}`,
    );
  }

  const text = cleanUsfmText(usfmText);
  if (text === '') return;

  // Outside the Psalms, the publisher uses `\d` for text that belongs to the verse.
  if (marker === 'd' && verse.bookCode === 'PSA') {
    verse.superscription = text;
  } else {
    verse.lines.push({ style: SELAH_PATTERN.test(text) ? 'selah' : style, text });
  }
}

function splitAtMarker(
  usfmText: string,
  markerPattern: RegExp,
): { leadingText: string; sections: NumberedSection[] } {
  const [leadingText = '', ...parts] = usfmText.split(markerPattern);
  const sections: NumberedSection[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    sections.push({ number: Number(parts[index]), usfmText: parts[index + 1] ?? '' });
  }
  return { leadingText, sections };
}

import type { TextLine } from '../text/prayer-text';
import type { Verse } from './verse';

/** Consecutive lines of one verse. */
export interface VersePart {
  verse: number;
  /** True for the part that shows the verse number. */
  startsVerse: boolean;
  lines: TextLine[];
}

export interface HeadingBlock extends Pick<Verse, 'heading' | 'superscription'> {
  type: 'heading';
}

/** Prose in which each part is one line, and flows on from the previous part. */
export interface ParagraphBlock {
  type: 'paragraph';
  parts: VersePart[];
}

/** Lines of one verse, each set on its own. */
export interface LinesBlock extends VersePart {
  type: 'lines';
  hasGapAbove: boolean;
}

export type ChapterBlock = HeadingBlock | ParagraphBlock | LinesBlock;

/** Sets `verses` as in a printed Bible: prose in paragraphs, and poetry line by line. */
export function createFlowingBlocks(verses: readonly Verse[]): ChapterBlock[] {
  const blocks: ChapterBlock[] = [];
  for (const verse of verses) {
    blocks.push(...createHeadingBlocks(verse));
    for (const [lineIndex, line] of verse.lines.entries()) {
      const part = { verse: verse.verse, startsVerse: lineIndex === 0, lines: [line] };
      if (line.style === 'prose') appendProse(blocks, part, verse);
      else appendPoetry(blocks, part, verse);
    }
  }
  return blocks;
}

/** Sets each verse as one block, which a screen reader can focus and select. */
export function createVerseBlocks(verses: readonly Verse[]): ChapterBlock[] {
  return verses.flatMap((verse): ChapterBlock[] => [
    ...createHeadingBlocks(verse),
    {
      type: 'lines',
      verse: verse.verse,
      startsVerse: true,
      lines: verse.lines,
      hasGapAbove: verse.startsStanza,
    },
  ]);
}

/** Returns the index of the first block that contains `verse`, or -1. */
export function findVerseBlockIndex(blocks: readonly ChapterBlock[], verse: number): number {
  return blocks.findIndex((block) =>
    block.type === 'paragraph'
      ? block.parts.some((part) => part.verse === verse)
      : block.type === 'lines' && block.verse === verse,
  );
}

function createHeadingBlocks({ heading, superscription }: Verse): HeadingBlock[] {
  if (heading === null && superscription === null) return [];
  return [{ type: 'heading', heading, superscription }];
}

function appendProse(blocks: ChapterBlock[], part: VersePart, { startsBlock }: Verse): void {
  const lastBlock = blocks.at(-1);
  if (lastBlock?.type === 'paragraph' && part.startsVerse && !startsBlock) {
    lastBlock.parts.push(part);
  } else {
    blocks.push({ type: 'paragraph', parts: [part] });
  }
}

function appendPoetry(blocks: ChapterBlock[], part: VersePart, { startsStanza }: Verse): void {
  const lastBlock = blocks.at(-1);
  const followsPoetry = lastBlock?.type === 'lines';
  if (followsPoetry && !part.startsVerse) lastBlock.lines.push(...part.lines);
  else blocks.push({ type: 'lines', ...part, hasGapAbove: followsPoetry && startsStanza });
}

import { findMarkedWords, mergeMarkedWords, type MarkedWord } from './marked-ranges';
import type { Excerpt, TextRange } from './search-results';
import type { TermMatcher } from './terms';

/** About three lines on a phone. */
const MAX_EXCERPT_LENGTH = 140;
const LEADING_CONTEXT_LENGTH = 30;
/** An excerpt boundary moves to a space within this distance; unspaced text has none. */
const MAX_BOUNDARY_SHIFT = 20;

/** Returns the part of the one-line `text` that matches the most terms. */
export function createExcerpt(
  text: string,
  matchTerms: TermMatcher,
  balanceQuotations: (text: string) => string,
): Excerpt {
  const shortenedText =
    text.length > MAX_EXCERPT_LENGTH
      ? shortenText(text, findDensestRange(findMarkedWords(text, matchTerms)))
      : text;
  const balancedText = balanceQuotations(shortenedText);

  return {
    text: balancedText,
    markedRanges: mergeMarkedWords(findMarkedWords(balancedText, matchTerms)),
  };
}

/** Returns the range that fits in an excerpt with the most distinct terms in the fewest words. */
function findDensestRange(markedWords: readonly MarkedWord[]): TextRange {
  let densest = { start: 0, end: 0, termCount: 0, wordCount: 0 };
  // The latest match of each term that is within an excerpt's length, in text order.
  let windowWords: MarkedWord[] = [];

  for (const lastWord of markedWords) {
    windowWords = windowWords.filter(
      ({ termIndex, start }) =>
        termIndex !== lastWord.termIndex && lastWord.end - start <= MAX_EXCERPT_LENGTH,
    );
    windowWords.push(lastWord);

    const [firstWord = lastWord] = windowWords;
    const termCount = windowWords.length;
    const wordCount = lastWord.wordIndex - firstWord.wordIndex + 1;
    const isDenser = termCount === densest.termCount && wordCount < densest.wordCount;
    if (termCount > densest.termCount || isDenser) {
      densest = { start: firstWord.start, end: lastWord.end, termCount, wordCount };
    }
  }
  return densest;
}

function shortenText(text: string, requiredRange: TextRange): string {
  const start = findStartOffset(text, requiredRange);
  const end = findEndOffset(text, start + MAX_EXCERPT_LENGTH, requiredRange);
  // A boundary inside a surrogate pair would leave half of an emoji.
  const slice = text.slice(start, end).replace(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, '');

  const prefixedSlice = start > 0 ? `…${slice}` : slice;
  return end < text.length ? `${prefixedSlice.replace(/[ ,;:.—]+$/, '')}…` : prefixedSlice;
}

function findStartOffset(text: string, requiredRange: TextRange): number {
  if (requiredRange.end <= MAX_EXCERPT_LENGTH) return 0;

  const contextStart = Math.min(
    requiredRange.start - LEADING_CONTEXT_LENGTH,
    text.length - MAX_EXCERPT_LENGTH,
  );
  const minOffset = Math.max(contextStart, requiredRange.end - MAX_EXCERPT_LENGTH);
  const wordStart = text.indexOf(' ', minOffset - 1) + 1;
  const isNearWordStart = wordStart > 0 && wordStart - minOffset <= MAX_BOUNDARY_SHIFT;
  return Math.min(isNearWordStart ? wordStart : minOffset, requiredRange.start);
}

function findEndOffset(text: string, maxOffset: number, requiredRange: TextRange): number {
  if (maxOffset >= text.length) return text.length;

  const wordEnd = Math.max(text.lastIndexOf(' ', maxOffset), requiredRange.end);
  return Math.abs(maxOffset - wordEnd) <= MAX_BOUNDARY_SHIFT ? wordEnd : maxOffset;
}

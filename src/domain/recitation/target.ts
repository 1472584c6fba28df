import type { Strictness } from '../settings/settings';
import { listTrailingPhrases, type Phrase } from './phrases';
import { splitSegments } from './segments';
import { tokenizeWord } from './tokens';
import { type IndexRange, splitWords } from './words';

export interface RecitationOptions {
  strictness: Strictness;
  locale: string;
}

export interface Segment {
  index: number;
  wordRange: IndexRange;
  tokenRange: IndexRange;
  /** The number of required tokens in the text up to the end of this segment. */
  endPosition: number;
  /** The number of matched required tokens that reaches the threshold. */
  minMatchCount: number;
}

export interface TargetToken {
  text: string;
  index: number;
  wordIndex: number;
  /** The number of required tokens in the text up to and including this token. */
  position: number;
  segment: Segment;
  /** The phrases that end with this token, within its segment. */
  phrases: readonly Phrase[];
}

/** The text to recite, prepared once for the alignment. */
export interface Target {
  isEnglish: boolean;
  words: readonly IndexRange[];
  tokens: readonly TargetToken[];
  segments: readonly Segment[];
}

interface WordToken {
  text: string;
  wordIndex: number;
  isOptional: boolean;
}

const THRESHOLD_PERCENTAGES: Record<Strictness, number> = { standard: 80, relaxed: 65 };

export function createTarget(text: string, { strictness, locale }: RecitationOptions): Target {
  const isEnglish = /^en([-_]|$)/i.test(locale);
  const words = splitWords(text);
  const tokensByWord = tokenizeText(text, words, isEnglish);
  const tokens: TargetToken[] = [];
  const segments: Segment[] = [];
  let position = 0;
  for (const wordRange of splitSegments(text, words)) {
    const wordTokens = tokensByWord.slice(wordRange.start, wordRange.end).flat();
    const requiredCount = wordTokens.filter((token) => !token.isOptional).length;
    if (requiredCount === 0) continue;
    const segment: Segment = {
      index: segments.length,
      wordRange,
      tokenRange: { start: tokens.length, end: tokens.length + wordTokens.length },
      endPosition: position + requiredCount,
      minMatchCount: Math.ceil((requiredCount * THRESHOLD_PERCENTAGES[strictness]) / 100),
    };
    segments.push(segment);
    const tokenTexts: string[] = [];
    for (const { text: tokenText, wordIndex, isOptional } of wordTokens) {
      if (!isOptional) position += 1;
      tokenTexts.push(tokenText);
      const phrases = listTrailingPhrases(tokenTexts, isEnglish);
      tokens.push({ text: tokenText, index: tokens.length, wordIndex, position, segment, phrases });
    }
  }
  return { isEnglish, words, tokens, segments };
}

/** "[16]", "(16)" or "¹⁶". */
const MARKED_VERSE_NUMBER = /^(?:[[(]\d{1,3}[\])]|[⁰¹²³⁴-⁹]+)/;
/** "16", "3:16" or the start of "16For", and not that of "144,000" or "16th". */
const PLAIN_VERSE_NUMBER = /^\d{1,3}(?::\d{1,3})?(?![,.]?\d|(?:st|nd|rd|th)\b)/;
const VERSE_BOUNDARY = /^\s*$|\n|[.!?,;:—’”'")。]\s*$/;

function tokenizeText(
  text: string,
  words: readonly IndexRange[],
  isEnglish: boolean,
): WordToken[][] {
  const tokensByWord = words.map(({ start, end }, wordIndex) => {
    const word = text.slice(start, end);
    const precedingText = text.slice(words[wordIndex - 1]?.start, start);
    const verseNumber = findVerseNumber(word, precedingText);
    const optionalCount = verseNumber ? tokenizeWord(verseNumber, isEnglish).length : 0;
    return tokenizeWord(word, isEnglish).map((token, index) => ({
      text: token,
      wordIndex,
      isOptional: index < optionalCount || token === 'selah',
    }));
  });
  if (tokensByWord.flat().some((token) => !token.isOptional)) return tokensByWord;
  return tokensByWord.map((tokens) => tokens.map((token) => ({ ...token, isOptional: false })));
}

function findVerseNumber(word: string, precedingText: string): string | undefined {
  const plainNumber = VERSE_BOUNDARY.test(precedingText) ? PLAIN_VERSE_NUMBER.exec(word) : null;
  return (plainNumber ?? MARKED_VERSE_NUMBER.exec(word))?.[0];
}

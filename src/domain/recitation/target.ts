import type { Strictness } from '../settings/settings';
import { extendPhrases, getLanguage, type Language, type Phrase } from './phrases';
import { splitSegments } from './segments';
import { tokenizeText } from './text-tokens';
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
  language: Language;
  words: readonly IndexRange[];
  tokens: readonly TargetToken[];
  segments: readonly Segment[];
}

const THRESHOLD_PERCENTAGES: Record<Strictness, number> = { standard: 80, relaxed: 65 };

export function createTarget(text: string, { strictness, locale }: RecitationOptions): Target {
  const language = getLanguage(locale);
  const words = splitWords(text);
  const tokensByWord = tokenizeText(text, words, language.isEnglish);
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
    let phrases: Phrase[] = [];
    for (const { text: tokenText, wordIndex, isOptional } of wordTokens) {
      if (!isOptional) position += 1;
      phrases = extendPhrases(phrases, tokenText, language);
      tokens.push({ text: tokenText, index: tokens.length, wordIndex, position, segment, phrases });
    }
  }
  return { language, words, tokens, segments };
}

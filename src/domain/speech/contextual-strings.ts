import type { SpeechText } from './speech-text';

/** Apple's limit. */
const MAX_CONTEXTUAL_STRING_COUNT = 100;

/** A capitalized word of three or more letters that does not begin a sentence. */
const NAME_PATTERN = /(?<=[\p{L},;]\s)\p{Lu}\p{Ll}{2,}/gu;

/** Length approximates rarity: the most frequent English words are short. */
const LONG_WORD_PATTERN = /\p{L}{8,}/gu;

/**
 * Lists the unusual words of Scripture, names first. The recognizer can send them to its service,
 * so a custom prayer has none.
 */
export function listContextualStrings({ text, locale }: SpeechText): string[] {
  const isScripture = locale === null;
  if (!isScripture) return [];

  const names = text.match(NAME_PATTERN) ?? [];
  const longWords = text.match(LONG_WORD_PATTERN) ?? [];
  return [...new Set([...names, ...longWords])].slice(0, MAX_CONTEXTUAL_STRING_COUNT);
}

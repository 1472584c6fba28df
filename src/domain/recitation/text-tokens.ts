import { tokenizeWord } from './tokens';
import type { IndexRange } from './words';

interface WordToken {
  text: string;
  wordIndex: number;
  isOptional: boolean;
}

/** "[16]", "(16)" or "¹⁶". */
const MARKED_VERSE_NUMBER = /^(?:[[(]\d{1,3}[\])]|[⁰¹²³⁴-⁹]+)/;
/** "16", "3:16" or the start of "16For", and not that of "144,000" or "16th". */
const PLAIN_VERSE_NUMBER = /^\d{1,3}(?::\d{1,3})?(?![,.]?\d|(?:st|nd|rd|th)\b)/;
const VERSE_BOUNDARY = /^\s*$|\n|[.!?,;:—’”'")。]\s*$/;

/**
 * Returns the tokens of each of `words`. "Selah" and verse numbers are optional, unless the text has
 * nothing else.
 */
export function tokenizeText(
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

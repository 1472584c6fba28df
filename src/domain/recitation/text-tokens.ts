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
const LINE_START = /^\s*$|\n/;
/** The last word of "the descendants of Arah, 775;". */
const NUMBER_AT_CLAUSE_END = /^\d+[.,;]/;
const VERSE_END = /[.!?,;:—’”'")。，；।]\s*$/;
const CAPITALIZED_VERSE_START = /^\d+\s*[“‘"']?\p{Lu}\p{Ll}/u;
/** The "a" of "a hundred", which has to match the "one" that "100" expands to. */
const ARTICLE_OF_NUMBER = /^\W?a[\s-]+(?:hundred|thousand|million)/i;

/**
 * Returns the tokens of each of `words`. "Selah" and verse numbers are optional, unless the text
 * has nothing else.
 */
export function tokenizeText(
  text: string,
  words: readonly IndexRange[],
  isEnglish: boolean,
): WordToken[][] {
  const tokensByWord = words.map(({ start, end }, wordIndex) => {
    const textBeforeWord = text.slice(words[wordIndex - 1]?.start, start);
    const wordAndNextWord = text.slice(start, words[wordIndex + 1]?.end);
    const verseNumber = findVerseNumber(textBeforeWord, wordAndNextWord);
    const optionalCount = verseNumber ? tokenizeWord(verseNumber, isEnglish).length : 0;
    const isArticleOfNumber = isEnglish && ARTICLE_OF_NUMBER.test(wordAndNextWord);
    const word = isArticleOfNumber ? 'one' : text.slice(start, end);
    return tokenizeWord(word, isEnglish).map((token, index) => ({
      text: token,
      wordIndex,
      isOptional: index < optionalCount || token === 'selah',
    }));
  });
  if (tokensByWord.flat().some((token) => !token.isOptional)) return tokensByWord;
  return tokensByWord.map((tokens) => tokens.map((token) => ({ ...token, isOptional: false })));
}

function findVerseNumber(textBeforeWord: string, wordAndNextWord: string): string | undefined {
  const plainNumber = PLAIN_VERSE_NUMBER.exec(wordAndNextWord)?.[0];
  if (plainNumber === undefined) return MARKED_VERSE_NUMBER.exec(wordAndNextWord)?.[0];
  if (LINE_START.test(textBeforeWord)) return plainNumber;
  if (NUMBER_AT_CLAUSE_END.test(wordAndNextWord)) return undefined;
  const isBetweenVerses =
    VERSE_END.test(textBeforeWord) || CAPITALIZED_VERSE_START.test(wordAndNextWord);
  return isBetweenVerses ? plainNumber : undefined;
}

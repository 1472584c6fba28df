import { splitWords, type IndexRange } from '../recitation/words';

/** How much of a line shows before it is spoken. */
export type HintLevel = 'all' | 'someWords' | 'firstLetters' | 'none';

/** Matches a word without its outer punctuation. Group 1 is its first letter, with its marks. */
const WORD_PATTERN = /([\p{L}\p{N}]\p{M}*)(?:.*[\p{L}\p{N}\p{M}])?/u;
const LETTER_PATTERN = /[\p{L}\p{M}]/u;

/** Returns the ascending ranges of `text` that `hintLevel` hides. Punctuation always shows. */
export function listHiddenRanges(text: string, hintLevel: HintLevel): IndexRange[] {
  if (hintLevel === 'all') return [];

  return splitWords(text).flatMap((word, wordIndex) => {
    const match = WORD_PATTERN.exec(text.slice(word.start, word.end));
    if (!match || (hintLevel === 'someWords' && wordIndex % 2 === 0)) return [];

    const [letters, firstLetter = ''] = match;
    const start = word.start + match.index;
    const end = start + letters.length;
    // In a script without spaces each character is a word, and only the first of a clause shows.
    const showsFirstLetter =
      hintLevel === 'firstLetters' && !LETTER_PATTERN.test(text.charAt(start - 1));
    const hiddenStart = showsFirstLetter ? start + firstLetter.length : start;
    return hiddenStart < end ? { start: hiddenStart, end } : [];
  });
}

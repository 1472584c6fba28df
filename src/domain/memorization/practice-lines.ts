import { hasRecitableWords } from '../recitation/recitation';
import { splitWords } from '../recitation/words';
import type { TextLine } from '../text/prayer-text';

const MIN_WORD_COUNT = 3;

/** In order of preference. A line of more than `maxWordCount` words is divided at `pattern`. */
const BOUNDARIES = [
  { pattern: /\p{Sentence_Terminal}\p{P}*$/u, maxWordCount: 8 },
  { pattern: /[\p{Terminal_Punctuation}–—]\p{P}*$/u, maxWordCount: 11 },
  { pattern: /$/u, maxWordCount: 16 },
];

/** Divides `text` at the boundary nearest to its middle, until each part is easy to repeat. */
function splitPhrases(text: string): string[] {
  const words = splitWords(text);
  const innerWords = words.slice(MIN_WORD_COUNT - 1, -MIN_WORD_COUNT);
  const getDistanceToMiddle = (offset: number): number => Math.abs(offset - text.length / 2);

  for (const { pattern, maxWordCount } of BOUNDARIES) {
    if (words.length <= maxWordCount) break;
    const [offset] = innerWords
      .filter(({ start, end }) => pattern.test(text.slice(start, end)))
      .map(({ end }) => end)
      .sort((first, second) => getDistanceToMiddle(first) - getDistanceToMiddle(second));
    if (offset !== undefined)
      return [text.slice(0, offset), text.slice(offset)].flatMap(splitPhrases);
  }
  return [text.trim()];
}

/** Returns the lines that the app says and the user repeats. Each has a word to recite. */
export function listPracticeLines(lines: readonly TextLine[]): string[] {
  return lines
    .filter(({ style }) => style !== 'selah')
    .flatMap(({ text }) => splitPhrases(text))
    .filter(hasRecitableWords);
}

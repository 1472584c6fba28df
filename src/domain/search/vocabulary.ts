import { findModernWord, listModernSpellings } from './modern-forms';
import { isStopWord } from './stop-words';
import { listSynonyms } from './synonyms';

/** Longer than any word of the library, and than any two words typed without a space. */
const MAX_CORRECTABLE_LENGTH = 24;

/** A word of the library. */
export interface VocabularyWord {
  word: string;
  /** The fraction of the verses that contain `word`. */
  frequency: number;
}

/** The library's words that relate to a query, by lookup word. Each list has the commonest first. */
export interface Vocabulary {
  /** The words with the same stem, including the lookup word if the library has it. */
  inflections: ReadonlyMap<string, VocabularyWord[]>;
  completions: ReadonlyMap<string, VocabularyWord[]>;
}

/** Returns every word whose inflections can match one of `words`. */
export function listLookupWords(words: readonly string[]): string[] {
  return words.flatMap((word, index) => [
    ...listSpellings(word),
    ...listSynonyms(findModernWord(word) ?? word),
    ...listCompounds(words, index),
  ]);
}

/** Returns `word` and what it is in modern American English, likeliest first. */
export function listSpellings(word: string): string[] {
  const modernWord = findModernWord(word);
  return modernWord ? [modernWord, word] : [word, ...listModernSpellings(word)];
}

/** Joins the word at `index` to each neighbour, as in "broken hearted" and "for ever". */
export function listCompounds(words: readonly string[], index: number): string[] {
  return [words.slice(Math.max(index - 1, 0), index + 1), words.slice(index, index + 2)]
    .filter((pair) => pair.length === 2)
    .map((pair) => pair.join(''));
}

/** Ignores what the stemmer wrongly connects to a stop word, such as "one" to "on". */
export function listInflections({ inflections }: Vocabulary, word: string): VocabularyWord[] {
  return (inflections.get(word) ?? []).filter(
    (entry) => entry.word === word || !(isStopWord(word) || isStopWord(entry.word)),
  );
}

export function isLibraryWord({ inflections }: Vocabulary, word: string): boolean {
  return inflections.get(word)?.some((entry) => entry.word === word) ?? false;
}

/** Returns whether `word` could be English and is in neither the library nor the word tables. */
export function isMisspelled(vocabulary: Vocabulary, word: string): boolean {
  return (
    /^[a-z]+$/.test(word) &&
    word.length <= MAX_CORRECTABLE_LENGTH &&
    !listSpellings(word).some((spelling) => isLibraryWord(vocabulary, spelling)) &&
    listSynonyms(word).length === 0
  );
}

import { splitWords, UNSPACED_CHARACTERS } from './words';

/** The first words of a longer query already identify a verse, and the limit bounds the work. */
const MAX_WORD_COUNT = 24;
/** FTS5 reads a word's matches once for each occurrence of the word in a phrase. */
const MAX_OCCURRENCE_COUNT = 4;

const QUOTED_PHRASE_PATTERN = /["“„«][^"“”„«»]+["”“»]/g;
const UNSPACED_RUN_PATTERN = new RegExp(`[${UNSPACED_CHARACTERS}]{2,}`, 'gu');

export interface WordQuery {
  words: string[];
  /** Word sequences that a result must contain: quoted text, and runs of unspaced characters. */
  requiredPhrases: string[][];
  /** True when nothing follows the last word, which may therefore be incomplete. */
  endsWithPrefix: boolean;
}

export function parseWordQuery(query: string): WordQuery {
  const typedWords = splitWords(query);
  const words = truncateWords(typedWords);
  const phrases = [QUOTED_PHRASE_PATTERN, UNSPACED_RUN_PATTERN].flatMap(
    (pattern) => query.match(pattern) ?? [],
  );

  return {
    words,
    requiredPhrases: phrases
      .map((phrase) => truncateWords(splitWords(phrase)))
      .filter((phraseWords) => phraseWords.length > 0),
    endsWithPrefix: words.length === typedWords.length && /[\p{L}\p{N}\p{M}]['’]?$/u.test(query),
  };
}

function truncateWords(words: readonly string[]): string[] {
  const keptWords: string[] = [];
  for (const word of words.slice(0, MAX_WORD_COUNT)) {
    if (keptWords.filter((keptWord) => keptWord === word).length === MAX_OCCURRENCE_COUNT) break;
    keptWords.push(word);
  }
  return keptWords;
}

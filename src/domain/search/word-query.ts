import { splitWords, UNSPACED_CHARACTERS } from './words';

/** The first words of a longer query already identify a verse, and the limit bounds the work. */
const MAX_WORD_COUNT = 24;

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
  const words = splitWords(query);
  const phrases = [QUOTED_PHRASE_PATTERN, UNSPACED_RUN_PATTERN].flatMap(
    (pattern) => query.match(pattern) ?? [],
  );

  return {
    words: words.slice(0, MAX_WORD_COUNT),
    requiredPhrases: phrases
      .map((phrase) => splitWords(phrase).slice(0, MAX_WORD_COUNT))
      .filter((phraseWords) => phraseWords.length > 0),
    endsWithPrefix: words.length <= MAX_WORD_COUNT && /[\p{L}\p{N}\p{M}]['’]?$/u.test(query),
  };
}

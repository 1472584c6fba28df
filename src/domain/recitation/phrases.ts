import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';

/**
 * Consecutive tokens that are compared as one word, because a recognizer splits and joins words:
 * "for ever more" and "forevermore".
 */
export interface Phrase {
  tokens: readonly string[];
  /** The tokens without spaces. */
  spelling: string;
  /** Empty where Double Metaphone does not apply. */
  phoneticKey: string;
}

export const MAX_PHRASE_LENGTH = 3;

const MIN_SIMILARITY = 0.7;
const MIN_SIMILARITY_WITH_NEAR_KEY = 0.6;
const MIN_SIMILARITY_WITH_EQUAL_KEY = 0.4;
const MAX_APPROXIMATE_TOKEN_COUNT = 3;

/** Lists the phrases that end with the last of `tokens`, shortest first. */
export function listTrailingPhrases(tokens: readonly string[], isEnglish: boolean): Phrase[] {
  return tokens
    .slice(-MAX_PHRASE_LENGTH)
    .map((_, index) => createPhrase(tokens.slice(-index - 1), isEnglish));
}

function createPhrase(tokens: readonly string[], isEnglish: boolean): Phrase {
  if (!isEnglish) return { tokens, spelling: tokens.join(''), phoneticKey: '' };
  const spelling = tokens
    .join(' ')
    .replace(/^a (hundred|thousand|million)/, 'one $1')
    .replace(/^(hundred|thousand|million) and /, '$1 ')
    .replaceAll(' ', '');
  return { tokens, spelling, phoneticKey: doubleMetaphone(spelling)[0] };
}

/** Returns 1 for equal spellings, less for phrases that sound alike, and 0 for a mismatch. */
export function getSimilarity(target: Phrase, spoken: Phrase): number {
  if (target.spelling === spoken.spelling) return 1;
  if (target.tokens.length + spoken.tokens.length > MAX_APPROXIMATE_TOKEN_COUNT) return 0;
  const editCount = distance(target.spelling, spoken.spelling);
  const similarity = 1 - editCount / Math.max(target.spelling.length, spoken.spelling.length);
  if (similarity < MIN_SIMILARITY_WITH_EQUAL_KEY) return 0;
  if (similarity < getMinSimilarity(target.phoneticKey, spoken.phoneticKey)) return 0;
  if (hasRedundantToken(target, spoken, editCount)) return 0;
  if (hasRedundantToken(spoken, target, editCount)) return 0;
  return similarity;
}

function getMinSimilarity(targetKey: string, spokenKey: string): number {
  if (targetKey === '' || spokenKey === '') return MIN_SIMILARITY;
  if (targetKey === spokenKey) return MIN_SIMILARITY_WITH_EQUAL_KEY;
  return distance(targetKey, spokenKey) === 1 ? MIN_SIMILARITY_WITH_NEAR_KEY : MIN_SIMILARITY;
}

/** "my shepherd" resembles "shepherd", but its "my" was not spoken. */
function hasRedundantToken(phrase: Phrase, other: Phrase, editCount: number): boolean {
  return (
    phrase.tokens.length > 1 &&
    phrase.tokens.some((token) => distance(token, other.spelling) <= editCount)
  );
}

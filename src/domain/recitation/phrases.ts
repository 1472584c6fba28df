import { distance } from 'fastest-levenshtein';

import { getPhoneticDistance, getPhoneticKey } from './phonetics';

/**
 * Consecutive tokens that are compared as one word, because a recognizer splits and joins words:
 * "for ever more" and "forevermore".
 */
export interface Phrase {
  tokens: readonly string[];
  /** The phonetic key of each English token; in other languages, the token itself. */
  tokenKeys: readonly string[];
  /** `tokens`, joined. */
  spelling: string;
  /** `tokenKeys`, joined. */
  key: string;
}

/** How the phrases of a language are compared. */
export interface Language {
  isEnglish: boolean;
  getKey: (token: string) => string;
  getDistance: (leftKey: string, rightKey: string) => number;
  /** The lowest similarity at which two single tokens match. */
  minTokenSimilarity: number;
  /** The same for longer phrases, which resemble each other by chance less often. */
  minPhraseSimilarity: number;
}

const ENGLISH: Language = {
  isEnglish: true,
  getKey: getPhoneticKey,
  getDistance: getPhoneticDistance,
  minTokenSimilarity: 0.7,
  minPhraseSimilarity: 0.55,
};

const OTHER_LANGUAGE: Language = {
  isEnglish: false,
  getKey: (token) => token,
  getDistance: distance,
  minTokenSimilarity: 0.75,
  minPhraseSimilarity: 0.75,
};

const MAX_PHRASE_TOKEN_COUNT = 3;
/** In both phrases together. Longer pairs would hide a skipped word. */
const MAX_APPROXIMATE_TOKEN_COUNT = 4;
/** Limits on the plain edit distance, which also spare most pairs the slower phonetic distance. */
const MAX_LENGTH_DIFFERENCE_RATIO = 0.5;
const MAX_EDIT_RATIO = 0.7;

export function getLanguage(locale: string): Language {
  return /^en([-_]|$)/i.test(locale) ? ENGLISH : OTHER_LANGUAGE;
}

/** Lists the phrases that end with `token`, given those that end with the token before it. */
export function extendPhrases(
  previousPhrases: readonly Phrase[],
  token: string,
  language: Language,
): Phrase[] {
  const tokenKey = language.getKey(token);
  const prefixes = [{ tokens: [], tokenKeys: [] }, ...previousPhrases];
  return prefixes.slice(0, MAX_PHRASE_TOKEN_COUNT).map((prefix) => {
    const tokens = [...prefix.tokens, token];
    const tokenKeys = [...prefix.tokenKeys, tokenKey];
    return { tokens, tokenKeys, spelling: getSpelling(tokens), key: tokenKeys.join('') };
  });
}

/** "a hundred" and "hundred and forty" take the spellings that digits expand to. */
function getSpelling(tokens: readonly string[]): string {
  return tokens
    .join('')
    .replace(/^a(?=hundred|thousand|million)/, 'one')
    .replace(/^(hundred|thousand|million)and(?=.)/, '$1');
}

/** Returns 1 for phrases that sound the same, less for similar ones, and 0 for a mismatch. */
export function getSimilarity(target: Phrase, spoken: Phrase, language: Language): number {
  const targetCount = target.tokens.length;
  const spokenCount = spoken.tokens.length;
  const isSingleToken = targetCount === 1 && spokenCount === 1;
  if (target.spelling === spoken.spelling) {
    const isSplitAlike = targetCount === spokenCount && target.tokens[0] === spoken.tokens[0];
    // Phrases that are split alike already match token by token.
    return isSingleToken || !isSplitAlike ? 1 : 0;
  }
  if (targetCount + spokenCount > MAX_APPROXIMATE_TOKEN_COUNT) return 0;
  if (isSingleToken && isMaskOf(spoken.spelling, target.spelling)) return 1;

  const length = Math.max(target.key.length, spoken.key.length);
  const lengthDifference = Math.abs(target.key.length - spoken.key.length);
  if (lengthDifference > length * MAX_LENGTH_DIFFERENCE_RATIO) return 0;
  if (distance(target.key, spoken.key) > length * MAX_EDIT_RATIO) return 0;

  const keyDistance = language.getDistance(target.key, spoken.key);
  const similarity = (length - keyDistance) / length;
  if (isSingleToken) return similarity >= language.minTokenSimilarity ? similarity : 0;
  if (similarity < language.minPhraseSimilarity) return 0;
  return hasCloserSubphrase(target, spoken, keyDistance, language) ? 0 : similarity;
}

/** Android writes a word that it considers offensive as its first letter and asterisks. */
function isMaskOf(spoken: string, target: string): boolean {
  return spoken[1] === '*' && spoken[0] === target[0] && spoken.length === target.length;
}

/** "my shepherd" resembles "shepherd" and "the shepherd", but its "my" was not spoken. */
function hasCloserSubphrase(
  target: Phrase,
  spoken: Phrase,
  keyDistance: number,
  { getDistance }: Language,
): boolean {
  return (
    target.tokenKeys.some((tokenKey) => spoken.tokenKeys.includes(tokenKey)) ||
    listSubphraseKeys(target).some((key) => getDistance(key, spoken.key) < keyDistance) ||
    listSubphraseKeys(spoken).some((key) => getDistance(target.key, key) < keyDistance)
  );
}

/** Lists the keys of a phrase without its first token and without its last. */
function listSubphraseKeys({ tokenKeys }: Phrase): string[] {
  return tokenKeys.length > 1 ? [tokenKeys.slice(1).join(''), tokenKeys.slice(0, -1).join('')] : [];
}

import { toCardinal, toOrdinal } from 'n2words/en-US';

const APOSTROPHES = /[‘’‛ʻʼʹ′`´＇]/g;
/** The marks of "ñ" and "й", Indic vowel signs and kana voicing marks distinguish letters. */
const ACCENTS = /(?<!n)\u0303|(?<!и)\u0306|[\u0300-\u0302\u0304\u0305\u0307-\u036f]/g;
/** Prayer books print Hebrew and Arabic vowel points, and recognizers omit them. */
const VOWEL_POINTS = /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u0652\u0670]/g;
/** Hindi writes a nasal vowel with either mark: "हूँ" and "हूं". */
const CANDRABINDU = /\u0901/g;
const ANUSVARA = '\u0902';
const FORMAT_CHARACTERS = /\p{Cf}/gu;
/** Compatibility normalization would turn some emoji into letters or digits. */
const EMOJI = /\p{Extended_Pictographic}|\d\ufe0f?\u20e3/gu;
const THOUSANDS_SEPARATORS = /(?<=\d)[,.](?=\d{3}(?!\d))/g;
/** A recognizer can write a spoken "three" as "3:00". */
const ZERO_MINUTES = /(?<=\d):00/g;
const TOKEN = /^[a-z]\*{2,}|\d+(?:(?:st|nd|rd|th)\b)?|\p{L}(?:'?[\p{L}\p{M}])*/gu;
const ENGLISH_NUMBER = /^(\d{1,12})(st|nd|rd|th)?$/;

const CONTRACTIONS: readonly (readonly [RegExp, string])[] = [
  [/^won't$/, 'willnot'],
  [/^can't$/, 'cannot'],
  [/^shan't$/, 'shallnot'],
  [/^let's$/, 'letus'],
  [/^(he|she|it|that|there|here|what|where|who)'s$/, '$1is'],
  [/n't$/, 'not'],
  [/'ll$/, 'will'],
  [/'re$/, 'are'],
  [/'ve$/, 'have'],
  [/'m$/, 'am'],
  [/^(i|you|he|she|we|they|who)'d$/, '$1would'],
];

/**
 * Returns the normalized tokens of one displayed or spoken word: none for punctuation or an emoji,
 * and several for an English number ("144,000").
 */
export function tokenizeWord(word: string, isEnglish: boolean): string[] {
  const tokens = normalizeCharacters(word).match(TOKEN) ?? [];
  const expandedTokens = isEnglish ? tokens.map(expandContraction).flatMap(spellNumber) : tokens;
  return expandedTokens.map((token) => token.replaceAll("'", ''));
}

function normalizeCharacters(word: string): string {
  return word
    .replace(APOSTROPHES, "'")
    .replace(EMOJI, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(VOWEL_POINTS, '')
    .replace(CANDRABINDU, ANUSVARA)
    .replace(FORMAT_CHARACTERS, '')
    .replace(THOUSANDS_SEPARATORS, '')
    .replace(ZERO_MINUTES, '');
}

/** "i'll" becomes the single token "iwill", which is also the spelling of the phrase "I will". */
function expandContraction(token: string): string {
  if (!token.includes("'")) return token;
  const contraction = CONTRACTIONS.find(([pattern]) => pattern.test(token));
  return contraction ? token.replace(...contraction) : token;
}

function spellNumber(token: string): string[] {
  const [, digits, ordinalSuffix] = ENGLISH_NUMBER.exec(token) ?? [];
  if (digits === undefined) return [token];
  const value = Number(digits);
  const spelling = ordinalSuffix && value > 0 ? toOrdinal(value) : toCardinal(value);
  return spelling.split(/[ -]/);
}

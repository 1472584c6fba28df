import { MAX_VERSE_NUMBER } from '../scripture/verse';
import type { TypedBookName } from './book-matching';
import { convertNumeralsToDigits } from './numerals';

type Rewrite = readonly [pattern: RegExp, replacement: string];

/** Separates digits from letters and removes the words that do not affect the passage. */
const WORD_REWRITES: readonly Rewrite[] = [
  [/[\u2010-\u2015\u2212~]/g, '-'], // any dash
  [/['’]/g, ''], // roman's
  [/[\s"“”‘()[\]!?_/]+/g, ' '], // (john 3/16)
  [/\b(1)st|\b(2)nd|\b(3)rd/g, '$1$2$3 '], // 1st john
  [/^ ?(?:the )?(\d+)(?:st|nd|rd|th)? +(psalm)/, '$2 $1'], // the 23rd psalm
  [/(\d)[ab]\b/g, '$1'], // 3:16a
  [/(\d)(?=[a-z])|([a-z])(?=\d)/g, '$1$2 '], // 1cor13
  [/\b(?:amp|asv|bsb|h?csb|esv|n?kjv|msg|nasb|net|niv|nlt|n?rsv|web)\b/g, ''], // 3:16 niv
  [/\b(?:the )?first\b/g, '1'],
  [/\b(?:the )?second\b/g, '2'],
  [/\b(?:the )?third\b/g, '3'],
  [/\b(?:the )?(?:book|gospel|letter|epistle) (?:of|according to|to the|to)\b/g, ''],
  [/^the (?=[a-z ]+\d)/, ''], // the revelation 21
  [/\b(?:st|saint)\b\.?(?= ?[a-z])/g, ''], // st. john
  [/^(?:iii?(?=[cjkpst])|i(?=sam|[cjkp]|th|ti))/, '$& '], // iikings
];

/** Reduces what follows the book to digits, `:` between numbers, `-` in a range and `,` in a list. */
const SEPARATOR_REWRITES: readonly Rewrite[] = [
  [/^((?:\d )?[a-z]+)\b(.*\d ?- ?)\1\b/, '$1$2'], // john 3:16 - john 3:18
  [/\bchapter 1 ?$/, `1:1-${MAX_VERSE_NUMBER}`], // jude chapter 1, unlike jude 1
  [/([a-z][ .,]+)(?:chapters?|chapte|chapt|chap|cha|ch|c)\b/g, '$1'],
  [/\b(?:verses?|vers|ver|ve|vss?|vv?)\b/g, ':'],
  [/(\d) +(?:to|through|thru)\b/g, '$1-'],
  [/(\d)(?: ff| ?- ?end)\b/g, `$1-${MAX_VERSE_NUMBER}`], // 3:16ff
  [/(\d)[ ,]*(?:and\b|[&+])/g, '$1,'], // 16, and 17
  [/(\d)[ .,;]*:[ .:]*|(\d)[ .;]+(?=\d)/g, '$1$2:'], // 3.16, 3 16
  [/[ .]+of\b[ .]*(the)? ?/, 'of$1'], // acts of the apostles
  [/\bsong /, 'song'], // song sol
  [/([a-z] )[ .]*(?=[a-z])|[ .;]/g, '$1'], // keeps only spaces between words, which REFERENCE_PATTERN rejects
  [/([,-])[:,-]+/g, '$1'], // v16-v18
  [/^[:,-]+|[:,-]+$/g, ''], // john 3:
];

const REFERENCE_PATTERN = /^([1-3])?-?([a-z]{1,24})[:,-]*(\d+(?:[:,-]\d+)*)?$/;

/** An optional ordinal, one word, `chapter:verse` and an optional end. */
const CITATION_PATTERN =
  /\b(?:[1-3](?:st|nd|rd)? ?|(?:i{1,3}|first|second|third) )?[a-z]+\.? ?\d+:\d+(?:[-–]\d+(?::\d+)?)?/gi;

export interface TypedReference extends TypedBookName {
  /** The chapter and verses, such as `3:16-18,20`; empty when only a book was typed. */
  locator: string;
}

/** Splits "First Peter ch. 5, v. 7" into 1, `peter` and `5:7`. Returns null for any other shape. */
export function splitReference(query: string): TypedReference | null {
  // NFKC converts the full-width digits and punctuation of a CJK keyboard.
  const normalizedText = query.normalize('NFKC').toLowerCase();
  const digitText = convertNumeralsToDigits(applyRewrites(normalizedText, WORD_REWRITES));
  const compactText = applyRewrites(digitText, SEPARATOR_REWRITES);

  const [, ordinal, letters, locator = ''] = REFERENCE_PATTERN.exec(compactText) ?? [];
  return letters ? { ordinal: ordinal ? Number(ordinal) : null, letters, locator } : null;
}

/** Finds the references within a longer `query`, such as a list or a pasted verse. */
export function findCitations(query: string): TypedReference[] {
  return (query.match(CITATION_PATTERN) ?? []).flatMap(
    (citation) => splitReference(citation) ?? [],
  );
}

function applyRewrites(text: string, rewrites: readonly Rewrite[]): string {
  return rewrites.reduce(
    (rewrittenText, [pattern, replacement]) => rewrittenText.replace(pattern, replacement),
    text,
  );
}

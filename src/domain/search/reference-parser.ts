import type { Book } from '../scripture/books';
import type { PassageRange } from '../scripture/passage-id';
import { MAX_VERSE_NUMBER } from '../scripture/verse';
import { matchBooks, matchBooksApproximately } from './book-matching';
import { findCitations, splitReference, type TypedReference } from './reference-syntax';
import { isStopWord } from './stop-words';

const MIN_BOOK_PREFIX_LENGTH = 3;
/** Without a digit, a shorter word that resembles a book's name is more likely just that word. */
const MIN_MISSPELLED_BOOK_LENGTH = 9;
/** "Matthew 5-7" means chapters, but "John 3-16" means a chapter and a verse. */
const MAX_CHAPTER_SPAN = 3;
const MAX_LIST_LENGTH = 10;

/** A range as typed. It may not exist, and an open end is `MAX_VERSE_NUMBER`. */
export interface RequestedRange extends PassageRange {
  /** The chapter of `verseEnd`. */
  endChapter: number;
}

interface ParsedReference {
  /** The books that the query names without a chapter. */
  bookCodes: string[];
  /** Each interpretation of the query, likeliest first. */
  ranges: RequestedRange[];
}

export function parseReference(query: string): ParsedReference {
  const reference = splitReference(query);
  if (!reference) return { bookCodes: [], ranges: findCitations(query).flatMap(parseCitation) };

  const books = /\p{Nd}/u.test(query)
    ? matchNumberedReference(reference)
    : matchPlainWords(reference);
  if (reference.locator !== '') {
    const ranges = books.flatMap((book) => parseLocator(book, reference.locator));
    return { bookCodes: [], ranges };
  }
  return {
    bookCodes: books.filter((book) => book.chapterCount > 1).map((book) => book.code),
    ranges: books
      .filter((book) => book.chapterCount === 1)
      .map((book) => createChapterRange(book, 1)),
  };
}

/** Accepts no contraction or misspelling, so that "pray at 3:15" is not Acts 3:15. */
function parseCitation(citation: TypedReference): RequestedRange[] {
  if (citation.letters.length === 1 || isStopWord(citation.letters)) return [];
  return matchBooks(citation).flatMap((book) => parseLocator(book, citation.locator));
}

function matchNumberedReference(reference: TypedReference): Book[] {
  const { ordinal, letters } = reference;
  if (ordinal === null && (letters.length === 1 || letters === 'the')) return [];

  const books = matchBooks(reference);
  return books.length > 0 ? books : matchBooksApproximately(reference);
}

/** Stricter, because "is", "I am" and "so I" also have the shape of a reference. */
function matchPlainWords(reference: TypedReference): Book[] {
  const { letters } = reference;
  const isTooShort = letters.length < MIN_BOOK_PREFIX_LENGTH && letters !== 'ps';
  if (isTooShort || isStopWord(letters)) return [];

  const books = matchBooks(reference);
  if (books.length > 0 || letters.length < MIN_MISSPELLED_BOOK_LENGTH) return books;
  return matchBooksApproximately(reference);
}

/** Parses `23`, `3:16-18,20`, `5-7` or, in a book of one chapter, only verses. */
function parseLocator(book: Book, locator: string): RequestedRange[] {
  if (book.chapterCount === 1 && !/^\d:/.test(locator)) {
    const ranges = parseVerseList(book, 1, locator);
    return locator === '1' ? [...ranges, createChapterRange(book, 1)] : ranges;
  }

  const [, chapterDigits, separator, verseList = ''] = /^(\d+)(.?)(.*)$/.exec(locator) ?? [];
  const chapter = Number(chapterDigits);
  const chapterRange = createChapterRange(book, chapter);
  if (verseList === '') return [chapterRange];

  const [endChapter = chapter, verseEnd] = verseList.split(':').map(Number);
  const isChapterRange =
    separator === '-' &&
    endChapter > chapter &&
    (verseEnd !== undefined ||
      endChapter <= Math.min(chapter + MAX_CHAPTER_SPAN, book.chapterCount));
  return isChapterRange
    ? [{ ...chapterRange, endChapter, verseEnd: verseEnd ?? MAX_VERSE_NUMBER }]
    : parseVerseList(book, chapter, verseList);
}

/** Merges consecutive items, so that `22,23` is one range and `16,18` is two. */
function parseVerseList(book: Book, chapter: number, verseList: string): RequestedRange[] {
  const ranges: RequestedRange[] = [];
  for (const item of verseList.split(',', MAX_LIST_LENGTH)) {
    const previousRange = ranges.at(-1);
    if (previousRange && /^\d+:/.test(item)) {
      ranges.push(...parseLocator(book, item));
      continue;
    }

    const range = parseVerseRange(book, previousRange?.endChapter ?? chapter, item);
    if (previousRange && range.verseStart === previousRange.verseEnd + 1) {
      previousRange.endChapter = range.endChapter;
      previousRange.verseEnd = range.verseEnd;
    } else {
      ranges.push(range);
    }
  }
  return ranges;
}

/** Parses `16`, `16-18` or `16-4:2`. */
function parseVerseRange(book: Book, chapter: number, item: string): RequestedRange {
  const [verseStart = 1, ...endNumbers] = item.split(/[:-]/).map(Number);
  const endChapter = Math.max(endNumbers.at(-2) ?? chapter, chapter);
  const typedVerseEnd = endNumbers.at(-1) ?? verseStart;
  const verseEnd =
    endChapter === chapter ? expandVerseEnd(verseStart, typedVerseEnd) : Math.max(typedVerseEnd, 1);
  return { bookCode: book.code, chapter, verseStart, endChapter, verseEnd };
}

/** Reads `38-9` as 38 to 39. Any other end before `verseStart` is incomplete, and is ignored. */
function expandVerseEnd(verseStart: number, typedVerseEnd: number): number {
  const omittedTens = typedVerseEnd < 10 ? verseStart - (verseStart % 10) : 0;
  return Math.max(omittedTens + typedVerseEnd, verseStart);
}

function createChapterRange(book: Book, chapter: number): RequestedRange {
  return {
    bookCode: book.code,
    chapter,
    verseStart: 1,
    endChapter: chapter,
    verseEnd: MAX_VERSE_NUMBER,
  };
}

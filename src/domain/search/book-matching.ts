import { BOOKS, getBook, type Book } from '../scripture/books';
import { findSpellingCorrections } from './spelling';

/**
 * Other names, and the abbreviations that convention assigns differently from the rules below.
 * Of several books, the likelier is first.
 */
const BOOK_CODES_BY_ALIAS = new Map(
  Object.entries({
    actsoftheapostles: 'ACT',
    apocalypse: 'REV',
    cant: 'SNG',
    canticleofcanticles: 'SNG',
    canticles: 'SNG',
    co: 'COL',
    dn: 'DAN',
    ez: 'EZK EZR',
    hb: 'HEB HAB',
    jb: 'JOB',
    jd: 'JUD JDG',
    jg: 'JDG',
    jhn: 'JHN',
    jl: 'JOL',
    jm: 'JAS',
    jn: 'JHN',
    jo: 'JHN JOS JOB JOL JON',
    jon: 'JON JHN',
    js: 'JAS JOS',
    ma: 'MAT MRK MAL',
    mk: 'MRK',
    mt: 'MAT',
    pm: 'PHM',
    pp: 'PHP',
    psalm: 'PSA',
    qoh: 'ECC',
    qoheleth: 'ECC',
    revelations: 'REV',
    solomon: 'SNG',
    songofsongs: 'SNG',
    songs: 'SNG',
    sos: 'SNG',
    ss: 'SNG',
  }),
);

const MIN_MISSPELLING_LENGTH = 4;
/** Accepts "Duet" and "Zach", but not "hope" for Hosea. */
const MAX_ABBREVIATION_EDIT_COST = 0.75;

const BOOK_NAMES = BOOKS.map((book) => ({
  book,
  ordinal: Number.parseInt(book.name, 10) || null,
  letters: book.name.toLowerCase().replace(/[^a-z]/g, ''),
}));

type BookName = (typeof BOOK_NAMES)[number];

export interface TypedBookName {
  /** The 2 of "2 Kings". */
  ordinal: number | null;
  /** Lowercase, without spaces. */
  letters: string;
}

/** Returns the books that `typedName` spells in full or begins, likeliest first. */
export function matchBooks(typedName: TypedBookName): Book[] {
  const { ordinal, letters } = typedName;
  const aliasCodes = ordinal === null ? BOOK_CODES_BY_ALIAS.get(letters) : undefined;
  if (aliasCodes) return aliasCodes.split(' ').map(getBook);

  const exactBooks = selectBooks(typedName, (name) => name.letters === letters);
  if (exactBooks.length > 0) return exactBooks;
  return selectBooks(typedName, (name) => name.letters.startsWith(letters));
}

/** Returns the books that `typedName` contracts ("Prv") or misspells ("Phillipians", "Phill"). */
export function matchBooksApproximately(typedName: TypedBookName): Book[] {
  const { letters } = typedName;
  const contractionPattern = new RegExp(`^${letters.split('').join('.*')}`);
  const contractedBooks = selectBooks(typedName, (name) => contractionPattern.test(name.letters));
  if (contractedBooks.length > 0 || letters.length < MIN_MISSPELLING_LENGTH) return contractedBooks;

  const misspelledBooks = selectMisspelledBooks(typedName, (name) => name.letters);
  if (misspelledBooks.length > 0) return misspelledBooks;
  return selectMisspelledBooks(
    typedName,
    (name) => name.letters.slice(0, letters.length),
    MAX_ABBREVIATION_EDIT_COST,
  );
}

function selectMisspelledBooks(
  typedName: TypedBookName,
  getSpelling: (name: BookName) => string,
  maxEditCost?: number,
): Book[] {
  const getStem = (name: BookName): string => simplifySpelling(getSpelling(name));
  const stems = [...new Set(BOOK_NAMES.map(getStem))];

  return findSpellingCorrections(simplifySpelling(typedName.letters), stems, maxEditCost).flatMap(
    (stem) => selectBooks(typedName, (name) => getStem(name) === stem),
  );
}

/** Removes the two commonest sources of error: doubled letters and a final s. */
function simplifySpelling(letters: string): string {
  return letters.replace(/(.)\1/g, '$1').replace(/s$/, '');
}

/** Without an ordinal, "John" is the Gospel only, but "Peter" is both letters. */
function selectBooks({ ordinal }: TypedBookName, isMatch: (name: BookName) => boolean): Book[] {
  const names = BOOK_NAMES.filter(isMatch);
  const sameOrdinalNames = names.filter((name) => name.ordinal === ordinal);
  const isOrdinalMissing = ordinal === null && sameOrdinalNames.length === 0;
  return (isOrdinalMissing ? names : sameOrdinalNames).map((name) => name.book);
}

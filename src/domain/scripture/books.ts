export interface Book {
  /** The USFM book identifier. */
  code: string;
  name: string;
  testament: 'old' | 'new';
  chapterCount: number;
}

/** In canonical order. */
export const BOOKS: readonly Book[] = [
  { code: 'GEN', name: 'Genesis', testament: 'old', chapterCount: 50 },
  { code: 'EXO', name: 'Exodus', testament: 'old', chapterCount: 40 },
  { code: 'LEV', name: 'Leviticus', testament: 'old', chapterCount: 27 },
  { code: 'NUM', name: 'Numbers', testament: 'old', chapterCount: 36 },
  { code: 'DEU', name: 'Deuteronomy', testament: 'old', chapterCount: 34 },
  { code: 'JOS', name: 'Joshua', testament: 'old', chapterCount: 24 },
  { code: 'JDG', name: 'Judges', testament: 'old', chapterCount: 21 },
  { code: 'RUT', name: 'Ruth', testament: 'old', chapterCount: 4 },
  { code: '1SA', name: '1 Samuel', testament: 'old', chapterCount: 31 },
  { code: '2SA', name: '2 Samuel', testament: 'old', chapterCount: 24 },
  { code: '1KI', name: '1 Kings', testament: 'old', chapterCount: 22 },
  { code: '2KI', name: '2 Kings', testament: 'old', chapterCount: 25 },
  { code: '1CH', name: '1 Chronicles', testament: 'old', chapterCount: 29 },
  { code: '2CH', name: '2 Chronicles', testament: 'old', chapterCount: 36 },
  { code: 'EZR', name: 'Ezra', testament: 'old', chapterCount: 10 },
  { code: 'NEH', name: 'Nehemiah', testament: 'old', chapterCount: 13 },
  { code: 'EST', name: 'Esther', testament: 'old', chapterCount: 10 },
  { code: 'JOB', name: 'Job', testament: 'old', chapterCount: 42 },
  { code: 'PSA', name: 'Psalms', testament: 'old', chapterCount: 150 },
  { code: 'PRO', name: 'Proverbs', testament: 'old', chapterCount: 31 },
  { code: 'ECC', name: 'Ecclesiastes', testament: 'old', chapterCount: 12 },
  { code: 'SNG', name: 'Song of Solomon', testament: 'old', chapterCount: 8 },
  { code: 'ISA', name: 'Isaiah', testament: 'old', chapterCount: 66 },
  { code: 'JER', name: 'Jeremiah', testament: 'old', chapterCount: 52 },
  { code: 'LAM', name: 'Lamentations', testament: 'old', chapterCount: 5 },
  { code: 'EZK', name: 'Ezekiel', testament: 'old', chapterCount: 48 },
  { code: 'DAN', name: 'Daniel', testament: 'old', chapterCount: 12 },
  { code: 'HOS', name: 'Hosea', testament: 'old', chapterCount: 14 },
  { code: 'JOL', name: 'Joel', testament: 'old', chapterCount: 3 },
  { code: 'AMO', name: 'Amos', testament: 'old', chapterCount: 9 },
  { code: 'OBA', name: 'Obadiah', testament: 'old', chapterCount: 1 },
  { code: 'JON', name: 'Jonah', testament: 'old', chapterCount: 4 },
  { code: 'MIC', name: 'Micah', testament: 'old', chapterCount: 7 },
  { code: 'NAM', name: 'Nahum', testament: 'old', chapterCount: 3 },
  { code: 'HAB', name: 'Habakkuk', testament: 'old', chapterCount: 3 },
  { code: 'ZEP', name: 'Zephaniah', testament: 'old', chapterCount: 3 },
  { code: 'HAG', name: 'Haggai', testament: 'old', chapterCount: 2 },
  { code: 'ZEC', name: 'Zechariah', testament: 'old', chapterCount: 14 },
  { code: 'MAL', name: 'Malachi', testament: 'old', chapterCount: 4 },
  { code: 'MAT', name: 'Matthew', testament: 'new', chapterCount: 28 },
  { code: 'MRK', name: 'Mark', testament: 'new', chapterCount: 16 },
  { code: 'LUK', name: 'Luke', testament: 'new', chapterCount: 24 },
  { code: 'JHN', name: 'John', testament: 'new', chapterCount: 21 },
  { code: 'ACT', name: 'Acts', testament: 'new', chapterCount: 28 },
  { code: 'ROM', name: 'Romans', testament: 'new', chapterCount: 16 },
  { code: '1CO', name: '1 Corinthians', testament: 'new', chapterCount: 16 },
  { code: '2CO', name: '2 Corinthians', testament: 'new', chapterCount: 13 },
  { code: 'GAL', name: 'Galatians', testament: 'new', chapterCount: 6 },
  { code: 'EPH', name: 'Ephesians', testament: 'new', chapterCount: 6 },
  { code: 'PHP', name: 'Philippians', testament: 'new', chapterCount: 4 },
  { code: 'COL', name: 'Colossians', testament: 'new', chapterCount: 4 },
  { code: '1TH', name: '1 Thessalonians', testament: 'new', chapterCount: 5 },
  { code: '2TH', name: '2 Thessalonians', testament: 'new', chapterCount: 3 },
  { code: '1TI', name: '1 Timothy', testament: 'new', chapterCount: 6 },
  { code: '2TI', name: '2 Timothy', testament: 'new', chapterCount: 4 },
  { code: 'TIT', name: 'Titus', testament: 'new', chapterCount: 3 },
  { code: 'PHM', name: 'Philemon', testament: 'new', chapterCount: 1 },
  { code: 'HEB', name: 'Hebrews', testament: 'new', chapterCount: 13 },
  { code: 'JAS', name: 'James', testament: 'new', chapterCount: 5 },
  { code: '1PE', name: '1 Peter', testament: 'new', chapterCount: 5 },
  { code: '2PE', name: '2 Peter', testament: 'new', chapterCount: 3 },
  { code: '1JN', name: '1 John', testament: 'new', chapterCount: 5 },
  { code: '2JN', name: '2 John', testament: 'new', chapterCount: 1 },
  { code: '3JN', name: '3 John', testament: 'new', chapterCount: 1 },
  { code: 'JUD', name: 'Jude', testament: 'new', chapterCount: 1 },
  { code: 'REV', name: 'Revelation', testament: 'new', chapterCount: 22 },
];

const BOOKS_BY_CODE = new Map(BOOKS.map((book) => [book.code, book]));

export function findBook(bookCode: string): Book | null {
  return BOOKS_BY_CODE.get(bookCode) ?? null;
}

export function getBook(bookCode: string): Book {
  const book = findBook(bookCode);
  if (!book) throw new RangeError(`bookCode must be a USFM book code, received ${bookCode}`);
  return book;
}

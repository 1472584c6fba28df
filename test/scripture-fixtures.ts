import type { Verse } from '../src/domain/scripture/verse';

/** Creates a verse of invented text: by default, John 1:1 as one paragraph of prose. */
export function createVerse({
  text = 'The baker rose early.',
  ...fields
}: Partial<Verse> & { text?: string } = {}): Verse {
  return {
    bookCode: 'JHN',
    chapter: 1,
    verse: 1,
    heading: null,
    superscription: null,
    lines: [{ style: 'prose', text }],
    startsBlock: true,
    startsStanza: false,
    endsChapter: false,
    ...fields,
  };
}

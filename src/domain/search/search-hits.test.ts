import * as fc from 'fast-check';

import { formatMarkedText } from '../../../test/search-helpers';
import { createPrayerHit, createVerseHit } from './search-hits';
import { createLiteralTerm, createTermMatcher } from './terms';
import { splitWords } from './words';

const FILLER = 'one more line of text '.repeat(10);

function createMatcher(query: string) {
  return createTermMatcher(splitWords(query).map(createLiteralTerm));
}

function getVerseExcerpt(text: string, query: string) {
  const verse = { verseKey: 1_001_001, text, prominence: 0 };
  return formatMarkedText(createVerseHit(verse, createMatcher(query)).excerpt);
}

function getPrayerExcerpt(body: string, query: string) {
  const prayer = { id: 'prayer-1', title: 'Title', body };
  return formatMarkedText(createPrayerHit(prayer, createMatcher(query)).excerpt);
}

test('marks consecutive words as one range, across a line break', () => {
  expect(getVerseExcerpt('Bake the\nbread today.', 'the bread')).toBe('Bake [the bread] today.');
});

test('marks a stop word only beside its neighbour in the query', () => {
  expect(getVerseExcerpt('The oven and the bread', 'the bread')).toBe('The oven and [the bread]');
});

test('marks a lone stop word when nothing else matches', () => {
  expect(getVerseExcerpt('Bake the bread', 'the')).toBe('Bake [the] bread');
});

test('truncates a long text at spaces on both sides of the match', () => {
  expect(getVerseExcerpt(`${FILLER}barley ${FILLER}`, 'barley')).toBe(
    '…of text one more line of text [barley] one more line of text one more line of text ' +
      'one more line of text one more line of text one more line…',
  );
});

test('shows the part with the most query words', () => {
  expect(getVerseExcerpt(`Barley ${FILLER}barley bread`, 'barley bread')).toMatch(
    /\[barley bread\]$/,
  );
});

test('contains the matched word at any position', () => {
  const filler = fc.string({ unit: fc.constantFrom('word ', '主', '🙏', '\n'), size: 'large' });

  fc.assert(
    fc.property(filler, filler, (before, after) => {
      expect(getPrayerExcerpt(`${before}平安${after}`, '平安')).toContain('[平安]');
    }),
    { seed: 1 },
  );
});

test('never splits a surrogate pair', () => {
  const emoji = '🙏'.repeat(100);

  expect(getPrayerExcerpt(`${emoji}.amen${emoji}`, 'amen')).toMatch(/^…🙏+\.\[amen\]🙏+…$/u);
});

test('closes a quotation that truncation leaves open in a verse', () => {
  expect(getVerseExcerpt(`She said, “Barley ${FILLER}.”`, 'barley')).toMatch(/^She said, “.*…”$/);
});

test.each(['""', '“”', '‘’', '«»', '„“', '「」'])(
  'removes the half of %s that truncation leaves in a prayer',
  ([opening, closing]) => {
    expect(getPrayerExcerpt(`Say ${opening}peace ${FILLER}now${closing}`, 'peace')).toMatch(
      /^Say \[peace\] [a-z ]+…$/,
    );
  },
);

test('keeps the complete quotations and the apostrophes of a prayer', () => {
  expect(getPrayerExcerpt('«Paz», "peace", in Jesus’ name, l’été', 'peace')).toBe(
    '«Paz», "[peace]", in Jesus’ name, l’été',
  );
});

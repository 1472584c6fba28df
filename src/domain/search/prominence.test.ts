import { createVerse } from '../../../test/scripture-fixtures';
import { formatVerseId, parsePassageId } from '../scripture/passage-id';
import { rankByProminence } from './prominence';

function rankVerseIds(verseIds: string[], { curatedIds = [], tiersById = {} }) {
  const verses = verseIds
    .map(parsePassageId)
    .map(({ bookCode, chapter, verseStart }) =>
      createVerse({ bookCode, chapter, verse: verseStart }),
    );
  const wellKnownPassages = Object.entries(tiersById).map(([id, tier]) => ({
    range: parsePassageId(id),
    tier,
  }));
  return rankByProminence(verses, curatedIds.map(parsePassageId), wellKnownPassages).map(
    ({ verse }) => formatVerseId(verse),
  );
}

test('orders well-known verses by tier', () => {
  const tiersById = { 'GEN-1-1': 3, 'GEN-1-2': 2, 'GEN-1-3': 1 };

  expect(rankVerseIds(Object.keys(tiersById), { tiersById })).toEqual([
    'GEN-1-3',
    'GEN-1-2',
    'GEN-1-1',
  ]);
});

test('ranks the curated verse of a tier first', () => {
  const labels = { curatedIds: ['GEN-1-2'], tiersById: { 'GEN-1-1-2': 1 } };

  expect(rankVerseIds(['GEN-1-1', 'GEN-1-2'], labels)).toEqual(['GEN-1-2', 'GEN-1-1']);
});

test('ranks a curated verse above an unlabelled verse of a well-known chapter', () => {
  const labels = { curatedIds: ['EXO-1-1'], tiersById: { 'GEN-1-1': 1 } };

  expect(rankVerseIds(['GEN-1-1', 'GEN-1-2', 'EXO-1-1'], labels)).toEqual([
    'GEN-1-1',
    'EXO-1-1',
    'GEN-1-2',
  ]);
});

test('orders unlabelled verses by the labels of their chapter, then of their book', () => {
  const verseIds = ['GEN-1-1', 'EXO-1-1', 'EXO-2-1', 'EXO-2-2'];

  expect(rankVerseIds(verseIds, { curatedIds: ['EXO-2-2'] })).toEqual([
    'EXO-2-2',
    'EXO-2-1',
    'EXO-1-1',
    'GEN-1-1',
  ]);
});

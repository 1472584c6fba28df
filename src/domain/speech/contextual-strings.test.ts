import { listContextualStrings } from './contextual-strings';

test('lists the names and then the long words of Scripture, once each', () => {
  const text = 'Sing of righteousness in Zion. Then praise him, Zion and Ephraim.';

  expect(listContextualStrings({ text, locale: null })).toEqual([
    'Zion',
    'Ephraim',
    'righteousness',
  ]);
});

test('lists at most 100 words', () => {
  const text = Array.from({ length: 150 }, (_, index) => 'a'.repeat(8 + index)).join(' ');

  expect(listContextualStrings({ text, locale: null })).toHaveLength(100);
});

import { tokenizeWord } from './tokens';

test.each(["LORD's", 'LORD’s', 'LORD‘s', 'LORDʼs', 'LORD`s', 'LORD´s', 'LORD＇s'])(
  'ignores the form of the apostrophe in %s',
  (word) => {
    expect(tokenizeWord(word, true)).toEqual(['lords']);
  },
);

test.each([
  ['144,000', ['one', 'hundred', 'forty', 'four', 'thousand']],
  ['3rd', ['third']],
  ['0th', ['zero']],
  ['3:00', ['three']],
  ['3:16', ['three', 'sixteen']],
])('spells the English number %s', (word, expectedTokens) => {
  expect(tokenizeWord(word, true)).toEqual(expectedTokens);
});

test('leaves a number of more than 12 digits as it is', () => {
  expect(tokenizeWord('1234567890123', true)).toEqual(['1234567890123']);
});

test('leaves digits as they are in another language', () => {
  expect(tokenizeWord('40', false)).toEqual(['40']);
});

test.each([
  ['Perdón', 'perdon'],
  ['Твоё', 'твое'],
  ['Го\u0301споди', 'господи'],
  ['שָׁלוֹם', 'שלום'],
])('folds the accents of %s', (word, expectedToken) => {
  expect(tokenizeWord(word, false)).toEqual([expectedToken]);
});

test.each(['año', 'мой', 'पिता', 'が'])(
  'keeps the marks that distinguish letters in %s',
  (word) => {
    expect(tokenizeWord(word, false)).toEqual([word]);
  },
);

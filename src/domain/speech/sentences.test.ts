import * as fc from 'fast-check';

import { splitSentences } from './sentences';

function listSentences(text) {
  return splitSentences(text).map(({ start, end }) => text.slice(start, end));
}

test.each([
  ['Jesus wept. “Why?” they asked!', ['Jesus wept.', '“Why?”', 'they asked!']],
  ['He is my shepherd;\nI lack nothing.\nAmen', ['He is my shepherd;\nI lack nothing.', 'Amen']],
  ['  Morning prayer\n\nThank you ', ['Morning prayer', 'Thank you']],
  ['Meet me at 7.30 today.', ['Meet me at 7.30 today.']],
  ['主啊，感谢你。阿们！', ['主啊，感谢你。', '阿们！']],
  ['प्रभु दया कर। आमीन।', ['प्रभु दया कर।', 'आमीन।']],
  ['… 🙏', []],
  ['', []],
])('splits %j into %j', (text, expectedSentences) => {
  expect(listSentences(text)).toEqual(expectedSentences);
});

test.each([
  ['line break', 'have mercy, dear Lord\n', 285],
  ['clause', 'have mercy on all of us, ', 299],
  ['ideographic comma', '求主怜悯我们，', 294],
  ['space', 'hosanna ', 295],
  ['character', '主', 299],
])(
  'divides a long sentence at the last %s within the limit',
  (_boundary, phrase, expectedLength) => {
    expect(listSentences(phrase.repeat(400))[0]).toHaveLength(expectedLength);
  },
);

test.each([
  ['a surrogate pair', '𠀀'],
  ['a letter and its combining marks', 'ที่'],
])('never divides %s', (_description, character) => {
  const [, secondSentence] = listSentences(`a${character.repeat(400)}`);

  expect(secondSentence.slice(0, character.length)).toBe(character);
});

test('keeps every letter, in sentences of at most 300 characters', () => {
  const fragments = fc.constantFrom(
    'amen',
    '主'.repeat(170),
    '𠀀',
    ' ',
    '. ',
    ',',
    '\n',
    '。',
    '🙏',
  );
  const extractLetters = (text) => text.replace(/\P{L}/gu, '');

  fc.assert(
    fc.property(fc.string({ unit: fragments, size: 'medium' }), (text) => {
      const sentences = listSentences(text);

      expect(extractLetters(sentences.join(' '))).toBe(extractLetters(text));
      expect(sentences.filter((sentence) => sentence.length > 300)).toEqual([]);
    }),
    { seed: 1 },
  );
});

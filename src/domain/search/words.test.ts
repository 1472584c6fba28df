import * as fc from 'fast-check';

import { locateWords, splitWords } from './words';

test.each([
  ['The LORD’s self-control', ['the', 'lords', 'self', 'control']],
  ['¡Señor, óyeme!', ['senor', 'oyeme']],
  ['Твоё мой', ['твое', 'мой']],
  ['मुझे शांति दो।', ['मुझे', 'शांति', 'दो']],
  ['求主Amen平安', ['求', '主', 'amen', '平', '安']],
  ['❤️love🙏', ['love']],
])('splits %j into normalized words', (text, expectedWords) => {
  expect(splitWords(text)).toEqual(expectedWords);
});

test('locates each word that splitWords returns', () => {
  const unit = fc.constantFrom(..."aZ1 -'’‘ʼ“éİЁ主ि\u0301\uFE0F🙏");

  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const words = locateWords(text).flatMap(({ start, end }) =>
        splitWords(text.slice(start, end)),
      );

      expect(words).toEqual(splitWords(text));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

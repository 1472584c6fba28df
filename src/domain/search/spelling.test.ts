import { findSpellingCorrections } from './spelling';

test('corrects two swapped letters in a short word', () => {
  expect(findSpellingCorrections('teh', ['ten', 'the'])).toEqual(['the', 'ten']);
});

test('prefers the candidate that sounds the same', () => {
  expect(findSpellingCorrections('voise', ['noise', 'voice'])).toEqual(['voice', 'noise']);
});

test('rejects a candidate that needs too many edits for the length of the word', () => {
  expect(findSpellingCorrections('lamq', ['land'])).toEqual([]);
});

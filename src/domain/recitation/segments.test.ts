import { splitSegments } from './segments';
import { splitWords } from './words';

const repeatWord = (count) => Array(count).fill('word').join(' ');
const listSegmentLengths = (text) =>
  splitSegments(text, splitWords(text)).map(({ start, end }) => end - start);

test('keeps 60 words in one segment', () => {
  expect(listSegmentLengths(`${repeatWord(30)}. ${repeatWord(30)}.`)).toEqual([60]);
});

test('prefers a sentence end to a line end', () => {
  const text = `${repeatWord(20)}.” ${repeatWord(15)}\n${repeatWord(35)}`;

  expect(listSegmentLengths(text)).toEqual([20, 50]);
});

test('prefers a line end to a clause end', () => {
  const text = `${repeatWord(20)}\n${repeatWord(15)}, ${repeatWord(35)}`;

  expect(listSegmentLengths(text)).toEqual([20, 50]);
});

test('splits a single line at a clause end', () => {
  expect(listSegmentLengths(`${repeatWord(20)}; ${repeatWord(50)}`)).toEqual([20, 50]);
});

test('splits text without punctuation evenly', () => {
  expect(listSegmentLengths(repeatWord(123))).toEqual([41, 41, 41]);
});

test('chooses the sentence end nearest to an even split', () => {
  expect(listSegmentLengths(`${repeatWord(10)}. `.repeat(8))).toEqual([40, 40]);
});

test('does not leave a closing Amen as a segment of its own', () => {
  expect(listSegmentLengths(`${repeatWord(60)}. Amen.`)).toEqual([31, 30]);
});

test('does not split at the comma inside a number', () => {
  expect(listSegmentLengths(`${repeatWord(19)} 144,000 ${repeatWord(50)}`)).toEqual([35, 35]);
});

test('splits Chinese at its full stop', () => {
  expect(listSegmentLengths(`${'主'.repeat(25)}。${'主'.repeat(45)}`)).toEqual([25, 45]);
});

import { splitWords } from './words';

const listWords = (text) => splitWords(text).map(({ start, end }) => text.slice(start, end));

test('splits at whitespace and keeps punctuation with its word', () => {
  expect(listWords('“Be still,\n  and know.”')).toEqual(['“Be', 'still,', 'and', 'know.”']);
});

test('splits after a dash', () => {
  expect(listWords('self-control—always')).toEqual(['self-', 'control—', 'always']);
});

test('does not count a dash between spaces as a word', () => {
  expect(listWords('peace — always')).toEqual(['peace', 'always']);
});

test('splits an unspaced script by character', () => {
  expect(listWords('主说：「平安」')).toEqual(['主', '说：', '「平', '安」']);
});

test('keeps digits together inside an unspaced script', () => {
  expect(listWords('第23篇')).toEqual(['第', '23', '篇']);
});

test('keeps a combining mark with its Thai letter', () => {
  expect(listWords('รัก')).toEqual(['รั', 'ก']);
});

test('returns UTF-16 offsets', () => {
  expect(splitWords('🙏 Amen')).toEqual([
    { start: 0, end: 2 },
    { start: 3, end: 7 },
  ]);
});

import { splitLines } from '../text/prayer-text';
import { listPracticeLines } from './practice-lines';

const splitBody = (body) => listPracticeLines(splitLines(body));

test('keeps each short line whole', () => {
  expect(splitBody('Lord, keep me;\nhold me near.')).toEqual(['Lord, keep me;', 'hold me near.']);
});

test('prefers a sentence end to a clause end', () => {
  expect(splitBody('Hear my prayer. Keep my house, my work and my friends in peace.')).toEqual([
    'Hear my prayer.',
    'Keep my house, my work and my friends in peace.',
  ]);
});

test('divides a long sentence at the clause nearest to its middle', () => {
  expect(splitBody('When I wake, go before me, and when I sleep keep watch.')).toEqual([
    'When I wake, go before me,',
    'and when I sleep keep watch.',
  ]);
});

test('divides a long line without punctuation evenly', () => {
  const wordCounts = splitBody('holy '.repeat(40)).map((line) => line.split(' ').length);

  expect(wordCounts).toEqual([10, 10, 10, 10]);
});

test('keeps a closing "Amen." with its sentence', () => {
  expect(splitBody('Keep those I love in Your care today. Amen.')).toHaveLength(1);
});

test('divides Chinese at its own punctuation', () => {
  expect(splitBody('求你看顾我的家人。赐给我们平安。')).toEqual([
    '求你看顾我的家人。',
    '赐给我们平安。',
  ]);
});

test('omits lines without words', () => {
  expect(splitBody('Be near.\n\n…\n🙏')).toEqual(['Be near.']);
});

test('omits Selah', () => {
  expect(listPracticeLines([{ style: 'selah', text: 'Selah' }])).toEqual([]);
});

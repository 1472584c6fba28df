import { splitWords } from '../../domain/recitation/words';
import { splitLines } from '../../domain/text/prayer-text';
import { highlightWords, listLineRanges, splitSpansByLine } from './line-spans';

/** Returns the lines of `text`, with each highlighted span in brackets. */
function formatLines(text, wordIndexes) {
  const spans = highlightWords(splitWords(text), wordIndexes);
  const formatSpan = ({ kind, start, end }) =>
    kind === 'plain' ? text.slice(start, end) : `[${text.slice(start, end)}]`;

  return splitSpansByLine(listLineRanges(splitLines(text)), spans).map((lineSpans) =>
    lineSpans.map(formatSpan).join(''),
  );
}

test('joins consecutive words into one span', () => {
  expect(formatLines('Keep me near You, Lord', [0, 1, 3])).toEqual(['[Keep me] near [You,] Lord']);
});

test('divides a span that crosses lines', () => {
  expect(formatLines('Keep me\n\nnear\nYou, Lord', [1, 2, 3])).toEqual([
    'Keep [me]',
    '',
    '[near]',
    '[You,] Lord',
  ]);
});

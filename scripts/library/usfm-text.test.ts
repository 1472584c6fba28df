import { cleanUsfmText } from './usfm-text';

test.each([
  [
    'removes a footnote',
    'He baked\\f + \\fr 1:1 \\ft Or \\fqa cooked\\f* bread.',
    'He baked bread.',
  ],
  [
    'restores the space that a footnote replaced',
    'He baked,\\f + \\ft Note\\f*singing.',
    'He baked, singing.',
  ],
  [
    'removes words-of-Jesus markers',
    'He said, \\wj “Eat.”\\wj* They ate.',
    'He said, “Eat.” They ate.',
  ],
  ['removes a vvv placeholder', 'He baked vvv bread.', 'He baked bread.'],
  [
    'removes a placeholder of spaced dots',
    'He baked . . . 1,200 loaves.',
    'He baked 1,200 loaves.',
  ],
  ['keeps an ellipsis', 'If only he had baked...', 'If only he had baked...'],
  ['removes a bracketed quotation mark', 'Bake bread.[’’]', 'Bake bread.'],
  ['keeps the words inside brackets', 'He baked [the] bread.', 'He baked the bread.'],
  ['removes spaces around a dash', 'He baked — at dawn— bread.', 'He baked—at dawn—bread.'],
  ['removes spaces before punctuation', 'Yes , he baked ; did you ?', 'Yes, he baked; did you?'],
  ['removes spaces inside quotation marks', 'He said, “ Say, ‘ Eat. ’ ”', 'He said, “Say, ‘Eat.’”'],
  ['removes spaces inside parentheses', 'He baked ( at dawn ) bread.', 'He baked (at dawn) bread.'],
])('%s', (_description, usfmText, expectedText) => {
  expect(cleanUsfmText(usfmText)).toBe(expectedText);
});

test('rejects an unsupported character marker', () => {
  expect(() => cleanUsfmText('He \\it baked\\it*.')).toThrow('Unsupported USFM marker');
});

import { balanceQuotationMarks } from './quotation-marks';

test.each([
  ['removes an unmatched mark at the start', '“Come in.', 'Come in.'],
  ['removes an unmatched mark at the end', 'Come in.”', 'Come in.'],
  ['removes nested unmatched marks at the end', 'Come in.’”', 'Come in.'],
  ['removes a pair that encloses the text', '“Come in.”', 'Come in.'],
  [
    'closes a quotation that continues after the text',
    'She said, “Come in.',
    'She said, “Come in.”',
  ],
  ['opens a quotation that began before the text', 'Come in,” she said.', '“Come in,” she said.'],
  [
    'closes nested quotations innermost first',
    'She said, “Say, ‘Come in.',
    'She said, “Say, ‘Come in.’”',
  ],
  ['opens nested quotations outermost first', 'Come in.’” So he came.', '“‘Come in.’” So he came.'],
  [
    'removes the mark that a new paragraph repeats',
    'She said, “Come in.\n“Sit down.”',
    'She said, “Come in.\nSit down.”',
  ],
  [
    'does not close a quotation at a possessive',
    'Say, ‘Bring the bakers’ bread.',
    'Say, ‘Bring the bakers’ bread.’',
  ],
  [
    'reads a mark between a plural and punctuation as closing',
    'Bring the loaves’?',
    '‘Bring the loaves’?',
  ],
])('%s', (_description, text, expectedText) => {
  expect(balanceQuotationMarks(text)).toBe(expectedText);
});

test.each([
  ['an apostrophe inside a word', 'The baker’s bread isn’t ready.'],
  ['a possessive after s', 'Thomas’ bread is ready.'],
  ['an inline quotation that ends in s', 'Her ‘Yes’ was enough.'],
  ['separate quotations at the start and the end', '“Come in,” she said, “and sit.”'],
  ['a nested quotation on a new line', 'She said, “Tell him:\n‘Come in.’”'],
  ['three levels of quotation', 'She said, “Say, ‘He said, “Come.”’”'],
])('keeps %s', (_description, text) => {
  expect(balanceQuotationMarks(text)).toBe(text);
});

import { convertToSpokenForm } from './spoken-form';

test.each([
  ['The earth is the LORD’s.', 'The earth is the Lord’s.'],
  ['O Lord GOD', 'O Lord God'],
  ['<speak>Amen', ' speak Amen'],
])('converts %j to %j', (text, expectedText) => {
  expect(convertToSpokenForm(text)).toBe(expectedText);
});

import { describeSpeakingDuration } from './speaking-duration';

test.each([
  [2, 'About 5 seconds aloud'],
  [42, 'About 20 seconds aloud'],
  [125, 'About a minute aloud'],
  [2400, 'About 18 minutes aloud'],
])('describes %i words as "%s"', (wordCount, expectedText) => {
  const lines = Array(wordCount).fill({ style: 'prose', text: 'word' });

  expect(describeSpeakingDuration(lines)).toBe(expectedText);
});

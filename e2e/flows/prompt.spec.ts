import { expect, type Page } from '@playwright/test';

import { openPrompt } from '../states/prompt';
import { test } from '../support/fixtures';

const SENTENCE = 'Teach me kindness today and keep my heart near You.';

/** Returns the position of each visible character of the prayer text. */
function listCharacterPositions(page: Page) {
  return page.getByRole('article').evaluate((article) => {
    const positions = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(article, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      for (const { index } of walker.currentNode.textContent.matchAll(/\S/g)) {
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + 1);
        const { x, y } = range.getBoundingClientRect();
        positions.push({ x, y });
      }
    }
    return positions;
  });
}

test('highlighting moves no character', async ({ app, page }) => {
  await openPrompt(app, { passageId: 'JHN-3-16' });
  await app.press('Speak it aloud');
  const positions = await listCharacterPositions(page);

  await app.say('for god so loved the that he gave his and only son');
  await expect(page.getByText('and only Son,', { exact: true })).toBeVisible();

  expect(await listCharacterPositions(page)).toEqual(
    positions.map(({ x, y }) => ({ x: expect.closeTo(x, 0), y })),
  );
});

for (const [layout, separator] of Object.entries({ 'many lines': '\n', 'one paragraph': ' ' })) {
  test(`a prayer of ${layout} scrolls with the voice`, async ({ app, page }) => {
    const spokenText = `${SENTENCE}${separator}`.repeat(30);
    await openPrompt(app, { prayer: { body: spokenText.repeat(2) } });
    await app.press('Speak it aloud');

    await app.say(spokenText);

    const nextCharacterIndex = spokenText.replace(/\s/g, '').length;
    await expect(async () => {
      const { y } = (await listCharacterPositions(page))[nextCharacterIndex];
      expect(y).toBeGreaterThan(100);
      expect(y).toBeLessThan(300);
    }).toPass();
  });
}

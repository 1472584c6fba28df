import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { IS_WHOLE_BIBLE_INCLUDED } from '../support/library';

test('searches, selects Psalm 23:1–3, makes it a favourite, schedules it and prays it', async ({
  app,
  page,
}) => {
  test.skip(!IS_WHOLE_BIBLE_INCLUDED);
  await app.start();

  await app.press('Library', 'tab');
  await app.getControl('Search', 'textbox').pressSequentially('the lord is my shepard');
  await app.press(/^Psalm 23:1,/);
  await app.press('Read the chapter');
  await app.press(/^Verse 1,/, 'checkbox');
  await app.press(/^Verse 3,/, 'checkbox');
  await app.press('Continue');
  await expect(app.getControl('Psalm 23:1–3', 'heading')).toBeVisible();
  const passageText = await page.getByRole('article').innerText();

  await app.press('Add to favourites');
  await app.press('Use for a schedule');
  await expect(app.getControl('What to pray, Psalm 23:1–3')).toBeVisible();
  await app.press('Save');
  await expect(app.getControl('Remove from favourites')).toBeVisible();

  await app.advanceToNextPrompt();
  await app.press('Speak it aloud');
  await app.say(passageText);
  await app.waitForText('Go in peace.');
});

test('keeps the scroll position of My prayers after a visit to Text Detail', async ({
  app,
  page,
}) => {
  const customPrayers = [{ title: 'Oldest' }, ...Array(119).fill({})];
  const oldestRow = app.getControl(/^Oldest/);
  await app.start({ customPrayers, path: '/library' });
  await app.press('My prayers', 'tab');
  await app.getControl('Add a prayer').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(oldestRow).toBeInViewport({ timeout: 500 });
  }).toPass();

  await oldestRow.click();
  await expect(app.getControl('Edit')).toBeVisible();
  await app.press('Back');

  await expect(oldestRow).toBeInViewport();
});

test('fills a small screen when a long chapter opens at a late verse', async ({ app, page }) => {
  test.skip(!IS_WHOLE_BIBLE_INCLUDED);
  await page.setViewportSize({ width: 320, height: 568 });

  await app.start({ path: '/bible/PSA/119?verse=105' });

  await expect(app.getControl(/^Verse 105,/, 'checkbox')).toBeInViewport();
  await expect(app.getControl(/^Verse 108,/, 'checkbox')).toBeInViewport();
});

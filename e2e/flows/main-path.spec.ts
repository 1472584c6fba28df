import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

const MATCHED_WORD_COLOR = 'rgb(255, 213, 142)';

test('a scheduled verse is spoken aloud, and stays in History after a reload', async ({
  app,
  page,
}) => {
  await app.install('2027-01-08T06:00');
  await app.press('Begin');
  await app.press('Continue');

  await app.press('Add a time');
  await app.press(/^What to pray/);
  await page.getByLabel('Search', { exact: true }).fill('John 3:16');
  await page
    .getByRole('dialog')
    .getByLabel(/^John 3:16/)
    .first()
    .click();
  await app.press('Save');
  await app.waitForText('Next · today at 7:00 AM');

  await app.advanceToNextPrompt();
  await app.press('Speak it aloud');
  await expect(page.getByText(/^For God so loved/).last()).toHaveCSS('color', MATCHED_WORD_COLOR);
  await app.waitForText('Go in peace.');

  await app.press('History', 'tab');
  await expect(app.getControl('Friday 8 January, prayed')).toBeVisible();
  await app.restart();
  await app.press('History', 'tab');
  await expect(app.getControl('Friday 8 January, prayed')).toBeVisible();
  await expect(app.getControl(/^John 3:16.*Spoken aloud/)).toBeVisible();
});

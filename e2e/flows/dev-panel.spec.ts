import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a phone-width window shows only the app', async ({ app, page }) => {
  await app.install();

  await expect(page.getByText('Speech is simulated')).toBeHidden();
});

test('the panel of a wide window brings on a prompt and completes it', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.start({ schedules: [{ textRef: { kind: 'library', id: 'JHN-11-35' } }] });

  await app.press('Advance to the next prompt');
  await app.press('Speak it aloud');
  await app.waitForText('Listening');
  await page.getByLabel('Transcript', { exact: true }).fill('Jesus wept');

  await expect(page.getByText('Go in peace.')).toBeVisible();
});

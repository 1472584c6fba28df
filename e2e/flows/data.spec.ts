import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('an export restores everything from Welcome after Delete all', async ({ app, page }) => {
  await app.start({
    customPrayers: [{ title: 'For my family' }],
    favourites: [{ textRef: { kind: 'library', id: 'JHN-3-16' } }],
    schedules: [{ name: 'Compline', hour: 21 }],
    sessions: [{ completedAt: '2027-01-05T07:02:00Z', titleSnapshot: 'Psalm 118:24' }],
  });
  await app.press('Settings', 'tab');
  await app.press('Relaxed', 'radio');

  const exportPath = await test.step('export the data', async () => {
    const [download] = await Promise.all([page.waitForEvent('download'), app.press('Export data')]);
    return download.path();
  });

  await test.step('delete all data', async () => {
    await app.press('Delete all data');
    await app.press('Continue');
    await app.press('Delete everything');
    await expect(app.getControl('Begin')).toBeVisible();
    await app.restart();
  });

  await test.step('restore the export from Welcome', async () => {
    await app.press('Restore from a file');
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      app.press('Choose a file'),
    ]);
    await fileChooser.setFiles(exportPath);
    await app.press('Restore');
    await app.press('Done');
    await app.press('Continue');
  });

  await expect(app.getControl(/^Compline, 9:00 PM/)).toBeVisible();
  await app.press('Library', 'tab');
  await app.press('Favourites', 'tab');
  await expect(app.getControl(/^John 3:16, Next/)).toBeVisible();
  await app.press('My prayers', 'tab');
  await expect(app.getControl(/^For my family/)).toBeVisible();
  await app.press('History', 'tab');
  await expect(app.getControl('Tuesday 5 January, prayed')).toBeVisible();
  await app.press('Settings', 'tab');
  await expect(app.getControl('Relaxed', 'radio')).toBeChecked();
});

import { SCREEN_STATES } from './states/screen-states';
import { test } from './support/fixtures';
import { IS_WHOLE_BIBLE_INCLUDED } from './support/library';
import { emulateFontScale, emulateSafeArea, waitForAnimations } from './support/phone-emulation';

const PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
  colorSchemes: ['light'],
};

const DEVICES = {
  phone: { ...PHONE, colorSchemes: ['light', 'dark'] },
  small: { ...PHONE, viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  font2x: { ...PHONE, fontScale: 2 },
  font3x: { ...PHONE, fontScale: 3 },
  tablet: { ...PHONE, viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

const deviceNames = (process.env.SCREENSHOT_DEVICES ?? 'phone,small').split(',');

for (const state of SCREEN_STATES) {
  for (const deviceName of deviceNames) {
    test(`${state.name} on ${deviceName}`, async ({ app, page }) => {
      test.skip(Boolean(state.needsWholeBible) && !IS_WHOLE_BIBLE_INCLUDED);
      const { viewport, insets, fontScale, colorSchemes } = DEVICES[deviceName];
      await page.setViewportSize(viewport);
      await emulateSafeArea(page, insets);
      if (fontScale !== 1) await emulateFontScale(page, fontScale);

      await state.open(app);

      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await waitForAnimations(page);
        await page.screenshot({
          path: `screenshots/${deviceName}-${colorScheme}/${state.name}.png`,
        });
      }
    });
  }
}

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { SCREEN_STATES } from './states/screen-states';
import { test } from './support/fixtures';
import { IS_WHOLE_BIBLE_INCLUDED } from './support/library';
import { waitForAnimations } from './support/phone-emulation';

for (const state of SCREEN_STATES) {
  test(`${state.name} has no axe violation`, async ({ app, page }) => {
    test.skip(Boolean(state.needsWholeBible) && !IS_WHOLE_BIBLE_INCLUDED);
    await state.open(app);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForAnimations(page);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();

      const descriptions = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${colorScheme} ${id}: ${node.html} ${node.failureSummary}`),
      );
      expect(descriptions).toEqual([]);
    }
  });
}

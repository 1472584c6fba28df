import { chromium, type FullConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../../scripts/chromium';

const COMPILE_TIMEOUT_MS = 600_000;

/** Loads the app once, so that Metro's first compilation does not count against a test's timeout. */
export default async function compileBundle({ projects }: FullConfig) {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ baseURL: projects[0].use.baseURL });
  await page.goto('/', { timeout: COMPILE_TIMEOUT_MS });
  await browser.close();
}

import { test as base, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

/** Provides `app`, and fails any test whose page throws or requests anything but the app's files. */
export const test = base.extend<{ app: AppDriver }>({
  app: [
    async ({ page, baseURL }, runTest) => {
      const externalUrls: string[] = [];
      const errorMessages: string[] = [];
      page.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== baseURL) externalUrls.push(url.href);
      });
      page.on('pageerror', (error) => errorMessages.push(error.message));

      await runTest(new AppDriver(page));

      expect(externalUrls).toEqual([]);
      expect(errorMessages).toEqual([]);
    },
    { auto: true },
  ],
});

import { test as base, expect } from '@playwright/test';

import { AppDriver } from './appDriver';

export { expect };

export const test = base.extend<{ app: AppDriver }>({
  page: async ({ page }, runTest) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await runTest(page);
    expect(uncaughtErrors, 'uncaught page errors').toEqual([]);
  },
  app: async ({ page }, runTest) => {
    await runTest(await AppDriver.attach(page));
  },
});

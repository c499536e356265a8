import { expect, test as base } from '@playwright/test';

import { AppDriver } from './appDriver';

export { expect };

export const test = base.extend<{ app: AppDriver }>({
  page: async ({ page }, runTest) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    // Leaves Metro's sockets unconnected, so that a saved source file does not reload a running test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    await runTest(page);
    expect(uncaughtErrors, 'uncaught page errors').toEqual([]);
  },
  app: async ({ page }, runTest) => {
    await runTest(await AppDriver.attach(page));
  },
});

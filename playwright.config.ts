import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './e2e/support/browser';

const STATIC_SERVER_PORT = 8090;

/** The address of a running `npm run dev`. Without it, the tests run against the build in dev/dist. */
const previewUrl = process.env.PREVIEW_URL;
const baseURL = previewUrl ?? `http://127.0.0.1:${STATIC_SERVER_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    baseURL,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npx sirv dev/dist --quiet --host 127.0.0.1 --port ${STATIC_SERVER_PORT}`,
        cwd: __dirname,
        url: baseURL,
      },
});

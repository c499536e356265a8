import type { Page, Response } from '@playwright/test';

const START_TIMEOUT_MS = 90_000;

/** Runs `navigate` and resolves when the app has hidden its splash screen. Rejects as soon as it cannot. */
export async function startApp(page: Page, navigate: () => Promise<unknown>): Promise<void> {
  let rejectStart: (error: Error) => void = () => {};
  const failure = new Promise<never>((_resolve, reject) => {
    rejectStart = reject;
  });

  function checkResponse(response: Response): void {
    if (response.status() < 400 || response.request().resourceType() !== 'script') return;
    rejectStart(
      new Error(`The bundle failed with status ${response.status()}. See the error at ${response.url()}`),
    );
  }

  page.on('pageerror', rejectStart).on('response', checkResponse);
  try {
    const readyRoot = page.locator('html[data-app-ready]');
    await Promise.race([failure, navigate().then(() => readyRoot.waitFor({ timeout: START_TIMEOUT_MS }))]);
  } finally {
    page.off('pageerror', rejectStart).off('response', checkResponse);
  }
}

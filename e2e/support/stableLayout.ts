import type { Page } from '@playwright/test';

/** Resolves when the document has had no mutation and no finite animation for three frames. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount++ < 3) {
      const animations = document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
      await Promise.allSettled(animations.map(({ finished }) => finished));
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });
}

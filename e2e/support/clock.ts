import type { BrowserContext } from '@playwright/test';

/** Playwright's `Date` ignores `new.target`, which would turn the app's UTC dates into local ones. */
function restoreDateSubclassing(): void {
  globalThis.Date = new Proxy(Date, {
    construct: (target, parameters, newTarget) =>
      Object.setPrototypeOf(Reflect.construct(target, parameters), newTarget.prototype),
  });
}

/** Starts a clock at `nowMs` that keeps running, also across reloads. `page.clock` controls it. */
export async function installClock(context: BrowserContext, nowMs: number): Promise<void> {
  await context.clock.install({ time: nowMs });
  await context.addInitScript(restoreDateSubclassing);
}

import { expect, type Locator, type Page, test } from '@playwright/test';

import type { AppDriver } from '../appDriver';
import type { PartialSeed } from '../seed';
import { waitForStableLayout } from '../stableLayout';
import { NOW, TIME_ZONE } from './sampleData';
import { createTranslate, toPatternSource, type Translate } from './translations';

type Role = Parameters<Page['getByRole']>[0];

/** Inspects the page while it shows the named screen state. */
export type StateVisitor = (stateName: string) => Promise<void>;

const TOAST_DURATION_MS = 5000;
const LONG_TIMER_FACTOR = 60;

/** Keeps toasts and spinners on screen for as long as a visitor needs on a slow machine. */
async function extendLongTimers(page: Page): Promise<void> {
  await page.evaluate(
    ({ minDelayMs, factor }) => {
      window.setTimeout = new Proxy(window.setTimeout, {
        apply: (setTimer, _target, [callback, delayMs, ...values]) =>
          setTimer(callback, delayMs >= minDelayMs ? delayMs * factor : delayMs, ...values),
      });
    },
    { minDelayMs: TOAST_DURATION_MS, factor: LONG_TIMER_FACTOR },
  );
}

/** Operates the app in any language. Every `key` parameter is a translation key. */
export class ScenarioDriver {
  readonly translate: Translate;

  constructor(
    readonly app: AppDriver,
    readonly page: Page,
    readonly locale: string,
    private readonly visitor: StateVisitor,
  ) {
    this.translate = createTranslate(locale);
  }

  async openApp(seed: PartialSeed = {}): Promise<void> {
    await this.app.open({ ...seed, now: NOW, timeZone: TIME_ZONE });
    await extendLongTimers(this.page);
  }

  async restartApp(): Promise<void> {
    await this.app.restart();
    await extendLongTimers(this.page);
  }

  /** Matches a name that is the text of `key`, alone or followed by a value or a description. */
  getControl(role: Role, key: string, scope: Page | Locator = this.page): Locator {
    const separator = role === 'button' ? ',' : '[, ]';
    const name = new RegExp(`^${toPatternSource(this.translate(key))}(${separator}|$)`);
    return scope.getByRole(role, { name }).first();
  }

  getText(key: string): Locator {
    const pattern = new RegExp(`^${toPatternSource(this.translate(key))}$`);
    return this.page.getByText(pattern).filter({ visible: true }).first();
  }

  press(key: string, role: Role = 'button'): Promise<void> {
    return this.getControl(role, key).click();
  }

  fill(key: string, text: string): Promise<void> {
    return this.getControl('textbox', key).fill(text);
  }

  answerDialog(key: string): Promise<void> {
    return this.getControl('button', key, this.page.getByRole('dialog')).click();
  }

  goBack(): Promise<void> {
    return this.press('common.back');
  }

  /** Calls the visitor once `content`, a locator or a translation key, is on screen. */
  async visit(stateName: string, content: Locator | string): Promise<void> {
    await test.step(stateName, async () => {
      await expect(typeof content === 'string' ? this.getText(content) : content).toBeVisible();
      await waitForStableLayout(this.page);
      await this.visitor(stateName);
    });
  }

  /** Visits a state with a toast, and then lets the toast expire. */
  async visitToast(stateName: string, messageKey: string): Promise<void> {
    await this.visit(stateName, messageKey);
    await this.page.clock.fastForward(TOAST_DURATION_MS * LONG_TIMER_FACTOR);
    await expect(this.getText(messageKey)).toBeHidden();
  }
}

import { setTimeout as sleep } from 'node:timers/promises';

import type { CDPSession, Locator } from '@playwright/test';

import type { Point } from '../../app/src/types/geometry.types';

const STEP_COUNT = 12;
const STEP_INTERVAL_MS = 16;
const LONG_PRESS_MS = 800;

async function getCenter(target: Locator): Promise<Point> {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (box === null) throw new Error(`Touch target ${target} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Touch gestures that start at the center of their target. Playwright itself can only tap. */
export class Touchscreen {
  constructor(private readonly session: CDPSession) {}

  /** Moves one finger by `x` and `y` pixels, after resting for `holdMs`. */
  async swipe(target: Locator, { x = 0, y = 0, holdMs = 0 }): Promise<void> {
    const start = await getCenter(target);
    await this.runGesture((progress) => [{ x: start.x + x * progress, y: start.y + y * progress }], holdMs);
  }

  async longPress(target: Locator): Promise<void> {
    await this.dispatchTouch('touchStart', [await getCenter(target)]);
    await sleep(LONG_PRESS_MS);
    await this.dispatchTouch('touchEnd', []);
  }

  /** `getPoints` returns the position of each finger at a `progress` from 0 to 1. */
  async runGesture(getPoints: (progress: number) => Point[], holdMs = 0): Promise<void> {
    await this.dispatchTouch('touchStart', getPoints(0));
    await sleep(holdMs);
    for (let step = 1; step <= STEP_COUNT; step++) {
      await this.dispatchTouch('touchMove', getPoints(step / STEP_COUNT));
      await sleep(STEP_INTERVAL_MS);
    }
    await this.dispatchTouch('touchEnd', []);
  }

  private async dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]): Promise<void> {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

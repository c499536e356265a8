import { recordSchema } from '../app/src/schemas/record.schema';
import { expect, test } from './support';

const LOAD_TIMEOUT_MS = 90_000;

async function evaluateInPhone(page, callback) {
  const root = page.frameLocator('iframe').locator('html[data-app-ready]');
  return root.evaluate(callback, null, { timeout: LOAD_TIMEOUT_MS });
}

function countRecords(page) {
  return evaluateInPhone(page, () => window.previewTestApi.readRecords().length);
}

async function replaceData(page, buttonName, expectedStatus) {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(page.getByRole('status')).toHaveText(expectedStatus, { timeout: LOAD_TIMEOUT_MS });
}

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 720 } });

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
  });

  test('the app starts as a fresh install', async ({ page }) => {
    expect(await countRecords(page)).toBe(0);
  });

  test('the app has the window size of a phone', async ({ page }) => {
    expect(await evaluateInPhone(page, () => [innerWidth, innerHeight])).toEqual([390, 844]);
  });

  test('the demo year fills the calendar', async ({ page }) => {
    const phone = page.frameLocator('iframe');
    await replaceData(page, 'Demo year', 'Loaded the demo year.');

    await phone.getByRole('button', { name: 'Previous month' }).click();

    await expect.poll(() => phone.getByLabel(/, [1-9] cups?/).count()).toBeGreaterThan(20);
  });

  test('Reset removes all records', async ({ page }) => {
    await replaceData(page, 'Demo year', 'Loaded the demo year.');
    expect(await countRecords(page)).toBeGreaterThan(0);

    await replaceData(page, 'Reset', 'Reset to a fresh install.');

    expect(await countRecords(page)).toBe(0);
  });

  test('Reset restores the default controls', async ({ page }) => {
    await page.getByLabel('Full disk').check();

    await replaceData(page, 'Reset', 'Reset to a fresh install.');

    await expect(page.getByLabel('Full disk')).not.toBeChecked();
  });

  test('100,000 records survive a reload', async ({ page }) => {
    test.slow();
    await replaceData(page, '100,000 records', 'Loaded 100,000 records.');

    await page.reload();

    expect(await countRecords(page)).toBe(100_000);
  });

  test('a control takes effect without restarting the app', async ({ page }) => {
    const startTime = await evaluateInPhone(page, () => performance.timeOrigin);

    await page.getByLabel('Text size').selectOption('200%');

    await expect(page.frameLocator('iframe').locator('html')).toHaveCSS('font-size', '32px');
    expect(await evaluateInPhone(page, () => performance.timeOrigin)).toBe(startTime);
  });
});

test('a narrow window shows the app without the control panel', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Previous month' })).toBeVisible({
    timeout: LOAD_TIMEOUT_MS,
  });
  await expect(page.getByLabel('Preview controls')).toHaveCount(0);
});

test('writes survive a reload that follows immediately', async ({ app, page }) => {
  await app.open();

  const reload = page.waitForEvent('load');
  await page.evaluate(async () => {
    for (let goalMg = 1; goalMg <= 300; goalMg++) {
      window.previewTestApi.writeStoredValue('settings', JSON.stringify({ dailyCaffeineGoalMg: goalMg }));
      // Yields, so that each write gets its own IndexedDB transaction.
      await Promise.resolve();
    }
    location.reload();
  });
  await reload;

  await expect(page.getByLabel('0 of 300 mg, 0%')).toBeVisible();
});

for (const demo of ['year', 1000] as const) {
  test(`demo ${demo} has valid records up to the current time`, async ({ app, page }) => {
    await app.open({ demo, now: '2027-01-13T08:00' });
    const nowMs = await page.evaluate(() => Date.now());

    const dayEntries = Object.entries(await app.readStorage()).filter(([key]) => key.includes('/day/'));
    const records = dayEntries.flatMap(([, text]) => JSON.parse(text));

    expect(records.filter((record) => !recordSchema.safeParse(record).success)).toEqual([]);
    expect(records.filter(({ consumedAt }) => Date.parse(consumedAt) > nowMs)).toEqual([]);
    expect(records.map(({ localDate }) => localDate)).toContain('2027-01-13');
  });
}

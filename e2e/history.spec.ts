import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support';
import { createJpeg } from './support/images';
import { deleteItem, getButton, getField, getRow, logPreset, openTab, saveField } from './support/screens';

/** "Cup 0" is from January 13, and each next cup is a day older. */
const NUMBERED_CUPS = Array.from({ length: 300 }, (_, index) => ({
  drinkName: `Cup ${index}`,
  localDate: new Date(Date.UTC(2027, 0, 13 - index)).toISOString().slice(0, 10),
}));

function getRows(page: Page): Locator {
  return getButton(page, / mg$/);
}

function getTop(row: Locator): Promise<number> {
  return row.evaluate((element) => element.getBoundingClientRect().top);
}

/** The list recycles its elements, so their order in the document is not their order on screen. */
async function expectTopToBottom(locators: Locator[]): Promise<void> {
  await expect(async () => {
    const tops = await Promise.all(locators.map(getTop));
    expect(tops).toEqual([...new Set(tops)].sort((first, second) => first - second));
  }).toPass();
}

async function scrollToRow(page: Page, drinkName: string): Promise<Locator> {
  const row = getRow(page, drinkName);
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(row).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return row;
}

test('cups are listed newest first under their days', async ({ app, page }) => {
  await app.open({
    records: [
      { drinkName: 'Mocha', localDate: '2025-06-02' },
      { drinkName: 'Espresso', consumedAt: '2027-01-13T07:00' },
      { drinkName: 'Cortado', consumedAt: '2027-01-13T09:00' },
    ],
  });
  await getButton(page, 'History').click();

  await expectTopToBottom([
    page.getByRole('heading', { name: 'Today' }),
    getRow(page, 'Cortado'),
    getRow(page, 'Espresso'),
    page.getByRole('heading', { name: 'Mon, Jun 2, 2025' }),
    getRow(page, 'Mocha'),
  ]);
});

test('a search ignores case and accents, and totals each currency', async ({ app, page }) => {
  await app.open({
    records: [
      { drinkName: 'Café crème', priceMinor: 350, currency: 'EUR', localDate: '2026-08-01' },
      { notes: 'Tastes of crème brûlée', priceMinor: 475 },
      { drinkName: 'Irish creme', priceMinor: 600 },
      { drinkName: 'Espresso' },
    ],
  });
  await getButton(page, 'History').click();
  await getField(page, 'Search').fill('CREME');

  await expect(page.getByRole('group', { name: '3 cups found, €3.50 + $10.75 spent' })).toBeVisible();
  await expect(getRows(page)).toHaveCount(3);
});

test('a search counts the matches that are not listed yet', async ({ app, page }) => {
  await app.open({ records: NUMBERED_CUPS });
  await getButton(page, 'History').click();
  await getField(page, 'Search').fill('cup');

  await expect(page.getByRole('group', { name: '300 cups found, $1,425.00 spent' })).toBeVisible();
  expect(await getRows(page).count()).toBeLessThan(20);
});

test('an edit beyond the first page shows without moving the list', async ({ app, page }) => {
  await app.open({ records: NUMBERED_CUPS });
  await getButton(page, 'History').click();
  const row = await scrollToRow(page, 'Cup 40');
  const expectedTop = await getTop(row);

  await row.click();
  await saveField(page, 'Drink name', 'Cortado');

  await expect.poll(() => getTop(getRow(page, 'Cortado'))).toBeCloseTo(expectedTop, -1);
});

test('a delete beyond the first page leaves the rows above it in position', async ({ app, page }) => {
  await app.open({ records: NUMBERED_CUPS });
  await getButton(page, 'History').click();
  const rowAbove = await scrollToRow(page, 'Cup 40');
  const expectedTop = await getTop(rowAbove);

  await getRow(page, 'Cup 41').click();
  await deleteItem(page);

  await expect.poll(() => getTop(rowAbove)).toBeCloseTo(expectedTop, -1);
  await expect(getRow(page, 'Cup 41')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Dec 3, 2026' })).toHaveCount(0);
});

test('the grid shows only cups with a photo, and opens them', async ({ app, page }) => {
  await app.open({
    records: [{ drinkName: 'Mocha', photoUri: 'image-a.jpg' }, { drinkName: 'Espresso' }],
    images: { 'image-a.jpg': await createJpeg(400, 300) },
  });
  await getButton(page, 'History').click();
  await openTab(page, 'Photos');

  await expect(getRow(page, 'Espresso')).toHaveCount(0);
  await getButton(page, 'Mocha, Jan 13').click();
  await expect(getField(page, 'Drink name')).toHaveValue('Mocha');
});

test('an empty history leads to the first record', async ({ app, page }) => {
  await app.open();
  await getButton(page, 'History').click();
  await expect(page.getByText('No cups yet')).toBeVisible();

  await logPreset(page, 'Latte');
  await expect(getRow(page, 'Latte')).toBeVisible();
});

test('a search without a match leads back to every cup', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await getButton(page, 'History').click();
  await getField(page, 'Search').fill('matcha');
  await expect(page.getByText('No cups found')).toBeVisible();

  await getButton(page, 'Show all').click();
  await expect(getRow(page, 'Latte')).toBeVisible();
});

test('a grid without photos leads back to the cups', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await getButton(page, 'History').click();
  await openTab(page, 'Photos');
  await expect(page.getByText('No photos yet')).toBeVisible();

  await getButton(page, 'Show cups').click();
  await expect(getRow(page, 'Latte')).toBeVisible();
});

import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support';
import { getButton, getCalendarDay, getField, getRing, getRow } from './support/screens';

const CORTADO = { drinkName: 'Cortado', presetId: null, cupSizeMl: 120, caffeineMg: 100, priceMinor: 380 };
const RECORDS = [
  { localDate: '2027-01-10' },
  { ...CORTADO, localDate: '2027-01-11' },
  { ...CORTADO, localDate: '2027-01-12', notes: 'By the window' },
];

function getUsualTiles(page: Page): Locator {
  return page.getByRole('group', { name: 'Your usuals' }).getByRole('button');
}

test('a fresh install shows the empty state instead of the usuals', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('No coffee logged yet')).toBeVisible();
  await expect(getUsualTiles(page)).toHaveCount(0);
});

test('a tap logs the size and price on the tile at the current time', async ({ app, page }) => {
  await app.open({ records: RECORDS });
  await getButton(page, 'Log Cortado, 120 ml, $3.80').click();

  await expect(getRing(page)).toHaveAccessibleName('100 of 400 mg, 25%');
  expect((await app.readRecords()).at(-1)).toMatchObject({
    ...CORTADO,
    consumedAt: expect.stringMatching(/^2027-01-13T09:4/),
    notes: '',
  });
});

test('Undo removes the logged cup', async ({ app, page }) => {
  await app.open({ records: RECORDS });
  await getRow(page, 'Log Cortado').click();
  await getButton(page, 'Undo').click();
  expect(await app.readRecords()).toHaveLength(RECORDS.length);
});

test('a double tap logs one cup', async ({ app, page }) => {
  await app.open({ records: RECORDS });
  await page.clock.setFixedTime('2027-01-13T09:50:00-05:00');
  await getRow(page, 'Log Cortado').dblclick();
  expect(await app.readRecords()).toHaveLength(RECORDS.length + 1);
});

test('a long press opens the filled form and logs nothing', async ({ app, page }) => {
  await app.open({ records: RECORDS });
  await app.touch.longPress(getRow(page, 'Log Cortado'));

  await expect(getField(page, 'Drink name')).toHaveValue('Cortado');
  await expect(getField(page, 'Price')).toHaveValue('3.80');
  expect(await app.readRecords()).toHaveLength(RECORDS.length);
});

test('the tiles keep their positions until the next day, also across a restart', async ({ app, page }) => {
  await app.open({ records: RECORDS });
  await getRow(page, 'Log Latte').click();
  await app.restart();
  await expect(getUsualTiles(page)).toHaveText([/^Cortado/, /^Latte/, /^Espresso/]);

  await page.clock.setSystemTime('2027-01-14T07:00:00-05:00');
  await app.returnToForeground();
  await expect(getUsualTiles(page)).toHaveText([/^Latte/, /^Cortado/, /^Espresso/]);
});

test('a six-week month fits below the usuals on a phone with a notch', async ({ app, page }) => {
  // Insets of 47 and 34 points take 63 points more than the header and the tab bar do without insets.
  await page.setViewportSize({ width: 390, height: 844 - 63 });
  await app.open({ records: RECORDS });
  await expect(getUsualTiles(page)).toHaveCount(3);

  const lastDayBottom = await getCalendarDay(page, 'January 31').evaluate(
    (day) => day.getBoundingClientRect().bottom,
  );
  const tabBarTop = await getButton(page, 'Add record').evaluate(
    (button) => button.getBoundingClientRect().top,
  );
  expect(lastDayBottom).toBeLessThan(tabBarTop);
});

import { expect, test } from './support';
import {
  confirmDialog,
  getButton,
  getCalendarDay,
  getField,
  getRing,
  getRow,
  logPreset,
  openPresetForm,
  openRecord,
  pickDateTime,
  saveField,
} from './support/screens';

test('acceptance 2: a preset cup shows on the calendar, the ring and Day View', async ({ app, page }) => {
  await app.open();
  await logPreset(page, 'Latte');

  await expect(getRing(page)).toHaveAccessibleName('129.6 of 400 mg, 32%');
  await getButton(page, 'Wednesday, January 13, 1 cup').click();
  await expect(getRow(page, 'Latte')).toHaveAccessibleName('Latte, 9:45 AM, 360 ml, 129.6 mg');
});

test('acceptance 3: doubling the size of an espresso doubles its caffeine', async ({ app, page }) => {
  await app.open();
  await openPresetForm(page, 'Espresso');
  await expect(getField(page, 'Caffeine')).toHaveValue('63');

  await getField(page, 'Cup size').fill('60');
  await expect(getField(page, 'Caffeine')).toHaveValue('126');
});

test('acceptance 4: editing the time to yesterday moves the record and both totals', async ({
  app,
  page,
}) => {
  await app.open({ records: [{}] });
  await openRecord(page);
  await pickDateTime(page, '2027-01-12T08:00');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Caffeine, 0 mg' })).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Tuesday, January 12, 1 cup').click();
  await expect(page.getByRole('group', { name: 'Caffeine, 129.6 mg' })).toBeVisible();
  await expect(getRow(page, 'Latte')).toContainText('8:00 AM');
});

test('acceptance 7: 1500 mg of caffeine blocks the save with a range error', async ({ app, page }) => {
  await app.open();
  await openPresetForm(page, 'Latte');
  await saveField(page, 'Caffeine', '1500');

  await expect(page.getByRole('alert')).toHaveText('Must be between 0 and 1,000');
  await expect(getField(page, 'Caffeine')).toHaveAttribute('aria-invalid', 'true');
  expect(await app.readRecords()).toEqual([]);
});

test('Save scrolls to an invalid amount that is off screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await app.open();
  await openPresetForm(page, 'Latte');
  await getField(page, 'Caffeine').fill('1500');
  await getButton(page, 'Latte').scrollIntoViewIfNeeded();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Must be between 0 and 1,000')).toBeInViewport();
});

test('a logged cup is still there after a restart', async ({ app, page }) => {
  await app.open();
  await logPreset(page, 'Espresso');
  await app.restart();
  await expect(getRing(page)).toHaveAccessibleName('63 of 400 mg, 15%');
});

test('two quick taps on Save store one record and close one screen', async ({ app, page }) => {
  await app.open();
  await getCalendarDay(page, 'January 13').click();
  await openPresetForm(page, 'Latte');
  await getButton(page, 'Save').evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(page.getByRole('heading', { name: 'Wed, Jan 13' })).toBeVisible();
  expect(await app.readRecords()).toHaveLength(1);
});

test('dragging the size slider scales the caffeine', async ({ app, page }) => {
  await app.open();
  await openPresetForm(page, 'Latte');
  await app.touch.swipe(page.getByRole('slider'), { x: 190 });

  await expect(getField(page, 'Cup size')).toHaveValue('800');
  await expect(getField(page, 'Caffeine')).toHaveValue('288');
});

test('a typed size is not snapped to the slider', async ({ app, page }) => {
  await app.open();
  await openPresetForm(page, 'Latte');
  await saveField(page, 'Cup size', '1503');
  expect(await app.readRecords()).toMatchObject([{ cupSizeMl: 1503 }]);
});

test('a price with a decimal comma is stored in cents', async ({ app, page }) => {
  await app.open();
  await openPresetForm(page, 'Latte');
  await saveField(page, 'Price', '3,50');
  expect(await app.readRecords()).toMatchObject([{ priceMinor: 350 }]);
});

test('prices in three currencies show as three lines with their own decimals', async ({ app, page }) => {
  await app.open();
  for (const [currency, price] of Object.entries({ JPY: '480', KWD: '1.250', IDR: '35,000' })) {
    await openPresetForm(page, 'Latte');
    await getRow(page, 'Currency').click();
    await getField(page, 'Search currencies').fill(currency);
    await page.getByRole('radio', { name: currency }).click();
    await saveField(page, 'Price', price);
  }
  await expect(page.getByRole('group', { name: 'Spent' })).toHaveAccessibleName(
    'Spent, IDR 35,000, ¥480, KWD 1.250',
  );
});

for (const [choice, expectedTime] of [
  ['1 h ago', '2027-01-13T08:45'],
  ['Yesterday', '2027-01-12T09:45'],
]) {
  test(`the quick choice "${choice}" sets the time`, async ({ app, page }) => {
    await app.open();
    await openPresetForm(page, 'Latte');
    await getButton(page, choice).click();
    await getButton(page, 'Save').click();
    expect(await app.readRecords()).toMatchObject([{ consumedAt: expect.stringContaining(expectedTime) }]);
  });
}

test('declining to discard keeps the typed text', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await openRecord(page);
  await getField(page, 'Notes').fill('Oat milk');
  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Keep editing');
  await expect(getField(page, 'Notes')).toHaveValue('Oat milk');
});

test('discarding an edit leaves the stored record unchanged', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await openRecord(page);
  await getField(page, 'Drink name').fill('Cortado');
  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Discard');
  await expect(getRow(page, 'Latte')).toBeVisible();
});

for (const [behavior, typedPrice, expectedPrice] of [
  ['clears a prefilled price', null, ''],
  ['keeps a typed price', '480', '480'],
]) {
  test(`choosing another currency ${behavior}`, async ({ app, page }) => {
    await app.open({ records: [{ priceMinor: 300 }] });
    await openPresetForm(page, 'Latte');
    await expect(getField(page, 'Price')).toHaveValue('3.00');
    if (typedPrice !== null) await getField(page, 'Price').fill(typedPrice);
    await getRow(page, 'Currency').click();
    await page.getByRole('radio', { name: 'AED' }).click();
    await expect(getField(page, 'Price, AED')).toHaveValue(expectedPrice);
  });
}

test('opening a cup that was just logged withdraws its Undo', async ({ app, page }) => {
  await app.open({ records: [{ localDate: '2027-01-12' }] });
  await getRow(page, 'Log Latte').click();
  await openRecord(page);
  await expect(getField(page, 'Drink name')).toHaveValue('Latte');
  await expect(getButton(page, 'Undo')).toBeHidden({ timeout: 1000 });
});

test('the longest valid amounts fit in their fields', async ({ app, page }) => {
  await app.open({ records: [{ caffeineMg: 999.9, sugarG: 199.9, priceMinor: 999_999 }] });
  await openRecord(page);
  for (const label of ['Caffeine', 'Sugar', 'Price']) {
    const overflowPx = await getField(page, label).evaluate((input) => input.scrollWidth - input.clientWidth);
    expect(overflowPx, label).toBe(0);
  }
});

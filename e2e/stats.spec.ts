import { expect, test } from './support';
import { getButton, getRow, getTile, logPreset, openPresetForm, openTab, saveField } from './support/screens';

/** Weeks start on Monday, so the default today, Wednesday, January 13, is the third day of its week. */
async function openStats(app, page, options = {}) {
  await app.open({ settings: { weekStartsOn: 1 }, ...options });
  await openTab(page, 'Stats');
}

test('acceptance 6: a week shows its cups, total and average over the days that have passed', async ({
  app,
  page,
}) => {
  await app.open({ settings: { weekStartsOn: 1 } });
  for (const [time, caffeine] of [
    ['Yesterday', '100'],
    ['Now', '200'],
  ]) {
    await openPresetForm(page, 'Espresso');
    await getButton(page, time).click();
    await saveField(page, 'Caffeine', caffeine);
  }

  await openTab(page, 'Stats');
  await expect(getTile(page, 'Cups')).toHaveAccessibleName(/^Cups, 2,/);
  await expect(getTile(page, 'Total caffeine')).toHaveAccessibleName(/^Total caffeine, 300 mg,/);
  await expect(getTile(page, 'Avg. daily caffeine')).toHaveAccessibleName(
    'Avg. daily caffeine, 100 mg, over 3 days',
  );
});

test('statistics follow a new cup at once', async ({ app, page }) => {
  await openStats(app, page);
  await logPreset(page, 'Latte');
  await expect(getTile(page, 'Total sugar')).toHaveAccessibleName(/^Total sugar, 14.6 g,/);
});

test('statistics include a cup that was logged on another tab', async ({ app, page }) => {
  await openStats(app, page, { records: [{}] });
  await openTab(page, 'Home');
  await getButton(page, /^Log Latte/).click();

  await openTab(page, 'Stats');
  await expect(getTile(page, 'Cups')).toHaveAccessibleName(/^Cups, 2,/);
});

test('a Sunday belongs to the week that ends on it when weeks start on Monday', async ({ app, page }) => {
  await openStats(app, page, { records: [{ localDate: '2027-01-10' }] });
  await expect(page.getByText('No records in this period')).toBeVisible();

  await getButton(page, 'Previous period').click();
  await expect(page.getByRole('heading', { name: 'Jan 4 – Jan 10' })).toBeVisible();
  await expect(getButton(page, 'Sun, Jan 10, 129.6 mg')).toBeVisible();
});

test('the month after January 31 has not started, so its average is a dash', async ({ app, page }) => {
  await openStats(app, page, { now: '2027-01-31T20:00', records: [{ localDate: '2027-02-01' }] });
  await openTab(page, 'Month');
  await getButton(page, 'Next period').click();
  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible();
  await expect(getTile(page, 'Avg. daily caffeine')).toHaveAccessibleName(/^Avg. daily caffeine, –,/);
});

test('the average counts calendar days just after a clock change', async ({ app, page }) => {
  const records = ['2026-03-01', '2026-03-15', '2026-03-29'].map((localDate) => ({
    localDate,
    caffeineMg: 1000,
  }));
  await openStats(app, page, { now: '2026-03-30T00:30', timeZone: 'Europe/Berlin', records });
  await openTab(page, 'Month');
  await expect(getTile(page, 'Avg. daily caffeine')).toHaveAccessibleName(
    'Avg. daily caffeine, 100 mg, over 30 days',
  );
});

test('an evening cup on January 31 in Los Angeles counts in January', async ({ app, page }) => {
  await openStats(app, page, { now: '2026-01-31T20:25', timeZone: 'America/Los_Angeles' });
  await openTab(page, 'Year');
  await logPreset(page, 'Espresso');
  await expect(getButton(page, 'January 2026, 2 mg a day')).toBeVisible();
});

test('each currency has its own line of total spend', async ({ app, page }) => {
  const records = [
    { priceMinor: 480, currency: 'JPY' },
    { priceMinor: 1250, currency: 'KWD' },
    { priceMinor: 35_000, currency: 'IDR' },
  ];
  await openStats(app, page, { records });
  await expect(getTile(page, 'Total spend')).toHaveAccessibleName(
    /^Total spend, IDR\s35,000, ¥480, KWD\s1\.250,/,
  );
});

test('tiles compare with the same elapsed part of the week before', async ({ app, page }) => {
  const earlierRecords = ['2027-01-04', '2027-01-06', '2027-01-07'].map((localDate) => ({ localDate }));
  await openStats(app, page, { records: [...earlierRecords, {}] });
  for (const [title, change] of [
    ['Cups', '1 fewer'],
    ['Total spend', '4.75 less'],
    ['Total caffeine', '129.6 mg less'],
    ['Avg. daily caffeine', '43.2 mg less'],
    ['Total sugar', '14.6 g less'],
  ]) {
    await expect(getTile(page, title)).toHaveAccessibleName(new RegExp(`${change} than Jan 4 – Jan 6$`));
  }
});

test('a selected day bar leads to its Day View', async ({ app, page }) => {
  await openStats(app, page, { records: [{ localDate: '2027-01-12', caffeineMg: 450 }] });
  await getButton(page, 'Tue, Jan 12, 450 mg, Over goal').click();
  await getRow(page, 'Open Tue, Jan 12').click();
  await expect(page.getByRole('heading', { name: /Jan 12|Yesterday/ })).toBeVisible();
  await expect(getRow(page, 'Latte')).toBeVisible();
});

test('a selected year bar shows the total of its month and leads to it', async ({ app, page }) => {
  await openStats(app, page, {
    now: '2027-03-10T09:00',
    records: [{ localDate: '2027-02-05', caffeineMg: 280 }],
  });
  await openTab(page, 'Year');
  await getButton(page, 'February 2027, 10 mg a day').click();
  await expect(getRow(page, 'Open February 2027')).toContainText('280 mg');

  await getRow(page, 'Open February 2027').click();
  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible();
});

test('a drag across the chart selects the bar under the finger', async ({ app, page }) => {
  await openStats(app, page, { records: [{}] });
  const firstBar = getRow(page, 'Mon, Jan 11');
  await app.touch.swipe(firstBar, { x: 2 * (await firstBar.boundingBox()).width });
  await expect(getRow(page, 'Open Wed, Jan 13')).toBeVisible();
});

test('the chart switches between sugar, cups and spend in one currency', async ({ app, page }) => {
  await openStats(app, page, { records: [{}, { priceMinor: 480, currency: 'JPY' }] });
  for (const [name, expectedValue] of [
    ['Sugar', '29.2 g'],
    ['Cups', '2 cups'],
    ['Spend', '$4.75'],
    ['JPY', '¥480'],
  ]) {
    await page.getByRole('radio', { name, exact: true }).click();
    await expect(getButton(page, `Wed, Jan 13, ${expectedValue}`)).toBeVisible();
  }
});

test('top drinks rank by cups or by spend', async ({ app, page }) => {
  const drip = { drinkName: 'Drip', priceMinor: 100 };
  await openStats(app, page, { records: [drip, drip, {}] });
  const topDrink = getTile(page, '(Drip|Latte)').first();
  await expect(topDrink).toHaveAccessibleName('Drip, 2 cups');

  await page.getByRole('radio', { name: 'By spend' }).click();
  await expect(topDrink).toHaveAccessibleName('Latte, $4.75');
});

test('cups are counted by time of day', async ({ app, page }) => {
  await openStats(app, page, { records: [{}, {}, { consumedAt: '2027-01-12T15:30' }] });
  await expect(page.getByRole('img', { name: '9:00 AM, 2 cups; 3:00 PM, 1 cup' })).toBeVisible();
  await expect(getTile(page, 'Morning')).toHaveAccessibleName('Morning, 2 cups');
});

test('a day without coffee counts as within the goal', async ({ app, page }) => {
  await openStats(app, page, { records: [{ caffeineMg: 450 }] });
  await expect(getTile(page, '2 of 3 days')).toBeVisible();
});

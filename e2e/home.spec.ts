import { expect, test } from './support';
import {
  getButton,
  getCalendarDay,
  getRing,
  getRow,
  logPreset,
  openRecord,
  openTab,
  saveField,
} from './support/screens';

test('acceptance 1: a fresh install has no dots, an empty ring and empty statistics', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(getButton(page, /, 0 cups$/)).toHaveCount(31);
  await expect(getRing(page)).toContainText('0 / 400 mg');
  await expect(page.getByText('No coffee logged yet')).toBeVisible();

  await openTab(page, 'Stats');
  await expect(page.getByText('No records in this period')).toBeVisible();
});

for (const [caffeineMg, expectedName] of [
  [399.9, '399.9 of 400 mg, 99%'],
  [400, '400 of 400 mg, 100%, Goal reached'],
  [600, '600 of 400 mg, 150%, Well over goal'],
]) {
  test(`the ring reads "${expectedName}"`, async ({ app, page }) => {
    await app.open({ records: [{ caffeineMg }] });
    await expect(getRing(page)).toHaveAccessibleName(expectedName);
  });
}

test('a day with more cups has a larger dot', async ({ app, page }) => {
  await app.open({ records: [{ localDate: '2027-01-12' }, {}, {}] });
  const getDotWidth = async (day) =>
    (await getCalendarDay(page, day).locator('div').last().boundingBox()).width;
  expect(await getDotWidth('January 13')).toBeGreaterThan(await getDotWidth('January 12'));
});

test('a month of six weeks fits without scrolling', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await expect(getCalendarDay(page, 'January 31')).toBeInViewport({ ratio: 1 });
});

test('the month after January 31 is February', async ({ app, page }) => {
  await app.open({ now: '2027-01-31T09:00' });
  await getButton(page, 'Next month').click();
  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible();
});

test('a swipe to the right shows the previous month', async ({ app, page }) => {
  await app.open();
  await app.touch.swipe(getCalendarDay(page, 'January 12'), { x: 150 });
  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
});

test('today changes at midnight while Home is open', async ({ app, page }) => {
  await app.open({ now: '2027-01-13T23:55', records: [{}] });
  await expect(getRing(page)).toHaveAccessibleName(/^129.6 of/);

  await page.clock.fastForward('06:00');
  await expect(getRing(page)).toHaveAccessibleName('0 of 400 mg, 0%');
  await logPreset(page, 'Espresso');
  await expect(getButton(page, 'Thursday, January 14, 1 cup')).toBeVisible();
});

test('today follows a change of time zone', async ({ app, page }) => {
  await app.open({ now: '2027-01-13T20:00', records: [{}] });
  await app.setTimeZone('Asia/Tokyo');
  await expect(getRing(page)).toHaveAccessibleName('0 of 400 mg, 0%');
});

test('an evening cup in Los Angeles stays on its local date', async ({ app, page }) => {
  await app.open({ now: '2026-01-31T20:25', timeZone: 'America/Los_Angeles' });
  await logPreset(page, 'Latte');
  await expect(getButton(page, 'Saturday, January 31, 1 cup')).toBeVisible();
  expect(await app.readRecords()).toMatchObject([
    { consumedAt: expect.stringMatching(/^2026-01-31T20:2.:..-08:00$/) },
  ]);
});

test('editing notes after a flight keeps the day and the clock time', async ({ app, page }) => {
  await app.open({ timeZone: 'Asia/Tokyo', records: [{ consumedAt: '2027-01-13T07:00' }] });
  await app.setTimeZone('America/New_York');
  await openRecord(page);
  await saveField(page, 'Notes', 'Before the flight');

  await expect(getRow(page, 'Latte')).toContainText(/7:00\sAM.*Before the flight/);
});

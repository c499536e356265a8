import { expect, test } from './support';
import {
  getButton,
  getCalendarDay,
  getField,
  getRing,
  getRow,
  openPresetForm,
  openSetting,
  openTab,
  saveField,
} from './support/screens';

async function chooseOption(page, settingTitle, optionName) {
  await openSetting(page, settingTitle);
  await page.getByRole('radio', { name: optionName }).click();
  await getButton(page, 'Back').click();
}

test('the ring uses the goal that the user has set', async ({ app, page }) => {
  await app.open({ records: [{ caffeineMg: 100 }] });
  await openSetting(page, 'Daily caffeine goal');
  await saveField(page, 'Daily caffeine goal', '200');
  await openTab(page, 'Home');
  await expect(getRing(page)).toHaveAccessibleName('100 of 200 mg, 50%');
});

test('a goal of 0 is refused', async ({ app, page }) => {
  await app.open();
  await openSetting(page, 'Daily caffeine goal');
  await saveField(page, 'Daily caffeine goal', '0');
  await expect(page.getByRole('alert')).toHaveText('Must be between 1 and 1,000');
});

test('the default cup size fills a blank form', async ({ app, page }) => {
  await app.open();
  await openSetting(page, 'Default cup size');
  await saveField(page, 'Default cup size', '300');
  await getButton(page, 'Add record').click();
  await expect(getField(page, 'Cup size')).toHaveValue('300');
});

test('a size typed in fluid ounces is stored in milliliters and shown in fluid ounces', async ({
  app,
  page,
}) => {
  await app.open();
  await chooseOption(page, 'Size unit', 'US fluid ounces');
  await openTab(page, 'Home');
  await getCalendarDay(page, 'January 13').click();
  await openPresetForm(page, 'Latte');
  await saveField(page, 'Cup size, fl oz', '16');

  await expect(getRow(page, 'Latte')).toContainText('16 fl oz');
  expect(await app.readRecords()).toMatchObject([{ cupSizeMl: 473 }]);
});

test('changing the currency relabels no stored price', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await openSetting(page, 'Currency');
  await getField(page, 'Search currencies').fill('yen');
  await page.getByRole('radio', { name: 'JPY' }).click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Currency, JPY')).toBeVisible();

  await openTab(page, 'Home');
  await expect(page.getByRole('group', { name: 'Spent, $4.75' })).toBeVisible();
});

test('a Sunday ends its calendar row when the week starts on Monday', async ({ app, page }) => {
  await app.open();
  await chooseOption(page, 'First day of the week', 'Monday');
  await openTab(page, 'Home');
  const mondayBox = await getCalendarDay(page, 'January 11').boundingBox();
  const sundayBox = await getCalendarDay(page, 'January 17').boundingBox();
  expect(sundayBox.y).toBe(mondayBox.y);
});

test('the dark appearance is kept across a restart', async ({ app, page }) => {
  await app.open();
  await chooseOption(page, 'Appearance', 'Dark');
  await app.restart();
  await expect(page.getByRole('heading', { name: 'Cupfolio' })).toHaveCSS('color', 'rgb(252, 252, 252)');
});

test('the system appearance follows the system', async ({ app, page }) => {
  await app.open();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('heading', { name: 'Cupfolio' })).toHaveCSS('color', 'rgb(252, 252, 252)');
});

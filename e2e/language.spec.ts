import { expect, test } from './support';
import { getButton, getRow, openSetting, openTab } from './support/screens';

test('acceptance 12: after a change of language, Stats shows its labels and dates in it', async ({
  app,
  page,
}) => {
  await app.open({ records: [{}] });
  await openTab(page, 'Stats');
  await openTab(page, 'Month');
  await openSetting(page, 'Language');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await getButton(page, 'Zurück').click();
  await openTab(page, 'Statistik');

  await expect(page.getByRole('heading', { name: 'Januar 2027', exact: true })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Koffein gesamt, 129,6 mg' })).toBeVisible();
});

test.describe('on a British device', () => {
  test.use({ locale: 'en-GB' });

  test('English uses British dates and the 24-hour clock', async ({ app, page }) => {
    await app.open({ records: [{ consumedAt: '2027-01-12T15:05' }] });
    await getRow(page, 'Tuesday,? 12 January').click();
    await expect(getRow(page, 'Latte')).toContainText('15:05');
  });
});

test.describe('on a Taiwanese device', () => {
  test.use({ locale: 'zh-TW' });

  test('the app starts in Traditional Chinese', async ({ app, page }) => {
    await app.open();
    await expect(page.getByRole('tab', { name: '統計' })).toBeVisible();
  });
});

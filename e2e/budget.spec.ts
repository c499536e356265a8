import { expect, test } from './support';
import { getButton, getRow, openSetting, openTab, saveField } from './support/screens';

const settings = { monthlyBudget: { amountMinor: 2000, currency: 'USD' } };

test('a budget set from Stats shows what is spent, what is left and the pace', async ({ app, page }) => {
  await app.open({ records: [{ priceMinor: 1300 }] });
  await openTab(page, 'Stats');
  await getButton(page, 'Set a monthly budget').click();
  await saveField(page, 'Monthly budget', '60');

  await expect(page.getByRole('group', { name: 'left' })).toHaveAccessibleName(
    '$47.00 left, $13.00 of $60.00 spent, At this pace, the month ends at $31.00.',
  );
});

test('an exceeded budget says by how much', async ({ app, page }) => {
  await app.open({ settings, records: [{ priceMinor: 2600 }] });
  await openTab(page, 'Stats');
  await expect(page.getByText('$6.00 over budget', { exact: true })).toBeVisible();
});

test('spend in another currency is listed apart from the budget', async ({ app, page }) => {
  await app.open({ settings, records: [{ priceMinor: 480, currency: 'JPY' }] });
  await openTab(page, 'Stats');
  await expect(page.getByRole('group', { name: '$20.00 left' })).toContainText(
    'Not counted, in other currencies: ¥480',
  );
});

test('a budget of zero is refused', async ({ app, page }) => {
  await app.open({ settings });
  await openSetting(page, 'Monthly budget');
  await saveField(page, 'Monthly budget', '0');
  await expect(page.getByRole('alert')).toHaveText('Must be between 0.01 and 999,999.99');
  expect(await app.readSettings()).toMatchObject(settings);
});

test('a budget can be removed', async ({ app, page }) => {
  await app.open({ settings });
  await openSetting(page, 'Monthly budget');
  await getButton(page, 'Remove budget').click();
  await expect(getRow(page, 'Monthly budget')).toHaveAccessibleName('Monthly budget, Off');
});

import { expect, test } from './support';
import { getButton, getRing, getTile, openTab } from './support/screens';
import { confirmImport, exportFile, openImport } from './support/transfer';

test('a spreadsheet is previewed as it was read, and its rows are added', async ({ app, page }) => {
  await app.open({ records: [{ caffeineMg: 100 }] });
  await openImport(
    app,
    page,
    'CSV',
    'My cups\nDate;Time;Drink;Caffeine;Cost;Mood\n13.01.2027;7:05 AM;espresso;63,0 mg;2,20 €;good',
  );
  await expect(page.getByText(/Wed, Jan 13, 2027 · 7:05\sAM/)).toBeVisible();
  await expect(page.getByText('30 ml · €2.20')).toBeVisible();
  await expect(page.getByText('Columns left out: Mood')).toBeVisible();

  await confirmImport(page, 'Import');
  await expect(page.getByText('Imported 1 record')).toBeVisible();
  await openTab(page, 'Home');
  await expect(getRing(page)).toHaveAccessibleName(/^163 of 400 mg/);
});

test('importing the app’s own CSV adds no duplicates', async ({ app, page }) => {
  await app.open({ records: [{ drinkName: '=Latte' }, {}] });
  await openImport(app, page, 'CSV', await exportFile(app, page, 'CSV'));
  await expect(getTile(page, 'Already logged, 2')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeDisabled();
});

test('the order of day and month is asked when the dates are ambiguous', async ({ app, page }) => {
  await app.open();
  await openImport(app, page, 'CSV', 'date,caffeine\n03/10/2026,80\n04/10/2026,80');
  await expect(page.getByRole('heading', { name: 'Which date is 03/10/2026?' })).toBeVisible();
  await getButton(page, 'Saturday, October 3, 2026').click();
  await expect(page.getByText(/^Sun, Oct 4, 2026/)).toBeVisible();
});

test('a bad cell is named by its row and column', async ({ app, page }) => {
  await app.open();
  await openImport(app, page, 'CSV', 'Date,Caffeine\n2027-01-12,80\n2027-01-13,1500');
  await expect(page.getByRole('alert')).toHaveText(
    'Row 3, column “Caffeine” has “1500”: Must be between 0 and 1,000',
  );
});

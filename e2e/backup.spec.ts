import { readFileSync } from 'node:fs';

import { expect, test } from './support';
import { BLUE, createJpeg, GREEN, RED } from './support/images';
import { confirmDialog, getButton, getRing, getRow, getTile, openSetting, openTab } from './support/screens';
import { confirmImport, exportFile, openImport, toPickedFile } from './support/transfer';

const BACKUP_TEXT = readFileSync(`${__dirname}/../app/test/fixtures/version1/backup.json`, 'utf8');
const changeBackup = (changeFields) => {
  const backup = JSON.parse(BACKUP_TEXT);
  changeFields(backup);
  return JSON.stringify(backup);
};

const INVALID_BACKUP_TEXT = changeBackup(({ records }) => (records[2].caffeineMg = 1500));

async function createPhotoLog() {
  const photos = await Promise.all([RED, GREEN, BLUE].map((color) => createJpeg(80, 60, [color])));
  return {
    records: photos.map((_, index) => ({
      consumedAt: `2027-01-13T0${index + 6}:00`,
      caffeineMg: 100,
      photoUri: `image-${index}.jpg`,
    })),
    images: Object.fromEntries(photos.map((photo, index) => [`image-${index}.jpg`, photo])),
  };
}

test('acceptance 8: export, Delete all data and Replace bring back the records and their photos', async ({
  app,
  page,
}) => {
  const log = await createPhotoLog();
  await app.open(log);
  const originalRecords = await app.readRecords();
  const file = await exportFile(app, page, 'JSON');

  await getRow(page, 'Delete all data').click();
  await expect(page.getByRole('dialog')).toContainText('3 records, 3 photos and 0 custom presets');
  await expect(page.getByRole('dialog')).toContainText('shared in the last hour');
  await confirmDialog(page, 'Delete');
  await confirmDialog(page, 'Delete everything');
  await expect(page.getByText('All data deleted')).toBeVisible();
  expect([await app.readRecords(), await app.listFileNames()]).toEqual([[], []]);

  await openImport(app, page, 'JSON', file);
  await page.getByRole('radio', { name: /^Replace/ }).click();
  await confirmImport(page, 'Replace', 'Replace everything');
  await expect(page.getByText('Imported 3 records')).toBeVisible();
  await openTab(page, 'Home');
  await expect(getRing(page)).toHaveAccessibleName(/^300 of 400 mg/);

  const records = await app.readRecords();
  expect(records).toEqual(originalRecords.map((record) => ({ ...record, photoUri: expect.any(String) })));
  expect(await Promise.all(records.map(({ photoUri }) => app.readFile(photoUri)))).toEqual(
    Object.values(log.images),
  );
});

test('Merge previews the counts and keeps the local records', async ({ app, page }) => {
  const [{ id }] = JSON.parse(BACKUP_TEXT).records;
  await app.open({ records: [{ id }, {}] });
  await openImport(app, page, 'JSON', BACKUP_TEXT);
  await expect(getTile(page, 'Records, 3')).toContainText('2 new on this device');
  await expect(getTile(page, 'Presets, 17')).toContainText('1 custom preset');
  // The shared record, and the built-in preset that is edited in the file.
  await expect(getTile(page, 'Conflicts, 2')).toBeVisible();

  await confirmImport(page, 'Merge');
  await expect(page.getByText('Imported 2 records')).toBeVisible();
  expect(await app.readRecords()).toHaveLength(4);
});

test('Replace from a file without photos says how many photos will go', async ({ app, page }) => {
  await app.open(await createPhotoLog());
  await openSetting(page, 'Export JSON');
  await expect(page.getByRole('switch', { name: /^Include photos/ })).toBeChecked();
  await page.getByRole('switch', { name: /^Include photos/ }).click();
  const { buffer } = await app.downloadFile(getButton(page, 'Export'));
  await getButton(page, 'Back').click();

  await openImport(app, page, 'JSON', buffer);
  await page.getByRole('radio', { name: /^Replace/ }).click();
  await confirmImport(page);
  await expect(page.getByRole('dialog')).toContainText('0 records, 3 photos');
});

test('an invalid last record is named, and no data changes', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await openImport(app, page, 'JSON', INVALID_BACKUP_TEXT);
  await expect(page.getByRole('alert')).toHaveText('records[2].caffeineMg: Must be between 0 and 1,000');
  expect(await app.readRecords()).toHaveLength(1);
  expect(await app.listFileNames()).toEqual([]);
});

test('another file can be chosen after a failed import', async ({ app, page }) => {
  await app.open();
  await openImport(app, page, 'JSON', INVALID_BACKUP_TEXT);
  await app.chooseFile(getButton(page, 'Choose another file'), toPickedFile(BACKUP_TEXT));
  await expect(getTile(page, 'Records, 3')).toBeVisible();
});

test('leaving the preview removes the staged images', async ({ app, page }) => {
  await app.open();
  await openImport(app, page, 'JSON', BACKUP_TEXT);
  await expect(getTile(page, 'Photos, 2')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect.poll(() => app.listFileNames()).toEqual([]);
});

test('a long import shows its progress and can be canceled', async ({ app, page }) => {
  await app.open();
  await openImport(
    app,
    page,
    'JSON',
    changeBackup((backup) => {
      backup.records = Array.from({ length: 100_000 }, (_, index) => ({
        ...backup.records[2],
        id: `${index}`,
      }));
    }),
  );
  await expect(page.getByRole('progressbar', { name: 'Checking the file…' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );
  await getButton(page, 'Cancel').dispatchEvent('click');
  await expect(page.getByText('Import canceled. Nothing has changed.')).toBeVisible();
  expect(await app.readRecords()).toEqual([]);
});

test('an export says what it had to leave out', async ({ app, page }) => {
  await app.open({ records: [{ photoUri: 'image-missing.jpg' }] });
  await app.writeStoredValue('day/2025-03-01', '[{"id":');
  await openSetting(page, 'Export JSON');
  const { buffer } = await app.downloadFile(getButton(page, 'Export'));
  await expect(page.getByText(/^1 photo was missing/)).toBeVisible();
  await expect(page.getByText(/couldn’t be read and was left out/)).toBeVisible();
  expect(JSON.parse(String(buffer)).records).toHaveLength(1);
});

test('an export on a full disk shows an error', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await openSetting(page, 'Export JSON');
  await app.setControls({ isDiskFull: true });
  await getButton(page, 'Export').click();
  await expect(page.getByText('Couldn’t export. Free up some storage and try again.')).toBeVisible();
  expect(await app.getCallCount('shareFile')).toBe(0);
});

test('an export replaces the reminder in Settings with its date', async ({ app, page }) => {
  await app.open({ records: [{ localDate: '2026-12-01' }] });
  await openTab(page, 'Settings');
  await expect(getRow(page, 'Export JSON')).toContainText('A file would keep your log safe');
  await exportFile(app, page, 'JSON');
  await expect(getRow(page, 'Export JSON')).toHaveAccessibleName('Export JSON, Last exported: Today');
});

test('Delete all data offers an export first', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await openSetting(page, 'Delete all data');
  await confirmDialog(page, 'Export first');
  await expect(getTile(page, 'Records, 1')).toBeVisible();
});

import { expect, test } from './support';
import { getButton, getCalendarDay, getField, getRing, logPreset, openPresetForm } from './support/screens';

const TRUNCATED_TEXT = '[{"id":"a","drinkNa';

async function openWithStoredText(app, key, text) {
  await app.open({ records: [{ localDate: '2027-01-12' }] });
  await app.writeStoredValue(key, text);
  await app.restart();
}

test('a save on a full disk says so and keeps the form for another try', async ({ app, page }) => {
  await app.open();
  await openPresetForm(page, 'Latte');
  await getField(page, 'Notes').fill('Oat milk');
  await app.setControls({ isDiskFull: true });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  expect(await app.readRecords()).toEqual([]);

  await app.setControls({ isDiskFull: false });
  await getButton(page, 'Save').click();
  expect(await app.readRecords()).toMatchObject([{ notes: 'Oat milk' }]);
});

test('an unreadable day is reported instead of shown as empty', async ({ app, page }) => {
  await openWithStoredText(app, 'day/2027-01-13', TRUNCATED_TEXT);
  await getButton(page, 'Dismiss').click();
  await getCalendarDay(page, 'January 13').click();

  await expect(page.getByRole('alert')).toContainText('Some stored data couldn’t be read');
  await expect(page.getByText('No coffee on this day')).toBeHidden();
});

test('the text of an unreadable day can be shared after a cup is logged on that day', async ({
  app,
  page,
}) => {
  await openWithStoredText(app, 'day/2027-01-13', TRUNCATED_TEXT);
  await logPreset(page, 'Espresso');
  await expect(getRing(page)).toHaveAccessibleName(/^63 of/);

  await getButton(page, 'Details').click();
  const { buffer } = await app.downloadFile(getButton(page, 'Share as a file'));
  expect(JSON.parse(buffer.toString())).toEqual([{ key: 'day/2027-01-13', text: TRUNCATED_TEXT }]);
});

test('a store from a newer version shows an explanation instead of a blank screen', async ({ app, page }) => {
  await openWithStoredText(app, 'manifest', '{"formatVersion":2}');
  await expect(page.getByText('Update the app to open it.')).toBeVisible();
});

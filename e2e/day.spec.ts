import { expect, test } from './support';
import { deleteItem, getButton, getCalendarDay, getRow, logPreset, openRecord } from './support/screens';

async function deleteBySwipe({ app, page }, drinkName) {
  await app.touch.swipe(getRow(page, drinkName), { x: -150 });
  await deleteItem(page);
  await expect(page.getByRole('alert').filter({ hasText: `Deleted ${drinkName}` })).toBeVisible();
}

test('acceptance 5: Undo restores a deleted record, and a delete without it removes the dot', async ({
  app,
  page,
}) => {
  await app.open({ records: [{}] });
  const expectedRecords = await app.readRecords();
  await getCalendarDay(page, 'January 13').click();

  await deleteBySwipe({ app, page }, 'Latte');
  await getButton(page, 'Undo').click();
  await expect(getRow(page, 'Latte')).toBeVisible();
  expect(await app.readRecords()).toEqual(expectedRecords);

  await deleteBySwipe({ app, page }, 'Latte');
  await page.clock.fastForward(5000);
  await expect(getButton(page, 'Undo')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Wednesday, January 13, 0 cups')).toBeVisible();
});

test('Delete on the edit form returns to the day without the record', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await openRecord(page);
  await deleteItem(page);
  await expect(page.getByRole('group', { name: 'Cups, 0' })).toBeVisible();
});

test('swiping a row closes the row that was open', async ({ app, page }) => {
  await app.open({ records: [{}, { drinkName: 'Mocha' }] });
  await getCalendarDay(page, 'January 13').click();
  await app.touch.swipe(getRow(page, 'Latte'), { x: -150 });
  await app.touch.swipe(getRow(page, 'Mocha'), { x: -150 });

  await expect(getRow(page, 'Latte')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Delete')).toHaveCount(1);
});

test('a double tap on Log again on the edit form logs one cup', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await openRecord(page);
  await getButton(page, 'Delete').evaluate((button) => button.scrollIntoView());
  const { x, y, width, height } = await getButton(page, 'Log again').boundingBox();
  const tapButton = () => page.touchscreen.tap(x + width * 0.75, y + height / 2);

  await tapButton();
  await getButton(page, 'Undo').waitFor();
  await tapButton();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('group', { name: 'Cups, 2' })).toBeVisible();
});

test('the edit form scrolls to the chip of the record’s preset', async ({ app, page }) => {
  await app.open({ records: [{ drinkName: 'Green tea', presetId: 'green-tea' }] });
  await openRecord(page, 'Green tea');
  await expect(getButton(page, 'Green tea')).toBeInViewport({ ratio: 1 });
});

test('a toast does not block the screen behind it', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await getCalendarDay(page, 'January 13').click();
  await deleteBySwipe({ app, page }, 'Latte');

  const isBackButtonOnTop = await getButton(page, 'Back').evaluate((button) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    return button.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
  expect(isBackButtonOnTop).toBe(true);
});

test('records are listed by time', async ({ app, page }) => {
  await app.open({
    records: [
      { drinkName: 'Second', consumedAt: '2027-01-13T09:00' },
      { drinkName: 'First', consumedAt: '2027-01-13T07:00' },
    ],
  });
  await getCalendarDay(page, 'January 13').click();
  await expect(getButton(page, /360 ml/)).toContainText(['First', 'Second']);
});

test('a cup added on a past day gets that date and the current time of day', async ({ app, page }) => {
  await app.open();
  await getCalendarDay(page, 'January 5').click();
  await logPreset(page, 'Latte');
  expect(await app.readRecords()).toMatchObject([
    { localDate: '2027-01-05', consumedAt: expect.stringContaining('2027-01-05T09:4') },
  ]);
});

test('a day more than 24 hours ahead disables Add record and gives the reason', async ({ app, page }) => {
  await app.open();
  await getCalendarDay(page, 'January 15').click();
  await expect(getButton(page, 'Add record')).toBeDisabled();
  await expect(page.getByText('You can’t log a cup more than 24 hours ahead.')).toBeVisible();
});

test("a row whose photo cannot be decoded shows the drink's sticker", async ({ app, page }) => {
  await app.open({
    records: [{ photoUri: 'image-a.jpg' }],
    images: { 'image-a.jpg': Buffer.from('not a JPEG') },
  });
  await getCalendarDay(page, 'January 13').click();
  await expect(getRow(page, 'Latte').locator('img')).toHaveAttribute('src', /latte/);
});

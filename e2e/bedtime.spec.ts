import { expect, test } from './support';
import {
  getButton,
  getField,
  getRing,
  getRow,
  getTile,
  openPresetForm,
  openRecord,
  openSetting,
  openTab,
  saveField,
} from './support/screens';

/** These leave 37.8 mg at 23:00. */
const THREE_CUPS = [
  { consumedAt: '2027-01-13T07:00', caffeineMg: 96 },
  { consumedAt: '2027-01-13T10:00', caffeineMg: 126 },
  { consumedAt: '2027-01-13T13:30', caffeineMg: 63, drinkName: 'Espresso' },
];

const getEstimate = (page) => getRow(page, 'At bedtime');

test('the estimate on Home opens the curve and its sentence', async ({ app, page }) => {
  await app.open({ now: '2027-01-13T15:00', records: THREE_CUPS });
  await getButton(page, 'At bedtime, ≈ 38 mg').click();

  await expect(getTile(page, 'At bedtime')).toHaveAccessibleName('At bedtime, ≈ 38 mg, Moderate');
  await expect(
    page.getByText('The caffeine left at your 11:00 PM bedtime may affect your sleep.'),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: 'Estimated level' })).toHaveAccessibleName(
    /≈ 72 mg at 9:00\sAM.*Espresso at 1:30\sPM/,
  );
});

test('a usual shows the latest time that leaves little at bedtime', async ({ app, page }) => {
  await app.open({ records: THREE_CUPS.slice(0, 1) });
  await getEstimate(page).click();
  await expect(getTile(page, 'Espresso')).toContainText('By 3:27 PM');

  await page.clock.fastForward('06:00:00');
  await expect(getTile(page, 'Espresso')).toContainText('Passed at 3:27 PM');
});

test('the labels of now and bedtime do not overlap just before bedtime', async ({ app, page }) => {
  await app.open({ now: '2027-01-13T22:55', records: THREE_CUPS });
  await getEstimate(page).click();
  const getLabelBox = (text) =>
    page.getByRole('img', { name: 'Estimated level' }).getByText(text, { exact: true }).boundingBox();

  await expect(async () => {
    const nowBox = await getLabelBox('Now');
    expect(Math.round(nowBox.x + nowBox.width - (await getLabelBox('Bedtime')).x)).toBeLessThanOrEqual(0);
  }).toPass();
});

test('the estimate stays on the same night until the morning', async ({ app, page }) => {
  await app.open({ now: '2027-01-14T00:30', records: THREE_CUPS });
  await expect(getEstimate(page)).toHaveAccessibleName('At bedtime, ≈ 38 mg');

  await page.clock.fastForward('06:00:00');
  await expect(getEstimate(page)).toHaveAccessibleName('At bedtime, ≈ 1 mg');
});

test('a cup logged ahead counts toward tonight only if it is before the morning', async ({ app, page }) => {
  const records = ['2027-01-13T15:00', '2027-01-14T07:00'].map((consumedAt) => ({
    consumedAt,
    caffeineMg: 100,
  }));
  await app.open({ records });
  await expect(getEstimate(page)).toHaveAccessibleName('At bedtime, ≈ 29 mg');
});

test('the record form says what a new cup does to the goal and to bedtime', async ({ app, page }) => {
  await app.open({ now: '2027-01-13T13:30', records: THREE_CUPS.slice(0, 2) });
  await openPresetForm(page, 'Espresso');
  await expect(
    page.getByText('This cup brings today to 71% of your goal, with about 38 mg left at bedtime.'),
  ).toBeVisible();
});

test('the record form counts an edited cup once', async ({ app, page }) => {
  await app.open({ now: '2027-01-13T15:00', records: THREE_CUPS });
  await openRecord(page, 'Espresso');
  await expect(page.getByText('71% of your goal, with about 38 mg left')).toBeVisible();
});

test('a bedtime after midnight and a longer half-life change the estimate', async ({ app, page }) => {
  await app.open({ now: '2027-01-13T18:00', records: [{ consumedAt: '2027-01-13T17:30', caffeineMg: 100 }] });
  await openSetting(page, 'Bedtime');
  await getField(page, 'Caffeine half-life').fill('9');
  await getRow(page, 'Bedtime').click();
  await page.getByLabel('Bedtime', { exact: true }).fill('01:30');
  await getButton(page, 'Save').click();

  await openTab(page, 'Home');
  await expect(getEstimate(page)).toHaveAccessibleName('At bedtime, ≈ 55 mg');
});

test('a half-life out of range is refused', async ({ app, page }) => {
  await app.open();
  await openSetting(page, 'Bedtime');
  await saveField(page, 'Caffeine half-life', '0');
  await expect(page.getByRole('alert')).toHaveText('Must be between 1.5 and 15');
});

test('turning the estimate off removes it from Home and from the record form', async ({ app, page }) => {
  await app.open();
  await openSetting(page, 'Bedtime');
  await page.getByRole('switch', { name: 'Estimate caffeine at bedtime' }).click();
  await getButton(page, 'Save').click();

  await openTab(page, 'Home');
  await expect(getRing(page)).toBeVisible();
  await expect(getEstimate(page)).toBeHidden();
  await openPresetForm(page, 'Espresso');
  await expect(page.getByText('This cup brings today to 15% of your goal.')).toBeVisible();
});

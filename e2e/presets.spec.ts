import { expect, test } from './support';
import { createPng } from './support/images';
import {
  getCutoutOption,
  openPresetEditor,
  readPreset,
  savePresetEditor,
  uploadSticker,
} from './support/presets';
import {
  confirmDialog,
  deleteItem,
  getButton,
  getField,
  getRing,
  getRow,
  logPreset,
  openSetting,
  openTab,
} from './support/screens';
import { expectNoWcagViolations } from './support/wcag';

const STORED_STICKER = {
  stickerState: 'extracted',
  stickerOriginalUri: 'image-original.png',
  stickerExtractedUri: 'image-cutout.png',
  stickerRevision: 'first-upload',
} as const;

async function createStickerSeed(presetId = 'latte') {
  const png = await createPng(64, 64);
  return {
    presets: [{ id: presetId, ...STORED_STICKER }],
    images: { 'image-original.png': png, 'image-cutout.png': png },
    settings: { aiExtractionConsent: true },
  };
}

async function listFirstPresetIds(app) {
  return (await app.readPresets()).slice(0, 3).map(({ id }) => id);
}

test('a new preset is a chip that fills the record form', async ({ app, page }) => {
  await app.open();
  await openPresetEditor(page, 'Add preset');
  await getField(page, 'Drink name').fill('Cortado');
  await getField(page, 'Cup size').fill('120');
  await getField(page, 'Caffeine').fill('126');
  await getField(page, 'Price').fill('3.80');
  await savePresetEditor(page);
  await getButton(page, 'Back').click();
  await logPreset(page, 'Cortado');
  expect(await app.readRecords()).toMatchObject([
    { drinkName: 'Cortado', cupSizeMl: 120, caffeineMg: 126, priceMinor: 380 },
  ]);
});

test('a new preset is on screen in the chip row without scrolling', async ({ app, page }) => {
  await app.open();
  await openPresetEditor(page, 'Add preset');
  await getField(page, 'Drink name').fill('Cortado');
  await savePresetEditor(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Add record').click();
  await expect(getButton(page, 'Cortado')).toBeInViewport();
});

test('editing a preset leaves the logged record and its totals unchanged', async ({ app, page }) => {
  await app.open();
  await logPreset(page, 'Latte');
  const records = await app.readRecords();
  await openPresetEditor(page);
  await getField(page, 'Caffeine').fill('300');
  await savePresetEditor(page);
  await expect(getButton(page, 'Latte, 360 ml, 300 mg')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(getRing(page)).toHaveAccessibleName(/32%/);
  expect(await app.readRecords()).toEqual(records);
});

test('an invalid value blocks Save and scrolls its field into view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await app.open();
  await openPresetEditor(page);
  await getField(page, 'Caffeine').fill('1500');
  await getField(page, 'Drink name').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Must be between 0 and 1,000')).toBeInViewport();
  expect(await app.readStoredValue('presets')).toBeUndefined();
});

test('saving an unchanged built-in preset stores nothing', async ({ app, page }) => {
  await app.open();
  await openPresetEditor(page);
  await savePresetEditor(page);
  expect(await app.readStoredValue('presets')).toBeUndefined();
});

test('dragging a handle reorders the presets', async ({ app, page }) => {
  await app.open();
  await openSetting(page, 'Coffee Presets');
  await getRow(page, 'Green tea').waitFor();
  await app.touch.swipe(page.getByTestId('drag-handle').first(), { y: 170, holdMs: 300 });
  await expect.poll(() => listFirstPresetIds(app)).toEqual(['latte', 'americano', 'espresso']);
});

test('the move buttons reorder the presets', async ({ app, page }) => {
  await app.open();
  await openSetting(page, 'Coffee Presets');
  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move Americano up').click();
  await getButton(page, 'Move Espresso down').click();
  await expect(getButton(page, 'Move Americano up')).toBeDisabled();
  expect(await listFirstPresetIds(app)).toEqual(['americano', 'espresso', 'latte']);
});

test('the chip row shows only the presets that are not hidden', async ({ app, page }) => {
  await app.open({ presets: [{ id: 'espresso', isHidden: true }] });
  await openSetting(page, 'Coffee Presets');
  await getButton(page, 'Hide Latte').click();
  await getButton(page, 'Show Espresso').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Add record').click();
  await expect(getButton(page, 'Espresso')).toBeVisible();
  await expect(getButton(page, 'Latte')).toBeHidden();
});

test('resetting the values of a built-in preset keeps its sticker', async ({ app, page }) => {
  const editedLatte = {
    id: 'latte',
    ...STORED_STICKER,
    name: 'Oat latte',
    caffeineMg: 90,
    priceMinor: 500,
    currency: 'USD',
  };
  await app.open({ ...(await createStickerSeed()), presets: [editedLatte] });
  await openPresetEditor(page, 'Oat latte');
  await getButton(page, 'Reset name and values').click();
  await savePresetEditor(page);
  expect(await readPreset(app)).toMatchObject({
    name: 'Latte',
    caffeineMg: 129.6,
    priceMinor: null,
    ...STORED_STICKER,
  });
});

test('Reset to built-in deletes the uploaded files on Save and not before', async ({ app, page }) => {
  await app.open(await createStickerSeed());
  await openPresetEditor(page);
  await getButton(page, 'Reset to built-in').click();
  expect(await app.listFileNames()).toHaveLength(2);
  await savePresetEditor(page);
  expect(await readPreset(app)).toMatchObject({ stickerState: 'builtin', stickerOriginalUri: null });
  expect(await app.listFileNames()).toEqual([]);
});

test('a saved cut-out can be switched back to its original', async ({ app, page }) => {
  await app.open(await createStickerSeed());
  await openPresetEditor(page);
  await page.getByRole('radio', { name: 'Original' }).click();
  await savePresetEditor(page);
  expect(await readPreset(app)).toMatchObject({ ...STORED_STICKER, stickerState: 'original' });
});

test('replacing a sticker twice keeps only the last upload, under a new revision', async ({ app, page }) => {
  await app.open(await createStickerSeed());
  await openPresetEditor(page);
  await uploadSticker(app, page);
  await uploadSticker(app, page);
  await expect(getButton(page, 'Replace')).toBeVisible();
  await expect(getCutoutOption(page)).toBeChecked();
  await savePresetEditor(page);
  const { stickerOriginalUri, stickerExtractedUri, stickerRevision } = await readPreset(app);
  expect(stickerRevision).not.toBe(STORED_STICKER.stickerRevision);
  await expect
    .poll(async () => new Set(await app.listFileNames()))
    .toEqual(new Set([stickerOriginalUri, stickerExtractedUri]));
});

test('discarding the editor keeps the stored sticker and deletes the upload', async ({ app, page }) => {
  await app.open(await createStickerSeed());
  const fileNames = await app.listFileNames();
  await openPresetEditor(page);
  await uploadSticker(app, page);
  await expect.poll(() => app.listFileNames()).toHaveLength(4);
  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Discard');
  await expect.poll(() => app.listFileNames()).toEqual(fileNames);
  expect(await readPreset(app)).toMatchObject(STORED_STICKER);
});

test('the editor returns with the photo after a kill while the camera was open', async ({ app, page }) => {
  await app.open({ settings: { aiExtractionConsent: true } });
  await openPresetEditor(page, 'Add preset');
  await getField(page, 'Drink name').fill('Office mug');
  await getButton(page, 'Upload').click();
  await app.restartDuringPick(getButton(page, 'Camera'), await createPng(64, 64), 'image/png');
  await expect(getField(page, 'Drink name')).toHaveValue('Office mug');
  await expect(getCutoutOption(page)).toBeChecked();
  expect(await app.readStoredValue('pendingUpload')).toBeUndefined();
});

test('deleting a custom preset removes it with its sticker files', async ({ app, page }) => {
  await app.open(await createStickerSeed('custom'));
  await openPresetEditor(page, 'House blend');
  await deleteItem(page);
  await expect(getRow(page, 'Green tea')).toBeVisible();
  await expect(getRow(page, 'House blend')).toBeHidden();
  expect(await app.listFileNames()).toEqual([]);
});

for (const appearance of ['light', 'dark'] as const) {
  test(`the preset and privacy screens have no axe violations in ${appearance} mode`, async ({
    app,
    page,
  }) => {
    await app.open({ ...(await createStickerSeed()), settings: { appearance } });
    await openSetting(page, 'Privacy');
    await expectNoWcagViolations(page);
    await getButton(page, 'Back').click();
    await getRow(page, 'Coffee Presets').click();
    await expectNoWcagViolations(page);
    await getRow(page, 'Latte').click();
    await getButton(page, 'Replace').click();
    await expectNoWcagViolations(page);
  });
}

import sharp from 'sharp';

import { expect, test } from './support';
import { createJpeg, toJpegFile } from './support/images';
import {
  getCutoutOption,
  openPresetEditor,
  readPreset,
  savePresetEditor,
  uploadSticker,
} from './support/presets';
import { confirmDialog, getButton, getCalendarDay, getRow, openSetting, openTab } from './support/screens';

const CONSENTED = { aiExtractionConsent: true };

/** A mug in the middle of a plain background. */
const MUG_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
  <rect width="1600" height="1200" fill="#e8e2d6"/>
  <circle cx="1000" cy="600" r="130" fill="none" stroke="#c0261c" stroke-width="60"/>
  <rect x="520" y="340" width="460" height="540" rx="70" fill="#c0261c"/>
</svg>`;

function getSpinner(page) {
  return page.getByRole('progressbar', { name: 'Extracting subject…' });
}

async function expectOnlyOriginalIsSaved(app, page) {
  await savePresetEditor(page);
  const preset = await readPreset(app);
  expect(preset).toMatchObject({ stickerState: 'original', stickerExtractedUri: null });
  expect(await app.listFileNames()).toEqual([preset.stickerOriginalUri]);
}

async function startDelayedExtraction(app, page) {
  await app.open({ settings: CONSENTED, controls: { extractorMode: 'delay' } });
  await openPresetEditor(page);
  await uploadSticker(app, page);
  await expect(getSpinner(page)).toBeVisible();
  await expect.poll(() => app.getCallCount('extractSubject')).toBe(1);
}

test('acceptance 9: offline, the original is kept and the preset shows it', async ({ app, page }) => {
  await app.open({ controls: { isOffline: true } });
  await openPresetEditor(page);
  await getButton(page, 'Upload').click();
  await expect(page.getByRole('switch', { name: 'Extract subject' })).toBeChecked();
  await app.chooseFile(getButton(page, 'Library'), toJpegFile(await createJpeg(2048, 1536)));
  await expect(page.getByText('Kept original image')).toBeVisible();
  await expectOnlyOriginalIsSaved(app, page);
  await expect(getRow(page, 'Latte').locator('img').last()).toHaveJSProperty('naturalWidth', 1024);
  expect(await app.getCallCount('extractSubject')).toBe(0);
});

test('a cut-out shows on the record row and the chip of its preset', async ({ app, page }) => {
  await app.open({ settings: CONSENTED, records: [{}] });
  await openPresetEditor(page);
  await uploadSticker(app, page, await createJpeg(321, 200));
  await expect(getCutoutOption(page)).toBeChecked();
  await savePresetEditor(page);
  expect(await readPreset(app)).toMatchObject({ stickerState: 'extracted' });
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await getCalendarDay(page, 'January 13').click();
  await expect(getRow(page, 'Latte').locator('img')).toHaveJSProperty('naturalWidth', 321);
  await getButton(page, 'Add record').click();
  await expect(getButton(page, 'Latte').locator('img')).toHaveJSProperty('naturalWidth', 321);
});

test('an upload without a connection can be extracted later', async ({ app, page }) => {
  await app.open({ settings: CONSENTED, controls: { extractorMode: 'offline' } });
  await openPresetEditor(page);
  await uploadSticker(app, page);
  await expect(page.getByText('Kept original image')).toBeVisible();
  await expectOnlyOriginalIsSaved(app, page);
  await app.setControls({ extractorMode: 'success' });
  await getRow(page, 'Latte').click();
  await getButton(page, 'Extract subject').click();
  await expect(getCutoutOption(page)).toBeChecked();
});

test('a refusal keeps the original', async ({ app, page }) => {
  await app.open({ settings: CONSENTED, controls: { extractorMode: 'refusal' } });
  await openPresetEditor(page);
  await uploadSticker(app, page);
  await expect(page.getByText('Kept original image')).toBeVisible();
  await expectOnlyOriginalIsSaved(app, page);
});

test('a delay past 30 seconds keeps the original', async ({ app, page }) => {
  await startDelayedExtraction(app, page);
  await page.clock.fastForward(30_000);
  await expect(page.getByText('Kept original image')).toBeVisible();
  await page.clock.fastForward(30_000);
  await expectOnlyOriginalIsSaved(app, page);
});

test('Cancel stops the spinner and keeps the original', async ({ app, page }) => {
  await startDelayedExtraction(app, page);
  await getButton(page, 'Cancel').click();
  await expect(getSpinner(page)).toBeHidden();
  await expectOnlyOriginalIsSaved(app, page);
});

test('nothing is sent before consent', async ({ app, page }) => {
  await app.open();
  await openPresetEditor(page);
  await uploadSticker(app, page);
  await expect(page.getByRole('dialog')).toContainText('the only thing that leaves your device');
  expect(await app.getCallCount('extractSubject')).toBe(0);
  await confirmDialog(page, 'Allow');
  await expect(getCutoutOption(page)).toBeChecked();
  expect(await app.getCallCount('extractSubject')).toBe(1);
});

test('declining consent keeps the original and sends nothing', async ({ app, page }) => {
  await app.open();
  await openPresetEditor(page);
  await uploadSticker(app, page);
  await confirmDialog(page, 'Don’t allow');
  await expectOnlyOriginalIsSaved(app, page);
  expect(await app.getCallCount('extractSubject')).toBe(0);
});

test('after consent is withdrawn under Privacy, an upload neither asks nor sends', async ({ app, page }) => {
  await app.open({ settings: CONSENTED });
  await openSetting(page, 'Privacy');
  await page.getByRole('switch', { name: 'Allow subject extraction' }).click();
  await getButton(page, 'Back').click();
  await openPresetEditor(page);
  await uploadSticker(app, page);
  await expect(getButton(page, 'Extract subject')).toBeVisible();
  await expectOnlyOriginalIsSaved(app, page);
  expect(await app.getCallCount('extractSubject')).toBe(0);
});

test.describe('with the real server', () => {
  test.skip(!process.env.MODEL_PATH, 'MODEL_PATH is not set');
  let server;

  test.beforeEach(async ({ baseURL }) => {
    // The server is an ES module, and this file is compiled to CommonJS.
    const { spawnServer } = await import('../server/test/support/serverProcess.ts');
    server = await spawnServer({ CORS_ORIGIN: new URL(baseURL).origin });
  });

  test.afterEach(async () => {
    server?.child.kill();
    await server?.exitCode;
  });

  test('an upload becomes a trimmed cut-out with a transparent background', async ({ app, page }) => {
    await app.open({ settings: CONSENTED, controls: { extractorMode: 'server', extractUrl: server.url } });
    await openPresetEditor(page);
    await uploadSticker(app, page, await sharp(Buffer.from(MUG_SVG)).jpeg().toBuffer());
    await expect(getCutoutOption(page)).toBeChecked({ timeout: 30_000 });
    await savePresetEditor(page);

    const cutout = await app.readFile((await readPreset(app)).stickerExtractedUri);
    const { data, info } = await sharp(cutout)
      .extractChannel('alpha')
      .raw()
      .toBuffer({ resolveWithObject: true });
    const getAlpha = (x, y) => data[Math.floor(y * info.height) * info.width + Math.floor(x * info.width)];
    expect(info.width).toBeLessThan(512);
    expect(getAlpha(0.35, 0.5), 'alpha inside the mug').toBe(255);
    expect(getAlpha(0.95, 0.05), 'alpha above the handle').toBe(0);
  });
});

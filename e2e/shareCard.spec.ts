import type { Locator, Page } from '@playwright/test';

import { buildPlacement } from '../app/test/builders';
import { expect, test } from './support';
import type { AppDriver } from './support/appDriver';
import { BLUE, createJpeg, createPng, decodeImage, GRAY, GREEN, RED } from './support/images';
import { getButton, getCalendarDay, getRow, openRecord } from './support/screens';
import { expectNoWcagViolations } from './support/wcag';

const THEMES = ['Cream', 'Roast', 'Receipt', 'Mint'];
const CARD_PIXEL_COUNT = 1080 * 1350;
const PHOTO = { photoUri: 'image-plain.jpg' };
const DECORATED_PHOTO = { ...PHOTO, decoratedPhotoUri: 'image-decorated.jpg' };

function getPreview(page: Page): Locator {
  return page.getByRole('img', { name: 'Card preview' });
}

async function openCard(page: Page): Promise<void> {
  await openRecord(page);
  await getButton(page, 'Share card').click();
}

async function shareCard(app: AppDriver, page: Page) {
  const { buffer } = await app.downloadFile(getButton(page, 'Share'));
  return { buffer, ...(await decodeImage(buffer)) };
}

test('acceptance 11: the card shows the decorated photo and its values, and is shared', async ({
  app,
  page,
}) => {
  await app.open({
    records: [{ ...DECORATED_PHOTO, stickerPlacements: [buildPlacement({ x: 0.5, scale: 0.1 })] }],
    images: {
      'image-plain.jpg': await createJpeg(1200, 1600, [BLUE]),
      'image-decorated.jpg': await createJpeg(1200, 1600, [GREEN]),
    },
  });
  await getCalendarDay(page, 'January 13').click();
  await app.touch.swipe(getRow(page, 'Latte'), { x: -180 });
  await getButton(page, 'Share card').click();

  await expect(getPreview(page)).toHaveText(
    /^LatteWednesday, January 13 · 9:00\sAM360 mlSize129.6 mgCaffeine14.6 gSugar\$4.75Price$/,
  );
  const card = await shareCard(app, page);
  expect(card).toMatchObject({ width: 1080, height: 1350 });
  expect(card.findColor(GREEN).pixelCount).toBeGreaterThan(CARD_PIXEL_COUNT / 2);
  expect(await app.getCallCount('shareFile')).toBe(1);
});

test('a card shared the instant that it opens has its photo', async ({ app, page }) => {
  await app.open({ records: [PHOTO], images: { 'image-plain.jpg': await createJpeg(1200, 1600, [BLUE]) } });
  await openRecord(page);
  // Presses Share in the task that mounts it, before any image can have loaded.
  await page.evaluate(() => {
    new MutationObserver((_, observer) => {
      const buttons = [...document.querySelectorAll<HTMLElement>('[role=button]')];
      const shareButton = buttons.find(({ textContent }) => textContent === 'Share');
      if (shareButton === undefined) return;
      observer.disconnect();
      shareButton.click();
    }).observe(document.body, { childList: true, subtree: true });
  });

  const { buffer } = await app.downloadFile(getButton(page, 'Share card'));

  expect((await decodeImage(buffer)).findColor(BLUE).pixelCount).toBeGreaterThan(CARD_PIXEL_COUNT / 2);
});

test('no theme crops the stickers at the edges of a panorama', async ({ app, page }) => {
  const photo = await createJpeg(1600, 400, [GREEN, ...Array(38).fill(GRAY), BLUE]);
  await app.open({
    records: [
      {
        ...DECORATED_PHOTO,
        stickerPlacements: [buildPlacement({ x: 0.01, scale: 0.1 }), buildPlacement({ x: 0.99, scale: 0.1 })],
      },
    ],
    images: { 'image-plain.jpg': photo, 'image-decorated.jpg': photo },
  });
  await openCard(page);

  for (const theme of THEMES) {
    await page.getByRole('radio', { name: theme }).click();
    const card = await shareCard(app, page);
    expect(card.findColor(GREEN).pixelCount, `left edge in ${theme}`).toBeGreaterThan(2000);
    expect(card.findColor(BLUE).pixelCount, `right edge in ${theme}`).toBeGreaterThan(2000);
  }
});

test('hiding the photo shows the sticker of the drink instead', async ({ app, page }) => {
  await app.open({
    records: [PHOTO],
    presets: [{ id: 'latte', stickerState: 'original', stickerOriginalUri: 'image-sticker.png' }],
    images: {
      'image-plain.jpg': await createJpeg(800, 600, [BLUE]),
      'image-sticker.png': await createPng(512, 512, [RED]),
    },
  });
  await openCard(page);
  await getButton(page, 'Photo').click();

  const card = await shareCard(app, page);
  expect(card.findColor(BLUE).pixelCount).toBe(0);
  expect(card.findColor(RED).pixelCount).toBeGreaterThan(CARD_PIXEL_COUNT / 4);
});

test('a card whose photo is missing says so and can still be shared', async ({ app, page }) => {
  await app.open({ records: [PHOTO] });
  await openCard(page);
  await expect(page.getByText('so the card shows its sticker')).toBeVisible();
  expect(await shareCard(app, page)).toMatchObject({ width: 1080, height: 1350 });
});

test('the theme and the hidden lines are remembered', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await openCard(page);
  await page.getByRole('radio', { name: 'Receipt' }).click();
  for (const field of ['Name', 'Time', 'Size', 'Sugar', 'Price']) await getButton(page, field).click();

  await app.restart();
  await openCard(page);

  await expect(page.getByRole('radio', { name: 'Receipt' })).toBeChecked();
  await expect(getPreview(page)).toHaveText('Caffeine129.6 mg');
});

test('the picture is the same on a narrow phone with large text in dark mode', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await openCard(page);
  const expected = await shareCard(app, page);

  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.setFontScale(2);

  expect((await shareCard(app, page)).buffer.equals(expected.buffer)).toBe(true);
});

test.describe('on a screen with three pixels a point', () => {
  test.use({ deviceScaleFactor: 3 });

  test('Save to Photos saves the card at 1080 by 1350 pixels', async ({ app, page }) => {
    await app.open({ records: [{}], controls: { saveToPhotosPermission: 'undetermined' } });
    await openCard(page);
    const { buffer } = await app.downloadFile(getButton(page, 'Save to Photos'));

    await expect(page.getByText('Saved to Photos')).toBeVisible();
    expect(await decodeImage(buffer)).toMatchObject({ width: 1080, height: 1350 });
  });
});

test('a denied Save to Photos leads to the system settings', async ({ app, page }) => {
  await app.open({ records: [{}], controls: { saveToPhotosPermission: 'denied' } });
  await openCard(page);
  await getButton(page, 'Save to Photos').click();

  await expect(page.getByText('allow Cupfolio to add photos in Settings')).toBeVisible();
  await getButton(page, 'Open Settings').click();
  expect(await app.getCallCount('openSystemSettings')).toBe(1);
});

test('a full disk gives an error and shares nothing', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await openCard(page);
  await app.setControls({ isDiskFull: true });
  await getButton(page, 'Share').click();

  await expect(page.getByText('Couldn’t create the card')).toBeVisible();
  expect(await app.getCallCount('shareFile')).toBe(0);
});

test('the screen has no accessibility violations', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await openCard(page);
  await expect(getPreview(page)).toBeVisible();

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectNoWcagViolations(page);
  }
});

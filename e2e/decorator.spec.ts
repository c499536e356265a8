import { expect, test } from './support';
import {
  DECORATED_PHOTO_NAME,
  FLAG_PLACEMENT,
  getPhoto,
  listPhotoNames,
  openDecorator,
  PHOTO_NAME,
  readAnnouncedPlacement,
  saveDecoration,
} from './support/decorator';
import { BLUE, createJpeg, decodeImage, GRAY, isSameColor, RED } from './support/images';
import { confirmDialog, getButton, getRow, openTab } from './support/screens';
import { expectNoWcagViolations } from './support/wcag';

function expectWithin(actual, expected, tolerance) {
  expect(Math.abs(actual - expected), `${actual} differs from ${expected}`).toBeLessThanOrEqual(tolerance);
}

test('the flattened photo shows the sticker where it was put and turned, and no controls', async ({
  app,
  page,
}) => {
  await openDecorator(app, page);
  await openTab(page, 'Drinks');
  await getButton(page, 'Add sticker: Flag').click();
  const photoBox = await getPhoto(page).boundingBox();
  await app.touch.swipe(getRow(page, 'Flag'), { x: -photoBox.width / 4, y: photoBox.height / 8 });
  const stickerBox = await getRow(page, 'Flag').boundingBox();
  // From the bottom right corner to the bottom left corner is a quarter turn clockwise.
  await app.touch.swipe(page.getByTestId('sticker-handle'), { x: -stickerBox.width });

  const { decoratedPhotoUri } = await saveDecoration(app, page);

  const { width, height, findColor } = await decodeImage(await app.readFile(decoratedPhotoUri));
  const edgePx = (stickerBox.width / photoBox.width) * 1600;
  expect([width, height]).toEqual([1600, 1200]);
  for (const [color, expectedY] of [
    [RED, 750 - edgePx / 4],
    [BLUE, 750 + edgePx / 4],
  ]) {
    const region = findColor(color);
    expectWithin(region.x, 400, 6);
    expectWithin(region.y, expectedY, 6);
  }
  expectWithin(Math.sqrt(width * height - findColor(GRAY).pixelCount), edgePx, 5);
});

test('the flattened photo keeps stripes that are one pixel wide', async ({ app, page }) => {
  const stripes = Array.from({ length: 1600 }, (_, x) => Array(3).fill((x % 2) * 255));
  await openDecorator(app, page, undefined, await createJpeg(1600, 401, stripes));
  await getButton(page, 'Add sticker: Steam').click();

  const { decoratedPhotoUri } = await saveDecoration(app, page);

  const { width, height, getPixel } = await decodeImage(await app.readFile(decoratedPhotoUri));
  expect([width, height]).toEqual([1600, 401]);
  expect(stripes.filter((color, x) => !isSameColor(getPixel(x, 400), color))).toHaveLength(0);
});

test('decorating again moves the sticker on the original and replaces the flattened file', async ({
  app,
  page,
}) => {
  await openDecorator(app, page, [FLAG_PLACEMENT]);
  const originalBytes = await app.readFile(PHOTO_NAME);
  await app.touch.swipe(getRow(page, 'Flag'), { x: -100 });
  await getButton(page, 'Done').click();
  await getButton(page, 'Decorate').click();
  await app.touch.swipe(getRow(page, 'Flag'), { x: 200 });

  const { decoratedPhotoUri } = await saveDecoration(app, page);

  const { getPixel } = await decodeImage(await app.readFile(decoratedPhotoUri));
  expect([isSameColor(getPixel(250, 600), GRAY), isSameColor(getPixel(1350, 600), BLUE)]).toEqual([
    true,
    true,
  ]);
  expect(await listPhotoNames(app)).toEqual([decoratedPhotoUri, PHOTO_NAME]);
  expect(await app.readFile(PHOTO_NAME)).toEqual(originalBytes);
});

test('a second finger away from the sticker scales and rotates it in one undo step', async ({
  app,
  page,
}) => {
  await openDecorator(app, page, [{ ...FLAG_PLACEMENT, x: 0.25, y: 0.25 }]);
  const box = await getRow(page, 'Flag').boundingBox();
  const firstFinger = { x: box.x + box.width / 2, y: box.y + box.height / 2 };

  await app.touch.runGesture((progress) => {
    if (progress === 0) return [firstFinger];
    // The second finger lands and rests. In the second half it doubles its distance over a quarter turn.
    const fraction = Math.max(2 * progress - 1, 0);
    const radius = 100 * (1 + fraction);
    const angle = (fraction * Math.PI) / 2;
    return [
      firstFinger,
      { x: firstFinger.x + radius * Math.cos(angle), y: firstFinger.y + radius * Math.sin(angle) },
    ];
  });

  await expect(getButton(page, 'Undo')).toBeEnabled();
  expect(await readAnnouncedPlacement(page, 'Flag')).toEqual({ x: 25, y: 25, size: 80, degrees: 90 });
  await getButton(page, 'Undo').click();
  expect(await readAnnouncedPlacement(page, 'Flag')).toEqual({ x: 25, y: 25, size: 40, degrees: 0 });
});

test('the handle scales with a mouse, and React renders only the final size', async ({ app, page }) => {
  await openDecorator(app, page, [FLAG_PLACEMENT]);
  await getRow(page, 'Flag').click();
  const { x, y, width } = await getRow(page, 'Flag').boundingBox();

  await page.mouse.move(x + width, y + width);
  await page.mouse.down();
  await page.mouse.move(x + 1.5 * width, y + 1.5 * width, { steps: 8 });

  await expect.poll(async () => (await getRow(page, 'Flag').boundingBox()).width).toBeCloseTo(2 * width, -1);
  await expect(getRow(page, 'Flag')).toHaveAccessibleName(/size 40%/);
  await page.mouse.up();
  await expect(getRow(page, 'Flag')).toHaveAccessibleName(/size 80%/);
});

test('a sticker that is dragged off a corner stays on the photo and can be dragged back', async ({
  app,
  page,
}) => {
  await openDecorator(app, page, [{ ...FLAG_PLACEMENT, x: 0.8, y: 0.8 }]);

  await app.touch.swipe(getRow(page, 'Flag'), { x: 85, y: 200 });
  await expect.poll(() => readAnnouncedPlacement(page, 'Flag')).toMatchObject({ x: 100, y: 100 });

  const { x, y, width, height } = await getPhoto(page).boundingBox();
  await page.mouse.move(x + width, y + height);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await expect.poll(() => readAnnouncedPlacement(page, 'Flag')).toMatchObject({ x: 50, y: 50 });
});

test('a tapped sticker comes to the front', async ({ app, page }) => {
  await openDecorator(app, page, [FLAG_PLACEMENT, { ...FLAG_PLACEMENT, x: 0.7 }]);
  await getRow(page, 'Flag').first().tap();

  const { decoratedPhotoUri } = await saveDecoration(app, page);

  const { getPixel } = await decodeImage(await app.readFile(decoratedPhotoUri));
  expect(isSameColor(getPixel(960, 600), BLUE)).toBe(true);
});

test('the toolbar scales, rotates and moves without a gesture', async ({ app, page }) => {
  await openDecorator(app, page, [FLAG_PLACEMENT]);
  await getRow(page, 'Flag').tap();

  for (const name of ['Make larger', 'Rotate left', 'Show move controls', 'Move right', 'Move up']) {
    await getButton(page, name).click();
  }

  expect(await readAnnouncedPlacement(page, 'Flag')).toEqual({ x: 55, y: 45, size: 48, degrees: 345 });
});

test('Done with no stickers removes the decoration', async ({ app, page }) => {
  await openDecorator(app, page, [FLAG_PLACEMENT]);
  await getRow(page, 'Flag').tap();
  await getButton(page, 'Remove sticker').tap();

  const { decoratedPhotoUri, stickerPlacements } = await saveDecoration(app, page);

  expect([decoratedPhotoUri, stickerPlacements]).toEqual([null, undefined]);
  expect(await listPhotoNames(app)).toEqual([PHOTO_NAME]);
});

test('a replaced sticker is dropped with a notice, and leaving keeps the flattened photo', async ({
  app,
  page,
}) => {
  await openDecorator(app, page, [{ ...FLAG_PLACEMENT, stickerId: 'preset/flag/earlier/original' }]);
  await expect(page.getByText('1 sticker was left out')).toBeVisible();
  await getButton(page, 'Add sticker: Steam').click();
  await expect(getRow(page, 'Flag')).toBeHidden();

  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Discard');
  await getButton(page, 'Save').click();

  expect(await app.readRecords()).toMatchObject([{ decoratedPhotoUri: DECORATED_PHOTO_NAME }]);
});

test('Done on a full disk gets a message, and succeeds once there is space', async ({ app, page }) => {
  await openDecorator(app, page);
  await getButton(page, 'Add sticker: Steam').click();
  await app.setControls({ isDiskFull: true });
  await getButton(page, 'Done').click();
  await expect(page.getByText('Couldn’t save the decorated photo')).toBeVisible();

  await app.setControls({ isDiskFull: false });
  const { decoratedPhotoUri, stickerPlacements } = await saveDecoration(app, page);

  expect(stickerPlacements).toMatchObject([{ stickerId: 'decoration/steam' }]);
  expect(await listPhotoNames(app)).toEqual([decoratedPhotoUri, PHOTO_NAME]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the decorator and the photo field pass axe in the ${colorScheme} theme`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await openDecorator(app, page, [FLAG_PLACEMENT]);
    await getRow(page, 'Flag').tap();
    await expectNoWcagViolations(page);

    await getButton(page, 'Done').click();
    await app.setControls({ cameraPermission: 'denied' });
    await getButton(page, 'Replace').click();
    await expectNoWcagViolations(page);
  });
}

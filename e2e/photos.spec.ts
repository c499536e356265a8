import sharp from 'sharp';

import { buildPlacement } from '../app/test/builders';
import { expect, test } from './support';
import { getPhoto } from './support/decorator';
import {
  BLUE,
  createJpeg,
  decodeImage,
  drawStripes,
  GREEN,
  isSameColor,
  RED,
  toJpegFile,
} from './support/images';
import {
  confirmDialog,
  deleteItem,
  getButton,
  getCalendarDay,
  getField,
  getRow,
  openPresetForm,
  openRecord,
} from './support/screens';

async function expectImageColor(container, expectedColor) {
  await expect(async () => {
    const image = await decodeImage(await container.locator('img').screenshot());
    expect(isSameColor(image.getPixel(image.width / 2, image.height / 2), expectedColor)).toBe(true);
  }).toPass();
}

/** The record's photo is red and its decorated photo is blue. */
async function openWithDecoratedRecord(app) {
  await app.open({
    records: [
      { photoUri: 'image-a.jpg', decoratedPhotoUri: 'image-b.jpg', stickerPlacements: [buildPlacement()] },
    ],
    images: {
      'image-a.jpg': await createJpeg(80, 60, [RED]),
      'image-b.jpg': await createJpeg(80, 60, [BLUE]),
    },
  });
}

async function replaceWithGreenPhoto(app, page) {
  await getButton(page, 'Replace').click();
  await app.chooseFile(getButton(page, 'Library'), toJpegFile(await createJpeg(80, 60, [GREEN])));
}

async function deleteFromDay(page, row) {
  await row.click();
  await deleteItem(page);
}

test('acceptance 10: with library access denied, a message appears and the record saves', async ({
  app,
  page,
}) => {
  await app.open({ controls: { libraryPermission: 'denied' } });
  await openPresetForm(page, 'Latte');

  await expect(getButton(page, 'Library')).toBeDisabled();
  await expect(getButton(page, 'Camera')).toBeEnabled();
  await expect(page.getByText('Photo library access is off')).toBeVisible();
  await getButton(page, 'Save').click();

  expect(await app.readRecords()).toMatchObject([{ drinkName: 'Latte', photoUri: null }]);
});

test('a denied source recovers on return from system settings', async ({ app, page }) => {
  await app.open({ controls: { cameraPermission: 'denied' } });
  await getButton(page, 'Add record').click();

  await getButton(page, 'Open settings').click();
  expect(await app.getCallCount('openSystemSettings')).toBe(1);
  await app.setControls({ cameraPermission: 'granted' });

  await expect(getButton(page, 'Camera')).toBeEnabled();
  await expect(page.getByText('Camera access is off')).toBeHidden();
});

test('a photo with an EXIF rotation and GPS is stored upright, at 1600 px, without metadata', async ({
  app,
  page,
}) => {
  const sidewaysPhoto = await drawStripes(2400, 1800, [RED, BLUE])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await app.open();
  await openPresetForm(page, 'Latte');

  await app.chooseFile(getButton(page, 'Camera'), toJpegFile(sidewaysPhoto));
  await getButton(page, 'Save').click();

  const [{ photoUri }] = await app.readRecords();
  expect(await app.listFileNames()).toEqual([photoUri]);
  const storedPhoto = await app.readFile(photoUri);
  const { format, width, height, exif, xmp } = await sharp(storedPhoto).metadata();
  expect({ format, width, height, exif, xmp }).toEqual({ format: 'jpeg', width: 1200, height: 1600 });
  const { getPixel } = await decodeImage(storedPhoto);
  expect([isSameColor(getPixel(1100, 100), RED), isSameColor(getPixel(100, 1500), BLUE)]).toEqual([
    true,
    true,
  ]);
});

test('the form and its photo come back after a kill while the camera is open', async ({ app, page }) => {
  await app.open();
  await openPresetForm(page, 'Latte');
  await getField(page, 'Notes').fill('Half typ');
  await app.restartDuringPick(getButton(page, 'Camera'), await createJpeg(80, 60, [GREEN]), 'image/jpeg');

  await expect(getField(page, 'Notes')).toHaveValue('Half typ');
  await expectImageColor(getPhoto(page), GREEN);
  await getButton(page, 'Save').click();
  await app.restart();
  await expect(getCalendarDay(page, 'January 13')).toHaveAccessibleName(/1 cup/);
});

test.describe('a record with a decorated photo', () => {
  test.beforeEach(async ({ app, page }) => {
    await openWithDecoratedRecord(app);
    await openRecord(page);
  });

  test('replacing the photo drops the decoration and both old files', async ({ app, page }) => {
    await replaceWithGreenPhoto(app, page);
    await getButton(page, 'Save').click();

    await expectImageColor(getRow(page, 'Latte'), GREEN);
    const [{ photoUri, decoratedPhotoUri, stickerPlacements }] = await app.readRecords();
    expect([decoratedPhotoUri, stickerPlacements]).toEqual([null, undefined]);
    expect(await app.listFileNames()).toEqual([photoUri]);
  });

  test('discarding a replacement deletes only the new file', async ({ app, page }) => {
    await replaceWithGreenPhoto(app, page);
    await expect(getPhoto(page)).toBeVisible();

    await getButton(page, 'Back').click();
    await confirmDialog(page, 'Discard');

    await expect.poll(() => app.listFileNames()).toEqual(['image-a.jpg', 'image-b.jpg']);
  });

  test('removing the photo deletes its files at Save and no sooner', async ({ app, page }) => {
    await getButton(page, 'Remove photo').click();
    expect(await app.listFileNames()).toHaveLength(2);

    await getButton(page, 'Save').click();

    expect(await app.listFileNames()).toEqual([]);
  });

  test('an unreadable picture gets a message and leaves the photo', async ({ app, page }) => {
    await getButton(page, 'Replace').click();
    await app.chooseFile(getButton(page, 'Library'), toJpegFile(Buffer.from('not a JPEG')));

    await expect(page.getByText('Couldn’t read that picture')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Decorated photo of this cup' })).toBeVisible();
  });

  test('a full disk gets a message and leaves the photo', async ({ app, page }) => {
    await app.setControls({ isDiskFull: true });
    await replaceWithGreenPhoto(app, page);

    await expect(page.getByText('There isn’t enough storage')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Decorated photo of this cup' })).toBeVisible();
  });

  test('deleting a copy made by Log again leaves the photo', async ({ app, page }) => {
    await getButton(page, 'Log again').click();
    await getButton(page, 'Back').click();
    await page.clock.fastForward(6000);

    await deleteFromDay(page, getRow(page, 'Latte').last());
    await expect(page.getByText('Deleted Latte')).toBeVisible();
    await page.clock.fastForward(6000);

    await expectImageColor(getRow(page, 'Latte'), BLUE);
    expect(await app.listFileNames()).toHaveLength(2);
  });
});

test('a photo still shows after the URI of the document directory changes', async ({ app, page }) => {
  const readThumbnailUri = async () => {
    await getCalendarDay(page, 'January 13').click();
    return getRow(page, 'Latte').locator('img').getAttribute('src');
  };
  await app.open();
  await openPresetForm(page, 'Latte');
  await app.chooseFile(getButton(page, 'Library'), toJpegFile(await createJpeg(80, 60, [GREEN])));
  await getButton(page, 'Save').click();
  const previousUri = await readThumbnailUri();

  await app.restart();

  expect(await readThumbnailUri()).not.toBe(previousUri);
  await expectImageColor(getRow(page, 'Latte'), GREEN);
});

test('undoing one of two deletes restores that record with its photo', async ({ app, page }) => {
  await app.open({
    records: [
      { drinkName: 'Latte', photoUri: 'image-a.jpg' },
      { drinkName: 'Mocha', photoUri: 'image-b.jpg' },
    ],
    images: {
      'image-a.jpg': await createJpeg(80, 60, [RED]),
      'image-b.jpg': await createJpeg(80, 60, [BLUE]),
    },
  });
  await getCalendarDay(page, 'January 13').click();
  await deleteFromDay(page, getRow(page, 'Latte'));
  await deleteFromDay(page, getRow(page, 'Mocha'));

  await getButton(page.getByText('Deleted Mocha').locator('..'), 'Undo').click();
  await page.clock.fastForward(6000);

  await expectImageColor(getRow(page, 'Mocha'), BLUE);
  expect(await app.readRecords()).toMatchObject([{ drinkName: 'Mocha' }]);
  await expect.poll(() => app.listFileNames()).toEqual(['image-b.jpg']);
});

test('a missing photo file gets a message on the form', async ({ app, page }) => {
  await app.open({ records: [{ photoUri: 'image-missing.jpg' }] });
  await openRecord(page);

  await expect(page.getByText('This photo can’t be shown')).toBeVisible();
});

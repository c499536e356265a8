import type { Locator, Page } from '@playwright/test';

import type { CoffeeRecord, StickerPlacement } from '../../app/src/schemas/record.schema';
import type { AppDriver } from './appDriver';
import { BLUE, createJpeg, createPng, RED } from './images';
import { getButton, getRow, openRecord } from './screens';

export const PHOTO_NAME = 'image-photo.jpg';
export const DECORATED_PHOTO_NAME = 'image-decorated.jpg';

/** The uploaded sticker of the preset "Flag": a square whose left half is red and whose right half is blue. */
export const FLAG_PLACEMENT: StickerPlacement = {
  stickerId: 'preset/flag/first/original',
  x: 0.5,
  y: 0.5,
  scale: 0.4,
  rotation: 0,
};

/** Opens the decorator on a stored record. The default photo is gray and 1600 by 1200 pixels. */
export async function openDecorator(
  app: AppDriver,
  page: Page,
  stickerPlacements?: StickerPlacement[],
  photo?: Buffer,
): Promise<void> {
  const photoBytes = photo ?? (await createJpeg(1600, 1200));
  await app.open({
    records: [
      {
        photoUri: PHOTO_NAME,
        decoratedPhotoUri: stickerPlacements ? DECORATED_PHOTO_NAME : null,
        stickerPlacements,
      },
    ],
    presets: [
      {
        id: 'flag',
        name: 'Flag',
        stickerState: 'original',
        stickerOriginalUri: 'image-flag.png',
        stickerRevision: 'first',
      },
    ],
    images: {
      'image-flag.png': await createPng(512, 512, [RED, BLUE]),
      [PHOTO_NAME]: photoBytes,
      ...(stickerPlacements && { [DECORATED_PHOTO_NAME]: photoBytes }),
    },
  });
  await openRecord(page);
  await getButton(page, 'Decorate').click();
  await getButton(page, 'Done').waitFor();
}

export function getPhoto(page: Page): Locator {
  return page.getByRole('img', { name: 'Photo of this cup', exact: true });
}

/** Parses the percentages and degrees that a screen reader announces for a placed sticker. */
export async function readAnnouncedPlacement(
  page: Page,
  stickerName: string,
): Promise<Record<'x' | 'y' | 'size' | 'degrees', number>> {
  const label = await getRow(page, stickerName).getAttribute('aria-label');
  const [x = NaN, y = NaN, size = NaN, degrees = NaN] = label?.match(/\d+/g)?.map(Number) ?? [];
  return { x, y, size, degrees };
}

/** Presses Done and Save, and resolves to the stored record. */
export async function saveDecoration(app: AppDriver, page: Page): Promise<CoffeeRecord | undefined> {
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  return (await app.readRecords())[0];
}

export async function listPhotoNames(app: AppDriver): Promise<string[]> {
  return (await app.listFileNames()).filter((fileName) => fileName.endsWith('.jpg')).sort();
}

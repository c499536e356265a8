import type { Locator, Page } from '@playwright/test';

import type { Preset } from '../../app/src/schemas/preset.schema';
import type { AppDriver } from './appDriver';
import { createJpeg, toJpegFile } from './images';
import { getButton, getRow, openSetting } from './screens';

export function getCutoutOption(page: Page): Locator {
  return page.getByRole('radio', { name: 'Cut-out' });
}

export async function openPresetEditor(page: Page, presetName = 'Latte'): Promise<void> {
  await openSetting(page, 'Coffee Presets');
  await getRow(page, presetName).click();
}

/** Picks `jpeg`, or a plain picture, from the library in the open preset editor. */
export async function uploadSticker(app: AppDriver, page: Page, jpeg?: Buffer): Promise<void> {
  await getButton(page, /^(Upload|Replace)$/).click();
  await app.chooseFile(getButton(page, 'Library'), toJpegFile(jpeg ?? (await createJpeg(200, 150))));
}

/** Presses Save and waits until the editor has closed. */
export async function savePresetEditor(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await getButton(page, 'Save').waitFor({ state: 'detached' });
}

export async function readPreset(app: AppDriver, presetId = 'latte'): Promise<Preset> {
  const preset = (await app.readPresets()).find(({ id }) => id === presetId);
  if (preset === undefined) throw new Error(`Preset ${presetId} does not exist`);
  return preset;
}

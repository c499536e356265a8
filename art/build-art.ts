import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type PngOptions, type Sharp } from 'sharp';

import { createCanvas, TRANSPARENT } from './canvas';
import { renderSticker } from './render-sticker';

const STICKER_SOURCE_DIRECTORY = 'art/stickers';
const STICKER_OUTPUT_DIRECTORY = 'app/src/assets/stickers';
const BRAND_SOURCE_DIRECTORY = 'art/brand';
const BRAND_OUTPUT_DIRECTORY = 'app/assets';

const ICON_SIZE = 1024;
const ICON_MARK_SIZE = 768;
const ICON_BACKGROUND_COLOR = '#0A7562';
// Fits Android's safe zone, a centered circle with a diameter of 66/108 of ICON_SIZE.
const ADAPTIVE_MARK_SIZE = 512;

const INDEXED_PNG_OPTIONS: PngOptions = { palette: true, dither: 0, compressionLevel: 9 };

async function buildStickers(): Promise<void> {
  const entries = await readdir(STICKER_SOURCE_DIRECTORY, { recursive: true });
  for (const svgPath of entries.filter((entry) => entry.endsWith('.svg'))) {
    const sticker = await renderSticker(path.join(STICKER_SOURCE_DIRECTORY, svgPath));
    const outputPath = path.join(STICKER_OUTPUT_DIRECTORY, `${path.parse(svgPath).name}.png`);
    await sharp(sticker).png(INDEXED_PNG_OPTIONS).toFile(outputPath);
  }
}

async function renderIcon(mark: Buffer, markSize: number, backgroundColor: string): Promise<Sharp> {
  const resizedMark = await sharp(mark).resize(markSize).toBuffer();
  return createCanvas(ICON_SIZE, 4, backgroundColor).composite([{ input: resizedMark }]);
}

async function buildBrandImages(): Promise<void> {
  const mark = await renderSticker(path.join(BRAND_SOURCE_DIRECTORY, 'mark.svg'));
  const monochromeMark = await readFile(path.join(BRAND_SOURCE_DIRECTORY, 'monochrome-mark.svg'));
  const icon = await renderIcon(mark, ICON_MARK_SIZE, ICON_BACKGROUND_COLOR);
  const imagesByFileName = {
    // The App Store rejects an icon that has an alpha channel.
    'icon.png': icon.removeAlpha(),
    'adaptive-icon.png': await renderIcon(mark, ADAPTIVE_MARK_SIZE, TRANSPARENT),
    'monochrome-icon.png': await renderIcon(monochromeMark, ADAPTIVE_MARK_SIZE, TRANSPARENT),
    'splash-light.png': sharp(mark),
    'splash-dark.png': sharp(mark),
  };
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(BRAND_OUTPUT_DIRECTORY, fileName));
  }
}

void Promise.all([buildStickers(), buildBrandImages()]);

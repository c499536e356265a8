import sharp, { type Region, type Sharp } from 'sharp';

import { MAX_IMAGE_DIMENSION } from '../config/limits.config';
import type { RgbaImage } from './types';

export const RGB_CHANNEL_COUNT = 3;
export const RGBA_CHANNEL_COUNT = 4;
export const ALPHA_OFFSET = 3;

/** Higher levels take much longer for a slightly smaller file. */
const PNG_COMPRESSION_LEVEL = 3;

/** Decodes any PNG color type and bit depth to upright 8-bit sRGB. Returns null if `png` is corrupt. */
export async function decodePng(png: Uint8Array): Promise<RgbaImage | null> {
  try {
    const { data, info } = await sharp(png, { failOn: 'error', limitInputPixels: MAX_IMAGE_DIMENSION ** 2 })
      .autoOrient()
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch {
    return null;
  }
}

export function openImage({ pixels, width, height }: RgbaImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: RGBA_CHANNEL_COUNT } });
}

/** Encodes the `box` region of `image`, without metadata. */
export function encodePng(image: RgbaImage, box: Region): Promise<Uint8Array<ArrayBuffer>> {
  return openImage(image).extract(box).png({ compressionLevel: PNG_COMPRESSION_LEVEL }).toBuffer();
}

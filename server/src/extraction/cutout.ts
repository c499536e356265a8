import type { Region } from 'sharp';

import { ALPHA_OFFSET, RGBA_CHANNEL_COUNT } from './image';
import type { Mask, RgbaImage } from './types';

/** Multiplies the alpha of `image` by `matte`. Fully transparent pixels become zero in every channel. */
export function applyMatte(image: RgbaImage, matte: Mask): RgbaImage {
  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < matte.values.length; index++) {
    const offset = index * RGBA_CHANNEL_COUNT;
    const alpha = Math.round((image.pixels[offset + ALPHA_OFFSET] * matte.values[index]) / 255);
    if (alpha === 0) continue;
    pixels[offset] = image.pixels[offset];
    pixels[offset + 1] = image.pixels[offset + 1];
    pixels[offset + 2] = image.pixels[offset + 2];
    pixels[offset + ALPHA_OFFSET] = alpha;
  }
  return { ...image, pixels };
}

/** Returns the bounding box of the pixels with non-zero alpha, or null if there are none. */
export function findVisibleBox({ pixels, width, height }: RgbaImage): Region | null {
  let left = width;
  let top = height;
  let right = -1;
  let bottom = -1;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (pixels[(y * width + x) * RGBA_CHANNEL_COUNT + ALPHA_OFFSET] === 0) continue;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x);
      bottom = y;
    }
  }
  return right === -1 ? null : { left, top, width: right - left + 1, height: bottom - top + 1 };
}

import { ALPHA_OFFSET, RGBA_CHANNEL_COUNT } from './image';
import { getWindow, OPAQUE } from './mask';
import type { Mask, RgbaImage } from './types';

/** How far background color bleeds into the subject, as a fraction of the image's longer side. */
const FRINGE_WIDTH_RATIO = 2 / 1024;

/** How far beyond the fringe the subject's color is sampled, in pixels. */
const SAMPLE_DEPTH = 3;

/** Returns a copy of `matte` that is 0 within `fringeWidth` of any partly transparent value. */
function findInterior(matte: Mask, fringeWidth: number): Mask {
  const values = new Uint8Array(matte.values);
  for (let index = 0; index < values.length; index++) {
    if (matte.values[index] === 0 || matte.values[index] === OPAQUE) continue;
    const { left, top, right, bottom } = getWindow(matte, index, fringeWidth);
    for (let y = top; y <= bottom; y++) values.fill(0, y * matte.width + left, y * matte.width + right + 1);
  }
  return { ...matte, values };
}

/** Returns the alpha-weighted mean RGB of the `interior` within `radius` of `index`, or null if there is none. */
function sampleInteriorColor(
  image: RgbaImage,
  interior: Mask,
  index: number,
  radius: number,
): number[] | null {
  const { pixels, width } = image;
  const { left, top, right, bottom } = getWindow(image, index, radius);
  let red = 0;
  let green = 0;
  let blue = 0;
  let totalWeight = 0;
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      if (interior.values[y * width + x] === 0) continue;
      const offset = (y * width + x) * RGBA_CHANNEL_COUNT;
      const weight = pixels[offset + ALPHA_OFFSET];
      red += pixels[offset] * weight;
      green += pixels[offset + 1] * weight;
      blue += pixels[offset + 2] * weight;
      totalWeight += weight;
    }
  }
  return totalWeight === 0 ? null : [red / totalWeight, green / totalWeight, blue / totalWeight];
}

/**
 * Replaces the color along the edge of `matte`, a mix of subject and background, with the color just inside
 * it. Unlike eroding the matte, this keeps thin parts such as a spoon, which have no interior and stay as is.
 */
export function removeFringe(image: RgbaImage, matte: Mask): RgbaImage {
  const fringeWidth = Math.ceil(FRINGE_WIDTH_RATIO * Math.max(image.width, image.height));
  const interior = findInterior(matte, fringeWidth);
  const pixels = new Uint8Array(image.pixels);
  for (let index = 0; index < matte.values.length; index++) {
    if (matte.values[index] === 0 || interior.values[index] === OPAQUE) continue;
    const color = sampleInteriorColor(image, interior, index, fringeWidth + SAMPLE_DEPTH);
    if (color) pixels.set(color, index * RGBA_CHANNEL_COUNT);
  }
  return { ...image, pixels };
}

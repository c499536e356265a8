import type { Mask, Size } from './types';

export const OPAQUE = 255;

/** A mask value above this level belongs to the subject. */
export const SUBJECT_LEVEL = 127;

/** Inclusive pixel bounds. */
interface Window {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns the square of `radius` around the pixel at `index`, clipped to the image. */
export function getWindow({ width, height }: Size, index: number, radius: number): Window {
  const x = index % width;
  const y = Math.floor(index / width);
  return {
    left: Math.max(x - radius, 0),
    top: Math.max(y - radius, 0),
    right: Math.min(x + radius, width - 1),
    bottom: Math.min(y + radius, height - 1),
  };
}

/** Returns the lowest and highest value within `radius` of the pixel at `index`. */
export function getLocalRange(mask: Mask, index: number, radius: number): { min: number; max: number } {
  const { left, top, right, bottom } = getWindow(mask, index, radius);
  let min = OPAQUE;
  let max = 0;
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const value = mask.values[y * mask.width + x];
      min = Math.min(min, value);
      max = Math.max(max, value);
    }
  }
  return { min, max };
}

export function countPixelsAbove({ values }: Mask, level: number): number {
  return values.reduce((count, value) => (value > level ? count + 1 : count), 0);
}

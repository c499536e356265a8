import { countPixelsAbove, getLocalRange, OPAQUE, SUBJECT_LEVEL } from './mask';
import type { Mask } from './types';

export const CONFIDENT_LEVEL = 0.9 * OPAQUE;
const BACKGROUND_LEVEL = 0.15 * OPAQUE;

const MIN_CONFIDENT_FRACTION = 0.005;
const MAX_SUBJECT_FRACTION = 0.95;

/** Half the width of an edge in the model's output, in pixels. */
const EDGE_RADIUS = 2;

/** Returns false for blank images and textures, where almost no pixel is salient or almost all are. */
export function hasSubject(saliency: Mask): boolean {
  const pixelCount = saliency.values.length;
  return (
    countPixelsAbove(saliency, CONFIDENT_LEVEL) >= MIN_CONFIDENT_FRACTION * pixelCount &&
    countPixelsAbove(saliency, SUBJECT_LEVEL) <= MAX_SUBJECT_FRACTION * pixelCount
  );
}

/**
 * Makes every region above BACKGROUND_LEVEL opaque, with its edge at half of the region's own confidence.
 * No fixed threshold does both: a high one loses an uncertain saucer, and a low one adds a rim of background
 * around a confident cup.
 */
export function equalizeConfidence(saliency: Mask): Mask {
  const values = saliency.values.map((value, index) => {
    if (value === 0 || value === OPAQUE) return value;
    const { min, max } = getLocalRange(saliency, index, EDGE_RADIUS);
    if (min > BACKGROUND_LEVEL) return OPAQUE;
    return (value * OPAQUE) / Math.max(max, 2 * BACKGROUND_LEVEL);
  });
  return { ...saliency, values };
}

/** Rounds every value to 0 or OPAQUE except on the contour, where it encodes the subpixel edge position. */
export function hardenMask(mask: Mask): Mask {
  const values = mask.values.map((value, index) => {
    if (value === 0 || value === OPAQUE) return value;
    const { min, max } = getLocalRange(mask, index, 1);
    if (min > SUBJECT_LEVEL) return OPAQUE;
    return max > SUBJECT_LEVEL ? value : 0;
  });
  return { ...mask, values };
}

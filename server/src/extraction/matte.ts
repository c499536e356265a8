import sharp, { type Sharp } from 'sharp';

import { OPAQUE } from './mask';
import type { Mask, Size } from './types';

/** Removes the stair steps of the model's pixel grid. In mask pixels. */
const SMOOTHING_SIGMA = 1;

/** The change in value across one mask pixel at a smoothed edge: the peak of the Gaussian. */
const LEVELS_PER_MASK_PIXEL = OPAQUE / (SMOOTHING_SIGMA * Math.sqrt(2 * Math.PI));

/** Above the midpoint, so that the contour lies just inside the subject. */
const CONTOUR_LEVEL = 150;

/** Width of the antialiased edge, in image pixels. */
const EDGE_WIDTH = 2;

async function transformMask(
  { values, width, height }: Mask,
  transform: (input: Sharp) => Sharp,
): Promise<Mask> {
  const input = sharp(values, { raw: { width, height, channels: 1 } });
  const { data, info } = await transform(input)
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { values: data, width: info.width, height: info.height };
}

/** Scales a hardened `mask` to an alpha channel of `size` with a smooth, narrow edge. */
export async function createMatte(mask: Mask, size: Size): Promise<Mask> {
  const smoothed = await transformMask(mask, (input) =>
    input.blur({ sigma: SMOOTHING_SIGMA, precision: 'float', minAmplitude: 0.05 }),
  );

  const scale = Math.max(size.width / mask.width, size.height / mask.height);
  const rampLength = Math.min((EDGE_WIDTH * LEVELS_PER_MASK_PIXEL) / scale, CONTOUR_LEVEL);
  const gain = OPAQUE / rampLength;
  return transformMask(smoothed, (input) =>
    input.resize(size.width, size.height, { fit: 'fill' }).linear(gain, OPAQUE / 2 - gain * CONTOUR_LEVEL),
  );
}

import sharp from 'sharp';

/** Bounding box of the disc in `drawDisc`. */
export const DISC_BOX = { left: 140, top: 60, width: 160, height: 160 };

export function drawSvg(width, height, content) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
    ),
  );
}

/** Draws an off-center disc in a 400 × 300 image. */
export function drawDisc({ color = '#f0e0d0', background = '#102030' } = {}) {
  return drawSvg(
    400,
    300,
    `<rect width="400" height="300" fill="${background}"/><circle cx="220" cy="140" r="80" fill="${color}"/>`,
  );
}

export function drawBlank(width, height, background = '#102030') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Decodes `png` to an array of [red, green, blue, alpha]. */
export async function readPixels(png) {
  const { data, info } = await sharp(png).raw().toBuffer({ resolveWithObject: true });
  const pixels = Array.from({ length: info.width * info.height }, (_, index) => [
    ...data.subarray(index * info.channels, (index + 1) * info.channels),
  ]);
  return { ...info, pixels, getPixel: (x, y) => pixels[y * info.width + x] };
}

export const discPng = await drawDisc().png().toBuffer();

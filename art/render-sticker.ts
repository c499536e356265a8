import sharp from 'sharp';

import { createCanvas, TRANSPARENT } from './canvas';
import { dilateMask, erodeMask, fillHoles, type Mask } from './mask';

// Lengths are in output pixels.
const STICKER_SIZE = 768;
const EDGE_WIDTH = 32;
const HAIRLINE_WIDTH = 4;
const MARGIN = 4;
const FILLET_RADIUS = 72;
const ARTWORK_SIZE = STICKER_SIZE - 2 * (EDGE_WIDTH + HAIRLINE_WIDTH + MARGIN);
const MASK_SIZE = STICKER_SIZE + 2 * FILLET_RADIUS;

// A blur removes a mask's aliasing; the gain then narrows the transition to about 1.5 pixels.
const SMOOTHING_SIGMA = 4;
const SMOOTHING_GAIN = 7;
const MID_GRAY = 128;

const EDGE_COLOR = '#FFFFFF';
const HAIRLINE_COLOR = '#71717A';
const HAIRLINE_OPACITY = 0.32;

async function rasterizeArtwork(svgPath: string): Promise<Buffer> {
  const oversampledImage = await sharp(svgPath)
    .resize(2 * STICKER_SIZE)
    .toBuffer();
  return sharp(oversampledImage)
    .trim({ background: TRANSPARENT })
    .resize(ARTWORK_SIZE, ARTWORK_SIZE, { fit: 'inside', kernel: 'linear' })
    .toBuffer();
}

async function extractSilhouette(artwork: Buffer): Promise<Mask> {
  const alphaChannel = await createCanvas(MASK_SIZE, 4, TRANSPARENT)
    .composite([{ input: artwork }])
    .extractChannel('alpha')
    .png()
    .toBuffer();
  const pixels = await sharp(alphaChannel).threshold(MID_GRAY).grayscale().raw().toBuffer();
  return { size: MASK_SIZE, pixels };
}

async function renderMask({ size, pixels }: Mask, color: string, opacity = 1): Promise<Buffer> {
  const smoothedMask = await sharp(pixels, { raw: { width: size, height: size, channels: 1 } })
    .extract({ left: FILLET_RADIUS, top: FILLET_RADIUS, width: STICKER_SIZE, height: STICKER_SIZE })
    .blur({ sigma: SMOOTHING_SIGMA, precision: 'float', minAmplitude: 0.05 })
    .linear(SMOOTHING_GAIN, MID_GRAY * (1 - SMOOTHING_GAIN))
    .png()
    .toBuffer();
  const alphaChannel = await sharp(smoothedMask).linear(opacity).toColorspace('b-w').toBuffer();
  return createCanvas(STICKER_SIZE, 3, color).joinChannel(alphaChannel).png().toBuffer();
}

/** Renders the SVG at `svgPath` centered on a transparent square, with a die-cut edge and a hairline. */
export async function renderSticker(svgPath: string): Promise<Buffer> {
  const artwork = await rasterizeArtwork(svgPath);
  const silhouette = await extractSilhouette(artwork);
  // Dilating by an extra FILLET_RADIUS and eroding it again rounds concave corners and closes narrow gaps.
  const edgeMask = erodeMask(fillHoles(dilateMask(silhouette, EDGE_WIDTH + FILLET_RADIUS)), FILLET_RADIUS);
  const hairlineMask = dilateMask(edgeMask, HAIRLINE_WIDTH);
  return createCanvas(STICKER_SIZE, 4, TRANSPARENT)
    .composite([
      { input: await renderMask(hairlineMask, HAIRLINE_COLOR, HAIRLINE_OPACITY) },
      { input: await renderMask(edgeMask, EDGE_COLOR) },
      { input: artwork },
    ])
    .png()
    .toBuffer();
}

import { ALPHA_OFFSET, openImage, RGB_CHANNEL_COUNT, RGBA_CHANNEL_COUNT } from './image';
import type { RgbaImage } from './types';

export const MODEL_SIZE = 320;

// The ImageNet statistics that U²-Net was trained with, in RGB order.
const CHANNEL_MEANS = [0.485, 0.456, 0.406];
const CHANNEL_DEVIATIONS = [0.229, 0.224, 0.225];

/** Returns the color for transparent pixels that contrasts most with the visible pixels of `image`. */
export function chooseBackgroundColor({ pixels }: RgbaImage): 'black' | 'white' {
  let brightnessAboveMidpoint = 0;
  for (let offset = 0; offset < pixels.length; offset += RGBA_CHANNEL_COUNT) {
    const brightness = (pixels[offset] + pixels[offset + 1] + pixels[offset + 2]) / RGB_CHANNEL_COUNT;
    brightnessAboveMidpoint += (brightness - 128) * pixels[offset + ALPHA_OFFSET];
  }
  return brightnessAboveMidpoint > 0 ? 'black' : 'white';
}

/** Converts interleaved `rgb` to planar floats, divided by their maximum and standardized per channel. */
export function normalizePixels(rgb: Uint8Array): Float32Array {
  const maximum = rgb.reduce((left, right) => Math.max(left, right), 1);
  const pixelCount = rgb.length / RGB_CHANNEL_COUNT;
  const planes = new Float32Array(rgb.length);
  for (let channel = 0; channel < RGB_CHANNEL_COUNT; channel++) {
    for (let index = 0; index < pixelCount; index++) {
      const value = rgb[index * RGB_CHANNEL_COUNT + channel] / maximum;
      planes[channel * pixelCount + index] = (value - CHANNEL_MEANS[channel]) / CHANNEL_DEVIATIONS[channel];
    }
  }
  return planes;
}

export async function createModelInput(image: RgbaImage): Promise<Float32Array> {
  const rgb = await openImage(image)
    .flatten({ background: chooseBackgroundColor(image) })
    .resize(MODEL_SIZE, MODEL_SIZE, { fit: 'fill' })
    .raw()
    .toBuffer();
  return normalizePixels(rgb);
}

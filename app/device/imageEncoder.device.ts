import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncodeOptions } from '@/types/media.types';

const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** The manipulator applies the EXIF orientation when it decodes, and encodes pixels only. */
export async function encodeImage(
  sourceUri: string,
  { format, maxEdgePx, quality }: ImageEncodeOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    const scale = maxEdgePx / Math.max(original.width, original.height);
    if (scale < 1) {
      context.resize({
        width: Math.max(1, Math.round(original.width * scale)),
        height: Math.max(1, Math.round(original.height * scale)),
      });
      resized = await context.renderAsync();
    }
    const { uri } = await (resized ?? original).saveAsync({
      format: SAVE_FORMATS[format],
      compress: quality,
    });
    return uri;
  } finally {
    // Each of these holds a decoded bitmap in native memory.
    resized?.release();
    original?.release();
    context.release();
  }
}

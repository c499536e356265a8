import { runCatching } from '@/lib/result';
import type { ImageEncodeOptions } from '@/types/media.types';
import type { Result } from '@/types/result.types';

import type { Services } from '../services.types';
import { createImageFromTemporaryFile } from './image.service';

export const PHOTO_ENCODING: ImageEncodeOptions = { format: 'jpg', maxEdgePx: 1600, quality: 0.8 };
export const STICKER_ENCODING: ImageEncodeOptions = { format: 'png', maxEdgePx: 1024, quality: 1 };

/** More than one encoded image needs. The encoder has no error code for a full disk, so it is checked first. */
const MIN_FREE_BYTES = 5_000_000;

export type PickedImageFailure = 'unreadable' | 'storageFull';

/** Re-encodes a picked file into an unreferenced image, resolves to its name, and deletes the picked file. */
export async function storePickedImage(
  services: Services,
  pickedUri: string,
  encoding: ImageEncodeOptions,
): Promise<Result<string, PickedImageFailure>> {
  try {
    if (services.files.getFreeBytes() < MIN_FREE_BYTES) return { ok: false, error: 'storageFull' };
    const encodedUri = await services.encodeImage(pickedUri, encoding).catch(() => null);
    if (encodedUri === null) return { ok: false, error: 'unreadable' };
    return { ok: true, value: await createImageFromTemporaryFile(services, encoding.format, encodedUri) };
  } catch {
    return { ok: false, error: 'storageFull' };
  } finally {
    services.files.deleteTemporaryFile(pickedUri);
  }
}

/**
 * Like `storePickedImage`, for an image that was picked while the system had killed the app. Resolves to null
 * when there is none. Then deletes the previous process's temporary files, which can hold GPS metadata.
 */
export async function storePendingImage(
  services: Services,
  encoding: ImageEncodeOptions,
): Promise<Result<string, PickedImageFailure> | null> {
  const pendingUri = await services.imagePicker.getPendingImageUri().catch(() => null);
  const result = pendingUri === null ? null : await storePickedImage(services, pendingUri, encoding);
  runCatching(() => services.files.clearTemporaryFiles());
  return result;
}

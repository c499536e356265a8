import type { ViewCaptureOptions } from '@/types/media.types';
import type { FileSystem } from '@/types/storage.types';

import type { Services } from '../services.types';
import { createExportFileName } from './exportFile.service';

export const CARD_CAPTURE_OPTIONS: ViewCaptureOptions = {
  format: 'png',
  widthPx: 1080,
  heightPx: 1350,
  quality: 1,
};

/** Resolves to the name of the export. The capture's temporary file is gone afterwards, also on failure. */
async function moveToExports(files: FileSystem, captureUri: string, nowMs: number): Promise<string> {
  const fileName = createExportFileName('card', CARD_CAPTURE_OPTIONS.format, nowMs);
  try {
    await files.exports.moveFrom(captureUri, fileName);
    return fileName;
  } finally {
    files.deleteTemporaryFile(captureUri);
  }
}

/** The file stays for the receiving app, and a later start deletes it. */
export async function shareCardImage(
  services: Services,
  captureUri: string,
  nowMs: number,
): Promise<'shared'> {
  const fileName = await moveToExports(services.files, captureUri, nowMs);
  await services.shareFile(services.files.exports.getUri(fileName), 'image/png');
  return 'shared';
}

/** The photo library makes its own copy, under the export's name. */
export async function saveCardImage(
  services: Services,
  captureUri: string,
  nowMs: number,
): Promise<'saved' | 'denied'> {
  const fileName = await moveToExports(services.files, captureUri, nowMs);
  try {
    return await services.saveToPhotos(services.files.exports.getUri(fileName));
  } finally {
    services.files.exports.deleteFile(fileName);
  }
}

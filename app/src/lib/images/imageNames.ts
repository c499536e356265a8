import type { Preset } from '@/schemas/preset.schema';
import type { RecordPhoto } from '@/schemas/record.schema';
import type { ImageFormat } from '@/types/media.types';

/** The prefix of every image that was created for a store generation. */
export function getImageNamePrefix(generation: number): string {
  return `image-${generation}-`;
}

export function createImageName(generation: number, id: string, format: ImageFormat): string {
  return `${getImageNamePrefix(generation)}${id}.${format}`;
}

export function listRecordImages(record: RecordPhoto): string[] {
  return [record.photoUri, record.decoratedPhotoUri].filter((fileName) => fileName !== null);
}

export function listPresetImages(
  preset: Pick<Preset, 'stickerOriginalUri' | 'stickerExtractedUri'>,
): string[] {
  return [preset.stickerOriginalUri, preset.stickerExtractedUri].filter((fileName) => fileName !== null);
}

import type { RecordPhoto } from '@/schemas/record.schema';

/** Sets every photo field, so spreading the result over a draft drops its decoration. */
export function createUndecoratedPhoto(photoUri: string | null): RecordPhoto {
  return { photoUri, decoratedPhotoUri: null, stickerPlacements: undefined };
}

/** Returns the file name of the decorated photo, else of the original, or null without a photo. */
export function getDisplayedPhotoName({ photoUri, decoratedPhotoUri }: RecordPhoto): string | null {
  return decoratedPhotoUri ?? photoUri;
}

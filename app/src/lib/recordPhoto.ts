import type { RecordPhoto } from '@/schemas/record.schema';

/** Sets every photo field, so spreading the result over a draft drops its decoration. */
export function createUndecoratedPhoto(photoUri: string | null): RecordPhoto {
  return { photoUri, decoratedPhotoUri: null, stickerPlacements: undefined };
}

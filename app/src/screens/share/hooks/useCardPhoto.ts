import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { useServices } from '@/contexts/useServices';
import type { Size } from '@/lib/photoCrop';
import type { RecordPhoto } from '@/schemas/record.schema';

import type { CardPhoto } from '../card.types';

interface CardPhotoState {
  /** Null without a photo, while it loads, and when it is unreadable. */
  photo: CardPhoto | null;
  isLoading: boolean;
  isUnreadable: boolean;
}

async function readImageSize(uri: string): Promise<Size> {
  const image = await Image.loadAsync(uri);
  const { width, height } = image;
  image.release();
  return { width, height };
}

/** The decorated photo, else the plain one. The layout depends on its size, so that is read first. */
export function useCardPhoto(record: RecordPhoto): CardPhotoState {
  const { files } = useServices();
  const fileName = record.decoratedPhotoUri ?? record.photoUri;
  const stickerPlacements = record.decoratedPhotoUri === null ? [] : (record.stickerPlacements ?? null);
  const { data, isLoading, isError } = useQuery({
    queryKey: ['cardPhoto', fileName],
    queryFn:
      fileName === null
        ? skipToken
        : async () => ({ fileName, ...(await readImageSize(files.documents.getUri(fileName))) }),
    gcTime: 0,
  });
  return {
    photo: data === undefined ? null : { ...data, stickerPlacements },
    isLoading,
    isUnreadable: isError,
  };
}

import { useImageSize } from '@/hooks/useImageSize';
import { getDisplayedPhotoName } from '@/lib/records/recordPhoto';
import type { RecordPhoto } from '@/schemas/record.schema';

import type { CardPhoto } from '../card.types';

interface CardPhotoState {
  /** Null without a photo, while it loads, and when it is unreadable. */
  photo: CardPhoto | null;
  isLoading: boolean;
  isUnreadable: boolean;
}

/** The decorated photo, else the plain one. The layout depends on its size, so that is read first. */
export function useCardPhoto(record: RecordPhoto): CardPhotoState {
  const fileName = getDisplayedPhotoName(record);
  const stickerPlacements = record.decoratedPhotoUri === null ? [] : (record.stickerPlacements ?? null);
  const { data: size, isLoading, isError } = useImageSize(fileName);
  const photo = fileName === null || size === undefined ? null : { ...size, fileName, stickerPlacements };
  return { photo, isLoading, isUnreadable: isError };
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cropPhoto, fitInside, type Size } from '@/lib/photoCrop';

import type { CardPhoto } from '../card.types';
import { CardImage } from './CardImage';

interface CroppedPhotoProps {
  photo: CardPhoto;
  bounds: Size;
  borderRadius?: number;
}

/** Fills `bounds` where the photo and its stickers allow that, and otherwise fits inside them. */
export function CroppedPhoto({ photo, bounds, borderRadius }: CroppedPhotoProps): ReactNode {
  const crop = cropPhoto(photo, bounds);
  const size = fitInside(crop, bounds);
  const scale = size.width / crop.width;

  return (
    <View className="overflow-hidden" style={{ ...size, borderRadius }}>
      <CardImage
        source={photo.fileName}
        style={{
          position: 'absolute',
          left: -crop.x * scale,
          top: -crop.y * scale,
          width: photo.width * scale,
          height: photo.height * scale,
        }}
      />
    </View>
  );
}

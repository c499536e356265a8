import type { ReactNode } from 'react';
import { View } from 'react-native';

import { fitInside } from '@/lib/layout/geometry';
import { cropPhoto } from '@/lib/layout/photoCrop';
import type { Size } from '@/types/geometry.types';

import type { CardPhoto } from '../card.types';
import { CardImage } from './CardImage';

interface CroppedPhotoProps {
  photo: CardPhoto;
  bounds: Size;
  borderRadius?: number;
  /** For a tilted photo. Phones clip it without antialiasing, so a line in this color covers its edge. */
  paperColor?: string;
}

/** Fills `bounds` where the photo and its stickers allow that, and otherwise fits inside them. */
export function CroppedPhoto({ photo, bounds, borderRadius, paperColor }: CroppedPhotoProps): ReactNode {
  const crop = cropPhoto(photo, bounds);
  const size = fitInside(crop, bounds);
  const scale = size.width / crop.width;

  return (
    <View>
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
      {paperColor !== undefined && (
        <View className="absolute -inset-0.5 rounded-sm border-3" style={{ borderColor: paperColor }} />
      )}
    </View>
  );
}

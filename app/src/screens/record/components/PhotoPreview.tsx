import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocalImage } from '@/components/LocalImage';
import { Notice } from '@/components/Notice';
import { useImageSize } from '@/hooks/useImageSize';

const MAX_HEIGHT = 456;
const LOADING_ASPECT_RATIO = 4 / 3;

/** The whole photo. Cropping it would hide the stickers near its edges. */
export function PhotoPreview({ fileName, label }: { fileName: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const { data: size, isError } = useImageSize(fileName);
  if (isError) return <Notice message={t('photo.missing')} />;

  const aspectRatio = size ? size.width / size.height : LOADING_ASPECT_RATIO;
  return (
    // Yoga applies `aspectRatio` before `maxWidth`, so the two cannot share a view.
    <View className="w-full self-center" style={{ maxWidth: MAX_HEIGHT * aspectRatio }}>
      <View
        accessible
        role="img"
        aria-label={label}
        className="overflow-hidden rounded-2xl"
        style={{ aspectRatio }}
      >
        {size && <LocalImage source={fileName} recyclingKey={fileName} style={{ flex: 1 }} />}
      </View>
    </View>
  );
}

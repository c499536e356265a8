import type { ImageStyle } from 'expo-image';
import { type ReactNode, useState } from 'react';

import { GENERIC_CUP_ASSET } from '@/assets/stickers';
import { LocalImage } from '@/components/LocalImage';

import { usePendingLoad } from '../hooks/usePendingLoad';

interface CardImageProps {
  /** Must not change while the image is mounted. */
  source: string | number;
  style: ImageStyle;
}

/** An image that the capture waits for. The generic cup replaces a file that cannot be read. */
export function CardImage({ source, style }: CardImageProps): ReactNode {
  const [isDisplayed, setIsDisplayed] = useState(false);
  const [isUnreadable, setIsUnreadable] = useState(false);
  usePendingLoad(!isDisplayed);

  return (
    <LocalImage
      source={isUnreadable ? GENERIC_CUP_ASSET : source}
      contentFit="contain"
      // The capture can have more pixels than the view has on a low-density screen.
      allowDownscaling={false}
      onDisplay={() => setIsDisplayed(true)}
      onError={() => setIsUnreadable(true)}
      style={style}
    />
  );
}

interface CardStickerProps {
  source: string | number;
  size: number;
  rotationDegrees: number;
}

export function CardSticker({ source, size, rotationDegrees }: CardStickerProps): ReactNode {
  const style = { width: size, height: size, transform: [{ rotate: `${rotationDegrees}deg` }] };
  return <CardImage key={source} source={source} style={style} />;
}

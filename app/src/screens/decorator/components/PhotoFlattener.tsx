import { type ReactNode, useRef } from 'react';
import { type ImageStyle, useWindowDimensions, View } from 'react-native';

import { CaptureFrame } from '@/components/CaptureFrame';
import { LocalImage } from '@/components/LocalImage';
import { useServices } from '@/contexts/useServices';
import { useIsMounted } from '@/hooks/useIsMounted';
import { getStickerSquare } from '@/lib/decorator/stickerPlacement';
import type { RecordPhoto, StickerPlacement } from '@/schemas/record.schema';
import { createImageFromTemporaryFile, discardImages } from '@/services/images/image.service';
import { PHOTO_ENCODING } from '@/services/images/pickedImage.service';
import type { Size } from '@/types/geometry.types';
import type { Result } from '@/types/result.types';

import type { StickerCatalog } from '../hooks/useStickerCatalog';

export type FlattenResult = Result<RecordPhoto, 'imageFailed' | 'flattenFailed'>;

interface PhotoFlattenerProps {
  photoUri: string;
  /** In pixels. */
  photoSize: Size;
  placements: StickerPlacement[];
  catalog: StickerCatalog;
  onFinish: (result: FlattenResult) => void;
}

/** Lays the sticker out at its final size, because expo-image decodes an image at the size of its view. */
function getStickerStyle(placement: StickerPlacement, { width, height }: Size): ImageStyle {
  const { center, edge } = getStickerSquare(placement, { x: 0, y: 0, width, height });
  return {
    position: 'absolute',
    left: `${(100 * (center.x - edge / 2)) / width}%`,
    top: `${(100 * (center.y - edge / 2)) / height}%`,
    width: `${(100 * edge) / width}%`,
    height: `${(100 * edge) / height}%`,
    transform: [{ rotate: `${placement.rotation}rad` }],
  };
}

/**
 * Draws the decorated photo at the photo's own pixel size, without selection controls, and captures it once
 * every image is displayed. The parent covers it with the editor.
 */
export function PhotoFlattener({
  photoUri,
  photoSize,
  placements,
  catalog,
  onFinish,
}: PhotoFlattenerProps): ReactNode {
  const services = useServices();
  const isMounted = useIsMounted();
  const { width: windowWidth } = useWindowDimensions();
  const viewRef = useRef<View>(null);
  const displayedIndexesRef = useRef(new Set<number>());

  const layers = [
    { source: photoUri, style: { flex: 1 } },
    ...placements.flatMap((placement) => {
      const sticker = catalog.findSticker(placement.stickerId);
      return sticker ? [{ source: sticker.source, style: getStickerStyle(placement, photoSize) }] : [];
    }),
  ];

  async function capturePhoto(view: View): Promise<void> {
    const { format, quality } = PHOTO_ENCODING;
    const decoratedPhotoUri = await services
      .captureView(view, { format, quality, widthPx: photoSize.width, heightPx: photoSize.height })
      .then((capturedUri) => createImageFromTemporaryFile(services, format, capturedUri))
      .catch(() => null);

    if (!isMounted()) discardImages(services, decoratedPhotoUri === null ? [] : [decoratedPhotoUri]);
    else if (decoratedPhotoUri === null) onFinish({ ok: false, error: 'flattenFailed' });
    else onFinish({ ok: true, value: { photoUri, decoratedPhotoUri, stickerPlacements: placements } });
  }

  function handleDisplay(layerIndex: number): void {
    const displayedIndexes = displayedIndexesRef.current;
    if (displayedIndexes.has(layerIndex)) return;
    displayedIndexes.add(layerIndex);
    if (displayedIndexes.size === layers.length && viewRef.current) void capturePhoto(viewRef.current);
  }

  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <CaptureFrame
        ref={viewRef}
        widthPx={photoSize.width}
        heightPx={photoSize.height}
        displayWidth={windowWidth}
      >
        {layers.map(({ source, style }, layerIndex) => (
          <LocalImage
            key={layerIndex}
            source={source}
            contentFit="contain"
            loading="eager"
            style={style}
            onDisplay={() => handleDisplay(layerIndex)}
            onError={() => onFinish({ ok: false, error: 'imageFailed' })}
          />
        ))}
      </CaptureFrame>
    </View>
  );
}

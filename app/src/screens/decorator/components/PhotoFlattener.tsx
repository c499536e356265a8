import { type ReactNode, useRef } from 'react';
import { type ImageStyle, PixelRatio, View } from 'react-native';

import { LocalImage } from '@/components/LocalImage';
import { useServices } from '@/contexts/useServices';
import { useIsMounted } from '@/hooks/useIsMounted';
import { getStickerSquare } from '@/lib/stickerPlacement';
import type { RecordPhoto, StickerPlacement } from '@/schemas/record.schema';
import { createImageFromTemporaryFile, discardImages } from '@/services/image.service';
import { PHOTO_ENCODING } from '@/services/pickedImage.service';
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

function getStickerStyle(placement: StickerPlacement, viewSize: Size): ImageStyle {
  const { center, edge } = getStickerSquare(placement, { x: 0, y: 0, ...viewSize });
  return {
    position: 'absolute',
    left: center.x - edge / 2,
    top: center.y - edge / 2,
    width: edge,
    height: edge,
    transform: [{ rotate: `${placement.rotation}rad` }],
  };
}

/**
 * Draws the decorated photo with one screen pixel per photo pixel, and captures it once every image is
 * displayed. A capture of the smaller on-screen canvas would be scaled up and blurred. The parent covers it.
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
  const viewRef = useRef<View>(null);
  const displayedIndexesRef = useRef(new Set<number>());

  const viewSize = { width: photoSize.width / PixelRatio.get(), height: photoSize.height / PixelRatio.get() };
  const layers = [
    { source: photoUri, style: viewSize },
    ...placements.flatMap((placement) => {
      const sticker = catalog.findSticker(placement.stickerId);
      return sticker ? [{ source: sticker.source, style: getStickerStyle(placement, viewSize) }] : [];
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
      <View ref={viewRef} collapsable={false} className="absolute overflow-hidden" style={viewSize}>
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
      </View>
    </View>
  );
}

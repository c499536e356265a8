import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { LocalImage } from '@/components/LocalImage';
import type { CanvasLayout } from '@/lib/decorator/stickerCanvas';

import type { Decorator } from '../hooks/useDecorator';
import type { StickerCatalog } from '../hooks/useStickerCatalog';
import { useStickerGestures } from '../hooks/useStickerGestures';
import { CanvasSticker } from './CanvasSticker';
import { SelectionFrame } from './SelectionFrame';

interface StickerCanvasProps {
  photoUri: string;
  canvas: CanvasLayout;
  catalog: StickerCatalog;
  decorator: Decorator;
}

export function StickerCanvas({ photoUri, canvas, catalog, decorator }: StickerCanvasProps): ReactNode {
  const { t } = useTranslation();
  const { gesture, liveSticker } = useStickerGestures(decorator, canvas);
  const { stickers, selectedSticker, dispatch } = decorator;
  const { x, y, width, height } = canvas.photoRect;
  // `zIndex` does the stacking, so the elements keep their order when a sticker comes to the front.
  const stickersByAge = [...stickers].sort((first, second) => first.key - second.key);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <View className="absolute overflow-hidden rounded-2xl" style={{ left: x, top: y, width, height }}>
            <LocalImage source={photoUri} style={{ flex: 1 }} />
            <View accessible role="img" aria-label={t('photo.preview')} className="absolute inset-0" />
            {stickersByAge.map((sticker) => {
              const catalogSticker = catalog.findSticker(sticker.stickerId);
              const isSelected = sticker === selectedSticker;
              return (
                catalogSticker && (
                  <CanvasSticker
                    key={sticker.key}
                    name={catalogSticker.name}
                    source={catalogSticker.source}
                    sticker={sticker}
                    liveSticker={liveSticker}
                    photoSize={canvas.photoRect}
                    zIndex={isSelected ? stickers.length : stickers.indexOf(sticker)}
                    isSelected={isSelected}
                    dispatch={dispatch}
                  />
                )
              );
            })}
          </View>
        </View>
      </GestureDetector>
      {selectedSticker && (
        <SelectionFrame
          sticker={selectedSticker}
          liveSticker={liveSticker}
          canvas={canvas}
          onRemove={() => dispatch({ type: 'remove', key: selectedSticker.key })}
        />
      )}
    </>
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeaderButton } from '@/components/HeaderButton';
import { useImageSize } from '@/hooks/useImageSize';
import { MainLayout } from '@/layouts/Main.layout';
import { createCanvasLayout } from '@/lib/decorator/stickerCanvas';
import type { Size } from '@/types/geometry.types';
import type { StackScreenProps } from '@/types/navigation.types';

import { DismissibleNotice } from './components/DismissibleNotice';
import { PhotoFlattener } from './components/PhotoFlattener';
import { StickerCanvas } from './components/StickerCanvas';
import { StickerToolbar } from './components/StickerToolbar';
import { StickerTray } from './components/StickerTray';
import { useDecorator } from './hooks/useDecorator';
import { useStickerCatalog } from './hooks/useStickerCatalog';

export function DecoratorScreen({ route }: StackScreenProps<'Decorator'>): ReactNode {
  const { t } = useTranslation();
  const { photoUri } = route.params;
  const { data: photoSize, isError: isPhotoMissing } = useImageSize(photoUri);
  const catalog = useStickerCatalog();
  const decorator = useDecorator(route.params, photoSize, catalog);
  const [canvasSize, setCanvasSize] = useState<Size | null>(null);
  const { flattenedPlacements, droppedCount } = decorator;
  const isLocked = photoSize === undefined || flattenedPlacements !== null;

  return (
    <MainLayout
      kind="editor"
      title={t('decorator.title')}
      headerAction={
        <HeaderButton label={t('common.done')} isDisabled={isLocked} onPress={decorator.finishEditing} />
      }
      isScrollable={false}
    >
      {photoSize && flattenedPlacements && (
        <PhotoFlattener
          photoUri={photoUri}
          photoSize={photoSize}
          placements={flattenedPlacements}
          catalog={catalog}
          onFinish={decorator.finishFlattening}
        />
      )}
      <View className="flex-1 bg-background" style={{ pointerEvents: isLocked ? 'none' : 'auto' }}>
        <View
          testID="sticker-canvas"
          className="flex-1 overflow-hidden"
          onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}
        >
          {photoSize && canvasSize && (
            <StickerCanvas
              photoUri={photoUri}
              canvas={createCanvasLayout(canvasSize, photoSize)}
              catalog={catalog}
              decorator={decorator}
            />
          )}
        </View>
        <StickerToolbar decorator={decorator} />
        <StickerTray catalog={catalog} onSelect={decorator.addSticker} />
      </View>
      {droppedCount > 0 && <DismissibleNotice message={t('decorator.dropped', { count: droppedCount })} />}
      {isPhotoMissing && <DismissibleNotice message={t('photo.missing')} />}
    </MainLayout>
  );
}

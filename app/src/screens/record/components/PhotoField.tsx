import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sticker from 'lucide-react-native/icons/sticker';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { FieldFrame } from '@/components/form/FieldFrame';
import { ImageSourceTiles } from '@/components/ImageSourceTiles';
import { useEffectiveWidth } from '@/hooks/useEffectiveWidth';
import type { RecordPhoto } from '@/schemas/record.schema';

import type { PhotoEditor } from '../hooks/useRecordPhoto';
import { PhotoPreview } from './PhotoPreview';

interface PhotoFieldProps {
  photo: RecordPhoto;
  editor: PhotoEditor;
  /** Called when Replace has added the source tiles below the photo, where they may be off screen. */
  onExpand: () => void;
}

export function PhotoField({ photo, editor, onExpand }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useEffectiveWidth() < 375;
  // A name instead of a flag, so that the tiles close when `photoUri` changes.
  const [photoUriToReplace, setPhotoUriToReplace] = useState<string | null>(null);
  const { photoUri, decoratedPhotoUri } = photo;
  const sourceTiles = <ImageSourceTiles picker={editor.picker} onPick={editor.pickPhoto} />;
  if (photoUri === null) return <FieldFrame label={t('photo.label')}>{sourceTiles}</FieldFrame>;

  const isReplacing = photoUri === photoUriToReplace;
  const isPicking = editor.picker.activeSource !== null;
  return (
    <FieldFrame label={t('photo.label')}>
      <Surface className="gap-2 p-2">
        <PhotoPreview
          fileName={decoratedPhotoUri ?? photoUri}
          label={decoratedPhotoUri === null ? t('photo.preview') : t('photo.decoratedPreview')}
        />
        <View className="flex-row flex-wrap items-center gap-2">
          <Button
            icon={Sticker}
            label={t('photo.decorate')}
            isDisabled={isPicking}
            onPress={editor.openDecorator}
            className="max-w-full grow px-3"
          />
          {/* Without a basis, Yoga gives a row with a growing child the full width, so it would always wrap. */}
          <View className={cn('grow flex-row items-center gap-2', isNarrow ? 'w-full' : 'basis-3/5')}>
            <Button
              variant="tertiary"
              icon={isReplacing ? X : RefreshCw}
              label={isReplacing ? t('common.cancel') : t('photo.replace')}
              isDisabled={isPicking}
              onPress={() => setPhotoUriToReplace(isReplacing ? null : photoUri)}
              className="shrink grow px-3"
            />
            <IconButton
              variant="danger-soft"
              icon={Trash}
              label={t('photo.remove')}
              isDisabled={isPicking}
              onPress={editor.removePhoto}
              className="size-12"
            />
          </View>
        </View>
      </Surface>
      {isReplacing && (
        <View className="pt-0.5" onLayout={onExpand}>
          {sourceTiles}
        </View>
      )}
    </FieldFrame>
  );
}

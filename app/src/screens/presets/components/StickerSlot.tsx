import ImageUp from 'lucide-react-native/icons/image-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/form/FieldFrame';
import { listPresetImages } from '@/lib/images/imageNames';
import type { Preset } from '@/schemas/preset.schema';

import type { StickerEditor } from '../hooks/useStickerEditor';
import type { StickerUpload } from '../hooks/useStickerUpload';
import { DefaultStickerCard } from './DefaultStickerCard';
import { StickerVariants } from './StickerVariants';
import { UploadPanel } from './UploadPanel';

interface StickerSlotProps {
  preset: Preset;
  editor: StickerEditor;
  upload: StickerUpload;
}

export function StickerSlot({ preset, editor, upload }: StickerSlotProps): ReactNode {
  const { t } = useTranslation();
  const editedPreset = { ...preset, ...editor.changes };
  const hasUpload = listPresetImages(editedPreset).length > 0;

  const actions = !upload.isPanelOpen && (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="tertiary"
        icon={ImageUp}
        label={hasUpload ? t('presets.sticker.replace') : t('presets.sticker.upload')}
        onPress={upload.openPanel}
        className="max-w-full grow"
      />
      {hasUpload && (
        <Button
          variant="tertiary"
          icon={preset.builtIn ? RotateCcw : X}
          label={preset.builtIn ? t('presets.sticker.reset') : t('presets.sticker.remove')}
          onPress={editor.resetSticker}
          className="max-w-full grow"
        />
      )}
    </View>
  );

  return (
    <FieldFrame label={t('presets.sticker.title')}>
      <View className="gap-2">
        {hasUpload ? (
          <>
            <StickerVariants sticker={editedPreset} editor={editor} />
            {actions}
          </>
        ) : (
          <DefaultStickerCard preset={editedPreset}>{actions}</DefaultStickerCard>
        )}
        {upload.isPanelOpen && <UploadPanel upload={upload} />}
      </View>
    </FieldFrame>
  );
}

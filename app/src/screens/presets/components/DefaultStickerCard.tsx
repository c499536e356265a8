import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PresetSticker } from '@/components/PresetSticker';
import { Text } from '@/components/Text';
import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';
import type { Preset } from '@/schemas/preset.schema';

interface DefaultStickerCardProps {
  preset: Preset;
  /** The Upload button. */
  children: ReactNode;
}

export function DefaultStickerCard({ preset, children }: DefaultStickerCardProps): ReactNode {
  const { t } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  return (
    <Surface className={cn('gap-3 p-3', !isSingleColumn && 'flex-row')}>
      <View className="items-center justify-center rounded-2xl bg-surface-secondary p-2">
        <PresetSticker preset={preset} size={100} />
      </View>
      <View className={cn('justify-center gap-3', !isSingleColumn && 'flex-1')}>
        <Text variant="detail" tone="muted" className="px-1">
          {t('presets.sticker.description')}
        </Text>
        {children}
      </View>
    </Surface>
  );
}

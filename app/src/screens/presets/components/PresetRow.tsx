import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DetailLine } from '@/components/DetailLine';
import { PresetSticker } from '@/components/PresetSticker';
import { Text } from '@/components/Text';
import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';
import { useFormatter } from '@/hooks/useFormatter';
import type { Preset } from '@/schemas/preset.schema';

interface PresetRowProps {
  preset: Preset;
  name: string;
  /** The controls at the row's end. */
  children: ReactNode;
}

/** An outlined row. A tap opens the preset's editor. */
export function PresetRow({ preset, name, children }: PresetRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCaffeine, formatMoney, formatSize } = useFormatter();
  const isSingleColumn = useIsSingleColumn();

  const { priceMinor, currency, isHidden } = preset;
  const amounts = [formatSize(preset.defaultSizeMl), formatCaffeine(preset.caffeineMg)];
  if (priceMinor !== null && currency !== undefined)
    amounts.push(formatMoney({ amountMinor: priceMinor, currency }));
  const details = isHidden ? [t('presets.hidden')] : amounts;

  return (
    <View
      className={cn(
        'mb-2 overflow-hidden rounded-3xl border border-border bg-background',
        !isSingleColumn && 'flex-row',
      )}
    >
      <Pressable
        role="button"
        aria-label={[name, ...details].join(', ')}
        onPress={() => navigation.navigate('PresetEditor', { presetId: preset.id })}
        className={cn(
          'flex-row items-center gap-3 pt-2.5 pl-3 active:opacity-60',
          isSingleColumn ? 'pr-3' : 'flex-1 pb-2.5',
        )}
      >
        <View className={isHidden ? 'opacity-40' : undefined}>
          <PresetSticker preset={preset} size={isSingleColumn ? 32 : 48} />
        </View>
        <View className="flex-1">
          <Text variant="strong" tone={isHidden ? 'muted' : 'foreground'}>
            {name}
          </Text>
          <DetailLine>{details.join(' · ')}</DetailLine>
        </View>
      </Pressable>
      <View className="flex-row items-center justify-end p-1">{children}</View>
    </View>
  );
}

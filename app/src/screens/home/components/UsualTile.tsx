import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '@/components/ActionTile';
import { Icon } from '@/components/Icon';
import { PresetSticker } from '@/components/PresetSticker';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLogCup } from '@/hooks/useLogCup';
import { usePreset } from '@/hooks/usePresets';
import type { DrinkValues } from '@/schemas/record.schema';

interface UsualTileProps {
  drink: DrinkValues;
  /** A full-width tile has its sticker beside the text instead of above it. */
  isFullWidth: boolean;
}

/** A tap logs the drink. A long press opens the form with it. */
export function UsualTile({ drink, isFullWidth }: UsualTileProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatSize } = useFormatter();
  const preset = usePreset(drink.presetId);
  const logCup = useLogCup();

  const details = [formatSize(drink.cupSizeMl)];
  if (drink.priceMinor > 0) {
    details.push(formatMoney({ amountMinor: drink.priceMinor, currency: drink.currency }));
  }
  const textClasses = isFullWidth ? undefined : 'text-center leading-tight';

  function openForm(): void {
    navigation.navigate('Record', { mode: 'create', drink });
  }

  return (
    <ActionTile
      aria-label={[t('home.usuals.log', { name: drink.drinkName }), ...details].join(', ')}
      accessibilityActions={[{ name: 'openForm', label: t('home.usuals.adjust') }]}
      onAccessibilityAction={openForm}
      onPress={() => logCup(drink)}
      onLongPress={openForm}
      className={isFullWidth ? 'flex-none flex-row gap-5' : 'justify-start gap-0.5 px-1 py-1.5'}
    >
      <View>
        <PresetSticker preset={preset} size={isFullWidth ? 52 : 34} />
        <View className="absolute -right-2.5 bottom-0.5 rounded-full bg-accent p-0.5">
          <Icon icon={Plus} color="accent-foreground" size={isFullWidth ? 18 : 12} strokeWidth={3} />
        </View>
      </View>
      <View className={isFullWidth ? 'flex-1' : 'self-stretch'}>
        <Text variant="label" numberOfLines={isFullWidth ? undefined : 2} className={textClasses}>
          {drink.drinkName}
        </Text>
        <Text variant="footnote" tone="muted" className={textClasses}>
          {details.join(' · ')}
        </Text>
      </View>
    </ActionTile>
  );
}

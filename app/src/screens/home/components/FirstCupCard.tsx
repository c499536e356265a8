import { useNavigation } from '@react-navigation/native';
import { Surface } from 'heroui-native/surface';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DRINK_STICKER_ASSETS } from '@/assets/stickers';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LocalImage } from '@/components/LocalImage';
import { Text } from '@/components/Text';
import { useEffectiveWidth } from '@/hooks/useEffectiveWidth';

/** Home's empty state. It is a single row where that fits, so that the whole month stays on screen. */
export function FirstCupCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useEffectiveWidth() < 340;
  const addButton = (
    <Button
      label={t('home.empty.action')}
      onPress={() => navigation.navigate('Record', { mode: 'create' })}
    />
  );

  if (isNarrow) {
    return (
      <Surface className="p-0">
        <EmptyState title={t('home.empty.title')} description={t('home.empty.description')}>
          {addButton}
        </EmptyState>
      </Surface>
    );
  }
  return (
    <Surface className="flex-row items-center gap-3 py-3 pl-3">
      <LocalImage source={DRINK_STICKER_ASSETS.cappuccino} style={{ width: 56, height: 56 }} />
      <View className="flex-1">
        <Text variant="strong">{t('home.empty.title')}</Text>
        <Text variant="detail" tone="muted">
          {t('home.empty.description')}
        </Text>
      </View>
      {addButton}
    </Surface>
  );
}

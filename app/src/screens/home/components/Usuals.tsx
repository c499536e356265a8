import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';
import { useUsuals } from '@/hooks/useUsuals';

import { UsualTile } from './UsualTile';

export function Usuals(): ReactNode {
  const { t } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const drinks = useUsuals();

  return (
    <View
      role="group"
      aria-label={t('home.usuals.title')}
      className={isSingleColumn ? 'gap-2' : 'flex-row gap-2'}
    >
      {drinks.map((drink, index) => (
        <UsualTile key={index} drink={drink} isFullWidth={isSingleColumn} />
      ))}
    </View>
  );
}

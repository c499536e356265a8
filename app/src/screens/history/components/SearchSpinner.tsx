import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

export function SearchSpinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('history.searching')}
      color={useThemeColor('accent')}
    />
  );
}

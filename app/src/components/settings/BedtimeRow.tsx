import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/contexts/useSettings';
import { useFormatter } from '@/hooks/useFormatter';

import { SettingsRow } from './SettingsRow';

/** The row that opens the bedtime settings. */
export function BedtimeRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const { bedtime, isBedtimeEstimateEnabled } = useSettings();
  return (
    <SettingsRow
      icon={Moon}
      title={t('caffeine.bedtime')}
      value={isBedtimeEstimateEnabled ? formatTime(bedtime) : t('common.off')}
      onPress={() => navigation.navigate('Bedtime')}
    />
  );
}

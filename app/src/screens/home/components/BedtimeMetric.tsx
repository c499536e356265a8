import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricButton } from '@/components/Metric';
import { useNowMs } from '@/contexts/useSystem';
import { useBedtimeModel } from '@/hooks/useBedtimeModel';
import { useFormatLevel } from '@/hooks/useFormatLevel';
import { getBedtimeLevelMg } from '@/lib/caffeine/bedtime';

export function BedtimeMetric({ isIconHidden }: { isIconHidden: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatLevel = useFormatLevel();
  const model = useBedtimeModel(useNowMs());

  return (
    <MetricButton
      icon={Moon}
      isIconHidden={isIconHidden}
      label={t('caffeine.atBedtime')}
      values={[formatLevel(getBedtimeLevelMg(model))]}
      onPress={() => navigation.navigate('Caffeine')}
    />
  );
}

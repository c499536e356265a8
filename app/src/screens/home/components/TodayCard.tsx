import { Surface } from 'heroui-native/surface';
import Coffee from 'lucide-react-native/icons/coffee';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Metric } from '@/components/Metric';
import { useSettings } from '@/contexts/useSettings';
import { useToday } from '@/contexts/useSystem';
import { useDayRecords } from '@/hooks/useDays';
import { useEffectiveWidth, useIsSingleColumn } from '@/hooks/useEffectiveWidth';
import { useFormatter } from '@/hooks/useFormatter';
import { sumRecords } from '@/lib/records/totals';

import { BedtimeMetric } from './BedtimeMetric';
import { CaffeineRing } from './CaffeineRing';

export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatSpend } = useFormatter();
  const { isBedtimeEstimateEnabled } = useSettings();
  const isSingleColumn = useIsSingleColumn();
  const isIconHidden = useEffectiveWidth() < 375;
  const totals = sumRecords(useDayRecords(useToday()));

  return (
    <Surface
      className={isSingleColumn ? 'items-center gap-3' : 'flex-row items-center justify-evenly gap-3 p-3'}
    >
      <CaffeineRing caffeineMg={totals.caffeineMg} />
      <View className={isSingleColumn ? 'w-full gap-3' : 'shrink gap-2'}>
        <Metric
          icon={Coffee}
          isIconHidden={isIconHidden}
          label={t('home.cupsToday')}
          values={[formatNumber(totals.cupCount)]}
        />
        <Metric
          icon={Wallet}
          isIconHidden={isIconHidden}
          label={t('common.spent')}
          values={formatSpend(totals.spend)}
        />
        {isBedtimeEstimateEnabled && <BedtimeMetric isIconHidden={isIconHidden} />}
      </View>
    </Surface>
  );
}

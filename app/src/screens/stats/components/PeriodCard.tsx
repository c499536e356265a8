import { useNavigation } from '@react-navigation/native';
import { Surface } from 'heroui-native/surface';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DRINK_STICKER_ASSETS } from '@/assets/stickers';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { DenseText } from '@/components/Text';
import { useToday } from '@/contexts/useSystem';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';
import { capitalizeFirstLetter } from '@/lib/locale/formatter';
import type { LocalDate } from '@/types/time.types';

import { useChartMeasure } from '../hooks/useChartMeasure';
import type { PeriodData } from '../hooks/usePeriodData';
import { useStatsFormatter } from '../hooks/useStatsFormatter';
import type { StatsPeriod } from '../hooks/useStatsPeriod';
import { MeasurePicker } from './MeasurePicker';
import { PeriodChart } from './PeriodChart';

function EmptyPeriod({ anchorDate }: { anchorDate: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const date = anchorDate < today ? anchorDate : today;
  return (
    <EmptyState
      title={t('stats.empty.title')}
      description={t('stats.empty.description')}
      stickerAsset={DRINK_STICKER_ASSETS['pour-over']}
    >
      <Button
        label={t('stats.empty.action')}
        onPress={() => navigation.navigate('Record', { mode: 'create', date })}
      />
    </EmptyState>
  );
}

/** The period's name between its arrows, above the chart or the empty state. */
export function PeriodCard({ period, data }: { period: StatsPeriod; data: PeriodData }): ReactNode {
  const { t } = useTranslation();
  const { formatPeriod } = useStatsFormatter();
  const isSingleColumn = useIsSingleColumn();
  const chartMeasure = useChartMeasure(data.totals.spend);
  const title = capitalizeFirstLetter(formatPeriod(period.range));
  useAnnouncement(title, { isSilentOnMount: true });

  return (
    <Surface className="p-1.5">
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          variant="ghost"
          label={t('stats.previousPeriod')}
          onPress={() => period.shiftByPeriods(-1)}
        />
        <DenseText
          role="heading"
          aria-level={2}
          size={isSingleColumn ? 'sm' : 'base'}
          className="flex-1 text-center font-bold"
        >
          {title}
        </DenseText>
        <IconButton
          icon={ChevronRight}
          variant="ghost"
          label={t('stats.nextPeriod')}
          onPress={() => period.shiftByPeriods(1)}
        />
      </View>
      {data.records.length === 0 ? (
        <EmptyPeriod anchorDate={period.anchorDate} />
      ) : (
        <>
          <PeriodChart period={period} data={data} measure={chartMeasure.measure} />
          <MeasurePicker {...chartMeasure} />
        </>
      )}
    </Surface>
  );
}

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DetailLine } from '@/components/DetailLine';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Measure } from '@/lib/stats/measures';

import type { PeriodBar } from '../hooks/useChartSeries';
import { useStatsFormatter } from '../hooks/useStatsFormatter';

interface BarDetailsProps {
  bar: PeriodBar;
  measure: Measure;
  onPress: () => void;
}

/** The figures of the selected bar, as a button that opens its day or month. */
export function BarDetails({ bar, measure, onPress }: BarDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatCaffeine, formatMoney, formatSugar } = useFormatter();
  const { formatMeasure } = useStatsFormatter();
  const { range, totals } = bar;
  const isSingleDay = range.startDate === range.endDate;

  const sugarFigure = t('stats.chart.sugar', { amount: formatSugar(totals.sugarG) });
  const chartedFigure = measure.kind === 'sugar' ? sugarFigure : formatMeasure(bar.value, measure);
  const figures = [
    t('common.cupCount', { count: totals.cupCount }),
    formatCaffeine(totals.caffeineMg),
    sugarFigure,
    ...totals.spend.map(formatMoney),
  ];
  // A day's bar already shows one of its totals, whereas a month's bar shows an average.
  const totalsText = isSingleDay
    ? figures.filter((figure) => figure !== chartedFigure).join(' · ')
    : t('stats.chart.total', { figures: figures.join(' · ') });

  return (
    <Pressable
      role="button"
      aria-label={[t('stats.chart.open', { period: bar.title }), bar.valueText, totalsText].join(', ')}
      onPress={() => onPress()}
      className="mt-1 flex-row items-center gap-2 rounded-2xl bg-surface-secondary py-2.5 pr-2 pl-3 active:opacity-60"
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label" className="max-w-full">
            {bar.title}
          </Text>
          <Text variant="label" className="max-w-full">
            {bar.valueText}
          </Text>
        </View>
        <DetailLine variant="footnote">{totalsText}</DetailLine>
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Pressable>
  );
}

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';

import type { PeriodBar } from '../hooks/useChartSeries';

/** The figures of the selected bar, as a button that opens its day or month. */
export function BarDetails({ bar, onPress }: { bar: PeriodBar; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatCaffeine, formatSpend, formatSugar } = useFormatter();
  const figures = [
    t('common.cupCount', { count: bar.totals.cupCount }),
    formatCaffeine(bar.totals.caffeineMg),
    t('stats.chart.sugar', { amount: formatSugar(bar.totals.sugarG) }),
    ...formatSpend(bar.totals.spend),
  ];

  return (
    <Pressable
      role="button"
      aria-label={[t('stats.chart.open', { period: bar.title }), ...figures].join(', ')}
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
        <Text variant="footnote" tone="muted">
          {figures.join(' · ')}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Pressable>
  );
}

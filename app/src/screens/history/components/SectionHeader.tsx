import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { capitalizeFirstLetter } from '@/lib/locale/formatter';
import { type HistoryFilter, matchesFilter } from '@/lib/records/history';
import { sumRecords } from '@/lib/records/totals';
import type { LocalDate } from '@/types/time.types';

import { useVisibleDay } from '../hooks/useVisibleDay';

interface SectionHeaderProps {
  date: LocalDate;
  filter: HistoryFilter;
}

function DaySummary({ date, filter }: SectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatCaffeine } = useFormatter();
  const { cupCount, caffeineMg } = sumRecords(
    useVisibleDay(date).filter((record) => matchesFilter(record, filter)),
  );
  return (
    <Text variant="detail" tone="muted">
      {`${t('common.cupCount', { count: cupCount })} · ${formatCaffeine(caffeineMg)}`}
    </Text>
  );
}

export function SectionHeader({ date, filter }: SectionHeaderProps): ReactNode {
  const { formatDate, formatRelativeDay } = useFormatter();
  const isDay = filter.view === 'cups';
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-3 pt-3 pb-1">
      <Text role="heading" aria-level={2} variant="strong" className="shrink">
        {isDay ? formatRelativeDay(date) : capitalizeFirstLetter(formatDate(date, 'monthWithYear'))}
      </Text>
      {isDay && <DaySummary date={date} filter={filter} />}
    </View>
  );
}

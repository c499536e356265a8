import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DenseText } from '@/components/Text';
import { useSettings } from '@/contexts/useSettings';
import { useToday } from '@/contexts/useSystem';
import { useDays } from '@/hooks/useDays';
import { useFormatter } from '@/hooks/useFormatter';
import { getGoalStatus, type GoalStatus } from '@/lib/caffeine/goal';
import { memoizeByJson } from '@/lib/memoize';
import { sumRecords } from '@/lib/records/totals';
import { getWeekRange, listDates, listMonthWeeks } from '@/lib/time/dates';
import type { DateRange, LocalDate } from '@/types/time.types';

import { DayCell } from './DayCell';

export function MonthGrid({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatWeekdayInitials } = useFormatter();
  const { weekStartsOn, dailyCaffeineGoalMg } = useSettings();
  const today = useToday();
  const recordsByDate = new Map(useDays(range).map(({ date, records }) => [date, records]));
  const formatCupCount = useMemo(
    () => memoizeByJson((count: number) => t('common.cupCount', { count })),
    [t],
  );

  function openDay(date: LocalDate): void {
    navigation.navigate('Day', { date });
  }

  function getLabel(date: LocalDate, cupCount: number): string {
    return `${formatDate(date, 'long')}, ${formatCupCount(cupCount)}`;
  }

  function getHint(goalStatus: GoalStatus): string | undefined {
    return goalStatus === 'under' ? undefined : t(`home.ring.${goalStatus}`);
  }

  function renderCell(date: LocalDate | null, columnIndex: number): ReactNode {
    if (date === null) return <View key={columnIndex} className="flex-1" />;
    const { cupCount, caffeineMg } = sumRecords(recordsByDate.get(date) ?? []);
    const goalStatus = getGoalStatus(caffeineMg, dailyCaffeineGoalMg);
    return (
      <DayCell
        key={columnIndex}
        date={date}
        today={today}
        cupCount={cupCount}
        goalStatus={goalStatus}
        getLabel={getLabel}
        getHint={getHint}
        onPress={openDay}
      />
    );
  }

  return (
    <>
      <View aria-hidden className="flex-row pb-1">
        {listDates(getWeekRange(today, weekStartsOn)).map((date) => (
          <DenseText key={date} size="xs" tone="muted" className="flex-1 text-center font-semibold">
            {formatWeekdayInitials(date)}
          </DenseText>
        ))}
      </View>
      {listMonthWeeks(range.startDate, weekStartsOn).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map(renderCell)}
        </View>
      ))}
    </>
  );
}

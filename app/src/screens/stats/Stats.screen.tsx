import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/Button';
import { SegmentedControl } from '@/components/SegmentedControl';
import { UnreadableDataNotice } from '@/components/UnreadableDataNotice';
import { MainLayout } from '@/layouts/Main.layout';
import type { PeriodUnit } from '@/types/time.types';

import { BudgetSection } from './components/BudgetSection';
import { GoalDaysCard } from './components/GoalDaysCard';
import { PeriodCard } from './components/PeriodCard';
import { SummaryTiles } from './components/SummaryTiles';
import { TimeOfDayCard } from './components/TimeOfDayCard';
import { TopDrinksCard } from './components/TopDrinksCard';
import { usePeriodData } from './hooks/usePeriodData';
import { useStatsPeriod } from './hooks/useStatsPeriod';

const PERIOD_UNITS: PeriodUnit[] = ['week', 'month', 'year'];

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const period = useStatsPeriod();
  const data = usePeriodData(period.range);
  const currentPeriodButton = !period.isCurrent && (
    <IconButton
      icon={CalendarCheck}
      label={t(`stats.currentPeriod.${period.unit}`)}
      onPress={period.showCurrentPeriod}
    />
  );

  return (
    <MainLayout kind="tab" title={t('stats.title')} headerAction={currentPeriodButton}>
      <UnreadableDataNotice />
      <SegmentedControl
        options={PERIOD_UNITS.map((unit) => ({ value: unit, label: t(`stats.units.${unit}`) }))}
        value={period.unit}
        onChange={(unit) => period.showPeriod(unit, period.anchorDate)}
      />
      <PeriodCard period={period} data={data} />
      {data.records.length > 0 && <SummaryTiles unit={period.unit} data={data} />}
      <BudgetSection period={period} />
      {data.records.length > 0 && (
        <>
          <GoalDaysCard data={data} />
          <TopDrinksCard data={data} />
          <TimeOfDayCard records={data.records} />
        </>
      )}
    </MainLayout>
  );
}

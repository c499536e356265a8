import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionCard } from '@/components/SectionCard';
import { useSettings } from '@/contexts/useSettings';
import { useToday } from '@/contexts/useSystem';
import { useFormatter } from '@/hooks/useFormatter';
import { countDaysWithinGoal } from '@/lib/stats/periodSummary';

import type { PeriodData } from '../hooks/usePeriodData';
import { ProgressSummary } from './ProgressSummary';

export function GoalDaysCard({ data }: { data: PeriodData }): ReactNode {
  const { t } = useTranslation();
  const { formatCaffeine } = useFormatter();
  const goalMg = useSettings().dailyCaffeineGoalMg;
  const today = useToday();
  if (data.elapsedDayCount === 0) return null;
  const withinCount = countDaysWithinGoal(data.records, data.range, today, goalMg);

  return (
    <SectionCard title={t('stats.goalDays.title')}>
      <ProgressSummary
        value={t('stats.goalDays.value', { withinCount, count: data.elapsedDayCount })}
        fraction={withinCount / data.elapsedDayCount}
        footnotes={[t('stats.goalDays.footnote', { goal: formatCaffeine(goalMg) })]}
      />
    </SectionCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/Button';
import { SectionCard } from '@/components/SectionCard';
import { RowGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useSettings } from '@/contexts/useSettings';
import { useFormatter } from '@/hooks/useFormatter';
import type { Money } from '@/lib/amounts/money';
import { getBudgetStatus } from '@/lib/stats/budget';
import { getMonthRange } from '@/lib/time/dates';
import type { LocalDate } from '@/types/time.types';

import { usePeriodData } from '../hooks/usePeriodData';
import type { StatsPeriod } from '../hooks/useStatsPeriod';
import { ProgressSummary } from './ProgressSummary';

function BudgetProgress({ budget, date }: { budget: Money; date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const month = usePeriodData(getMonthRange(date));
  const { spentMinor, remainingMinor, projectedMinor, excludedSpend } = getBudgetStatus(budget, month);
  const isExceeded = remainingMinor < 0;
  const formatAmount = (amountMinor: number): string => formatMoney({ ...budget, amountMinor });

  const footnotes: string[] = [];
  if (projectedMinor !== null && spentMinor > 0) {
    const excessMinor = projectedMinor - budget.amountMinor;
    const amounts = { amount: formatAmount(projectedMinor), excess: formatAmount(excessMinor) };
    footnotes.push(t(excessMinor > 0 ? 'stats.budget.paceOver' : 'stats.budget.pace', amounts));
  }
  if (excludedSpend.length > 0) {
    footnotes.push(t('stats.budget.excluded', { amounts: excludedSpend.map(formatMoney).join(' · ') }));
  }

  return (
    <ProgressSummary
      value={t(isExceeded ? 'stats.budget.over' : 'stats.budget.left', {
        amount: formatAmount(Math.abs(remainingMinor)),
      })}
      detail={t('stats.budget.spent', { spent: formatAmount(spentMinor), budget: formatMoney(budget) })}
      fraction={spentMinor / budget.amountMinor}
      footnotes={footnotes}
      tone={isExceeded ? 'warning' : undefined}
    />
  );
}

/** The budget in the month of the period's anchor date, or a row that leads to setting one. */
export function BudgetSection({ period }: { period: StatsPeriod }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { monthlyBudget } = useSettings();
  const openBudgetSetting = (): void => navigation.navigate('Budget');

  if (period.unit === 'year' && !period.isCurrent) return null;
  if (monthlyBudget === null) {
    return (
      <RowGroup>
        <SettingsRow icon={PiggyBank} title={t('stats.budget.set')} onPress={openBudgetSetting} />
      </RowGroup>
    );
  }
  return (
    <SectionCard
      title={t('stats.budget.monthTitle', { month: formatDate(period.anchorDate, 'monthWithYear') })}
      trailing={
        <IconButton
          icon={ChevronRight}
          variant="ghost"
          label={t('stats.budget.edit')}
          onPress={openBudgetSetting}
          className="-mr-2.5"
        />
      }
    >
      <BudgetProgress budget={monthlyBudget} date={period.anchorDate} />
    </SectionCard>
  );
}

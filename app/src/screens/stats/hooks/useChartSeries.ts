import { useTranslation } from 'react-i18next';

import type { Bar } from '@/components/chart/Bars';
import { useSettings } from '@/contexts/useSettings';
import { useToday } from '@/contexts/useSystem';
import { useFormatter } from '@/hooks/useFormatter';
import { getGoalStatus } from '@/lib/caffeine/goal';
import { capitalizeFirstLetter } from '@/lib/locale/formatter';
import { getDailyAverage, getMeasureValue, type Measure } from '@/lib/stats/measures';
import { type PeriodSummary, summarizeSubperiods } from '@/lib/stats/periodSummary';
import { containsDate } from '@/lib/time/dates';
import type { LocalDate, PeriodUnit } from '@/types/time.types';

import type { PeriodData } from './usePeriodData';
import { useStatsFormatter } from './useStatsFormatter';

export interface PeriodBar extends Bar, PeriodSummary {
  /** The name of the day or month. */
  title: string;
  /** The value, followed by the goal's status when it is reached. */
  valueText: string;
  /** Null for a bar without a label on the axis. */
  axisText: string | null;
  isCurrent: boolean;
}

interface ChartSeries {
  bars: PeriodBar[];
  /** The goal for caffeine, and the daily average for any other measure. */
  reference: { value: number; label: string } | null;
}

/** A bar is a day's total, or in a year a month's daily average, so that one reference line fits every unit. */
export function useChartSeries(unit: PeriodUnit, data: PeriodData, measure: Measure): ChartSeries {
  const { t } = useTranslation();
  const { formatDate, formatDay, formatNumber, formatWeekdayInitials } = useFormatter();
  const { formatMeasure, formatPeriod } = useStatsFormatter();
  const goalMg = useSettings().dailyCaffeineGoalMg;
  const today = useToday();
  const isMonthly = unit === 'year';
  const hasGoal = measure.kind === 'caffeine';

  function getAxisText(date: LocalDate, index: number): string | null {
    if (unit === 'week') return formatWeekdayInitials(date);
    if (unit === 'month') return index % 7 === 0 ? formatNumber(index + 1) : null;
    // Japanese and Korean narrow month names (12月) are wider than a bar's slot.
    const monthName = formatDate(date, 'narrowMonth');
    return monthName.length === 1 ? monthName : formatNumber(index + 1);
  }

  function toBar(summary: PeriodSummary, index: number): PeriodBar {
    const { range, totals } = summary;
    const value = isMonthly ? getDailyAverage(summary, measure) : getMeasureValue(totals, measure);
    const amount = formatMeasure(value, measure);
    const goalStatus = hasGoal ? getGoalStatus(value ?? 0, goalMg) : 'under';
    const valueParts = [isMonthly && value !== null ? t('stats.perDay', { amount }) : amount];
    if (goalStatus !== 'under') valueParts.push(t(`home.ring.${goalStatus}`));
    return {
      ...summary,
      value: value ?? 0,
      goalStatus,
      title: isMonthly ? capitalizeFirstLetter(formatPeriod(range)) : formatDay(range.startDate, 'medium'),
      valueText: valueParts.join(', '),
      axisText: getAxisText(range.startDate, index),
      isCurrent: containsDate(range, today),
    };
  }

  const referenceValue = hasGoal ? goalMg : (getDailyAverage(data, measure) ?? 0);
  const referenceLabel = t(hasGoal ? 'stats.chart.goal' : 'stats.chart.average', {
    amount: formatMeasure(referenceValue, measure),
  });
  return {
    bars: summarizeSubperiods(data.records, unit, data.range, today).map(toBar),
    reference: referenceValue > 0 ? { value: referenceValue, label: referenceLabel } : null,
  };
}

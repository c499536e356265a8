import { useTranslation } from 'react-i18next';

import type { StatChange } from '@/components/StatTile';
import { useToday } from '@/contexts/useSystem';
import { useFormatter } from '@/hooks/useFormatter';
import { getDailyAverage, getMeasureValue, type Measure } from '@/lib/stats/measures';
import { getComparisonRange, type PeriodSummary } from '@/lib/stats/periodSummary';
import type { PeriodUnit } from '@/types/time.types';

import { usePeriodData } from './usePeriodData';
import { useStatsFormatter } from './useStatsFormatter';

/** The functions return no change when there is nothing to compare. */
interface Comparison {
  /** The name of the earlier period. */
  period: string;
  /** False when the current period has not started or the earlier one has no records. */
  isComparable: boolean;
  compareTotal(measure: Measure): StatChange[];
  compareAverage(measure: Measure): StatChange[];
  /** One change for each currency whose amount differs. */
  compareSpend(): StatChange[];
}

const DIRECTIONS = { more: 'increase', less: 'decrease', fewer: 'decrease', same: 'none' } as const;

function getChangeKey(difference: number, measure: Measure): keyof typeof DIRECTIONS {
  if (difference === 0) return 'same';
  if (difference > 0) return 'more';
  return measure.kind === 'cups' ? 'fewer' : 'less';
}

/** Compares the elapsed part of `current` with the same part of the period before it. */
export function useComparison(unit: PeriodUnit, current: PeriodSummary): Comparison {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatMeasure, formatPeriod } = useStatsFormatter();
  const previous = usePeriodData(getComparisonRange(unit, current.range, useToday()));
  const period = formatPeriod(previous.range);
  const isComparable = current.elapsedDayCount > 0 && previous.records.length > 0;

  function describeDifference(difference: number, measure: Measure): StatChange[] {
    if (!isComparable) return [];
    const key = getChangeKey(difference, measure);
    const magnitude = Math.abs(difference);
    const amount = measure.kind === 'cups' ? formatNumber(magnitude) : formatMeasure(magnitude, measure);
    const text = t(`stats.comparison.short.${key}`, { amount });
    const accessibleText = t(`stats.comparison.long.${key}`, { amount, period });
    return [{ direction: DIRECTIONS[key], text, accessibleText }];
  }

  function getTotalDifference(measure: Measure): number {
    return getMeasureValue(current.elapsedTotals, measure) - getMeasureValue(previous.totals, measure);
  }

  function compareTotal(measure: Measure): StatChange[] {
    return describeDifference(getTotalDifference(measure), measure);
  }

  function compareAverage(measure: Measure): StatChange[] {
    const difference = (getDailyAverage(current, measure) ?? 0) - (getDailyAverage(previous, measure) ?? 0);
    return describeDifference(difference, measure);
  }

  function compareSpend(): StatChange[] {
    const spend = [...current.elapsedTotals.spend, ...previous.totals.spend];
    const currencies = [...new Set(spend.map(({ currency }) => currency))];
    const measures = currencies.map((currency): Measure => ({ kind: 'spend', currency }));
    const changedMeasures = measures.filter((measure) => getTotalDifference(measure) !== 0);
    return (changedMeasures.length > 0 ? changedMeasures : measures.slice(0, 1)).flatMap(compareTotal);
  }

  return { period, isComparable, compareTotal, compareAverage, compareSpend };
}

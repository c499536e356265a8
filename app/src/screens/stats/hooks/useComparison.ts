import { useTranslation } from 'react-i18next';

import { useToday } from '@/contexts/useSystem';
import { useFormatter } from '@/hooks/useFormatter';
import { getDailyAverage, getMeasureValue, type Measure } from '@/lib/measures';
import { getComparisonRange, type PeriodSummary } from '@/lib/periodSummary';
import type { PeriodUnit } from '@/types/time.types';

import { usePeriodData } from './usePeriodData';
import { useStatsFormatter } from './useStatsFormatter';

const NO_BREAK_SPACE = '\u00a0';

/** The functions return footnotes, and none when there is nothing to compare. */
interface Comparison {
  compareTotal(measure: Measure): string[];
  compareAverage(measure: Measure): string[];
  /** One footnote for each currency whose amount has changed. */
  compareSpend(): string[];
  /** Set when the earlier period has no records. */
  unavailableMessage: string | null;
}

/** Compares the elapsed part of `current` with the same part of the period before it. */
export function useComparison(unit: PeriodUnit, current: PeriodSummary): Comparison {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatMeasure, formatRange } = useStatsFormatter();
  const previous = usePeriodData(getComparisonRange(unit, current.range, useToday()));
  const period = formatRange(previous.range).replaceAll(' ', NO_BREAK_SPACE);
  const hasStarted = current.elapsedDayCount > 0;
  const isComparable = hasStarted && previous.records.length > 0;

  function describeChange(change: number, measure: Measure): string[] {
    if (!isComparable) return [];
    if (change === 0) return [t('stats.comparison.same', { period })];
    const isCount = measure.kind === 'cups';
    const amount = isCount ? formatNumber(Math.abs(change)) : formatMeasure(Math.abs(change), measure);
    const decreaseKey = isCount ? 'stats.comparison.fewer' : 'stats.comparison.less';
    return [t(change > 0 ? 'stats.comparison.more' : decreaseKey, { amount, period })];
  }

  function getTotalChange(measure: Measure): number {
    return getMeasureValue(current.elapsedTotals, measure) - getMeasureValue(previous.totals, measure);
  }

  function compareTotal(measure: Measure): string[] {
    return describeChange(getTotalChange(measure), measure);
  }

  function compareAverage(measure: Measure): string[] {
    const change = (getDailyAverage(current, measure) ?? 0) - (getDailyAverage(previous, measure) ?? 0);
    return describeChange(change, measure);
  }

  function compareSpend(): string[] {
    const spend = [...current.elapsedTotals.spend, ...previous.totals.spend];
    const currencies = [...new Set(spend.map(({ currency }) => currency))];
    const measures = currencies.map((currency): Measure => ({ kind: 'spend', currency }));
    const changedMeasures = measures.filter((measure) => getTotalChange(measure) !== 0);
    return (changedMeasures.length > 0 ? changedMeasures : measures.slice(0, 1)).flatMap(compareTotal);
  }

  return {
    compareTotal,
    compareAverage,
    compareSpend,
    unavailableMessage: hasStarted && !isComparable ? t('stats.comparison.unavailable', { period }) : null,
  };
}

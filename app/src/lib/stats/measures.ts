import { roundToTenth } from '../amounts/rounding';
import type { Totals } from '../records/totals';
import type { PeriodSummary } from './periodSummary';

/** One number that can be read from `Totals`. Spend names its currency, so currencies are never added. */
export type Measure = { kind: 'caffeine' | 'sugar' | 'cups' } | { kind: 'spend'; currency: string };

/** Returns milligrams, grams, a count or minor units. */
export function getMeasureValue(totals: Totals, measure: Measure): number {
  switch (measure.kind) {
    case 'caffeine':
      return totals.caffeineMg;
    case 'sugar':
      return totals.sugarG;
    case 'cups':
      return totals.cupCount;
    case 'spend':
      return totals.spend.find(({ currency }) => currency === measure.currency)?.amountMinor ?? 0;
  }
}

/** Returns null for a period that has not started. */
export function getDailyAverage(summary: PeriodSummary, measure: Measure): number | null {
  if (summary.elapsedDayCount === 0) return null;
  const average = getMeasureValue(summary.elapsedTotals, measure) / summary.elapsedDayCount;
  return measure.kind === 'spend' ? Math.round(average) : roundToTenth(average);
}

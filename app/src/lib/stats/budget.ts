import type { Money } from '../amounts/money';
import { countDays } from '../time/dates';
import { getMeasureValue, type Measure } from './measures';
import type { PeriodSummary } from './periodSummary';

interface BudgetStatus {
  spentMinor: number;
  /** Negative when the budget is exceeded. */
  remainingMinor: number;
  /** The month's total at the daily average so far. Null unless some of its days have elapsed and some remain. */
  projectedMinor: number | null;
  /** Spend in other currencies, which does not count against the budget. */
  excludedSpend: Money[];
}

export function getBudgetStatus(budget: Money, month: PeriodSummary): BudgetStatus {
  const measure: Measure = { kind: 'spend', currency: budget.currency };
  const spentMinor = getMeasureValue(month.totals, measure);
  return {
    spentMinor,
    remainingMinor: budget.amountMinor - spentMinor,
    projectedMinor: projectTotal(month, measure),
    excludedSpend: month.totals.spend.filter(({ currency }) => currency !== budget.currency),
  };
}

function projectTotal(month: PeriodSummary, measure: Measure): number | null {
  const dayCount = countDays(month.range);
  if (month.elapsedDayCount === 0 || month.elapsedDayCount === dayCount) return null;
  const extrapolated = (getMeasureValue(month.elapsedTotals, measure) * dayCount) / month.elapsedDayCount;
  // Records dated after today are not part of the average, but their amounts are already spent.
  return Math.max(Math.round(extrapolated), getMeasureValue(month.totals, measure));
}

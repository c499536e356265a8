import type { CoffeeRecord } from '@/schemas/record.schema';
import type { DateRange, LocalDate, PeriodUnit } from '@/types/time.types';

import { groupByKey } from '../grouping';
import { sumRecords, type Totals } from '../records/totals';
import { containsDate, countDays, getMonthRange, listDates, shiftDate, shiftPeriod } from '../time/dates';

export interface PeriodSummary {
  range: DateRange;
  totals: Totals;
  /** Excludes the records dated after today. */
  elapsedTotals: Totals;
  /** Includes today. Zero for a period that has not started. */
  elapsedDayCount: number;
}

function countElapsedDays({ startDate, endDate }: DateRange, today: LocalDate): number {
  return startDate > today ? 0 : countDays({ startDate, endDate: endDate < today ? endDate : today });
}

/** `records` are those of `range`. */
export function summarizePeriod(
  records: readonly CoffeeRecord[],
  range: DateRange,
  today: LocalDate,
): PeriodSummary {
  return {
    range,
    totals: sumRecords(records),
    elapsedTotals: sumRecords(records.filter(({ localDate }) => localDate <= today)),
    elapsedDayCount: countElapsedDays(range, today),
  };
}

/** Summarizes each month of a year, or each day of a week or month. */
export function summarizeSubperiods(
  records: readonly CoffeeRecord[],
  unit: PeriodUnit,
  range: DateRange,
  today: LocalDate,
): PeriodSummary[] {
  const isMonthly = unit === 'year';
  const getKey = (date: LocalDate): string => (isMonthly ? date.slice(0, 7) : date);
  const recordsByKey = groupByKey(records, ({ localDate }) => getKey(localDate));
  const subranges = isMonthly
    ? Array.from({ length: 12 }, (_, index) => getMonthRange(shiftPeriod('month', range.startDate, index)))
    : listDates(range).map((date) => ({ startDate: date, endDate: date }));
  return subranges.map((subrange) =>
    summarizePeriod(recordsByKey.get(getKey(subrange.startDate)) ?? [], subrange, today),
  );
}

/** Returns the period before `range`. While `range` contains today, only the same elapsed part of it. */
export function getComparisonRange(unit: PeriodUnit, range: DateRange, today: LocalDate): DateRange {
  return {
    startDate: shiftPeriod(unit, range.startDate, -1),
    endDate: containsDate(range, today) ? shiftPeriod(unit, today, -1) : shiftDate(range.startDate, -1),
  };
}

/** Counts the elapsed days with at most `goalMg`, days without records included. */
export function countDaysWithinGoal(
  records: readonly CoffeeRecord[],
  range: DateRange,
  today: LocalDate,
  goalMg: number,
): number {
  const daysOverGoal = [...groupByKey(records, ({ localDate }) => localDate)].filter(
    ([date, dayRecords]) => date <= today && sumRecords(dayRecords).caffeineMg > goalMg,
  );
  return countElapsedDays(range, today) - daysOverGoal.length;
}

import { useState } from 'react';

import { useSettings } from '@/contexts/useSettings';
import { useToday } from '@/contexts/useSystem';
import { containsDate, getPeriodRange, shiftPeriod } from '@/lib/time/dates';
import type { DateRange, LocalDate, PeriodUnit } from '@/types/time.types';

export interface StatsPeriod {
  unit: PeriodUnit;
  range: DateRange;
  /** A date inside `range`: today when the period is the current one. */
  anchorDate: LocalDate;
  isCurrent: boolean;
  showPeriod: (unit: PeriodUnit, date: LocalDate) => void;
  showCurrentPeriod: () => void;
  shiftByPeriods: (periodCount: number) => void;
}

export function useStatsPeriod(): StatsPeriod {
  const today = useToday();
  const { weekStartsOn } = useSettings();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  // Null for the current period, which then follows today past midnight.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const anchorDate = selectedDate ?? today;
  const range = getPeriodRange(unit, anchorDate, weekStartsOn);

  function showPeriod(nextUnit: PeriodUnit, date: LocalDate): void {
    setUnit(nextUnit);
    setSelectedDate(containsDate(getPeriodRange(nextUnit, date, weekStartsOn), today) ? null : date);
  }

  return {
    unit,
    range,
    anchorDate,
    isCurrent: containsDate(range, today),
    showPeriod,
    showCurrentPeriod: () => setSelectedDate(null),
    shiftByPeriods: (periodCount) => showPeriod(unit, shiftPeriod(unit, anchorDate, periodCount)),
  };
}

import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import type { Measure } from '@/lib/stats/measures';
import { getMonthRange, getYearRange } from '@/lib/time/dates';
import type { DateRange } from '@/types/time.types';

interface StatsFormatter {
  /** A null value, the average of a period that has not started, is a dash. */
  formatMeasure(value: number | null, measure: Measure): string;
  /** A whole year or month by its name, any other range by its dates. */
  formatPeriod(range: DateRange): string;
}

function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

export function useStatsFormatter(): StatsFormatter {
  const { t } = useTranslation();
  const { formatCaffeine, formatDate, formatDay, formatMoney, formatSugar } = useFormatter();

  function formatMeasure(value: number | null, measure: Measure): string {
    if (value === null) return '–';
    switch (measure.kind) {
      case 'caffeine':
        return formatCaffeine(value);
      case 'sugar':
        return formatSugar(value);
      case 'cups':
        return t('common.cupCount', { count: value });
      case 'spend':
        return formatMoney({ amountMinor: value, currency: measure.currency });
    }
  }

  function formatPeriod(range: DateRange): string {
    const { startDate, endDate } = range;
    if (isSameRange(range, getYearRange(startDate))) return formatDate(startDate, 'year');
    if (isSameRange(range, getMonthRange(startDate))) return formatDate(startDate, 'monthWithYear');
    const end = formatDay(endDate, 'short');
    return startDate === endDate ? end : t('stats.range', { start: formatDay(startDate, 'short'), end });
  }

  return { formatMeasure, formatPeriod };
}

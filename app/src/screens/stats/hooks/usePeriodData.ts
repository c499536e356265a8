import { useNavigationState } from '@react-navigation/native';

import { useToday } from '@/contexts/useSystem';
import { useDays } from '@/hooks/useDays';
import { type PeriodSummary, summarizePeriod } from '@/lib/stats/periodSummary';
import type { CoffeeRecord } from '@/schemas/record.schema';
import type { DateRange } from '@/types/time.types';

export interface PeriodData extends PeriodSummary {
  /** Sorted by date and time. */
  records: readonly CoffeeRecord[];
}

export function usePeriodData(range: DateRange): PeriodData {
  const today = useToday();
  // The tab stays mounted, and would read up to two years again for each cup logged on another tab.
  const isTabSelected = useNavigationState(({ routeNames, index }) => routeNames[index] === 'Stats');
  const records = useDays(range, { subscribed: isTabSelected }).flatMap((day) => day.records);
  return { ...summarizePeriod(records, range, today), records };
}

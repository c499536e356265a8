import { useToday } from '@/contexts/useSystem';
import { useDays } from '@/hooks/useDays';
import { type PeriodSummary, summarizePeriod } from '@/lib/periodSummary';
import type { CoffeeRecord } from '@/schemas/record.schema';
import type { DateRange } from '@/types/time.types';

export interface PeriodData extends PeriodSummary {
  /** Sorted by date and time. */
  records: readonly CoffeeRecord[];
}

export function usePeriodData(range: DateRange): PeriodData {
  const today = useToday();
  const records = useDays(range).flatMap((day) => day.records);
  return { ...summarizePeriod(records, range, today), records };
}

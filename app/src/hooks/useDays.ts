import { type StoreQueryOptions, useStoreQuery } from '@/contexts/useStoreQuery';
import type { CoffeeRecord } from '@/schemas/record.schema';
import { type DayRecords, readDayRecords, readDays } from '@/services/records/day.service';
import type { DateRange, LocalDate } from '@/types/time.types';

export function useDayRecords(date: LocalDate): readonly CoffeeRecord[] {
  return useStoreQuery(['day', date], (store) => readDayRecords(store, date));
}

export function useDays(range: DateRange, options?: StoreQueryOptions): DayRecords[] {
  return useStoreQuery(['days', range], (store) => readDays(store, range), options);
}

import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/useServices';
import type { CoffeeRecord } from '@/schemas/record.schema';
import { readDayRecords } from '@/services/records/day.service';
import type { LocalDate } from '@/types/time.types';

const NO_RECORDS: readonly CoffeeRecord[] = [];

/** Like `useDayRecords`, but without the query cache, which would retain every day that scrolls past. */
export function useVisibleDay(date: LocalDate): readonly CoffeeRecord[] {
  const { store } = useServices();

  function getSnapshot(): readonly CoffeeRecord[] {
    const records = readDayRecords(store, date);
    return records.length > 0 ? records : NO_RECORDS;
  }

  return useSyncExternalStore((listener) => store.subscribe(listener), getSnapshot);
}

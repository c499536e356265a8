import { useStoreQuery } from '@/contexts/useStoreQuery';
import { useToday } from '@/contexts/useSystem';
import { hasAnyRecord } from '@/services/records/day.service';

export function useHasRecords(): boolean {
  const today = useToday();
  return useStoreQuery(['hasAnyRecord', today], (store) => hasAnyRecord(store, today));
}

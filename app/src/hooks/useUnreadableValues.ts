import { useStoreQuery } from '@/contexts/useStoreQuery';
import type { UnreadableValue } from '@/schemas/store.schema';

export function useUnreadableValues(): UnreadableValue[] {
  return useStoreQuery(['unreadableValues'], (store) => store.listUnreadableValues());
}

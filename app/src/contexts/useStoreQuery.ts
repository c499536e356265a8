import { type QueryKey, useQuery } from '@tanstack/react-query';

import type { Store } from '@/services/store/store';

import { useServices } from './useServices';

export interface StoreQueryOptions {
  /** While false, a write causes no read and no render. The next render reads the current value. */
  subscribed?: boolean;
}

/**
 * Reads from the store during the first render and again after every write. `queryKey` must hold every
 * input of `read`, and `read` must not return undefined.
 */
export function useStoreQuery<Value>(
  queryKey: QueryKey,
  read: (store: Store) => Value,
  options?: StoreQueryOptions,
): Value {
  const { store } = useServices();
  const readValue = (): Value => read(store);
  const { data } = useQuery({
    queryKey: ['store', ...queryKey],
    queryFn: readValue,
    initialData: readValue,
    throwOnError: true,
    ...options,
  });
  return data as Value;
}
